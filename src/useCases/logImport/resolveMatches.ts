import type { ReadRepositories } from '@/database/repositories/createRepositories';
import type { ImportRecord } from '@/domain/importRecord';
import { BUILT_IN_EXERCISES } from '@/exercises/library/builtInExercises';
import type { Exercise } from '@/exercises/library/exercise';
import { getCustomExerciseId } from '@/logImport/importIds';
import {
  inferCustomExercise,
  listExerciseUsage,
  matchBuiltInExercise,
  type ExerciseUsage,
} from '@/logImport/matchExercises';
import { normalizeText } from '@/logImport/parsing/normalizeText';
import type { Workout } from '@/logImport/resolveLog';
import type { SourceExercise } from '@/logImport/sourceLog';

export type ChangedMatches = ImportRecord['changedMatches'];

export interface ExerciseMatch {
  source: SourceExercise;
  label: string;
  setCount: number;
  exercise: Exercise;
  /** Is true when the import creates exercise. */
  isNew: boolean;
}

const getNameKey = (name: string): string => normalizeText(name) || name;

/**
 * Takes the first of: the lifter's choice now or in an earlier import, a custom exercise of that
 * name, a built-in exercise with that alias, and a new custom exercise.
 */
export async function resolveMatches(
  repositories: ReadRepositories,
  workouts: Workout[],
  changedMatches: ChangedMatches,
): Promise<ExerciseMatch[]> {
  const customExercises = await repositories.exercises.listCustom();
  const byId = new Map<string, Exercise>(
    [...BUILT_IN_EXERCISES, ...customExercises].map((exercise) => [exercise.id, exercise]),
  );
  const customByName = new Map(
    customExercises.map((exercise) => [getNameKey(exercise.name), exercise]),
  );
  const imports = await repositories.state.get('imports');
  const choices = new Map(
    [...imports, { changedMatches }].flatMap((record) => Object.entries(record.changedMatches)),
  );

  function findExercise(usage: ExerciseUsage): Exercise | null {
    const choice = choices.get(usage.source.key);
    return (
      (choice ? byId.get(choice) : null) ??
      byId.get(getCustomExerciseId(usage.source)) ??
      customByName.get(getNameKey(usage.label)) ??
      (choice === null ? null : matchBuiltInExercise(usage))
    );
  }

  const newByName = new Map<string, Exercise>();
  function getNewExercise(usage: ExerciseUsage): Exercise {
    const name = getNameKey(usage.label);
    const exercise = newByName.get(name) ?? {
      id: getCustomExerciseId(usage.source),
      ...inferCustomExercise(usage),
    };
    newByName.set(name, exercise);
    return exercise;
  }

  return listExerciseUsage(workouts).map((usage) => {
    const { source, label, sets } = usage;
    const exercise = findExercise(usage);
    const setCount = sets.length;
    return {
      source,
      label,
      setCount,
      exercise: exercise ?? getNewExercise(usage),
      isNew: !exercise,
    };
  });
}
