import { buf as computeCrc32 } from 'crc-32';
import { strToU8 } from 'fflate';

import { isKeypointRecord } from '@/database/keypointRecord';
import type { ReadRepositories } from '@/database/repositories/createRepositories';
import { toLocalDate } from '@/domain/localDate';
import { getLastActivityMs, type Session } from '@/domain/session';
import type { WorkoutSet } from '@/domain/workoutSet';
import type { Services } from '@/services/services';
import { catchBackupProblem, type BackupResult, type TransferOptions } from './backupError';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BodyRecord,
  type SessionRecord,
  type SetRecord,
  type SettingsRecord,
} from './backupFormat';
import { forEachSession } from './forEachSession';
import { reportSchema } from './reportSchema';

const CHUNK_LENGTH = 256 * 1024;
const HEADER = { format: BACKUP_FORMAT, version: BACKUP_VERSION, note: 'Videos are not included.' };

function toSessionRecord(session: Session): SessionRecord {
  const { id, localDate, startedAtMs, endedAtMs } = session;
  const lastSetAtMs = getLastActivityMs(session);
  return {
    type: 'session',
    id,
    localDate,
    startedAtMs,
    lastSetAtMs,
    endedAtMs: endedAtMs ?? lastSetAtMs,
  };
}

/** Omits damaged keypoints or a damaged report, which would make a restore refuse the file. */
async function readSetRecord(repositories: ReadRepositories, set: WorkoutSet): Promise<SetRecord> {
  const { id, exerciseId, performedAtMs, weight, repCount, cameraAngle, videoDurationMs } = set;
  const isFilmed = set.status !== 'logged';
  const keypoints = isFilmed ? await repositories.keypoints.findRecord(id) : null;
  const report = isFilmed ? await repositories.reports.find(id) : null;
  return {
    type: 'set',
    id,
    exerciseId: exerciseId as SetRecord['exerciseId'],
    performedAtMs,
    weight,
    repCount: repCount ?? 0,
    cameraAngle,
    videoDurationMs,
    keypoints: keypoints && isKeypointRecord(keypoints) ? keypoints : null,
    report: report && reportSchema.allows(report) ? report : null,
  };
}

async function writeBackup(
  repositories: ReadRepositories,
  writeChunk: (chunk: Uint8Array) => Promise<void>,
  options: TransferOptions & { createdAtMs: number },
): Promise<void> {
  let pendingText = '';
  let checksum = 0;

  async function flushText(): Promise<void> {
    const chunk = strToU8(pendingText);
    pendingText = '';
    checksum = computeCrc32(chunk, checksum);
    await writeChunk(chunk);
  }

  async function writeRecord(record: typeof HEADER | SettingsRecord | BodyRecord): Promise<void> {
    if (pendingText.length >= CHUNK_LENGTH) await flushText();
    pendingText += `${JSON.stringify(record)}\n`;
  }

  async function writeSession(session: Session, sets: WorkoutSet[]): Promise<void> {
    await writeRecord(toSessionRecord(session));
    for (const set of sets) await writeRecord(await readSetRecord(repositories, set));
  }

  await writeRecord(HEADER);
  await writeRecord({
    type: 'settings',
    createdAtMs: options.createdAtMs,
    settings: await repositories.state.getSettings(),
    targetHistory: await repositories.state.get('targetHistory'),
  });
  await forEachSession(repositories, writeSession, options);
  await flushText();
  await writeRecord({ type: 'end', checksum });
  await flushText();
}

/** Writes the settings, log, keypoints and reports to a file and opens the share sheet. */
export function shareBackup(
  { clock, database, fileExchange, logger }: Services,
  options: TransferOptions = {},
): Promise<BackupResult<void>> {
  const createdAtMs = clock.getNowMs();
  return catchBackupProblem(
    logger,
    fileExchange.shareFile({
      fileName: `formline-backup-${toLocalDate(createdAtMs)}.jsonl`,
      mimeType: 'application/octet-stream',
      writeContent: (writeChunk) =>
        database.read((repositories) =>
          writeBackup(repositories, writeChunk, { ...options, createdAtMs }),
        ),
    }),
  );
}
