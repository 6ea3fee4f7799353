import { useState } from 'react';
import { View } from 'react-native';

import { LessonStepView } from '@/components/learn/LessonStepView';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StepBar } from '@/components/ui/StepBar';
import { findLesson } from '@/content/lessonCatalog';
import { useFinishLesson } from '@/hooks/learn/useFinishLesson';
import { useScreenScroll } from '@/hooks/useScreenScroll';
import type { ScreenProps } from '@/navigation/routes';

export function LessonScreen({ route, navigation }: ScreenProps<'Lesson'>) {
  const { lessonId, opensTopicOnFinish } = route.params;
  const lesson = findLesson(lessonId);
  if (!lesson) throw new Error(`Unknown lessonId "${lessonId}"`);

  const finishLesson = useFinishLesson();
  const { scrollRef, resetScroll } = useScreenScroll();
  const [stepIndex, setStepIndex] = useState(0);
  const isLastStep = stepIndex === lesson.steps.length - 1;

  const showStep = (index: number) => {
    setStepIndex(index);
    resetScroll();
  };
  const finishAndReturn = () => {
    finishLesson(lesson);
    if (opensTopicOnFinish) navigation.replace('Topic', { topicId: lesson.topicId });
    else navigation.goBack();
  };

  const header = (
    <StepBar
      statuses={lesson.steps.map((_, index) => (index <= stepIndex ? 'active' : 'pending'))}
      currentIndex={stepIndex}
      itemName="Step"
      closeLabel="Close lesson"
      onClose={() => navigation.goBack()}
    />
  );
  const footer = (
    <View className="flex-row gap-3">
      <Button
        label="Back"
        variant="secondary"
        className="min-w-28"
        disabled={stepIndex === 0}
        onPress={() => showStep(stepIndex - 1)}
      />
      <Button
        label={isLastStep ? 'Finish' : 'Next'}
        className="flex-1"
        onPress={isLastStep ? finishAndReturn : () => showStep(stepIndex + 1)}
      />
    </View>
  );

  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef}>
      <LessonStepView step={lesson.steps[stepIndex]} />
    </Screen>
  );
}
