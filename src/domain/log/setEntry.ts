import { type } from 'arktype';

import type { Exercise, LoggingMode } from '@/exercises/library/exercise';
import { formatWeightValue, type WeightUnit } from '../weight';
import {
  isLoggable,
  MAX_DISTANCE_M,
  MAX_DURATION_SEC,
  MAX_REP_COUNT,
  MAX_WEIGHT,
  MIN_REP_COUNT,
  pickSetValues,
  repCountSchema,
  weightValueSchema,
  type SetValues,
} from './setValues';

export type ValueName = keyof SetValues;

/** Holds the text of each value that the lifter has edited. */
export type ValueTexts = Partial<Record<ValueName, string>>;

export interface EntryContext {
  exercise: Pick<Exercise, 'loggingMode' | 'equipment'>;
  unit: WeightUnit;
}

export const VALUE_NAMES_BY_MODE: Record<LoggingMode, [ValueName, ...ValueName[]]> = {
  weightReps: ['weight', 'repCount'],
  bodyweight: ['weight', 'repCount'],
  assisted: ['weight', 'repCount'],
  time: ['durationSec'],
  distance: ['distanceM', 'durationSec'],
};

const METERS_PER_UNIT = { m: 1, km: 1000, mi: 1609.344 };
const MAX_CLOCK_DIGIT_COUNT = 6;

/** A loaded carry is entered in metres, and any other distance follows the weight unit. */
export function getDistanceUnit({ exercise, unit }: EntryContext): keyof typeof METERS_PER_UNIT {
  if (['barbell', 'dumbbell', 'kettlebell'].includes(exercise.equipment)) return 'm';
  return unit === 'kg' ? 'km' : 'mi';
}

/** Converts the Arabic-Indic, Persian and full-width digits and separators of other keyboards. */
function normalizeDigits(text: string): string {
  // Each of these ranges starts at a multiple of 16.
  return text
    .replace(/[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g, (digit) =>
      String(digit.charCodeAt(0) % 16),
    )
    .replace(/[,\u066B\uFF0C\uFF0E]/g, '.');
}

/** Reads the digits of text from the right, as a timer does: "130" is "1:30", and "9" is "0:09". */
export function formatClockDigits(text: string): string {
  const digits = normalizeDigits(text).replace(/\D/g, '').replace(/^0+/, '');
  if (digits === '') return '';
  return digits
    .slice(0, MAX_CLOCK_DIGIT_COUNT)
    .padStart(3, '0')
    .replace(/\B(?=(?:\d{2})+$)/g, ':');
}

/** Returns '' for a blank value. */
export function formatValueText(name: ValueName, values: SetValues, context: EntryContext): string {
  if (name === 'weight') return values.weight ? formatWeightValue(values.weight, context.unit) : '';
  const value = values[name];
  if (value === null) return '';
  if (name === 'repCount') return String(value);
  if (name === 'distanceM') {
    return String(Number((value / METERS_PER_UNIT[getDistanceUnit(context)]).toFixed(2)));
  }
  const seconds = Math.round(value);
  const parts = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60];
  return formatClockDigits(parts.map((part) => String(part).padStart(2, '0')).join(''));
}

// A third decimal is refused because "1,000" could mean one or one thousand.
const decimalSchema = type(/^(?:\d+(?:\.\d{0,2})?|\.\d{1,2})$/).pipe((text) => Number(text));
const weightTextSchema = decimalSchema.pipe(weightValueSchema);
const repCountTextSchema = type(/^\d+$/).pipe((text) => Number(text), repCountSchema);
const durationTextSchema = type(/^\d+(?::\d{2}){0,2}$/).pipe(
  (text) => text.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0),
  type.number.moreThan(0).atMost(MAX_DURATION_SEC),
);

/** Returns null for invalid text. */
function parseValue(
  name: ValueName,
  text: string,
  context: EntryContext,
): Partial<SetValues> | null {
  if (name === 'distanceM') {
    const distance = decimalSchema(text);
    if (distance instanceof type.errors) return null;
    const distanceM = distance * METERS_PER_UNIT[getDistanceUnit(context)];
    return distanceM > 0 && distanceM <= MAX_DISTANCE_M ? { distanceM } : null;
  }
  const schemas = {
    weight: weightTextSchema,
    repCount: repCountTextSchema,
    durationSec: durationTextSchema,
  };
  const value = schemas[name](text);
  if (value instanceof type.errors) return null;
  return name === 'weight' ? { weight: { value, unit: context.unit } } : { [name]: value };
}

/** Returns the highest distance that can be entered, in getDistanceUnit. */
export function getMaxDistance(context: EntryContext): number {
  return Math.floor(MAX_DISTANCE_M / METERS_PER_UNIT[getDistanceUnit(context)]);
}

function describeRange(name: ValueName, context: EntryContext): string {
  const canBeBlank = context.exercise.loggingMode === 'bodyweight';
  return {
    weight: `Enter 0 to ${MAX_WEIGHT} ${context.unit}${canBeBlank ? ', or leave it blank' : ''}.`,
    repCount: `Enter a whole number from ${MIN_REP_COUNT} to ${MAX_REP_COUNT}.`,
    durationSec: `Enter a time of up to ${MAX_DURATION_SEC / 3600} hours.`,
    distanceM: `Enter 0.01 to ${getMaxDistance(context)} ${getDistanceUnit(context)}.`,
  }[name];
}

export interface ParsedSetEntry {
  /** A value whose text is invalid is null. */
  values: SetValues;
  errors: ValueTexts;
}

/**
 * Applies texts to original. Text that still shows the original value leaves it as it was entered,
 * so that editing a set after a unit switch does not round it.
 */
export function parseSetEntry(
  texts: ValueTexts,
  original: SetValues,
  context: EntryContext,
): ParsedSetEntry {
  let values = pickSetValues(original);
  const errors: ValueTexts = {};
  for (const name of VALUE_NAMES_BY_MODE[context.exercise.loggingMode]) {
    const text = texts[name] === undefined ? undefined : normalizeDigits(texts[name]).trim();
    if (text === undefined || text === formatValueText(name, original, context)) continue;
    const parsed = text === '' ? {} : parseValue(name, text, context);
    if (!parsed) errors[name] = describeRange(name, context);
    values = { ...values, [name]: null, ...parsed };
  }
  return { values, errors };
}

/** Returns the first value that the lifter must still enter, or null when the set can be logged. */
export function findMissingValue(values: SetValues, loggingMode: LoggingMode): ValueName | null {
  if (isLoggable(values, loggingMode)) return null;
  if (loggingMode === 'bodyweight') return 'repCount';
  return VALUE_NAMES_BY_MODE[loggingMode].find((name) => values[name] === null) ?? null;
}
