import type { Cue, FailureReason, MetricResult, SetReport } from '@/analysis/setReport';
import type { CameraAngle, ProfileId } from '@/exercises/identifiers';
import type { ExerciseId } from '@/exercises/library/exercise';
import type { LocalDate } from '../localDate';
import { BLANK_SET_FIELDS, isWarmUp, type SetFields } from './setValues';

export const SET_STATUSES = ['logged', 'pending', 'analysed', 'failed'] as const;

export type SetStatus = (typeof SET_STATUSES)[number];

/** Holds the fields of a MetricResult that lists and charts need. */
type MetricSummary = Pick<
  MetricResult,
  | 'metric'
  | 'measurementId'
  | 'state'
  | 'unit'
  | 'bestValue'
  | 'worstValue'
  | 'deviation'
  | 'tolerance'
>;

/** Holds the fields of a set that an analysis writes. */
interface SetOutcome {
  status: SetStatus;
  failureReason: FailureReason | null;
  /** Is empty unless status is analysed. */
  metricSummaries: MetricSummary[];
  femurTibiaRatio: number | null;
  /** Is the latest analysis version that has read the set; null before version 2. */
  analysisVersion: number | null;
}

export interface WorkoutSet extends SetFields, SetOutcome {
  id: string;
  sessionId: string;
  exerciseId: ExerciseId;
  /** Orders the planned and logged sets of one exercise in a session. */
  position: number;
  /** Equals the date of its session, also for a set after midnight. */
  localDate: LocalDate;
  performedAtMs: number;
  /** Is the time of the lifter's last edit. An analysis does not change it. */
  modifiedAtMs: number;
  importId: string | null;
  /** Is the profile that the set was filmed with. It and cameraAngle are null when status is logged. */
  profileId: ProfileId | null;
  cameraAngle: CameraAngle | null;
  /** Is null when the set was not filmed, or its video was deleted or omitted from a backup. */
  videoFileName: string | null;
  videoDurationMs: number | null;
  /** Is true when a call or a crash ended the recording. */
  isRecordingCutShort: boolean;
  /** Is the live cue that the lifter was given. */
  cue: Cue | null;
}

const UNFILMED_SET_FIELDS = {
  status: 'logged',
  profileId: null,
  cameraAngle: null,
  videoFileName: null,
  videoDurationMs: null,
  failureReason: null,
  metricSummaries: [],
  femurTibiaRatio: null,
  analysisVersion: null,
  isRecordingCutShort: false,
  cue: null,
} satisfies Partial<WorkoutSet>;

type RequiredSetField = 'id' | 'sessionId' | 'exerciseId' | 'localDate' | 'performedAtMs';

/** Returns an unfilmed working set, unless fields says otherwise. */
export function createLoggedSet(
  fields: Pick<WorkoutSet, RequiredSetField> & Partial<WorkoutSet>,
): WorkoutSet {
  return {
    ...BLANK_SET_FIELDS,
    ...UNFILMED_SET_FIELDS,
    position: fields.performedAtMs,
    modifiedAtMs: fields.performedAtMs,
    importId: null,
    ...fields,
  };
}

export function countFlags(set: WorkoutSet): number {
  return set.metricSummaries.filter(({ state }) => state === 'flagged').length;
}

/** A flag against the session's best set counts like one within the set. */
function summarizeMetric(result: MetricResult, { setComparison }: SetReport): MetricSummary {
  const { metric, measurementId, state, unit, bestValue, worstValue, deviation, tolerance } =
    result;
  const summary = {
    metric,
    measurementId,
    state,
    unit,
    bestValue,
    worstValue,
    deviation,
    tolerance,
  };
  const comparison = setComparison?.metrics.find((candidate) => candidate.metric === metric);
  if (state === 'flagged' || comparison?.state !== 'flagged') return summary;
  return {
    metric,
    measurementId: comparison.measurementId,
    state: 'flagged',
    unit: comparison.unit,
    bestValue: comparison.referenceValue,
    worstValue: comparison.value,
    deviation: Math.abs(comparison.value - comparison.referenceValue),
    tolerance: comparison.tolerance,
  };
}

export function summarizeReport(report: SetReport): SetOutcome {
  const isAnalyzed = report.status === 'analysed';
  return {
    status: report.status,
    failureReason: isAnalyzed ? null : report.failureReason,
    metricSummaries: isAnalyzed
      ? report.metrics.map((result) => summarizeMetric(result, report))
      : [],
    femurTibiaRatio: isAnalyzed ? report.femurTibiaSample : null,
    analysisVersion: report.analysisVersion,
  };
}

type TimedSet = Pick<WorkoutSet, 'id' | 'performedAtMs'>;
type PositionedSet = Pick<WorkoutSet, 'id' | 'position'> & { performedAtMs?: number };

/** Orders sets by recording time. The id makes the order total. */
export function compareSetTimes(first: TimedSet, second: TimedSet): number {
  return first.performedAtMs - second.performedAtMs || (first.id < second.id ? -1 : 1);
}

/** Orders the sets of one exercise in one session as its table shows them. */
export function comparePositions(first: PositionedSet, second: PositionedSet): number {
  return (
    first.position - second.position ||
    (first.performedAtMs ?? 0) - (second.performedAtMs ?? 0) ||
    (first.id < second.id ? -1 : 1)
  );
}

export interface NumberedSet {
  set: WorkoutSet;
  /** Counts from 1 within its session and exercise. Warm-ups are numbered separately. */
  setNumber: number;
}

/** sets must hold all sets of an exercise in a session, or none. The result keeps their order. */
export function numberSets(sets: WorkoutSet[]): NumberedSet[] {
  const counts = new Map<string, number>();
  const setNumbers = new Map<string, number>();
  for (const set of [...sets].sort(comparePositions)) {
    const key = `${set.sessionId}/${set.exerciseId}/${isWarmUp(set)}`;
    const setNumber = (counts.get(key) ?? 0) + 1;
    counts.set(key, setNumber);
    setNumbers.set(set.id, setNumber);
  }
  return sets.map((set) => ({ set, setNumber: setNumbers.get(set.id) ?? 0 }));
}

/** Returns the exercises of sets in order of first appearance. */
export function listExerciseIds(sets: WorkoutSet[]): ExerciseId[] {
  return [...new Set(sets.map((set) => set.exerciseId))];
}
