import { hasOperator, listFactors, type ExpressionNode } from '@/domain/expression/expressionNode';
import {
  convertToTextbookCall,
  getLabel,
  needsBracketsAsBase,
  needsBracketsAsFactor,
  needsBracketsAsRightTerm,
  type Labels,
} from '@/domain/expression/layoutRules';
import { printPlainText } from '@/domain/expression/printPlainText';

// Widths are in average characters of a typeset quantity, which are about 0.46 em wide.
const BRACKETS_WIDTH = 2.5;
const OPERATOR_WIDTH = 2.5;
const RADICAL_WIDTH = 2;
const FRACTION_MARGIN = 1.5;

const estimateOperandWidth = (node: ExpressionNode, hasBrackets: boolean, labels: Labels) =>
  estimateWidth(node, labels) + (hasBrackets ? BRACKETS_WIDTH : 0);

const listFactorWidths = (node: ExpressionNode, labels: Labels) =>
  listFactors(node).map((factor) =>
    estimateOperandWidth(factor, needsBracketsAsFactor(factor, labels), labels),
  );

/** Estimates the width of `node` on one line, without the cost of typesetting it. */
export function estimateWidth(node: ExpressionNode, labels: Labels): number {
  switch (node.type) {
    case 'number':
      return printPlainText(node).length;
    case 'variable':
    case 'constant':
      return getLabel(node, labels).plain.length;
    case 'negation':
      return OPERATOR_WIDTH + estimateWidth(node.operand, labels);
    case 'call': {
      const { name, args } = convertToTextbookCall(node);
      const frameWidth = name === 'sqrt' ? RADICAL_WIDTH : name.length + BRACKETS_WIDTH;
      return frameWidth + estimateWidth(args[0], labels);
    }
    case 'binary': {
      const { operator, left, right } = node;
      if (operator === '*')
        return listFactorWidths(node, labels).reduce((sum, width) => sum + width);
      const hasBrackets = operator === '^' && needsBracketsAsBase(left, labels);
      const leftWidth = estimateOperandWidth(left, hasBrackets, labels);
      const rightWidth = estimateWidth(right, labels);
      if (operator === '/') return Math.max(leftWidth, rightWidth) + FRACTION_MARGIN;
      return leftWidth + rightWidth + (operator === '^' ? 0 : OPERATOR_WIDTH);
    }
  }
}

function estimateBrokenProductWidth(node: ExpressionNode, labels: Labels): number {
  const product = node.type === 'negation' ? node.operand : node;
  return hasOperator(product, '*')
    ? Math.max(...listFactorWidths(product, labels))
    : estimateWidth(node, labels);
}

/** A fraction breaks between the factors of its numerator and of its denominator. */
function estimateBrokenTermWidth(term: ExpressionNode, labels: Labels): number {
  const fraction = term.type === 'negation' ? term.operand : term;
  if (!hasOperator(fraction, '/')) return estimateBrokenProductWidth(term, labels);
  const widths = [fraction.left, fraction.right].map((part) =>
    estimateBrokenProductWidth(part, labels),
  );
  return Math.max(...widths) + FRACTION_MARGIN;
}

/** Estimates the width of `node` when it breaks between its top-level terms and factors. */
export function estimateBrokenWidth(node: ExpressionNode, labels: Labels): number {
  if (!hasOperator(node, '+', '-')) return estimateBrokenTermWidth(node, labels);
  const rightWidth = needsBracketsAsRightTerm(node, labels)
    ? estimateOperandWidth(node.right, true, labels)
    : estimateBrokenWidth(node.right, labels);
  return Math.max(estimateBrokenWidth(node.left, labels), rightWidth);
}
