import { isFormula, type Problem, type SolverModel } from '@/domain/problems/problem';

/** A situation lists the quantities that problems usually give first. */
const LEADING_ROW_COUNT = 6;
const MIN_HIDDEN_ROW_COUNT = 3;

/** Lists the variables that have a row when `problem` is loaded. The others are blank. */
export function listInitialSymbols(model: SolverModel, { unknown, inputs }: Problem): string[] {
  const symbols = model.variables.map(({ symbol }) => symbol);
  const mainSymbols = symbols.filter(
    (symbol, index) =>
      index < LEADING_ROW_COUNT ||
      symbol in model.example.inputs ||
      symbol === unknown ||
      inputs[symbol].text !== '',
  );
  const hiddenRowCount = symbols.length - mainSymbols.length;
  return isFormula(model) || hiddenRowCount < MIN_HIDDEN_ROW_COUNT ? symbols : mainSymbols;
}
