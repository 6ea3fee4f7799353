import { joinWithEquals, type MathText } from '@/domain/expression/mathText';
import { printVariable } from '@/domain/expression/printSymbol';

import type { EquationSet } from '../equationSet';
import type { Formula } from '../formula';
import { createProse, type Prose } from '../prose';
import type { DerivedQuantity, Solution } from '../solution';
import { buildWorkedResult } from './buildWorkedResult';
import { buildChainSteps, buildFormulaSteps } from './buildWorkedSteps';
import { printQuantity } from './printQuantity';
import { printRoot } from './printRoot';
import type { WorkedSolution } from './workedSolution';

function explainSigFigs({ limitingKnown, sigFigs }: Solution): Prose {
  if (!limitingKnown) return createProse(`Every value is exact, so ${sigFigs} figures are shown.`);
  const { variable, quantity } = limitingKnown;
  const count = quantity.sigFigs ?? sigFigs;
  return createProse(
    joinWithEquals(printVariable(variable), printQuantity(quantity.value, quantity.unitId, count)),
    ' has the fewest figures',
    count < sigFigs ? ` (${count}), but at least ${sigFigs} are shown.` : '.',
  );
}

function printDerivedQuantity(quantity: DerivedQuantity): MathText {
  const { variable, siValues } = quantity;
  const rootSet = { ...quantity, unitId: variable.defaultUnit };
  const values = siValues.map((siValue) => printRoot(siValue, rootSet));
  return joinWithEquals(printVariable(variable), {
    tex: values.map((value) => value.tex).join('\\ \\text{or}\\ {}'),
    plain: values.map((value) => value.plain).join(' or '),
    speech: values.map((value) => value.speech).join(' or '),
  });
}

/** Builds everything that the result card shows, with the result in `unitId`. */
export function buildWorkedSolution(
  model: Formula | EquationSet,
  solution: Solution,
  unitId = solution.unknown.defaultUnit,
): WorkedSolution {
  const isFormula = 'ignores' in model;
  return {
    title: model.name,
    unknown: solution.unknown,
    unitId,
    results: solution.roots.map((root) => buildWorkedResult(root, solution, unitId)),
    sigFigsLabel: `${solution.sigFigs} significant figures`,
    sigFigsReason: explainSigFigs(solution),
    steps: isFormula ? buildFormulaSteps(solution, unitId) : buildChainSteps(solution, unitId),
    otherQuantities: solution.otherQuantities.map((quantity) => ({
      variable: quantity.variable,
      equation: printDerivedQuantity(quantity),
    })),
    assumptionsTitle: isFormula ? 'Model ignores' : 'Model assumes',
    assumptions: isFormula ? model.ignores : model.assumptions,
  };
}
