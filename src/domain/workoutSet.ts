import type { FailureReason, MetricResult, SetReport } from '@/analysis/setReport';
import type { CameraAngle, ProfileId } from '@/exercises/identifiers';
import type { LocalDate } from './localDate';
import type { SetValues } from './setEntry';

export const SET_STATUSES = ['logged', 'pending', 'analysed', 'failed'] as const;

export type SetStatus = (typeof SET_STATUSES)[number];

/** Holds the fields of a MetricResult that lists and charts need. */
type MetricSummary = Pick<MetricResult, 'metric' | 'state' | 'unit' | 'deviation' | 'tolerance'>;

/** Holds the fields of a set that an analysis writes. */
interface SetOutcome {
  status: SetStatus;
  failureReason: FailureReason | null;
  /** Is empty unless status is analysed. */
  metricSummaries: MetricSummary[];
  femurTibiaRatio: number | null;
}

export interface WorkoutSet extends SetValues, SetOutcome {
  id: string;
  sessionId: string;
  exerciseId: ProfileId;
  /** Equals the date of its session, also for a set after midnight. */
  localDate: LocalDate;
  performedAtMs: number;
  cameraAngle: CameraAngle | null;
  /** Is null when the set was not filmed, or its video was deleted or omitted from a backup. */
  videoFileName: string | null;
  videoDurationMs: number | null;
}

export const UNFILMED_SET_FIELDS = {
  status: 'logged',
  cameraAngle: null,
  videoFileName: null,
  videoDurationMs: null,
  failureReason: null,
  metricSummaries: [],
  femurTibiaRatio: null,
} satisfies Partial<WorkoutSet>;

export function countFlags(set: WorkoutSet): number {
  return set.metricSummaries.filter(({ state }) => state === 'flagged').length;
}

export function summarizeReport(report: SetReport): SetOutcome {
  const isAnalyzed = report.status === 'analysed';
  return {
    status: report.status,
    failureReason: report.failureReason,
    metricSummaries: (isAnalyzed ? report.metrics : []).map(
      ({ metric, state, unit, deviation, tolerance }) => ({
        metric,
        state,
        unit,
        deviation,
        tolerance,
      }),
    ),
    femurTibiaRatio: isAnalyzed ? report.femurTibiaSample : null,
  };
}

/** Orders sets by recording time. The id makes the order total. */
export function compareSets(first: WorkoutSet, second: WorkoutSet): number {
  return first.performedAtMs - second.performedAtMs || (first.id < second.id ? -1 : 1);
}

export interface NumberedSet {
  set: WorkoutSet;
  /** Is the position among the sets of its exercise in its session, from 1. */
  setNumber: number;
}

/** sets must be in recording order and contain whole sessions. */
export function numberSets(sets: WorkoutSet[]): NumberedSet[] {
  const counts = new Map<string, number>();
  return sets.map((set) => {
    const key = `${set.sessionId}/${set.exerciseId}`;
    const setNumber = (counts.get(key) ?? 0) + 1;
    counts.set(key, setNumber);
    return { set, setNumber };
  });
}

/** Returns the exercises of sets in order of first appearance. */
export function listExerciseIds(sets: WorkoutSet[]): ProfileId[] {
  return [...new Set(sets.map((set) => set.exerciseId))];
}
