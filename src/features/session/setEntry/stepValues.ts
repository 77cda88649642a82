import { MAX_REP_COUNT, MAX_WEIGHT, MIN_REP_COUNT } from '@/domain/setEntry';
import type { WeightUnit } from '@/domain/weight';
import type { LoadKind } from '@/exercises/profiles/profile';
import { clamp } from '@/math/clamp';

/** Weight increments: the smallest pair of plates, and the gap between dumbbells. */
const PLATE_STEPS = { kg: 2.5, lb: 5 };
const DUMBBELL_STEPS = { kg: 1, lb: 2.5 };
const EMPTY_BAR_WEIGHTS = { kg: 20, lb: 45 };

interface WeightScale {
  loadKind: LoadKind;
  unit: WeightUnit;
}

/** Moves value by stepCount multiples of the step. Null is bodyweight, the step below the lightest. */
export function stepWeight(
  value: number | null,
  stepCount: number,
  { loadKind, unit }: WeightScale,
): number | null {
  if (stepCount === 0) return value;
  const step = (loadKind === 'dumbbell' ? DUMBBELL_STEPS : PLATE_STEPS)[unit];
  const startValue =
    value ?? (loadKind === 'barbell' && stepCount > 0 ? EMPTY_BAR_WEIGHTS[unit] - step : 0);
  // A value between two multiples, such as a converted one, first moves to the nearer in that direction.
  const startIndex = stepCount > 0 ? Math.floor(startValue / step) : Math.ceil(startValue / step);
  const nextValue = Math.min(MAX_WEIGHT, (startIndex + stepCount) * step);
  return nextValue > 0 ? nextValue : null;
}

export function stepRepCount(repCount: number, stepCount: number): number {
  return clamp(repCount + stepCount, MIN_REP_COUNT, MAX_REP_COUNT);
}
