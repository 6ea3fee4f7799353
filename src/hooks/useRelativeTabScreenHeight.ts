import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTotalTextScale } from './useTotalTextScale';

/** The points between the status bar and the tab bar with its ad, divided by the text scale. */
export function useRelativeTabScreenHeight(): number {
  const { height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  return (height - top - useBottomTabBarHeight()) / useTotalTextScale();
}
