export type ReminderPermission = 'granted' | 'denied' | 'undetermined';

/** Local time on the 24-hour clock. */
export type TimeOfDay = { hour: number; minute: number };

export type Reminders = {
  getPermission(): Promise<ReminderPermission>;
  /** Shows the system prompt if the system still allows it. */
  requestPermission(): Promise<ReminderPermission>;
  /** Schedules the daily notification, replacing any earlier one. */
  scheduleDaily(time: TimeOfDay): Promise<void>;
  cancelDaily(): Promise<void>;
  /**
   * Calls `listener` when the notification is pressed, and at once if a press launched the app.
   * Returns the unsubscribe function.
   */
  subscribeToPress(listener: () => void): () => void;
  openSystemSettings(): Promise<void>;
};
