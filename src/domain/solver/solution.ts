import type { Scope } from '@/domain/expression/evaluateExpression';
import type { ParsedQuantity, QuantityInput } from '@/domain/units/parseQuantity';
import type { Variable } from '@/domain/units/variable';

import type { Equation, RootForm } from './compileEquation';
import type { SolveError } from './solveError';

/** `inputs` is keyed by Variable.symbol. The entry of the unknown is ignored. */
export type SolveRequest = { unknown: string; inputs: Record<string, QuantityInput> };

export type Known = { variable: Variable; quantity: ParsedQuantity };

/** One root of one equation. */
export type SolveStep = {
  equation: Equation;
  variable: Variable;
  /** Null when the root was found numerically. */
  rootForm: RootForm | null;
  /** The values that were substituted. */
  scope: Scope;
  siValue: number;
};

export type Root = {
  /** Unrounded. */
  siValue: number;
  meaning?: string;
  /** In order of evaluation; the last step gives `siValue`. */
  steps: SolveStep[];
};

export type DerivedQuantity = { variable: Variable; siValues: number[]; sigFigs: number };

export type Solution = {
  ok: true;
  unknown: Variable;
  /** Non-negative roots in ascending order, then negative roots. */
  roots: Root[];
  /** The steps of all roots, without repetitions. */
  steps: SolveStep[];
  /** The inputs that the steps use. */
  knowns: Known[];
  sigFigs: number;
  /** The input with the fewest significant figures, or null if every input is exact. */
  limitingKnown: Known | null;
  /** What else the inputs determine. Empty for a single formula. */
  otherQuantities: DerivedQuantity[];
};

export type SolveResult = Solution | { ok: false; error: SolveError };
