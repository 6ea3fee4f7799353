import { z } from 'zod';

import { STAGES } from '../catalog/stages';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const settingsSchema = z.object({
  stage: z.enum(STAGES),
  theme: z.enum(THEME_PREFERENCES),
  largeText: z.boolean(),
  reduceMotion: z.boolean(),
  /** Local time, 'HH:mm'. */
  reminderTime: z.iso.time({ precision: z.TimePrecision.Minute }).nullable(),
  onboarded: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  stage: 'high-school',
  theme: 'system',
  largeText: false,
  reduceMotion: false,
  reminderTime: null,
  onboarded: false,
};
