import { compareSetTimes, type WorkoutSet } from '@/domain/log/workoutSet';
import type { MetricPoint } from '@/domain/progress/progressSeries';
import type { Metric } from '@/exercises/identifiers';
import { getMetricTitle } from '@/exercises/labels';
import type { Exercise } from '@/exercises/library/exercise';
import { getProfile } from '@/exercises/profiles/catalog';
import type { FormSeries } from '@/useCases/progress/progress';

/** An exercise can lose its profile, so the set's own profile names the metric. */
export function getSeriesName({ metric, points }: FormSeries): string {
  return getCheckName(metric, points.at(-1)?.set.profileId ?? null);
}

export function getCheckName(metric: Metric, profileId: Exercise['profileId']): string {
  return getMetricTitle(profileId && getProfile(profileId), metric);
}

export function listComparedPoints({ points }: FormSeries): MetricPoint[] {
  return points.filter(({ deviation }) => deviation !== null);
}

export function countFlaggedSets({ points }: FormSeries): number {
  return points.filter(({ isFlagged }) => isFlagged).length;
}

/** Orders the series with an open issue first, then by their number of flagged sets. */
export function sortFormSeries(allSeries: readonly FormSeries[]): FormSeries[] {
  const rankIssue = ({ issue }: FormSeries): number => (issue?.resolvedAtMs === null ? 0 : 1);
  return [...allSeries].sort(
    (first, second) =>
      rankIssue(first) - rankIssue(second) || countFlaggedSets(second) - countFlaggedSets(first),
  );
}

/** Returns each set that any series compared, oldest first. It is flagged when any series flags it. */
export function listComparedSets(
  allSeries: readonly FormSeries[],
): { set: WorkoutSet; isFlagged: boolean }[] {
  const setsById = new Map<string, { set: WorkoutSet; isFlagged: boolean }>();
  for (const { set, isFlagged } of allSeries.flatMap(listComparedPoints)) {
    setsById.set(set.id, { set, isFlagged: isFlagged || !!setsById.get(set.id)?.isFlagged });
  }
  return [...setsById.values()].sort((first, second) => compareSetTimes(first.set, second.set));
}

/** Assistance is not a load, so an assisted exercise is never charted by weight. */
export function hasLoads(exercise: Exercise, points: readonly { set: WorkoutSet }[]): boolean {
  return exercise.loggingMode !== 'assisted' && points.some(({ set }) => !!set.weight?.value);
}
