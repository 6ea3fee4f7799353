import type { SolveResult } from '@/domain/solver/solution';
import type { EquationResult } from '@/domain/solver/solveEquation';

function isClose(actual: number, expected: number, tolerance: number): boolean {
  return Math.abs(actual - expected) <= tolerance * (Math.abs(expected) || tolerance);
}

export function hasRoot(
  result: SolveResult | EquationResult,
  expected: number,
  tolerance: number,
): boolean {
  return result.ok && result.roots.some(({ siValue }) => isClose(siValue, expected, tolerance));
}
