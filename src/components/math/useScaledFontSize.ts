import { useWindowDimensions } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

/** Applies large text and the system font scale, which SVG does not follow by itself. */
export function useScaledFontSize(fontSize: number): number {
  const { textScale } = useTheme();
  const { fontScale } = useWindowDimensions();
  return fontSize * textScale * fontScale;
}
