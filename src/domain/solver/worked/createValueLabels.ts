import { listNamedNodes, type ExpressionNode } from '@/domain/expression/expressionNode';
import type { Label, Labels } from '@/domain/expression/layoutRules';
import type { PhysicalConstant } from '@/domain/units/constants';
import { convertFromSi } from '@/domain/units/convertUnit';
import type { Variable } from '@/domain/units/variable';

import type { Known, Solution, SolveStep } from '../solution';
import { listDegreeVariables } from './angleNotation';
import { findExactFigureCount, printIntermediate, printQuantity } from './printQuantity';

const MAX_UNPADDED_FIGURE_COUNT = 6;

/** An exact value has no figure count, so a short one is printed without padding zeros. */
function printExactValue(value: number, unitId: string, resultSigFigs: number): Label {
  return Number.isFinite(value) &&
    findExactFigureCount(value, 1, MAX_UNPADDED_FIGURE_COUNT) === null
    ? printIntermediate(value, unitId, resultSigFigs)
    : printQuantity(value, unitId);
}

export function printConstantValue(constant: PhysicalConstant, resultSigFigs: number): Label {
  return printExactValue(constant.value, constant.unitId, resultSigFigs);
}

export function printKnownInSi({ variable, quantity }: Known, resultSigFigs: number): Label {
  return quantity.sigFigs === null
    ? printExactValue(quantity.siValue, variable.siUnit, resultSigFigs)
    : printIntermediate(quantity.siValue, variable.siUnit, resultSigFigs, quantity.sigFigs);
}

export function printKnownAsTyped({ quantity }: Known, resultSigFigs: number): Label {
  const { value, unitId, sigFigs } = quantity;
  return sigFigs === null
    ? printQuantity(value, unitId)
    : printIntermediate(value, unitId, resultSigFigs, sigFigs);
}

/** Prints a value that one step of a chain passes to the next. */
export function printDerivedValue(variable: Variable, siValue: number, solution: Solution): Label {
  const unitId = listDegreeVariables(solution).includes(variable) ? 'deg' : variable.siUnit;
  return printIntermediate(convertFromSi(siValue, unitId, variable.kind), unitId, solution.sigFigs);
}

/** Returns labels that print the value of each known variable and constant of `step`. */
export function createValueLabels(
  nodes: ExpressionNode[],
  step: SolveStep,
  solution: Solution,
): Labels {
  const { knowns, sigFigs } = solution;
  const degreeVariables = listDegreeVariables(solution);
  const printKnown = (known: Known) =>
    degreeVariables.includes(known.variable)
      ? printKnownAsTyped(known, sigFigs)
      : printKnownInSi(known, sigFigs);
  const labels: Record<string, Label> = {};
  for (const variable of step.equation.variables) {
    if (variable === step.variable) continue;
    const known = knowns.find((candidate) => candidate.variable === variable);
    labels[variable.symbol] = known
      ? printKnown(known)
      : printDerivedValue(variable, step.scope[variable.symbol], solution);
  }
  for (const node of nodes.flatMap(listNamedNodes)) {
    if (node.type === 'constant') labels[node.name] = printConstantValue(node.constant, sigFigs);
  }
  return labels;
}
