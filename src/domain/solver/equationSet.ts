import type { Branch } from '@/domain/catalog/branches';
import type { Stage } from '@/domain/catalog/stages';
import type { Variable } from '@/domain/units/variable';

import type { Condition } from './condition';
import type { Relation, SolveExample } from './formula';

/** A catalog formula, or a definition, applied to the variables of one equation set. */
export type BoundFormula = {
  /** A function, so that the catalog is not indexed at module load. */
  getFormula: () => Relation;
  /** Maps a formula symbol to an expression in the set's symbols. Others keep their name. */
  bindings: Record<string, string>;
  /** Replaces the formula's name in the worked solution. */
  name?: string;
  /**
   * A quantity that need not exist, such as a critical angle. When the equation has no root for
   * it, the other quantities of the set remain valid.
   */
  optionalSymbol?: string;
};

/** A physical situation. All of its equations hold at once. */
export type EquationSet = {
  id: string;
  name: string;
  branch: Branch;
  stage: Stage;
  summary: string;
  keywords: string[];
  /** Full statements, such as "The string does not stretch". */
  assumptions: string[];
  diagramId: string;
  variables: Variable[];
  equations: BoundFormula[];
  /** Consequences of `equations`. One is added when no chain reaches the unknown without it. */
  fallbackEquations?: BoundFormula[];
  /** Limits of the situation, beyond those that it inherits from its formulas. */
  conditions?: Omit<Condition, 'isWarning'>[];
  example: SolveExample;
};
