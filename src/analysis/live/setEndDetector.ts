import type { Sample } from '../sampling/poseSampler';
import type { Cycle } from '../segmentation/cycle';
import { computeShift, isSameSize, MAX_POSITION_SHIFT } from '../segmentation/stance';

export interface SetEndDetector {
  /** repCount starts again at 1 when the earlier movements turned out to be the setup. */
  addRep(rep: Cycle, repCount: number): void;
  addSample(sample: Sample): void;
  isFinished(timeMs: number): boolean;
}

/** Timeout while the stance differs from that of the recent reps. */
const AWAY_TIMEOUT_MS = 2500;

/**
 * Timeout without samples. It exceeds AWAY_TIMEOUT_MS because tracking can fail on a lifter who is
 * still in position.
 */
const ABSENCE_TIMEOUT_MS = 6000;

/** Timeout without movement. It exceeds the pause between reps of a hard or rest-pause set. */
const IDLE_TIMEOUT_MS = 20_000;
const SETUP_TIMEOUT_MS = 30_000;

/** Minimum signal travel that counts as activity, as a fraction of the last amplitude. */
const ACTIVITY_FRACTION = 0.4;

/**
 * Number of stances retained: both ends of four reps, so that one mistracked rep does not start the
 * away timeout.
 */
const STANCE_COUNT = 8;

export function createSetEndDetector(): SetEndDetector {
  let repStances: Sample[] = [];
  let lastRep: Cycle | null = null;
  let activityTravel = 0;
  let lastActivity: Sample | null = null;
  let lastSampleMs = 0;
  let awayMs = 0;
  let mayBeSetup = true;

  return {
    addRep(rep, repCount) {
      // Two movements of different size, or two that were only found in hindsight, can be the setup.
      const isPair = lastRep !== null && !lastRep.isPartial && !rep.isPartial;
      mayBeSetup = repCount === 1 || (repCount === 2 && !isPair);
      lastRep = rep;
      if (repCount === 1) repStances = [];
      repStances = [...repStances, rep.start, rep.turnaround].slice(-STANCE_COUNT);
      activityTravel = rep.amplitude * ACTIVITY_FRACTION;
      lastActivity = rep.end;
      awayMs = 0;
    },

    addSample(sample) {
      const elapsedMs = sample.isAfterGap ? 0 : sample.timeMs - lastSampleMs;
      lastSampleMs = sample.timeMs;
      if (!lastActivity) return;
      const isInPosition = repStances.some(
        (stance) =>
          computeShift(stance, sample, 'shoulder') <= MAX_POSITION_SHIFT &&
          isSameSize(stance, sample),
      );
      awayMs = isInPosition ? 0 : awayMs + elapsedMs;
      if (isInPosition && Math.abs(sample.signal - lastActivity.signal) >= activityTravel) {
        lastActivity = sample;
      }
    },

    isFinished(timeMs) {
      if (!lastActivity) return false;
      // One movement can be the setup, such as picking up dumbbells and carrying them to the bench.
      if (mayBeSetup) return timeMs - lastActivity.timeMs >= SETUP_TIMEOUT_MS;
      return (
        awayMs >= AWAY_TIMEOUT_MS ||
        timeMs - lastSampleMs >= ABSENCE_TIMEOUT_MS ||
        timeMs - lastActivity.timeMs >= IDLE_TIMEOUT_MS
      );
    },
  };
}
