import type { ReadRepositories, Repositories } from '@/database/repositories/createRepositories';
import type { CustomExercise } from '@/domain/customExercise';
import {
  canMerge,
  findNameConflict,
  parseExerciseFields,
  type ExerciseFields,
} from '@/domain/exerciseFields';
import type { ExercisePlan } from '@/domain/log/session';
import { BLANK_SET_VALUES } from '@/domain/log/setValues';
import { BUILT_IN_EXERCISES, findBuiltInExercise } from '@/exercises/library/builtInExercises';
import type { Exercise, ExerciseId } from '@/exercises/library/exercise';
import type { Services } from '@/services/services';
import { moveExerciseHistory } from '../log/moveExerciseHistory';
import { getModificationMs } from '../log/workoutStore';

interface ExerciseInput {
  exerciseId: ExerciseId;
}

export interface ExerciseDetails {
  exercise: Exercise;
  isCustom: boolean;
  setCount: number;
}

async function readExercises(repositories: ReadRepositories): Promise<Exercise[]> {
  return [...BUILT_IN_EXERCISES, ...(await repositories.exercises.listCustom())];
}

async function readCustomExercise(
  repositories: ReadRepositories,
  exerciseId: ExerciseId,
): Promise<CustomExercise> {
  const exercise = await repositories.exercises.findCustom(exerciseId);
  if (!exercise) throw new Error('exerciseId is not the id of a custom exercise.');
  return exercise;
}

async function assertNameIsFree(
  repositories: ReadRepositories,
  name: string,
  edited: Exercise | null,
): Promise<void> {
  if (findNameConflict(await readExercises(repositories), name, edited)) {
    throw new Error('fields.name is the name of another exercise.');
  }
}

/** Lists the built-in and the custom exercises, archived ones included. */
export function listExercises({ database }: Services): Promise<Exercise[]> {
  return database.read(readExercises);
}

/** Returns null for an unknown exerciseId. */
export function getExerciseDetails(
  { database }: Services,
  { exerciseId }: ExerciseInput,
): Promise<ExerciseDetails | null> {
  return database.read(async ({ exercises, sets }) => {
    const exercise = await exercises.find(exerciseId);
    if (!exercise) return null;
    const isCustom = findBuiltInExercise(exerciseId) === null;
    return { exercise, isCustom, setCount: await sets.countByExercise(exerciseId) };
  });
}

export function createExercise(
  { database, clock }: Services,
  input: { fields: ExerciseFields },
): Promise<Exercise> {
  return database.write(async (repositories) => {
    const fields = parseExerciseFields(input.fields);
    await assertNameIsFree(repositories, fields.name, null);
    const exercise = {
      ...fields,
      id: database.createId(),
      isArchived: false,
      modifiedAtMs: clock.getNowMs(),
      importId: null,
    };
    repositories.exercises.insert(exercise);
    return exercise;
  });
}

/** Values that were planned for another logging mode would be logged although no column shows them. */
async function clearPlannedValues(
  { sessions, routines }: Repositories,
  exerciseId: ExerciseId,
  nowMs: number,
): Promise<void> {
  const isAffected = (plan: ExercisePlan): boolean => plan.exerciseId === exerciseId;
  const session = await sessions.findOpen();
  if (session?.exercises.some(isAffected)) {
    const exercises = session.exercises.map((plan) =>
      isAffected(plan)
        ? { ...plan, plannedSets: plan.plannedSets.map((set) => ({ ...set, ...BLANK_SET_VALUES })) }
        : plan,
    );
    sessions.update(session, { exercises, modifiedAtMs: getModificationMs(session, nowMs) });
  }
  for (const routine of await routines.listAll()) {
    if (!routine.exercises.some(isAffected)) continue;
    const exercises = routine.exercises.map((plan) =>
      isAffected(plan)
        ? {
            ...plan,
            sets: plan.sets.map(({ type }) => ({
              type,
              repCount: null,
              durationSec: null,
              distanceM: null,
            })),
          }
        : plan,
    );
    routines.update(routine, { exercises, modifiedAtMs: getModificationMs(routine, nowMs) });
  }
}

/** Rejects a change of loggingMode once the exercise has a set, whose values it would misread. */
export function updateExercise(
  { database, clock }: Services,
  input: ExerciseInput & { fields: ExerciseFields },
): Promise<void> {
  return database.write(async (repositories) => {
    const fields = parseExerciseFields(input.fields);
    const exercise = await readCustomExercise(repositories, input.exerciseId);
    await assertNameIsFree(repositories, fields.name, exercise);
    const isModeChanged = fields.loggingMode !== exercise.loggingMode;
    if (isModeChanged && (await repositories.sets.countByExercise(exercise.id)) > 0) {
      throw new Error('fields.loggingMode cannot change, because the exercise has sets.');
    }
    if (isModeChanged) await clearPlannedValues(repositories, exercise.id, clock.getNowMs());
    repositories.exercises.update(exercise, {
      ...fields,
      modifiedAtMs: getModificationMs(exercise, clock.getNowMs()),
    });
  });
}

export function setExerciseArchived(
  { database, clock }: Services,
  { exerciseId, isArchived }: ExerciseInput & { isArchived: boolean },
): Promise<void> {
  return database.write(async (repositories) => {
    const exercise = await readCustomExercise(repositories, exerciseId);
    repositories.exercises.update(exercise, {
      isArchived,
      modifiedAtMs: getModificationMs(exercise, clock.getNowMs()),
    });
  });
}

/** Gives a custom exercise's sets, and its entries in routines, to another one, and deletes it. */
export function mergeExercise(
  { database, clock }: Services,
  { fromId, toId }: { fromId: ExerciseId; toId: ExerciseId },
): Promise<void> {
  return database.write(async (repositories) => {
    const source = await readCustomExercise(repositories, fromId);
    const target = await repositories.exercises.get(toId);
    if (!canMerge(source, target)) {
      throw new Error(
        `toId must be another exercise that can hold ${source.loggingMode} sets; it is logged as ${target.loggingMode}.`,
      );
    }
    await moveExerciseHistory(repositories, { fromId, toId, nowMs: clock.getNowMs() });
    repositories.exercises.delete(fromId);
  });
}
