import { RichText } from '@/components/math/RichText';
import { ListRow } from '@/components/ui/ListRow';
import { searchQuantityGroups } from '@/content/solver/searchQuantityGroups';
import type { QuantityGroup } from '@/domain/problems/quantityGroups';
import { formatUnit } from '@/domain/units/formatUnit';

import { SearchableList } from './SearchableList';

type QuantityGroupListProps = {
  isListed: (group: QuantityGroup) => boolean;
  onSelect: (groupId: QuantityGroup['id']) => void;
};

export function QuantityGroupList({ isListed, onSelect }: QuantityGroupListProps) {
  return (
    <SearchableList
      noun="quantities"
      hint="Try a name such as speed or energy, or a unit such as joules."
      listItems={(query) => searchQuantityGroups(query).filter(isListed)}
      renderItem={(group) => (
        <ListRow
          variant="panel"
          title={group.label}
          label={group.label}
          subtitle={group.otherLabels.join(' · ')}
          trailing={<RichText color="muted">{formatUnit(group.siUnit)}</RichText>}
          onPress={() => onSelect(group.id)}
          className="mb-2"
        />
      )}
    />
  );
}
