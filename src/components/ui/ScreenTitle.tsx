import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

/** The large title of a tab's first screen. */
export function ScreenTitle({ title, trailing }: { title: string; trailing?: ReactNode }) {
  return (
    <View className="min-h-touch flex-row flex-wrap content-center items-center justify-between gap-x-3">
      <Text role="heading" variant="title">
        {title}
      </Text>
      {trailing}
    </View>
  );
}
