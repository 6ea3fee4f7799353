import { createDeviceReminders } from './device/createDeviceReminders';
import { deviceClipboard } from './device/deviceClipboard';
import { deviceClock } from './device/deviceClock';
import { deviceFilePicker } from './device/deviceFilePicker';
import { deviceFileSharer } from './device/deviceFileSharer';
import { deviceStorage } from './device/deviceStorage';
import type { Services } from './services';

/** The entry point adds `adSlot`, which renders UI and therefore belongs to components. */
export function createDeviceServices(): Omit<Services, 'adSlot'> {
  return {
    storage: deviceStorage,
    reminders: createDeviceReminders(),
    fileSharer: deviceFileSharer,
    filePicker: deviceFilePicker,
    clipboard: deviceClipboard,
    clock: deviceClock,
  };
}
