import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharer, SharedFile } from '../fileSharer';
import { removeCacheDirectory } from './removeCacheDirectory';

const EXPORT_DIRECTORY_NAME = 'exports';

const UNIFORM_TYPE_IDENTIFIERS: Record<SharedFile['mimeType'], string> = {
  'application/json': 'public.json',
  'text/csv': 'public.comma-separated-values-text',
};

export const deviceFileSharer: FileSharer = {
  async shareFile({ name, mimeType, text }) {
    // The file outlives this call, because the receiving app may read it after the sheet closes.
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] });
  },
  removeCachedFiles: () => removeCacheDirectory(EXPORT_DIRECTORY_NAME),
};
