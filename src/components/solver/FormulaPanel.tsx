import { useState } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import type { Formula } from '@/domain/solver/formula';
import type { OpenFormula } from '@/hooks/solver/useSolver';

import { FormulaPicker } from './FormulaPicker';
import { ProblemPanel, type ProblemPanelProps } from './ProblemPanel';

type FormulaPanelProps = ProblemPanelProps<Formula> & {
  recentFormulas: Formula[];
  onSelect: OpenFormula;
};

export function FormulaPanel({ recentFormulas, onSelect, ...panelProps }: FormulaPanelProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ProblemPanel {...panelProps} onChangeModel={() => setIsPickerOpen(true)} />
      <Sheet
        isFullHeight
        isOpen={isPickerOpen}
        title="Choose a formula"
        onClose={() => setIsPickerOpen(false)}
      >
        <FormulaPicker
          recentFormulas={recentFormulas}
          onSelect={(formula, values) => {
            setIsPickerOpen(false);
            onSelect(formula, values);
          }}
        />
      </Sheet>
    </>
  );
}
