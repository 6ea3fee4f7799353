import { formatNumber } from '@/domain/units/formatNumber';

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
  getValueForm,
  isArgumentAmbiguous,
  isAtomic,
  isBareCall,
  isSumOrSigned,
  isTrigonometricCall,
  isWordSymbol,
  type Labels,
  needsBracketsAsBase,
  needsBracketsAsFactor,
  needsBracketsAsRightTerm,
  startsWithDigit,
} from './layoutRules';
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

function printOperand(node: ExpressionNode, needsBrackets: boolean, labels: Labels): string {
  return needsBrackets ? `(${printNode(node, labels)})` : printNode(node, labels);
}

function printCall(node: CallNode, labels: Labels, isFollowed: boolean, power = ''): string {
  const argument = printNode(node.args[0], labels);
  if (node.name === 'abs') return `|${argument}|`;
  const name = (FUNCTION_NAMES[node.name] ?? node.name) + power;
  return isBareCall(node, labels) && !isFollowed ? `${name} ${argument}` : `${name}(${argument})`;
}

function printPower({ left, right }: BinaryNode, labels: Labels, isFollowed: boolean): string {
  const compactExponent = printNode(right, labels).replace(/ /g, '');
  const superscript = convertToSuperscript(compactExponent);
  if (superscript && isTrigonometricCall(left) && right.type === 'number') {
    return printCall(left, labels, isFollowed, superscript);
  }
  const base = printOperand(left, needsBracketsAsBase(left, labels), labels);
  if (superscript) return base + superscript;
  // Unicode has no superscript for most letters, a decimal point or a slash.
  return `[${base} to the power ${printOperand(right, !isAtomic(right), labels)}]`;
}

function printFraction({ left, right }: BinaryNode, labels: Labels): string {
  const needsBrackets = (part: ExpressionNode) =>
    isSumOrSigned(part, labels) ||
    hasOperator(part, '/') ||
    getValueForm(part, labels) === 'quantity';
  const numerator = printOperand(left, needsBrackets(left), labels);
  const denominator = printOperand(right, needsBrackets(right) || hasOperator(right, '*'), labels);
  // Spaces keep the denominator of sin θ / g out of the argument.
  const slash = /\s[^\s)]+$/.test(numerator) ? ' / ' : '/';
  return numerator + slash + denominator;
}

function getSeparator(previous: ExpressionNode, factor: ExpressionNode, labels: Labels): string {
  if (startsWithDigit(factor)) return ' × ';
  const base = hasOperator(factor, '^') ? factor.left : factor;
  const startsWithName = base.type === 'call' && !['sqrt', 'cbrt', 'abs'].includes(base.name);
  const hasWord = isWordSymbol(previous, labels) || isWordSymbol(factor, labels);
  return startsWithName || hasWord ? ' ' : '';
}

function printProduct(node: BinaryNode, labels: Labels): string {
  const factors = listFactors(node);
  const printFactor = (factor: ExpressionNode, index: number) => {
    const text = printNode(factor, labels, isArgumentAmbiguous(factors[index + 1]));
    if (hasOperator(factor, '/')) return FRACTION_GLYPHS[text] ?? `(${text})`;
    return needsBracketsAsFactor(factor, labels) ? `(${text})` : text;
  };
  return factors
    .map((factor, index) => {
      const separator = index > 0 ? getSeparator(factors[index - 1], factor, labels) : '';
      return separator + printFactor(factor, index);
    })
    .join('');
}

function printNode(node: ExpressionNode, labels: Labels, isFollowed = false): string {
  switch (node.type) {
    case 'number':
      return node.value === Math.PI ? 'π' : formatNumber(node.value);
    case 'variable':
    case 'constant':
      return getLabel(node, labels).plain;
    case 'negation':
      return `−${printOperand(node.operand, isSumOrSigned(node.operand, labels), labels)}`;
    case 'call':
      return printCall(convertToTextbookCall(node), labels, isFollowed);
    case 'binary': {
      if (node.operator === '*') return printProduct(node, labels);
      if (node.operator === '/') return printFraction(node, labels);
      if (node.operator === '^') return printPower(node, labels, isFollowed);
      const right = printOperand(node.right, needsBracketsAsRightTerm(node, labels), labels);
      return `${printNode(node.left, labels)} ${node.operator === '+' ? '+' : '−'} ${right}`;
    }
  }
}

export function printPlainText(node: ExpressionNode, labels: Labels = {}): string {
  return printNode(node, labels);
}
