import { memo } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { STAGE_LABELS } from '@/domain/catalog/stages';
import { formatCount } from '@/domain/text/formatCount';
import type { AtlasItem, TopicItem } from '@/hooks/learn/useAtlas';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { BRANCH_COLORS } from '@/theme/branchColors';

import { LessonStatusIcon } from './LessonStatusIcon';

function describeLessonStatus({ isFinished, position }: TopicItem): string {
  if (isFinished) return 'done';
  return position ? `at step ${position.stepIndex + 1} of ${position.stepCount}` : 'not done';
}

// The atlas renders on each keystroke, and on each step of a lesson above it.
export const AtlasRow = memo(function AtlasRow(item: AtlasItem) {
  const navigation = useAppNavigation();

  if (item.type === 'header') {
    return (
      <View className="pb-1 pt-block">
        <SectionHeader title={item.title} detail={item.detail} />
      </View>
    );
  }

  const { topic, formula, isFinished, position } = item;
  const stageLabel = STAGE_LABELS[topic.stage];
  const detail = formula?.name ?? formatCount(topic.formulaIds.length, 'formula');
  return (
    <ListRow
      title={topic.title}
      label={`${topic.title}, ${stageLabel}, ${detail}, lesson ${describeLessonStatus(item)}`}
      icon={topic.icon}
      iconColor={BRANCH_COLORS[topic.branch]}
      onPress={() =>
        navigation.navigate('Topic', { topicId: topic.id, firstFormulaId: formula?.id })
      }
      trailing={<LessonStatusIcon isFinished={isFinished} position={position} />}
    >
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5 pt-0.5">
        <Badge label={stageLabel} />
        <Text variant="caption" color="muted" className="shrink">
          {detail}
        </Text>
      </View>
    </ListRow>
  );
});
