import { evaluateExpression } from '@/domain/expression/evaluateExpression';
import type { ExpressionNode, NamedNode } from '@/domain/expression/expressionNode';
import { INVERSE_CIRCULAR_FUNCTIONS, type FunctionName } from '@/domain/expression/mathFunctions';
import { areDimensionsEqual, isDimensionless } from '@/domain/units/dimension';
import { findUnit, getUnit } from '@/domain/units/getUnit';
import { createUnit, DIMENSIONLESS_UNIT_ID, type UnitTerm } from '@/domain/units/unit';
import type { Variable } from '@/domain/units/variable';

import type { SolveStep } from '../solution';

const FUNCTION_POWERS: Partial<Record<FunctionName, number>> = { sqrt: 1 / 2, cbrt: 1 / 3, abs: 1 };

const BASE_UNITS = [
  ['M', 'kg'],
  ['L', 'm'],
  ['T', 's'],
  ['I', 'A'],
  ['Θ', 'K'],
  ['N', 'mol'],
  ['J', 'cd'],
] as const;

type Terms = readonly UnitTerm[];

export function getLeafUnitId(node: NamedNode, variables: Variable[]): string {
  if (node.type === 'constant') return node.constant.unitId;
  return variables.find(({ symbol }) => symbol === node.name)?.siUnit ?? DIMENSIONLESS_UNIT_ID;
}

function raiseTerms(terms: Terms, exponent: number): Terms {
  return exponent === 0 ? [] : terms.map((term) => ({ ...term, power: term.power * exponent }));
}

function multiplyTerms(left: Terms, right: Terms): Terms {
  const termsById = new Map<string, UnitTerm>();
  for (const term of [...left, ...right]) {
    const id = term.prefix.id + term.definition.id;
    termsById.set(id, { ...term, power: term.power + (termsById.get(id)?.power ?? 0) });
  }
  return [...termsById.values()].filter(({ power }) => power !== 0);
}

function inferTerms(node: ExpressionNode, step: SolveStep): Terms {
  switch (node.type) {
    case 'number':
      return [];
    case 'variable':
    case 'constant':
      return getUnit(getLeafUnitId(node, step.equation.variables)).terms;
    case 'negation':
      return inferTerms(node.operand, step);
    case 'call':
      return INVERSE_CIRCULAR_FUNCTIONS.includes(node.name)
        ? getUnit('rad').terms
        : raiseTerms(inferTerms(node.args[0], step), FUNCTION_POWERS[node.name] ?? 0);
    case 'binary': {
      const left = inferTerms(node.left, step);
      if (node.operator === '^')
        return raiseTerms(left, evaluateExpression(node.right, step.scope));
      const right = inferTerms(node.right, step);
      if (node.operator === '*') return multiplyTerms(left, right);
      if (node.operator === '/') return multiplyTerms(left, raiseTerms(right, -1));
      return right.length < left.length ? right : left;
    }
  }
}

/**
 * Returns the SI unit of `node`, a subexpression of `step`: that of a variable of the same
 * dimension, or else the shorter of its operands' units combined and the base units.
 * Returns undefined if the unit cannot be written, as with a half power.
 */
export function inferUnitId(node: ExpressionNode, step: SolveStep): string | undefined {
  const { terms, dimension } = createUnit(inferTerms(node, step));
  const variable = step.equation.variables.find((candidate) =>
    areDimensionsEqual(candidate.dimension, dimension),
  );
  if (variable && terms.length > 1 && !isDimensionless(dimension)) return variable.siUnit;
  const baseTerms = BASE_UNITS.flatMap(([base, unitId]) =>
    raiseTerms(getUnit(unitId).terms, dimension[base]),
  );
  // A lone rad has no base units, and is kept to show that the angle is not in degrees.
  const simplestTerms = terms.length > Math.max(1, baseTerms.length) ? baseTerms : terms;
  return simplestTerms.every(({ power }) => Number.isInteger(power))
    ? findUnit(createUnit(simplestTerms).id)?.id
    : undefined;
}
