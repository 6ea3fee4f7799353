import { View } from 'react-native';

import { Text } from './Text';

export function SectionHeader({ title, detail }: { title: string; detail?: string }) {
  return (
    <View className="flex-row items-center justify-between gap-3">
      <Text role="heading" variant="heading" className="shrink">
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}
