import { MathView } from '@/components/math/MathView';
import { isFormula, type SolverModel } from '@/domain/problems/problem';
import { printFormula } from '@/domain/solver/printFormula';

import { SelectionCard } from './SelectionCard';
import { SituationDetails } from './SituationDetails';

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
        <SituationDetails key={model.id} equationSet={model} />
      )}
    </SelectionCard>
  );
}
