import { type } from 'arktype';

import { formatWeightValue, WEIGHT_UNITS, type Weight, type WeightUnit } from './weight';

export const MAX_WEIGHT = 1000;
export const MIN_REP_COUNT = 1;
export const MAX_REP_COUNT = 100;

export interface SetValues {
  /** Null is bodyweight. */
  weight: Weight | null;
  repCount: number | null;
}

interface SetEntryInput {
  weightText: string;
  repCountText: string;
  unit: WeightUnit;
}

export interface ParsedSetEntry {
  /** Is null when either field has an error. */
  values: SetValues | null;
  weightError: string | null;
  repCountError: string | null;
}

const weightValueSchema = type.number.atLeast(0).atMost(MAX_WEIGHT);
const repCountSchema = type('number.integer').atLeast(MIN_REP_COUNT).atMost(MAX_REP_COUNT);

export const setValuesSchema = type({
  weight: type({ value: weightValueSchema, unit: type.enumerated(...WEIGHT_UNITS) }).or('null'),
  repCount: repCountSchema,
});

// A third decimal is refused because "1,000" could mean one or one thousand.
const weightTextSchema = type(/^(?:\d+(?:[.,]\d{0,2})?|[.,]\d{1,2})$/).pipe(
  (text) => Number(text.replace(',', '.')),
  weightValueSchema,
);
const repCountTextSchema = type(/^\d+$/).pipe((text) => Number(text), repCountSchema);

/** Returns undefined for invalid text. */
function parseWeight(
  text: string,
  unit: WeightUnit,
  original: Weight | null,
): Weight | null | undefined {
  if (text === '') return null;
  if (original && text === formatWeightValue(original, unit)) return original;
  const value = weightTextSchema(text);
  return value instanceof type.errors ? undefined : { value, unit };
}

/**
 * Validates the text of Set Entry. When weightText still shows original, that weight is returned
 * as it was entered, so that editing a set after a unit switch does not round it.
 */
export function parseSetEntry(
  { weightText, repCountText, unit }: SetEntryInput,
  original: Weight | null = null,
): ParsedSetEntry {
  const weight = parseWeight(weightText.trim(), unit, original);
  const repCount = repCountTextSchema(repCountText.trim());
  const isWeightValid = weight !== undefined;
  const isRepCountValid = typeof repCount === 'number';
  return {
    values: isWeightValid && isRepCountValid ? { weight, repCount } : null,
    weightError: isWeightValid ? null : `Enter 0 to ${MAX_WEIGHT} ${unit}, or leave it blank.`,
    repCountError: isRepCountValid
      ? null
      : `Enter a whole number from ${MIN_REP_COUNT} to ${MAX_REP_COUNT}.`,
  };
}
