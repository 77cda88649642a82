import type { PickedFile } from '@/services/fileExchange';
import { BackupError, throwIfCancelled, type TransferOptions } from './backupError';
import { MAX_RECORD_BYTES } from './backupFormat';

const CHUNK_BYTES = 256 * 1024;
const LINE_FEED = 0x0a;

export function readChunk(
  file: PickedFile,
  offset: number,
  byteCount: number,
): Promise<Uint8Array> {
  return file.readChunk(offset, byteCount).catch((error: unknown) => {
    throw new BackupError(
      { cause: 'unreadable' },
      `readChunk failed at offset ${offset}: ${error}`,
      { cause: error },
    );
  });
}

function joinBytes(parts: Uint8Array[], byteCount: number): Uint8Array {
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** Awaits onLine for each line with its line feed. Only one line and one chunk are in memory. */
export async function readLines(
  file: PickedFile,
  onLine: (line: Uint8Array) => Promise<void>,
  { onProgress, signal }: TransferOptions,
): Promise<void> {
  let parts: Uint8Array[] = [];
  let lineByteCount = 0;
  for (let offset = 0; offset < file.byteCount;) {
    throwIfCancelled(signal);
    const chunk = await readChunk(file, offset, Math.min(CHUNK_BYTES, file.byteCount - offset));
    if (chunk.length === 0) break;
    offset += chunk.length;
    for (let startIndex = 0; startIndex < chunk.length;) {
      const lineFeedIndex = chunk.indexOf(LINE_FEED, startIndex);
      const endIndex = lineFeedIndex < 0 ? chunk.length : lineFeedIndex + 1;
      parts.push(chunk.subarray(startIndex, endIndex));
      lineByteCount += endIndex - startIndex;
      startIndex = endIndex;
      if (lineByteCount > MAX_RECORD_BYTES) {
        throw new BackupError(
          { cause: 'recordTooLarge' },
          `lineByteCount is ${lineByteCount}; expected at most ${MAX_RECORD_BYTES}.`,
        );
      }
      if (lineFeedIndex < 0) break;
      await onLine(joinBytes(parts, lineByteCount));
      parts = [];
      lineByteCount = 0;
    }
    onProgress?.(offset / file.byteCount);
  }
  if (lineByteCount > 0)
    throw new BackupError(
      { cause: 'damaged' },
      `lineByteCount is ${lineByteCount} at the end of the file; expected a line feed.`,
    );
}
