import type { FileSharer, SharedFile } from '@/services/fileSharer';

export type RecordingFileSharer = FileSharer & { sharedFiles: SharedFile[] };

export function createRecordingFileSharer(): RecordingFileSharer {
  const sharedFiles: SharedFile[] = [];
  return {
    sharedFiles,
    async shareFile(file) {
      sharedFiles.push(file);
    },
  };
}
