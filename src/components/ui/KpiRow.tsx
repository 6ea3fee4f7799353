import { View, type DimensionValue } from 'react-native';

import type { TextVariant } from '@/theme/typography';

import { Text } from './Text';

type Kpi = { label: string; value: string; spokenValue?: string; minWidth?: DimensionValue };

type KpiRowProps = { items: Kpi[]; isCompact?: boolean; valueVariant?: TextVariant };

export function KpiRow({
  items,
  isCompact = false,
  valueVariant = isCompact ? 'footnote' : 'subtitle',
}: KpiRowProps) {
  return (
    <View className={`flex-row flex-wrap ${isCompact ? 'gap-1' : 'gap-2'}`}>
      {items.map(({ label, value, spokenValue = value, minWidth }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${spokenValue}`}
          className="grow items-center"
          style={{ minWidth }}
        >
          <Text variant={valueVariant} font={isCompact ? 'semibold' : 'bold'}>
            {value}
          </Text>
          <Text variant={isCompact ? 'footnote' : 'caption'} font="regular" color="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
