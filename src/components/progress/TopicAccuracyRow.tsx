import { View } from 'react-native';

import { HorizontalBar } from '@/components/charts/HorizontalBar';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { findTopic } from '@/content/topicCatalog';
import { describeMissingAttempts, NOT_ENOUGH_DATA } from '@/domain/progress/describeProgress';
import type { TopicProgress } from '@/domain/progress/listTopicProgress';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { BRANCH_COLORS } from '@/theme/branchColors';

export function TopicAccuracyRow({ progress }: { progress: TopicProgress }) {
  const navigation = useAppNavigation();
  const { topicId, accuracyPct } = progress;
  const topic = findTopic(topicId);
  if (!topic) return null;

  const spokenAccuracy =
    accuracyPct === null
      ? `${NOT_ENOUGH_DATA}, ${describeMissingAttempts(progress)}`
      : `${accuracyPct}% correct`;
  return (
    <Touchable
      label={`${topic.title}, ${spokenAccuracy}`}
      accessibilityHint="Starts practice on this topic"
      onPress={() => navigation.navigate('PracticeSession', { mode: 'topic', topicId })}
      className="min-h-touch gap-1 py-2"
    >
      <View className="flex-row items-center gap-3">
        <Text className="flex-1">{topic.title}</Text>
        {accuracyPct !== null && <Text font="semibold">{accuracyPct}%</Text>}
      </View>
      {accuracyPct === null ? (
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Badge label={NOT_ENOUGH_DATA} />
          <Text variant="caption" color="muted">
            {describeMissingAttempts(progress)}
          </Text>
        </View>
      ) : (
        <HorizontalBar fraction={accuracyPct / 100} color={BRANCH_COLORS[topic.branch]} />
      )}
    </Touchable>
  );
}
