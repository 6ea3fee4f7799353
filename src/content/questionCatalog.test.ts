import {
  listChoiceProblems,
  listNotationProblems,
  listNumericProblems,
  SEED_COUNT,
} from '@test/verification/listTemplateProblems';

import { generateQuestion } from '@/domain/practice/templates/generateQuestion';
import {
  isNumericTemplate,
  type ChoiceTemplate,
  type NumericTemplate,
} from '@/domain/practice/templates/questionTemplate';
import { convertToSi } from '@/domain/units/convertUnit';

import { curriculum } from './curriculum';
import { findFormula } from './formulaCatalog';
import { questionSets, questionTemplates } from './questionCatalog';

const MAX_TITLE_LENGTH = 50;
const ID_PATTERN = /^[a-z][a-z0-9]*(-[a-z0-9]+)*$/;
// A calculator takes these as they are, so they do not count as a unit conversion.
const DIRECT_UNIT_IDS = ['deg', '%'];

function needsTwoStepsOrConversion(template: NumericTemplate): boolean {
  const question = generateQuestion(template, 'seed', findFormula);
  if (question.type !== 'numeric') return false;
  const quantities = [
    question,
    ...question.knowns.map(({ variable, quantity }) => ({ variable, unitId: quantity.unitId })),
  ];
  return (
    question.steps.length > 1 ||
    quantities.some(
      ({ variable, unitId }) =>
        !DIRECT_UNIT_IDS.includes(unitId) && convertToSi(1, unitId, variable.kind) !== 1,
    )
  );
}

it('has a question set for every topic of the curriculum', () => {
  const missingTopicIds = Object.values(curriculum)
    .flat()
    .filter((topicId) => !questionSets.some((set) => set.topicId === topicId));
  expect(missingTopicIds).toEqual([]);
});

describe.each(questionSets.map((set) => [set.topicId, set] as const))('%s', (topicId, set) => {
  const templates = questionTemplates.filter((template) => template.topicId === topicId);
  const numericTemplates = templates.filter(isNumericTemplate);
  const choiceTemplates = templates.filter(
    (template): template is ChoiceTemplate => !isNumericTemplate(template),
  );
  const misconceptionIds = Object.keys(set.misconceptions);

  it('has at least 10 templates, 6 of them numeric and 3 multiple choice', () => {
    expect(templates.length).toBeGreaterThanOrEqual(10);
    expect(numericTemplates.length).toBeGreaterThanOrEqual(6);
    expect(choiceTemplates.length).toBeGreaterThanOrEqual(3);
  });

  if (templates[0]?.stage !== 'middle-school') {
    it('has at least 2 templates that need two steps or a unit conversion', () => {
      expect(numericTemplates.filter(needsTwoStepsOrConversion).length).toBeGreaterThanOrEqual(2);
    });
  }

  it('has unique kebab-case ids', () => {
    const templateIds = set.templates.map((template) => template.id);
    expect(templateIds).toEqual([...new Set(templateIds)]);
    expect([...templateIds, ...misconceptionIds].filter((id) => !ID_PATTERN.test(id))).toEqual([]);
    expect(questionSets.filter((other) => other.topicId === topicId).length).toBe(1);
  });

  it('defines exactly the misconceptions that its templates use', () => {
    const usedIds = [
      ...numericTemplates.flatMap((template) => Object.keys(template.hintRules)),
      ...choiceTemplates.flatMap((template) => Object.keys(template.wrongChoices)),
    ];
    expect({
      undefinedIds: usedIds.filter((id) => !misconceptionIds.includes(id)),
      unusedIds: misconceptionIds.filter((id) => !usedIds.includes(id)),
    }).toEqual({ undefinedIds: [], unusedIds: [] });
  });

  it(`has misconception titles of at most ${MAX_TITLE_LENGTH} characters`, () => {
    const titles = Object.values(set.misconceptions).map(({ title }) => title);
    expect(titles.filter((title) => title.length > MAX_TITLE_LENGTH)).toEqual([]);
  });

  it('has no source notation in its misconceptions', () => {
    const texts = Object.values(set.misconceptions).flatMap(({ title, hint }) => [title, hint]);
    expect(texts.flatMap(listNotationProblems)).toEqual([]);
  });

  it('makes the right choice the longest in at most half of its choice templates', () => {
    const longestAnswers = choiceTemplates
      .filter(({ answer, wrongChoices }) =>
        Object.values(wrongChoices).every((choice) => choice.length < answer.length),
      )
      .map((template) => `${template.id}: ${template.answer}`);
    expect(longestAnswers.length > choiceTemplates.length / 2 ? longestAnswers : []).toEqual([]);
  });

  for (const template of numericTemplates) {
    it(`generates a gradable question over ${SEED_COUNT} seeds: ${template.id}`, () => {
      expect(listNumericProblems(template)).toEqual([]);
    });
  }

  for (const template of choiceTemplates) {
    it(`has distinct, readable choices: ${template.id}`, () => {
      expect(listChoiceProblems(template)).toEqual([]);
    });
  }
});
