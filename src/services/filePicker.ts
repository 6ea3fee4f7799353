export type PickedFile = {
  name: string;
  sizeInBytes: number;
  /** Separate from picking, so that an oversized file is never loaded into memory. */
  readText(): Promise<string>;
};

export type FilePicker = {
  /** Resolves to null when the picker is canceled. */
  pickFile(): Promise<PickedFile | null>;
  /** Removes the copies that `pickFile` made, after which a PickedFile cannot be read. */
  removeCachedFiles(): Promise<void>;
};
