import { useCallback, useState } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { listEquationSetSections } from '@/content/solver/listEquationSetSections';
import { searchEquationSets } from '@/content/solver/searchEquationSets';
import { useAppStore } from '@/contexts/StoreContext';
import type { EquationSet } from '@/domain/solver/equationSet';

import { ProblemPanel, type ProblemPanelProps } from './ProblemPanel';
import { SearchableList } from './SearchableList';
import { SituationRow } from './SituationRow';

export function MultiStepPanel(props: ProblemPanelProps<EquationSet>) {
  const { form } = props;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = () => setIsPickerOpen(true);

  const stage = useAppStore((state) => state.settings.stage);
  const listSituations = useCallback(
    (query: string) =>
      query === ''
        ? listEquationSetSections(stage).flatMap(({ title, equationSets }) => [
            title,
            ...equationSets,
          ])
        : searchEquationSets(query),
    [stage],
  );

  function selectSituation(equationSet: EquationSet) {
    setIsPickerOpen(false);
    // The first variables of a situation are the ones usually known, so none is the default unknown.
    if (equationSet !== form.model)
      form.loadProblem(equationSet, { unknown: equationSet.example.unknown });
  }

  return (
    <>
      {form.model ? (
        <ProblemPanel {...props} onChangeModel={openPicker} />
      ) : (
        <EmptyState
          icon="git-branch"
          title="Know some values, need another?"
          message="Pick the situation and fill in what you know. Fulcrum chains the formulas for you."
          action={{ label: 'Choose a situation', onPress: openPicker }}
        />
      )}
      <Sheet
        isFullHeight
        isOpen={isPickerOpen}
        title="Choose a situation"
        onClose={() => setIsPickerOpen(false)}
      >
        <SearchableList<EquationSet>
          noun="situations"
          hint="Try what the problem is about, such as projectile, lens or circuit."
          listItems={listSituations}
          renderItem={(equationSet) => (
            <SituationRow equationSet={equationSet} onPress={() => selectSituation(equationSet)} />
          )}
        />
      </Sheet>
    </>
  );
}
