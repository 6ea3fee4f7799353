import { useMemo } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { topics } from '@/content/topicCatalog';
import { useAppStore } from '@/contexts/StoreContext';
import { STAGE_LABELS } from '@/domain/catalog/stages';
import { NOT_ENOUGH_DATA } from '@/domain/progress/describeProgress';
import { listTopicProgress, type TopicProgress } from '@/domain/progress/listTopicProgress';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { BRANCH_COLORS } from '@/theme/branchColors';

function describeTopicProgress(progress: TopicProgress | undefined): string {
  if (!progress) return 'Not started';
  return progress.accuracyPct === null ? NOT_ENOUGH_DATA : `${progress.accuracyPct}% correct`;
}

export function TopicPracticeList() {
  const navigation = useAppNavigation();
  const stage = useAppStore((state) => state.settings.stage);
  const attempts = useAppStore((state) => state.attempts);
  const topicProgress = useMemo(() => listTopicProgress(attempts), [attempts]);

  return (
    <View>
      <SectionHeader title="Practice a topic" detail={STAGE_LABELS[stage]} />
      {topics
        .filter((topic) => topic.stage === stage)
        .map(({ id, title, icon, branch }) => (
          <ListRow
            key={id}
            icon={icon}
            iconColor={BRANCH_COLORS[branch]}
            title={title}
            subtitle={describeTopicProgress(topicProgress.find(({ topicId }) => topicId === id))}
            onPress={() => navigation.navigate('PracticeSession', { mode: 'topic', topicId: id })}
          />
        ))}
    </View>
  );
}
