import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { MathView } from '@/components/math/MathView';
import { RichText } from '@/components/math/RichText';
import { QuantityField } from '@/components/quantity/QuantityField';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { printVariable } from '@/domain/expression/printSymbol';
import type { Problem } from '@/domain/problems/problem';
import { printIntermediate } from '@/domain/solver/worked/printQuantity';
import { commonValues } from '@/domain/units/commonValues';
import {
  parseQuantity,
  type ParsedQuantity,
  type QuantityInput,
} from '@/domain/units/parseQuantity';
import { MIN_SIG_FIGS } from '@/domain/units/significantFigures';
import type { Variable } from '@/domain/units/variable';

import { CommonValuePicker } from './CommonValuePicker';
import { UnknownField } from './UnknownField';

type VariableRowProps = {
  variable: Variable;
  control: Control<Problem>;
  isUnknown: boolean;
  onEdit: (symbol: string) => void;
  onMarkUnknown: (symbol: string) => void;
};

function SiValue({ quantity, siUnit }: { quantity: ParsedQuantity; siUnit: string }) {
  if (quantity.unitId === siUnit) return null;
  const { plain, speech } = printIntermediate(
    quantity.siValue,
    siUnit,
    quantity.sigFigs ?? MIN_SIG_FIGS,
  );
  return (
    <RichText variant="caption" color="muted" aria-label={`equals ${speech}`}>
      {plain}
    </RichText>
  );
}

export function VariableRow({
  variable,
  control,
  isUnknown,
  onEdit,
  onMarkUnknown,
}: VariableRowProps) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: `inputs.${variable.symbol}` });
  const quantity = parseQuantity(value, variable);
  const symbol = printVariable(variable);

  function changeInput(input: QuantityInput) {
    onChange(input);
    onEdit(variable.symbol);
  }

  const findButton = (
    <Touchable
      role="radio"
      label={`Find ${variable.name}`}
      aria-checked={isUnknown}
      onPress={() => onMarkUnknown(variable.symbol)}
      className={`min-w-button items-center justify-center rounded-field px-3 ${isUnknown ? 'bg-brand' : 'bg-panel'}`}
    >
      <Text variant="caption" font="medium" color={isUnknown ? 'onBrand' : 'muted'}>
        Find
      </Text>
    </Touchable>
  );

  const accessory = variable.commonValues ? (
    <CommonValuePicker
      variable={variable}
      options={commonValues[variable.commonValues]}
      value={value}
      onChange={changeInput}
    />
  ) : (
    quantity.ok && <SiValue quantity={quantity} siUnit={variable.siUnit} />
  );

  return (
    <View className="gap-1.5">
      <View className="min-h-6 flex-row items-center gap-2">
        <MathView tex={symbol.tex} label={symbol.speech} fontSize={19} />
        <RichText className="flex-1">{variable.name}</RichText>
        {!isUnknown && accessory}
      </View>
      {isUnknown ? (
        <View className="flex-row gap-2">
          <UnknownField variable={variable} control={control} />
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
      {!isUnknown && value.sigFigs !== undefined && (
        <Text variant="caption" color="muted">
          {`Carried over unrounded. It counts as ${value.sigFigs} significant figures.`}
        </Text>
      )}
    </View>
  );
}
