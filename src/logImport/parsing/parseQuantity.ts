import type { WeightUnit } from '@/domain/weight';
import type { DistanceUnit } from '../sourceLog';
import { createKeywordLookup } from './normalizeText';

export const parseWeightUnit = createKeywordLookup<WeightUnit>({
  kg: 'kg|kgs|kilograms',
  lb: 'lb|lbs|pounds',
});

export const parseDistanceUnit = createKeywordLookup<DistanceUnit>({
  m: 'm|meters|metres|meter|metros|metri',
  km: 'km|kilometers|kilometres',
  mi: 'mi|mile|miles',
  yd: 'yd|yds|yards',
  ft: 'ft|feet',
  cm: 'cm',
});

export interface Quantity {
  value: number;
  /** The text after the number, such as "kg". */
  unitText: string;
  decimalMark: ',' | '.' | null;
  /** Is true for 1,250 and 1.250, whose mark could also separate thousands. */
  isAmbiguous: boolean;
}

const ZERO: Quantity = { value: 0, unitText: '', decimalMark: null, isAmbiguous: false };
const QUANTITY = /^([-+]?(?:\d+|(?=[.,]\d))([.,])?\d*(?:e[-+]?\d+)?)\s*([a-z]*)\.?$/i;
const THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;

const GROUPED = /^[1-9]\d{0,2}([ ,.'])\d{3}(?:\1\d{3})*(?!\1|\d)/;

/** Reads 1 250, 1,250.5 and 1.250,5. A lone 1,250 never comes here, since it is a decimal too. */
function removeGrouping(text: string): string {
  return text.replace(GROUPED, (digits) => digits.replace(/\D/g, ''));
}

/** Returns null when text is not a number. An empty text is 0. */
export function parseQuantity(text: string): Quantity | null {
  if (text === '' || text === '0') return ZERO;
  const match = QUANTITY.exec(text) ?? QUANTITY.exec(removeGrouping(text.normalize('NFKC')));
  if (!match) return null;
  const [, numberText = '', mark, unitText = ''] = match;
  return {
    value: Number(mark === ',' ? numberText.replace(',', '.') : numberText),
    unitText,
    decimalMark: mark === ',' || mark === '.' ? mark : null,
    isAmbiguous: mark !== undefined && THOUSANDS.test(numberText),
  };
}

const CLOCK_DURATION = /^(?:(\d+):)?(\d+):(\d\d(?:\.\d+)?)$/;
const DURATION_PART = /(\d+(?:[.,]\d+)?)\s*([^\d\s]+)\s*/g;
const SECONDS_PER_UNIT = { day: 86_400, hour: 3600, minute: 60, second: 1 };

export const parseTimeUnit = createKeywordLookup<keyof typeof SECONDS_PER_UNIT>({
  day: 'd',
  hour: 'h|hr|hrs|std',
  minute: 'm|min|mins',
  second: 's|sec|secs|seconds|sek|seg',
});

/** Reads "90", "1:30", "0:01:30" and "1m 30s" as seconds. Returns null for any other text. */
export function parseDurationSec(text: string): number | null {
  const quantity = parseQuantity(text);
  // No export times a set to the millisecond, so the mark in 1,800 separates thousands.
  if (quantity?.unitText === '')
    return quantity.isAmbiguous ? Math.round(quantity.value * 1000) : quantity.value;
  const clock = CLOCK_DURATION.exec(text);
  if (clock) return Number(clock[1] ?? 0) * 3600 + Number(clock[2]) * 60 + Number(clock[3]);
  let durationSec = 0;
  const remainder = text.replace(DURATION_PART, (part, numberText: string, unitText: string) => {
    const unit = parseTimeUnit(unitText);
    if (!unit) return part;
    durationSec += Number(numberText.replace(',', '.')) * SECONDS_PER_UNIT[unit];
    return '';
  });
  return remainder === '' ? durationSec : null;
}
