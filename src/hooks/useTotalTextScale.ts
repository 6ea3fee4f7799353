import { useWindowDimensions } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

/** The product of the large text setting and the system font scale. */
export function useTotalTextScale(): number {
  return useTheme().textScale * useWindowDimensions().fontScale;
}
