import { evaluateExpression, type Scope } from '@/domain/expression/evaluateExpression';

import type { Equation } from './compileEquation';

const RELATIVE_SIDE_TOLERANCE = 1e-7;
const RELATIVE_VALUE_TOLERANCE = 1e-9;

/** Returns the left side minus the right side. */
export function calculateResidual({ stableSides }: Equation, scope: Scope): number {
  return evaluateExpression(stableSides.left, scope) - evaluateExpression(stableSides.right, scope);
}

/** True when `equation` holds in `scope` up to floating-point error. */
export function satisfiesEquation(equation: Equation, scope: Scope): boolean {
  const left = evaluateExpression(equation.stableSides.left, scope);
  const residual = left - evaluateExpression(equation.stableSides.right, scope);
  if (!Number.isFinite(residual)) return false;
  if (Math.abs(residual) <= RELATIVE_SIDE_TOLERANCE * Math.abs(left)) return true;

  // When terms cancel, the sides give no scale for the error. The equation then holds if a tiny
  // relative change in one value changes the sign of the residual.
  return equation.variables.some(({ symbol }) =>
    [1 - RELATIVE_VALUE_TOLERANCE, 1 + RELATIVE_VALUE_TOLERANCE].some((factor) => {
      const perturbedScope = { ...scope, [symbol]: scope[symbol] * factor };
      return Math.sign(residual) * calculateResidual(equation, perturbedScope) <= 0;
    }),
  );
}
