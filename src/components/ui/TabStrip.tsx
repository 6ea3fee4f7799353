import { ScrollView } from 'react-native';

import type { OptionGroupProps } from './SegmentedControl';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INDICATOR_CLASSES = { top: 'border-t-2', bottom: 'border-b-2' };

type TabStripProps<Value> = OptionGroupProps<Value> & {
  /** Use "top" for a switch at the foot of a card. */
  indicatorEdge?: keyof typeof INDICATOR_CLASSES;
};

export function TabStrip<Value>({
  label,
  options,
  value,
  onChange,
  indicatorEdge = 'bottom',
  className = '',
}: TabStripProps<Value>) {
  return (
    <ScrollView
      horizontal
      role="tablist"
      aria-label={label}
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      className={`shrink-0 grow-0 ${className}`}
      contentContainerClassName="grow"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            label={option.spokenLabel ?? option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-touch grow items-center justify-center px-1 ${INDICATOR_CLASSES[indicatorEdge]} ${isSelected ? 'border-link' : 'border-divider'}`}
          >
            <Text variant="caption" font="medium" color={isSelected ? 'foreground' : 'muted'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}
