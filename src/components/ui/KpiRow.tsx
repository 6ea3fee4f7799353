import { View } from 'react-native';

import { Text } from './Text';

export type Kpi = { label: string; value: string; spokenValue?: string };

export function KpiRow({ items, isCompact = false }: { items: Kpi[]; isCompact?: boolean }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {items.map(({ label, value, spokenValue = value }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${spokenValue}`}
          className="grow items-center"
        >
          <Text variant={isCompact ? 'caption' : 'subtitle'} font={isCompact ? 'semibold' : 'bold'}>
            {value}
          </Text>
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
