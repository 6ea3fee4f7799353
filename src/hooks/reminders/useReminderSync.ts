import { useEffect, useRef } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useStoreApi } from '@/contexts/StoreContext';
import { useToast } from '@/contexts/ToastContext';
import { parseReminderTime } from '@/domain/reminders/reminderTime';
import { subscribeToForeground } from '@/services/subscribeToForeground';

/**
 * Keeps one daily notification scheduled while a reminder time is set and permission is granted,
 * and none otherwise. It is the only caller of `scheduleDaily` and `cancelDaily`; mount it once.
 */
export function useReminderSync(): void {
  const { reminders } = useServices();
  const store = useStoreApi();
  const { showToast } = useToast();
  // Runs are serialized, so that a slow schedule call cannot finish after a later cancel call.
  const lastRun = useRef(Promise.resolve());

  useEffect(() => {
    let appliedPermission = store.getState().reminderPermission;

    async function applyReminder() {
      appliedPermission = await reminders.getPermission();
      const { settings, setReminderPermission } = store.getState();
      setReminderPermission(appliedPermission);
      if (settings.reminderTime && appliedPermission === 'granted') {
        await reminders.scheduleDaily(parseReminderTime(settings.reminderTime));
      } else {
        await reminders.cancelDaily();
      }
    }

    function enqueueRun() {
      lastRun.current = lastRun.current.then(applyReminder).catch(() => {
        if (store.getState().settings.reminderTime === null) return;
        showToast({ message: 'Couldn’t set the reminder', tone: 'error' });
      });
    }

    enqueueRun();
    // The permission or the time zone may have changed while the app was in the background.
    const unsubscribeFromForeground = subscribeToForeground(enqueueRun);
    const unsubscribeFromStore = store.subscribe((state, previous) => {
      const hasNewTime = state.settings.reminderTime !== previous.settings.reminderTime;
      const hasNewPermission =
        state.reminderPermission !== previous.reminderPermission &&
        state.reminderPermission !== appliedPermission;
      if (hasNewTime || hasNewPermission) enqueueRun();
    });
    return () => {
      unsubscribeFromForeground();
      unsubscribeFromStore();
    };
  }, [reminders, store, showToast]);
}
