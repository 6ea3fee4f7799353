import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { LessonHeader } from '@/components/learn/LessonHeader';
import { LessonStepView } from '@/components/learn/LessonStepView';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { findLesson } from '@/content/lessonCatalog';
import { useLessonPlayer } from '@/hooks/learn/useLessonPlayer';
import { useStepScroll } from '@/hooks/learn/useStepScroll';
import type { ScreenProps } from '@/navigation/routes';

export function LessonScreen({ route, navigation }: ScreenProps<'Lesson'>) {
  const { lessonId, opensTopicOnFinish } = route.params;
  const lesson = findLesson(lessonId);
  if (!lesson) throw new Error(`Unknown lessonId "${lessonId}"`);

  const { stepIndex, isLastStep, selectStep, finishLesson } = useLessonPlayer(lesson);
  const [isPaused, setIsPaused] = useState(false);
  const { scrollRef, scrollHandlers, isOverflowing, isAtEnd, scrollDown, resetScroll } =
    useStepScroll();

  const showStep = (index: number) => {
    selectStep(index);
    resetScroll();
  };
  const finishAndReturn = () => {
    finishLesson();
    if (opensTopicOnFinish) navigation.replace('Topic', { topicId: lesson.topicId });
    else navigation.goBack();
  };

  const header = (
    <LessonHeader
      steps={lesson.steps}
      stepIndex={stepIndex}
      isPaused={isPaused}
      onTogglePause={() => setIsPaused(!isPaused)}
    />
  );
  const footer = (
    <View className="flex-row items-center gap-3">
      <Button
        label="Back"
        variant="secondary"
        className="min-w-28"
        disabled={stepIndex === 0}
        onPress={() => showStep(stepIndex - 1)}
      />
      {isOverflowing && (
        <IconButton icon="arrow-down" label="Scroll down" disabled={isAtEnd} onPress={scrollDown} />
      )}
      <Button
        label={isLastStep ? 'Finish' : 'Next'}
        className="flex-1"
        onPress={isLastStep ? finishAndReturn : () => showStep(stepIndex + 1)}
      />
    </View>
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <ScrollView ref={scrollRef} contentContainerStyle={{ flexGrow: 1 }} {...scrollHandlers}>
        <LessonStepView step={lesson.steps[stepIndex]} isPaused={isPaused} />
      </ScrollView>
    </Screen>
  );
}
