import { rebuildIssues } from '@/database/repositories/formIssueRepository';
import {
  endSession,
  findFirstSession,
  findOpenSession,
} from '@/database/repositories/sessionRepository';
import { readState, writeState } from '@/database/repositories/stateRepository';
import { FIRST_WEEK, updateWeeks } from '@/database/repositories/weekRepository';
import type { StagedTransaction } from '@/database/stagedTransaction';
import { keypointsTable, reportsTable, sessionsTable, setsTable } from '@/database/tables';
import { getWeekStart, type LocalDate } from '@/domain/localDate';
import { getLastActivityMs } from '@/domain/session';
import { mergeTargetHistories } from '@/domain/streak';
import { summarizeReport, UNFILMED_SET_FIELDS, type WorkoutSet } from '@/domain/workoutSet';
import type { ExerciseId } from '@/exercises/identifiers';
import type { PickedFile } from '@/services/fileExchange';
import type { Services } from '@/services/services';
import {
  catchBackupProblem,
  throwIfCancelled,
  type BackupResult,
  type TransferOptions,
} from './backupError';
import type { SessionRecord, SettingsRecord } from './backupFormat';
import { findStoredSessionIds, selectNewEntries } from './inspectBackup';
import { readBackup, type BackupEntry } from './readBackup';

/** How the staged rows change the values that are derived from the log. */
interface Additions {
  sessionCountChanges: Map<LocalDate, number>;
  analyzedExerciseIds: Set<ExerciseId>;
  femurSamples: number[];
  /** The backup's records of the sessions that were already stored and gain a set, by id. */
  extendedSessions: Map<string, SessionRecord>;
}

function toWorkoutSet({ session, set }: BackupEntry): WorkoutSet {
  const { type: _type, keypoints: _keypoints, report, ...fields } = set;
  return {
    ...UNFILMED_SET_FIELDS,
    ...fields,
    ...(set.cameraAngle && { status: 'pending' }),
    ...(report && summarizeReport(report)),
    sessionId: session.id,
    localDate: session.localDate,
    videoFileName: null,
  };
}

async function stagePage(
  transaction: StagedTransaction,
  entries: BackupEntry[],
  { sessionCountChanges, analyzedExerciseIds, femurSamples, extendedSessions }: Additions,
): Promise<void> {
  const storedSessionIds = await findStoredSessionIds(transaction, entries);
  const stagedSessionIds = new Set<string>();
  for (const entry of await selectNewEntries(transaction, entries)) {
    const { session } = entry;
    if (storedSessionIds.has(session.id)) {
      extendedSessions.set(session.id, session);
    } else if (!stagedSessionIds.has(session.id)) {
      stagedSessionIds.add(session.id);
      transaction.stage(sessionsTable, { ...session, restTimer: null });
      const weekStart = getWeekStart(session.localDate);
      sessionCountChanges.set(weekStart, (sessionCountChanges.get(weekStart) ?? 0) + 1);
    }
    const { id, keypoints, report } = entry.set;
    const set = toWorkoutSet(entry);
    transaction.stage(setsTable, set);
    if (keypoints) transaction.stage(keypointsTable, { id, record: keypoints });
    if (report) transaction.stage(reportsTable, { id, report });
    if (set.status === 'analysed') analyzedExerciseIds.add(set.exerciseId);
    if (set.femurTibiaRatio !== null) femurSamples.push(set.femurTibiaRatio);
  }
  await transaction.flush();
}

/** A session that an earlier backup caught unfinished now ends after the sets that it gains. */
async function extendSessions(
  transaction: StagedTransaction,
  records: Iterable<SessionRecord>,
): Promise<void> {
  for (const { id, lastSetAtMs, endedAtMs } of records) {
    const session = await transaction.find(sessionsTable, id);
    if (!session || getLastActivityMs(session) >= lastSetAtMs) continue;
    transaction.update(sessionsTable, { ...session, lastSetAtMs, endedAtMs, restTimer: null });
  }
}

async function updateDerivedRows(
  transaction: StagedTransaction,
  { sessionCountChanges, analyzedExerciseIds, femurSamples }: Additions,
  targetHistory: SettingsRecord['targetHistory'],
): Promise<void> {
  await writeState(transaction, 'targetHistory', targetHistory);
  await updateWeeks(transaction, { fromWeek: FIRST_WEEK, targetHistory, sessionCountChanges });
  for (const exerciseId of analyzedExerciseIds) await rebuildIssues(transaction, exerciseId);
  const storedSamples = await readState(transaction, 'femurSamples');
  await writeState(transaction, 'femurSamples', [...storedSamples, ...femurSamples]);
}

async function writeBackupRows(
  transaction: StagedTransaction,
  file: PickedFile,
  options: TransferOptions,
): Promise<void> {
  const firstOwnSession = await findFirstSession(transaction);
  const additions: Additions = {
    sessionCountChanges: new Map(),
    analyzedExerciseIds: new Set(),
    femurSamples: [],
    extendedSessions: new Map(),
  };
  const backup = await readBackup(file, (page) => stagePage(transaction, page, additions), options);
  throwIfCancelled(options.signal);
  await extendSessions(transaction, additions.extendedSessions.values());
  let targetHistory = await readState(transaction, 'targetHistory');
  if (!firstOwnSession) {
    targetHistory = backup.targetHistory;
    await writeState(transaction, 'settings', { ...backup.settings, isOnboarded: true });
  } else if (additions.sessionCountChanges.size > 0) {
    const { localDate } = firstOwnSession;
    targetHistory = mergeTargetHistories(backup.targetHistory, targetHistory, localDate);
  }
  await updateDerivedRows(transaction, additions, targetHistory);
}

/** Adds the sets that this phone lacks, all or none. It never touches Pro or the allowance. */
export async function restoreBackup(
  { database, clock }: Services,
  { file, ...options }: TransferOptions & { file: PickedFile },
): Promise<BackupResult<void>> {
  // An emptied session is discarded later, and would take restored sets of the same id with it.
  await database.write(async (transaction) => {
    const session = await findOpenSession(transaction);
    if (session?.lastSetAtMs === null) endSession(transaction, session, clock.getNowMs());
  });
  return catchBackupProblem(
    database.writeStaged((transaction) => writeBackupRows(transaction, file, options)),
  );
}
