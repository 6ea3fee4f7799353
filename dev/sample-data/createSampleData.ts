import type { PartialUserData } from '@/store/upsertUserData';

import { createSampleLabPresets } from './createSampleLabPresets';
import { createSamplePlans } from './createSamplePlans';
import { createSamplePractice } from './createSamplePractice';
import { createSampleSolveRecords } from './createSampleSolveRecords';

const FINISHED_LESSON_IDS = ['vectors', 'constant-acceleration', 'newtons-laws'];

export function createSampleData(now: Date): PartialUserData {
  return {
    settings: { onboarded: true, stage: 'high-school' },
    ...createSamplePlans(now),
    ...createSamplePractice(now),
    labPresets: createSampleLabPresets(now),
    solveRecords: createSampleSolveRecords(now),
    lessonProgress: FINISHED_LESSON_IDS.map((lessonId) => ({
      lessonId,
      completedAt: now.toISOString(),
    })),
  };
}
