import type { QuantityKindId } from '@/domain/units/quantityKinds';

// The authoring format of a topic's questions.ts. docs/questions.md is its reference.

type MisconceptionDefinition = {
  /** Names the mistake in Progress. Plain text. */
  title: string;
  /** Names the idea without giving the answer. Inline math is TeX between dollar signs. */
  hint: string;
};

export type FormulaStep = {
  /** The step's sentence in the worked solution. */
  text: string;
  formulaId: string;
  unknown: string;
  /**
   * Expressions or fixed quantities, keyed by the formula's symbols. An omitted symbol takes the
   * parameter or earlier result of the same name, or else the variable's default value.
   */
  inputs?: Record<string, string>;
  /** Required when the formula has several roots in range. */
  root?: 'smallest' | 'largest';
  /** The result's symbol in later steps and hint rules. Defaults to `unknown`. */
  result?: string;
};

export type ExpressionStep = {
  text: string;
  result: string;
  expression: string;
  kind: QuantityKindId;
};

export type TemplateStep = FormulaStep | ExpressionStep;

type CommonDefinition = { id: string; prompt: string; diagramId?: string };

export type NumericDefinition = CommonDefinition & {
  /** By symbol: '2.0 to 9.5 step 0.5 kg', '1.5, 3.0, 9.0 V' or '9.81 m/s^2'. */
  parameters: Record<string, string>;
  /** Parameters and words that belong together. The seed picks one row. */
  variants?: Record<string, string>[];
  /** Inequalities over parameters and results, in SI units: 'v > 2*u'. */
  constraints?: string[];
  /** The last step's result is the answer. */
  steps: TemplateStep[];
  /** Defaults to the unit in which the solver shows the last step's result. */
  answerUnit?: string;
  tolerancePct?: number;
  /** In the answer's unit. Required when the answer can be zero. */
  absoluteTolerance?: number;
  /** Wrong-value expressions in SI units, keyed by misconception id and checked in order. */
  hintRules: Record<string, string>;
};

export type ChoiceDefinition = CommonDefinition & {
  answer: string;
  /** Choice texts, keyed by misconception id. */
  wrongChoices: Record<string, string>;
  explanation: string;
};

/** Ids are local to the topic here; the catalog prefixes each with `<topicId>/`. */
export type QuestionSet = {
  topicId: string;
  misconceptions: Record<string, MisconceptionDefinition>;
  templates: (NumericDefinition | ChoiceDefinition)[];
};
