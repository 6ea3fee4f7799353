import { createBinary, createNegation } from './createNode';
import type { ExpressionNode } from './expressionNode';
import { mapNodes } from './mapNodes';

/** Replaces all symbols at once, so a replacement may reuse the name of another symbol. */
export function substituteSymbols(
  root: ExpressionNode,
  replacements: Readonly<Record<string, ExpressionNode>>,
): ExpressionNode {
  return mapNodes(root, (node) => {
    if (node.type === 'variable') return replacements[node.name] ?? node;
    if (node.type === 'negation') return createNegation(node.operand);
    return node.type === 'binary' ? createBinary(node.operator, node.left, node.right) : node;
  });
}
