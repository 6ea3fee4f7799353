import { createProse, type Prose } from '@/domain/solver/prose';
import { printQuantity } from '@/domain/solver/worked/printQuantity';
import { roundToSigFigs } from '@/domain/units/significantFigures';

import type { NumericQuestion } from '../question';
import { printRoundedAnswer, printSolutionValue, usesPlainNotation } from './printSolutionValue';

/** With more figures than this, rounding changes an answer too little to need a remark. */
const MAX_REMARKED_SIG_FIGS = 3;

/** Keeps as few figures beyond `sigFigs` as still round the same way: 1.446, not 1.45, for 1.4. */
function roundWithGuardFigures(value: number, sigFigs: number): number {
  for (let figureCount = sigFigs + 1; ; figureCount += 1) {
    const guardedValue = roundToSigFigs(value, figureCount);
    if (roundToSigFigs(guardedValue, sigFigs) === roundToSigFigs(value, sigFigs)) {
      return guardedValue;
    }
  }
}

/** States the rounded answer, after the value on a calculator where that differs. */
export function describeAnswer(question: NumericQuestion): Prose {
  const { answer, unitId, sigFigs } = question;
  const preciseValue = roundWithGuardFigures(answer, sigFigs);
  const precise = printSolutionValue(preciseValue, unitId, question);
  const rounded = printRoundedAnswer(question);
  const isExact = [precise.plain, printQuantity(answer, unitId).plain].includes(rounded.plain);
  if (isExact || sigFigs > MAX_REMARKED_SIG_FIGS) {
    return createProse('The answer is ', rounded, '.');
  }
  const ending = usesPlainNotation(question)
    ? [', or about ', rounded, '.']
    : [', or ', rounded, ` to ${sigFigs} significant figures.`];
  return createProse('The answer is ', precise, ...ending);
}
