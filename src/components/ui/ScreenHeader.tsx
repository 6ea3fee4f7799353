import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppNavigation } from '@/hooks/useAppNavigation';

import { IconButton } from './IconButton';
import { Text } from './Text';

type ScreenHeaderProps = { title?: string; maxTitleLines?: number; trailing?: ReactNode };

/** The header of a pushed screen: Back, a centered title and at most one action. */
export function ScreenHeader({ title, maxTitleLines = 2, trailing }: ScreenHeaderProps) {
  const navigation = useAppNavigation();
  return (
    <View className="flex-row items-center justify-between gap-3">
      <IconButton icon="chevron-back" label="Go back" onPress={() => navigation.goBack()} />
      {title ? (
        <Text
          role="heading"
          variant="heading"
          numberOfLines={maxTitleLines}
          className="flex-1 text-center"
        >
          {title}
        </Text>
      ) : null}
      <View className="min-w-touch">{trailing}</View>
    </View>
  );
}
