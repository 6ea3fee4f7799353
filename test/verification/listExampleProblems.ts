import type { SolveExample } from '@/domain/solver/formula';
import type { SolveResult } from '@/domain/solver/solution';

import { describeResult } from './describeResult';
import { hasRoot } from './hasRoot';

const EXAMPLE_TOLERANCE = 1e-3;

/** The result must have exactly the roots that the example lists. */
export function listExampleProblems(example: SolveExample, result: SolveResult): string[] {
  const { expectedSiValues } = example;
  const isReproduced =
    result.ok &&
    result.roots.length === expectedSiValues.length &&
    expectedSiValues.every((expected) => hasRoot(result, expected, EXAMPLE_TOLERANCE));
  if (isReproduced) return [];
  const expectedText = expectedSiValues.join(', ');
  return [`expectedSiValues is [${expectedText}], but the solver gives ${describeResult(result)}`];
}
