import type { AnalysisProfile, Phase } from '@/exercises/profiles/profile';
import { findTimeIndex, getItem } from '@/math/arrays';
import { hasGap, type Sample } from '../sampling/poseSampler';
import { hasOutboundHalf, type Cycle } from '../segmentation/cycle';

/** A point of the movement at which all reps are read and compared. */
export interface Checkpoint {
  phase: Phase;
  /** 0 where the lift begins and 1 where it ends; 0 in a phase outside the lift. */
  liftedFraction: number;
}

export interface WindowSample {
  sample: Sample;
  /** Signed distance from the checkpoint, as a fraction of the rep's travel. */
  offset: number;
  weight: number;
}

export interface SampleWindow {
  samples: WindowSample[];
  /** When the lifter left the window's inner half, which has most of its weight; null until then. */
  exitTimeMs: number | null;
}

/**
 * A reading uses the samples within this fraction of the rep's travel. A window in travel, unlike
 * one in time, covers the same poses in a fast rep, a paused one and slow motion.
 */
const WINDOW_RADIUS = 0.3;

/**
 * Reps are compared at equal fractions of the lift, because the extreme of a whole phase can hide a
 * fault, such as knees that cave only at the bottom.
 */
const LIFTED_FRACTIONS: Partial<Record<Phase, readonly number[]>> = {
  earlyConcentric: [0, 0.2],
  concentric: [0, 0.3, 0.6, 0.9],
};

export function listCheckpoints(phase: Phase): Checkpoint[] {
  return (LIFTED_FRACTIONS[phase] ?? [0]).map((liftedFraction) => ({ phase, liftedFraction }));
}

/** Null when the checkpoint was not filmed, or tracking was lost around it. */
export function selectWindow(
  profile: AnalysisProfile,
  cycle: Cycle,
  { phase, liftedFraction }: Checkpoint,
): SampleWindow | null {
  const { samples, start, turnaround, amplitude } = cycle;
  const isFromStart =
    phase === 'start' || (phase !== 'turnaround' && profile.firstPhase === 'concentric');
  if (isFromStart && (cycle.isStartMissing || !hasOutboundHalf(cycle))) return null;
  if (cycle.isTurnaroundMissing && !(isFromStart && liftedFraction === 0)) return null;

  const getOffset = ({ signal }: Sample): number =>
    (isFromStart ? signal - start.signal : turnaround.signal - signal) / amplitude - liftedFraction;
  const turnaroundIndex = findTimeIndex(samples, turnaround.timeMs);
  const originIndex = isFromStart ? 0 : turnaroundIndex;
  // The turnaround itself is read on the way in and on the way out.
  const minIndex = liftedFraction === 0 ? 0 : originIndex;
  const maxIndex = isFromStart ? turnaroundIndex : samples.length - 1;

  let checkpointIndex = originIndex;
  const getOffsetAt = (index: number): number => getOffset(getItem(samples, index));
  while (checkpointIndex <= maxIndex && getOffsetAt(checkpointIndex) < 0) checkpointIndex++;
  if (checkpointIndex > maxIndex) return null;

  // It includes the sample beyond each end, so that a gap next to it counts.
  const sliceWithin = (radius: number): Sample[] => {
    const isInside = (index: number): boolean => Math.abs(getOffsetAt(index)) < radius;
    let [firstIndex, lastIndex] = [Math.max(minIndex, checkpointIndex - 1), checkpointIndex];
    while (firstIndex > minIndex && isInside(firstIndex)) firstIndex--;
    while (lastIndex < maxIndex && isInside(lastIndex)) lastIndex++;
    return samples.slice(firstIndex, lastIndex + 1);
  };
  // A gap in the outer half costs little weight, and must not leave a bad rep unmeasured.
  if (hasGap(sliceWithin(WINDOW_RADIUS / 2))) return null;
  const windowSamples = sliceWithin(WINDOW_RADIUS).filter((sample) => !sample.isBesideGap);
  const originMs = getItem(samples, originIndex).timeMs;
  const exit = windowSamples.find(
    (sample) => sample.timeMs >= originMs && getOffset(sample) >= WINDOW_RADIUS / 2,
  );
  return {
    samples: windowSamples.map((sample) => {
      const offset = getOffset(sample);
      return {
        sample,
        offset,
        weight: Math.max(0, 1 - Math.abs(offset) / WINDOW_RADIUS),
      };
    }),
    exitTimeMs: exit?.timeMs ?? null,
  };
}
