import { formatNumberSpeech } from '@/domain/units/formatNumber';

import { hasOperator, type BinaryNode, type CallNode, type ExpressionNode } from './expressionNode';
import { isAtomic, isNumericFraction, type Labels, needsBracketsAsBase } from './layoutRules';
import { printNode, printOperand, type Notation, type PrintContext } from './printNode';

const FUNCTION_NAMES: Record<CallNode['name'], string> = {
  sqrt: 'square root',
  cbrt: 'cube root',
  abs: 'absolute value',
  exp: 'exponential',
  expm1: 'exponential minus one',
  ln: 'natural log',
  log10: 'log base 10',
  log2: 'log base 2',
  log1p: 'natural log of one plus',
  sin: 'sine',
  cos: 'cosine',
  tan: 'tangent',
  asin: 'inverse sine',
  acos: 'inverse cosine',
  atan: 'inverse tangent',
  atan2: 'inverse tangent',
  sinh: 'hyperbolic sine',
  cosh: 'hyperbolic cosine',
  tanh: 'hyperbolic tangent',
  asinh: 'inverse hyperbolic sine',
  acosh: 'inverse hyperbolic cosine',
  atanh: 'inverse hyperbolic tangent',
};

const FRACTION_NAMES: Partial<Record<string, string>> = {
  '1 over 2': 'one half',
  '1 over 3': 'one third',
  '1 over 4': 'one quarter',
  '2 over 3': 'two thirds',
  '3 over 2': 'three halves',
  '4 over 3': 'four thirds',
};

const POWER_NAMES: Partial<Record<string, string>> = { 2: 'squared', 3: 'cubed' };

function printFraction(node: BinaryNode, context: PrintContext): string {
  const speech = `${printNode(node.left, context)} over ${printNode(node.right, context)}`;
  if (isNumericFraction(node)) return FRACTION_NAMES[speech] ?? speech;
  return isAtomic(node.left) && isAtomic(node.right)
    ? speech
    : `the fraction ${speech}, end fraction`;
}

function printPower({ left, right }: BinaryNode, context: PrintContext): string {
  const base = printOperand(left, needsBracketsAsBase(left, context.labels), context);
  const exponent = printNode(right, context);
  const ending = isAtomic(right) ? '' : ', end power';
  return `${base} ${POWER_NAMES[exponent] ?? `to the power ${exponent}${ending}`}`;
}

function printCall({ name, args: [argument] }: CallNode, context: PrintContext): string {
  const ending = isAtomic(argument) ? '' : `, end ${FUNCTION_NAMES[name]}`;
  return `the ${FUNCTION_NAMES[name]} of ${printNode(argument, context)}${ending}`;
}

function printFactor(factor: ExpressionNode, context: PrintContext): string {
  return printOperand(factor, hasOperator(factor, '+', '-'), context);
}

const SPEECH: Notation = {
  format: 'speech',
  pi: 'pi',
  negativeSign: 'negative ',
  operators: { '+': 'plus', '-': 'minus' },
  formatNumber: formatNumberSpeech,
  addBrackets: (speech) => `open parenthesis ${speech} close parenthesis`,
  getFactorSeparator: () => ' times ',
  printFactor,
  printFraction,
  printPower,
  printCall,
};

/** A compound fraction, power or argument ends with a spoken marker, so its extent is audible. */
export function printSpeech(node: ExpressionNode, labels: Labels = {}): string {
  return printNode(node, { notation: SPEECH, labels, isExponent: false });
}
