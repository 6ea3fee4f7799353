import { memo, useMemo } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { topics } from '@/content/topicCatalog';
import { useAppStore } from '@/contexts/StoreContext';
import type { Topic } from '@/domain/catalog/topic';
import { NOT_ENOUGH_DATA } from '@/domain/progress/describeProgress';
import { listTopicProgress, type TopicProgress } from '@/domain/progress/listTopicProgress';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { BRANCH_COLORS } from '@/theme/branchColors';

function describeTopicProgress(progress: TopicProgress | undefined): string {
  if (!progress) return 'Not started';
  return progress.accuracyPct === null ? NOT_ENOUGH_DATA : `${progress.accuracyPct}% correct`;
}

// The list stays mounted during a session, and each answer changes only one row.
const TopicRow = memo(function TopicRow({ topic, subtitle }: { topic: Topic; subtitle: string }) {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={topic.icon}
      iconColor={BRANCH_COLORS[topic.branch]}
      title={topic.title}
      subtitle={subtitle}
      onPress={() => navigation.navigate('PracticeSession', { mode: 'topic', topicId: topic.id })}
    />
  );
});

export function TopicPracticeList() {
  const stage = useAppStore((state) => state.settings.stage);
  const attempts = useAppStore((state) => state.attempts);
  const topicProgress = useMemo(() => listTopicProgress(attempts), [attempts]);

  return (
    <View>
      <SectionHeader title="Practice a topic" />
      {topics
        .filter((topic) => topic.stage === stage)
        .map((topic) => (
          <TopicRow
            key={topic.id}
            topic={topic}
            subtitle={describeTopicProgress(
              topicProgress.find(({ topicId }) => topicId === topic.id),
            )}
          />
        ))}
    </View>
  );
}
