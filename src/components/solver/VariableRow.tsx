import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { MathView } from '@/components/math/MathView';
import { RichText } from '@/components/math/RichText';
import { QuantityField } from '@/components/quantity/QuantityField';
import { printVariable } from '@/domain/expression/printSymbol';
import { formatQuantity } from '@/domain/units/formatQuantity';
import { parseQuantity, type QuantityInput } from '@/domain/units/parseQuantity';
import type { Variable } from '@/domain/units/variable';
import type { SolverForm } from '@/hooks/solver/useSolverForm';

import { FindButton } from './FindButton';
import { UnknownField } from './UnknownField';
import { VariableAccessory } from './VariableAccessory';

type VariableRowProps = { variable: Variable; form: SolverForm; isUnknown: boolean };

export function VariableRow({ variable, form, isUnknown }: VariableRowProps) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: `inputs.${variable.symbol}` });
  const quantity = parseQuantity(value, variable);
  const symbol = printVariable(variable);

  function changeInput(input: QuantityInput) {
    onChange(input);
    form.handleInputEdit(variable.symbol);
  }

  const findButton = (
    <FindButton
      variableName={variable.name}
      isSelected={isUnknown}
      onPress={isUnknown ? form.submitProblem : () => form.markUnknown(variable.symbol)}
    />
  );

  return (
    <View className="gap-1.5">
      <View className="min-h-6 flex-row items-center gap-2">
        <MathView tex={symbol.tex} label={symbol.speech} fontSize={19} />
        <RichText className="flex-1">{variable.name}</RichText>
        {!isUnknown && (
          <VariableAccessory variable={variable} value={value} onChange={changeInput} />
        )}
      </View>
      {isUnknown ? (
        <View className="flex-row gap-2">
          <UnknownField variable={variable} control={form.control} onPress={form.editUnknown} />
          {findButton}
        </View>
      ) : (
        <QuantityField
          ref={ref}
          variable={variable}
          value={value}
          onChange={changeInput}
          error={fieldState.invalid && !quantity.ok ? quantity.error : null}
          trailing={findButton}
        />
      )}
      {!isUnknown && quantity.ok && value.sigFigs !== undefined && (
        <RichText variant="caption" color="muted">
          {`Carried over unrounded: ${formatQuantity(quantity.value, quantity.unitId, value.sigFigs)} to ${value.sigFigs} figures`}
        </RichText>
      )}
    </View>
  );
}
