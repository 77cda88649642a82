export const WEIGHT_UNITS = ['kg', 'lb'] as const;

export type WeightUnit = (typeof WEIGHT_UNITS)[number];

/** A weight is stored as the lifter entered it. It is converted only for display. */
export interface Weight {
  value: number;
  unit: WeightUnit;
}

const KILOGRAMS_PER_UNIT: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };

/** Use it for sums, which must add unrounded values. */
export function convertWeightExactly(weight: Weight, unit: WeightUnit): number {
  if (weight.unit === unit) return weight.value;
  return (weight.value * KILOGRAMS_PER_UNIT[weight.unit]) / KILOGRAMS_PER_UNIT[unit];
}

/** Returns the entered value in its own unit, and a value rounded to 0.1 in the other. */
export function convertWeight(weight: Weight, unit: WeightUnit): number {
  if (weight.unit === unit) return weight.value;
  return Math.round(convertWeightExactly(weight, unit) * 10) / 10;
}

/** Is positive when first is heavier, and 0 when either shows as the other in that one's unit. */
export function compareWeights(first: Weight | null, second: Weight | null): number {
  if (!first || !second) return (first?.value ?? 0) - (second?.value ?? 0);
  if (second.value === convertWeight(first, second.unit)) return 0;
  return first.value - convertWeight(second, first.unit);
}

/** Unlike compareWeights, it tells a blank weight from 0. */
export function isSameWeight(first: Weight | null, second: Weight | null): boolean {
  return first && second ? compareWeights(first, second) === 0 : first === second;
}

export function formatWeightValue(weight: Weight, unit: WeightUnit): string {
  return String(convertWeight(weight, unit));
}

export function formatWeight(weight: Weight, unit: WeightUnit): string {
  return `${formatWeightValue(weight, unit)} ${unit}`;
}
