export const WEIGHT_UNITS = ['kg', 'lb'] as const;

export type WeightUnit = (typeof WEIGHT_UNITS)[number];

/** A weight is stored as the lifter entered it. It is converted only for display. */
export interface Weight {
  value: number;
  unit: WeightUnit;
}

const KILOGRAMS_PER_UNIT: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };

export function toKilograms(weight: Weight): number {
  return weight.value * KILOGRAMS_PER_UNIT[weight.unit];
}

/** Returns the entered value in its own unit, and a value rounded to 0.1 in the other. */
export function convertWeight(weight: Weight, unit: WeightUnit): number {
  if (weight.unit === unit) return weight.value;
  return Math.round((toKilograms(weight) / KILOGRAMS_PER_UNIT[unit]) * 10) / 10;
}

export function formatWeightValue(weight: Weight, unit: WeightUnit): string {
  return String(convertWeight(weight, unit));
}

export function formatWeight(weight: Weight, unit: WeightUnit): string {
  return `${formatWeightValue(weight, unit)} ${unit}`;
}
