import type { Exercise } from '@/exercises/library/exercise';
import type { Settings } from '../settings';
import type { WeightUnit } from '../weight';

/** Plate weights that a lifter can switch on, heaviest first. */
export const PLATE_OPTIONS: Record<WeightUnit, number[]> = {
  kg: [25, 20, 15, 10, 5, 2.5, 2, 1.5, 1.25, 1, 0.5, 0.25],
  lb: [100, 55, 45, 35, 25, 15, 10, 5, 2.5, 1.25, 1, 0.5],
};

export const DEFAULT_PLATE_WEIGHTS: Record<WeightUnit, number[]> = {
  kg: [25, 20, 15, 10, 5, 2.5, 1.25],
  lb: [45, 35, 25, 10, 5, 2.5],
};

/** 0 is a counterbalanced bar. */
export const BAR_OPTIONS: Record<WeightUnit, number[]> = {
  kg: [25, 20, 15, 10, 7.5, 0],
  lb: [55, 45, 35, 25, 15, 0],
};

/** Every plate weight is a multiple of this, so the search is over whole numbers. */
const PLATE_RESOLUTION = 0.25;

interface Barbell {
  barWeight: number;
  /** Each weight is available in any number. */
  plateWeights: readonly number[];
}

/** These barbell exercises load one end of the bar. */
const LANDMINE_EXERCISE_IDS = ['landmine-press', 't-bar-row'];

export function hasPlatesPerSide({ id, equipment, loggingMode }: Exercise): boolean {
  const isBarbellLift = equipment === 'barbell' && loggingMode === 'weightReps';
  return isBarbellLift && !LANDMINE_EXERCISE_IDS.includes(id);
}

export function getDefaultBarWeight(unit: WeightUnit): number {
  return unit === 'kg' ? 20 : 45;
}

export function getBarbell(settings: Settings, exerciseId: string): Barbell {
  const { unit, barWeights, plateWeights } = settings;
  return {
    barWeight: barWeights[unit][exerciseId] ?? getDefaultBarWeight(unit),
    plateWeights: plateWeights[unit],
  };
}

interface PlateLoad {
  /** The plates on one side, heaviest first. */
  plates: number[];
  /** The bar with the plates on both sides. It is below totalWeight when no load matches that. */
  loadedWeight: number;
}

/**
 * Returns the heaviest load that does not exceed totalWeight, or null when the bar alone does.
 * Heavy plates come first, unless they leave a remainder that the others cannot make up.
 */
export function computePlateLoad(
  totalWeight: number,
  { barWeight, plateWeights }: Barbell,
): PlateLoad | null {
  if (totalWeight < barWeight) return null;
  const sizes = plateWeights.map((weight) => weight / PLATE_RESOLUTION).sort((a, b) => b - a);
  const maxSideSize = Math.floor((totalWeight - barWeight) / 2 / PLATE_RESOLUTION);
  // firstSizes[n] is the heaviest plate of a side that weighs n, or undefined if there is none.
  const firstSizes: (number | undefined)[] = [0];
  for (let sideSize = 1; sideSize <= maxSideSize; sideSize++) {
    firstSizes.push(sizes.find((size) => firstSizes[sideSize - size] !== undefined));
  }
  const loadedSize = firstSizes.findLastIndex((size) => size !== undefined);
  const plates: number[] = [];
  let remainingSize = loadedSize;
  for (let size = firstSizes[remainingSize]; size; size = firstSizes[remainingSize]) {
    plates.push(size * PLATE_RESOLUTION);
    remainingSize -= size;
  }
  return { plates, loadedWeight: barWeight + 2 * loadedSize * PLATE_RESOLUTION };
}
