import { formatNumberSpeech } from '@/domain/units/formatNumber';

import {
  hasOperator,
  listFactors,
  type BinaryNode,
  type CallNode,
  type ExpressionNode,
} from './expressionNode';
import {
  convertToTextbookCall,
  getLabel,
  isAtomic,
  isNumericFraction,
  isSumOrSigned,
  type Labels,
  needsBracketsAsBase,
  needsBracketsAsRightTerm,
} from './layoutRules';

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

function printOperand(node: ExpressionNode, needsBrackets: boolean, labels: Labels): string {
  const speech = printSpeech(node, labels);
  return needsBrackets ? `open parenthesis ${speech} close parenthesis` : speech;
}

function printFraction(node: BinaryNode, labels: Labels): string {
  const speech = `${printSpeech(node.left, labels)} over ${printSpeech(node.right, labels)}`;
  if (isNumericFraction(node)) return FRACTION_NAMES[speech] ?? speech;
  return isAtomic(node.left) && isAtomic(node.right)
    ? speech
    : `the fraction ${speech}, end fraction`;
}

function printPower({ left, right }: BinaryNode, labels: Labels): string {
  const base = printOperand(left, needsBracketsAsBase(left, labels), labels);
  const exponent = printSpeech(right, labels);
  const ending = isAtomic(right) ? '' : ', end power';
  return `${base} ${POWER_NAMES[exponent] ?? `to the power ${exponent}${ending}`}`;
}

/** A compound fraction, power or argument ends with a spoken marker, so its extent is audible. */
export function printSpeech(node: ExpressionNode, labels: Labels = {}): string {
  switch (node.type) {
    case 'number':
      return node.value === Math.PI ? 'pi' : formatNumberSpeech(node.value);
    case 'variable':
    case 'constant':
      return getLabel(node, labels).speech;
    case 'negation':
      return `negative ${printOperand(node.operand, isSumOrSigned(node.operand, labels), labels)}`;
    case 'call': {
      const name = FUNCTION_NAMES[node.name];
      const [argument] = convertToTextbookCall(node).args;
      const ending = isAtomic(argument) ? '' : `, end ${name}`;
      return `the ${name} of ${printSpeech(argument, labels)}${ending}`;
    }
    case 'binary': {
      if (node.operator === '/') return printFraction(node, labels);
      if (node.operator === '^') return printPower(node, labels);
      if (node.operator === '*') {
        return listFactors(node)
          .map((factor) => printOperand(factor, hasOperator(factor, '+', '-'), labels))
          .join(' times ');
      }
      const right = printOperand(node.right, needsBracketsAsRightTerm(node, labels), labels);
      return `${printSpeech(node.left, labels)} ${node.operator === '+' ? 'plus' : 'minus'} ${right}`;
    }
  }
}
