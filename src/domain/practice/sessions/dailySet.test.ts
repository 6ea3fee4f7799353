import { buildAttempt } from '@test/builders/records';

import type { Stage } from '@/domain/catalog/stages';

import { createDailySet, getDailySetState, resolveDailySet } from './dailySet';
import { getSessionProgress } from './practiceSession';

const DATE = '2027-03-01';
const DATES = Array.from({ length: 20 }, (_, index) => `2027-03-${index + 10}`);

function buildTemplates(stage: Stage, topicCount: number, templatesPerTopic = 10) {
  return Array.from({ length: topicCount * templatesPerTopic }, (_, index) => {
    const topicId = `${stage}-${index % topicCount}`;
    return { id: `${topicId}/${index}`, topicId, stage };
  });
}

const templates = [...buildTemplates('middle-school', 2), ...buildTemplates('high-school', 8)];
const listTopicIds = (questionIds: string[]) => [
  ...new Set(questionIds.map((id) => id.split('/')[0])),
];

describe('createDailySet', () => {
  it('is determined by the date and the stage', () => {
    const dailySet = createDailySet(DATE, 'high-school', templates);
    expect(dailySet.seed).toBe('2027-03-01high-school');
    expect(createDailySet(DATE, 'high-school', templates)).toEqual(dailySet);
  });

  it('differs from day to day', () => {
    const sets = DATES.map((date) =>
      createDailySet(date, 'high-school', templates).questionIds.join(),
    );
    expect(new Set(sets).size).toBe(DATES.length);
  });

  it('picks five questions from five topics of the stage', () => {
    for (const date of DATES) {
      const { questionIds } = createDailySet(date, 'high-school', templates);
      expect(questionIds).toHaveLength(5);
      expect(listTopicIds(questionIds)).toEqual(
        Array(5).fill(expect.stringMatching(/^high-school/)),
      );
    }
  });

  it('repeats a topic, but no question, in a stage with fewer than five topics', () => {
    const { questionIds } = createDailySet(DATE, 'middle-school', templates);
    expect(new Set(questionIds).size).toBe(5);
    expect(listTopicIds(questionIds)).toHaveLength(2);
  });

  it('takes the whole pool when it has fewer than five questions', () => {
    const { questionIds } = createDailySet(
      DATE,
      'high-school',
      buildTemplates('high-school', 1, 3),
    );
    expect(questionIds).toHaveLength(3);
  });
});

it.each([
  ['notStarted', 'middle-school'],
  ['inProgress', 'high-school'],
  ['done', 'high-school'],
] as const)(
  'gives a %s high school set the stage %s after a change of stage',
  (state, expectedStage) => {
    const storedSet = { ...createDailySet(DATE, 'high-school', templates), state };
    expect(resolveDailySet(DATE, 'middle-school', [storedSet], templates).stage).toBe(
      expectedStage,
    );
  },
);

it.each([
  [[], 'notStarted'],
  [[['a', false]], 'inProgress'],
  [
    [
      ['a', true],
      ['b', false],
    ],
    'inProgress',
  ],
  [
    [
      ['a', true],
      ['b', false],
      ['b', false],
    ],
    'done',
  ],
] as const)('derives from the attempts %j the state %s', (results, expectedState) => {
  const attempts = results.map(([questionId, correct], index) =>
    buildAttempt({
      questionId,
      correct,
      seed: 's',
      hintShown: results[index - 1]?.[0] === questionId,
    }),
  );
  const progress = getSessionProgress({ seed: 's', questionIds: ['a', 'b'] }, attempts);
  expect(getDailySetState(progress)).toBe(expectedState);
});
