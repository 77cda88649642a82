import { Directory, type File, FileMode, Paths } from 'expo-file-system';

import { yieldToEventLoop } from '@/concurrency/yieldToEventLoop';
import type { ContentWriter } from '@/services/fileExchange';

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

/** The read is synchronous, so a loop of them would block progress updates and cancellation. */
export async function streamFileChunk(
  file: File,
  offset: number,
  byteCount: number,
): Promise<Uint8Array> {
  await yieldToEventLoop();
  return readFileChunk(file, offset, byteCount);
}

/** Leaves no file when writeContent rejects. */
export async function writeFile(file: File, writeContent: ContentWriter): Promise<void> {
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  try {
    await writeContent(async (chunk) => handle.writeBytes(chunk)).finally(() => handle.close());
  } catch (error) {
    deleteIfExists(file);
    throw error;
  }
}

export function getShareDirectory(): Directory {
  return new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
}

/** Removes the copies of videos and backups that an earlier launch left in the cache. */
export async function deleteTemporaryFiles(): Promise<void> {
  for (const name of TEMPORARY_DIRECTORY_NAMES) deleteIfExists(new Directory(Paths.cache, name));
}
