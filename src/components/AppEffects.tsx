import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { useReminderSync } from '@/hooks/reminders/useReminderSync';
import { useSaveFailureToast } from '@/hooks/useSaveFailureToast';

/** Runs the effects that belong to the whole app and not to one screen. */
export function AppEffects() {
  useSaveFailureToast();
  useReminderSync();

  useEffect(() => {
    hideSplashScreen();
  }, []);

  return null;
}
