'worklet';

import type { Exercise } from '../exercises/exercise';
import type { RepMoment } from './motions/motion';
import { clamp } from './vector';

export interface RepTiming {
  isLiftFirst: boolean;
  /** From the start to the turnaround. */
  outboundMs: number;
  holdMs: number;
  returnMs: number;
  /** Includes the rest before the next rep. */
  durationMs: number;
}

export const DEMONSTRATION_REP_MS = 3000;

/** Fractions of a clean rep's duration. The remainder is rest. */
const LOWERING_FRACTION = 0.48;
const LIFTING_FRACTION = 0.34;
const HOLD_FRACTION = 0.06;

/** tempoPercent changes the lowering time alone; a faster rep rests for longer. */
export function getRepTiming(
  firstPhase: Exercise['firstPhase'],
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

function ease(fraction: number): number {
  return (1 - Math.cos(Math.PI * clamp(fraction, 0, 1))) / 2;
}

/** Before 0 and after the return, the moment is the start position. */
export function getRepMoment(timing: RepTiming, elapsedMs: number): RepMoment {
  const returnStartMs = timing.outboundMs + timing.holdMs;
  return elapsedMs < returnStartMs
    ? { progress: ease(elapsedMs / timing.outboundMs), isLifting: timing.isLiftFirst }
    : {
        progress: 1 - ease((elapsedMs - returnStartMs) / timing.returnMs),
        isLifting: !timing.isLiftFirst,
      };
}

/** The inverse of getRepMoment: when the concentric phase passes progress. */
export function getLiftingTimeMs(timing: RepTiming, progress: number): number {
  const fraction = Math.acos(1 - 2 * progress) / Math.PI;
  return timing.isLiftFirst
    ? fraction * timing.outboundMs
    : timing.outboundMs + timing.holdMs + (1 - fraction) * timing.returnMs;
}
