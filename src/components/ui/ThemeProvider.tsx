import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme } from 'nativewind';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useAppStore } from '@/contexts/StoreContext';
import { ThemeContext, type Theme } from '@/contexts/ThemeContext';
import { useSystemReduceMotion } from '@/hooks/useSystemReduceMotion';
import { PALETTES } from '@/theme/colors';
import { LARGE_TEXT_SCALE } from '@/theme/typography';

import { ThemeScope } from './ThemeScope';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const settings = useAppStore((state) => state.settings);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = settings.theme === 'system' ? systemScheme : settings.theme;
  const textScale = settings.largeText ? LARGE_TEXT_SCALE : 1;
  const isReduceMotionEnabled = useSystemReduceMotion() || settings.reduceMotion;

  const theme = useMemo<Theme>(
    () => ({ scheme, colors: PALETTES[scheme], textScale, isReduceMotionEnabled }),
    [scheme, textScale, isReduceMotionEnabled],
  );

  // System views, such as the share sheet and the text selection menu, follow the app's theme.
  useEffect(() => {
    colorScheme.set(settings.theme);
  }, [settings.theme]);

  // The native root view shows through during screen transitions.
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.canvas);
  }, [theme.colors.canvas]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeScope>{children}</ThemeScope>
    </ThemeContext>
  );
}
