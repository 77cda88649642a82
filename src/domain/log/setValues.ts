import { type } from 'arktype';

import type { LoggingMode } from '@/exercises/library/exercise';
import { WEIGHT_UNITS, type Weight } from '../weight';

/** These limit what the lifter types. */
export const MAX_WEIGHT = 1000;
export const MIN_REP_COUNT = 1;
export const MAX_REP_COUNT = 100;
/** An imported set can exceed them: by weight up to 1,000 kg in either unit. */
const MAX_STORED_WEIGHT = 2205;
const MAX_STORED_REP_COUNT = 1000;
export const MAX_DURATION_SEC = 24 * 60 * 60;
export const MAX_DISTANCE_M = 1_000_000;
const MAX_RPE = 10;
export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 2000;

export const SET_TYPES = ['warmUp', 'working', 'drop', 'failure'] as const;

export type SetType = (typeof SET_TYPES)[number];

/** The exercise's loggingMode decides which of these a set has. The others are null. */
export interface SetValues {
  /** Is the load, the added weight or the assistance. Null and 0 both mean bodyweight. */
  weight: Weight | null;
  repCount: number | null;
  durationSec: number | null;
  distanceM: number | null;
}

/** Holds everything that the lifter enters for a set. */
export interface SetFields extends SetValues {
  type: SetType;
  rpe: number | null;
  note: string;
}

export const BLANK_SET_VALUES: SetValues = {
  weight: null,
  repCount: null,
  durationSec: null,
  distanceM: null,
};

export const BLANK_SET_FIELDS: SetFields = {
  ...BLANK_SET_VALUES,
  type: 'working',
  rpe: null,
  note: '',
};

export const weightValueSchema = type.number.atLeast(0).atMost(MAX_WEIGHT);
export const repCountSchema = type('number.integer').atLeast(MIN_REP_COUNT).atMost(MAX_REP_COUNT);
export const nameSchema = type.string.atMostLength(MAX_NAME_LENGTH);
export const noteSchema = type.string.atMostLength(MAX_NOTE_LENGTH);

export const setFieldsSchema = type({
  weight: type({
    value: type.number.atLeast(0).atMost(MAX_STORED_WEIGHT),
    unit: type.enumerated(...WEIGHT_UNITS),
  }).or('null'),
  repCount: type('number.integer').atLeast(MIN_REP_COUNT).atMost(MAX_STORED_REP_COUNT).or('null'),
  durationSec: type.number.moreThan(0).atMost(MAX_DURATION_SEC).or('null'),
  distanceM: type.number.moreThan(0).atMost(MAX_DISTANCE_M).or('null'),
  type: type.enumerated(...SET_TYPES),
  rpe: type.number.moreThan(0).atMost(MAX_RPE).or('null'),
  note: noteSchema,
});

export function pickSetValues({ weight, repCount, durationSec, distanceM }: SetValues): SetValues {
  return { weight, repCount, durationSec, distanceM };
}

export function pickSetFields(fields: SetFields): SetFields {
  return { ...pickSetValues(fields), type: fields.type, rpe: fields.rpe, note: fields.note };
}

/** Returns fields with changes applied. Throws when the result is out of range. */
export function mergeSetFields(fields: SetFields, changes: Partial<SetFields>): SetFields {
  return setFieldsSchema.assert(pickSetFields({ ...fields, ...changes }));
}

export function isWarmUp({ type: setType }: { type: SetType }): boolean {
  return setType === 'warmUp';
}

/** Returns the sets that count toward totals, records and charts. */
export function omitWarmUps<Item extends { type: SetType }>(sets: readonly Item[]): Item[] {
  return sets.filter((set) => !isWarmUp(set));
}

export function hasResult({ repCount, durationSec, distanceM }: SetValues): boolean {
  return repCount !== null || durationSec !== null || distanceM !== null;
}

/** Returns whether values has everything that loggingMode requires. */
export function isLoggable(values: SetValues, loggingMode: LoggingMode): boolean {
  switch (loggingMode) {
    case 'weightReps':
    case 'assisted':
      return values.weight !== null && values.repCount !== null;
    case 'bodyweight':
      return values.repCount !== null;
    case 'time':
      return values.durationSec !== null;
    case 'distance':
      return values.distanceM !== null || values.durationSec !== null;
  }
}
