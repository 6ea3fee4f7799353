import { parseConstraint, satisfiesConstraint } from '@/domain/expression/constraint';

import { getEquation } from './compileEquation';
import type { Formula } from './formula';
import { parseKnowns, resolvePrecision } from './parseKnowns';
import type { SolveRequest, SolveResult, SolveStep } from './solution';
import { solveEquation } from './solveEquation';

function findViolatedCondition({ conditions }: Formula, { scope, variable, siValue }: SolveStep) {
  return conditions?.find(
    ({ constraint }) =>
      !satisfiesConstraint(parseConstraint(constraint), { ...scope, [variable.symbol]: siValue }),
  );
}

/** Solves `formula` for one unknown from the typed values of all its other variables. */
export function solveFormula(formula: Formula, request: SolveRequest): SolveResult {
  const unknown = formula.variables.find((variable) => variable.symbol === request.unknown);
  if (!unknown) return { ok: false, error: { code: 'noUnknown' } };

  const knownVariables = formula.variables.filter((variable) => variable !== unknown);
  const parsed = parseKnowns(knownVariables, request.inputs);
  if (!parsed.ok) return parsed;

  const result = solveEquation(getEquation(formula), unknown, parsed.scope);
  if (!result.ok) return result;

  const violatedConditions = result.roots.map((step) => findViolatedCondition(formula, step));
  const steps = result.roots.filter((_, index) => !violatedConditions[index]);
  if (steps.length === 0 && violatedConditions[0]) {
    return {
      ok: false,
      error: { code: 'conditionViolated', reason: violatedConditions[0].reason },
    };
  }

  const { knowns } = parsed;
  const { sigFigs, limitingKnown } = resolvePrecision(knowns);
  const roots = steps.map((step) => ({
    siValue: step.siValue,
    meaning: step.rootForm?.meaning,
    steps: [step],
  }));
  return { ok: true, unknown, roots, steps, knowns, sigFigs, limitingKnown, otherQuantities: [] };
}
