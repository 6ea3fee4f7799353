import { createBinary } from '@/domain/expression/createNode';
import {
  hasOperator,
  listNamedNodes,
  type ExpressionNode,
} from '@/domain/expression/expressionNode';
import {
  isAtomic,
  isTrigonometricCall,
  type Label,
  type Labels,
} from '@/domain/expression/layoutRules';
import { mapNodes } from '@/domain/expression/mapNodes';
import { joinWithEquals, type MathText } from '@/domain/expression/mathText';
import { createSymbolLabels, printExpression } from '@/domain/expression/printExpression';
import { printTex } from '@/domain/expression/printTex';
import { formatUnit, formatUnitSpeech, formatUnitTex } from '@/domain/units/formatUnit';
import { DIMENSIONLESS_UNIT_ID } from '@/domain/units/unit';
import type { Variable } from '@/domain/units/variable';

import type { SolveStep } from '../solution';
import { getLeafUnitId } from './inferUnitId';

const ONE: ExpressionNode = { type: 'number', value: 1 };

function printUnit(unitId: string): Label {
  if (unitId === DIMENSIONLESS_UNIT_ID) {
    return { tex: '1', plain: '1', speech: 'a pure number', form: 'number' };
  }
  const plain = formatUnit(unitId);
  const form = /^[A-Za-z]+$/.test(unitId) ? 'number' : 'quantity';
  return { tex: formatUnitTex(unitId), plain, speech: formatUnitSpeech(unitId), form };
}

/** Removes the signs and the factors that have no unit. A power keeps its pure base or exponent. */
function removePureNumbers(node: ExpressionNode, variables: Variable[]): ExpressionNode {
  const ignoredUnits = [DIMENSIONLESS_UNIT_ID];
  if (isTrigonometricCall(node)) ignoredUnits.push('rad');
  if (hasOperator(node, '^')) ignoredUnits.push('dB');
  const unitIds = listNamedNodes(node).map((leaf) => getLeafUnitId(leaf, variables));
  if (unitIds.every((unitId) => ignoredUnits.includes(unitId))) return ONE;

  const reduceChild = (child: ExpressionNode) => removePureNumbers(child, variables);
  if (node.type === 'negation') return reduceChild(node.operand);
  if (node.type === 'call') {
    const args = node.args.map(reduceChild);
    return args.every((argument) => argument === ONE) ? ONE : { ...node, args };
  }
  if (node.type !== 'binary') return node;
  const [left, right] = [reduceChild(node.left), reduceChild(node.right)];
  if (left === ONE && right === ONE) return ONE;
  if (node.operator !== '^') return createBinary(node.operator, left, right);
  return left === ONE ? { ...node, right } : { ...node, left };
}

/** Turns (m − m) into m, since it reads as zero. A sum that would shrink to one unit is kept. */
function mergeEqualTerms(root: ExpressionNode, labels: Labels): ExpressionNode {
  const merged = mapNodes(root, (node) =>
    hasOperator(node, '+', '-') && printTex(node.left, labels) === printTex(node.right, labels)
      ? node.left
      : node,
  );
  return isAtomic(merged) ? root : merged;
}

/** Prints `node` with the SI unit of each variable and constant in its place. */
function printUnits(node: ExpressionNode, variables: Variable[]): MathText {
  const labels = { ...createSymbolLabels(variables) };
  for (const leaf of listNamedNodes(node)) {
    const unitId = getLeafUnitId(leaf, variables);
    if (unitId !== DIMENSIONLESS_UNIT_ID) labels[leaf.name] = printUnit(unitId);
  }
  return printExpression(mergeEqualTerms(removePureNumbers(node, variables), labels), labels);
}

/** Gives "m/s + (m/s²)(s) = [m/s]". A numeric root shows the units of both sides instead. */
export function printDimensionCheck({ equation, variable, rootForm }: SolveStep): MathText {
  const { sides, variables } = equation;
  if (!rootForm) {
    return joinWithEquals(printUnits(sides.left, variables), printUnits(sides.right, variables));
  }
  const { tex, plain, speech } = printUnit(variable.siUnit);
  const expectedUnit = { tex: `\\left[${tex}\\right]`, plain: `[${plain}]`, speech };
  return joinWithEquals(printUnits(rootForm.node, variables), expectedUnit);
}
