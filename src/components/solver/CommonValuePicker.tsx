import { useState } from 'react';
import { View } from 'react-native';

import { OptionRow } from '@/components/quantity/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import { printQuantity } from '@/domain/solver/worked/printQuantity';
import type { CommonValue } from '@/domain/units/commonValues';
import { parseQuantity, type QuantityInput } from '@/domain/units/parseQuantity';
import { DEFAULT_SIG_FIGS } from '@/domain/units/significantFigures';
import type { Variable } from '@/domain/units/variable';
import { usePickerSheet } from '@/hooks/quantity/usePickerSheet';

import { FieldLink } from './FieldLink';

type CommonValuePickerProps = {
  variable: Variable;
  options: readonly CommonValue[];
  value: QuantityInput;
  onChange: (value: QuantityInput) => void;
};

const isSameInput = (first: QuantityInput, second: QuantityInput) =>
  first.text === second.text && first.unitId === second.unitId;

export function CommonValuePicker({ variable, options, value, onChange }: CommonValuePickerProps) {
  const { isOpen, openSheet, closeSheet } = usePickerSheet();
  // Two options can share a value, as Venus and Uranus share their gravity.
  const [pickedOptions, setPickedOptions] = useState<CommonValue[]>([]);
  const selectedOption = [...pickedOptions, ...options].find((option) =>
    isSameInput(option, value),
  );

  function renderOption(option: CommonValue) {
    const quantity = parseQuantity(option, variable);
    if (!quantity.ok) return null;
    const { plain, speech } = printQuantity(
      quantity.value,
      quantity.unitId,
      quantity.sigFigs ?? DEFAULT_SIG_FIGS,
    );
    return (
      <OptionRow
        key={option.label}
        title={option.label}
        detail={plain}
        label={`${option.label}, ${speech}`}
        isSelected={option === selectedOption}
        onPress={() => {
          closeSheet();
          setPickedOptions([option]);
          onChange({ text: option.text, unitId: option.unitId });
        }}
      />
    );
  }

  return (
    <>
      <FieldLink
        text={selectedOption?.label ?? 'Common values'}
        label={`Common values for ${variable.name}${selectedOption ? `: ${selectedOption.label}` : ''}`}
        onPress={openSheet}
      />
      <Sheet isOpen={isOpen} title={variable.name} onClose={closeSheet}>
        <View role="radiogroup" aria-label="Common values">
          {options.map(renderOption)}
        </View>
      </Sheet>
    </>
  );
}
