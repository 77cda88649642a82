import type { SetValues } from '@/domain/setEntry';
import { formatWeight, type WeightUnit } from '@/domain/weight';
import { formatCount } from './formatCount';

/** Returns "80 kg × 5", or "12 reps" for bodyweight. */
export function formatSet({ weight, repCount }: SetValues, unit: WeightUnit): string {
  return weight ? `${formatWeight(weight, unit)} × ${repCount}` : formatCount(repCount, 'rep');
}
