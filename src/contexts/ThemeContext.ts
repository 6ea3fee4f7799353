import { createContext, useContext } from 'react';

import type { ColorScheme, Palette } from '@/theme/colors';

export type Theme = {
  scheme: ColorScheme;
  colors: Palette;
  /** 1, or LARGE_TEXT_SCALE. Excludes the system font scale. */
  textScale: number;
  /** True when the app's or the system's setting is on. */
  isReduceMotionEnabled: boolean;
};

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) throw new Error('useTheme requires a ThemeContext provider');
  return theme;
}
