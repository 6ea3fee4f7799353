import { useState } from 'react';

import { QuantityToolbar } from '@/components/quantity/QuantityToolbar';
import { CarrySheet, type CarryRequest } from '@/components/solver/CarrySheet';
import { ConvertPanel } from '@/components/solver/ConvertPanel';
import { FormulaPanel } from '@/components/solver/FormulaPanel';
import { HistorySection } from '@/components/solver/HistorySection';
import { MultiStepPanel } from '@/components/solver/MultiStepPanel';
import { SolveButtons } from '@/components/solver/SolveButtons';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useIsQuantityFieldFocused } from '@/hooks/quantity/useQuantityKeyboard';
import { useConverter } from '@/hooks/solver/useConverter';
import { useSolver } from '@/hooks/solver/useSolver';
import { useSolverScroll } from '@/hooks/solver/useSolverScroll';
import type { ScreenProps } from '@/navigation/routes';

const MODES = [
  { value: 'formula', label: 'Formula' },
  { value: 'multiStep', label: 'Multi-step' },
  { value: 'convert', label: 'Convert' },
] as const;

export function SolverScreen({ route }: ScreenProps<'Solver'>) {
  const { scrollRef, resetScroll, revealOutcome } = useSolverScroll();
  const solver = useSolver(route.params, resetScroll);
  const converter = useConverter();
  const isFieldFocused = useIsQuantityFieldFocused();
  const [carryRequest, setCarryRequest] = useState<CarryRequest | null>(null);

  const { mode, formulaForm, multiStepForm } = solver;
  const activeForm = { formula: formulaForm, multiStep: multiStepForm, convert: null }[mode];
  // A situation has too many rows to scroll to a button below them.
  const isSolvePinned =
    mode === 'multiStep' && multiStepForm.model !== null && !multiStepForm.outcome;
  const panelProps = {
    hasSolveButtons: !isSolvePinned,
    onCarry: setCarryRequest,
    onOutcomeLayout: revealOutcome,
  };
  const hasHistory =
    activeForm !== null && (activeForm.model !== null || solver.historyEntries.length > 0);
  const submitKey = activeForm ? { label: 'Solve', onPress: activeForm.submitProblem } : undefined;
  const footer = isFieldFocused ? (
    <QuantityToolbar onNext={activeForm?.focusNextInput} submitKey={submitKey} />
  ) : (
    isSolvePinned && <SolveButtons form={multiStepForm} />
  );

  return (
    <Screen scrollRef={scrollRef} footer={footer}>
      <ScreenTitle
        title="Solver"
        trailing={
          activeForm?.model && (
            <Button
              variant="link"
              icon="bulb-outline"
              label="Try an example"
              onPress={activeForm.loadExample}
            />
          )
        }
      />
      <SegmentedControl
        label="Solver mode"
        options={MODES}
        value={mode}
        onChange={solver.setMode}
      />
      {mode === 'formula' && (
        <FormulaPanel
          {...panelProps}
          form={formulaForm}
          recentFormulas={solver.recentFormulas}
          onSelect={solver.openFormula}
        />
      )}
      {mode === 'multiStep' && <MultiStepPanel {...panelProps} form={multiStepForm} />}
      {mode === 'convert' && <ConvertPanel converter={converter} />}
      {hasHistory && <HistorySection entries={solver.historyEntries} onOpen={solver.reopenEntry} />}
      <CarrySheet
        request={carryRequest}
        onSelect={solver.openFormula}
        onClose={() => setCarryRequest(null)}
      />
    </Screen>
  );
}
