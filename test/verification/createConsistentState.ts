import { findFormula } from '@/content/formulaCatalog';
import type { Scope } from '@/domain/expression/evaluateExpression';
import type { RandomSource } from '@/domain/practice/random/createMulberry32';
import { pickItem } from '@/domain/practice/random/seededRandom';
import { getDependencyGraph } from '@/domain/solver/chain/dependencyGraph';
import { deriveStates, type State } from '@/domain/solver/chain/deriveStates';
import { selectValidStates } from '@/domain/solver/chain/selectValidStates';
import type { EquationSet } from '@/domain/solver/equationSet';
import { parseQuantity } from '@/domain/units/parseQuantity';
import { findViolatedBound } from '@/domain/units/valueRange';
import type { Variable } from '@/domain/units/variable';

import { listExampleStates } from './formulaStates';
import { varyValue } from './varyValue';

const SPREAD = { maxFactor: 2, canChangeSign: true };
const MAX_ATTEMPT_COUNT = 20;

/** Lists realistic values from the set's example, or else from the examples of its formulas. */
function listTypicalValues(equationSet: EquationSet, variable: Variable): number[] {
  const text = equationSet.example.inputs[variable.symbol] ?? '';
  const input = parseQuantity({ text, unitId: variable.siUnit }, variable);
  if (input.ok && input.siValue !== 0) return [input.siValue];

  const values = getDependencyGraph(equationSet).equations.flatMap((equation) => {
    const formula = findFormula(equation.formulaId);
    if (!formula || !equation.variables.includes(variable)) return [];
    const [state] = listExampleStates(formula);
    const peers = formula.variables.filter(({ siUnit }) => siUnit === variable.siUnit);
    return peers.map(({ symbol }) => state[symbol]).filter((value) => value !== 0);
  });
  return values.length > 0 ? values : [1];
}

/** A zero factor leaves the other factors undetermined, so such a state cannot be recovered. */
function isGeneric({ scope, failures }: State): boolean {
  return !Object.values(scope).includes(0) && failures.every(({ edge }) => edge.isOptional);
}

/** Gives `variable` a random value and derives what follows. Returns `scope` if no value fits. */
function assignVariable(
  equationSet: EquationSet,
  scope: Scope,
  variable: Variable,
  random: RandomSource,
) {
  const graph = getDependencyGraph(equationSet);
  const typicalValues = listTypicalValues(equationSet, variable);
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    const value = varyValue(pickItem(typicalValues, random), variable, SPREAD, random);
    if (findViolatedBound(value, variable)) continue;
    const nextScope = { ...scope, [variable.symbol]: value };
    const knownMask = graph.getMask(
      equationSet.variables.filter(({ symbol }) => symbol in nextScope),
    );
    const states = deriveStates(graph.edges, { scope: nextScope, knownMask }, knownMask);
    const selection = selectValidStates(graph, [], states, knownMask);
    const genericStates = selection.ok ? selection.states.filter(isGeneric) : [];
    if (genericStates.length > 0) return pickItem(genericStates, random).scope;
  }
  return scope;
}

/** Returns random values near the set's example that satisfy all of its equations. */
export function createConsistentState(equationSet: EquationSet, random: RandomSource): Scope {
  const { variables, example } = equationSet;
  const exampleVariables = variables.filter(({ symbol }) => symbol in example.inputs);
  return [...exampleVariables, ...variables].reduce<Scope>(
    (scope, variable) =>
      variable.symbol in scope ? scope : assignVariable(equationSet, scope, variable, random),
    {},
  );
}
