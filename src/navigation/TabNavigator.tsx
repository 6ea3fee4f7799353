import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';

import { LabsStack } from './LabsStack';
import { LearnStack } from './LearnStack';
import { MeStack } from './MeStack';
import { PracticeStack } from './PracticeStack';
import type { TabRoutes } from './routes';
import { SolverStack } from './SolverStack';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  const { reminders } = useServices();
  const { colors, scheme } = useTheme();
  const navigationRef = useNavigationContainerRef<TabRoutes>();

  useEffect(
    () => reminders.subscribeToPress(() => navigationRef.navigate('PracticeTab')),
    [reminders, navigationRef],
  );

  const navigationTheme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.canvas, card: colors.canvas },
  };

  // With inline requires, getComponent defers a screen's modules until it is first opened.
  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <Tab.Navigator
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tab.Screen name="LearnTab" getComponent={() => LearnStack} />
        <Tab.Screen name="SolverTab" getComponent={() => SolverStack} />
        <Tab.Screen name="LabsTab" getComponent={() => LabsStack} />
        <Tab.Screen name="PracticeTab" getComponent={() => PracticeStack} />
        <Tab.Screen name="MeTab" getComponent={() => MeStack} />
      </Tab.Navigator>
    </NavigationContainer>
  );
}
