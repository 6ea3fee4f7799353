import type { PickedFile } from '@/services/filePicker';

export function buildPickedFile(text: string, overrides: Partial<PickedFile> = {}): PickedFile {
  return {
    name: 'fulcrum-export.json',
    sizeInBytes: Buffer.byteLength(text),
    readText: async () => text,
    ...overrides,
  };
}
