import type { Logger } from '@/services/logger';

export type BackupProblem =
  | { cause: 'foreign' | 'newer' | 'damaged' | 'recordTooLarge' | 'unreadable' }
  | { cause: 'cancelled' }
  | { cause: 'noSpace'; requiredBytes: number; freeBytes: number };

export class BackupError extends Error {
  constructor(
    readonly problem: BackupProblem,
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
  if (signal?.aborted) throw new BackupError({ cause: 'cancelled' }, 'signal was aborted.');
}

export type BackupResult<Value> =
  { value: Value; problem: null } | { value: null; problem: BackupProblem };

/** Turns a BackupError into a result. Any other error still rejects. */
export async function catchBackupProblem<Value>(
  logger: Logger,
  work: Promise<Value>,
): Promise<BackupResult<Value>> {
  try {
    return { value: await work, problem: null };
  } catch (error) {
    if (!(error instanceof BackupError)) throw error;
    const { problem } = error;
    if (problem.cause !== 'cancelled') logger.logError(`backupProblem(${problem.cause})`, error);
    return { value: null, problem };
  }
}
