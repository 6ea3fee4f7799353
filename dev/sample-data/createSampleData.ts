import type { PartialUserData } from '@/store/upsertUserData';

const FINISHED_LESSON_IDS = ['vectors', 'constant-acceleration', 'newtons-laws'];

export function createSampleData(now: Date): PartialUserData {
  return {
    settings: { onboarded: true, stage: 'high-school' },
    lessonProgress: FINISHED_LESSON_IDS.map((lessonId) => ({
      lessonId,
      completedAt: now.toISOString(),
    })),
  };
}
