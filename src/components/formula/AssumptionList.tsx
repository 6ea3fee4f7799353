import { View } from 'react-native';

import { RichText } from '@/components/math/RichText';
import { Text } from '@/components/ui/Text';

export function AssumptionList({ items }: { items: readonly string[] }) {
  return (
    <View className="gap-0.5">
      {items.map((item) => (
        <View key={item} className="flex-row gap-2">
          <Text aria-hidden variant="caption" color="muted">
            •
          </Text>
          <RichText variant="caption" color="muted" className="flex-1">
            {item}
          </RichText>
        </View>
      ))}
    </View>
  );
}
