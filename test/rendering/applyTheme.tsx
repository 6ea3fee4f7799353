import type { ReactNode } from 'react';

import { type Theme, ThemeContext } from '@/contexts/ThemeContext';
import { PALETTES } from '@/theme/colors';

export function applyTheme(children: ReactNode, overrides: Partial<Theme> = {}) {
  const theme: Theme = {
    scheme: 'dark',
    colors: PALETTES.dark,
    textScale: 1,
    isReduceMotionEnabled: false,
    ...overrides,
  };
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
