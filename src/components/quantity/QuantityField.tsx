import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RichText } from '@/components/math/RichText';
import { useScaledFontSize } from '@/components/math/useScaledFontSize';
import { Chip } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { TextInput, type TextInputProps } from '@/components/ui/TextInput';
import { describeDroppedSign } from '@/domain/solver/worked/describeDroppedSign';
import { findTypedUnitId, selectUnit } from '@/domain/units/editQuantityInput';
import { parseQuantity, type QuantityInput } from '@/domain/units/parseQuantity';
import type { QuantityError } from '@/domain/units/quantityError';
import type { Variable } from '@/domain/units/variable';
import { useQuantityKeyboard } from '@/hooks/quantity/useQuantityKeyboard';

import { UnitPicker } from './UnitPicker';

/** In points before text scaling. A unit that would leave the text less wraps below it. */
const MIN_INPUT_WIDTH = 72;

type QuantityFieldProps = Pick<TextInputProps, 'ref' | 'placeholder' | 'autoFocus'> & {
  variable: Variable;
  value: QuantityInput;
  onChange: (value: QuantityInput) => void;
  /** Names the input for a screen reader. The caller draws the visible label. */
  label?: string;
  /** Without this, text that does not parse gets its error once the field loses focus. */
  error?: Pick<QuantityError, 'message' | 'detail' | 'choices'> | null;
  hasWarning?: boolean;
  /** Drawn beside the frame. */
  trailing?: ReactNode;
  onSubmit?: () => void;
};

export function QuantityField({
  variable,
  value,
  onChange,
  label = variable.name,
  error,
  hasWarning = false,
  trailing,
  onSubmit,
  ...textInputProps
}: QuantityFieldProps) {
  // Edited text sets its own figure count, so a carried one is dropped.
  const changeText = (text: string) => onChange({ text, unitId: value.unitId });
  const { isFocused, inputProps } = useQuantityKeyboard(variable.symbol, value.text, changeText);
  const quantity = isFocused || value.text.trim() === '' ? null : parseQuantity(value, variable);
  const visibleError = error ?? (quantity && !quantity.ok ? quantity.error : null);
  const signNote = describeDroppedSign(value, variable);
  const minInputWidth = useScaledFontSize(MIN_INPUT_WIDTH);
  const neutralBorderClass = isFocused ? 'border-link' : 'border-outline';
  const validBorderClass = hasWarning ? 'border-yellow' : neutralBorderClass;

  return (
    <View className="gap-1.5">
      <View className="flex-row gap-2">
        <View
          className={`flex-1 flex-row flex-wrap items-center justify-end gap-x-2 rounded-field border py-px pl-4 pr-1.5 ${visibleError ? 'border-coral' : validBorderClass}`}
        >
          <View className="grow flex-row" style={{ width: minInputWidth }}>
            <TextInput
              {...textInputProps}
              {...inputProps}
              label={label}
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
              spellCheck={false}
              onSubmitEditing={() => onSubmit?.()}
            />
          </View>
          <UnitPicker
            label={`${label} unit`}
            unitIds={variable.allowedUnits}
            value={findTypedUnitId(value.text, variable) ?? value.unitId}
            onChange={(unitId) => onChange(selectUnit(value, unitId, variable))}
          />
        </View>
        {trailing}
      </View>
      {signNote ? (
        <RichText variant="caption" color="yellow">
          {signNote}
        </RichText>
      ) : null}
      <FieldError message={visibleError?.message} />
      {visibleError?.detail ? (
        <Text variant="caption" color="muted">
          {visibleError.detail}
        </Text>
      ) : null}
      {visibleError?.choices && (
        <View className="flex-row flex-wrap gap-2">
          {visibleError.choices.map((choice) => (
            <Chip key={choice.text} label={choice.label} onPress={() => changeText(choice.text)} />
          ))}
        </View>
      )}
    </View>
  );
}
