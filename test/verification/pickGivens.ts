import type { Scope } from '@/domain/expression/evaluateExpression';
import type { RandomSource } from '@/domain/practice/random/createMulberry32';
import { shuffleItems } from '@/domain/practice/random/seededRandom';
import { getDependencyGraph } from '@/domain/solver/chain/dependencyGraph';
import type { Equation } from '@/domain/solver/compileEquation';
import type { EquationSet } from '@/domain/solver/equationSet';
import type { Variable } from '@/domain/units/variable';

/** Forward chaining on lists, independent of the solver's dependency graph. */
function listReachable(equations: Equation[], knowns: Variable[]): Variable[] {
  for (const { variables, unknowns } of equations) {
    const missing = variables.filter((variable) => !knowns.includes(variable));
    if (missing.length === 1 && unknowns.includes(missing[0])) {
      return listReachable(equations, [...knowns, ...missing]);
    }
  }
  return knowns;
}

/** Adds variables in random order until one-unknown steps reach `unknown`. Some are redundant. */
export function pickGivens(
  equationSet: EquationSet,
  state: Scope,
  unknown: Variable,
  random: RandomSource,
) {
  const { equations } = getDependencyGraph(equationSet);
  const isTypable = ({ symbol, isInteger }: Variable) =>
    symbol in state && (!isInteger || Number.isInteger(state[symbol]));
  const candidates = equationSet.variables.filter(
    (variable) => variable !== unknown && isTypable(variable),
  );
  const givens: Variable[] = [];
  for (const variable of shuffleItems(candidates, random)) {
    givens.push(variable);
    if (listReachable(equations, givens).includes(unknown)) return givens;
  }
  return null;
}
