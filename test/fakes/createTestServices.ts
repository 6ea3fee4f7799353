import type { Services } from '@/services/services';

import { unavailableAdSlot } from '../../dev/unavailableAdSlot';
import { createFakeFilePicker } from './createFakeFilePicker';
import { createFixedClock } from './createFixedClock';
import { createMemoryStorage } from './createMemoryStorage';
import { createRecordingClipboard } from './createRecordingClipboard';
import { createRecordingFileSharer } from './createRecordingFileSharer';
import { createRecordingReminders } from './createRecordingReminders';

function createFakes() {
  return {
    storage: createMemoryStorage(),
    reminders: createRecordingReminders(),
    adSlot: unavailableAdSlot,
    fileSharer: createRecordingFileSharer(),
    filePicker: createFakeFilePicker(),
    clipboard: createRecordingClipboard(),
    clock: createFixedClock(),
  } satisfies Services;
}

export type TestServices = ReturnType<typeof createFakes>;

export function createTestServices(overrides: Partial<TestServices> = {}): TestServices {
  return { ...createFakes(), ...overrides };
}
