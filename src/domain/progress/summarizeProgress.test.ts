import { buildAttempt } from '@test/builders/records';
import { setTimeZone } from '@test/helpers/setTimeZone';
import fc from 'fast-check';

import type { Attempt } from '@/domain/records/attempt';

import { describeAccuracyTrend, describeMonthActivity } from './describeProgress';
import { listAccuracyPoints } from './listAccuracyPoints';
import { listPracticeDays } from './listPracticeDays';
import { summarizeProgress, type ProgressPeriod } from './summarizeProgress';

const TODAY = '2027-03-15';

function buildResults(correctCount: number, wrongCount: number, overrides: Partial<Attempt> = {}) {
  return Array.from({ length: correctCount + wrongCount }, (_, index) =>
    buildAttempt({ correct: index < correctCount, ...overrides }),
  );
}

const buildTime = (localTime: string) => ({ createdAt: new Date(localTime).toISOString() });
const summarizeAttempts = (attempts: Attempt[], period: ProgressPeriod = 'allTime') =>
  summarizeProgress(listPracticeDays(attempts), period, TODAY);
const listDayCounts = (...timestamps: string[]) =>
  listPracticeDays(timestamps.map((createdAt) => buildAttempt({ createdAt }))).map((day) => [
    day.date,
    day.attemptCount,
  ]);

describe('the threshold of ten attempts', () => {
  it('hides the overall figure, the topic figure and the chart at nine', () => {
    expect(summarizeAttempts(buildResults(6, 3))).toMatchObject({
      attemptCount: 9,
      accuracyPct: null,
      topics: [{ accuracyPct: null }],
      accuracyPoints: [],
    });
  });

  it('shows all three at ten', () => {
    expect(summarizeAttempts(buildResults(7, 3))).toMatchObject({
      accuracyPct: 70,
      topics: [{ accuracyPct: 70 }],
      accuracyPoints: [{ accuracyPct: 70 }],
    });
  });

  it('holds for each of at most 12 chart points, which together count every attempt', () => {
    const dailyCounts = fc.array(fc.integer({ min: 1, max: 40 }), {
      minLength: 10,
      maxLength: 200,
    });
    const property = fc.property(dailyCounts, (counts) => {
      const days = counts.map((attemptCount, index) => ({
        date: String(index),
        attemptCount,
        correctCount: 0,
      }));
      const pointCounts = listAccuracyPoints(days).map((point) => point.attemptCount);
      const sumCounts = (values: number[]) => values.reduce((sum, value) => sum + value, 0);
      expect(pointCounts.length).toBeLessThanOrEqual(12);
      expect(Math.min(...pointCounts)).toBeGreaterThanOrEqual(10);
      expect(sumCounts(pointCounts)).toBe(sumCounts(counts));
    });
    fc.assert(property, { seed: 1 });
  });
});

it('gives a chart point the first and the last date that it pools', () => {
  const { accuracyPoints } = summarizeAttempts([
    ...buildResults(3, 2, buildTime('2027-03-01T12:00')),
    ...buildResults(4, 1, buildTime('2027-03-09T12:00')),
  ]);
  expect(accuracyPoints).toMatchObject([{ startDate: '2027-03-01', endDate: '2027-03-09' }]);
});

it('lists the weakest topic first and topics without enough data last', () => {
  const { topics } = summarizeAttempts([
    ...buildResults(0, 2, { topicId: 'new' }),
    ...buildResults(9, 1, { topicId: 'strong' }),
    ...buildResults(0, 9, { topicId: 'nearly' }),
    ...buildResults(4, 8, { topicId: 'weak' }),
  ]);
  expect(topics.map(({ topicId, accuracyPct }) => [topicId, accuracyPct])).toEqual([
    ['weak', 33],
    ['strong', 90],
    ['nearly', null],
    ['new', null],
  ]);
});

it('lists the most frequent misconception first', () => {
  const { misconceptions } = summarizeAttempts([
    ...buildResults(0, 1, { misconceptionId: 'rare' }),
    ...buildResults(0, 5),
    ...buildResults(0, 3, { misconceptionId: 'frequent' }),
  ]);
  expect(misconceptions).toEqual([
    { misconceptionId: 'frequent', attemptCount: 3 },
    { misconceptionId: 'rare', attemptCount: 1 },
  ]);
});

describe('local dates', () => {
  it.each([
    ['week', 1],
    ['month', 3],
    ['allTime', 4],
  ] as const)(
    'bound the period %s at midnight, across daylight saving time',
    (period, expectedCount) => {
      setTimeZone('America/New_York');
      const times = [
        '2027-02-13T23:59',
        '2027-02-14T00:00',
        '2027-03-08T23:59',
        '2027-03-09T00:00',
      ];
      const attempts = times.map((time) => buildAttempt(buildTime(time)));
      expect(summarizeAttempts(attempts, period).attemptCount).toBe(expectedCount);
    },
  );

  it('give 2027-03-14 its 23 hours in America/New_York', () => {
    setTimeZone('America/New_York');
    expect(
      listDayCounts(
        '2027-03-14T04:59:00Z',
        '2027-03-14T05:00:00Z',
        '2027-03-15T03:59:00Z',
        '2027-03-15T04:00:00Z',
      ),
    ).toEqual([
      ['2027-03-13', 1],
      ['2027-03-14', 2],
      ['2027-03-15', 1],
    ]);
  });

  it('put 22:00 in America/Sao_Paulo on the local day', () => {
    setTimeZone('America/Sao_Paulo');
    expect(listDayCounts('2027-03-02T01:00:00Z')).toEqual([['2027-03-01', 1]]);
  });

  it('are sorted and merged when attempts are out of order', () => {
    setTimeZone('UTC');
    expect(
      listDayCounts('2027-03-02T10:00:00Z', '2027-03-01T10:00:00Z', '2027-03-02T11:00:00Z'),
    ).toEqual([
      ['2027-03-01', 1],
      ['2027-03-02', 2],
    ]);
  });
});

describe('text summaries', () => {
  it.each([
    [[5, 8], 'Up from 50% to 80% since Mar\u00a01'],
    [[9, 6], 'Down from 90% to 60% since Mar\u00a01'],
    [[7, 7], 'Steady at 70% since Mar\u00a01'],
    [[7, 2, 7], 'Back at 70%, where you began'],
    [[7], '70% over 10 answers. Practice on more days to see a trend.'],
  ])('describe %j correct of ten a day', (correctCounts, expectedText) => {
    const attempts = correctCounts.flatMap((count, index) =>
      buildResults(count, 10 - count, buildTime(`2027-03-0${index + 1}T12:00`)),
    );
    expect(describeAccuracyTrend(summarizeAttempts(attempts).accuracyPoints, TODAY)).toBe(
      expectedText,
    );
  });

  it.each([
    [new Date(2027, 2, 20), '7 answers on 2 days in March'],
    [new Date(2027, 1, 1), '1 answer on 1 day in February'],
    [new Date(2026, 2, 1), 'No answers in March'],
  ])('describe the activity in the month of %s', (month, expectedText) => {
    const days = [
      { date: '2027-02-28', attemptCount: 1 },
      { date: '2027-03-01', attemptCount: 5 },
      { date: '2027-03-31', attemptCount: 2 },
    ];
    expect(describeMonthActivity(days, month)).toBe(expectedText);
  });
});
