import { createProse, type Prose } from '@/domain/solver/prose';
import { printResultQuantity } from '@/domain/solver/worked/buildWorkedResult';
import { printQuantity } from '@/domain/solver/worked/printQuantity';
import { formatNumber } from '@/domain/units/formatNumber';
import { roundToSigFigs } from '@/domain/units/significantFigures';

import type { NumericQuestion } from './question';

/** Keeps as few figures beyond `sigFigs` as still round the same way: 1.446, not 1.45, for 1.4. */
function roundWithGuardFigures(value: number, sigFigs: number): number {
  for (let figureCount = sigFigs + 1; ; figureCount += 1) {
    const guardedValue = roundToSigFigs(value, figureCount);
    if (roundToSigFigs(guardedValue, sigFigs) === roundToSigFigs(value, sigFigs))
      return guardedValue;
  }
}

/** States the rounded answer, after the value on a calculator where that looks different. */
export function describeAnswer({ answer, steps, unitId, sigFigs }: NumericQuestion): Prose {
  const { siValue, variable } = steps[steps.length - 1];
  const rounded = printResultQuantity(siValue, variable, unitId, sigFigs);
  const preciseValue = roundWithGuardFigures(answer, sigFigs);
  if (rounded.plain.startsWith(formatNumber(preciseValue))) {
    return createProse('The answer is ', rounded, '.');
  }
  const precise = printQuantity(preciseValue, unitId);
  return createProse(
    'The answer is ',
    precise,
    ', or ',
    rounded,
    ` to ${sigFigs} significant figures.`,
  );
}
