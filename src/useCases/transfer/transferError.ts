import { isStorageFullError } from '@/domain/errorCategory';
import { LogFileError, type LogFileProblem } from '@/logImport/logFileError';

type FileProblem =
  | { cause: 'cancelled' | 'unreadable' | 'newer' | 'damaged' | 'recordTooLarge' }
  | { cause: 'noSpace'; requiredBytes: number; freeBytes: number };

export type TransferProblem = FileProblem | LogFileProblem | { cause: 'storageFull' };

export class TransferError extends Error {
  constructor(
    readonly problem: FileProblem,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export interface TransferOptions {
  /** fraction runs from 0 to 1. */
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new TransferError({ cause: 'cancelled' }, 'signal was aborted.');
}

export function createDamagedError(message: string): TransferError {
  return new TransferError({ cause: 'damaged' }, message);
}

/** Returns options for a step that covers the part of the progress from start to end. */
export function scaleProgress(
  options: TransferOptions,
  start: number,
  end: number,
): TransferOptions {
  return {
    signal: options.signal,
    onProgress: (fraction) => options.onProgress?.(start + fraction * (end - start)),
  };
}

/** Returns null for an error whose cause the lifter cannot act on. */
export function findTransferProblem(error: unknown): TransferProblem | null {
  if (error instanceof TransferError || error instanceof LogFileError) return error.problem;
  return isStorageFullError(error) ? { cause: 'storageFull' } : null;
}
