import type { MathText } from '@/domain/expression/mathText';
import type { Variable } from '@/domain/units/variable';

import type { Prose } from '../prose';

/** A `dimensionCheck` line has passed its check; the view draws the check mark. */
export type WorkedLine = MathText & {
  role: 'formula' | 'conversion' | 'constant' | 'substitution' | 'dimensionCheck';
};

export type WorkedStep = { title: Prose; lines: WorkedLine[] };

export type WorkedResult = {
  siValue: number;
  /** "T = 1.74 s" */
  equation: MathText;
  /** "1.74 s" */
  quantity: MathText;
  /** `quantity`, with more figures if another root rounds to the same text. */
  distinctQuantity: MathText;
  /** "1.737305 s" */
  unrounded: MathText;
  /** What the root means, and remarks on a limit, an approximation or a fractional count. */
  notes: Prose[];
};

export type WorkedSolution = {
  /** The name of the formula or equation set. */
  title: string;
  unknown: Variable;
  /** The unit of `results`. */
  unitId: string;
  results: WorkedResult[];
  /** "3 significant figures" */
  sigFigsLabel: string;
  /** Names the input that set the figure count. */
  sigFigsReason: Prose;
  steps: WorkedStep[];
  /** Each `equation` lists every value: "v = 10.3 m/s or −10.3 m/s". */
  otherQuantities: { variable: Variable; equation: MathText }[];
  assumptionsTitle: 'Model ignores' | 'Model assumes';
  /** May hold inline TeX between dollar signs. */
  assumptions: string[];
};
