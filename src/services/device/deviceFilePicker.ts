import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker } from '../filePicker';
import { removeCacheDirectory } from './removeCacheDirectory';

/** The cache subdirectory that copyToCacheDirectory writes to, on both platforms. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

export const deviceFilePicker: FilePicker = {
  async pickFile() {
    // No MIME filter: mail and chat apps often save JSON as application/octet-stream.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (result.canceled) return null;

    const [asset] = result.assets;
    const file = new File(asset.uri);
    // On Android, asset.size is what the provider reports, which can be missing or stale.
    return { name: asset.name, sizeInBytes: file.size, readText: () => file.text() };
  },
  removeCachedFiles: () => removeCacheDirectory(PICKER_DIRECTORY_NAME),
};
