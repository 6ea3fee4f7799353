import { deviceClipboard } from '@/services/device/deviceClipboard';
import { deviceClock } from '@/services/device/deviceClock';
import { deviceStorage } from '@/services/device/deviceStorage';
import type { Services } from '@/services/services';

import { createRecordingReminders } from '../test/fakes/createRecordingReminders';
import { browserFilePicker } from './browser/browserFilePicker';
import { browserFileSharer } from './browser/browserFileSharer';

/** No notification is delivered. The URL parameter `notifications=denied` denies the permission. */
export function createBrowserServices(): Omit<Services, 'adSlot'> {
  const isDenied = new URLSearchParams(window.location.search).get('notifications') === 'denied';
  const reminders = createRecordingReminders();
  reminders.permission = isDenied ? 'denied' : 'granted';

  return {
    storage: deviceStorage,
    reminders,
    fileSharer: browserFileSharer,
    filePicker: browserFilePicker,
    clipboard: deviceClipboard,
    clock: deviceClock,
  };
}
