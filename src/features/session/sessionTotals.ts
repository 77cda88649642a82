import type { SetValues } from '@/domain/setEntry';
import { compareWeights, convertWeight, type WeightUnit } from '@/domain/weight';
import { computeSum } from '@/math/statistics';

function compareEffort(first: SetValues, second: SetValues): number {
  return (
    compareWeights(first.weight, second.weight) || (first.repCount ?? 0) - (second.repCount ?? 0)
  );
}

/** Returns the heaviest set, and among equals the one with the highest repCount. */
export function findTopSet(sets: readonly SetValues[]): SetValues | undefined {
  return [...sets].sort(compareEffort).at(-1);
}

/** True when topSet is heavier than every one of previousSets, or as heavy with more reps. */
export function isImprovement(topSet: SetValues, previousSets: readonly SetValues[]): boolean {
  return previousSets.length > 0 && previousSets.every((set) => compareEffort(topSet, set) > 0);
}

/** Returns the sum of weight × repCount, in unit. */
export function computeVolume(sets: readonly SetValues[], unit: WeightUnit): number {
  const getVolume = ({ weight, repCount }: SetValues): number =>
    weight ? convertWeight(weight, unit) * (repCount ?? 0) : 0;
  return Math.round(computeSum(sets.map(getVolume)));
}
