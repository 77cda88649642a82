import { startOfDay, subMonths } from 'date-fns';

import type { FemurRatio } from '@/domain/femurRatio';
import type { FormIssue } from '@/domain/formIssue';
import {
  computeMetricSeries,
  computeTopWeights,
  type MetricSeries,
  type TopWeightPoint,
} from '@/domain/progressSeries';
import { compareSets, listExerciseIds, type WorkoutSet } from '@/domain/workoutSet';
import { PROFILE_IDS, type ProfileId } from '@/exercises/identifiers';
import type { Services } from '@/services/services';

/** Each list starts with the most recent. */
export interface ProgressOverview {
  exerciseIds: ProfileId[];
  analyzedExerciseIds: ProfileId[];
  resolvedIssues: FormIssue[];
  openIssues: FormIssue[];
  femurRatio: FemurRatio;
}

export interface ProgressSeries {
  metrics: (MetricSeries & { issue: FormIssue | null })[];
  topWeights: TopWeightPoint[];
}

async function listExercisesByRecency(
  findSet: (exerciseId: ProfileId) => Promise<WorkoutSet | null>,
): Promise<ProfileId[]> {
  const sets = await Promise.all(PROFILE_IDS.map(findSet));
  return listExerciseIds(
    sets.filter((set) => set !== null).sort(compareSets),
  ).reverse() as ProfileId[];
}

export function getProgressOverview({ database }: Services): Promise<ProgressOverview> {
  return database.read(async (repositories) => ({
    exerciseIds: await listExercisesByRecency((id) => repositories.sets.findLatest(id)),
    analyzedExerciseIds: await listExercisesByRecency((id) =>
      repositories.sets.findLatestAnalyzed(id),
    ),
    resolvedIssues: await repositories.formIssues.listResolved(),
    openIssues: await repositories.formIssues.listOpen(),
    femurRatio: await repositories.state.getFemurRatio(),
  }));
}

/** monthCount is the length of the period that ends today; null is all time. */
export function getProgressSeries(
  { database, clock }: Services,
  { exerciseId, monthCount }: { exerciseId: ProfileId; monthCount: number | null },
): Promise<ProgressSeries> {
  const sinceMs =
    monthCount === null ? 0 : startOfDay(subMonths(clock.getNowMs(), monthCount)).getTime();
  return database.read(async (repositories) => {
    const sets = await repositories.sets.listByExercise(exerciseId, sinceMs);
    const issues = await repositories.formIssues.listByExercise(exerciseId);
    return {
      metrics: computeMetricSeries(sets).map((series) => ({
        ...series,
        issue: issues.find(({ metric }) => metric === series.metric) ?? null,
      })),
      topWeights: computeTopWeights(sets),
    };
  });
}
