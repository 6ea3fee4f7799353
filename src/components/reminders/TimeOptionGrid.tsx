import { View } from 'react-native';

import type { OptionGroupProps } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

/** Twelve hours or minutes in two rows. */
export function TimeOptionGrid({ label, options, value, onChange }: OptionGroupProps<number>) {
  const columnCount = options.length / 2;
  const rows = [options.slice(0, columnCount), options.slice(columnCount)];

  return (
    <View role="radiogroup" aria-label={label}>
      <Text variant="caption" color="muted" className="mb-1">
        {label}
      </Text>
      {rows.map((row) => (
        <View key={row[0].value} className="-mx-0.5 flex-row">
          {row.map((option) => {
            const isSelected = option.value === value;
            return (
              <Touchable
                key={option.value}
                role="radio"
                label={option.spokenLabel ?? option.label}
                aria-checked={isSelected}
                onPress={() => onChange(option.value)}
                className="flex-1 p-0.5"
              >
                <View
                  className={`min-h-touch items-center justify-center rounded-field ${isSelected ? 'bg-brand' : 'bg-panel'}`}
                >
                  <Text
                    font="medium"
                    color={isSelected ? 'onBrand' : 'foreground'}
                    numberOfLines={1}
                    adjustsFontSizeToFit
                  >
                    {option.label}
                  </Text>
                </View>
              </Touchable>
            );
          })}
        </View>
      ))}
    </View>
  );
}
