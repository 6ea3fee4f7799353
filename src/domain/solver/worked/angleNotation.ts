import { createBinary } from '@/domain/expression/createNode';
import { evaluateExpression, type Scope } from '@/domain/expression/evaluateExpression';
import { listChildren, listSymbols, type ExpressionNode } from '@/domain/expression/expressionNode';
import { convertToTextbookCall } from '@/domain/expression/layoutRules';
import { CIRCULAR_FUNCTIONS, INVERSE_CIRCULAR_FUNCTIONS } from '@/domain/expression/mathFunctions';
import type { Variable } from '@/domain/units/variable';

import type { Solution, SolveStep } from '../solution';

/** Stands for 180° in the node that `resolveQuadrant` returns. */
export const HALF_TURN_SYMBOL = 'halfTurn';

/** True when a calculator gives the step's result directly in degrees. */
export function isInverseCircularStep({ rootForm }: SolveStep): boolean {
  return rootForm?.node.type === 'call' && INVERSE_CIRCULAR_FUNCTIONS.includes(rootForm.node.name);
}

/** True if a step uses one of `angles` other than in a circular function of `angles` alone. */
function needsRadians(angles: Variable[], steps: SolveStep[]): boolean {
  const isAngle = (symbol: string) => angles.some((angle) => angle.symbol === symbol);

  function listSiSymbols(node: ExpressionNode): string[] {
    if (node.type === 'variable') return [node.name];
    const isCircularCall = node.type === 'call' && CIRCULAR_FUNCTIONS.includes(node.name);
    if (isCircularCall && listSymbols(node).every(isAngle)) return [];
    return listChildren(node).flatMap(listSiSymbols);
  }

  return steps
    .flatMap(({ rootForm, equation: { sides } }) => rootForm?.node ?? [sides.left, sides.right])
    .flatMap(listSiSymbols)
    .some(isAngle);
}

/**
 * Lists the typed and the intermediate angles that stay in degrees, because the steps only take
 * their sine, cosine or tangent. A learner writes cos 30°, not cos(0.5236 rad).
 */
export function listDegreeVariables({ knowns, steps, unknown }: Solution): Variable[] {
  const typedAngles = knowns
    .filter(({ quantity }) => quantity.unitId === 'deg')
    .map((known) => known.variable);
  const derivedAngles = steps
    .filter(isInverseCircularStep)
    .map((step) => step.variable)
    .filter((variable) => variable !== unknown && variable.defaultUnit === 'deg');
  const candidates = [[...typedAngles, ...derivedAngles], typedAngles];
  return candidates.find((angles) => !needsRadians(angles, steps)) ?? [];
}

/** A calculator's tan⁻¹ covers only x > 0, so atan2(y, x) with x < 0 needs a half turn. */
export function needsHalfTurn(node: ExpressionNode, scope: Scope): boolean {
  return (
    node.type === 'call' && node.name === 'atan2' && evaluateExpression(node.args[1], scope) < 0
  );
}

/** Writes out the half turn where `node` needs one. */
export function resolveQuadrant(node: ExpressionNode, scope: Scope): ExpressionNode {
  if (node.type !== 'call' || !needsHalfTurn(node, scope)) return node;
  const operator = evaluateExpression(node.args[0], scope) < 0 ? '-' : '+';
  const halfTurn: ExpressionNode = { type: 'variable', name: HALF_TURN_SYMBOL };
  return createBinary(operator, convertToTextbookCall(node), halfTurn);
}
