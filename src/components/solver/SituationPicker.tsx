import { useCallback } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { listEquationSetSections } from '@/content/solver/listEquationSetSections';
import { searchEquationSets } from '@/content/solver/searchEquationSets';
import { useAppStore } from '@/contexts/StoreContext';
import type { EquationSet } from '@/domain/solver/equationSet';

import { SearchableList } from './SearchableList';
import { SituationRow } from './SituationRow';

type SituationPickerProps = {
  isOpen: boolean;
  recentEquationSets: EquationSet[];
  onSelect: (equationSet: EquationSet) => void;
  onClose: () => void;
};

export function SituationPicker({
  isOpen,
  recentEquationSets,
  onSelect,
  onClose,
}: SituationPickerProps) {
  const stage = useAppStore((state) => state.settings.stage);

  const listItems = useCallback(
    (query: string) => {
      if (query !== '') return searchEquationSets(query);
      return [
        { title: 'Recent', equationSets: recentEquationSets },
        ...listEquationSetSections(stage),
      ]
        .filter(({ equationSets }) => equationSets.length > 0)
        .flatMap(({ title, equationSets }) => [title, ...equationSets]);
    },
    [recentEquationSets, stage],
  );

  function selectEquationSet(equationSet: EquationSet) {
    onClose();
    onSelect(equationSet);
  }

  return (
    <Sheet isFullHeight isOpen={isOpen} title="Choose a situation" onClose={onClose}>
      <SearchableList<EquationSet>
        noun="situations"
        hint="Try what the problem is about, such as projectile, lens or circuit."
        listItems={listItems}
        renderItem={(equationSet) => (
          <SituationRow equationSet={equationSet} onPress={() => selectEquationSet(equationSet)} />
        )}
      />
    </Sheet>
  );
}
