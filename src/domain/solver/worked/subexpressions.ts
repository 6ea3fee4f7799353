import { hasOperator, listChildren, type ExpressionNode } from '@/domain/expression/expressionNode';
import { isAtomic } from '@/domain/expression/layoutRules';
import { mapNodes } from '@/domain/expression/mapNodes';

function getNodeKey(node: ExpressionNode): string | number {
  if (node.type === 'number') return node.value;
  if (node.type === 'binary') return node.operator;
  return node.type === 'negation' ? node.type : node.name;
}

function areNodesEqual(first: ExpressionNode, second: ExpressionNode): boolean {
  return (
    first.type === second.type &&
    getNodeKey(first) === getNodeKey(second) &&
    listChildren(first).every((child, index) => areNodesEqual(child, listChildren(second)[index]))
  );
}

/** Omits the partial sums of a sum and the partial products of a product. */
export function listSubexpressions(node: ExpressionNode): ExpressionNode[] {
  return listChildren(node).flatMap((child) => {
    const isPartial =
      (hasOperator(node, '*') && hasOperator(child, '*')) ||
      (hasOperator(node, '+', '-') && hasOperator(child, '+', '-') && child === node.left);
    return [...(isAtomic(child) || isPartial ? [] : [child]), ...listSubexpressions(child)];
  });
}

/** Replaces every occurrence of `subexpression` in `root` with the variable `name`. */
export function replaceSubexpression(
  root: ExpressionNode,
  subexpression: ExpressionNode,
  name: string,
): ExpressionNode {
  return mapNodes(root, (node) =>
    areNodesEqual(node, subexpression) ? { type: 'variable', name } : node,
  );
}
