import type { ReadRepositories } from '@/database/repositories/createRepositories';
import type { LocalDate } from '@/domain/localDate';
import { MEGABYTE } from '@/domain/storage';
import type { PickedFile } from '@/services/fileExchange';
import type { Services } from '@/services/services';
import {
  BackupError,
  catchBackupProblem,
  type BackupResult,
  type TransferOptions,
} from './backupError';
import { readBackup, type BackupEntry } from './readBackup';

/** Covers the indexes, partly filled pages and the write-ahead log. */
const STORAGE_OVERHEAD_FACTOR = 2;
const STORAGE_RESERVE_BYTES = 20 * MEGABYTE;

/** Describes what restoring a backup would add to this phone. */
export interface BackupSummary {
  createdAtMs: number;
  newSetCount: number;
  newSessionCount: number;
  newReportCount: number;
  /** Counts the sets that are already stored. A restore does not change them. */
  existingSetCount: number;
  /** Spans the dates of the new sets. Is null when there are none. */
  dateRange: { first: LocalDate; last: LocalDate } | null;
  /** Is true only while this phone has no sets. */
  isRestoringSettings: boolean;
}

/** Returns the entries whose set is not stored yet, each once. */
export async function selectNewEntries(
  repositories: ReadRepositories,
  entries: BackupEntry[],
): Promise<BackupEntry[]> {
  const setIds = entries.map(({ set }) => set.id);
  const seenIds = await repositories.sets.findStoredIds(setIds);
  return entries.filter(({ set }) => !seenIds.has(set.id) && seenIds.add(set.id));
}

export function findStoredSessionIds(
  repositories: ReadRepositories,
  entries: BackupEntry[],
): Promise<Set<string>> {
  const sessionIds = entries.map(({ session }) => session.id);
  return repositories.sessions.findStoredIds(sessionIds);
}

async function summarizeBackup(
  { database, videoStorage }: Services,
  file: PickedFile,
  options: TransferOptions,
): Promise<BackupSummary> {
  const counts = { newSetCount: 0, newSessionCount: 0, newReportCount: 0, existingSetCount: 0 };
  const dates = new Set<LocalDate>();
  let lastSessionId: string | undefined;
  let newByteCount = 0;

  async function countPage(entries: BackupEntry[]): Promise<void> {
    const newEntries = await database.read((repositories) =>
      selectNewEntries(repositories, entries),
    );
    const storedSessionIds = await database.read((repositories) =>
      findStoredSessionIds(repositories, entries),
    );
    counts.newSetCount += newEntries.length;
    counts.existingSetCount += entries.length - newEntries.length;
    for (const { session, set, byteCount } of newEntries) {
      if (session.id !== lastSessionId && !storedSessionIds.has(session.id))
        counts.newSessionCount++;
      if (set.report?.status === 'analysed') counts.newReportCount++;
      lastSessionId = session.id;
      dates.add(session.localDate);
      newByteCount += byteCount;
    }
  }

  const { createdAtMs } = await readBackup(file, countPage, options);
  const freeBytes = await videoStorage.getFreeBytes();
  const requiredBytes = newByteCount * STORAGE_OVERHEAD_FACTOR + STORAGE_RESERVE_BYTES;
  if (newByteCount > 0 && freeBytes < requiredBytes) {
    const message = `freeBytes is ${freeBytes}; expected at least ${requiredBytes}.`;
    throw new BackupError({ cause: 'noSpace', requiredBytes, freeBytes }, message);
  }
  const sortedDates = [...dates].sort();
  const [first, last] = [sortedDates[0], sortedDates.at(-1)];
  return {
    ...counts,
    createdAtMs,
    dateRange: first && last ? { first, last } : null,
    isRestoringSettings: (await database.read(({ sessions }) => sessions.findEarliest())) === null,
  };
}

/** Validates the whole file and changes nothing. */
export function inspectBackup(
  services: Services,
  { file, ...options }: TransferOptions & { file: PickedFile },
): Promise<BackupResult<BackupSummary>> {
  return catchBackupProblem(services.logger, summarizeBackup(services, file, options));
}
