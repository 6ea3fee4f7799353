import { joinWithEquals, type MathText } from '@/domain/expression/mathText';
import { printVariable } from '@/domain/expression/printSymbol';
import { convertFromSi } from '@/domain/units/convertUnit';
import { formatNumber } from '@/domain/units/formatNumber';
import { roundToSigFigs } from '@/domain/units/significantFigures';
import type { Variable } from '@/domain/units/variable';

import { createProse, type Prose } from '../prose';
import type { Root, Solution } from '../solution';
import { listResultNotes } from './listResultNotes';
import { findExactFigureCount, printQuantity, printUnrounded } from './printQuantity';
import type { WorkedResult } from './workedSolution';

const UNROUNDED_FIGURE_COUNT = 7;
// A larger count, such as a number of atoms, is a measurement like any other.
const MAX_EXACT_COUNT = 99999;
const INTEGER_TOLERANCE = 1e-7;

const isSmallCount = (value: number, variable: Variable) =>
  variable.isInteger && Math.abs(value) <= MAX_EXACT_COUNT;

const isWholeNumber = (value: number) => Math.abs(value - Math.round(value)) < INTEGER_TOLERANCE;

/** Rounds once, in `unitId`. A count that comes out whole is exact and is not rounded. */
export function printResultQuantity(
  siValue: number,
  variable: Variable,
  unitId: string,
  sigFigs: number,
): MathText {
  const value = convertFromSi(siValue, unitId, variable.kind);
  return isSmallCount(value, variable) && isWholeNumber(value)
    ? printQuantity(Math.round(value), unitId)
    : printQuantity(value, unitId, sigFigs);
}

function describeFractionalCount(value: number, { unknown, sigFigs }: Solution): Prose[] {
  if (!isSmallCount(value, unknown) || isWholeNumber(value)) return [];
  const [nearest, lower, upper] = [Math.round, Math.floor, Math.ceil].map((round) =>
    formatNumber(round(value)),
  );
  const ending =
    roundToSigFigs(value, sigFigs) === Math.round(value)
      ? `. The nearest is ${nearest}.`
      : `, but these values put it between ${lower} and ${upper}.`;
  return [createProse(printVariable(unknown), ' must be a whole number', ending)];
}

export function buildWorkedResult(root: Root, solution: Solution, unitId: string): WorkedResult {
  const { unknown, sigFigs } = solution;
  const { siValue } = root;
  const quantity = printResultQuantity(siValue, unknown, unitId, sigFigs);
  const value = convertFromSi(siValue, unitId, unknown.kind);
  const maxFigureCount = Math.max(UNROUNDED_FIGURE_COUNT, sigFigs + 1);
  const figureCount = findExactFigureCount(value, sigFigs, maxFigureCount) ?? maxFigureCount;
  return {
    siValue,
    equation: joinWithEquals(printVariable(unknown), quantity),
    quantity,
    unrounded: printUnrounded(value, unitId, figureCount),
    notes: [...listResultNotes(root), ...describeFractionalCount(siValue, solution)],
  };
}
