import { findFormula } from '@/content/formulaCatalog';
import { evaluateExpression } from '@/domain/expression/evaluateExpression';
import { buildQuestionSolution } from '@/domain/practice/solution/buildQuestionSolution';
import { getAcceptedRange, isInRange } from '@/domain/practice/grading/acceptedRange';
import { gradeNumericAnswer } from '@/domain/practice/grading/gradeAnswer';
import type { NumericQuestion } from '@/domain/practice/question';
import { createSeededRandom } from '@/domain/practice/random/seededRandom';
import { compileTemplate } from '@/domain/practice/templates/compileTemplate';
import { listPlaceholders } from '@/domain/practice/templates/fillPrompt';
import {
  generateQuestion,
  MIN_ACCEPTANCE_RATE,
} from '@/domain/practice/templates/generateQuestion';
import type { ChoiceTemplate, NumericTemplate } from '@/domain/practice/templates/questionTemplate';
import { sampleQuestion } from '@/domain/practice/templates/sampleQuestion';
import { splitInlineTex } from '@/domain/text/splitInlineTex';
import { convertFromSi } from '@/domain/units/convertUnit';
import { formatNumber } from '@/domain/units/formatNumber';

export const SEED_COUNT = 200;
/** This many of the questions are also answered through the text parser, which is far slower. */
const TYPED_QUESTION_COUNT = 5;
const ACCEPTANCE_SAMPLE_COUNT = 100;
const MIN_DISTINCT_ANSWER_COUNT = 3;
const WORKING_SIG_FIGS = 3;
/** In m/s². */
const ROUNDED_GRAVITY = 9.8;
const MIN_CHOICE_COUNT = 3;
const MAX_CHOICE_COUNT = 5;
const SOURCE_NOTATION_PATTERN = /sqrt\(|[*_^\\{}]|\de[+-]?\d/;

// Each read of a global is slow in Jest's sandbox.
const { abs, max } = Math;
const { isFinite, parseFloat } = Number;

/** The text around inline TeX must hold no placeholder and no source notation. */
export function listNotationProblems(prose: string): string[] {
  return splitInlineTex(prose)
    .flatMap(({ isTex, source }) => (isTex ? [] : (SOURCE_NOTATION_PATTERN.exec(source) ?? [])))
    .map((notation) => `"${notation}" is outside $TeX$ in "${prose}"`);
}

function listAcceptanceProblems(template: NumericTemplate): string[] {
  const compiled = compileTemplate(template, findFormula);
  const random = createSeededRandom(template.id);
  const rejectionCounts = new Map<string, number>();
  let acceptedCount = 0;
  for (let index = 0; index < ACCEPTANCE_SAMPLE_COUNT; index += 1) {
    const sample = sampleQuestion(compiled, random);
    if (sample.ok) acceptedCount += 1;
    else rejectionCounts.set(sample.reason, (rejectionCounts.get(sample.reason) ?? 0) + 1);
    if (acceptedCount >= MIN_ACCEPTANCE_RATE * ACCEPTANCE_SAMPLE_COUNT) return [];
  }
  return [...rejectionCounts].map(
    ([reason, count]) => `${count} of ${ACCEPTANCE_SAMPLE_COUNT} samples are rejected: ${reason}`,
  );
}

function listValueProblems(question: NumericQuestion): string[] {
  const { answer, tolerancePct, absoluteTolerance, hintRules, prompt } = question;
  if (!isFinite(answer)) return [`The answer is ${answer} for "${prompt}"`];
  const tolerance = max((abs(answer) * tolerancePct) / 100, absoluteTolerance);
  return hintRules
    .filter(({ wrongValue }) => !(abs(wrongValue - answer) > tolerance))
    .map((rule) => `${rule.misconceptionId} matches the answer of "${prompt}"`);
}

/** Repeats the steps with ROUNDED_GRAVITY, rounding each SI result to WORKING_SIG_FIGS. */
function solveWithRounding({ steps, defaultKnowns, unitId, variable }: NumericQuestion): number {
  const roundedValues = defaultKnowns
    .filter((known) => known.variable.symbol === 'g')
    .map((known) => ({ operand: known.variable, siValue: ROUNDED_GRAVITY }));
  for (const step of steps) {
    const scope = { ...step.scope };
    for (const { operand, siValue } of roundedValues) {
      if (step.equation.variables.includes(operand)) scope[operand.symbol] = siValue;
    }
    const result = step.rootForm ? evaluateExpression(step.rootForm.node, scope) : step.siValue;
    const siValue = parseFloat(result.toPrecision(WORKING_SIG_FIGS));
    roundedValues.push({ operand: step.variable, siValue });
  }
  return convertFromSi(roundedValues[roundedValues.length - 1].siValue, unitId, variable.kind);
}

function listRoundingProblems(question: NumericQuestion): string[] {
  const { answer, prompt } = question;
  const response = solveWithRounding(question);
  return isInRange(response, getAcceptedRange(answer, question))
    ? []
    : [`Rounded steps give ${response}, outside the tolerance of ${answer}, for "${prompt}"`];
}

/** The answer and each wrong value, rounded to the figures of the givens, must grade as such. */
function listGradingProblems(question: NumericQuestion): string[] {
  const { answer, hintRules, sigFigs, unitId, prompt } = question;
  return [{ wrongValue: answer, misconceptionId: null }, ...hintRules].flatMap((expected) => {
    const text = formatNumber(expected.wrongValue, sigFigs);
    const result = gradeNumericAnswer(question, { text, unitId });
    const isAsExpected =
      result.ok &&
      result.grade.misconceptionId === expected.misconceptionId &&
      result.grade.correct === (expected.misconceptionId === null);
    const expectedGrade = expected.misconceptionId ?? 'correct';
    return isAsExpected ? [] : [`${text} ${unitId} is not graded ${expectedGrade} for "${prompt}"`];
  });
}

function listPlaceholderProblems({ prompt, parameters, variants = [] }: NumericTemplate): string[] {
  const placeholders = listPlaceholders(prompt);
  return [...new Set([parameters, ...variants].flatMap(Object.keys))]
    .filter((name) => !placeholders.includes(name))
    .map((name) => `The prompt lacks {${name}} outside $TeX$`);
}

function listSolutionProblems(question: NumericQuestion): string[] {
  return buildQuestionSolution(question).flatMap(({ title, lines }) => [
    ...listNotationProblems(title.rich),
    ...lines
      .filter((line) => /NaN|undefined|out of range/.test(line.tex))
      .map((line) => `The worked solution prints "${line.plain}"`),
  ]);
}

export function listNumericProblems(template: NumericTemplate): string[] {
  const acceptanceProblems = listAcceptanceProblems(template);
  if (acceptanceProblems.length > 0) return acceptanceProblems;

  const questions = Array.from({ length: SEED_COUNT }, (_, index) =>
    generateQuestion(template, `seed-${index}`, findFormula),
  ).filter((question) => question.type === 'numeric');
  const distinctQuestions = [
    ...new Map(questions.map((question) => [question.prompt, question])).values(),
  ];
  const answerCount = new Set(distinctQuestions.map((question) => question.answer.toPrecision(6)))
    .size;
  return [
    ...(questions[0].hintRules.length === 0 ? ['It has no hint rule'] : []),
    ...(answerCount < MIN_DISTINCT_ANSWER_COUNT ? [`It has only ${answerCount} answer(s)`] : []),
    ...listPlaceholderProblems(template),
    ...listNotationProblems(questions[0].prompt),
    ...listSolutionProblems(questions[0]),
    ...distinctQuestions.flatMap(listValueProblems).slice(0, 1),
    ...distinctQuestions.flatMap(listRoundingProblems).slice(0, 1),
    ...questions.slice(0, TYPED_QUESTION_COUNT).flatMap(listGradingProblems).slice(0, 1),
  ];
}

export function listChoiceProblems(template: ChoiceTemplate): string[] {
  const choices = [template.answer, ...Object.values(template.wrongChoices)];
  const hasValidCount = choices.length >= MIN_CHOICE_COUNT && choices.length <= MAX_CHOICE_COUNT;
  return [
    ...(hasValidCount ? [] : [`It needs ${MIN_CHOICE_COUNT} to ${MAX_CHOICE_COUNT} choices`]),
    ...(new Set(choices).size < choices.length ? ['Two choices have the same text'] : []),
    ...[template.prompt, template.explanation, ...choices].flatMap(listNotationProblems),
  ];
}
