import type { SetSummary } from '@/analysis/comparison/setSummary';
import type { Repositories } from '@/database/repositories/createRepositories';
import { toLocalDate } from '@/domain/localDate';
import { changeWeeklyTarget, mergeTargetHistories } from '@/domain/progress/streak';
import { MEGABYTE } from '@/domain/storage';
import type { Services } from '@/services/services';
import { deleteUnreferencedVideos } from '../filming/videoFiles';
import { forEachChunk } from './byteSource';
import { mergeBackup } from './mergeBackup';
import type { RowMerge, SetMerge, WorkoutMerge } from './mergeWorkouts';
import type { BackupFile } from './openBackup';
import type { BackupContents } from './readBackup';
import { scaleProgress, throwIfCancelled, type TransferOptions } from './transferError';

const VIDEO_CHUNK_BYTES = 2 * MEGABYTE;
/** A byte of the log takes about this many times as long as a byte of video. */
const LOG_BYTE_COST = 50;

type Video = NonNullable<SetMerge['video']>;

interface RestoreOptions extends TransferOptions {
  /** Defaults to true on a phone that has no sets. */
  isTakingSettings?: boolean;
}

interface RowWriter<Row> {
  insert(row: Row): void;
  update(row: Row, fields: Row): void;
}

function writeRow<Row>(repository: RowWriter<Row>, { stored, merged }: RowMerge<Row>): void {
  if (!stored) repository.insert(merged);
  else if (merged !== stored) repository.update(stored, merged);
}

function insertSet({ keypoints, reports, sets }: Repositories, { merged, backup }: SetMerge): void {
  sets.insert(merged);
  if (backup.keypoints) keypoints.insertRecord(merged.id, backup.keypoints);
  if (backup.report) reports.insert(merged.id, backup.report);
}

async function updateSet(repositories: Repositories, merge: SetMerge): Promise<void> {
  const { merged, backup, isTakingAnalysis } = merge;
  writeRow(repositories.sets, merge);
  if (!isTakingAnalysis) return;
  if (backup.report) await repositories.reports.save(merged.id, backup.report);
  // A retry tracks the video again, so a report belongs to the keypoints beside it.
  if (backup.keypoints) await repositories.keypoints.saveRecord(merged.id, backup.keypoints);
}

async function restoreState(
  { state }: Repositories,
  contents: BackupContents,
  context: {
    firstLocalDate: string | null;
    today: string;
    hasNewSession: boolean;
    isTakingSettings: boolean;
  },
): Promise<void> {
  const { firstLocalDate, today, hasNewSession, isTakingSettings } = context;
  const { isOnboarded, weeklyTarget } = await state.getSettings();
  let targetHistory = await state.get('targetHistory');
  if (isTakingSettings && !firstLocalDate) targetHistory = contents.targetHistory;
  else if (hasNewSession) {
    targetHistory = mergeTargetHistories(
      contents.targetHistory,
      targetHistory,
      firstLocalDate ?? today,
    );
  }
  if (isTakingSettings) {
    await state.save('settings', { ...contents.settings, isOnboarded });
    if (firstLocalDate && contents.settings.weeklyTarget !== weeklyTarget) {
      targetHistory = changeWeeklyTarget(targetHistory, contents.settings.weeklyTarget, today);
    }
  }
  await state.saveTargetHistory(targetHistory);

  const storedImports = await state.get('imports');
  const newImports = contents.imports.filter(
    ({ id }) => !storedImports.some((record) => record.id === id),
  );
  if (newImports.length > 0) await state.save('imports', [...storedImports, ...newImports]);
  if (!firstLocalDate) await state.save('lastBackupAtMs', contents.createdAtMs);
}

/** Adds each file's name to createdFileNames as it is created. */
async function extractVideos(
  { videoStorage }: Services,
  videos: Video[],
  createdFileNames: string[],
  options: TransferOptions,
): Promise<void> {
  for (const [index, { fileName, source }] of videos.entries()) {
    const progress = scaleProgress(options, index / videos.length, (index + 1) / videos.length);
    await videoStorage.deleteVideo(fileName);
    await videoStorage.createVideo(fileName, (writeChunk) =>
      forEachChunk(source, VIDEO_CHUNK_BYTES, writeChunk, progress),
    );
    createdFileNames.push(fileName);
  }
}

function getLogFraction({ log, files }: BackupFile): number {
  const archiveBytes = [...files.values()].reduce((sum, { byteCount }) => sum + byteCount, 0);
  const logCost = log.byteCount * LOG_BYTE_COST;
  return logCost / (logCost + archiveBytes);
}

/**
 * Adds what this phone lacks and applies the backup's later edits, all or none. It deletes
 * nothing, and never changes Pro or the allowance.
 */
export async function restoreBackup(
  services: Services,
  backupFile: BackupFile,
  { isTakingSettings, ...options }: RestoreOptions = {},
): Promise<void> {
  const { clock, database } = services;
  const logFraction = getLogFraction(backupFile);
  const createdFileNames: string[] = [];

  async function writeRows(
    repositories: Repositories,
    flushRows: () => Promise<void>,
  ): Promise<void> {
    const firstLocalDate = (await repositories.sessions.findEarliest())?.localDate ?? null;
    // A flush may hold only inserts to staged tables, so the rest waits for the last batch.
    const sessionUpdates: RowMerge<WorkoutMerge['merged']>[] = [];
    const setUpdates: SetMerge[] = [];
    const summaries = new Map<string, SetSummary>();
    const videos: Video[] = [];
    let hasNewSession = false;

    async function onPage(merges: WorkoutMerge[]): Promise<void> {
      for (const { stored, merged, sets } of merges) {
        if (!stored) repositories.sessions.insert(merged);
        else if (merged !== stored) sessionUpdates.push({ stored, merged });
        hasNewSession ||= !stored;
        for (const set of sets) {
          if (!set.stored) insertSet(repositories, set);
          else if (set.merged !== set.stored || set.isTakingAnalysis) setUpdates.push(set);
          if (set.isTakingAnalysis && set.backup.summary)
            summaries.set(set.merged.id, set.backup.summary);
          if (set.video) videos.push(set.video);
        }
      }
      await flushRows();
    }

    const { contents, exercises, routines } = await mergeBackup(
      services,
      repositories,
      backupFile,
      {
        ...scaleProgress(options, 0, logFraction),
        onPage,
      },
    );
    await extractVideos(services, videos, createdFileNames, scaleProgress(options, logFraction, 1));
    throwIfCancelled(options.signal);
    for (const merge of sessionUpdates) writeRow(repositories.sessions, merge);
    for (const merge of setUpdates) await updateSet(repositories, merge);
    for (const [setId, summary] of summaries)
      await repositories.cueReferences.restore(setId, summary);
    for (const merge of exercises) writeRow(repositories.exercises, merge);
    for (const merge of routines) writeRow(repositories.routines, merge);
    await restoreState(repositories, contents, {
      firstLocalDate,
      today: toLocalDate(clock.getNowMs()),
      hasNewSession,
      isTakingSettings: isTakingSettings ?? firstLocalDate === null,
    });
  }

  try {
    await database.writeStaged(writeRows);
  } catch (error) {
    await deleteUnreferencedVideos(services, createdFileNames);
    throw error;
  }
}
