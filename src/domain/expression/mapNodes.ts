import type { ExpressionNode } from './expressionNode';

/** Applies `transform` to every node, children first. */
export function mapNodes(
  node: ExpressionNode,
  transform: (node: ExpressionNode) => ExpressionNode,
): ExpressionNode {
  const mapChild = (child: ExpressionNode) => mapNodes(child, transform);
  if (node.type === 'negation') return transform({ ...node, operand: mapChild(node.operand) });
  if (node.type === 'call') return transform({ ...node, args: node.args.map(mapChild) });
  if (node.type !== 'binary') return transform(node);
  return transform({ ...node, left: mapChild(node.left), right: mapChild(node.right) });
}
