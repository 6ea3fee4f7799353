import { describeSolveError } from '@/domain/solver/describeSolveError';
import type { SolveExample } from '@/domain/solver/formula';
import type { SolveResult } from '@/domain/solver/solution';
import type { EquationResult } from '@/domain/solver/solveEquation';

import { hasRoot } from './sampleStates';

const EXAMPLE_TOLERANCE = 1e-3;

export function describeResult(result: SolveResult | EquationResult): string {
  if (result.ok) return `[${result.roots.map((root) => root.siValue).join(', ')}]`;
  const { message, detail } = describeSolveError(result.error);
  return `"${message.plain}" ${detail?.plain ?? ''}`;
}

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
