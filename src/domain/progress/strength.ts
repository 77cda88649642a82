import type { LoggingMode } from '@/exercises/library/exercise';
import type { SetValues } from '../log/setValues';
import { compareWeights, convertWeight, convertWeightExactly, type WeightUnit } from '../weight';

/** Epley's formula overestimates from more reps than this. */
const MAX_ESTIMATE_REP_COUNT = 12;
const EPLEY_DIVISOR = 30;

/** volume is the weight times the reps of one set. */
export type EffortKind = 'weight' | 'estimatedMax' | 'volume' | 'reps' | 'duration' | 'distance';

/** Returns Epley's estimate as a whole number, as it is shown. A single is its own weight. */
function estimateOneRepMax(weightValue: number, repCount: number): number | null {
  if (repCount > MAX_ESTIMATE_REP_COUNT) return null;
  if (repCount === 1) return weightValue;
  // Rounding must not put the estimate for a light weight below that weight.
  return Math.max(weightValue, Math.round(weightValue * (1 + repCount / EPLEY_DIVISOR)));
}

/** Returns the value of kind as it is shown, with weights in unit, or null when set has none. */
export function measureEffort(
  kind: EffortKind,
  { weight, repCount, durationSec, distanceM }: SetValues,
  loggingMode: LoggingMode,
  unit: WeightUnit,
): number | null {
  if (kind === 'reps') return repCount;
  if (kind === 'duration') return durationSec && Math.round(durationSec);
  if (kind === 'distance') return distanceM && Math.round(distanceM);
  const weightValue = weight ? convertWeight(weight, unit) : 0;
  // No assistance is the best result of an assisted exercise. Elsewhere, no weight is no result.
  if (repCount === null || (weightValue === 0 && loggingMode !== 'assisted')) return null;
  if (kind === 'weight') return weightValue;
  return kind === 'volume'
    ? Math.round(weightValue * repCount)
    : estimateOneRepMax(weightValue, repCount);
}

/** Is positive when the load of first is harder: more weight, or less assistance. */
export function compareLoads(
  first: Pick<SetValues, 'weight'>,
  second: Pick<SetValues, 'weight'>,
  loggingMode: LoggingMode,
): number {
  const difference = compareWeights(first.weight, second.weight);
  return loggingMode === 'assisted' ? -difference : difference;
}

/** Is positive when first is the greater effort: by load, then reps, distance and duration. */
export function compareEffort(
  first: SetValues,
  second: SetValues,
  loggingMode: LoggingMode,
): number {
  return (
    compareLoads(first, second, loggingMode) ||
    (first.repCount ?? 0) - (second.repCount ?? 0) ||
    (first.distanceM ?? 0) - (second.distanceM ?? 0) ||
    (loggingMode === 'time' ? (first.durationSec ?? 0) - (second.durationSec ?? 0) : 0)
  );
}

/** Returns weight times reps in unit, unrounded so that it can be summed. Assistance is not lifted. */
export function computeVolume(
  { weight, repCount }: SetValues,
  loggingMode: LoggingMode,
  unit: WeightUnit,
): number {
  if (!weight || loggingMode === 'assisted') return 0;
  return convertWeightExactly(weight, unit) * (repCount ?? 0);
}
