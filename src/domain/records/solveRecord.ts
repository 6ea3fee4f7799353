import { z } from 'zod';

import { idSchema, timestampSchema } from './fieldSchemas';

/** A typed quantity has at most 100 characters. */
const figureCountSchema = z.int().min(1).max(100);

const solveRecordInputSchema = z.object({
  symbol: z.string(),
  /** In `unitId`. */
  value: z.number(),
  unitId: z.string(),
  /** The text as typed, which preserves trailing zeros. */
  text: z.string(),
  /** Overrides the figure count of `text`, for a value carried over from an earlier result. */
  sigFigs: figureCountSchema.optional(),
});

export const solveRecordSchema = z
  .object({
    id: idSchema,
    formulaId: idSchema.optional(),
    equationSetId: idSchema.optional(),
    inputs: z.array(solveRecordInputSchema),
    unknown: z.string(),
    /** The first root, unrounded, in `resultUnit`. */
    result: z.number(),
    /** Every root, unrounded, in `resultUnit`. */
    roots: z.array(z.number()),
    resultUnit: z.string(),
    sigFigs: figureCountSchema,
    createdAt: timestampSchema,
  })
  .refine((record) => (record.formulaId === undefined) !== (record.equationSetId === undefined), {
    path: ['formulaId'],
    message: 'Expected exactly one of formulaId and equationSetId',
  });

export type SolveRecord = z.infer<typeof solveRecordSchema>;
