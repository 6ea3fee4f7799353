import { View } from 'react-native';

import { Text } from './Text';

export function Badge({ label }: { label: string }) {
  return (
    <View className="max-w-full self-start rounded-xl bg-panel px-2.5 py-0.5">
      <Text variant="footnote" color="muted">
        {label}
      </Text>
    </View>
  );
}
