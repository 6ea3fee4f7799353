import { useAppStore } from '@/contexts/StoreContext';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';

import { TabNavigator } from './TabNavigator';

export function RootNavigator() {
  const isOnboarded = useAppStore((state) => state.settings.onboarded);
  return isOnboarded ? <TabNavigator /> : <OnboardingScreen />;
}
