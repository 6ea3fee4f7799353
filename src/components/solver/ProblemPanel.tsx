import { View } from 'react-native';

import type { SolverModel } from '@/domain/problems/problem';
import type { SolverForm } from '@/hooks/solver/useSolverForm';

import type { CarryRequest } from './CarrySheet';
import { ModelCard } from './ModelCard';
import { ResultCard } from './ResultCard';
import { SolveButtons } from './SolveButtons';
import { SolveErrorNotice } from './SolveErrorNotice';
import { VariableRows } from './VariableRows';

export type ProblemPanelProps<Model extends SolverModel> = {
  form: SolverForm<Model>;
  hasSolveButtons: boolean;
  onCarry: (request: CarryRequest) => void;
  onOutcomeLayout: (outcomeId: string, offset: number) => void;
};

/** Returns a fragment, so that the outcome's layout offset is its offset in the scroll content. */
export function ProblemPanel<Model extends SolverModel>({
  form,
  hasSolveButtons,
  onCarry,
  onOutcomeLayout,
  onChangeModel,
}: ProblemPanelProps<Model> & { onChangeModel: () => void }) {
  const { model, outcome } = form;
  if (!model) return null;
  return (
    <>
      <ModelCard model={model} onChange={onChangeModel} />
      <VariableRows key={model.id} model={model} form={form} />
      {hasSolveButtons && <SolveButtons form={form} />}
      {outcome && (
        <View
          key={outcome.id}
          onLayout={({ nativeEvent }) => onOutcomeLayout(outcome.id, nativeEvent.layout.y)}
        >
          {outcome.result.ok ? (
            <ResultCard
              model={model}
              outcome={outcome}
              solution={outcome.result}
              control={form.control}
              onCarry={onCarry}
            />
          ) : (
            <SolveErrorNotice error={outcome.result.error} />
          )}
        </View>
      )}
    </>
  );
}
