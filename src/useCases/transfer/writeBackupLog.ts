import { strToU8 } from 'fflate';

import { isKeypointRecord } from '@/database/keypointRecord';
import type { ReadRepositories } from '@/database/repositories/createRepositories';
import { getLastActivityMs, type Session } from '@/domain/log/session';
import type { WorkoutSet } from '@/domain/log/workoutSet';
import type { ChunkWriter } from '@/services/fileExchange';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  formatRecord,
  summarySchema,
  type RecordFields,
  type RecordType,
} from './backupFormat';
import { forEachSession } from './forEachSession';
import { reportSchema } from './reportSchema';
import type { TransferOptions } from './transferError';

const CHUNK_LENGTH = 256 * 1024;

/** A session in progress is written as one that ended at its last set. */
function toSessionFields(session: Session): RecordFields<'session'> {
  const { restTimer: _restTimer, ...fields } = session;
  const lastSetAtMs = getLastActivityMs(session);
  return { ...fields, lastSetAtMs, endedAtMs: session.endedAtMs ?? lastSetAtMs };
}

/**
 * Omits what would make a restore refuse the file: damaged keypoints, a damaged report, and the
 * cue reference of database version 1, which is no SetSummary.
 */
async function readSetFields(
  repositories: ReadRepositories,
  set: WorkoutSet,
): Promise<RecordFields<'set'>> {
  const isFilmed = set.status !== 'logged';
  const keypoints = isFilmed ? await repositories.keypoints.findRecord(set.id) : null;
  const report = isFilmed ? await repositories.reports.find(set.id) : null;
  const summary = isFilmed ? await repositories.cueReferences.find(set.id) : null;
  // The omitted fields follow from the session, the archive and the report.
  const {
    type,
    sessionId,
    localDate,
    videoFileName,
    status,
    failureReason,
    metricSummaries,
    femurTibiaRatio,
    analysisVersion,
    ...fields
  } = set;
  return {
    ...fields,
    setType: type,
    summary: summarySchema.allows(summary) ? summary : null,
    keypoints: keypoints && isKeypointRecord(keypoints) ? keypoints : null,
    report: report && reportSchema.allows(report) ? report : null,
  };
}

/** Writes the JSON Lines of a backup. Two calls within one read write the same bytes. */
export async function writeBackupLog(
  repositories: ReadRepositories,
  writeChunk: ChunkWriter,
  createdAtMs: number,
  options: TransferOptions,
): Promise<void> {
  const { exercises, routines, state } = repositories;
  let { line: pendingText, checksum } = formatRecord(
    { format: BACKUP_FORMAT, version: BACKUP_VERSION },
    0,
  );

  async function writeRecord<Type extends RecordType>(
    type: Type,
    fields: RecordFields<Type>,
  ): Promise<void> {
    const formatted = formatRecord({ type, ...fields }, checksum);
    checksum = formatted.checksum;
    pendingText += formatted.line;
    if (pendingText.length < CHUNK_LENGTH && type !== 'end') return;
    await writeChunk(strToU8(pendingText));
    pendingText = '';
  }

  async function writeSession(session: Session, sets: WorkoutSet[]): Promise<void> {
    await writeRecord('session', toSessionFields(session));
    for (const set of sets) await writeRecord('set', await readSetFields(repositories, set));
  }

  await writeRecord('settings', {
    createdAtMs,
    settings: await state.getSettings(),
    targetHistory: await state.get('targetHistory'),
    imports: await state.get('imports'),
  });
  for (const exercise of await exercises.listCustom()) await writeRecord('exercise', exercise);
  for (const routine of await routines.listAll()) await writeRecord('routine', routine);
  await forEachSession(repositories, writeSession, options);
  await writeRecord('end', { checksum });
}
