import { clampNumber } from '@/domain/common/clampNumber';

import { evaluateExpression, type Scope } from './evaluateExpression';
import type { ExpressionNode } from './expressionNode';
import type { FunctionName } from './mathFunctions';

const CLOSED_DOMAINS: Partial<Record<FunctionName, { min: number; max: number }>> = {
  sqrt: { min: 0, max: Infinity },
  asin: { min: -1, max: 1 },
  acos: { min: -1, max: 1 },
};

/** Replaces each argument that lies outside its function's domain with the nearest end of it. */
export function clampToDomain(node: ExpressionNode, scope: Scope): ExpressionNode {
  const clampChild = (child: ExpressionNode) => clampToDomain(child, scope);
  switch (node.type) {
    case 'negation':
      return { ...node, operand: clampChild(node.operand) };
    case 'binary':
      return { ...node, left: clampChild(node.left), right: clampChild(node.right) };
    case 'call': {
      const args = node.args.map(clampChild);
      const domain = CLOSED_DOMAINS[node.name];
      if (!domain) return { ...node, args };
      const value = clampNumber(evaluateExpression(args[0], scope), domain.min, domain.max);
      return { ...node, args: [{ type: 'number', value }] };
    }
    default:
      return node;
  }
}
