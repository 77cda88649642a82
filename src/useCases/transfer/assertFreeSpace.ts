import { MEGABYTE } from '@/domain/storage';
import type { Services } from '@/services/services';
import { TransferError } from './transferError';

const RESERVE_BYTES = 20 * MEGABYTE;

export async function assertFreeSpace(
  { videoStorage }: Services,
  byteCount: number,
): Promise<void> {
  const freeBytes = await videoStorage.getFreeBytes();
  const requiredBytes = byteCount + RESERVE_BYTES;
  if (byteCount === 0 || freeBytes >= requiredBytes) return;
  const message = `freeBytes is ${freeBytes}; expected at least ${requiredBytes}.`;
  throw new TransferError({ cause: 'noSpace', requiredBytes, freeBytes }, message);
}
