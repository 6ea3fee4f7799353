import { formatNumberTex } from '@/domain/units/formatNumber';

import {
  hasOperator,
  listFactors,
  listNamedNodes,
  type BinaryNode,
  type CallNode,
  type ExpressionNode,
} from './expressionNode';
import {
  convertToTextbookCall,
  getLabel,
  getValueForm,
  isArgumentAmbiguous,
  isBareCall,
  isNumericFraction,
  isSumOrSigned,
  isTrigonometricCall,
  isWordSymbol,
  needsBracketsAsBase,
  needsBracketsAsFactor,
  needsBracketsAsRightTerm,
  startsWithDigit,
  type Labels,
} from './layoutRules';

/** Inside an exponent a fraction is written with a slash. */
type Context = { labels: Labels; isExponent: boolean };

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

const addBrackets = (tex: string) => `\\left(${tex}\\right)`;

function printOperand(node: ExpressionNode, needsBrackets: boolean, context: Context): string {
  return needsBrackets ? addBrackets(printNode(node, context)) : printNode(node, context);
}

function printExponent(node: ExpressionNode, context: Context): string {
  return `^{${printNode(node, { ...context, isExponent: true })}}`;
}

function printCall(node: CallNode, context: Context, isFollowed: boolean, power = ''): string {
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
    : command + addBrackets(argument);
}

function printPower({ left, right }: BinaryNode, context: Context, isFollowed: boolean): string {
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

function printFraction({ left, right }: BinaryNode, context: Context): string {
  if (!context.isExponent)
    return `\\frac{${printNode(left, context)}}{${printNode(right, context)}}`;
  const numerator = printOperand(left, needsBracketsAsFactor(left, context.labels), context);
  const isCompound = needsBracketsAsFactor(right, context.labels) || hasOperator(right, '*', '/');
  return `${numerator}/${printOperand(right, isCompound, context)}`;
}

function getSeparator(previous: ExpressionNode, factor: ExpressionNode, labels: Labels): string {
  const isMixedNumber = startsWithDigit(previous) && hasOperator(factor, '/');
  if (startsWithDigit(factor) || isMixedNumber) return ' \\times ';
  const isAfterRadical = previous.type === 'call' && previous.name === 'sqrt';
  return isAfterRadical || isWordSymbol(previous, labels) || isWordSymbol(factor, labels)
    ? '\\,'
    : ' ';
}

function printProduct(node: BinaryNode, context: Context): string {
  const factors = listFactors(node);
  const printFactor = (factor: ExpressionNode, index: number) => {
    const isSlashed = context.isExponent && hasOperator(factor, '/');
    if (isSlashed || needsBracketsAsFactor(factor, context.labels)) {
      return printOperand(factor, true, context);
    }
    if (isNumericFraction(factor)) return `\\tfrac{${factor.left.value}}{${factor.right.value}}`;
    return printNode(factor, context, isArgumentAmbiguous(factors[index + 1]));
  };
  return factors
    .map((factor, index) => {
      const separator = index > 0 ? getSeparator(factors[index - 1], factor, context.labels) : '';
      return separator + printFactor(factor, index);
    })
    .join('');
}

function printNode(node: ExpressionNode, context: Context, isFollowed = false): string {
  switch (node.type) {
    case 'number':
      return node.value === Math.PI ? '\\pi' : formatNumberTex(node.value);
    case 'variable':
    case 'constant':
      return getLabel(node, context.labels).tex;
    case 'negation':
      return `-${printOperand(node.operand, isSumOrSigned(node.operand, context.labels), context)}`;
    case 'call':
      return printCall(convertToTextbookCall(node), context, isFollowed);
    case 'binary': {
      if (node.operator === '*') return printProduct(node, context);
      if (node.operator === '/') return printFraction(node, context);
      if (node.operator === '^') return printPower(node, context, isFollowed);
      const needsBrackets = needsBracketsAsRightTerm(node, context.labels);
      const right = printOperand(node.right, needsBrackets, context);
      return `${printNode(node.left, context)} ${node.operator} ${right}`;
    }
  }
}

export function printTex(node: ExpressionNode, labels: Labels = {}): string {
  return printNode(node, { labels, isExponent: false });
}
