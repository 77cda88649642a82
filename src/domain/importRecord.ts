import { type } from 'arktype';

export const importRecordSchema = type({
  id: 'string',
  source: "'strong' | 'hevy' | 'fitnotes' | 'formline'",
  importedAtMs: 'number',
  /** Count what the import added. */
  workoutCount: 'number',
  setCount: 'number',
  /**
   * Holds the matches that the lifter changed and those to a custom exercise, by the name's key.
   * Null asks for a new custom exercise.
   */
  changedMatches: { '[string]': 'string | null' },
});

/** Describes an import that can be undone. Its rows carry its id as importId. */
export type ImportRecord = typeof importRecordSchema.infer;
