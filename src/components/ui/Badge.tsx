import { View } from 'react-native';

import type { ColorToken } from '@/theme/colors';

import { Text } from './Text';

export function Badge({ label, color = 'muted' }: { label: string; color?: ColorToken }) {
  return (
    <View className="max-w-full self-start rounded-xl bg-panel px-2.5 py-0.5">
      <Text variant="footnote" color={color}>
        {label}
      </Text>
    </View>
  );
}
