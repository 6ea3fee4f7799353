import { z } from 'zod';

import { STAGES } from '../catalog/stages';
import { dateKeySchema, idSchema } from './fieldSchemas';

/** Ordered from least to most advanced. */
export const DAILY_SET_STATES = ['notStarted', 'inProgress', 'done'] as const;

export type DailySetState = (typeof DAILY_SET_STATES)[number];

export const dailySetSchema = z.object({
  date: dateKeySchema,
  stage: z.enum(STAGES),
  seed: z.string(),
  questionIds: z.array(idSchema),
  state: z.enum(DAILY_SET_STATES),
});

export type DailySet = z.infer<typeof dailySetSchema>;
