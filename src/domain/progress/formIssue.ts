import type { Metric } from '@/exercises/identifiers';
import type { ExerciseId } from '@/exercises/library/exercise';
import type { WorkoutSet } from '../log/workoutSet';

export const RESOLVING_SET_COUNT = 3;

/** A form issue is a metric of one exercise that has been flagged at least once. */
export interface FormIssue {
  id: string;
  exerciseId: ExerciseId;
  metric: Metric;
  firstFlaggedAtMs: number;
  lastFlaggedAtMs: number;
  lastFlaggedSetId: string;
  /** Counts the consecutive OK sets since the last flag, at most RESOLVING_SET_COUNT. */
  okSetCount: number;
  resolvedAtMs: number | null;
}

/** Applies sets, which must be in recording order and later than those in initialIssues. */
export function replayFormIssues(sets: WorkoutSet[], initialIssues: FormIssue[] = []): FormIssue[] {
  const issues = new Map(initialIssues.map((issue) => [issue.id, issue]));
  for (const set of sets) {
    for (const { metric, state } of set.metricSummaries) {
      const id = `${set.exerciseId}.${metric}`;
      const issue = issues.get(id);
      if (state === 'flagged') {
        issues.set(id, {
          id,
          exerciseId: set.exerciseId,
          metric,
          firstFlaggedAtMs: issue?.firstFlaggedAtMs ?? set.performedAtMs,
          lastFlaggedAtMs: set.performedAtMs,
          lastFlaggedSetId: set.id,
          okSetCount: 0,
          resolvedAtMs: null,
        });
      } else if (state === 'ok' && issue?.resolvedAtMs === null) {
        const okSetCount = issue.okSetCount + 1;
        const resolvedAtMs = okSetCount === RESOLVING_SET_COUNT ? set.performedAtMs : null;
        issues.set(id, { ...issue, okSetCount, resolvedAtMs });
      }
    }
  }
  return [...issues.values()];
}
