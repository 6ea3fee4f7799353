import type { TimeOfDay } from '@/services/reminders';

export const HOURS_PER_PERIOD = 12;

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `reminderTime` is 'HH:mm', as validated by the Settings schema. */
export function parseReminderTime(reminderTime: string): TimeOfDay {
  const [hour, minute] = reminderTime.split(':').map(Number);
  return { hour, minute };
}

export function serializeReminderTime({ hour, minute }: TimeOfDay): string {
  return `${padTwoDigits(hour)}:${padTwoDigits(minute)}`;
}

/** Returns the time on the 12-hour clock, such as '6:05 PM'. */
export function formatTimeOfDay({ hour, minute }: TimeOfDay): string {
  const period = hour < HOURS_PER_PERIOD ? 'AM' : 'PM';
  return `${hour % HOURS_PER_PERIOD || HOURS_PER_PERIOD}:${padTwoDigits(minute)} ${period}`;
}
