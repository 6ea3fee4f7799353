import type { ReminderPermission, Reminders, TimeOfDay } from '@/services/reminders';

type RecordingReminders = Reminders & {
  permission: ReminderPermission;
  /** The answer to the system prompt, which shows only while `permission` is undetermined. */
  promptResponse: ReminderPermission;
  scheduledTime: TimeOfDay | null;
  /** Names of the methods with a side effect, in call order. */
  calls: Exclude<keyof Reminders, 'getPermission' | 'subscribeToPress'>[];
  /** Without a subscriber, the press launches the app and goes to the first one. */
  pressNotification(): void;
};

export function createRecordingReminders(): RecordingReminders {
  const pressListeners = new Set<() => void>();
  let hasPendingPress = false;
  const reminders: RecordingReminders = {
    permission: 'undetermined',
    promptResponse: 'granted',
    scheduledTime: null,
    calls: [],
    getPermission: async () => reminders.permission,
    async requestPermission() {
      reminders.calls.push('requestPermission');
      if (reminders.permission === 'undetermined') reminders.permission = reminders.promptResponse;
      return reminders.permission;
    },
    async scheduleDaily(time) {
      reminders.calls.push('scheduleDaily');
      reminders.scheduledTime = time;
    },
    async cancelDaily() {
      reminders.calls.push('cancelDaily');
      reminders.scheduledTime = null;
    },
    subscribeToPress(listener) {
      pressListeners.add(listener);
      if (hasPendingPress) reminders.pressNotification();
      return () => pressListeners.delete(listener);
    },
    pressNotification() {
      hasPendingPress = pressListeners.size === 0;
      pressListeners.forEach((listener) => listener());
    },
    async openSystemSettings() {
      reminders.calls.push('openSystemSettings');
    },
  };
  return reminders;
}
