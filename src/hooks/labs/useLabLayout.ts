import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/contexts/ThemeContext';
import { calculateLabLayout } from '@/domain/labs/calculateLabLayout';

export function useLabLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { textScale } = useTheme();
  return calculateLabLayout({
    width,
    height: height - insets.top - insets.bottom,
    textScale: textScale * fontScale,
  });
}
