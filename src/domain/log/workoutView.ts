import { getBodyRegion, type Exercise } from '@/exercises/library/exercise';
import { BODY_AREA_LABELS } from '@/exercises/library/labels';
import type { RecordEntry, RecordMark } from '../progress/records';
import { computeVolume } from '../progress/strength';
import type { WeightUnit } from '../weight';
import { findSameSet, getSetNumber } from './prefill';
import type { ExercisePlan, Session } from './session';
import {
  omitWarmUps,
  pickSetFields,
  pickSetValues,
  type SetFields,
  type SetValues,
} from './setValues';
import { isLogged, type SetEntry } from './workout';
import type { WorkoutSet } from './workoutSet';

/** A row depends on no other row's values, so that logging one set changes one row. */
export interface WorkoutRow extends SetFields {
  id: string;
  /** Counts from 1. Warm-ups and other sets are numbered separately. */
  setNumber: number;
  /** Is null while the set is planned. */
  set: WorkoutSet | null;
  /** Holds the values of the same set last time. It is null outside the active session. */
  lastTime: SetValues | null;
  records: RecordMark[];
}

export interface WorkoutExercise extends ExercisePlan {
  exercise: Exercise;
  rows: WorkoutRow[];
}

export interface WorkoutView {
  session: Session;
  /** See getWorkoutName. */
  name: string;
  exercises: WorkoutExercise[];
  nextSetId: string | null;
  /** Both counts omit warm-ups. */
  loggedSetCount: number;
  plannedSetCount: number;
}

export interface ExerciseRow {
  exercise: Exercise;
  row: WorkoutRow;
}

export function findWorkoutRow(workout: WorkoutView, setId: string | null): ExerciseRow | null {
  for (const { exercise, rows } of workout.exercises) {
    const row = rows.find(({ id }) => id === setId);
    if (row) return { exercise, row };
  }
  return null;
}

export function createWorkoutRows(
  entries: SetEntry[],
  recordEntries: RecordEntry[],
  lastSets: WorkoutSet[] = [],
): WorkoutRow[] {
  return entries.map((entry, index) => {
    const lastSet = findSameSet(lastSets, entries, index);
    return {
      ...pickSetFields(entry),
      id: entry.id,
      setNumber: getSetNumber(entries, index),
      set: isLogged(entry) ? entry : null,
      lastTime: lastSet && pickSetValues(lastSet),
      records: recordEntries.find(({ id }) => id === entry.id)?.marks ?? [],
    };
  });
}

/** Returns the session's name, or else its body regions: "Legs", "Chest and arms", "Full body". */
export function getWorkoutName({ name }: Session, exercises: readonly Exercise[]): string {
  if (name !== '') return name;
  const regions = [...new Set(exercises.map(({ area }) => getBodyRegion(area)))];
  const [first, second] = regions;
  if (!first) return 'Workout';
  if (!second) return BODY_AREA_LABELS[first];
  if (regions.includes('fullBody')) return 'Full body';
  if (regions.length > 2) return regions.includes('legs') ? 'Full body' : 'Upper body';
  return `${BODY_AREA_LABELS[first]} and ${BODY_AREA_LABELS[second].toLowerCase()}`;
}

export interface WorkoutTotals {
  setCount: number;
  repCount: number;
  /** Is in the requested unit, unrounded. */
  volume: number;
}

/** Sums the logged sets other than warm-ups. */
export function sumWorkoutTotals({ exercises }: WorkoutView, unit: WeightUnit): WorkoutTotals {
  const totals = { setCount: 0, repCount: 0, volume: 0 };
  for (const { exercise, rows } of exercises) {
    for (const row of omitWarmUps(rows).filter(({ set }) => set !== null)) {
      totals.setCount++;
      totals.repCount += row.repCount ?? 0;
      totals.volume += computeVolume(row, exercise.loggingMode, unit);
    }
  }
  return totals;
}
