import { createBinary, createNegation } from './createNode';
import type { ExpressionNode } from './expressionNode';

/** Replaces all symbols at once, so a replacement may reuse the name of another symbol. */
export function substituteSymbols(
  node: ExpressionNode,
  replacements: Readonly<Record<string, ExpressionNode>>,
): ExpressionNode {
  const substituteChild = (child: ExpressionNode) => substituteSymbols(child, replacements);
  switch (node.type) {
    case 'variable':
      return replacements[node.name] ?? node;
    case 'negation':
      return createNegation(substituteChild(node.operand));
    case 'binary':
      return createBinary(node.operator, substituteChild(node.left), substituteChild(node.right));
    case 'call':
      return { ...node, args: node.args.map(substituteChild) };
    default:
      return node;
  }
}
