import { memoizeByIdentity } from '@/domain/common/memoizeByIdentity';
import type { Variable } from '@/domain/units/variable';

import { compileEquation, type Equation } from '../compileEquation';
import { compileCondition, type CompiledCondition } from '../condition';
import type { EquationSet } from '../equationSet';
import { NUMERIC } from '../formula';

/** A subset of an equation set's variables: bit i stands for variables[i]. */
export type VariableMask = number;

/** One possible step: `equation` gives `variable` once every variable in `inputMask` is known. */
export type Edge = {
  equation: Equation;
  variable: Variable;
  outputMask: VariableMask;
  inputMask: VariableMask;
  /** The variable need not exist, so a missing root does not invalidate the other values. */
  isOptional: boolean;
};

export type DependencyGraph = {
  equations: Equation[];
  /** Of the set, and of every equation that is not optional. */
  conditions: CompiledCondition[];
  /** Edges with fewer roots come first, so that they are chosen on a tie. */
  edges: Edge[];
  getMask: (variables: Variable[]) => VariableMask;
};

// Bitwise operators work on signed 32-bit integers.
const MAX_VARIABLE_COUNT = 31;

function getEdgeCost({ equation, variable }: Edge): number {
  const rootForms = equation.rootForms[variable.symbol];
  return rootForms === NUMERIC ? Number.MAX_SAFE_INTEGER : rootForms.length;
}

function buildGraph(equationSet: EquationSet): DependencyGraph {
  const { id, variables, equations: boundFormulas } = equationSet;
  if (variables.length > MAX_VARIABLE_COUNT) {
    throw new Error(`Equation set "${id}" has more than ${MAX_VARIABLE_COUNT} variables`);
  }
  const getMask = (subset: Variable[]) =>
    subset.reduce((mask, variable) => mask | (1 << variables.indexOf(variable)), 0);

  const equations: Equation[] = [];
  const conditions = (equationSet.conditions ?? []).map((condition) =>
    compileCondition(condition, {}),
  );
  const edges: Edge[] = [];
  for (const { getFormula, bindings, name, optionalSymbol } of boundFormulas) {
    const compiled = compileEquation(getFormula(), variables, bindings);
    const equation = { ...compiled, name: name ?? compiled.name };
    equations.push(equation);
    if (!optionalSymbol) conditions.push(...equation.conditions);
    for (const variable of equation.unknowns) {
      const outputMask = getMask([variable]);
      const inputMask = getMask(equation.variables) & ~outputMask;
      const isOptional = variable.symbol === optionalSymbol;
      edges.push({ equation, variable, outputMask, inputMask, isOptional });
    }
  }
  edges.sort((first, second) => getEdgeCost(first) - getEdgeCost(second));
  return { equations, conditions, edges, getMask };
}

/** The set's formulas are parsed and bound on the first call. */
export const getDependencyGraph = memoizeByIdentity(buildGraph);

/** True when the edge's variable is the only unknown of its equation. */
export function isEdgeReady(edge: Edge, knownMask: VariableMask): boolean {
  return (edge.outputMask & knownMask) === 0 && (edge.inputMask & ~knownMask) === 0;
}

/** Returns `knownMask` plus every variable that one-unknown steps reach from it. */
export function findReachableMask(edges: Edge[], knownMask: VariableMask): VariableMask {
  let reachableMask = knownMask;
  for (const edge of edges) {
    if ((edge.inputMask & ~reachableMask) === 0) reachableMask |= edge.outputMask;
  }
  return reachableMask === knownMask ? knownMask : findReachableMask(edges, reachableMask);
}
