import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTotalTextScale } from './useTotalTextScale';

/** The height of the safe area in points, divided by the text scale. */
export function useRelativeSafeAreaHeight(): number {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return (height - top - bottom) / useTotalTextScale();
}
