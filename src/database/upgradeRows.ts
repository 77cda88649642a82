import { Q } from '@nozbe/watermelondb';

import { createSession } from '@/domain/log/session';
import { createLoggedSet, type WorkoutSet } from '@/domain/log/workoutSet';
import type { ProfileId } from '@/exercises/identifiers';
import { PROFILE_IDS } from '@/exercises/profiles/catalog';
import type { Reader } from './reader';
import type { Repositories } from './repositories/createRepositories';
import { draftsTable, reportsTable, sessionsTable, setsTable, type Table } from './tables';

/** Commits the changes of work, and the derived data, in one batch. */
type WriteBatch = (work: (repositories: Repositories) => Promise<void>) => Promise<void>;

// From 1,000 operations on, WatermelonDB drops and rebuilds indexes for each batch.
const PAGE_SIZE = 400;
const IS_VERSION_1_ROW = Q.where('modifiedAtMs', null);

/** In version 1, every exercise was the profile of the same id. */
function findProfileId(exerciseId: string): ProfileId | null {
  return PROFILE_IDS.find((profileId) => profileId === exerciseId) ?? null;
}

async function upgradeSet(reader: Reader, set: WorkoutSet): Promise<WorkoutSet> {
  const { id, sessionId, exerciseId, localDate, performedAtMs } = set;
  const defaults = createLoggedSet({ id, sessionId, exerciseId, localDate, performedAtMs });
  const reportRow = set.status === 'analysed' ? await reader.find(reportsTable, id) : null;
  return {
    ...set,
    position: defaults.position,
    type: defaults.type,
    note: defaults.note,
    modifiedAtMs: defaults.modifiedAtMs,
    profileId: set.cameraAngle === null ? null : findProfileId(exerciseId),
    metricSummaries: set.metricSummaries.map((summary) => {
      const result = reportRow?.report.metrics.find(({ metric }) => metric === summary.metric);
      const { measurementId = null, bestValue = null, worstValue = null } = result ?? {};
      return { ...summary, measurementId, bestValue, worstValue };
    }),
  };
}

async function listPages(
  reader: Reader,
  table: Table,
  ...clauses: Q.Clause[]
): Promise<string[][]> {
  const ids = await reader.listIds(table, IS_VERSION_1_ROW, ...clauses);
  return Array.from({ length: Math.ceil(ids.length / PAGE_SIZE) }, (_, index) =>
    ids.slice(index * PAGE_SIZE, (index + 1) * PAGE_SIZE),
  );
}

/**
 * Fills the columns that version 2 added, which also builds the records. A batch selects only rows
 * that still lack them, so an interrupted upgrade continues at the next launch.
 */
export async function upgradeRows(reader: Reader, writeBatch: WriteBatch): Promise<void> {
  await writeBatch(async ({ drafts }) => {
    for (const draft of await reader.list(draftsTable, Q.where('profileId', null))) {
      const profileId = findProfileId(draft.exerciseId);
      if (profileId) drafts.update(draft, { profileId });
    }
  });
  // Sessions are upgraded last, so that this indexed query shows that no set is left either.
  const sessionPages = await listPages(reader, sessionsTable);
  if (sessionPages.length === 0) return;
  for (const ids of await listPages(reader, setsTable, Q.sortBy('performedAtMs'))) {
    await writeBatch(async ({ sets }) => {
      for (const set of await sets.listByIds(ids)) {
        sets.update(set, await upgradeSet(reader, set));
      }
    });
  }
  for (const ids of sessionPages) {
    await writeBatch(async ({ sessions }) => {
      for (const session of await reader.listByIds(sessionsTable, ids)) {
        const { id, startedAtMs, localDate, lastSetAtMs, endedAtMs } = session;
        sessions.update(session, {
          ...createSession(id, startedAtMs),
          ...{ localDate, lastSetAtMs, endedAtMs },
          modifiedAtMs: lastSetAtMs ?? startedAtMs,
        });
      }
    });
  }
}
