import { joinWithEquals, type MathText } from '@/domain/expression/mathText';
import { printVariable } from '@/domain/expression/printSymbol';
import { convertFromSi } from '@/domain/units/convertUnit';
import { formatNumber } from '@/domain/units/formatNumber';
import { roundToSigFigs } from '@/domain/units/significantFigures';
import type { Variable } from '@/domain/units/variable';

import { createProse, type Prose } from '../prose';
import type { Root, Solution } from '../solution';
import { listResultNotes } from './listResultNotes';
import { findExactFigureCount, printUnrounded } from './printQuantity';
import {
  isSmallCount,
  isWholeNumber,
  printDistinctRoot,
  printRoot,
  printRoundedRoot,
  type RootSet,
} from './printRoot';
import type { WorkedResult } from './workedSolution';

const UNROUNDED_FIGURE_COUNT = 7;

export function createRootSet({ unknown, roots, sigFigs }: Solution, unitId: string): RootSet {
  return { variable: unknown, siValues: roots.map((root) => root.siValue), unitId, sigFigs };
}

/** Prints the only value of `variable`. */
export function printResultQuantity(
  siValue: number,
  variable: Variable,
  unitId: string,
  sigFigs: number,
): MathText {
  return printRoundedRoot(siValue, { variable, siValues: [siValue], unitId, sigFigs });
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
  const rootSet = createRootSet(solution, unitId);
  const value = convertFromSi(siValue, unitId, unknown.kind);
  const maxFigureCount = Math.max(UNROUNDED_FIGURE_COUNT, sigFigs + 1);
  const figureCount = findExactFigureCount(value, sigFigs, maxFigureCount) ?? maxFigureCount;
  return {
    siValue,
    equation: joinWithEquals(printVariable(unknown), printRoot(siValue, rootSet)),
    quantity: printRoundedRoot(siValue, rootSet),
    distinctQuantity: printDistinctRoot(siValue, rootSet),
    unrounded: printUnrounded(value, unitId, figureCount),
    notes: [...listResultNotes(root), ...describeFractionalCount(siValue, solution)],
  };
}
