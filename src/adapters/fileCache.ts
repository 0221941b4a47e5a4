import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

const EXPORT_DIRECTORY_NAME = 'exports';
/** Where expo-image-picker and expo-image-manipulator write their results. */
const PHOTO_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

/**
 * Returns an empty directory for a file to share. That file stays until the next call, because on
 * Android the receiving app reads it after the share sheet has closed.
 */
export function resetExportDirectory(): Directory {
  deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create();
  return directory;
}

export async function clearFileCache(): Promise<void> {
  [EXPORT_DIRECTORY_NAME, ...PHOTO_DIRECTORY_NAMES].forEach(deleteCacheDirectory);
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}
