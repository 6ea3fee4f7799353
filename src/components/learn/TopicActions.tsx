import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Topic } from '@/domain/catalog/topic';
import { useFinishedLessonIds } from '@/hooks/learn/useFinishedLessonIds';
import { useLessonPositions } from '@/hooks/learn/useLessonPositions';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** The primary action is the lesson until that is finished, and practice afterwards. */
export function TopicActions({ topic }: { topic: Topic }) {
  const navigation = useAppNavigation();
  const isFinished = useFinishedLessonIds().has(topic.id);
  const isInProgress = useLessonPositions().positions[topic.id] !== undefined;
  const startLabel = isFinished ? 'Replay lesson' : 'Start lesson';
  const { labId } = topic;

  const lessonAction = {
    label: isInProgress ? 'Continue lesson' : startLabel,
    icon: 'play',
    onPress: () => navigation.navigate('Lesson', { lessonId: topic.id }),
  } as const;
  const practiceAction = {
    label: 'Practice this topic',
    icon: 'barbell',
    onPress: () => navigation.navigate('PracticeSession', { mode: 'topic', topicId: topic.id }),
  } as const;
  const [primaryAction, secondaryAction] = isFinished
    ? [practiceAction, lessonAction]
    : [lessonAction, practiceAction];

  return (
    <View className="gap-3">
      {isFinished && (
        <Notice tone="success" title="Lesson done">
          <Text>Practice to make it stick.</Text>
        </Notice>
      )}
      <Button {...primaryAction} />
      <View className="flex-row flex-wrap gap-3">
        {labId && (
          <Button
            label="Open lab"
            icon="flask"
            variant="secondary"
            className="grow"
            onPress={() =>
              navigation.navigate('LabsTab', {
                screen: 'Lab',
                params: { labType: labId },
                initial: false,
                pop: true,
              })
            }
          />
        )}
        <Button {...secondaryAction} variant="secondary" className="grow" />
      </View>
    </View>
  );
}
