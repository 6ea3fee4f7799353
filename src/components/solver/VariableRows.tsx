import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { isFormula, type SolverModel } from '@/domain/problems/problem';
import type { SolverForm } from '@/hooks/solver/useSolverForm';

import { FormulaConstants } from './FormulaConstants';
import { UnknownPicker } from './UnknownPicker';
import { VariableRow } from './VariableRow';

export function VariableRows({ model, form }: { model: SolverModel; form: SolverForm }) {
  const unknown = useWatch({ control: form.control, name: 'unknown' });
  return (
    <View className="gap-block">
      {!isFormula(model) && (
        <>
          <UnknownPicker variables={model.variables} value={unknown} onChange={form.markUnknown} />
          <Text color="muted">Fill in what you know. Leave the rest blank.</Text>
        </>
      )}
      {model.variables.map((variable) => (
        <VariableRow
          key={variable.symbol}
          variable={variable}
          form={form}
          isUnknown={variable.symbol === unknown}
        />
      ))}
      {isFormula(model) && <FormulaConstants formula={model} />}
    </View>
  );
}
