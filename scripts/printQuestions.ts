// Prints generated questions for review.
// Usage: npx tsx scripts/printQuestions.ts [--answers] [--seed TEXT] <topic id or template id>...
import { parseArgs } from 'node:util';

import { findFormula } from '@/content/formulaCatalog';
import { findMisconception, questionTemplates } from '@/content/questionCatalog';
import { buildQuestionSolution } from '@/domain/practice/solution/buildQuestionSolution';
import { listReferenceValues } from '@/domain/practice/solution/listReferenceValues';
import type { ChoiceQuestion, NumericQuestion } from '@/domain/practice/question';
import { generateQuestion } from '@/domain/practice/templates/generateQuestion';
import type { QuestionTemplate } from '@/domain/practice/templates/questionTemplate';
import { formatQuantity } from '@/domain/units/formatQuantity';

const RANGE_SEED_COUNT = 200;
const PRINTED_SIG_FIGS = 4;

const { values: options, positionals: ids } = parseArgs({
  allowPositionals: true,
  options: { answers: { type: 'boolean' }, seed: { type: 'string', default: 'review' } },
});

const getHintText = (misconceptionId: string) => findMisconception(misconceptionId)?.hintText;

function listNumericLines(question: NumericQuestion, template: QuestionTemplate): string[] {
  const referenceLines = listReferenceValues(question).map((value) => `Use ${value.plain}`);
  if (!options.answers) return referenceLines;

  const formatValue = (value: number) => formatQuantity(value, question.unitId, PRINTED_SIG_FIGS);
  const answers = Array.from({ length: RANGE_SEED_COUNT }, (_, index) =>
    Number(generateQuestion(template, String(index), findFormula).answer),
  );
  const range = `${formatValue(Math.min(...answers))} to ${formatValue(Math.max(...answers))}`;
  return [
    ...referenceLines,
    `Answer: ${formatValue(question.answer)} (other seeds: ${range})`,
    ...buildQuestionSolution(question).map(
      ({ title, lines }, index) =>
        `${index + 1}. ${title.rich} | ${lines.map((line) => line.plain).join(' | ')}`,
    ),
    ...question.hintRules.map(
      (rule) => `Wrong ${formatValue(rule.wrongValue)}: ${getHintText(rule.misconceptionId)}`,
    ),
  ];
}

function listChoiceLines(question: ChoiceQuestion): string[] {
  if (!options.answers) return question.choices.map((choice) => `- ${choice}`);
  return [
    `Answer: ${question.answer}`,
    `Why: ${question.explanation}`,
    ...question.hintRules.map(
      (rule) => `Wrong "${rule.pattern}": ${getHintText(rule.misconceptionId)}`,
    ),
  ];
}

function printTemplate(template: QuestionTemplate) {
  const question = generateQuestion(template, options.seed, findFormula);
  const lines =
    question.type === 'numeric' ? listNumericLines(question, template) : listChoiceLines(question);
  console.log(`${[template.id, question.prompt, ...lines].join('\n  ')}\n`);
}

function reportError(message: string) {
  console.error(message);
  process.exitCode = 1;
}

if (ids.length === 0) reportError('Pass at least one topic id or template id.');
for (const id of ids) {
  const templates = questionTemplates.filter((template) =>
    [template.topicId, template.id].includes(id),
  );
  if (templates.length === 0)
    reportError(`No template matches "${id}". Run "npm run content:index".`);
  for (const template of templates) {
    try {
      printTemplate(template);
    } catch (error) {
      reportError(`${template.id}\n  ${String(error)}\n`);
    }
  }
}
