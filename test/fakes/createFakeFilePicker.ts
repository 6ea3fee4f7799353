import type { FilePicker, PickedFile } from '@/services/filePicker';

export type FakeFilePicker = FilePicker & {
  /** Sets the file that `pickFile` returns. Until then the picker is canceled. */
  setFile(text: string, overrides?: Partial<PickedFile>): void;
};

export function createFakeFilePicker(): FakeFilePicker {
  let file: PickedFile | null = null;
  return {
    pickFile: async () => file,
    setFile(text, overrides) {
      file = {
        name: 'fulcrum-export.json',
        sizeInBytes: Buffer.byteLength(text),
        readText: async () => text,
        ...overrides,
      };
    },
  };
}
