import type { ChunkWriter, PickedFile } from '@/services/fileExchange';
import { throwIfCancelled, TransferError, type TransferOptions } from './transferError';

/** A file, or a part of one. */
export type ByteSource = Pick<PickedFile, 'byteCount' | 'readChunk'>;

export async function readChunk(
  source: ByteSource,
  offset: number,
  byteCount: number,
): Promise<Uint8Array> {
  try {
    return await source.readChunk(offset, Math.min(byteCount, source.byteCount - offset));
  } catch (error) {
    const message = `readChunk failed at offset ${offset}: ${error}`;
    throw new TransferError({ cause: 'unreadable' }, message, { cause: error });
  }
}

/** Awaits onChunk for each chunk of source. Only one is in memory. */
export async function forEachChunk(
  source: ByteSource,
  chunkBytes: number,
  onChunk: ChunkWriter,
  { onProgress, signal }: TransferOptions,
): Promise<void> {
  for (let offset = 0; offset < source.byteCount;) {
    throwIfCancelled(signal);
    const chunk = await readChunk(source, offset, chunkBytes);
    if (chunk.length === 0) {
      const message = `The file ends at offset ${offset}; expected ${source.byteCount} bytes.`;
      throw new TransferError({ cause: 'unreadable' }, message);
    }
    await onChunk(chunk);
    offset += chunk.length;
    onProgress?.(offset / source.byteCount);
  }
}
