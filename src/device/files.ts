import { Directory, type File, FileMode, Paths } from 'expo-file-system';

const SHARE_DIRECTORY_NAME = 'Share';
/** expo-image-picker, expo-document-picker and expo-image-manipulator write into the other three. */
const TEMPORARY_DIRECTORY_NAMES = [
  SHARE_DIRECTORY_NAME,
  'ImagePicker',
  'DocumentPicker',
  'ImageManipulator',
];

/** Returns a path for native modules that reject a file:// URL. */
export function getFilePath(file: File): string {
  return decodeURIComponent(file.uri.replace(/^file:\/\//, ''));
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function readFileChunk(file: File, offset: number, byteCount: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

export function getShareDirectory(): Directory {
  return new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
}

/** Removes the copies of videos and backups that an earlier launch left in the cache. */
export async function deleteTemporaryFiles(): Promise<void> {
  for (const name of TEMPORARY_DIRECTORY_NAMES) deleteIfExists(new Directory(Paths.cache, name));
}
