import { View } from 'react-native';

import { GradientCard } from '@/components/ui/GradientCard';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { BRANCH_LABELS } from '@/domain/catalog/branches';
import type { Topic } from '@/domain/catalog/topic';
import { useLessonPositions } from '@/hooks/learn/useLessonPositions';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTotalTextScale } from '@/hooks/useTotalTextScale';

import { BranchIllustration } from './BranchIllustration';

/** Offers the lesson of `topic`, or practice when every lesson of the stage is finished. */
export function UpNextCard({ topic }: { topic: Topic | undefined }) {
  const navigation = useAppNavigation();
  const { positions } = useLessonPositions();
  // In large text, a long word of the title needs the card's full width.
  const isLargeText = useTotalTextScale() > 1;
  const { caption, title, actionLabel, onPress } = topic
    ? {
        caption: `Up next · ${BRANCH_LABELS[topic.branch]}`,
        title: topic.title,
        actionLabel: positions[topic.id] ? 'Continue' : 'Start lesson',
        onPress: () =>
          navigation.navigate('Lesson', { lessonId: topic.id, opensTopicOnFinish: true }),
      }
    : {
        caption: 'You finished this stage',
        title: 'Keep it fresh',
        actionLabel: 'Go to practice',
        onPress: () => navigation.navigate('PracticeTab'),
      };

  const branch = topic?.branch ?? 'modern';
  return (
    <GradientCard className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="caption" color="onBrand">
          {caption}
        </Text>
        <Text variant="heading" color="onBrand">
          {title}
        </Text>
        <View className="mt-2.5 flex-row items-center justify-between gap-3">
          <Touchable
            label={`${actionLabel}: ${title}`}
            onPress={onPress}
            className="min-h-touch shrink justify-center rounded-full bg-onBrand px-4"
          >
            <Text variant="caption" font="semibold" color="brandDark">
              {actionLabel}
            </Text>
          </Touchable>
          {isLargeText && <BranchIllustration branch={branch} height={56} />}
        </View>
      </View>
      {!isLargeText && <BranchIllustration branch={branch} height={76} />}
    </GradientCard>
  );
}
