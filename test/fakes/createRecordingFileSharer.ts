import type { FileSharer, SharedFile } from '@/services/fileSharer';

type RecordingFileSharer = FileSharer & {
  sharedFiles: SharedFile[];
  cachedFileNames: Set<string>;
};

export function createRecordingFileSharer(): RecordingFileSharer {
  const sharedFiles: SharedFile[] = [];
  const cachedFileNames = new Set<string>();
  return {
    sharedFiles,
    cachedFileNames,
    async shareFile(file) {
      sharedFiles.push(file);
      cachedFileNames.add(file.name);
    },
    removeCachedFiles: async () => cachedFileNames.clear(),
  };
}
