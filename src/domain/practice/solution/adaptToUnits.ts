import { createBinary } from '@/domain/expression/createNode';
import {
  hasOperator,
  type ConstantNode,
  type ExpressionNode,
} from '@/domain/expression/expressionNode';
import { mapNodes } from '@/domain/expression/mapNodes';
import { CIRCULAR_FUNCTIONS, INVERSE_CIRCULAR_FUNCTIONS } from '@/domain/expression/mathFunctions';
import { constants } from '@/domain/units/constants';
import { createDimension } from '@/domain/units/dimension';
import { getUnit } from '@/domain/units/getUnit';

/** A unit id for each variable of one step, keyed by symbol. */
export type StepUnits = Record<string, string>;

const LIGHT_SPEED_SQUARED: ConstantNode = {
  type: 'constant',
  name: 'speedOfLightSquared',
  constant: {
    name: 'Speed of light squared',
    symbol: 'c²',
    tex: 'c^2',
    value: constants.speedOfLight.value ** 2,
    unitId: 'J/kg',
    dimension: createDimension({ L: 2, T: -2 }),
    source: 'exact',
  },
};
const RADIANS_PER_DEGREE: ExpressionNode = { type: 'number', value: Math.PI / 180 };

export function listUnitTerms(units: StepUnits) {
  return Object.values(units).flatMap((unitId) => getUnit(unitId).terms);
}

export function hasUnitTerm(units: StepUnits, definitionId: string): boolean {
  return listUnitTerms(units).some((term) => term.definition.id === definitionId);
}

const isLightSpeed = (node: ExpressionNode): node is ConstantNode =>
  node.type === 'constant' && node.name === 'speedOfLight';

function isLightSpeedSquared(node: ExpressionNode): boolean {
  if (!hasOperator(node, '^')) return false;
  return isLightSpeed(node.left) && node.right.type === 'number' && node.right.value === 2;
}

function convertConstant(node: ConstantNode, unitId: string): ConstantNode {
  const value = node.constant.value / getUnit(unitId).factor;
  return { ...node, constant: { ...node.constant, value, unitId } };
}

/** Beside units such as MeV/c, c is 1 c. Beside u, masses are in u and c² is 931.494 MeV/u. */
export function adaptConstants(root: ExpressionNode, units: StepUnits): ExpressionNode {
  if (hasUnitTerm(units, 'c')) {
    return mapNodes(root, (node) => (isLightSpeed(node) ? convertConstant(node, 'c') : node));
  }
  if (!hasUnitTerm(units, 'u')) return root;
  return mapNodes(root, (node) => {
    if (isLightSpeedSquared(node)) return convertConstant(LIGHT_SPEED_SQUARED, 'MeV/u');
    const isMass = node.type === 'constant' && node.constant.unitId === 'kg';
    return isMass ? convertConstant(node, 'u') : node;
  });
}

/** Where an angle is in degrees, circular functions work as on a calculator in degree mode. */
export function adaptAngleMode(root: ExpressionNode, units: StepUnits): ExpressionNode {
  if (!hasUnitTerm(units, 'deg')) return root;
  return mapNodes(root, (node) => {
    if (node.type !== 'call') return node;
    if (INVERSE_CIRCULAR_FUNCTIONS.includes(node.name))
      return createBinary('/', node, RADIANS_PER_DEGREE);
    return CIRCULAR_FUNCTIONS.includes(node.name)
      ? { ...node, args: [createBinary('*', node.args[0], RADIANS_PER_DEGREE)] }
      : node;
  });
}
