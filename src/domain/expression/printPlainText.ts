import { formatNumber } from '@/domain/units/formatNumber';

import { hasOperator, type BinaryNode, type CallNode, type ExpressionNode } from './expressionNode';
import {
  getValueForm,
  isAtomic,
  isBareCall,
  isSumOrSigned,
  isTrigonometricCall,
  isWordSymbol,
  type Labels,
  needsBracketsAsBase,
  needsBracketsAsFactor,
  startsWithDigit,
} from './layoutRules';
import { printNode, printOperand, type Notation, type PrintContext } from './printNode';
import { convertToSuperscript } from './unicodeScripts';

const FRACTION_GLYPHS: Partial<Record<string, string>> = {
  '1/2': '½',
  '1/3': '⅓',
  '2/3': '⅔',
  '1/4': '¼',
  '3/4': '¾',
};

const FUNCTION_NAMES: Partial<Record<CallNode['name'], string>> = {
  sqrt: '√',
  cbrt: '∛',
  log10: 'log₁₀',
  log2: 'log₂',
  asin: 'sin⁻¹',
  acos: 'cos⁻¹',
  atan: 'tan⁻¹',
  asinh: 'sinh⁻¹',
  acosh: 'cosh⁻¹',
  atanh: 'tanh⁻¹',
};

function printCall(node: CallNode, context: PrintContext, isFollowed: boolean, power = ''): string {
  const argument = printNode(node.args[0], context);
  if (node.name === 'abs') return `|${argument}|`;
  const name = (FUNCTION_NAMES[node.name] ?? node.name) + power;
  return isBareCall(node, context.labels) && !isFollowed
    ? `${name} ${argument}`
    : `${name}(${argument})`;
}

function printPower(
  { left, right }: BinaryNode,
  context: PrintContext,
  isFollowed: boolean,
): string {
  const compactExponent = printNode(right, context).replace(/ /g, '');
  const superscript = convertToSuperscript(compactExponent);
  if (superscript && isTrigonometricCall(left) && right.type === 'number') {
    return printCall(left, context, isFollowed, superscript);
  }
  const base = printOperand(left, needsBracketsAsBase(left, context.labels), context);
  if (superscript) return base + superscript;
  // Unicode has no superscript for most letters, a decimal point or a slash.
  return `[${base} to the power ${printOperand(right, !isAtomic(right), context)}]`;
}

function printFraction({ left, right }: BinaryNode, context: PrintContext): string {
  const needsBrackets = (part: ExpressionNode) =>
    isSumOrSigned(part, context.labels) ||
    hasOperator(part, '/') ||
    getValueForm(part, context.labels) === 'quantity';
  const numerator = printOperand(left, needsBrackets(left), context);
  const denominator = printOperand(right, needsBrackets(right) || hasOperator(right, '*'), context);
  // Spaces keep the denominator of sin θ / g out of the argument.
  const slash = /\s[^\s)]+$/.test(numerator) ? ' / ' : '/';
  return numerator + slash + denominator;
}

function getFactorSeparator(
  previous: ExpressionNode,
  factor: ExpressionNode,
  labels: Labels,
): string {
  if (startsWithDigit(factor)) return ' × ';
  const base = hasOperator(factor, '^') ? factor.left : factor;
  const startsWithName = base.type === 'call' && !['sqrt', 'cbrt', 'abs'].includes(base.name);
  const hasWord = isWordSymbol(previous, labels) || isWordSymbol(factor, labels);
  return startsWithName || hasWord ? ' ' : '';
}

function printFactor(factor: ExpressionNode, context: PrintContext, isFollowed: boolean): string {
  const text = printNode(factor, context, isFollowed);
  if (hasOperator(factor, '/')) return FRACTION_GLYPHS[text] ?? `(${text})`;
  return needsBracketsAsFactor(factor, context.labels) ? `(${text})` : text;
}

const PLAIN_TEXT: Notation = {
  format: 'plain',
  pi: 'π',
  negativeSign: '−',
  operators: { '+': '+', '-': '−' },
  formatNumber,
  addBrackets: (text) => `(${text})`,
  getFactorSeparator,
  printFactor,
  printFraction,
  printPower,
  printCall,
};

export function printPlainText(node: ExpressionNode, labels: Labels = {}): string {
  return printNode(node, { notation: PLAIN_TEXT, labels, isExponent: false });
}
