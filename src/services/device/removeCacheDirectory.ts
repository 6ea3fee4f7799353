import { Directory, Paths } from 'expo-file-system';

/** Removes the subdirectory `name` of the app's cache with its contents, if it exists. */
export async function removeCacheDirectory(name: string): Promise<void> {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}
