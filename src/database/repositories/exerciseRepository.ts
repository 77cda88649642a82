import type { CustomExercise } from '@/domain/customExercise';
import { findBuiltInExercise } from '@/exercises/library/builtInExercises';
import type { Exercise, ExerciseId } from '@/exercises/library/exercise';
import type { LogChanges } from '../logChanges';
import { exercisesTable } from '../tables';
import type { Transaction } from '../transaction';

function createMissingExercise(id: ExerciseId): Exercise {
  return {
    id,
    name: 'Deleted exercise',
    area: 'fullBody',
    equipment: 'other',
    loggingMode: 'weightReps',
    profileId: null,
    isArchived: true,
  };
}

/** Stores the custom exercises, and looks up built-in ones too. */
export class ExerciseRepository {
  constructor(
    private readonly transaction: Transaction,
    private readonly changes: LogChanges,
  ) {}

  async find(exerciseId: ExerciseId): Promise<Exercise | null> {
    return findBuiltInExercise(exerciseId) ?? this.findCustom(exerciseId);
  }

  findCustom(exerciseId: ExerciseId): Promise<CustomExercise | null> {
    return this.transaction.find(exercisesTable, exerciseId);
  }

  /** Returns a placeholder for an unknown id, so that a missing row cannot fail a whole screen. */
  async get(exerciseId: ExerciseId): Promise<Exercise> {
    return (await this.find(exerciseId)) ?? createMissingExercise(exerciseId);
  }

  /** Returns one exercise for each of exerciseIds, in order. */
  listByIds(exerciseIds: ExerciseId[]): Promise<Exercise[]> {
    return Promise.all(exerciseIds.map((exerciseId) => this.get(exerciseId)));
  }

  /** Includes the archived ones. */
  listCustom(): Promise<CustomExercise[]> {
    return this.transaction.list(exercisesTable);
  }

  insert(exercise: CustomExercise): void {
    this.transaction.insert(exercisesTable, exercise);
    this.changes.recordLoggingMode(exercise.id, exercise.loggingMode);
  }

  update(exercise: CustomExercise, fields: Partial<Omit<CustomExercise, 'id'>>): void {
    const updatedExercise = { ...exercise, ...fields };
    this.transaction.update(exercisesTable, updatedExercise);
    if (updatedExercise.loggingMode !== exercise.loggingMode) {
      this.changes.recordLoggingMode(exercise.id, updatedExercise.loggingMode);
    }
  }

  delete(exerciseId: ExerciseId): void {
    this.transaction.delete(exercisesTable, [exerciseId]);
  }
}
