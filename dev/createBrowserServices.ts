import { deviceClipboard } from '@/services/device/deviceClipboard';
import { deviceClock } from '@/services/device/deviceClock';
import { deviceStorage } from '@/services/device/deviceStorage';
import type { ReminderPermission } from '@/services/reminders';
import type { Services } from '@/services/services';

import { createRecordingReminders } from '../test/fakes/createRecordingReminders';
import { browserFilePicker } from './browser/browserFilePicker';
import { browserFileSharer } from './browser/browserFileSharer';

/** Reminders are recorded and never delivered. */
export function createBrowserServices(
  reminderPermission: ReminderPermission = 'granted',
): Omit<Services, 'adSlot'> {
  const reminders = createRecordingReminders();
  reminders.permission = reminderPermission;

  return {
    storage: deviceStorage,
    reminders,
    fileSharer: browserFileSharer,
    filePicker: browserFilePicker,
    clipboard: deviceClipboard,
    clock: deviceClock,
  };
}
