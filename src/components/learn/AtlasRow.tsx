import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { BRANCH_LABELS } from '@/domain/catalog/branches';
import { STAGE_LABELS } from '@/domain/catalog/stages';
import { formatCount } from '@/domain/text/formatCount';
import type { AtlasItem } from '@/hooks/learn/useAtlas';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { BRANCH_COLORS } from '@/theme/branchColors';

export function AtlasRow({ item }: { item: AtlasItem }) {
  const navigation = useAppNavigation();

  if (item.type === 'branch') {
    return (
      <View className="pb-1 pt-block">
        <SectionHeader
          title={BRANCH_LABELS[item.branch]}
          detail={`${item.finishedCount} of ${item.topicCount} done`}
        />
      </View>
    );
  }

  const { topic, formula, isFinished } = item;
  const stageLabel = STAGE_LABELS[topic.stage];
  const detail = formula?.name ?? formatCount(topic.formulaIds.length, 'formula');
  return (
    <ListRow
      title={topic.title}
      label={`${topic.title}, ${stageLabel}, ${detail}, lesson ${isFinished ? 'done' : 'not done'}`}
      icon={topic.icon}
      iconColor={BRANCH_COLORS[topic.branch]}
      onPress={() =>
        navigation.navigate('Topic', { topicId: topic.id, firstFormulaId: formula?.id })
      }
      trailing={
        <View className="w-8 items-center">
          {isFinished ? (
            <Icon name="checkmark-circle" size={32} color="teal" />
          ) : (
            <View className="h-[26px] w-[26px] rounded-full border-[3px] border-link/25" />
          )}
        </View>
      }
    >
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5 pt-0.5">
        <Badge label={stageLabel} />
        <Text variant="caption" color="muted" className="shrink">
          {detail}
        </Text>
      </View>
    </ListRow>
  );
}
