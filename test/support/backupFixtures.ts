import { inspectFile } from '@/useCases/transfer/inspectFile';
import { openBackup } from '@/useCases/transfer/openBackup';
import { restoreBackup } from '@/useCases/transfer/restoreBackup';
import { shareBackup } from '@/useCases/transfer/shareBackup';
import { findTransferProblem } from '@/useCases/transfer/transferError';
import type { TestServices } from './createTestServices';

/** Returns the path of a new backup. */
export async function writeBackupFile(services: TestServices, options = {}) {
  await shareBackup(services, options);
  return services.fileExchange.sharedFiles.at(-1).path;
}

export function pickFile({ fileExchange }: TestServices, filePath: string) {
  fileExchange.selectFile(filePath);
  return fileExchange.pickFile();
}

export async function inspectFilePath(services: TestServices, filePath: string, options = {}) {
  return inspectFile(services, await pickFile(services, filePath), options);
}

export async function restoreBackupFile(services: TestServices, filePath: string, options = {}) {
  await restoreBackup(services, await openBackup(await pickFile(services, filePath)), options);
}

/** Returns the problem with which work rejects, the error when it has none, or null. */
export function getProblem(work: Promise<unknown>) {
  return work.then(
    () => null,
    (error) => findTransferProblem(error) ?? error,
  );
}
