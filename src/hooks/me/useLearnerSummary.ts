import { topics } from '@/content/topicCatalog';
import { useAppStore } from '@/contexts/StoreContext';
import { useFinishedLessonIds } from '@/hooks/learn/useFinishedLessonIds';
import { useKnownAttempts } from '@/hooks/progress/useKnownAttempts';
import { useStreak } from '@/hooks/progress/useStreak';

export function useLearnerSummary() {
  const stage = useAppStore((state) => state.settings.stage);
  const dailySets = useAppStore((state) => state.dailySets);
  const finishedLessonIds = useFinishedLessonIds();
  const attemptCount = useKnownAttempts().length;
  const streak = useStreak();

  const stageLessonIds = topics.flatMap((topic) => (topic.stage === stage ? topic.lessonIds : []));

  return {
    stage,
    streak,
    attemptCount,
    finishedSetCount: dailySets.filter((dailySet) => dailySet.state === 'done').length,
    lessonCount: stageLessonIds.length,
    finishedLessonCount: stageLessonIds.filter((id) => finishedLessonIds.has(id)).length,
  };
}
