import {
  hasOperator,
  isNamedNode,
  listFactors,
  type BinaryNode,
  type CallNode,
  type ExpressionNode,
  type NamedNode,
  type NumberNode,
} from './expressionNode';
import type { MathText } from './mathText';
import { printSymbol } from './printSymbol';

/** What is printed in place of a variable or constant. `form` decides where it needs brackets. */
export type Label = MathText & { form: 'symbol' | 'number' | 'quantity' | 'negative' };

/** Keyed by symbol or constant identifier. A missing entry prints as its symbol. */
export type Labels = Readonly<Record<string, Label>>;

const TRIGONOMETRIC_FUNCTIONS = ['sin', 'cos', 'tan', 'sinh', 'cosh', 'tanh'] as const;
const OPERATOR_FUNCTIONS: string[] = [...TRIGONOMETRIC_FUNCTIONS, 'ln', 'log10', 'log2'];

type TrigonometricCall = CallNode & { name: (typeof TRIGONOMETRIC_FUNCTIONS)[number] };
type NumericFraction = BinaryNode & { left: NumberNode; right: NumberNode };

export function getLabel(node: NamedNode, labels: Labels): Label {
  if (labels[node.name]) return labels[node.name];
  if (node.type === 'variable') return { ...printSymbol(node.name), form: 'symbol' };
  const { tex, symbol, name } = node.constant;
  return { tex, plain: printSymbol(symbol).plain, speech: name, form: 'symbol' };
}

/** Returns the form of the value that is printed in place of `node`, or null if there is none. */
export function getValueForm(node: ExpressionNode, labels: Labels): Label['form'] | null {
  const form = isNamedNode(node) ? getLabel(node, labels).form : 'symbol';
  return form === 'symbol' ? null : form;
}

export const isAtomic = (node: ExpressionNode) => node.type === 'number' || isNamedNode(node);

/** A sum or a signed term needs brackets as a factor, as a base and after a minus sign. */
export function isSumOrSigned(node: ExpressionNode, labels: Labels): boolean {
  return (
    node.type === 'negation' ||
    hasOperator(node, '+', '-') ||
    getValueForm(node, labels) === 'negative'
  );
}

export function needsBracketsAsFactor(node: ExpressionNode, labels: Labels): boolean {
  return isSumOrSigned(node, labels) || getValueForm(node, labels) !== null;
}

export function needsBracketsAsBase(node: ExpressionNode, labels: Labels): boolean {
  if (isNamedNode(node)) {
    const { form, plain } = getLabel(node, labels);
    return form === 'quantity' || form === 'negative' || /^(?:Δ.|\d)/.test(plain);
  }
  return node.type !== 'number' && !(node.type === 'call' && node.name === 'abs');
}

export function needsBracketsAsRightTerm(sum: BinaryNode, labels: Labels): boolean {
  return sum.operator === '-'
    ? isSumOrSigned(sum.right, labels)
    : getValueForm(sum.right, labels) === 'negative';
}

export function isTrigonometricCall(node: ExpressionNode): node is TrigonometricCall {
  return node.type === 'call' && TRIGONOMETRIC_FUNCTIONS.some((name) => name === node.name);
}

/** True for calls that a textbook prints without brackets: sin θ, sin 2θ, ln 2. */
export function isBareCall(node: ExpressionNode, labels: Labels): boolean {
  if (node.type !== 'call' || !OPERATOR_FUNCTIONS.includes(node.name)) return false;
  const factors = listFactors(node.args[0]);
  const isSymbolOrNumber = (factor: ExpressionNode) =>
    factor.type === 'number' || (isNamedNode(factor) && getValueForm(factor, labels) === null);
  return factors.length <= 2 && factors.every(isSymbolOrNumber);
}

/** In cos θ · t, the factor after the call would read as part of its argument. */
export function isArgumentAmbiguous(nextFactor: ExpressionNode | undefined): boolean {
  if (!nextFactor) return false;
  return !(nextFactor.type === 'call' && OPERATOR_FUNCTIONS.includes(nextFactor.name));
}

export function isNumericFraction(node: ExpressionNode): node is NumericFraction {
  const isInteger = (part: ExpressionNode) =>
    part.type === 'number' && Number.isInteger(part.value);
  return hasOperator(node, '/') && isInteger(node.left) && isInteger(node.right);
}

/** A factor that starts with a digit needs a multiplication sign before it. */
export function startsWithDigit(node: ExpressionNode): boolean {
  if (hasOperator(node, '^')) return node.left.type === 'number' && startsWithDigit(node.left);
  return isNumericFraction(node) || (node.type === 'number' && node.value !== Math.PI);
}

/** A symbol of several letters, such as KE, needs space around it in a product. */
export function isWordSymbol(node: ExpressionNode, labels: Labels): boolean {
  if (hasOperator(node, '^')) return isWordSymbol(node.left, labels);
  if (!isNamedNode(node)) return false;
  const { form, tex } = getLabel(node, labels);
  return form === 'symbol' && tex.startsWith('\\mathrm');
}

/** A textbook writes atan2(y, x) as tan⁻¹(y/x) and takes the quadrant from the signs. */
export function convertToTextbookCall(node: CallNode): CallNode {
  if (node.name !== 'atan2') return node;
  const [left, right] = node.args;
  return { type: 'call', name: 'atan', args: [{ type: 'binary', operator: '/', left, right }] };
}
