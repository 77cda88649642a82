import type { Repositories } from '@/database/repositories/createRepositories';
import { createSession, getLastActivityMs } from '@/domain/session';
import { mergeTargetHistories } from '@/domain/streak';
import { createLoggedSet, summarizeReport, type WorkoutSet } from '@/domain/workoutSet';
import type { PickedFile } from '@/services/fileExchange';
import type { Services } from '@/services/services';
import {
  catchBackupProblem,
  throwIfCancelled,
  type BackupResult,
  type TransferOptions,
} from './backupError';
import type { SessionRecord } from './backupFormat';
import { findStoredSessionIds, selectNewEntries } from './inspectBackup';
import { readBackup, type BackupEntry } from './readBackup';

interface RestoreState {
  hasNewSession: boolean;
  /** Holds the backup's records of the sessions that were already stored and gain a set, by id. */
  extendedSessions: Map<string, SessionRecord>;
}

function toWorkoutSet({ session, set }: BackupEntry): WorkoutSet {
  const { type: _type, keypoints: _keypoints, report, ...fields } = set;
  return createLoggedSet({
    ...fields,
    ...(set.cameraAngle && { status: 'pending', profileId: set.exerciseId }),
    ...(report && summarizeReport(report)),
    sessionId: session.id,
    localDate: session.localDate,
  });
}

async function stagePage(
  repositories: Repositories,
  entries: BackupEntry[],
  restoreState: RestoreState,
): Promise<void> {
  const storedSessionIds = await findStoredSessionIds(repositories, entries);
  const stagedSessionIds = new Set<string>();
  for (const entry of await selectNewEntries(repositories, entries)) {
    const { session } = entry;
    if (storedSessionIds.has(session.id)) {
      restoreState.extendedSessions.set(session.id, session);
    } else if (!stagedSessionIds.has(session.id)) {
      stagedSessionIds.add(session.id);
      repositories.sessions.insert({
        ...createSession(session.id, session.startedAtMs),
        ...session,
      });
      restoreState.hasNewSession = true;
    }
    const { id, keypoints, report } = entry.set;
    repositories.sets.insert(toWorkoutSet(entry));
    if (keypoints) repositories.keypoints.insertRecord(id, keypoints);
    if (report) repositories.reports.insert(id, report);
  }
}

/** Moves the end of a session that was unfinished in an earlier backup past its added sets. */
async function extendSessions(
  repositories: Repositories,
  records: Iterable<SessionRecord>,
): Promise<void> {
  for (const { id, lastSetAtMs, endedAtMs } of records) {
    const session = await repositories.sessions.find(id);
    if (!session || getLastActivityMs(session) >= lastSetAtMs) continue;
    repositories.sessions.update(session, { lastSetAtMs, endedAtMs, restTimer: null });
  }
}

async function writeBackupRows(
  repositories: Repositories,
  flushRows: () => Promise<void>,
  file: PickedFile,
  options: TransferOptions,
): Promise<void> {
  const firstLocalSession = await repositories.sessions.findEarliest();
  const restoreState: RestoreState = { hasNewSession: false, extendedSessions: new Map() };
  const backup = await readBackup(
    file,
    async (page) => {
      await stagePage(repositories, page, restoreState);
      await flushRows();
    },
    options,
  );
  throwIfCancelled(options.signal);
  await extendSessions(repositories, restoreState.extendedSessions.values());
  let targetHistory = await repositories.state.get('targetHistory');
  if (!firstLocalSession) {
    targetHistory = backup.targetHistory;
    await repositories.state.save('settings', { ...backup.settings, isOnboarded: true });
  } else if (restoreState.hasNewSession) {
    const { localDate } = firstLocalSession;
    targetHistory = mergeTargetHistories(backup.targetHistory, targetHistory, localDate);
  }
  await repositories.state.saveTargetHistory(targetHistory);
}

/** Adds the sets that this phone lacks, all or none. It never changes Pro or the allowance. */
export async function restoreBackup(
  { database, clock, logger }: Services,
  { file, ...options }: TransferOptions & { file: PickedFile },
): Promise<BackupResult<void>> {
  // An empty open session is deleted when it ends, which would orphan sets restored into it.
  await database.write(async (repositories) => {
    const session = await repositories.sessions.findOpen();
    if (session?.lastSetAtMs === null) repositories.sessions.end(session, clock.getNowMs());
  });
  return catchBackupProblem(
    logger,
    database.writeStaged((repositories, flushRows) =>
      writeBackupRows(repositories, flushRows, file, options),
    ),
  );
}
