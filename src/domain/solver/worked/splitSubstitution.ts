import { evaluateExpression, type Scope } from '@/domain/expression/evaluateExpression';
import { listSymbols, type ExpressionNode } from '@/domain/expression/expressionNode';
import { type Label, type Labels } from '@/domain/expression/layoutRules';
import { joinWithEquals, type MathText } from '@/domain/expression/mathText';
import { createSymbolLabels, printExpression } from '@/domain/expression/printExpression';
import { substituteSymbols } from '@/domain/expression/substituteSymbols';
import { roundToSigFigs } from '@/domain/units/significantFigures';

import type { SolveStep } from '../solution';
import { estimateBrokenWidth, estimateWidth } from './estimateWidth';
import { inferUnitId } from './inferUnitId';
import { GUARD_FIGURE_COUNT, printIntermediate } from './printQuantity';
import { listSubexpressions, replaceSubexpression } from './subexpressions';

/** In the unit of estimateWidth. It fits the result card of a 360-point phone with large text. */
const MAX_WIDTH = 36;

/** An expression with the printed and the numeric value of each operand. */
type Substitution = {
  node: ExpressionNode;
  labels: Labels;
  scope: Scope;
  /** The expression in the equation's symbols behind each operand that a split introduced. */
  definitions?: Record<string, ExpressionNode>;
};

type Split = {
  subexpression: ExpressionNode;
  /** `subexpression` in the equation's symbols. */
  definition: ExpressionNode;
  value: Label;
  /** The substitution with `value` in place of `subexpression`. */
  remainder: Substitution;
};

const getExcessWidth = (node: ExpressionNode, labels: Labels) =>
  Math.max(0, estimateBrokenWidth(node, labels) - MAX_WIDTH);

/** Returns null if `subexpression` has no printable value, or if rounding it changes the result. */
function createSplit(
  subexpression: ExpressionNode,
  { node, labels, scope, definitions = {} }: Substitution,
  step: SolveStep,
  sigFigs: number,
): Split | null {
  if (listSymbols(subexpression).includes(step.variable.symbol)) return null;
  const definition = substituteSymbols(subexpression, definitions);
  const unitId = inferUnitId(definition, step);
  const siValue = evaluateExpression(definition, scope);
  if (!unitId || !Number.isFinite(siValue)) return null;

  const name = `subexpression${Object.keys(definitions).length}`;
  const value = printIntermediate(siValue, unitId, sigFigs);
  const remainder: Substitution = {
    node: replaceSubexpression(node, subexpression, name),
    labels: { ...labels, [name]: value },
    scope: { ...scope, [name]: roundToSigFigs(siValue, sigFigs + GUARD_FIGURE_COUNT) },
    definitions: { ...definitions, [name]: definition },
  };
  const expected = evaluateExpression(node, scope);
  const error = Math.abs(evaluateExpression(remainder.node, remainder.scope) - expected);
  const tolerance = (Math.abs(expected) * 10 ** -sigFigs) / 2;
  return error <= tolerance ? { subexpression, definition, value, remainder } : null;
}

/** Prefers the split whose two lines exceed MAX_WIDTH least, and then the widest subexpression. */
function findSplit(substitution: Substitution, step: SolveStep, sigFigs: number) {
  const { node, labels } = substitution;
  if (getExcessWidth(node, labels) === 0) return undefined;
  const candidates = listSubexpressions(node).flatMap((subexpression) => {
    const split = createSplit(subexpression, substitution, step, sigFigs);
    const width = estimateWidth(subexpression, labels);
    if (!split || width <= split.value.plain.length) return [];
    const { remainder } = split;
    const excessWidth =
      getExcessWidth(subexpression, labels) + getExcessWidth(remainder.node, remainder.labels);
    return { split, width, excessWidth };
  });
  return candidates
    .sort((first, second) => first.excessWidth - second.excessWidth || second.width - first.width)
    .at(0)?.split;
}

/**
 * Prints `substitution`. While a radical, a bracket or a sum in a fraction is too wide for one line,
 * a subexpression is evaluated beforehand in one of `subexpressionLines`.
 */
export function splitSubstitution(
  substitution: Substitution,
  step: SolveStep,
  sigFigs: number,
): { subexpressionLines: MathText[]; text: MathText } {
  const split = findSplit(substitution, step, sigFigs);
  if (!split) {
    return {
      subexpressionLines: [],
      text: printExpression(substitution.node, substitution.labels),
    };
  }
  const inner = splitSubstitution({ ...substitution, node: split.subexpression }, step, sigFigs);
  const outer = splitSubstitution(split.remainder, step, sigFigs);
  const symbols = printExpression(split.definition, createSymbolLabels(step.equation.variables));
  const line = joinWithEquals(symbols, inner.text, split.value);
  return {
    subexpressionLines: [...inner.subexpressionLines, line, ...outer.subexpressionLines],
    text: outer.text,
  };
}
