'worklet';

import { smoothstep } from '@/math/interpolation';
import type { Deviation } from '../deviation';
import type { FigurePose } from '../skeleton';

export interface RepMoment {
  /** Position in the rep: 0 at its start and 1 at its turnaround. */
  progress: number;
  /** True in the concentric phase. */
  isLifting: boolean;
  /** Keeps feet that would step where they land. The overlay needs that, as it measures no stride. */
  isStanceFixed?: boolean;
}

/**
 * A motion is driven by the quantities that the report measures, such as the thigh angle, so a
 * deviation changes its metric by exactly the given amount. One-sided motions work the right side.
 */
export type Motion = (moment: RepMoment, deviation: Required<Deviation>) => FigurePose;

const BISECTION_STEP_COUNT = 16;

export function getMotionPose(
  motion: Motion,
  moment: RepMoment,
  deviation?: Deviation,
): FigurePose {
  return motion(moment, {
    depth: deviation?.depth ?? 0,
    trunk: deviation?.trunk ?? 0,
    kneePath: deviation?.kneePath ?? 0,
    footing: deviation?.footing ?? 0,
    headNeck: deviation?.headNeck ?? 0,
    symmetry: deviation?.symmetry ?? 0,
    tempo: deviation?.tempo ?? 0,
  });
}

/** Returns 1 in the middle of the concentric phase and 0 outside that phase. */
export function getLiftWeight({ progress, isLifting }: RepMoment): number {
  return isLifting ? smoothstep(0, 0.4, progress) * (1 - smoothstep(0.6, 1, progress)) : 0;
}

/** Returns a trunk lean weight that rises to 0.4 and then falls to -0.6, for a range of 1. */
export function getSwingWeight(progress: number): number {
  return 0.4 * smoothstep(0, 0.25, progress) - smoothstep(0.25, 0.95, progress);
}

/** The argument between from and to at which monotonic computeValue is nearest to target. */
export function solveMonotonic(
  computeValue: (argument: number) => number,
  target: number,
  from: number,
  to: number,
): number {
  const isIncreasing = computeValue(to) > computeValue(from);
  let start = from;
  let end = to;
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const middle = (start + end) / 2;
    if (computeValue(middle) < target === isIncreasing) start = middle;
    else end = middle;
  }
  return (start + end) / 2;
}
