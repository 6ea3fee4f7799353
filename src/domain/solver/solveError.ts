import type { EvaluationFailure } from '@/domain/expression/diagnoseExpression';
import type { QuantityError } from '@/domain/units/quantityError';
import type { Variable } from '@/domain/units/variable';

import type { Equation } from './compileEquation';

type ConditionFailure = { code: 'conditionViolated'; reason: string };

export type RootFailure =
  | EvaluationFailure
  | ConditionFailure
  | { code: 'outOfRange'; bound: 'min' | 'max' }
  | { code: 'dimensionMismatch' };

/** `equation` has no acceptable root for `variable`. */
export type StepError = RootFailure & { equation: Equation; variable: Variable };

export type SolveError =
  | StepError
  | { code: 'noUnknown' }
  | ConditionFailure
  /** One entry for every field that cannot be read. */
  | { code: 'invalidInputs'; inputErrors: QuantityError[] }
  /** Any one of `sufficientVariables` would complete a chain; if it is empty, several are needed. */
  | { code: 'insufficientInputs'; variable: Variable; sufficientVariables: Variable[] }
  | { code: 'contradiction'; equation: Equation; conflictingVariables: Variable[] };
