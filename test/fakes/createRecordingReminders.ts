import type { ReminderPermission, Reminders, TimeOfDay } from '@/services/reminders';

type RecordingReminders = Reminders & {
  permission: ReminderPermission;
  /** The answer to the system prompt, which shows only while `permission` is undetermined. */
  promptResponse: ReminderPermission;
  scheduledTime: TimeOfDay | null;
  /** Names of the methods with a side effect, in call order. */
  calls: Exclude<keyof Reminders, 'getPermission'>[];
};

export function createRecordingReminders(): RecordingReminders {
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
    async openSystemSettings() {
      reminders.calls.push('openSystemSettings');
    },
  };
  return reminders;
}
