import type { FileSharer } from '@/services/fileSharer';

/** Downloads the file in place of opening a share sheet. */
export const browserFileSharer: FileSharer = {
  async shareFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  removeCachedFiles: () => Promise.resolve(),
};
