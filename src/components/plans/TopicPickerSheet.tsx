import { View } from 'react-native';

import { TopicFilterControls } from '@/components/learn/TopicFilterControls';
import { TopicSearchFooter } from '@/components/learn/TopicSearchFooter';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenList } from '@/components/ui/ScreenList';
import { Sheet } from '@/components/ui/Sheet';
import { BRANCH_LABELS } from '@/domain/catalog/branches';
import { STAGE_LABELS } from '@/domain/catalog/stages';
import type { Topic } from '@/domain/catalog/topic';
import { useTopicFilter } from '@/hooks/learn/useTopicFilter';
import { BRANCH_COLORS } from '@/theme/branchColors';

type TopicPickerSheetProps = {
  isOpen: boolean;
  topicIds: string[];
  onChange: (topicIds: string[]) => void;
  onClose: () => void;
};

export function TopicPickerSheet({ isOpen, topicIds, onChange, onClose }: TopicPickerSheetProps) {
  const filter = useTopicFilter();
  const listedIds = filter.matches.map(({ topic }) => topic.id);
  const areSelected = (ids: string[]) => ids.length > 0 && ids.every((id) => topicIds.includes(id));
  const toggleTopics = (ids: string[]) =>
    onChange(
      areSelected(ids)
        ? topicIds.filter((id) => !ids.includes(id))
        : [...new Set([...topicIds, ...ids])],
    );

  const renderTopic = (topic: Topic) => (
    <ListRow
      role="checkbox"
      aria-checked={topicIds.includes(topic.id)}
      title={topic.title}
      subtitle={filter.isAllStages ? STAGE_LABELS[topic.stage] : BRANCH_LABELS[topic.branch]}
      icon={topic.icon}
      iconColor={BRANCH_COLORS[topic.branch]}
      trailing={<Checkbox isChecked={topicIds.includes(topic.id)} />}
      onPress={() => toggleTopics([topic.id])}
    />
  );
  const footer = (
    <View className="flex-row gap-3">
      <Button
        label={areSelected(listedIds) ? 'Clear all' : 'Select all'}
        variant="secondary"
        disabled={listedIds.length === 0}
        onPress={() => toggleTopics(listedIds)}
      />
      <Button label={`Done (${topicIds.length})`} className="flex-1" onPress={onClose} />
    </View>
  );

  return (
    <Sheet
      isOpen={isOpen}
      isFullHeight
      title="What is on the test?"
      footer={footer}
      onClose={onClose}
    >
      <View className="-mx-screen flex-1">
        <ScreenList
          data={filter.matches}
          keyExtractor={({ topic }) => topic.id}
          renderItem={({ item }) => renderTopic(item.topic)}
          ListHeaderComponent={
            <View className="gap-block pb-2">
              <TopicFilterControls filter={filter} />
            </View>
          }
          ListFooterComponent={<TopicSearchFooter filter={filter} />}
        />
      </View>
    </Sheet>
  );
}
