import type { RoutineSet } from '@/domain/log/routine';
import { getTargetRange, type TargetField, type TargetRange } from '@/domain/log/routineEdits';
import {
  isWarmUp,
  MAX_DISTANCE_M,
  MAX_DURATION_SEC,
  MAX_REP_COUNT,
  omitWarmUps,
} from '@/domain/log/setValues';
import type { WeightUnit } from '@/domain/weight';
import type { LoggingMode } from '@/exercises/library/exercise';
import { formatCount } from '@/ui/format/formatCount';
import { formatClockDuration } from '@/ui/format/formatDuration';
import { formatDistance } from '@/ui/format/formatSet';

export interface TargetScale {
  field: TargetField;
  label: string;
  /** The target that the first step from "last time" gives. */
  initialValue: number;
  maxValue: number;
  getStep(value: number): number;
  format(value: number, unit: WeightUnit): string;
}

const REPS: TargetScale = {
  field: 'repCount',
  label: 'Reps',
  initialValue: 8,
  maxValue: MAX_REP_COUNT,
  getStep: () => 1,
  format: String,
};

export function formatSeconds(durationSec: number): string {
  return formatClockDuration(durationSec * 1000);
}

export const TARGET_SCALES: Record<LoggingMode, TargetScale> = {
  weightReps: REPS,
  bodyweight: REPS,
  assisted: REPS,
  time: {
    field: 'durationSec',
    label: 'Time',
    initialValue: 30,
    maxValue: MAX_DURATION_SEC,
    getStep: (durationSec) => (durationSec < 60 ? 5 : durationSec < 300 ? 15 : 60),
    format: formatSeconds,
  },
  distance: {
    field: 'distanceM',
    label: 'Distance',
    initialValue: 1000,
    maxValue: MAX_DISTANCE_M,
    getStep: (distanceM) => (distanceM < 100 ? 10 : distanceM < 1000 ? 100 : 500),
    format: formatDistance,
  },
};

/** Returns the next lowest target; null, for "last time", when a step down leaves nothing. */
export function stepTarget(
  scale: TargetScale,
  range: TargetRange | null,
  direction: 1 | -1,
): number | null {
  if (range === null) return scale.initialValue;
  const { min, max } = range;
  if (direction > 0) return min + Math.min(scale.getStep(min), scale.maxValue - max);
  const lowerTarget = min - scale.getStep(min - 1);
  return lowerTarget > 0 ? lowerTarget : null;
}

/** Returns "8" or "6–8". */
export function formatTargetRange(
  scale: TargetScale,
  range: TargetRange,
  unit: WeightUnit,
): string {
  return [...new Set([range.min, range.max].map((value) => scale.format(value, unit)))].join('–');
}

/** Returns "3 × 8", "3 × 6–8 · 2 warm-ups", or "3 sets" without a target. */
export function describeSets(
  sets: RoutineSet[],
  loggingMode: LoggingMode,
  unit: WeightUnit,
): string {
  const scale = TARGET_SCALES[loggingMode];
  const range = getTargetRange(sets, scale.field);
  const setCount = omitWarmUps(sets).length;
  const warmUpCount = sets.filter(isWarmUp).length;
  const setText = range
    ? `${setCount} × ${formatTargetRange(scale, range, unit)}`
    : formatCount(setCount, 'set');
  return warmUpCount > 0 ? `${setText} · ${formatCount(warmUpCount, 'warm-up')}` : setText;
}
