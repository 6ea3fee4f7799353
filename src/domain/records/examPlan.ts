import { z } from 'zod';

import { dateKeySchema, idSchema, timestampSchema } from './fieldSchemas';

export const examPlanSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  testDate: dateKeySchema,
  topicIds: z.array(idSchema),
  dailyMinutes: z.int().positive(),
  createdAt: timestampSchema,
});

export type ExamPlan = z.infer<typeof examPlanSchema>;
