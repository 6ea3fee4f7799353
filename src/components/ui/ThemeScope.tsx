import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { createThemeVariables } from '@/theme/createThemeVariables';

/** Defines the token variables for one window: the app's root or a modal. */
export function ThemeScope({ children }: { children: ReactNode }) {
  const { colors, textScale } = useTheme();
  const variables = useMemo(() => createThemeVariables(colors, textScale), [colors, textScale]);
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}
