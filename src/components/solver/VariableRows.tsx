import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { RichText } from '@/components/math/RichText';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { isFormula, type SolverModel } from '@/domain/problems/problem';
import type { SolverForm } from '@/hooks/solver/useSolverForm';

import { UnknownPicker } from './UnknownPicker';
import { VariableRow } from './VariableRow';

type VariableRowsProps = {
  model: SolverModel;
  form: Pick<SolverForm, 'control' | 'isExample' | 'handleInputEdit' | 'markUnknown'>;
};

export function VariableRows({ model, form }: VariableRowsProps) {
  const unknown = useWatch({ control: form.control, name: 'unknown' });
  return (
    <View className="gap-block">
      {form.isExample && (
        <Notice tone="info" icon="bulb">
          <RichText>{model.example.situation}</RichText>
        </Notice>
      )}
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
          control={form.control}
          isUnknown={variable.symbol === unknown}
          onEdit={form.handleInputEdit}
          onMarkUnknown={form.markUnknown}
        />
      ))}
    </View>
  );
}
