import { buildAttempt, buildDailySet, buildUserData } from '@test/builders/records';

import type { Stage } from '@/domain/catalog/stages';
import { planImport } from '@/domain/export/planImport';
import type { UserData } from '@/domain/records/entities';

import { getDailySetState } from './dailySet';
import { getSessionProgress } from './practiceSession';

let nextId = 0;

/** Builds the data of a device whose one-question daily set has had the attempts `results`. */
function buildDeviceData(results: readonly boolean[], stage: Stage = 'high-school'): UserData {
  const session = { seed: stage, questionIds: ['q'] };
  const attempts = results.map((correct, index) =>
    buildAttempt({
      id: `attempt-${nextId++}`,
      questionId: 'q',
      seed: stage,
      correct,
      hintShown: index > 0,
    }),
  );
  const state = getDailySetState(getSessionProgress(session, attempts));
  return buildUserData({ attempts, dailySets: [buildDailySet({ ...session, stage, state })] });
}

/** Returns the outcome of the import in each direction. */
function mergeDevices(first: UserData, second: UserData) {
  return [
    [first, second],
    [second, first],
  ].map(([current, imported]) => {
    const { changes } = planImport(current, imported);
    const dailySet = changes.dailySets[0] ?? current.dailySets[0];
    const [{ status, attempts }] = getSessionProgress(dailySet, [
      ...current.attempts,
      ...changes.attempts,
    ]);
    return {
      stage: dailySet.stage,
      state: dailySet.state,
      status,
      results: attempts.map(({ correct }) => correct),
    };
  });
}

it.each([
  [[false], [false], { state: 'inProgress', status: 'hinted', results: [false] }],
  [[false], [false, false], { state: 'done', status: 'revealed', results: [false, false] }],
  [[true], [false, false], { state: 'done', status: 'correct', results: [true] }],
  [[true], [false, true], { state: 'done', status: 'correct', results: [true] }],
  [[false, true], [false, false], { status: 'correctAfterHint', results: [false, true] }],
])(
  'merges the attempts %j and %j of two devices to %j',
  (firstResults, secondResults, expected) => {
    const outcomes = mergeDevices(buildDeviceData(firstResults), buildDeviceData(secondResults));
    expect(outcomes).toMatchObject([expected, expected]);
  },
);

it('keeps the finished set when two devices have different stages', () => {
  const outcomes = mergeDevices(buildDeviceData([false]), buildDeviceData([true], 'middle-school'));
  const expected = { stage: 'middle-school', state: 'done', status: 'correct' };
  expect(outcomes).toMatchObject([expected, expected]);
});
