const KILOBYTE = 1e3;
export const MEGABYTE = 1e6;
const GIGABYTE = 1e9;

const LOW_STORAGE_BYTES = 500 * MEGABYTE;
export const MIN_RECORDING_BYTES = 100 * MEGABYTE;

export type StorageLevel = 'ok' | 'low' | 'full';

export function getStorageLevel(freeBytes: number): StorageLevel {
  if (freeBytes < MIN_RECORDING_BYTES) return 'full';
  return freeBytes < LOW_STORAGE_BYTES ? 'low' : 'ok';
}

/** Uses decimal units, as both phone systems do, and rounds down so 99.9 MB never reads 100 MB. */
export function formatBytes(byteCount: number): string {
  if (byteCount >= GIGABYTE) return `${Math.floor((byteCount * 10) / GIGABYTE) / 10} GB`;
  if (byteCount >= MEGABYTE || byteCount === 0) return `${Math.floor(byteCount / MEGABYTE)} MB`;
  return `${Math.max(1, Math.floor(byteCount / KILOBYTE))} KB`;
}
