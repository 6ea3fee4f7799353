import { hasOperator } from '@/domain/expression/expressionNode';
import {
  createSymbolLabels,
  printEquation,
  printExpression,
} from '@/domain/expression/printExpression';
import { printVariable } from '@/domain/expression/printSymbol';
import { describeLimit } from '@/domain/units/describeLimit';
import type { Variable } from '@/domain/units/variable';

import { createProse, describeVariable, joinProse, type Prose } from './prose';
import type { SolveError } from './solveError';

type SolveErrorText = { message: Prose; detail: Prose | null };

function describeRange(variable: Variable, bound: 'min' | 'max'): Prose {
  const symbol = createProse(printVariable(variable));
  return {
    rich: describeLimit(variable, bound, variable.defaultUnit, symbol.rich),
    plain: describeLimit(variable, bound, variable.defaultUnit, symbol.plain),
  };
}

function describeMissingInputs(sufficientVariables: Variable[]): Prose {
  if (sufficientVariables.length === 0) {
    return createProse('Fill in at least two more values. Type 0 for anything that is zero.');
  }
  const opening = sufficientVariables.length === 1 ? 'One more value' : 'Any one of these';
  const names = joinProse(sufficientVariables.map(describeVariable), 'or');
  return createProse(`${opening} would be enough: `, names, '.');
}

/** Describes `error` to the learner: `message` is the headline, `detail` the cause or next step. */
export function describeSolveError(error: SolveError): SolveErrorText {
  switch (error.code) {
    case 'noUnknown':
      return { message: createProse('Mark exactly one quantity as the unknown'), detail: null };
    case 'invalidInputs':
      return { message: createProse(error.inputErrors[0].message), detail: null };
    case 'dimensionMismatch':
      return {
        message: createProse("Units don't match for ", printVariable(error.variable)),
        detail: null,
      };
    case 'zeroDenominator': {
      const labels = createSymbolLabels(error.equation.variables);
      const denominator = printExpression(error.denominator, labels);
      const reason = error.equation.poleReasons[error.variable.symbol];
      return {
        message: createProse('No solution: ', denominator, ' cannot be zero'),
        detail: reason && hasOperator(error.denominator, '+', '-') ? createProse(reason) : null,
      };
    }
    case 'noRealSolution': {
      const reason = error.equation.noRealSolutionReasons[error.variable.symbol];
      const fallback = ['No value of ', printVariable(error.variable), ' fits the other values.'];
      return {
        message: createProse('No real solution'),
        detail: createProse(...(reason ? [reason] : fallback)),
      };
    }
    case 'overflow':
      return {
        message: createProse('No solution: the numbers are too large or too small to calculate'),
        detail: createProse('Check the powers of ten and the units.'),
      };
    case 'outOfRange':
      return {
        message: createProse('No physical solution for ', describeVariable(error.variable)),
        detail: describeRange(error.variable, error.bound),
      };
    case 'conditionViolated':
      return {
        message: createProse('The formula does not apply to these values'),
        detail: createProse(error.reason),
      };
    case 'insufficientInputs':
      return {
        message: createProse('Not enough to find ', printVariable(error.variable), ' yet'),
        detail: describeMissingInputs(error.sufficientVariables),
      };
    case 'contradiction':
      return {
        message: createProse('These values contradict each other'),
        detail: createProse(
          joinProse(error.conflictingVariables.map(describeVariable), 'and'),
          ' do not fit ',
          printEquation(error.equation.sides, createSymbolLabels(error.equation.variables)),
          ', even allowing for rounding. Correct or clear one of them.',
        ),
      };
  }
}
