import { z } from 'zod';

const MAX_PRESET_NAME_LENGTH = 60;

export function createPresetFormSchema(existingNames: readonly string[]) {
  const isNameAvailable = (name: string) =>
    existingNames.every((existingName) => existingName.toLowerCase() !== name.toLowerCase());
  return z.object({
    name: z
      .string()
      .trim()
      .min(1, 'Give this setup a name.')
      .max(MAX_PRESET_NAME_LENGTH, `Use ${MAX_PRESET_NAME_LENGTH} characters or fewer.`)
      .refine(isNameAvailable, 'This lab already has a preset with that name.'),
  });
}
