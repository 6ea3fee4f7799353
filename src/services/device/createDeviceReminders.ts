import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { Reminders } from '../reminders';

const CHANNEL_ID = 'study-reminders';
/** Scheduling with an identifier that is already scheduled replaces that notification. */
const NOTIFICATION_ID = 'daily-reminder';

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Study reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function subscribeToPress(listener: () => void): () => void {
  function handleResponse() {
    // Otherwise a later subscriber would receive the same response again.
    Notifications.clearLastNotificationResponse();
    listener();
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  if (Notifications.getLastNotificationResponse()) handleResponse();
  return () => subscription.remove();
}

export function createDeviceReminders(): Reminders {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      return (await Notifications.getPermissionsAsync()).status;
    },
    async requestPermission() {
      // Android 13 and later show the prompt only once a channel exists.
      await createAndroidChannel();
      return (await Notifications.requestPermissionsAsync()).status;
    },
    async scheduleDaily({ hour, minute }) {
      await createAndroidChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: NOTIFICATION_ID,
        content: {
          title: 'Time for some physics',
          body: 'Today’s practice is ready when you are.',
          sound: true,
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DAILY,
          hour,
          minute,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancelDaily: () => Notifications.cancelScheduledNotificationAsync(NOTIFICATION_ID),
    subscribeToPress,
    openSystemSettings: () => Linking.openSettings(),
  };
}
