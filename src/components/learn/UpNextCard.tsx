import { View } from 'react-native';

import { GradientCard } from '@/components/ui/GradientCard';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { BRANCH_LABELS } from '@/domain/catalog/branches';
import type { Topic } from '@/domain/catalog/topic';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { BranchIllustration } from './BranchIllustration';

/** Offers the lesson of `topic`, or practice when every lesson of the stage is finished. */
export function UpNextCard({ topic }: { topic: Topic | undefined }) {
  const navigation = useAppNavigation();
  const { caption, title, actionLabel, onPress } = topic
    ? {
        caption: `Up next · ${BRANCH_LABELS[topic.branch]}`,
        title: topic.title,
        actionLabel: 'Start lesson',
        onPress: () =>
          navigation.navigate('Lesson', { lessonId: topic.id, opensTopicOnFinish: true }),
      }
    : {
        caption: 'Every lesson of this stage is done',
        title: 'Keep it fresh',
        actionLabel: 'Go to practice',
        onPress: () => navigation.navigate('PracticeTab'),
      };

  return (
    <GradientCard className="flex-row items-center gap-3">
      <View className="flex-1 items-start">
        <Text variant="caption" color="onBrand">
          {caption}
        </Text>
        <Text variant="heading" color="onBrand">
          {title}
        </Text>
        <Touchable
          label={`${actionLabel}: ${title}`}
          onPress={onPress}
          className="mt-2.5 min-h-touch justify-center rounded-full bg-onBrand px-4"
        >
          <Text variant="caption" font="semibold" color="brandDark">
            {actionLabel}
          </Text>
        </Touchable>
      </View>
      <BranchIllustration branch={topic?.branch ?? 'modern'} />
    </GradientCard>
  );
}
