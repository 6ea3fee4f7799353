import { useMemo } from 'react';

import { topics } from '@/content/topicCatalog';
import { useAppStore } from '@/contexts/StoreContext';
import { calculateStreak } from '@/domain/progress/calculateStreak';
import { useToday } from '@/hooks/useToday';

export function useLearnerSummary() {
  const today = useToday();
  const stage = useAppStore((state) => state.settings.stage);
  const dailySets = useAppStore((state) => state.dailySets);
  const lessonProgress = useAppStore((state) => state.lessonProgress);
  const attemptCount = useAppStore((state) => state.attempts.length);
  const streak = useMemo(() => calculateStreak(dailySets, today), [dailySets, today]);

  const stageLessonIds = topics.flatMap((topic) => (topic.stage === stage ? topic.lessonIds : []));
  const finishedLessons = lessonProgress.filter(({ lessonId }) =>
    stageLessonIds.includes(lessonId),
  );

  return {
    stage,
    streak,
    attemptCount,
    finishedSetCount: dailySets.filter((dailySet) => dailySet.state === 'done').length,
    lessonCount: stageLessonIds.length,
    finishedLessonCount: finishedLessons.length,
  };
}
