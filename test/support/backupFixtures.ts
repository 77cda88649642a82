import { shareBackup } from '@/useCases/transfer/shareBackup';
import type { TestServices } from './createTestServices';

/** Returns the path of a new backup. */
export async function writeBackupFile(services: TestServices) {
  await shareBackup(services);
  return services.fileExchange.sharedFiles.at(-1).path;
}

export function openBackup({ fileExchange }: TestServices, filePath: string) {
  fileExchange.selectFile(filePath);
  return fileExchange.pickFile();
}
