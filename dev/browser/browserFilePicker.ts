import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from '@/services/filePicker';

/** Reads the DOM File, because expo-file-system has no browser version. */
export const browserFilePicker: FilePicker = {
  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0].file;
    return file ? { name: file.name, sizeInBytes: file.size, readText: () => file.text() } : null;
  },
  removeCachedFiles: () => Promise.resolve(),
};
