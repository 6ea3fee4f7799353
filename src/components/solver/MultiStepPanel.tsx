import { useState } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { equationSets } from '@/content/equationSetCatalog';
import { searchEquationSets } from '@/content/solver/searchEquationSets';
import { BRANCH_LABELS, BRANCHES } from '@/domain/catalog/branches';
import { STAGES } from '@/domain/catalog/stages';
import type { EquationSet } from '@/domain/solver/equationSet';

import { ProblemPanel, type ProblemPanelProps } from './ProblemPanel';
import { SearchableList } from './SearchableList';
import { SituationRow } from './SituationRow';

function listSituations(query: string): (EquationSet | string)[] {
  if (query !== '') return searchEquationSets(query);
  return BRANCHES.flatMap((branch) => [
    BRANCH_LABELS[branch],
    ...STAGES.flatMap((stage) =>
      equationSets.filter((set) => set.branch === branch && set.stage === stage),
    ),
  ]);
}

export function MultiStepPanel(props: ProblemPanelProps<EquationSet>) {
  const { form } = props;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = () => setIsPickerOpen(true);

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
