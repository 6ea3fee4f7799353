import { View } from 'react-native';

import { Diagram } from '@/components/diagrams/Diagram';
import { AssumptionList } from '@/components/formula/AssumptionList';
import { MathView } from '@/components/math/MathView';
import { RichText } from '@/components/math/RichText';
import { isFormula, type SolverModel } from '@/domain/problems/problem';
import type { EquationSet } from '@/domain/solver/equationSet';
import { printFormula } from '@/domain/solver/printFormula';

import { SelectionCard } from './SelectionCard';

function SituationDetails({ equationSet }: { equationSet: EquationSet }) {
  return (
    <View className="gap-2.5">
      <Diagram diagramId={equationSet.diagramId} />
      <RichText variant="caption">{equationSet.summary}</RichText>
      <AssumptionList items={equationSet.assumptions} />
    </View>
  );
}

export function ModelCard({ model, onChange }: { model: SolverModel; onChange: () => void }) {
  return (
    <SelectionCard
      title={model.name}
      noun={isFormula(model) ? 'formula' : 'situation'}
      onChange={onChange}
    >
      {isFormula(model) ? (
        <MathView tex={printFormula(model).tex} label={printFormula(model).speech} />
      ) : (
        <SituationDetails equationSet={model} />
      )}
    </SelectionCard>
  );
}
