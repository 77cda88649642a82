import { startOfDay, subMonths } from 'date-fns';

import type { ReadRepositories } from '@/database/repositories/createRepositories';
import { getFutureCutoffMs } from '@/domain/log/session';
import type { FemurRatio } from '@/domain/progress/femurRatio';
import type { FormIssue } from '@/domain/progress/formIssue';
import {
  computeMetricSeries,
  computeStrengthSeries,
  type MetricSeries,
  type StrengthSeries,
} from '@/domain/progress/progressSeries';
import { fromWallClock, toWallClock } from '@/domain/timeZone';
import type { Exercise, ExerciseId } from '@/exercises/library/exercise';
import type { Services } from '@/services/services';
import { readRecentExerciseIds } from './exerciseHistory';

/** Each list starts with the most recent. */
export interface ProgressOverview {
  exercises: Exercise[];
  /** Is the latest exercise that has an analysed set, or else the latest; null without a set. */
  defaultExercise: Exercise | null;
  resolvedIssues: FormIssue[];
  openIssues: FormIssue[];
  femurRatio: FemurRatio;
}

export interface FormSeries extends MetricSeries {
  issue: FormIssue | null;
}

interface SeriesInput {
  exerciseId: ExerciseId;
  /** Is the length of the period that ends today. Null is all time. */
  monthCount: number | null;
}

async function findDefaultExercise(
  { sets }: ReadRepositories,
  exercises: Exercise[],
): Promise<Exercise | null> {
  for (const exercise of exercises.filter(({ profileId }) => profileId !== null)) {
    if (await sets.findLatestAnalyzed(exercise.id)) return exercise;
  }
  return exercises[0] ?? null;
}

export function getProgressOverview({ clock, database }: Services): Promise<ProgressOverview> {
  return database.read(async (repositories) => {
    const exerciseIds = await readRecentExerciseIds(repositories, clock.getNowMs());
    const exercises = await repositories.exercises.listByIds(exerciseIds);
    return {
      exercises,
      defaultExercise: await findDefaultExercise(repositories, exercises),
      resolvedIssues: await repositories.formIssues.listResolved(),
      openIssues: await repositories.formIssues.listOpen(),
      femurRatio: await repositories.state.getFemurRatio(),
    };
  });
}

/** The period omits sets that are dated in the future, so that none is charted as the latest. */
function getPeriod(nowMs: number, monthCount: number | null): { sinceMs: number; untilMs: number } {
  return {
    sinceMs:
      monthCount === null
        ? Number.MIN_SAFE_INTEGER
        : fromWallClock(startOfDay(subMonths(toWallClock(nowMs), monthCount))),
    untilMs: getFutureCutoffMs(nowMs),
  };
}

/** Weights are in the unit of the settings. */
export function getStrengthSeries(
  { clock, database }: Services,
  { exerciseId, monthCount }: SeriesInput,
): Promise<StrengthSeries[]> {
  const period = getPeriod(clock.getNowMs(), monthCount);
  return database.read(async (repositories) =>
    computeStrengthSeries(await repositories.sets.listByExercise(exerciseId, period), {
      loggingMode: (await repositories.exercises.get(exerciseId)).loggingMode,
      unit: (await repositories.state.getSettings()).unit,
      recordEntries: await repositories.records.listByExercise(exerciseId, period),
    }),
  );
}

export function getFormSeries(
  { clock, database }: Services,
  { exerciseId, monthCount }: SeriesInput,
): Promise<FormSeries[]> {
  const period = getPeriod(clock.getNowMs(), monthCount);
  return database.read(async (repositories) => {
    const sets = await repositories.sets.listAnalyzed(exerciseId, period);
    const issues = await repositories.formIssues.listByExercise(exerciseId);
    return computeMetricSeries(sets).map((series) => ({
      ...series,
      issue: issues.find(({ metric }) => metric === series.metric) ?? null,
    }));
  });
}
