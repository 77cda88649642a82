import type { ReadRepositories } from '@/database/repositories/createRepositories';
import type { CustomExercise } from '@/domain/customExercise';
import type { Routine } from '@/domain/log/routine';
import type { Services } from '@/services/services';
import { mergeRow, mergeWorkouts, type RowMerge, type WorkoutMerge } from './mergeWorkouts';
import type { BackupFile } from './openBackup';
import { readBackup, type BackupContents } from './readBackup';
import type { TransferOptions } from './transferError';

export interface BackupMerge {
  contents: BackupContents;
  exercises: RowMerge<CustomExercise>[];
  routines: RowMerge<Routine>[];
}

function mergeRows<Row extends { id: string; modifiedAtMs: number }>(
  storedRows: Row[],
  backupRows: Row[],
): RowMerge<Row>[] {
  const storedById = new Map(storedRows.map((row) => [row.id, row]));
  return backupRows.map((row) => mergeRow(storedById.get(row.id), row));
}

/** Compares a backup with the log. The review counts its decisions, and the restore applies them. */
export async function mergeBackup(
  { videoStorage }: Services,
  repositories: ReadRepositories,
  { log, files }: BackupFile,
  { onPage, ...options }: TransferOptions & { onPage(merges: WorkoutMerge[]): Promise<void> },
): Promise<BackupMerge> {
  const storedVideos = await videoStorage.listVideos();
  const videos = {
    archiveFiles: files,
    storedFileNames: new Set<string | null>(storedVideos.map(({ fileName }) => fileName)),
  };
  const contents = await readBackup(
    log,
    async (workouts) => onPage(await mergeWorkouts(repositories, workouts, videos)),
    options,
  );
  return {
    contents,
    exercises: mergeRows(await repositories.exercises.listCustom(), contents.exercises),
    routines: mergeRows(await repositories.routines.listAll(), contents.routines),
  };
}
