import { z } from 'zod';

import { dateKeySchema, idSchema } from './fieldSchemas';

export const PLAN_TASK_KINDS = ['lesson', 'practice', 'review'] as const;

export type PlanTaskKind = (typeof PLAN_TASK_KINDS)[number];

export const planTaskSchema = z.object({
  id: idSchema,
  planId: idSchema,
  date: dateKeySchema,
  topicId: idSchema,
  kind: z.enum(PLAN_TASK_KINDS),
  done: z.boolean(),
});

export type PlanTask = z.infer<typeof planTaskSchema>;
