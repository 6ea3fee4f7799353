import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { useSaveFailureToast } from '@/hooks/useSaveFailureToast';

/** Runs the effects that belong to the whole app and not to one screen. */
export function AppEffects() {
  useSaveFailureToast();

  useEffect(() => {
    hideSplashScreen();
  }, []);

  return null;
}
