import { formatNumberTex } from '@/domain/units/formatNumber';

import {
  hasOperator,
  listNamedNodes,
  type BinaryNode,
  type CallNode,
  type ExpressionNode,
} from './expressionNode';
import {
  getValueForm,
  isBareCall,
  isNumericFraction,
  isTrigonometricCall,
  isWordSymbol,
  needsBracketsAsBase,
  needsBracketsAsFactor,
  startsWithDigit,
  type Labels,
} from './layoutRules';
import { printNode, printOperand, type Notation, type PrintContext } from './printNode';

const FUNCTION_COMMANDS: Partial<Record<CallNode['name'], string>> = {
  log10: '\\log_{10}',
  log2: '\\log_{2}',
  asin: '\\sin^{-1}',
  acos: '\\cos^{-1}',
  atan: '\\tan^{-1}',
  asinh: '\\sinh^{-1}',
  acosh: '\\cosh^{-1}',
  atanh: '\\tanh^{-1}',
  expm1: '\\operatorname{expm1}',
  log1p: '\\operatorname{log1p}',
};

function printExponent(node: ExpressionNode, context: PrintContext): string {
  return `^{${printNode(node, { ...context, isExponent: true })}}`;
}

function printCall(node: CallNode, context: PrintContext, isFollowed: boolean, power = ''): string {
  const argument = printNode(node.args[0], context);
  if (node.name === 'sqrt') return `\\sqrt{${argument}}`;
  if (node.name === 'cbrt') return `\\sqrt[3]{${argument}}`;
  if (node.name === 'abs') return `\\left|${argument}\\right|`;
  // Values with units are illegible in an exponent, and the elementary charge is also written e.
  const fitsExponent = listNamedNodes(node).every(
    (leaf) => leaf.name !== 'elementaryCharge' && getValueForm(leaf, context.labels) === null,
  );
  if (node.name === 'exp' && fitsExponent) return `e${printExponent(node.args[0], context)}`;

  const command = (FUNCTION_COMMANDS[node.name] ?? `\\${node.name}`) + power;
  return isBareCall(node, context.labels) && !isFollowed
    ? `${command} ${argument}`
    : command + context.notation.addBrackets(argument);
}

function printPower(
  { left, right }: BinaryNode,
  context: PrintContext,
  isFollowed: boolean,
): string {
  const exponent = printExponent(right, context);
  if (isTrigonometricCall(left) && right.type === 'number') {
    return printCall(left, context, isFollowed, exponent);
  }
  if (needsBracketsAsBase(left, context.labels))
    return printOperand(left, true, context) + exponent;
  const base = printNode(left, context);
  // Braces prevent a double superscript.
  return (/['^]/.test(base) ? `{${base}}` : base) + exponent;
}

/** Inside an exponent a fraction is written with a slash. */
function printFraction({ left, right }: BinaryNode, context: PrintContext): string {
  if (!context.isExponent)
    return `\\frac{${printNode(left, context)}}{${printNode(right, context)}}`;
  const numerator = printOperand(left, needsBracketsAsFactor(left, context.labels), context);
  const isCompound = needsBracketsAsFactor(right, context.labels) || hasOperator(right, '*', '/');
  return `${numerator}/${printOperand(right, isCompound, context)}`;
}

function getFactorSeparator(
  previous: ExpressionNode,
  factor: ExpressionNode,
  labels: Labels,
): string {
  const isMixedNumber = startsWithDigit(previous) && hasOperator(factor, '/');
  if (startsWithDigit(factor) || isMixedNumber) return ' \\times ';
  const isAfterRadical = previous.type === 'call' && previous.name === 'sqrt';
  return isAfterRadical || isWordSymbol(previous, labels) || isWordSymbol(factor, labels)
    ? '\\,'
    : ' ';
}

function printFactor(factor: ExpressionNode, context: PrintContext, isFollowed: boolean): string {
  const isSlashed = context.isExponent && hasOperator(factor, '/');
  if (isSlashed || needsBracketsAsFactor(factor, context.labels)) {
    return printOperand(factor, true, context);
  }
  if (isNumericFraction(factor)) return `\\tfrac{${factor.left.value}}{${factor.right.value}}`;
  return printNode(factor, context, isFollowed);
}

const TEX: Notation = {
  format: 'tex',
  pi: '\\pi',
  negativeSign: '-',
  operators: { '+': '+', '-': '-' },
  formatNumber: formatNumberTex,
  addBrackets: (tex) => `\\left(${tex}\\right)`,
  getFactorSeparator,
  printFactor,
  printFraction,
  printPower,
  printCall,
};

export function printTex(node: ExpressionNode, labels: Labels = {}): string {
  return printNode(node, { notation: TEX, labels, isExponent: false });
}
