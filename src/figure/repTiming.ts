'worklet';

import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { clamp } from '@/math/clamp';
import { solveMonotonic, type RepMoment } from './motions/motion';

export interface RepTiming {
  isLiftFirst: boolean;
  /** Duration from the start to the turnaround. */
  outboundMs: number;
  holdMs: number;
  returnMs: number;
  /** Total duration, including the rest before the next rep. */
  durationMs: number;
}

export const DEMONSTRATION_REP_MS = 3000;

/** Fractions of a clean rep's duration. The remainder is rest. */
const LOWERING_FRACTION = 0.51;
const LIFTING_FRACTION = 0.33;
const HOLD_FRACTION = 0.05;
/** The fraction of a phase, at each end, in which the speed changes. A controlled rep is steady between. */
const RAMP_FRACTION = 0.22;

/** tempoPercent changes the lowering time alone; a faster rep rests for longer. */
export function getRepTiming(
  firstPhase: AnalysisProfile['firstPhase'],
  cleanDurationMs: number,
  tempoPercent: number,
): RepTiming {
  const isLiftFirst = firstPhase === 'concentric';
  const extraMs = (cleanDurationMs * LOWERING_FRACTION * tempoPercent) / 100;
  const loweringMs = cleanDurationMs * LOWERING_FRACTION + extraMs;
  const liftingMs = cleanDurationMs * LIFTING_FRACTION;
  return {
    isLiftFirst,
    outboundMs: isLiftFirst ? liftingMs : loweringMs,
    holdMs: cleanDurationMs * HOLD_FRACTION,
    returnMs: isLiftFirst ? loweringMs : liftingMs,
    durationMs: cleanDurationMs + Math.max(0, extraMs),
  };
}

function easeTrapezoidal(fraction: number): number {
  const fromEnd = clamp(Math.min(fraction, 1 - fraction), 0, 0.5);
  const distance =
    fromEnd < RAMP_FRACTION ? fromEnd ** 2 / (2 * RAMP_FRACTION) : fromEnd - RAMP_FRACTION / 2;
  const eased = distance / (1 - RAMP_FRACTION);
  return fraction < 0.5 ? eased : 1 - eased;
}

/** Before 0 and after the return, the moment is the start position. */
export function getRepMoment(timing: RepTiming, elapsedMs: number): RepMoment {
  const returnStartMs = timing.outboundMs + timing.holdMs;
  return elapsedMs < returnStartMs
    ? { progress: easeTrapezoidal(elapsedMs / timing.outboundMs), isLifting: timing.isLiftFirst }
    : {
        progress: 1 - easeTrapezoidal((elapsedMs - returnStartMs) / timing.returnMs),
        isLifting: !timing.isLiftFirst,
      };
}

/** The inverse of getRepMoment: when the concentric phase passes progress. */
export function getLiftingTimeMs(timing: RepTiming, progress: number): number {
  const fraction = solveMonotonic(easeTrapezoidal, progress, 0, 1);
  return timing.isLiftFirst
    ? fraction * timing.outboundMs
    : timing.outboundMs + timing.holdMs + (1 - fraction) * timing.returnMs;
}
