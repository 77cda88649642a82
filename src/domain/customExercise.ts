import type { Exercise } from '@/exercises/library/exercise';

/** An exercise that the lifter or an import created. */
export interface CustomExercise extends Exercise {
  modifiedAtMs: number;
  importId: string | null;
}
