import { MEGABYTE } from '@/domain/storage';
import type { ChunkWriter } from '@/services/fileExchange';
import type { StoredVideo, VideoStorage } from '@/services/video';
import { forEachChunk } from './byteSource';
import type { TransferOptions } from './transferError';

const VIDEO_CHUNK_BYTES = 2 * MEGABYTE;

export function copyVideo(
  videoStorage: VideoStorage,
  { fileName, byteCount }: StoredVideo,
  writeChunk: ChunkWriter,
  options: TransferOptions = {},
): Promise<void> {
  const readChunk = (offset: number, chunkBytes: number): Promise<Uint8Array> =>
    videoStorage.readVideoChunk(fileName, offset, chunkBytes);
  return forEachChunk({ byteCount, readChunk }, VIDEO_CHUNK_BYTES, writeChunk, options);
}
