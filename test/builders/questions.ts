import { findFormula } from '@/content/formulaCatalog';
import type { NumericQuestion } from '@/domain/practice/question';
import { generateQuestion } from '@/domain/practice/templates/generateQuestion';
import type { ChoiceTemplate, NumericTemplate } from '@/domain/practice/templates/questionTemplate';

/** By default: 1200 kg at 15.0 m/s has a kinetic energy of 135 kJ. */
export function buildNumericTemplate(overrides: Partial<NumericTemplate> = {}): NumericTemplate {
  return {
    id: 'energy/car',
    topicId: 'energy',
    stage: 'high-school',
    prompt: 'Find the answer.',
    parameters: { m: '1200 kg', v: '15.0 m/s' },
    steps: [{ text: 'Use the speed.', result: 'E', expression: '1/2*m*v^2', kind: 'energy' }],
    hintRules: {},
    ...overrides,
  };
}

export function buildChoiceTemplate(): ChoiceTemplate {
  return {
    id: 'energy/double-speed',
    topicId: 'energy',
    stage: 'high-school',
    prompt: 'The speed doubles. What happens to the kinetic energy?',
    answer: 'It quadruples',
    wrongChoices: { linear: 'It doubles', constant: 'It stays the same', inverse: 'It halves' },
    explanation: 'It grows with the square of the speed.',
  };
}

export function buildNumericQuestion(
  overrides: Partial<NumericTemplate> = {},
  seed = 'seed',
): NumericQuestion {
  const question = generateQuestion(buildNumericTemplate(overrides), seed, findFormula);
  if (question.type !== 'numeric') throw new Error(`Question "${question.id}" is not numeric`);
  return question;
}
