import { useCallback } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { buildCatalogIndex } from '@/content/search/searchCatalog';
import { searchFormulas } from '@/content/search/searchFormulas';
import { listFormulasByStage } from '@/content/solver/listFormulaSections';
import { useAppStore } from '@/contexts/StoreContext';
import {
  listCarryTargets,
  type CarriedResult,
  type CarryTarget,
} from '@/domain/problems/carriedResult';
import { createProse, describeVariable } from '@/domain/solver/prose';
import type { OpenFormula } from '@/hooks/solver/useSolver';

import { FormulaRow } from './FormulaRow';
import { SearchableList } from './SearchableList';

export type CarryRequest = { title: string; result: CarriedResult };

type CarrySheetProps = {
  isOpen: boolean;
  request: CarryRequest;
  onSelect: OpenFormula;
  onClose: () => void;
};

export function CarrySheet({
  isOpen,
  request: { title, result },
  onSelect,
  onClose,
}: CarrySheetProps) {
  const stage = useAppStore((state) => state.settings.stage);

  const listItems = useCallback(
    (query: string) =>
      listCarryTargets(query === '' ? listFormulasByStage(stage) : searchFormulas(query), result),
    [result, stage],
  );

  function selectTarget({ formula, variable }: CarryTarget) {
    onClose();
    onSelect(formula, { inputs: { [variable.symbol]: result.input } });
  }

  return (
    <Sheet isFullHeight isOpen={isOpen} title={title} onClose={onClose}>
      <SearchableList<CarryTarget>
        noun="formulas"
        hint="Only formulas that can take this value are listed. Try another word."
        listItems={listItems}
        onSearchFocus={buildCatalogIndex}
        renderItem={(target) => (
          <FormulaRow
            formula={target.formula}
            note={createProse('As ', describeVariable(target.variable))}
            onPress={() => selectTarget(target)}
          />
        )}
      />
    </Sheet>
  );
}
