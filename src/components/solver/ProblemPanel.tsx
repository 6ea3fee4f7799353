import { View } from 'react-native';

import { RichText } from '@/components/math/RichText';
import { Notice } from '@/components/ui/Notice';
import { isFormula, type SolverModel } from '@/domain/problems/problem';
import type { SolverForm } from '@/hooks/solver/useSolverForm';
import type { RevealBlock } from '@/hooks/solver/useSolverScroll';

import type { CarryRequest } from './CarrySheet';
import { ModelCard } from './ModelCard';
import { ResultCard } from './ResultCard';
import { SolveButtons } from './SolveButtons';
import { SolveErrorNotice } from './SolveErrorNotice';
import { VariableRows } from './VariableRows';

/** In points. It keeps the end of the form in view above an error. */
const ERROR_TOP_MARGIN = 176;

type ProblemPanelProps = {
  model: SolverModel;
  form: SolverForm;
  hasSolveButtons: boolean;
  onChangeModel: () => void;
  onCarry: (request: CarryRequest) => void;
  onBlockLayout: RevealBlock;
};

/** Returns a fragment, so that a block's layout offset is its offset in the scroll content. */
export function ProblemPanel({
  model,
  form,
  hasSolveButtons,
  onChangeModel,
  onCarry,
  onBlockLayout,
}: ProblemPanelProps) {
  const { exampleId, outcome } = form;
  return (
    <>
      <ModelCard model={model} onChange={onChangeModel} />
      {exampleId !== null && (
        <View
          key={exampleId}
          // Most fields that a situation's example fills are otherwise out of view.
          onLayout={isFormula(model) ? undefined : (event) => onBlockLayout(exampleId, event)}
        >
          <Notice tone="info" icon="bulb">
            <RichText>{model.example.situation}</RichText>
          </Notice>
        </View>
      )}
      <VariableRows key={model.id} model={model} form={form} />
      {hasSolveButtons && <SolveButtons form={form} />}
      {outcome && (
        <View
          key={outcome.id}
          onLayout={(event) =>
            onBlockLayout(outcome.id, event, outcome.result.ok ? undefined : ERROR_TOP_MARGIN)
          }
        >
          {outcome.result.ok ? (
            <ResultCard
              model={model}
              outcome={outcome}
              solution={outcome.result}
              form={form}
              onCarry={onCarry}
            />
          ) : (
            <SolveErrorNotice error={outcome.result.error} onEditVariable={form.focusInput} />
          )}
        </View>
      )}
    </>
  );
}
