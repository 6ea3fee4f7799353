import { z } from 'zod';

import { idSchema, timestampSchema } from './fieldSchemas';

export const labPresetSchema = z.object({
  id: idSchema,
  /** A content id, so that a preset of a lab unknown to this version is kept. */
  labType: idSchema,
  name: z.string(),
  params: z.record(z.string(), z.number()),
  createdAt: timestampSchema,
});

export type LabPreset = z.infer<typeof labPresetSchema>;
