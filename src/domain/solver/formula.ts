import type { Variable } from '@/domain/units/variable';

import type { Condition } from './condition';

/** One closed-form root of a formula for one unknown. */
export type Rearrangement = {
  /** The right-hand side, as a textbook prints it. */
  expression: string;
  /** One sentence on what this root means physically. */
  meaning?: string;
  /** Marks a degenerate case: this form replaces the others when the given expression is zero. */
  whenZero?: string;
  /** An equivalent of `expression` without cancellation. It is evaluated and never displayed. */
  stableExpression?: string;
};

/** Marks an unknown without a closed form. Its roots are searched within the variable's range. */
export const NUMERIC = 'numeric';

export type SolveExample = {
  situation: string;
  unknown: string;
  /** Typed text with its unit, keyed by symbol. */
  inputs: Record<string, string>;
  /** Every root, calculated outside the engine, to at least four significant figures. */
  expectedSiValues: number[];
};

/** An equation and its solutions: the part of a formula that the solver compiles. */
export type Relation = {
  id: string;
  name: string;
  /** An equation with one equals sign, such as `v = u + a*t`. */
  expression: string;
  /** An equivalent equation without cancellation. It is evaluated and never displayed. */
  stableExpression?: string;
  solvable: Record<string, Rearrangement[] | typeof NUMERIC>;
  /** The only symbols that the equation is solved for. By default it is solved for each. */
  unknownSymbols?: string[];
  /** The physical reason that follows "No real solution", for all unknowns or keyed by unknown. */
  noRealSolutionReason?: string | Record<string, string>;
  /** Keyed by unknown: what it means when a sum in the denominator of its root is zero. */
  poleReasons?: Record<string, string>;
  conditions?: Condition[];
};

export type Formula = Relation & {
  variables: Variable[];
  ignores: string[];
  keywords: string[];
  example: SolveExample;
};

type RearrangementDefinition = string | Rearrangement;

export type SolvableDefinition = Record<
  string,
  RearrangementDefinition | RearrangementDefinition[]
>;

type FormulaDefinition = Omit<Formula, 'solvable'> & { solvable: SolvableDefinition };

const splitSides = (equation: string) => equation.split('=').map((side) => side.trim());

/** Expands a root that is only an expression, and a lone root that is not in an array. */
export function expandSolvable(definition: SolvableDefinition): Relation['solvable'] {
  const solvable: Relation['solvable'] = {};
  for (const [symbol, roots] of Object.entries(definition)) {
    solvable[symbol] =
      roots === NUMERIC
        ? NUMERIC
        : [roots].flat().map((root) => (typeof root === 'string' ? { expression: root } : root));
  }
  return solvable;
}

/** A symbol that stands alone on the left needs no entry in `solvable`. */
export function defineFormula(definition: FormulaDefinition): Formula {
  const subjectRoots: SolvableDefinition = {};
  const [subject, expression] = splitSides(definition.expression);
  if (definition.variables.some((variable) => variable.symbol === subject)) {
    const [stableSubject, stableExpression] = splitSides(definition.stableExpression ?? '');
    subjectRoots[subject] =
      stableSubject === subject ? { expression, stableExpression } : expression;
  }
  return { ...definition, solvable: expandSolvable({ ...subjectRoots, ...definition.solvable }) };
}
