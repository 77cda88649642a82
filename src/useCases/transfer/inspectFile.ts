import { readLogFile } from '@/logImport/readLogFile';
import type { Services } from '@/services/services';
import { reviewImport, type ImportReview } from '../logImport/reviewImport';
import { readChunk, type ByteSource } from './byteSource';
import { inspectBackup, type BackupSummary } from './inspectBackup';
import { openBackup, type BackupFile } from './openBackup';
import { scaleProgress, throwIfCancelled, type TransferOptions } from './transferError';

/** The part of an export's progress that reading it stands for. */
const READ_FRACTION = 0.7;

export type FileInspection =
  | { kind: 'backup'; backupFile: BackupFile; summary: BackupSummary }
  | { kind: 'export'; review: ImportReview };

/** Recognizes a backup or another app's export by its content, and changes nothing. */
export async function inspectFile(
  services: Services,
  file: ByteSource,
  options: TransferOptions = {},
): Promise<FileInspection> {
  const backupFile = await openBackup(file);
  if (backupFile) {
    return {
      kind: 'backup',
      backupFile,
      summary: await inspectBackup(services, backupFile, options),
    };
  }
  const sourceLog = await readLogFile(file.byteCount, (offset, byteCount) => {
    throwIfCancelled(options.signal);
    options.onProgress?.((READ_FRACTION * offset) / file.byteCount);
    return readChunk(file, offset, byteCount);
  });
  const request = { sourceLog, answers: {}, changedMatches: {} };
  const review = await reviewImport(services, request, scaleProgress(options, READ_FRACTION, 1));
  return { kind: 'export', review };
}
