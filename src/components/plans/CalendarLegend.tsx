import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

import { DAY_STYLES } from './dayStyles';

export function CalendarLegend() {
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-2.5 gap-y-1">
      {Object.values(DAY_STYLES)
        .filter(({ label }) => label !== '')
        .map(({ label, className }) => (
          <View key={label} className="flex-row items-center gap-1">
            <View className={`h-3 w-3 rounded ${className}`} />
            <Text variant="footnote" font="regular" color="muted">
              {label}
            </Text>
          </View>
        ))}
    </View>
  );
}
