import { useCallback, useState } from 'react';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { buildCatalogIndex } from '@/content/search/searchCatalog';
import { searchFormulas } from '@/content/search/searchFormulas';
import { listFormulaSections } from '@/content/solver/listFormulaSections';
import { useAppStore } from '@/contexts/StoreContext';
import type { Formula } from '@/domain/solver/formula';
import type { OpenFormula } from '@/hooks/solver/useSolver';

import { FormulaFinder } from './FormulaFinder';
import { FormulaRow } from './FormulaRow';
import type { QuantityQuery } from './QuantityQueryChips';
import { SearchableList } from './SearchableList';

const METHODS = [
  { value: 'name', label: 'By name' },
  { value: 'quantities', label: 'By quantities' },
] as const;

type FormulaPickerProps = {
  isOpen: boolean;
  recentFormulas: Formula[];
  onSelect: OpenFormula;
  onClose: () => void;
};

/** The method and the quantities outlive the sheet, so that a learner can try the next match. */
export function FormulaPicker({ isOpen, recentFormulas, onSelect, onClose }: FormulaPickerProps) {
  const stage = useAppStore((state) => state.settings.stage);
  const [method, setMethod] = useState<(typeof METHODS)[number]['value']>('name');
  const [quantityQuery, setQuantityQuery] = useState<QuantityQuery>({
    knownIds: [],
    targetId: null,
  });

  const listItems = useCallback(
    (query: string) => {
      if (query !== '') return searchFormulas(query);
      return [{ title: 'Recent', formulas: recentFormulas }, ...listFormulaSections(stage)]
        .filter(({ formulas }) => formulas.length > 0)
        .flatMap(({ title, formulas }) => [title, ...formulas]);
    },
    [recentFormulas, stage],
  );

  const selectFormula: OpenFormula = (formula, values) => {
    onClose();
    onSelect(formula, values);
  };

  return (
    <Sheet isFullHeight isOpen={isOpen} title="Choose a formula" onClose={onClose}>
      <SegmentedControl
        label="Find a formula"
        options={METHODS}
        value={method}
        onChange={setMethod}
      />
      {method === 'name' ? (
        <SearchableList<Formula>
          noun="formulas"
          hint="Try a name, a quantity such as momentum, or symbols such as F = ma."
          listItems={listItems}
          onSearchFocus={buildCatalogIndex}
          renderItem={(formula) => (
            <FormulaRow formula={formula} onPress={() => selectFormula(formula)} />
          )}
        />
      ) : (
        <FormulaFinder
          query={quantityQuery}
          onQueryChange={setQuantityQuery}
          onSelect={selectFormula}
        />
      )}
    </Sheet>
  );
}
