import type { EquationSet } from '@/domain/solver/equationSet';
import type { Formula } from '@/domain/solver/formula';
import type { SolveResult } from '@/domain/solver/solution';
import { buildWorkedSolution } from '@/domain/solver/worked/buildWorkedSolution';
import { formatSolutionText } from '@/domain/solver/worked/formatSolutionText';

const SOURCE_SYNTAX_PATTERN = /sqrt\(|atan|[*_^$\\]|NaN|Infinity|undefined|\de[+-]\d/;

/** Lists the lines of the copied solution that show source syntax. */
export function listPrintingProblems(model: Formula | EquationSet, result: SolveResult): string[] {
  if (!result.ok) return ['The example has no solution'];
  return formatSolutionText(buildWorkedSolution(model, result))
    .split('\n')
    .filter((line) => SOURCE_SYNTAX_PATTERN.test(line));
}
