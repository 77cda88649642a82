import { strToU8 } from 'fflate';
import { unparse } from 'papaparse';

import { toLocalDate } from '@/domain/localDate';
import { numberSets, type NumberedSet, type SetStatus } from '@/domain/workoutSet';
import { getExercise } from '@/exercises/catalog';
import { CAMERA_ANGLE_LABELS, getMetricTitle } from '@/exercises/labels';
import type { Services } from '@/services/services';
import { catchBackupProblem, type BackupResult, type TransferOptions } from './backupError';
import { forEachSession } from './forEachSession';

/** Without it, Excel reads UTF-8 as the system code page and garbles "45°". */
const BYTE_ORDER_MARK = '\uFEFF';
const HEADINGS = [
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

type CsvRow = (string | number | null)[];

function formatRows(rows: CsvRow[]): string {
  return `${unparse(rows, { escapeFormulae: true })}\r\n`;
}

function toCsvRow({ set, setNumber }: NumberedSet, sessionNumber: number): CsvRow {
  const exercise = getExercise(set.exerciseId);
  const flaggedRows = set.metricSummaries.filter(({ state }) => state === 'flagged');
  return [
    set.localDate,
    sessionNumber,
    exercise.name,
    setNumber,
    set.weight?.value ?? null,
    set.weight?.unit ?? null,
    set.repCount,
    STATUS_LABELS[set.status],
    set.cameraAngle && CAMERA_ANGLE_LABELS[set.cameraAngle],
    flaggedRows.map(({ metric }) => getMetricTitle(exercise, metric)).join(', '),
  ];
}

/** Writes one row for each set and opens the share sheet. */
export function shareCsv(
  { clock, database, fileExchange }: Services,
  options: TransferOptions = {},
): Promise<BackupResult<void>> {
  async function writeContent(writeChunk: (chunk: Uint8Array) => Promise<void>): Promise<void> {
    let sessionNumber = 0;
    await writeChunk(strToU8(BYTE_ORDER_MARK + formatRows([HEADINGS])));
    await database.read((reader) =>
      forEachSession(
        reader,
        (_session, sets) => {
          sessionNumber++;
          const rows = numberSets(sets).map((numberedSet) => toCsvRow(numberedSet, sessionNumber));
          return writeChunk(strToU8(formatRows(rows)));
        },
        options,
      ),
    );
  }

  const fileName = `formline-sets-${toLocalDate(clock.getNowMs())}.csv`;
  return catchBackupProblem(
    fileExchange.shareFile({ fileName, mimeType: 'text/csv', writeContent }),
  );
}
