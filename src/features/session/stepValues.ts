import { getDefaultBarWeight } from '@/domain/log/plates';
import {
  formatValueText,
  getDistanceUnit,
  getMaxDistance,
  type EntryContext,
  type ValueName,
} from '@/domain/log/setEntry';
import {
  MAX_DURATION_SEC,
  MAX_REP_COUNT,
  MAX_WEIGHT,
  MIN_REP_COUNT,
  type SetValues,
} from '@/domain/log/setValues';
import { clamp } from '@/math/clamp';

/** Weight increments: the smallest pair of plates, and the gaps in a rack. */
const PLATE_STEPS = { kg: 2.5, lb: 5 };
const WEIGHT_STEPS = { dumbbell: { kg: 1, lb: 2.5 }, kettlebell: { kg: 2, lb: 5 } };
/** A weight that is no multiple of this was converted from the other unit. */
const LOADABLE_RESOLUTION = 0.25;

/** Returns the step in the unit that is shown, or in seconds. */
export function getStepSize(name: ValueName, context: EntryContext): number {
  const { equipment, loggingMode } = context.exercise;
  if (name === 'repCount') return 1;
  if (name === 'durationSec') return loggingMode === 'time' ? 5 : 30;
  if (name === 'distanceM') return getDistanceUnit(context) === 'm' ? 5 : 0.5;
  const isRacked = equipment === 'dumbbell' || equipment === 'kettlebell';
  return (isRacked ? WEIGHT_STEPS[equipment] : PLATE_STEPS)[context.unit];
}

function stepWeight(text: string, stepCount: number, context: EntryContext): string {
  const { equipment, loggingMode } = context.exercise;
  const step = getStepSize('weight', context);
  const value = Number(text);
  // A converted weight can exceed MAX_WEIGHT, and an increase must not lower it.
  if (stepCount > 0 && value >= MAX_WEIGHT) return text;
  let startValue = value;
  if (text === '' && equipment === 'barbell' && loggingMode === 'weightReps' && stepCount > 0) {
    startValue = getDefaultBarWeight(context.unit) - step;
  } else if (value % LOADABLE_RESOLUTION !== 0) {
    startValue = (stepCount > 0 ? Math.floor(value / step) : Math.ceil(value / step)) * step;
  }
  const nextValue = clamp(startValue + stepCount * step, 0, MAX_WEIGHT);
  const isBlank = nextValue === 0 && (loggingMode === 'bodyweight' || text === '');
  return isBlank ? '' : String(nextValue);
}

/** Returns the text of values[name] after stepCount steps, within its range. */
export function stepValueText(
  name: ValueName,
  values: SetValues,
  stepCount: number,
  context: EntryContext,
): string {
  const text = formatValueText(name, values, context);
  if (stepCount === 0) return text;
  if (name === 'weight') return stepWeight(text, stepCount, context);
  const difference = stepCount * getStepSize(name, context);
  if (name === 'repCount') {
    return String(clamp(Number(text) + difference, MIN_REP_COUNT, MAX_REP_COUNT));
  }
  if (name === 'distanceM') {
    const distance = Math.min(Number(text) + difference, getMaxDistance(context));
    return distance > 0 ? String(Number(distance.toFixed(2))) : '';
  }
  const durationSec = clamp((values.durationSec ?? 0) + difference, 0, MAX_DURATION_SEC);
  return formatValueText(name, { ...values, durationSec }, context);
}
