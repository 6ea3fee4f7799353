import { memoizeByIdentity } from '@/domain/common/memoizeByIdentity';
import { createNegation } from '@/domain/expression/createNode';
import {
  listSymbols,
  type EquationSides,
  type ExpressionNode,
} from '@/domain/expression/expressionNode';
import { inferDimension } from '@/domain/expression/inferDimension';
import { isolateSymbol } from '@/domain/expression/isolateSymbol';
import { parseEquation, parseExpression } from '@/domain/expression/parseExpression';
import { substituteSymbols } from '@/domain/expression/substituteSymbols';
import { areDimensionsEqual } from '@/domain/units/dimension';
import { isSigned } from '@/domain/units/valueRange';
import type { Variable } from '@/domain/units/variable';

import { compileCondition, type CompiledCondition } from './condition';
import { NUMERIC, type Formula, type Relation } from './formula';

/** A parsed Rearrangement. */
export type RootForm = {
  node: ExpressionNode;
  stableNode: ExpressionNode;
  whenZeroNode: ExpressionNode | null;
  meaning?: string;
  hasUnknownsDimension: boolean;
};

/** A parsed formula, in the symbols of `variables`. */
export type Equation = {
  formulaId: string;
  name: string;
  sides: EquationSides;
  stableSides: EquationSides;
  variables: Variable[];
  /** The variables that have `rootForms`. */
  unknowns: Variable[];
  rootForms: Record<string, RootForm[] | typeof NUMERIC>;
  noRealSolutionReasons: Record<string, string | undefined>;
  poleReasons: Record<string, string | undefined>;
  conditions: CompiledCondition[];
};

/** The expression that each of the formula's symbols stands for. */
type Replacements = Record<string, ExpressionNode>;

function compileSides(source: string, replacements: Replacements): EquationSides {
  const { left, right } = parseEquation(source);
  return {
    left: substituteSymbols(left, replacements),
    right: substituteSymbols(right, replacements),
  };
}

/**
 * A formula written for a magnitude lists only the principal square root or inverse cosine.
 * Applied to a signed variable, it has the negative root too.
 */
function addNegativeRoot(rootForms: RootForm[], unknown: Variable): RootForm[] {
  const [form] = rootForms;
  const isPrincipalValue = form.node.type === 'call' && ['sqrt', 'acos'].includes(form.node.name);
  if (rootForms.length > 1 || !isSigned(unknown) || !isPrincipalValue) return rootForms;
  const negativeForm = {
    ...form,
    node: createNegation(form.node),
    stableNode: createNegation(form.stableNode),
    meaning: undefined,
  };
  return [form, negativeForm];
}

function compileRootForms(
  formula: Relation,
  replacements: Replacements,
  variables: Variable[],
  { unknown, formulaSymbol }: { unknown: Variable; formulaSymbol: string },
): RootForm[] | typeof NUMERIC {
  const rearrangements = formula.solvable[formulaSymbol];
  if (!rearrangements) {
    throw new Error(`Formula "${formula.id}" has no solvable entry for "${formulaSymbol}"`);
  }
  if (rearrangements === NUMERIC) return NUMERIC;

  const compileSource = (source: string) =>
    substituteSymbols(parseExpression(source), replacements);
  const compileRoot = (source: string) => {
    const node = isolateSymbol(replacements[formulaSymbol], compileSource(source), unknown.symbol);
    if (node) return node;
    throw new Error(
      `The binding of "${formulaSymbol}" in "${formula.id}" cannot be solved for "${unknown.symbol}"`,
    );
  };
  const rootForms = rearrangements.map(({ expression, stableExpression, whenZero, meaning }) => {
    const node = compileRoot(expression);
    const inferred = inferDimension(node, variables);
    return {
      node,
      stableNode: stableExpression ? compileRoot(stableExpression) : node,
      whenZeroNode: whenZero ? compileSource(whenZero) : null,
      meaning,
      hasUnknownsDimension:
        (node.type === 'number' && node.value === 0) ||
        (inferred.ok && areDimensionsEqual(inferred.dimension, unknown.dimension)),
    };
  });
  return addNegativeRoot(rootForms, unknown);
}

/** `bindings` maps symbols of `formula` to expressions in the symbols of `availableVariables`. */
export function compileEquation(
  formula: Relation,
  availableVariables: Variable[],
  bindings: Record<string, string>,
): Equation {
  const formulaSides = parseEquation(formula.expression);
  const formulaSymbols = listSymbols(formulaSides.left, formulaSides.right);
  const replacements: Replacements = Object.fromEntries(
    formulaSymbols.map((symbol) => [symbol, parseExpression(bindings[symbol] ?? symbol)]),
  );
  const sides = compileSides(formula.expression, replacements);
  const variables = listSymbols(sides.left, sides.right).map((symbol) => {
    const variable = availableVariables.find((candidate) => candidate.symbol === symbol);
    if (variable) return variable;
    throw new Error(`Symbol "${symbol}" in "${formula.id}" is neither a variable nor a constant`);
  });

  const { name, stableExpression, noRealSolutionReason: reason, conditions = [] } = formula;
  const unknowns = variables.filter(
    ({ symbol }) => formula.unknownSymbols?.includes(symbol) ?? true,
  );
  const rootForms: Equation['rootForms'] = {};
  const noRealSolutionReasons: Equation['noRealSolutionReasons'] = {};
  const poleReasons: Equation['poleReasons'] = {};
  for (const unknown of unknowns) {
    const [formulaSymbol, ...otherSymbols] = formulaSymbols.filter((symbol) =>
      listSymbols(replacements[symbol]).includes(unknown.symbol),
    );
    // An unknown that occurs in two bindings is on both sides of every rearrangement.
    rootForms[unknown.symbol] =
      otherSymbols.length > 0
        ? NUMERIC
        : compileRootForms(formula, replacements, variables, { unknown, formulaSymbol });
    noRealSolutionReasons[unknown.symbol] =
      typeof reason === 'string' ? reason : reason?.[formulaSymbol];
    poleReasons[unknown.symbol] = formula.poleReasons?.[formulaSymbol];
  }
  const stableSides = stableExpression ? compileSides(stableExpression, replacements) : sides;
  return {
    formulaId: formula.id,
    name,
    sides,
    stableSides,
    variables,
    unknowns,
    rootForms,
    noRealSolutionReasons,
    poleReasons,
    conditions: conditions.map((condition) => compileCondition(condition, replacements)),
  };
}

/** Returns `formula` in its own symbols. It is parsed on the first call. */
export const getEquation = memoizeByIdentity((formula: Formula) =>
  compileEquation(formula, formula.variables, {}),
);
