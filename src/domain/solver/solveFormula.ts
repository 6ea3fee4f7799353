import { getEquation } from './compileEquation';
import type { Formula } from './formula';
import { parseKnowns } from './parseKnowns';
import { resolvePrecision } from './resolvePrecision';
import type { SolveRequest, SolveResult } from './solution';
import { solveEquation } from './solveEquation';

/** Solves `formula` for one unknown from the typed values of all its other variables. */
export function solveFormula(formula: Formula, request: SolveRequest): SolveResult {
  const unknown = formula.variables.find((variable) => variable.symbol === request.unknown);
  if (!unknown) return { ok: false, error: { code: 'noUnknown' } };

  const knownVariables = formula.variables.filter((variable) => variable !== unknown);
  const parsed = parseKnowns(knownVariables, request.inputs);
  if (!parsed.ok) return parsed;

  const { knowns, scope } = parsed;
  const result = solveEquation(getEquation(formula), unknown, scope);
  if (!result.ok) return result;

  const steps = result.roots;
  const { sigFigs, limitingKnown } = resolvePrecision(knowns);
  const roots = steps.map((step) => ({
    siValue: step.siValue,
    meaning: step.rootForm?.meaning,
    steps: [step],
  }));
  return { ok: true, unknown, roots, steps, knowns, sigFigs, limitingKnown, otherQuantities: [] };
}
