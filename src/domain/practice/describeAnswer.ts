import { createProse, type Prose } from '@/domain/solver/prose';
import { printResultQuantity } from '@/domain/solver/worked/buildWorkedResult';
import { printQuantity } from '@/domain/solver/worked/printQuantity';
import { formatNumber } from '@/domain/units/formatNumber';
import { roundToSigFigs } from '@/domain/units/significantFigures';

import type { NumericQuestion } from './question';

const EXTRA_FIGURE_COUNT = 1;

/** States the rounded answer, after the value on a calculator where that looks different. */
export function describeAnswer({ answer, steps, unitId, sigFigs }: NumericQuestion): Prose {
  const { siValue, variable } = steps[steps.length - 1];
  const rounded = printResultQuantity(siValue, variable, unitId, sigFigs);
  const preciseValue = roundToSigFigs(answer, sigFigs + EXTRA_FIGURE_COUNT);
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
