export type BackupProblem =
  | { cause: 'foreign' | 'newer' | 'damaged' | 'recordTooLarge' | 'unreadable' }
  | { cause: 'cancelled' }
  | { cause: 'noSpace'; requiredBytes: number; freeBytes: number };

export class BackupError extends Error {
  constructor(
    readonly problem: BackupProblem,
    message: string,
  ) {
    super(message);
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
  work: Promise<Value>,
): Promise<BackupResult<Value>> {
  try {
    return { value: await work, problem: null };
  } catch (error) {
    if (error instanceof BackupError) return { value: null, problem: error.problem };
    throw error;
  }
}
