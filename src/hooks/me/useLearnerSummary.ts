import { topics } from '@/content/topicCatalog';
import { useAppStore } from '@/contexts/StoreContext';
import { useStreak } from '@/hooks/progress/useStreak';

export function useLearnerSummary() {
  const stage = useAppStore((state) => state.settings.stage);
  const dailySets = useAppStore((state) => state.dailySets);
  const lessonProgress = useAppStore((state) => state.lessonProgress);
  const attemptCount = useAppStore((state) => state.attempts.length);
  const streak = useStreak();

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
