import { z } from 'zod';

import { idSchema, timestampSchema } from './fieldSchemas';

export const lessonProgressSchema = z.object({
  lessonId: idSchema,
  completedAt: timestampSchema,
});

export type LessonProgress = z.infer<typeof lessonProgressSchema>;
