import { strToU8 } from 'fflate';
import { unparse } from 'papaparse';

import { toLocalDate } from '@/domain/localDate';
import { numberSets, type NumberedSet, type SetStatus } from '@/domain/workoutSet';
import type { ProfileId } from '@/exercises/identifiers';
import { CAMERA_ANGLE_LABELS, getMetricTitle } from '@/exercises/labels';
import { getProfileExercise } from '@/exercises/library/builtInExercises';
import { getProfile } from '@/exercises/profiles/catalog';
import type { Services } from '@/services/services';
import { catchBackupProblem, type BackupResult, type TransferOptions } from './backupError';
import { forEachSession } from './forEachSession';

/** Without it, Excel reads UTF-8 as the system code page and misreads "45°". */
const BYTE_ORDER_MARK = '\uFEFF';
const COLUMN_NAMES = [
  'Date',
  'Session',
  'Exercise',
  'Set',
  'Weight',
  'Unit',
  'Reps',
  'Status',
  'Camera angle',
  'Flagged rows',
];
const STATUS_LABELS: Record<SetStatus, string> = {
  logged: 'Logged',
  pending: 'Pending analysis',
  analysed: 'Analysed',
  failed: 'Analysis failed',
};

type CsvRecord = (string | number | null)[];

function formatRecords(records: CsvRecord[]): string {
  return `${unparse(records, { escapeFormulae: true })}\r\n`;
}

function toCsvRecord({ set, setNumber }: NumberedSet, sessionNumber: number): CsvRecord {
  const exercise = getProfile(set.profileId ?? (set.exerciseId as ProfileId));
  const flaggedMetrics = set.metricSummaries.filter(({ state }) => state === 'flagged');
  return [
    set.localDate,
    sessionNumber,
    getProfileExercise(exercise.id).name,
    setNumber,
    set.weight?.value ?? null,
    set.weight?.unit ?? null,
    set.repCount,
    STATUS_LABELS[set.status],
    set.cameraAngle && CAMERA_ANGLE_LABELS[set.cameraAngle],
    flaggedMetrics.map(({ metric }) => getMetricTitle(exercise, metric)).join(', '),
  ];
}

/** Writes one CSV record for each set and opens the share sheet. */
export function shareCsv(
  { clock, database, fileExchange, logger }: Services,
  options: TransferOptions = {},
): Promise<BackupResult<void>> {
  async function writeContent(writeChunk: (chunk: Uint8Array) => Promise<void>): Promise<void> {
    let sessionNumber = 0;
    await writeChunk(strToU8(BYTE_ORDER_MARK + formatRecords([COLUMN_NAMES])));
    await database.read((reader) =>
      forEachSession(
        reader,
        (_session, sets) => {
          sessionNumber++;
          const records = numberSets(sets).map((numberedSet) =>
            toCsvRecord(numberedSet, sessionNumber),
          );
          return writeChunk(strToU8(formatRecords(records)));
        },
        options,
      ),
    );
  }

  const fileName = `formline-sets-${toLocalDate(clock.getNowMs())}.csv`;
  return catchBackupProblem(
    logger,
    fileExchange.shareFile({ fileName, mimeType: 'text/csv', writeContent }),
  );
}
