import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { calculateLabLayout } from '@/domain/labs/calculateLabLayout';
import { useTotalTextScale } from '@/hooks/useTotalTextScale';

export function useLabLayout() {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const textScale = useTotalTextScale();
  return calculateLabLayout({
    width,
    height: height - insets.top - insets.bottom,
    textScale,
  });
}
