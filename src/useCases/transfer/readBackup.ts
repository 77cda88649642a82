import type { SetSummary } from '@/analysis/comparison/setSummary';
import type { SetReport } from '@/analysis/setReport';
import type { CustomExercise } from '@/domain/customExercise';
import type { Routine } from '@/domain/log/routine';
import type { Session } from '@/domain/log/session';
import { summarizeReport, type WorkoutSet } from '@/domain/log/workoutSet';
import { MEGABYTE } from '@/domain/storage';
import {
  BACKUP_VERSION,
  formatRecord,
  headerSchema,
  RECORD_SCHEMAS,
  upgradeVersionOneRecord,
  type RecordFields,
} from './backupFormat';
import type { ByteSource } from './byteSource';
import { readLines } from './readLines';
import { storedReportSchema } from './reportSchema';
import { createDamagedError, TransferError, type TransferOptions } from './transferError';

// At up to 4 rows per set, a batch stays near the size at which WatermelonDB rebuilds its indexes.
const PAGE_SET_COUNT = 200;
const PAGE_BYTES = 2 * MEGABYTE;

export interface BackupSet {
  set: WorkoutSet;
  keypoints: string | null;
  report: SetReport | null;
  summary: SetSummary | null;
  byteCount: number;
}

export interface BackupWorkout {
  session: Session;
  sets: BackupSet[];
}

/** Everything in a backup except its workouts. */
export interface BackupContents extends RecordFields<'settings'> {
  exercises: CustomExercise[];
  routines: Routine[];
}

function toBackupSet(record: RecordFields<'set'>, session: Session, byteCount: number): BackupSet {
  const { setType, keypoints, report: storedReport, summary, ...fields } = record;
  const report = storedReport && storedReportSchema.assert(storedReport);
  // No defaults are spread in, so a new field of WorkoutSet is a type error until a backup has it.
  const set: WorkoutSet = {
    ...fields,
    type: setType,
    sessionId: session.id,
    localDate: session.localDate,
    videoFileName: null,
    status: fields.cameraAngle ? 'pending' : 'logged',
    failureReason: null,
    metricSummaries: [],
    femurTibiaRatio: null,
    analysisVersion: null,
    ...(report && summarizeReport(report)),
  };
  return { set, keypoints, report, summary: summary as SetSummary | null, byteCount };
}

/** Checks each line, and collects whole workouts into a page. */
class RecordCollector {
  version: number | null = null;
  settings: RecordFields<'settings'> | null = null;
  readonly exercises: CustomExercise[] = [];
  readonly routines: Routine[] = [];
  page: BackupWorkout[] = [];
  hasEnded = false;
  private checksum = 0;

  addLine(line: string): void {
    if (this.hasEnded) throw new Error('A line follows the end record.');
    const record = JSON.parse(line) as Record<string, unknown>;
    if (this.version === null) this.version = headerSchema.assert(record).version;
    else this.addRecord(this.version === 1 ? upgradeVersionOneRecord(record) : record, line.length);
    this.checksum = formatRecord(record, this.checksum).checksum;
  }

  private addRecord(
    { type: recordType, ...fields }: Record<string, unknown>,
    byteCount: number,
  ): void {
    const workout = this.page.at(-1);
    if (recordType === 'settings') this.settings = RECORD_SCHEMAS.settings.assert(fields);
    else if (recordType === 'exercise') this.exercises.push(RECORD_SCHEMAS.exercise.assert(fields));
    else if (recordType === 'routine') this.routines.push(RECORD_SCHEMAS.routine.assert(fields));
    else if (recordType === 'session') {
      const session = { ...RECORD_SCHEMAS.session.assert(fields), restTimer: null };
      this.page.push({ session, sets: [] });
    } else if (recordType === 'set' && workout) {
      workout.sets.push(toBackupSet(RECORD_SCHEMAS.set.assert(fields), workout.session, byteCount));
    } else if (recordType === 'end') {
      const { checksum } = RECORD_SCHEMAS.end.assert(fields);
      if (checksum !== this.checksum)
        throw new Error(`checksum is ${this.checksum}; expected ${checksum}.`);
      this.hasEnded = true;
    } else
      throw new Error(`type is "${String(recordType)}"; expected a record that can stand here.`);
  }
}

function isPageFull(workouts: BackupWorkout[]): boolean {
  const sets = workouts.flatMap((workout) => workout.sets);
  const byteCount = sets.reduce((sum, set) => sum + set.byteCount, 0);
  return workouts.length + sets.length >= PAGE_SET_COUNT || byteCount >= PAGE_BYTES;
}

/**
 * Awaits onPage for each page of workouts, and resolves only when the whole file is valid. Pages
 * come before the checksum, so what onPage does must be reversible.
 */
export async function readBackup(
  source: ByteSource,
  onPage: (workouts: BackupWorkout[]) => Promise<void>,
  options: TransferOptions,
): Promise<BackupContents> {
  const collector = new RecordCollector();

  async function readLine(line: string): Promise<void> {
    const workoutCount = collector.page.length;
    try {
      collector.addLine(line);
    } catch (error) {
      throw createDamagedError(`A record is invalid: ${error}`);
    }
    const { version, page } = collector;
    if (version !== null && version > BACKUP_VERSION) {
      const message = `version is ${version}; expected at most ${BACKUP_VERSION}.`;
      throw new TransferError({ cause: 'newer' }, message);
    }
    // A new session completes the workouts before it.
    if (page.length > workoutCount && isPageFull(page)) await onPage(page.splice(0, workoutCount));
  }

  await readLines(source, readLine, options);
  const { hasEnded, settings, exercises, routines, page } = collector;
  if (!hasEnded || !settings) throw createDamagedError('The file ends before its end record.');
  await onPage(page);
  return { ...settings, exercises, routines };
}
