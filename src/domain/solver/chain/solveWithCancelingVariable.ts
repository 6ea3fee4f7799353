import { printVariable } from '@/domain/expression/printSymbol';
import { formatQuantity } from '@/domain/units/formatQuantity';
import type { Variable } from '@/domain/units/variable';

import type { EquationSet } from '../equationSet';
import type { Known, Solution } from '../solution';
import { isSameRoot } from '../sortDistinctRoots';
import { solveChain } from './solveChain';

const DISPLAYED_SI_VALUE = 1;
// Beside an electron, 1 kg and 2 kg give the same answer although the mass does not cancel.
const EXTREME_SI_VALUES = [1e-35, 1e35];

/** Lists both ends of the scale, and each input that `variable` could compete with. */
function listTrialValues(variable: Variable, inputs: Known[]): number[] {
  const peerValues = inputs
    .filter((input) => input.variable.siUnit === variable.siUnit && input.quantity.siValue !== 0)
    .map(({ quantity }) => Math.abs(quantity.siValue));
  return [...EXTREME_SI_VALUES, ...peerValues];
}

function listValues(solution: Solution, variable: Variable): number[] {
  if (variable === solution.unknown) return solution.roots.map(({ siValue }) => siValue);
  return solution.otherQuantities.find((other) => other.variable === variable)?.siValues ?? [];
}

function haveSameValues(first: Solution, second: Solution, variable: Variable): boolean {
  const [values, others] = [listValues(first, variable), listValues(second, variable)];
  return (
    values.length === others.length &&
    values.every((value, index) => isSameRoot(value, others[index]))
  );
}

/** Solves a problem that lacks only `variable`. Returns null if the answer depends on it. */
export function solveWithCancelingVariable(
  equationSet: EquationSet,
  unknown: Variable,
  inputs: Known[],
  variable: Variable,
): Solution | null {
  const unitId = variable.siUnit;
  const solveAt = (siValue: number) =>
    solveChain(equationSet, unknown, [
      ...inputs,
      { variable, quantity: { ok: true, siValue, value: siValue, unitId, sigFigs: null } },
    ]);
  const solution = solveAt(DISPLAYED_SI_VALUE);
  // From mgh = 0, every trial h gives m = 0, although it may be h that is zero.
  if (!solution.ok || solution.roots.some(({ siValue }) => siValue === 0)) return null;

  let { otherQuantities } = solution;
  for (const siValue of listTrialValues(variable, inputs)) {
    const trial = solveAt(siValue);
    if (!trial.ok || !haveSameValues(solution, trial, unknown)) return null;
    otherQuantities = otherQuantities.filter((other) =>
      haveSameValues(solution, trial, other.variable),
    );
  }
  const note = `The answer is the same for any $${printVariable(variable).tex}$, so the steps use ${formatQuantity(DISPLAYED_SI_VALUE, unitId)}.`;
  const roots = solution.roots.map((root) => ({
    ...root,
    meaning: root.meaning ? `${root.meaning} ${note}` : note,
  }));
  return { ...solution, roots, otherQuantities };
}
