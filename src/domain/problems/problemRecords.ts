import { clampNumber } from '@/domain/common/clampNumber';
import { joinWithEquals, type MathText } from '@/domain/expression/mathText';
import { printVariable } from '@/domain/expression/printSymbol';
import type { SolveRecord } from '@/domain/records/solveRecord';
import type { Solution } from '@/domain/solver/solution';
import { printRoot } from '@/domain/solver/worked/printRoot';
import { convertFromSi, convertToSi } from '@/domain/units/convertUnit';
import { parseQuantity, type QuantityInput } from '@/domain/units/parseQuantity';
import { normalizeQuantityText } from '@/domain/units/parsing/normalizeQuantityText';
import type { Variable } from '@/domain/units/variable';

import {
  createBlankInputs,
  createProblem,
  isFormula,
  type Problem,
  type SolverModel,
} from './problem';

export function createSolveRecord(
  model: SolverModel,
  problem: Problem,
  { unknown, roots, sigFigs }: Solution,
  identity: Pick<SolveRecord, 'id' | 'createdAt'>,
): SolveRecord {
  const inputs = model.variables.flatMap((variable) => {
    const input = problem.inputs[variable.symbol];
    const quantity = parseQuantity(input, variable);
    if (variable === unknown || !quantity.ok) return [];
    // JSON cannot hold a typed ∞. Reopening reads `text`, so nothing is lost.
    const value = clampNumber(quantity.value, -Number.MAX_VALUE, Number.MAX_VALUE);
    return { ...input, symbol: variable.symbol, value, unitId: quantity.unitId };
  });
  const convertRoots = (unitId: string) =>
    roots.map(({ siValue }) => convertFromSi(siValue, unitId, unknown.kind));
  // JSON cannot hold a root that overflows in a small unit.
  const resultUnit = convertRoots(problem.resultUnitId).every(Number.isFinite)
    ? problem.resultUnitId
    : unknown.siUnit;
  const values = convertRoots(resultUnit);
  return {
    ...identity,
    ...(isFormula(model) ? { formulaId: model.id } : { equationSetId: model.id }),
    inputs,
    unknown: unknown.symbol,
    result: values[0],
    roots: values,
    resultUnit,
    sigFigs,
  };
}

/** A record can hold a bare 0.35 with unitId `%`. Its result is for 0.35%, so the text says so. */
function resolvePercentage(input: QuantityInput, variable: Variable): QuantityInput {
  const quantity = parseQuantity(input, variable);
  return !quantity.ok && quantity.error.code === 'ambiguousPercentage'
    ? { ...input, text: `${normalizeQuantityText(input.text)}%` }
    : input;
}

export function restoreProblem(model: SolverModel, record: SolveRecord): Problem {
  const inputs = createBlankInputs(model);
  for (const { symbol, text, unitId, sigFigs } of record.inputs) {
    const variable = model.variables.find((candidate) => candidate.symbol === symbol);
    if (variable) inputs[symbol] = resolvePercentage({ text, unitId, sigFigs }, variable);
  }
  return createProblem(model, { inputs, unknown: record.unknown, resultUnitId: record.resultUnit });
}

/** Prints each stored root as the result card printed it. */
export function printRecordResults(
  { roots, resultUnit, sigFigs }: SolveRecord,
  unknown: Variable,
): MathText[] {
  const siValues = roots.map((root) => convertToSi(root, resultUnit, unknown.kind));
  const rootSet = { variable: unknown, siValues, unitId: resultUnit, sigFigs };
  return siValues.map((siValue) =>
    joinWithEquals(printVariable(unknown), printRoot(siValue, rootSet)),
  );
}
