import type { Settings } from '@/domain/settings';
import type { Services } from '@/services/services';
import { assertFreeSpace } from './assertFreeSpace';
import { mergeBackup } from './mergeBackup';
import type { RowMerge, WorkoutMerge } from './mergeWorkouts';
import type { BackupFile } from './openBackup';
import type { TransferOptions } from './transferError';

/** Covers the indexes, partly filled pages and the write-ahead log. */
const STORAGE_OVERHEAD_FACTOR = 2;

export const BACKUP_PARTS = [
  'sets',
  'workouts',
  'reports',
  'videos',
  'routines',
  'exercises',
] as const;

export type BackupPart = (typeof BACKUP_PARTS)[number];
export type MergeOutcome = 'added' | 'updated' | 'unchanged';

/** Describes what restoring a backup would do to this phone. */
export interface BackupSummary {
  createdAtMs: number;
  counts: Record<BackupPart, Record<MergeOutcome, number>>;
  hasOtherSettings: boolean;
  isLogEmpty: boolean;
}

function getOutcome<Row>({ stored, merged }: RowMerge<Row>): MergeOutcome {
  if (!stored) return 'added';
  return merged === stored ? 'unchanged' : 'updated';
}

export function sumOutcome({ counts }: BackupSummary, outcome: MergeOutcome): number {
  return BACKUP_PARTS.reduce((sum, part) => sum + counts[part][outcome], 0);
}

function formatPreferences(settings: Settings): string {
  return JSON.stringify({ ...settings, isOnboarded: true });
}

/** Validates the whole file and changes nothing. */
export async function inspectBackup(
  services: Services,
  backupFile: BackupFile,
  options: TransferOptions = {},
): Promise<BackupSummary> {
  const counts = Object.fromEntries(
    BACKUP_PARTS.map((part) => [part, { added: 0, updated: 0, unchanged: 0 }]),
  ) as BackupSummary['counts'];
  let requiredBytes = 0;

  async function onPage(merges: WorkoutMerge[]): Promise<void> {
    for (const merge of merges) {
      counts.workouts[getOutcome(merge)]++;
      for (const { stored, backup, isEdited, isTakingAnalysis, video } of merge.sets) {
        counts.sets[!stored ? 'added' : isEdited ? 'updated' : 'unchanged']++;
        if (backup.report?.status === 'analysed')
          counts.reports[isTakingAnalysis ? 'added' : 'unchanged']++;
        if (video) counts.videos.added++;
        if (isTakingAnalysis) requiredBytes += backup.byteCount * STORAGE_OVERHEAD_FACTOR;
        requiredBytes += video?.source.byteCount ?? 0;
      }
    }
  }

  const summary = await services.database.read(async (repositories) => {
    const merge = await mergeBackup(services, repositories, backupFile, { ...options, onPage });
    for (const exercise of merge.exercises) counts.exercises[getOutcome(exercise)]++;
    for (const routine of merge.routines) counts.routines[getOutcome(routine)]++;
    const videoCount = [...backupFile.files.keys()].filter((name) =>
      /^\w+\.(mp4|mov)$/.test(name),
    ).length;
    counts.videos.unchanged = videoCount - counts.videos.added;
    const { createdAtMs, settings } = merge.contents;
    const storedSettings = await repositories.state.getSettings();
    return {
      createdAtMs,
      counts,
      hasOtherSettings: formatPreferences(settings) !== formatPreferences(storedSettings),
      isLogEmpty: (await repositories.sessions.findEarliest()) === null,
    };
  });
  await assertFreeSpace(services, requiredBytes);
  return summary;
}
