import fs from 'node:fs';
import path from 'node:path';

import { importLog } from '@/useCases/logImport/importLog';
import { reviewImport } from '@/useCases/logImport/reviewImport';
import { inspectFilePath } from './backupFixtures';
import type { TestServices } from './createTestServices';

export function writeTextFile({ directory }: TestServices, text: string) {
  const filePath = path.join(directory, 'export.csv');
  fs.writeFileSync(filePath, text);
  return filePath;
}

/** changes holds the answers and changed matches. The default answers kilograms. */
export async function reviewText(services: TestServices, text: string, changes = {}) {
  const { review } = await inspectFilePath(services, writeTextFile(services, text));
  return reviewImport(services, { ...review, answers: { weightUnit: 'kg' }, ...changes });
}

export async function importText(services: TestServices, text: string, changes = {}) {
  return importLog(services, await reviewText(services, text, changes));
}
