import type { SetType } from '@/domain/log/setValues';
import type { WeightUnit } from '@/domain/weight';

export type LogSource = 'strong' | 'hevy' | 'fitnotes' | 'formline';
export type DateOrder = 'dayFirst' | 'monthFirst';

export const METERS_PER_UNIT = { m: 1, km: 1000, mi: 1609.344, yd: 0.9144, ft: 0.3048, cm: 0.01 };
export type DistanceUnit = keyof typeof METERS_PER_UNIT;

export type SkipReason =
  | 'noRepsTimeOrDistance'
  | 'notStarted'
  | 'noExerciseName'
  | 'unreadableDate'
  | 'unreadableNumber'
  | 'ambiguousNumber'
  | 'wrongColumnCount'
  | 'repsOutOfRange'
  | 'weightOutOfRange'
  | 'timeOutOfRange'
  | 'distanceOutOfRange';

export interface SkippedLine {
  /** The line of the file on which the record starts, from 1. */
  lineNumber: number;
  reason: SkipReason;
  /** Lets the lifter recognize the line. */
  excerpt: string;
}

/** An exercise as the file names it. All of its sets share one object. */
export interface SourceExercise {
  /** Ignores letter case, accents and punctuation. */
  key: string;
  name: string;
  /** The remaining fields are the text of a cell, and are empty when the file lacks its column. */
  equipment: string;
  category: string;
  /** Formline's CSV gives the logging mode of a custom exercise, and of no other. */
  customMode: string;
}

/** A quantity is 0 when its cell is empty, and a unit is null when the file does not state it. */
export interface SourceSet {
  lineNumber: number;
  exercise: SourceExercise;
  type: SetType;
  weight: number;
  weightUnit: WeightUnit | null;
  repCount: number;
  durationSec: number;
  distance: number;
  distanceUnit: DistanceUnit | null;
  rpe: number | null;
  note: string;
  /** The mark in a number such as 1,250, which could also separate thousands. */
  ambiguousMark: ',' | '.' | null;
}

/** The sets of one exercise in one workout. */
export interface SourceEntry {
  exercise: SourceExercise;
  note: string;
  supersetId: string | null;
  restDurationSec: number | null;
  sets: SourceSet[];
}

export interface SourceWorkout {
  startText: string;
  endText: string;
  durationSec: number | null;
  name: string;
  note: string;
  entries: SourceEntry[];
}

/** The content of a file, before its dates and units are interpreted. */
export interface SourceLog {
  source: LogSource;
  /** The unit in the name of the weight column. */
  headerUnit: WeightUnit | null;
  hasDecimalComma: boolean;
  workouts: SourceWorkout[];
  skippedLines: SkippedLine[];
}
