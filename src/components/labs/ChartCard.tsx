import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

interface ChartCardProps {
  title: string;
  /** Shown beside the title where it fits, so that the whole chart stays in view. */
  detail: ReactNode;
  children: ReactNode;
}

export function ChartCard({ title, detail, children }: ChartCardProps) {
  return (
    <View className="rounded-card border border-divider px-4 pt-2.5">
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text role="heading" variant="caption" font="semibold">
          {title}
        </Text>
        {detail}
      </View>
      {children}
    </View>
  );
}
