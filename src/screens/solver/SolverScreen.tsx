import { useState } from 'react';

import { QuantityToolbar } from '@/components/quantity/QuantityToolbar';
import { CarrySheet, type CarryRequest } from '@/components/solver/CarrySheet';
import { ConvertPanel } from '@/components/solver/ConvertPanel';
import { FormulaPicker } from '@/components/solver/FormulaPicker';
import { HistorySection } from '@/components/solver/HistorySection';
import { MultiStepIntro } from '@/components/solver/MultiStepIntro';
import { ProblemPanel } from '@/components/solver/ProblemPanel';
import { SituationPicker } from '@/components/solver/SituationPicker';
import { SolveButtons } from '@/components/solver/SolveButtons';
import { SolverHeader } from '@/components/solver/SolverHeader';
import { Screen } from '@/components/ui/Screen';
import { usePickerSheet } from '@/hooks/quantity/usePickerSheet';
import { useIsQuantityFieldFocused } from '@/hooks/quantity/useQuantityKeyboard';
import { useConverter } from '@/hooks/solver/useConverter';
import { useSolver } from '@/hooks/solver/useSolver';
import { useSolverScroll } from '@/hooks/solver/useSolverScroll';
import type { ScreenProps } from '@/navigation/routes';

export function SolverScreen({ route }: ScreenProps<'Solver'>) {
  const { scrollRef, resetScroll, revealBlock } = useSolverScroll();
  const { mode, form, ...solver } = useSolver(route.params, resetScroll);
  const converter = useConverter();
  const isFieldFocused = useIsQuantityFieldFocused();
  const modelSheet = usePickerSheet();
  const carrySheet = usePickerSheet();
  const [carryRequest, setCarryRequest] = useState<CarryRequest | null>(null);

  function openCarrySheet(request: CarryRequest) {
    setCarryRequest(request);
    carrySheet.openSheet();
  }

  // A situation has too many rows to scroll to a button below them.
  const isSolvePinned = mode === 'multiStep' && Boolean(form?.model) && !form?.outcome;
  const footer = isFieldFocused ? (
    <QuantityToolbar onNext={form?.focusNextInput} onSolve={form?.submitProblem} />
  ) : (
    form && isSolvePinned && <SolveButtons form={form} />
  );

  return (
    <>
      <Screen scrollRef={scrollRef} footer={footer}>
        <SolverHeader
          mode={mode}
          onModeChange={solver.setMode}
          onLoadExample={form?.model ? form.loadExample : undefined}
        />
        {!form && <ConvertPanel converter={converter} />}
        {form && !form.model && (
          <MultiStepIntro onBrowse={modelSheet.openSheet} onSelect={solver.openEquationSet} />
        )}
        {form?.model && (
          <ProblemPanel
            key={mode}
            model={form.model}
            form={form}
            hasSolveButtons={!isSolvePinned}
            onChangeModel={modelSheet.openSheet}
            onCarry={openCarrySheet}
            onBlockLayout={revealBlock}
          />
        )}
        {form && <HistorySection entries={solver.historyEntries} onOpen={solver.reopenEntry} />}
      </Screen>
      <FormulaPicker
        isOpen={modelSheet.isOpen && mode === 'formula'}
        recentFormulas={solver.recentFormulas}
        onSelect={solver.openFormula}
        onClose={modelSheet.closeSheet}
      />
      <SituationPicker
        isOpen={modelSheet.isOpen && mode === 'multiStep'}
        recentEquationSets={solver.recentEquationSets}
        onSelect={solver.openEquationSet}
        onClose={modelSheet.closeSheet}
      />
      {carryRequest && (
        <CarrySheet
          isOpen={carrySheet.isOpen}
          request={carryRequest}
          onSelect={solver.openFormula}
          onClose={carrySheet.closeSheet}
        />
      )}
    </>
  );
}
