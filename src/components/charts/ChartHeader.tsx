import { View } from 'react-native';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';

/** `summary` states in words what the chart shows. */
export function ChartHeader({ title, summary }: { title: string; summary: string }) {
  return (
    <View>
      <SectionHeader title={title} />
      <Text variant="caption" color="muted">
        {summary}
      </Text>
    </View>
  );
}
