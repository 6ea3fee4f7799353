import { useState } from 'react';

import type { Lesson } from '@/domain/catalog/lesson';

import { useFinishLesson } from './useFinishLesson';
import { useLessonPositions } from './useLessonPositions';

/** Opens `lesson` at the step where it was left. */
export function useLessonPlayer(lesson: Lesson) {
  const { positions, setPosition } = useLessonPositions();
  const recordCompletion = useFinishLesson();
  // Separate from the position, so that the last step stays on screen while the lesson closes.
  const [stepIndex, setStepIndex] = useState(positions[lesson.id]?.stepIndex ?? 0);
  const stepCount = lesson.steps.length;

  return {
    stepIndex,
    isLastStep: stepIndex === stepCount - 1,
    selectStep(index: number) {
      setStepIndex(index);
      setPosition(lesson.id, { stepIndex: index, stepCount });
    },
    finishLesson() {
      recordCompletion(lesson);
      setPosition(lesson.id, { stepIndex: 0, stepCount });
    },
  };
}
