import { listNamedNodes } from '@/domain/expression/expressionNode';
import { joinWithEquals } from '@/domain/expression/mathText';
import { createSymbolLabels, printExpression } from '@/domain/expression/printExpression';
import { printVariable } from '@/domain/expression/printSymbol';
import { DIMENSIONLESS_UNIT_ID } from '@/domain/units/unit';

import { createProse, type Prose } from '../prose';
import type { Known, Solution, SolveStep } from '../solution';
import { listDegreeVariables, needsHalfTurn } from './angleNotation';
import { buildStepLines, createLines } from './buildStepLines';
import { printConstantValue, printKnownAsTyped, printKnownInSi } from './createValueLabels';
import type { WorkedStep } from './workedSolution';

/** A count with a unit word, such as 500 turns, is already a pure number. */
function needsConversion({ variable, quantity }: Known): boolean {
  return variable.siUnit === DIMENSIONLESS_UNIT_ID
    ? quantity.value !== quantity.siValue
    : quantity.unitId !== variable.siUnit;
}

/** Builds the SI conversions and the list of constants, leaving out a step that has no lines. */
function buildPreparationSteps(solution: Solution): WorkedStep[] {
  const { knowns, steps, sigFigs } = solution;
  const degreeVariables = listDegreeVariables(solution);
  const conversions = knowns
    .filter((known) => needsConversion(known) && !degreeVariables.includes(known.variable))
    .map((known) =>
      joinWithEquals(
        printVariable(known.variable),
        printKnownAsTyped(known, sigFigs),
        printKnownInSi(known, sigFigs),
      ),
    );
  const constants = steps
    .flatMap(({ equation }) => [equation.sides.left, equation.sides.right])
    .flatMap(listNamedNodes)
    .filter((node) => node.type === 'constant')
    .map((node) =>
      joinWithEquals(printExpression(node), printConstantValue(node.constant, sigFigs)),
    );
  return [
    { title: createProse('Convert to SI units'), lines: createLines('conversion', conversions) },
    { title: createProse('Look up the constants'), lines: createLines('constant', constants) },
  ].filter((step) => step.lines.length > 0);
}

/** Returns a remark on how the root is chosen, or nothing for an ordinary one. */
function describeMethod({ equation, rootForm, scope }: SolveStep): Prose {
  if (!rootForm) return createProse('. It cannot be rearranged, so it is solved numerically');
  if (needsHalfTurn(rootForm.node, scope)) {
    return createProse('. The denominator is negative, so add or subtract 180°');
  }
  if (!rootForm.whenZeroNode) return createProse();
  const zeroTerm = printExpression(rootForm.whenZeroNode, createSymbolLabels(equation.variables));
  return createProse(', given that ', zeroTerm, ' is zero');
}

export function buildFormulaSteps(solution: Solution, unitId: string): WorkedStep[] {
  const { steps, unknown } = solution;
  const { formulaLines, substitutionLines, dimensionLines } = buildStepLines(
    steps,
    solution,
    unitId,
  );
  const opening = formulaLines.length > 1 ? 'Rearrange' : 'Start from';
  const title = [`${opening} the formula for `, printVariable(unknown), describeMethod(steps[0])];
  return [
    { title: createProse(...title), lines: formulaLines },
    ...buildPreparationSteps(solution),
    { title: createProse('Substitute'), lines: substitutionLines },
    { title: createProse('Check the dimensions'), lines: dimensionLines },
  ];
}

/** Builds one step for each link of the chain, with its formula, substitution and dimensions. */
export function buildChainSteps(solution: Solution, unitId: string): WorkedStep[] {
  const chainSteps = solution.steps.flatMap((step) => {
    const { equation, variable } = step;
    const group = solution.steps.filter(
      (other) => other.equation === equation && other.variable === variable,
    );
    if (group[0] !== step) return [];
    const lines = buildStepLines(group, solution, unitId);
    return {
      title: createProse(`${equation.name}: find `, printVariable(variable), describeMethod(step)),
      lines: [...lines.formulaLines, ...lines.substitutionLines, ...lines.dimensionLines],
    };
  });
  return [...buildPreparationSteps(solution), ...chainSteps];
}
