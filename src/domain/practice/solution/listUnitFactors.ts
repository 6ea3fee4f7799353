import type { ConstantNode } from '@/domain/expression/expressionNode';
import { joinWithEquals, type MathText } from '@/domain/expression/mathText';
import { printIntermediate, printQuantity } from '@/domain/solver/worked/printQuantity';
import { getUnit } from '@/domain/units/getUnit';

import type { UnitPlan } from './planUnits';

/** The units whose size a learner has to look up, each with its SI unit. */
const LISTED_UNITS = { eV: 'J', u: 'kg', Msun: 'kg', au: 'm', ly: 'm', pc: 'm' };

function containsUnit(unitId: string, definitionId: string): boolean {
  return getUnit(unitId).terms.some((term) => term.definition.id === definitionId);
}

/** Prints the SI value of each listed unit that `plan` converts and `constants` lack. */
export function listUnitFactors(
  plan: UnitPlan,
  constants: ConstantNode[],
  sigFigs: number,
): MathText[] {
  const isConverted = (unitId: string) =>
    [...plan.values()].some(
      ({ sourceUnitId, targetUnitId = sourceUnitId }) =>
        containsUnit(sourceUnitId, unitId) !== containsUnit(targetUnitId, unitId),
    );
  return Object.entries(LISTED_UNITS)
    .filter(([unitId]) => isConverted(unitId))
    .filter(([unitId]) => constants.every(({ constant }) => constant.symbol !== unitId))
    .map(([unitId, siUnit]) =>
      joinWithEquals(
        printQuantity(1, unitId),
        printIntermediate(getUnit(unitId).factor, siUnit, sigFigs),
      ),
    );
}
