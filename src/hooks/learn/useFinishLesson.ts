import { useServices } from '@/contexts/ServicesContext';
import { useAppStore } from '@/contexts/StoreContext';
import type { Lesson } from '@/domain/catalog/lesson';
import { playHaptic } from '@/services/playHaptic';

import { useCompletePlanTask } from '../plans/useCompletePlanTask';
import { useFinishedLessonIds } from './useFinishedLessonIds';

export function useFinishLesson() {
  const { clock } = useServices();
  const upsertRecords = useAppStore((state) => state.upsertRecords);
  const finishedLessonIds = useFinishedLessonIds();
  const completePlanTask = useCompletePlanTask();

  return (lesson: Lesson) => {
    // completedAt records the first completion.
    if (!finishedLessonIds.has(lesson.id)) {
      upsertRecords('lessonProgress', [
        { lessonId: lesson.id, completedAt: clock.now().toISOString() },
      ]);
    }
    completePlanTask({ topicId: lesson.topicId, activity: 'lesson' });
    playHaptic();
  };
}
