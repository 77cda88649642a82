import type { WorkoutSet } from '@/domain/log/workoutSet';
import { formatWeight, type WeightUnit } from '@/domain/weight';
import type { SetNames } from '@/reportText/setComparisonText';
import type { FilmedSet } from '../filmedSet';

export function formatLoad({ weight }: WorkoutSet, unit: WeightUnit): string {
  return weight && weight.value > 0 ? formatWeight(weight, unit) : 'bodyweight';
}

/** Names this set and its reference set by their weights, unless neither has one. */
export function getSetNames({ set, referenceSet }: FilmedSet, unit: WeightUnit): SetNames {
  if (!referenceSet) return { referenceName: 'your best set', weightText: null };
  const name = `${referenceSet.set.type === 'warmUp' ? 'warm-up' : 'set'} ${referenceSet.setNumber}`;
  if (!set.weight?.value && !referenceSet.set.weight?.value)
    return { referenceName: name, weightText: null };
  return {
    referenceName: `${name} at ${formatLoad(referenceSet.set, unit)}`,
    weightText: formatLoad(set, unit),
  };
}

/** Returns "110 kg → 100 kg"; null when the two sets show the same weight. */
export function formatWeightChange(
  fromSet: WorkoutSet,
  toSet: WorkoutSet,
  unit: WeightUnit,
): string | null {
  const [fromText, toText] = [formatLoad(fromSet, unit), formatLoad(toSet, unit)];
  return fromText === toText ? null : `${fromText} → ${toText}`;
}
