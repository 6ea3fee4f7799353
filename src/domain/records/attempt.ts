import { z } from 'zod';

import { idSchema, timestampSchema } from './fieldSchemas';

export const attemptSchema = z.object({
  id: idSchema,
  questionId: idSchema,
  topicId: idSchema,
  correct: z.boolean(),
  answerGiven: z.string(),
  /** Whether a hint was on screen when the answer was submitted. */
  hintShown: z.boolean(),
  /** The misconception that the answer matched, if any. */
  misconceptionId: idSchema.nullish(),
  seed: z.string(),
  createdAt: timestampSchema,
});

export type Attempt = z.infer<typeof attemptSchema>;
