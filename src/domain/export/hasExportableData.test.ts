import {
  buildAttempt,
  buildDailySet,
  buildExamPlan,
  buildLabPreset,
  buildLessonProgress,
  buildSolveRecord,
  buildUserData,
} from '@test/builders/records';

import { hasExportableData } from './hasExportableData';

it('does not count settings or an unstarted daily set', () => {
  const data = buildUserData({
    settings: { theme: 'dark' },
    dailySets: [buildDailySet({ state: 'notStarted' })],
  });
  expect(hasExportableData(data)).toBe(false);
});

it.each([
  ['a started daily set', { dailySets: [buildDailySet({ state: 'inProgress' })] }],
  ['a finished lesson', { lessonProgress: [buildLessonProgress()] }],
  ['a solve record', { solveRecords: [buildSolveRecord()] }],
  ['a lab preset', { labPresets: [buildLabPreset()] }],
  ['an attempt', { attempts: [buildAttempt()] }],
  ['an exam plan', { examPlans: [buildExamPlan()] }],
])('counts %s', (_, data) => {
  expect(hasExportableData(buildUserData(data))).toBe(true);
});
