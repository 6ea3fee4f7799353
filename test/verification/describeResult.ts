import { describeSolveError } from '@/domain/solver/describeSolveError';
import type { SolveResult } from '@/domain/solver/solution';
import type { EquationResult } from '@/domain/solver/solveEquation';

export function describeResult(result: SolveResult | EquationResult): string {
  if (result.ok) return `[${result.roots.map((root) => root.siValue).join(', ')}]`;
  const { message, detail } = describeSolveError(result.error);
  return `"${message.plain}" ${detail?.plain ?? ''}`;
}
