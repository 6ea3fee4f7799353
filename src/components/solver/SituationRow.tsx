import { RichText } from '@/components/math/RichText';
import { ListRow } from '@/components/ui/ListRow';
import { topics } from '@/content/topicCatalog';
import type { EquationSet } from '@/domain/solver/equationSet';
import { BRANCH_COLORS } from '@/theme/branchColors';

/** Takes the icon of the first topic in the set's branch that teaches one of its formulas. */
function findSituationIcon({ branch, equations }: EquationSet) {
  for (const equation of equations) {
    const { id } = equation.getFormula();
    const match = topics.find((topic) => topic.branch === branch && topic.formulaIds.includes(id));
    if (match) return match.icon;
  }
  return 'git-branch-outline';
}

type SituationRowProps = { equationSet: EquationSet; onPress: () => void };

export function SituationRow({ equationSet, onPress }: SituationRowProps) {
  return (
    <ListRow
      variant="outlined"
      icon={findSituationIcon(equationSet)}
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
