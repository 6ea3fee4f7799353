import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

export type OptionGroupProps<Value> = {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string; spokenLabel?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
};

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  className = '',
}: OptionGroupProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row rounded-button bg-panel px-1 ${className}`}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.spokenLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-touch min-w-touch shrink grow py-1"
          >
            <View
              className={`grow justify-center rounded-xl px-2 py-1 ${isSelected ? 'bg-brand' : 'bg-transparent'}`}
            >
              <Text
                variant="caption"
                font="semibold"
                color={isSelected ? 'onBrand' : 'muted'}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
