import { lightFormat } from 'date-fns';
import { strToU8 } from 'fflate';
import { unparse } from 'papaparse';

import type { ReadRepositories } from '@/database/repositories/createRepositories';
import { toLocalDate } from '@/domain/localDate';
import { getSessionDurationMs, type ExercisePlan, type Session } from '@/domain/log/session';
import type { SetType } from '@/domain/log/setValues';
import { groupSupersets } from '@/domain/log/supersets';
import { listSessionExercises } from '@/domain/log/workout';
import {
  comparePositions,
  numberSets,
  type SetStatus,
  type WorkoutSet,
} from '@/domain/log/workoutSet';
import { toWallClock } from '@/domain/timeZone';
import { CAMERA_ANGLE_LABELS, getMetricTitle } from '@/exercises/labels';
import { findBuiltInExercise } from '@/exercises/library/builtInExercises';
import type { Exercise } from '@/exercises/library/exercise';
import {
  BODY_AREA_LABELS,
  EQUIPMENT_LABELS,
  LOGGING_MODE_LABELS,
} from '@/exercises/library/labels';
import { getProfile } from '@/exercises/profiles/catalog';
import { FORMULA_PATTERN } from '@/logImport/formulaEscape';
import type { ChunkWriter } from '@/services/fileExchange';
import type { Services } from '@/services/services';
import { forEachSession } from './forEachSession';
import type { TransferOptions } from './transferError';

/** Without it, Excel reads UTF-8 as the system code page and misreads "45°". */
const BYTE_ORDER_MARK = '\uFEFF';
const STATUS_LABELS: Record<SetStatus, string> = {
  logged: 'Logged',
  pending: 'Pending analysis',
  analysed: 'Analysed',
  failed: 'Analysis failed',
};
const SET_TYPE_LABELS: Record<SetType, string> = {
  warmUp: 'Warm-up',
  working: 'Working',
  drop: 'Drop',
  failure: 'Failure',
};

interface CsvLine {
  session: Session;
  sessionNumber: number;
  exercise: Exercise;
  plan: ExercisePlan;
  supersetNumber: number | null;
  set: WorkoutSet;
  setNumber: number;
}

type Cell = string | number | null;

function formatFlaggedMetrics({ set: { profileId, metricSummaries } }: CsvLine): Cell {
  const flaggedMetrics = metricSummaries.filter(({ state }) => state === 'flagged');
  return (
    profileId &&
    flaggedMetrics.map(({ metric }) => getMetricTitle(getProfile(profileId), metric)).join(', ')
  );
}

/** The first ten columns are those of version 1. logImport/parsing/columns.ts reads these names. */
const COLUMNS: Record<string, (line: CsvLine) => Cell> = {
  Date: ({ set }) => set.localDate,
  Session: ({ sessionNumber }) => sessionNumber,
  Exercise: ({ exercise }) => exercise.name,
  Set: ({ setNumber }) => setNumber,
  Weight: ({ set }) => set.weight?.value ?? null,
  Unit: ({ set }) => set.weight?.unit ?? null,
  Reps: ({ set }) => set.repCount,
  Status: ({ set }) => STATUS_LABELS[set.status],
  'Camera angle': ({ set }) => set.cameraAngle && CAMERA_ANGLE_LABELS[set.cameraAngle],
  'Flagged rows': formatFlaggedMetrics,
  'Set type': ({ set }) => SET_TYPE_LABELS[set.type],
  RPE: ({ set }) => set.rpe,
  'Time (s)': ({ set }) => set.durationSec,
  'Distance (m)': ({ set }) => set.distanceM,
  'Set note': ({ set }) => set.note,
  Workout: ({ session }) => session.name,
  'Start time': ({ session }) => lightFormat(toWallClock(session.startedAtMs), 'HH:mm:ss'),
  'Workout duration (s)': ({ session }) => Math.round(getSessionDurationMs(session) / 1000),
  'Workout note': ({ session }) => session.note,
  Superset: ({ supersetNumber }) => supersetNumber,
  'Rest (s)': ({ plan }) => plan.restDurationSec,
  'Exercise note': ({ plan }) => plan.note,
  Area: ({ exercise }) => BODY_AREA_LABELS[exercise.area],
  Equipment: ({ exercise }) => EQUIPMENT_LABELS[exercise.equipment],
  'Own exercise': ({ exercise: { id, loggingMode } }) =>
    findBuiltInExercise(id) ? null : LOGGING_MODE_LABELS[loggingMode],
};

function formatRecords(records: Cell[][]): string {
  // Papa Parse's own pattern misses a formula that has a second line.
  return `${unparse(records, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** Returns the sets as the session's table shows them. */
function listLines(
  session: Session,
  sets: WorkoutSet[],
  sessionNumber: number,
  exercises: Map<string, Exercise>,
): CsvLine[] {
  const numberedSets = numberSets([...sets].sort(comparePositions));
  let supersetCount = 0;
  return groupSupersets(listSessionExercises({ session, sets })).flatMap((plans) => {
    const supersetNumber = plans.length > 1 ? ++supersetCount : null;
    return plans.flatMap((plan) =>
      numberedSets
        .filter(({ set }) => set.exerciseId === plan.exerciseId)
        .map((numberedSet) => {
          const exercise = exercises.get(plan.exerciseId)!;
          return { ...numberedSet, session, sessionNumber, exercise, plan, supersetNumber };
        }),
    );
  });
}

async function writeCsv(
  repositories: ReadRepositories,
  writeChunk: ChunkWriter,
  options: TransferOptions,
): Promise<void> {
  const exercises = new Map<string, Exercise>();
  let sessionNumber = 0;

  async function writeSession(session: Session, sets: WorkoutSet[]): Promise<void> {
    for (const { exerciseId } of sets) {
      if (!exercises.has(exerciseId))
        exercises.set(exerciseId, await repositories.exercises.get(exerciseId));
    }
    const records = listLines(session, sets, ++sessionNumber, exercises).map((line) =>
      Object.values(COLUMNS).map((getCell) => getCell(line)),
    );
    await writeChunk(strToU8(formatRecords(records)));
  }

  await writeChunk(strToU8(BYTE_ORDER_MARK + formatRecords([Object.keys(COLUMNS)])));
  await forEachSession(repositories, writeSession, options);
}

/** Writes one CSV record for each set and opens the share sheet. */
export function shareCsv(
  { clock, database, fileExchange }: Services,
  options: TransferOptions = {},
): Promise<void> {
  return fileExchange.shareFile({
    fileName: `formline-sets-${toLocalDate(clock.getNowMs())}.csv`,
    mimeType: 'text/csv',
    writeContent: (writeChunk) =>
      database.read((repositories) => writeCsv(repositories, writeChunk, options)),
  });
}
