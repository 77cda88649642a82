import { getMeasurement } from '@/exercises/measurements';
import type { FaultDirection } from '@/exercises/profiles/profile';
import type { Probe } from '../measurement/series';
import type { Exemption } from '../setReport';
import { roundValue } from './roundValue';

/** What a difference between two values of one probe must exceed to be flagged. */
export interface FlagRule extends Pick<Probe, 'measurementId' | 'faultDirection' | 'side'> {
  /** In the measurement's unit, except that a duration's tolerance is a percentage. */
  tolerance: number;
  /** In the measurement's unit. */
  minDifference?: number;
}

export type Verdict = 'matched' | 'flagged' | Exemption;

/** How far `value` is beyond `base` in the fault direction; negative when it is more favorable. */
export function computeExcess(value: number, base: number, faultDirection: FaultDirection): number {
  if (faultDirection === 'either') return Math.abs(value - base);
  return faultDirection === 'higher' ? value - base : base - value;
}

/** computeExcess in the unit of rule.tolerance. */
export function computeDeviation(rule: FlagRule, value: number, base: number): number {
  const excess = computeExcess(value, base, rule.faultDirection);
  const isDuration = getMeasurement(rule.measurementId).unit === 'second';
  return isDuration ? Math.round((100 * excess) / base) : excess;
}

/**
 * The one decision behind every flag and cue: whether `value` is beyond all of `bases`. Callers pass
 * values that are rounded as shown, so that a finding's numbers add up.
 */
export function judgeValue(rule: FlagRule, value: number, bases: readonly number[]): Verdict {
  const { unit, tolerance, isFaultOnlyNearZero } = getMeasurement(rule.measurementId);
  if (bases.some((base) => computeDeviation(rule, value, base) <= rule.tolerance)) return 'matched';
  // Sway and the camera's yaw move one knee by about a tolerance, and cancel in the mean of both.
  if (isFaultOnlyNearZero && value < (rule.side ? 0 : -tolerance)) return 'kneesOutsideFeet';
  const isSmall = (base: number): boolean =>
    roundValue(Math.abs(value - base), unit) <= (rule.minDifference ?? 0);
  return bases.some(isSmall) ? 'smallDifference' : 'flagged';
}
