import type { PhysicalConstant } from '@/domain/units/constants';

import type { FunctionName } from './mathFunctions';

export type BinaryOperator = '+' | '-' | '*' | '/' | '^';

export type NumberNode = { type: 'number'; value: number };
type VariableNode = { type: 'variable'; name: string };
export type ConstantNode = { type: 'constant'; name: string; constant: PhysicalConstant };
type NegationNode = { type: 'negation'; operand: ExpressionNode };
export type CallNode = { type: 'call'; name: FunctionName; args: ExpressionNode[] };
export type BinaryNode = {
  type: 'binary';
  operator: BinaryOperator;
  left: ExpressionNode;
  right: ExpressionNode;
};

export type NamedNode = VariableNode | ConstantNode;

/** π is a NumberNode whose value is Math.PI. */
export type ExpressionNode = NumberNode | NamedNode | NegationNode | CallNode | BinaryNode;

export type EquationSides = { left: ExpressionNode; right: ExpressionNode };

export function hasOperator<Operator extends BinaryOperator>(
  node: ExpressionNode,
  ...operators: Operator[]
): node is BinaryNode & { operator: Operator } {
  return node.type === 'binary' && operators.some((operator) => operator === node.operator);
}

export function isNamedNode(node: ExpressionNode): node is NamedNode {
  return node.type === 'variable' || node.type === 'constant';
}

export function listChildren(node: ExpressionNode): ExpressionNode[] {
  if (node.type === 'binary') return [node.left, node.right];
  if (node.type === 'negation') return [node.operand];
  return node.type === 'call' ? node.args : [];
}

/** Lists the variables and constants from left to right, with repetitions. */
export function listNamedNodes(node: ExpressionNode): NamedNode[] {
  return isNamedNode(node) ? [node] : listChildren(node).flatMap(listNamedNodes);
}

export function listSymbols(...nodes: ExpressionNode[]): string[] {
  const variables = nodes.flatMap(listNamedNodes).filter((node) => node.type === 'variable');
  return [...new Set(variables.map((node) => node.name))];
}

export function listFactors(node: ExpressionNode): ExpressionNode[] {
  return hasOperator(node, '*') ? [...listFactors(node.left), ...listFactors(node.right)] : [node];
}
