import { Directory, File, Paths } from 'expo-file-system';

/** The cache directory of the copies that are handed to the share sheet. */
export const SHARED_DIRECTORY_NAME = 'Shared';
/** The cache directories that Expo's camera, image and print modules write to. */
const MODULE_DIRECTORY_NAMES = ['Camera', 'ImageManipulator', 'ImagePicker', 'Print'];

export function ensureDirectory(directory: Directory): Directory {
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

/**
 * On Android, `File.write` ignores the count that `FileChannel.write` returns, so it truncates the
 * file without an error when storage fills up during the call.
 */
export function writeAllBytes(file: File, bytes: Uint8Array): void {
  file.write(bytes);
  if (file.size !== bytes.byteLength) {
    throw new Error(`ENOSPC: wrote ${file.size} of ${bytes.byteLength} bytes`);
  }
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Never throws: the work that used `entry` has succeeded, and the next launch tries again. */
export function deleteTemporaryEntry(entry: File | Directory): void {
  try {
    deleteIfExists(entry);
  } catch (error) {
    console.warn('Failed to delete a temporary file', error);
  }
}

export function deleteTemporaryFile(uri: string): void {
  deleteTemporaryEntry(new File(uri));
}

/** Deletes the unencrypted files that remain when the app is killed while printing or scanning. */
export function deleteModuleOutput(): void {
  for (const name of MODULE_DIRECTORY_NAMES) deleteTemporaryEntry(new Directory(Paths.cache, name));
}
