export type SharedFile = {
  name: string;
  mimeType: 'application/json' | 'text/csv';
  text: string;
};

export type FileSharer = {
  /** Opens the system share sheet with `file`. */
  shareFile(file: SharedFile): Promise<void>;
  /** Removes the copies that `shareFile` wrote to the cache. */
  removeCachedFiles(): Promise<void>;
};
