import type { ProfileId } from '@/exercises/identifiers';
import type { Equipment, ExerciseId, LoggingMode } from '../exercise';

export interface ExerciseDefinition {
  name: string;
  equipment: Equipment;
  /** Defaults to `bodyweight` for bodyweight equipment, and to `weightReps` for the rest. */
  loggingMode?: LoggingMode;
  /** The profile that a variation borrows. An exercise whose id is a ProfileId needs none. */
  profileId?: ProfileId;
  /** Other names of the same exercise, in any word order. See `getMatchKey`. */
  aliases?: readonly string[];
}

/**
 * The exercises of one body area. Search breaks ties by this order, so a common lift precedes its
 * variations. An id is stored with every set, so it never changes.
 */
export type ExerciseTable = Record<ExerciseId, ExerciseDefinition>;
