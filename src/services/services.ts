import type { AdSlot } from './adSlot';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { FilePicker } from './filePicker';
import type { FileSharer } from './fileSharer';
import type { KeyValueStorage } from './keyValueStorage';
import type { Reminders } from './reminders';

export type Services = {
  storage: KeyValueStorage;
  reminders: Reminders;
  adSlot: AdSlot;
  fileSharer: FileSharer;
  filePicker: FilePicker;
  clipboard: Clipboard;
  clock: Clock;
};
