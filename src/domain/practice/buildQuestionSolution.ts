import { substituteSymbols } from '@/domain/expression/substituteSymbols';
import { createProse } from '@/domain/solver/prose';
import type { Solution, SolveStep } from '@/domain/solver/solution';
import { buildChainSteps } from '@/domain/solver/worked/buildWorkedSteps';
import type { WorkedStep } from '@/domain/solver/worked/workedSolution';

import type { NumericQuestion } from './question';

/** Simplifies the rearranged formula where a value is zero, as for a start from rest. */
function dropZeroTerms(step: SolveStep): SolveStep {
  const { rootForm, scope } = step;
  if (!rootForm) return step;
  const zeroSymbols = Object.keys(scope).filter((symbol) => scope[symbol] === 0);
  const node = substituteSymbols(
    rootForm.node,
    Object.fromEntries(zeroSymbols.map((symbol) => [symbol, { type: 'number', value: 0 }])),
  );
  return { ...step, rootForm: { ...rootForm, node } };
}

/** Prints the solver's steps under the template's sentences. */
export function buildQuestionSolution(question: NumericQuestion): WorkedStep[] {
  const { knowns, sigFigs, unitId } = question;
  const steps = question.steps.map(dropZeroTerms);
  const { variable: unknown, siValue } = steps[steps.length - 1];
  const solution: Solution = {
    ok: true,
    unknown,
    roots: [{ siValue, steps }],
    steps,
    knowns,
    sigFigs,
    limitingKnown: null,
    otherQuantities: [],
  };

  // The solver puts its unit conversions and constants before one entry for each of `steps`.
  const workedSteps = buildChainSteps(solution, unitId);
  const preparationCount = workedSteps.length - steps.length;
  return workedSteps.map(({ title, lines }, index) => ({
    title:
      index < preparationCount ? title : createProse(question.steps[index - preparationCount].text),
    lines: lines.filter((line) => line.role !== 'dimensionCheck'),
  }));
}
