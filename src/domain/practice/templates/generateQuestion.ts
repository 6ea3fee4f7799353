import type { ChoiceQuestion, NumericQuestion, Question } from '../question';
import type { RandomSource } from '../random/createMulberry32';
import { createSeededRandom, shuffleItems } from '../random/seededRandom';
import { compileTemplate, type CompiledTemplate } from './compileTemplate';
import {
  isNumericTemplate,
  qualifyId,
  type ChoiceTemplate,
  type NumericTemplate,
  type QuestionTemplate,
} from './questionTemplate';
import { sampleQuestion } from './sampleQuestion';
import type { FormulaLookup } from './stepFormula';

/** The content test holds every template to this share of usable samples. */
export const MIN_ACCEPTANCE_RATE = 0.25;
// At MIN_ACCEPTANCE_RATE, every one of these samples fails with a probability of 1e-25.
const MAX_SAMPLE_COUNT = 200;

const compiledTemplates = new WeakMap<NumericTemplate, CompiledTemplate>();

function generateNumericQuestion(
  template: NumericTemplate,
  random: RandomSource,
  findFormula: FormulaLookup,
): NumericQuestion {
  const compiled = compiledTemplates.get(template) ?? compileTemplate(template, findFormula);
  compiledTemplates.set(template, compiled);

  let sample = sampleQuestion(compiled, random);
  for (let sampleCount = 1; !sample.ok && sampleCount < MAX_SAMPLE_COUNT; sampleCount += 1) {
    sample = sampleQuestion(compiled, random);
  }
  if (sample.ok) return sample.question;
  throw new Error(`Template "${template.id}" has no usable sample. ${sample.reason}`);
}

function generateChoiceQuestion(template: ChoiceTemplate, random: RandomSource): ChoiceQuestion {
  const { wrongChoices, ...fields } = template;
  return {
    ...fields,
    type: 'choice',
    choices: shuffleItems([template.answer, ...Object.values(wrongChoices)], random),
    hintRules: Object.entries(wrongChoices).map(([localId, pattern]) => ({
      pattern,
      misconceptionId: qualifyId(template.topicId, localId),
    })),
  };
}

/** The same `template` and `seed` always give the same numbers and the same choice order. */
export function generateQuestion(
  template: QuestionTemplate,
  seed: string,
  findFormula: FormulaLookup,
): Question {
  const random = createSeededRandom(seed + template.id);
  return isNumericTemplate(template)
    ? generateNumericQuestion(template, random, findFormula)
    : generateChoiceQuestion(template, random);
}
