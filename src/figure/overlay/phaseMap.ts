import { getPoseAt } from '@/analysis/bodyTrack';
import type { Rep } from '@/analysis/setReport';
import { findTimeIndex, getItem, sliceSpan } from '@/math/arrays';
import { clamp } from '@/math/clamp';
import { lerp } from '@/math/interpolation';
import type { ComparedRep } from './comparison';
import { getProgress, type OverlaySource } from './overlaySource';

/** A rep is sampled at this many equal steps of phase: 0 starts it, 0.5 turns around and 1 ends it. */
export const PHASE_STEP_COUNT = 20;
export const TURNAROUND_PHASE = 0.5;

/** Weight of elapsed time in the phase, so that the phase also increases during a pause. */
const TIME_WEIGHT = 0.1;

interface Knot {
  timeMs: number;
  phase: number;
}

/**
 * Phase is a function of the distance covered, not of time, so two reps have the same progress at
 * the same phase whatever their speed. It is eased with a cosine.
 */
function listHalfKnots(
  source: OverlaySource,
  fromMs: number,
  toMs: number,
  firstPhase: number,
): Knot[] {
  const { track } = source;
  const [first, last] = [getPoseAt(track, fromMs), getPoseAt(track, toMs)];
  const firstProgress = getProgress(source, first);
  const totalProgress = getProgress(source, last) - firstProgress || 1;
  let coveredFraction = 0;
  const innerKnots = sliceSpan(track.poses, { fromMs: fromMs + 1, toMs: toMs - 1 }).map((pose) => {
    coveredFraction = clamp(
      (getProgress(source, pose) - firstProgress) / totalProgress,
      coveredFraction,
      1,
    );
    const elapsedFraction = (pose.timeMs - fromMs) / (toMs - fromMs);
    const fraction = lerp(
      Math.acos(1 - 2 * coveredFraction) / Math.PI,
      elapsedFraction,
      TIME_WEIGHT,
    );
    return { timeMs: pose.timeMs, phase: firstPhase + fraction * TURNAROUND_PHASE };
  });
  return [...innerKnots, { timeMs: toMs, phase: firstPhase + TURNAROUND_PHASE }];
}

function listKnots(source: OverlaySource, { startMs, bottomMs, endMs }: Rep): Knot[] {
  return [
    { timeMs: startMs, phase: 0 },
    ...listHalfKnots(source, startMs, bottomMs, 0),
    ...listHalfKnots(source, bottomMs, endMs, TURNAROUND_PHASE),
  ];
}

/** The time of each step of phase, ascending. */
export function listStepTimesMs(source: OverlaySource, rep: Rep): number[] {
  const knots = listKnots(source, rep);
  return Array.from({ length: PHASE_STEP_COUNT + 1 }, (_, step) => {
    const phase = step / PHASE_STEP_COUNT;
    const index = Math.max(
      1,
      knots.findIndex((knot) => knot.phase >= phase),
    );
    const [from, to] = [getItem(knots, index - 1), getItem(knots, index)];
    return lerp(from.timeMs, to.timeMs, (phase - from.phase) / (to.phase - from.phase));
  });
}

/** The step of phase at which the rep's value was read. */
export function getKeyStep(source: OverlaySource, { rep, keyTimeMs }: ComparedRep): number {
  const knots = listKnots(source, rep);
  const { phase } = getItem(knots, Math.min(knots.length - 1, findTimeIndex(knots, keyTimeMs)));
  return Math.round(phase * PHASE_STEP_COUNT);
}
