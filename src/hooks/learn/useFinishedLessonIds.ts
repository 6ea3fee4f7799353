import { useMemo } from 'react';

import { useAppStore } from '@/contexts/StoreContext';

/** A lesson's id equals its topic's id. */
export function useFinishedLessonIds(): ReadonlySet<string> {
  const lessonProgress = useAppStore((state) => state.lessonProgress);
  return useMemo(() => new Set(lessonProgress.map(({ lessonId }) => lessonId)), [lessonProgress]);
}
