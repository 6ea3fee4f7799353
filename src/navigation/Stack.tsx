import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { useTheme } from '@/contexts/ThemeContext';

import type { StackRoutes } from './routes';

const { Navigator, Screen } = createNativeStackNavigator<StackRoutes>();

export const StackScreen = Screen;

/** The stack inside a tab. Its first child is the tab's first screen. */
export function Stack({ children }: { children: ReactNode }) {
  const { isReduceMotionEnabled } = useTheme();
  return (
    <Navigator
      screenOptions={{ headerShown: false, animation: isReduceMotionEnabled ? 'none' : 'default' }}
    >
      {children}
    </Navigator>
  );
}
