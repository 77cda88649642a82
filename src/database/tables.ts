import type { SetSummary } from '@/analysis/comparison/setSummary';
import type { StoredReport } from '@/analysis/reportUpgrade';
import type { CustomExercise } from '@/domain/customExercise';
import type { Draft } from '@/domain/draft';
import type { Routine } from '@/domain/log/routine';
import type { Session } from '@/domain/log/session';
import type { WorkoutSet } from '@/domain/log/workoutSet';
import type { FormIssue } from '@/domain/progress/formIssue';
import type { RecordEntry } from '@/domain/progress/records';
import type { WeekTally } from '@/domain/progress/streak';

export interface Entity {
  id: string;
}

type ColumnType = 'string' | 'number' | 'boolean' | 'json';

/** Each field of Row is a nullable column of the same name. */
export interface Table<Row extends Entity = Entity> {
  name: string;
  columns: Record<Exclude<keyof Row, 'id'>, ColumnType>;
  /** Each index lists its columns in order. */
  indexes: string[][];
}

export const sessionsTable: Table<Session> = {
  name: 'sessions',
  columns: {
    localDate: 'string',
    startedAtMs: 'number',
    lastSetAtMs: 'number',
    endedAtMs: 'number',
    restTimer: 'json',
    name: 'string',
    note: 'string',
    routineId: 'string',
    exercises: 'json',
    modifiedAtMs: 'number',
    importId: 'string',
  },
  indexes: [
    ['localDate'],
    ['startedAtMs'],
    ['endedAtMs'],
    ['routineId', 'startedAtMs'],
    ['name', 'startedAtMs'],
    ['importId', 'startedAtMs'],
    ['modifiedAtMs'],
  ],
};

export const setsTable: Table<WorkoutSet> = {
  name: 'sets',
  columns: {
    sessionId: 'string',
    exerciseId: 'string',
    localDate: 'string',
    performedAtMs: 'number',
    weight: 'json',
    repCount: 'number',
    status: 'string',
    cameraAngle: 'string',
    videoFileName: 'string',
    videoDurationMs: 'number',
    failureReason: 'string',
    metricSummaries: 'json',
    femurTibiaRatio: 'number',
    position: 'number',
    type: 'string',
    durationSec: 'number',
    distanceM: 'number',
    rpe: 'number',
    note: 'string',
    profileId: 'string',
    modifiedAtMs: 'number',
    importId: 'string',
    cue: 'json',
    isRecordingCutShort: 'boolean',
    analysisVersion: 'number',
  },
  indexes: [
    ['sessionId'],
    ['videoFileName'],
    ['exerciseId', 'performedAtMs'],
    ['exerciseId', 'status', 'performedAtMs'],
    ['importId'],
    ['status', 'analysisVersion'],
  ],
};

export const exercisesTable: Table<CustomExercise> = {
  name: 'exercises',
  columns: {
    name: 'string',
    area: 'string',
    equipment: 'string',
    loggingMode: 'string',
    profileId: 'string',
    isArchived: 'boolean',
    modifiedAtMs: 'number',
    importId: 'string',
  },
  indexes: [],
};

export const routinesTable: Table<Routine> = {
  name: 'routines',
  columns: { name: 'string', exercises: 'json', modifiedAtMs: 'number', importId: 'string' },
  indexes: [],
};

/** The id is that of a set. */
export const recordsTable: Table<RecordEntry> = {
  name: 'records',
  columns: {
    exerciseId: 'string',
    sessionId: 'string',
    localDate: 'string',
    performedAtMs: 'number',
    weight: 'json',
    repCount: 'number',
    durationSec: 'number',
    distanceM: 'number',
    marks: 'json',
    isStanding: 'boolean',
    isFirstSession: 'boolean',
  },
  indexes: [['sessionId'], ['exerciseId', 'isStanding'], ['exerciseId', 'performedAtMs']],
};

/** The id is that of an exercise that has a set. */
export const exerciseUsageTable: Table<Entity & { lastSetAtMs: number }> = {
  name: 'exercise_usage',
  columns: { lastSetAtMs: 'number' },
  indexes: [],
};

/** The id is that of a set or a finished draft. See keypointRecord.ts for the format. */
export const keypointsTable: Table<Entity & { record: string }> = {
  name: 'keypoints',
  columns: { record: 'string' },
  indexes: [],
};

/** The id is that of an analysed or failed set. */
export const reportsTable: Table<Entity & { report: StoredReport }> = {
  name: 'reports',
  columns: { report: 'json' },
  indexes: [],
};

/** The id is that of a filmed set. */
export const cueReferencesTable: Table<Entity & { reference: SetSummary }> = {
  name: 'cue_references',
  columns: { reference: 'json' },
  indexes: [],
};

export const draftsTable: Table<Draft> = {
  name: 'drafts',
  columns: {
    exerciseId: 'string',
    cameraAngle: 'string',
    source: 'string',
    startedAtMs: 'number',
    videoFileName: 'string',
    durationMs: 'number',
    isInterrupted: 'boolean',
    profileId: 'string',
    cue: 'json',
  },
  indexes: [],
};

/** Each autosave inserts one row, so that its cost does not depend on the recording's duration. */
export const draftChunksTable: Table<
  Entity & { draftId: string; startMs: number; record: string }
> = {
  name: 'draft_chunks',
  columns: { draftId: 'string', startMs: 'number', record: 'string' },
  indexes: [['draftId']],
};

/** The id is the LocalDate of the week's Monday. */
export const weeksTable: Table<Entity & Omit<WeekTally, 'weekStart'>> = {
  name: 'weeks',
  columns: { sessionCount: 'number', runLength: 'number' },
  indexes: [],
};

export const formIssuesTable: Table<FormIssue> = {
  name: 'form_issues',
  columns: {
    exerciseId: 'string',
    metric: 'string',
    firstFlaggedAtMs: 'number',
    lastFlaggedAtMs: 'number',
    lastFlaggedSetId: 'string',
    okSetCount: 'number',
    resolvedAtMs: 'number',
  },
  indexes: [],
};

/** The id is a LocalMonth. */
export const analysisUsageTable: Table<Entity & { analysisCount: number }> = {
  name: 'analysis_usage',
  columns: { analysisCount: 'number' },
  indexes: [],
};

/** Stores single values by key. See stateRepository.ts. */
export const stateTable: Table<Entity & { value: unknown }> = {
  name: 'app_state',
  columns: { value: 'json' },
  indexes: [],
};

/** A staged write may flush inserts into these tables only. */
export const STAGED_TABLES: Table[] = [
  sessionsTable,
  setsTable,
  keypointsTable,
  reportsTable,
  exercisesTable,
  routinesTable,
];

/** These tables hold only the lifter's training. */
export const TRAINING_TABLES: Table[] = [
  ...STAGED_TABLES,
  cueReferencesTable,
  draftsTable,
  draftChunksTable,
  weeksTable,
  formIssuesTable,
  recordsTable,
  exerciseUsageTable,
];

export const TABLES: Table[] = [...TRAINING_TABLES, analysisUsageTable, stateTable];
