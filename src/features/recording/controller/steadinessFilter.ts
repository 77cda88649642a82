import { computeMedian } from '@/math/statistics';
import { getLength, subtractVectors, type Vector3 } from '@/math/vector';

/** One to two seconds of readings, so that a tap on the screen or a dropped weight is outvoted. */
const WINDOW_LENGTH = 11;
/**
 * Maximum median change between two readings, in radians a second. A resting gyroscope's noise is
 * a few thousandths, and the tremor of a hand several hundredths.
 */
const MAX_STEADY_CHANGE = 0.015;

/**
 * Returns a function from each rotation rate to whether the phone is unsteady. It reads changes,
 * because iOS's raw rate has a bias.
 */
export function createSteadinessFilter(): (rate: Vector3) => boolean {
  let previousRate: Vector3 | null = null;
  let changes: number[] = [];
  return (rate) => {
    if (previousRate) {
      changes = [...changes, getLength(subtractVectors(rate, previousRate))].slice(-WINDOW_LENGTH);
    }
    previousRate = rate;
    return changes.length === WINDOW_LENGTH && computeMedian(changes) > MAX_STEADY_CHANGE;
  };
}
