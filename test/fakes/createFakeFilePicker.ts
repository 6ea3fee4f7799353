import type { FilePicker, PickedFile } from '@/services/filePicker';

import { buildPickedFile } from '../builders/buildPickedFile';

type FakeFilePicker = FilePicker & {
  cachedFileNames: Set<string>;
  /** Sets the file that `pickFile` returns. Until then the picker is canceled. */
  setFile(text: string, overrides?: Partial<PickedFile>): void;
};

export function createFakeFilePicker(): FakeFilePicker {
  let file: PickedFile | null = null;
  const cachedFileNames = new Set<string>();
  return {
    cachedFileNames,
    async pickFile() {
      if (file) cachedFileNames.add(file.name);
      return file;
    },
    removeCachedFiles: async () => cachedFileNames.clear(),
    setFile(text, overrides) {
      file = buildPickedFile(text, overrides);
    },
  };
}
