'worklet';

import { smoothstep } from '@/math/interpolation';
import type { Deviation } from '../deviation';
import type { FigurePose } from '../skeleton';

export interface RepMoment {
  /** 0 at the start of the rep and 1 at its turnaround. */
  progress: number;
  /** True in the concentric phase. */
  isLifting: boolean;
}

/**
 * A motion is driven by the quantities that the report measures, such as the thigh angle, so a
 * deviation changes its row by exactly the given amount. One-sided motions work the right side.
 */
export type Motion = (moment: RepMoment, deviation: Required<Deviation>) => FigurePose;

const BISECTION_STEP_COUNT = 16;

/** 1 through the middle of the concentric phase and 0 outside that phase. */
export function getLiftWeight({ progress, isLifting }: RepMoment): number {
  return isLifting ? smoothstep(0, 0.4, progress) * (1 - smoothstep(0.6, 1, progress)) : 0;
}

/** A dip forward and then a heave back, with a range of 1. */
export function getSwingWeight(progress: number): number {
  return 0.4 * smoothstep(0, 0.25, progress) - smoothstep(0.25, 0.95, progress);
}

/** The argument between from and to at which the monotonic measure is nearest to target. */
export function solveMonotonic(
  measure: (argument: number) => number,
  target: number,
  from: number,
  to: number,
): number {
  const isIncreasing = measure(to) > measure(from);
  let start = from;
  let end = to;
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const middle = (start + end) / 2;
    if (measure(middle) < target === isIncreasing) start = middle;
    else end = middle;
  }
  return (start + end) / 2;
}
