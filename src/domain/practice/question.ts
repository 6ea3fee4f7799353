import type { Known, SolveStep } from '@/domain/solver/solution';
import type { Variable } from '@/domain/units/variable';

import type { TemplateIdentity } from './templates/questionTemplate';

export type Misconception = {
  id: string;
  /** Null for a general misconception, which any topic can produce. */
  topicId: string | null;
  title: string;
  hintText: string;
};

type CommonQuestion = TemplateIdentity & { prompt: string; diagramId?: string };

export type ChoiceQuestion = CommonQuestion & {
  type: 'choice';
  choices: string[];
  answer: string;
  /** `pattern` is the text of a wrong choice. */
  hintRules: { pattern: string; misconceptionId: string }[];
  explanation: string;
};

/** `text` is the step's sentence in the worked solution. */
export type QuestionStep = SolveStep & { text: string };

export type NumericQuestion = CommonQuestion & {
  type: 'numeric';
  /** Unrounded. Like `wrongValue` and `absoluteTolerance`, it is in `unitId`. */
  answer: number;
  unitId: string;
  /** The answer field's variable: the result's quantity kind, without bounds or presets. */
  variable: Variable;
  /** The significant figures that the given values support. */
  sigFigs: number;
  tolerancePct: number;
  absoluteTolerance: number;
  hintRules: { wrongValue: number; misconceptionId: string }[];
  /** Every value that the steps substitute. */
  knowns: Known[];
  /** The `knowns` that are a variable's default value, such as g, and are not in the prompt. */
  defaultKnowns: Known[];
  /** The last step gives the answer. */
  steps: QuestionStep[];
};

export type Question = ChoiceQuestion | NumericQuestion;
