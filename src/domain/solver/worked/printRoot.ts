import type { MathText } from '@/domain/expression/mathText';
import { convertFromSi } from '@/domain/units/convertUnit';
import { MAX_SIG_FIGS } from '@/domain/units/significantFigures';
import type { Variable } from '@/domain/units/variable';

import { printQuantity } from './printQuantity';

// A larger count, such as a number of atoms, is a measurement like any other.
const MAX_EXACT_COUNT = 99999;
const INTEGER_TOLERANCE = 1e-7;

/** All values of one variable, with the unit and the figure count to show them in. */
export type RootSet = { variable: Variable; siValues: number[]; unitId: string; sigFigs: number };

export const isSmallCount = (value: number, variable: Variable) =>
  variable.isInteger && Math.abs(value) <= MAX_EXACT_COUNT;

export const isWholeNumber = (value: number) =>
  Math.abs(value - Math.round(value)) < INTEGER_TOLERANCE;

/** Rounds once, in `unitId`. A count that comes out whole is exact and is not rounded. */
export function printRoundedRoot(
  siValue: number,
  { variable, unitId, sigFigs }: RootSet,
): MathText {
  const value = convertFromSi(siValue, unitId, variable.kind);
  return isSmallCount(value, variable) && isWholeNumber(value)
    ? printQuantity(Math.round(value), unitId)
    : printQuantity(value, unitId, sigFigs);
}

/** Adds figures until no other root of `rootSet` prints the same. */
export function printDistinctRoot(siValue: number, rootSet: RootSet): MathText {
  const { siValues, sigFigs } = rootSet;
  const rounded = printRoundedRoot(siValue, rootSet);
  const hasCollision = siValues.some(
    (other) => other !== siValue && printRoundedRoot(other, rootSet).plain === rounded.plain,
  );
  return hasCollision && sigFigs < MAX_SIG_FIGS
    ? printDistinctRoot(siValue, { ...rootSet, sigFigs: sigFigs + 1 })
    : rounded;
}

/** Gives the rounded root, or "436 Hz ≈ 4.4 × 10² Hz" if another root rounds to the same text. */
export function printRoot(siValue: number, rootSet: RootSet): MathText {
  const rounded = printRoundedRoot(siValue, rootSet);
  const distinct = printDistinctRoot(siValue, rootSet);
  if (distinct.plain === rounded.plain) return rounded;
  return {
    tex: `${distinct.tex} \\approx ${rounded.tex}`,
    plain: `${distinct.plain} ≈ ${rounded.plain}`,
    speech: `${distinct.speech}, which rounds to ${rounded.speech}`,
  };
}
