import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker } from '../filePicker';

export const deviceFilePicker: FilePicker = {
  async pickFile() {
    // No MIME filter: mail and chat apps often save JSON as application/octet-stream.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (result.canceled) return null;

    const [asset] = result.assets;
    const file = new File(asset.uri);
    return { name: asset.name, sizeInBytes: asset.size ?? file.size, readText: () => file.text() };
  },
};
