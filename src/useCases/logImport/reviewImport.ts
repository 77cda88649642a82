import { BUILT_IN_EXERCISES } from '@/exercises/library/builtInExercises';
import type { Exercise } from '@/exercises/library/exercise';
import { countNewSets } from '@/logImport/planWorkouts';
import { resolveLog, type Answers, type ResolvedLog } from '@/logImport/resolveLog';
import type { SourceLog } from '@/logImport/sourceLog';
import type { Services } from '@/services/services';
import type { TransferOptions } from '../transfer/transferError';
import { forEachPlanPage } from './forEachPlanPage';
import { resolveMatches, type ChangedMatches, type ExerciseMatch } from './resolveMatches';

export interface ImportRequest {
  sourceLog: SourceLog;
  answers: Answers;
  changedMatches: ChangedMatches;
}

interface ImportCounts {
  newWorkoutCount: number;
  /** Includes the sets that are added to stored workouts. */
  newSetCount: number;
  /** Counts the stored workouts that gain a set. */
  extendedWorkoutCount: number;
  /** Counts the stored workouts that gain nothing. */
  existingWorkoutCount: number;
}

export interface ImportReview extends ImportRequest, ImportCounts {
  log: ResolvedLog;
  matches: ExerciseMatch[];
  /** The exercises that a name can be matched to. */
  exercises: Exercise[];
}

/** Describes what importLog would add, and changes nothing. */
export function reviewImport(
  { database }: Services,
  { sourceLog, answers, changedMatches }: ImportRequest,
  options: TransferOptions = {},
): Promise<ImportReview> {
  return database.read(async (repositories) => {
    const log = resolveLog(sourceLog, answers);
    const matches = await resolveMatches(repositories, log.workouts, changedMatches);
    const counts: ImportCounts = {
      newWorkoutCount: 0,
      newSetCount: 0,
      extendedWorkoutCount: 0,
      existingWorkoutCount: 0,
    };
    await forEachPlanPage(
      repositories,
      { log, matches },
      async (plans) => {
        for (const plan of plans) {
          const newSetCount = countNewSets(plan);
          counts.newSetCount += newSetCount;
          if (!plan.stored) counts.newWorkoutCount++;
          else if (newSetCount > 0) counts.extendedWorkoutCount++;
          else counts.existingWorkoutCount++;
        }
      },
      options,
    );
    const customExercises = await repositories.exercises.listCustom();
    const exercises = [
      ...BUILT_IN_EXERCISES,
      ...customExercises.filter(({ isArchived }) => !isArchived),
    ];
    return { sourceLog, answers, changedMatches, log, matches, exercises, ...counts };
  });
}
