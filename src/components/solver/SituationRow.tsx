import { RichText } from '@/components/math/RichText';
import { ListRow } from '@/components/ui/ListRow';
import { findTopic } from '@/content/topicCatalog';
import type { EquationSet } from '@/domain/solver/equationSet';
import { BRANCH_COLORS } from '@/theme/branchColors';

export function SituationRow({
  equationSet,
  onPress,
}: {
  equationSet: EquationSet;
  onPress: () => void;
}) {
  const [topicId] = equationSet.diagramId.split('/');
  return (
    <ListRow
      variant="outlined"
      icon={findTopic(topicId)?.icon ?? 'git-branch-outline'}
      iconColor={BRANCH_COLORS[equationSet.branch]}
      title={equationSet.name}
      trailing={null}
      onPress={onPress}
      className="mb-2"
    >
      <RichText variant="caption" color="muted">
        {equationSet.summary}
      </RichText>
    </ListRow>
  );
}
