import { clampNumber } from '@/domain/common/clampNumber';

import { evaluateExpression, type Scope } from './evaluateExpression';
import type { ExpressionNode } from './expressionNode';
import { mapNodes } from './mapNodes';
import type { FunctionName } from './mathFunctions';

const CLOSED_DOMAINS: Partial<Record<FunctionName, { min: number; max: number }>> = {
  sqrt: { min: 0, max: Infinity },
  asin: { min: -1, max: 1 },
  acos: { min: -1, max: 1 },
};

/** Replaces each argument that lies outside its function's domain with the nearest end of it. */
export function clampToDomain(root: ExpressionNode, scope: Scope): ExpressionNode {
  return mapNodes(root, (node) => {
    if (node.type !== 'call') return node;
    const domain = CLOSED_DOMAINS[node.name];
    if (!domain) return node;
    const value = clampNumber(evaluateExpression(node.args[0], scope), domain.min, domain.max);
    return { ...node, args: [{ type: 'number', value }] };
  });
}
