import type { Labels } from '@/domain/expression/layoutRules';
import { joinWithEquals, type MathText } from '@/domain/expression/mathText';
import {
  createSymbolLabels,
  printEquation,
  printExpression,
} from '@/domain/expression/printExpression';
import { printVariable } from '@/domain/expression/printSymbol';

import type { Solution, SolveStep } from '../solution';
import { HALF_TURN_SYMBOL, isInverseCircularStep, resolveQuadrant } from './angleNotation';
import { createRootSet } from './buildWorkedResult';
import { createValueLabels, printDerivedValue } from './createValueLabels';
import { printDimensionCheck } from './printDimensionCheck';
import { printIntermediate, printQuantity } from './printQuantity';
import { printRoot } from './printRoot';
import { splitSubstitution } from './splitSubstitution';
import type { WorkedLine } from './workedSolution';

function dropRepetitions(texts: MathText[]): MathText[] {
  return texts.filter((text, index) => texts.findIndex(({ tex }) => tex === text.tex) === index);
}

export function createLines(role: WorkedLine['role'], texts: MathText[]): WorkedLine[] {
  return dropRepetitions(texts).map(({ tex, plain, speech }) => ({ role, tex, plain, speech }));
}

/** Only the unknown is rounded, and only in `unitId`, the unit that it is shown in. */
function printStepValues(step: SolveStep, solution: Solution, unitId: string): MathText[] {
  const { variable, siValue } = step;
  if (variable !== solution.unknown) return [printDerivedValue(variable, siValue, solution)];
  const intermediate = printIntermediate(siValue, variable.siUnit, solution.sigFigs);
  const result = printRoot(siValue, createRootSet(solution, unitId));
  const isDirect = unitId === variable.siUnit || (unitId === 'deg' && isInverseCircularStep(step));
  return isDirect ? [result] : [intermediate, result];
}

/** Lists the expressions that values are substituted into: the rearrangement, or else both sides. */
export function listSubstitutedNodes({ rootForm, equation: { sides } }: SolveStep) {
  return rootForm ? [rootForm.node] : [sides.left, sides.right];
}

/**
 * `valueLabels` print the operands, and `values` the result in each of its units. `sigFigs` lets a
 * wide substitution be split, and is valid only if every operand is in SI units or degrees.
 */
export function printSubstitution(
  step: SolveStep,
  valueLabels: Labels,
  values: MathText[],
  sigFigs?: number,
): MathText[] {
  const { variable, rootForm, siValue } = step;
  const scope = { ...step.scope, [variable.symbol]: siValue, [HALF_TURN_SYMBOL]: Math.PI };
  const labels = {
    ...createSymbolLabels([variable]),
    ...valueLabels,
    [HALF_TURN_SYMBOL]: printQuantity(180, 'deg'),
  };
  const sides = listSubstitutedNodes(step)
    .map((node) => resolveQuadrant(node, scope))
    .map((node) =>
      sigFigs === undefined
        ? { subexpressionLines: [], text: printExpression(node, labels) }
        : splitSubstitution({ node, labels, scope }, step, sigFigs),
    );
  const texts = sides.map((side) => side.text);
  const symbol = printVariable(variable);
  const resultLines = rootForm
    ? [joinWithEquals(symbol, ...dropRepetitions([...texts, ...values]))]
    : [joinWithEquals(...texts), joinWithEquals(symbol, ...values)];
  return [...sides.flatMap((side) => side.subexpressionLines), ...resultLines];
}

/** `steps` are the roots of one equation for one variable. */
export function buildFormulaLines(steps: SolveStep[]): WorkedLine[] {
  const { equation, variable } = steps[0];
  const labels = createSymbolLabels(equation.variables);
  const rearrangements = steps.flatMap(({ rootForm }) =>
    rootForm
      ? [joinWithEquals(printVariable(variable), printExpression(rootForm.node, labels))]
      : [],
  );
  return createLines('formula', [printEquation(equation.sides, labels), ...rearrangements]);
}

/** Prints `steps`, which are the roots of one equation for one variable. */
export function buildStepLines(steps: SolveStep[], solution: Solution, unitId: string) {
  const substitutions = steps.flatMap((step) =>
    printSubstitution(
      step,
      createValueLabels(listSubstitutedNodes(step), step, solution),
      printStepValues(step, solution, unitId),
      solution.sigFigs,
    ),
  );
  return {
    formulaLines: buildFormulaLines(steps),
    substitutionLines: createLines('substitution', substitutions),
    dimensionLines: createLines('dimensionCheck', [printDimensionCheck(steps[0])]),
  };
}
