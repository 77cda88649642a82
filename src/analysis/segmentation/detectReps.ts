import type { AnalysisSetup } from '@/exercises/identifiers';
import { getProfile } from '@/exercises/profiles/catalog';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { sliceSpan } from '@/math/arrays';
import { computeMedian, computePercentile, computeSum } from '@/math/statistics';
import type { PoseSequence } from '@/pose/poseSequence';
import { sampleSequence, type Sample } from '../sampling/poseSampler';
import {
  createCycle,
  getDurationMs,
  getRelativeSpeed,
  hasOutboundHalf,
  hasReturned,
  MIN_RETURN_FRACTION,
  type Cycle,
  type CycleBounds,
} from './cycle';
import { isExerciseCycle } from './cycleChecks';
import { addMistrackedReps, selectMajoritySide, removeSetupCycles } from './setMembership';
import { measureSignalNoise, smoothNoisySignal } from './signalNoise';
import { findTurningPoints } from './turningPoints';

export interface RepDetection {
  reps: Cycle[];
  /** A last attempt that reached the turnaround and never returned. */
  unfinishedAttempt: Cycle | null;
  /** The signal's noise during each rep, as a percentage of the rep's amplitude. */
  noisePercents: number[];
}

/** A rep travels at least this fraction of the trunk length, and of the set's typical amplitude. */
const MIN_SCALE_FRACTION = 0.15;
const MIN_AMPLITUDE_FRACTION = 0.4;

/** The fastest push-ups take longer, so anything shorter is a tracking glitch. */
export const MIN_REP_PERIOD_MS = 600;
const MIN_REP_DURATION_MS = 400;

/**
 * Minimum amplitude of a half cycle at an end of the recording, as a fraction of typicalAmplitude.
 */
const FULL_LENGTH_FRACTION = 0.7;

/**
 * Minimum duration of a cycle without full travel, as a fraction of the median duration. A shorter
 * one is a tracking error.
 */
const MIN_PARTIAL_DURATION_FRACTION = 0.45;

/**
 * Maximum speed at the last sample of a lift, as a fraction of its peak speed. A smooth lift is
 * slower in its last 7%.
 */
const MAX_FINAL_SPEED_FRACTION = 0.5;

/**
 * A set with fewer reps has no measurable period, so one rep must travel
 * MIN_SHORT_SET_AMPLITUDE_RATIO trunk lengths.
 */
const MIN_PERIODIC_REP_COUNT = 3;
const MIN_SHORT_SET_AMPLITUDE_RATIO = 0.3;

/**
 * Maximum median noise of a set. Reps with hidden arms reach half of it; cycles of pure jitter
 * exceed it.
 */
const MAX_SET_NOISE_PERCENT = 8;

export function getMinimumTravel(scale: number, typicalAmplitude: number): number {
  return Math.max(scale * MIN_SCALE_FRACTION, typicalAmplitude * MIN_AMPLITUDE_FRACTION);
}

export function countReps(sequence: PoseSequence, setup: AnalysisSetup): number {
  const profile = getProfile(setup.profileId);
  return detectReps(sampleSequence(sequence, profile), profile).reps.length;
}

/** A first pass finds the typical amplitude, which sets the threshold of the second. */
export function detectReps(rawSamples: readonly Sample[], profile: AnalysisProfile): RepDetection {
  const scale = computeMedian(rawSamples.map((sample) => sample.scale));
  const samples = smoothNoisySignal(rawSamples, scale);
  const filterExerciseCycles = (cycles: readonly Cycle[]): Cycle[] =>
    removeSetupCycles(
      profile,
      cycles.filter((cycle) => isExerciseCycle(profile, cycle)),
    );
  const typicalAmplitude = computeTypicalAmplitude(
    samples,
    filterExerciseCycles(findCycles(samples, scale, 0).filter(hasOutboundHalf)),
  );
  const candidates = findCycles(samples, scale, typicalAmplitude);
  const members = selectMajoritySide(
    profile,
    addMistrackedReps(candidates, filterExerciseCycles(candidates)),
  );
  const cycles = refitCycles(samples, members, typicalAmplitude);
  const { reps, unfinishedAttempt } = selectReps(cycles, profile, typicalAmplitude);
  const noisePercents = reps.map(({ start, end, amplitude }) => {
    const repSamples = sliceSpan(rawSamples, { fromMs: start.timeMs, toMs: end.timeMs });
    return (100 * measureSignalNoise(repSamples)) / amplitude;
  });
  return isPlausibleSet(reps, noisePercents)
    ? { reps, unfinishedAttempt, noisePercents }
    : { reps: [], unfinishedAttempt: null, noisePercents: [] };
}

/** False for the cycles of a person who shifts their weight, or of keypoints that only jitter. */
function isPlausibleSet(reps: readonly Cycle[], noisePercents: readonly number[]): boolean {
  if (reps.length === 0) return true;
  const isLarge = (rep: Cycle): boolean =>
    rep.amplitude >= rep.start.scale * MIN_SHORT_SET_AMPLITUDE_RATIO;
  return (
    computeMedian(noisePercents) <= MAX_SET_NOISE_PERCENT &&
    (reps.length >= MIN_PERIODIC_REP_COUNT || reps.some(isLarge))
  );
}

/**
 * Each cycle counts by its longer side, since a stall splits a rep into two asymmetric cycles. The
 * signal's range bounds that, since the longer side of a first or last rep can be a walk.
 */
function computeTypicalAmplitude(samples: readonly Sample[], cycles: readonly Cycle[]): number {
  const travels = cycles
    .map(({ bounds: { valleyBefore, peak, valleyAfter } }) => {
      return peak.signal - Math.min((valleyBefore ?? peak).signal, (valleyAfter ?? peak).signal);
    })
    .sort((first, second) => first - second);
  // The median is weighted by travel, so that many small jitter cycles do not dominate it.
  let remainingWeight = computeSum(travels) / 2;
  const medianTravel = travels.find((travel) => (remainingWeight -= travel) <= 0) ?? 0;
  const first = cycles[0];
  const last = cycles[cycles.length - 1];
  if (!first || !last) return 0;
  const span = { fromMs: first.start.timeMs, toMs: last.end.timeMs };
  const signals = sliceSpan(samples, span).map((sample) => sample.signal);
  return Math.min(
    medianTravel,
    computePercentile(signals, 0.98) - computePercentile(signals, 0.02),
  );
}

/**
 * Recomputes the cycle ends: an end without an adjacent rep is limited to the level of the nearby
 * shared valleys.
 */
function refitCycles(
  samples: readonly Sample[],
  cycles: readonly Cycle[],
  typicalAmplitude: number,
): Cycle[] {
  const sharedValleys = cycles.map(({ bounds: { valleyAfter } }, index) =>
    cycles[index + 1]?.bounds.valleyBefore === valleyAfter ? valleyAfter : null,
  );
  return cycles.map(({ bounds, isMistracked }, index) => {
    const nearbyLevels = sharedValleys
      .slice(Math.max(0, index - 2), index + 2)
      .flatMap((valley) => valley?.signal ?? []);
    const expectedAmplitude =
      nearbyLevels.length > 0 ? bounds.peak.signal - Math.min(...nearbyLevels) : typicalAmplitude;
    const isAfterRep = Boolean(sharedValleys[index - 1]);
    const isBeforeRep = Boolean(sharedValleys[index]);
    const cycle = createCycle(samples, { ...bounds, isAfterRep, isBeforeRep }, expectedAmplitude);
    return { ...cycle, isMistracked };
  });
}

function findCycles(samples: readonly Sample[], scale: number, typicalAmplitude: number): Cycle[] {
  const minimumTravel = getMinimumTravel(scale, typicalAmplitude);
  const points = findTurningPoints(samples, minimumTravel);
  const boundsList = points.flatMap(({ kind, sample }, index) =>
    kind === 'peak'
      ? {
          valleyBefore: points[index - 1]?.sample ?? null,
          peak: sample,
          valleyAfter: points[index + 1]?.sample ?? null,
        }
      : [],
  );
  const cycles = mergeDoublePeaks(boundsList, typicalAmplitude)
    .map((bounds) => createCycle(samples, bounds, typicalAmplitude))
    .filter((cycle) => isRepSized(cycle, minimumTravel));
  const minDurationMs = computeMedian(cycles.map(getDurationMs)) * MIN_PARTIAL_DURATION_FRACTION;
  return cycles.filter(
    (cycle) => isFullLength(cycle, typicalAmplitude) || getDurationMs(cycle) >= minDurationMs,
  );
}

function isFullLength(cycle: Cycle, typicalAmplitude: number): boolean {
  return cycle.amplitude >= typicalAmplitude * FULL_LENGTH_FRACTION;
}

export function isRepSized(cycle: Cycle, minimumTravel: number): boolean {
  return cycle.amplitude >= minimumTravel && getDurationMs(cycle) >= MIN_REP_DURATION_MS;
}

/** Joins two peaks when the signal does not return halfway between them, or returns only briefly. */
function mergeDoublePeaks(
  boundsList: readonly CycleBounds[],
  typicalAmplitude: number,
): CycleBounds[] {
  const merged: CycleBounds[] = [];
  for (const bounds of boundsList) {
    const previous = merged[merged.length - 1];
    if (!previous?.valleyAfter) {
      merged.push({ ...bounds });
      continue;
    }
    const { peak, valleyBefore, valleyAfter } = previous;
    const rise = Math.min(peak.signal - (valleyBefore ?? peak).signal, typicalAmplitude);
    const isReturned = peak.signal - valleyAfter.signal >= rise * MIN_RETURN_FRACTION;
    if (isReturned && bounds.peak.timeMs - peak.timeMs >= MIN_REP_PERIOD_MS) {
      merged.push({ ...bounds });
      continue;
    }
    previous.valleyAfter = bounds.valleyAfter;
    if (bounds.peak.signal > peak.signal) previous.peak = bounds.peak;
  }
  return merged;
}

/** False when the recording ended in the middle of the lift. */
function hasSlowedDown({ samples, isTurnaroundMissing }: Cycle): boolean {
  return !isTurnaroundMissing || getRelativeSpeed(samples, 'last') <= MAX_FINAL_SPEED_FRACTION;
}

/** A rep is counted by its concentric phase, at whichever end of the movement the set started. */
function selectReps(
  cycles: Cycle[],
  profile: AnalysisProfile,
  typicalAmplitude: number,
): Omit<RepDetection, 'noisePercents'> {
  const hasFullTravel = (cycle: Cycle): boolean => isFullLength(cycle, typicalAmplitude);
  const attempts = cycles.filter(hasOutboundHalf);
  const [firstCycle] = cycles;
  if (!firstCycle) return { reps: [], unfinishedAttempt: null };
  const isStartedAtTurnaround = !hasOutboundHalf(firstCycle) && hasFullTravel(firstCycle);

  if (profile.firstPhase === 'concentric') {
    // When the set began with a lowering, the last lift is a return and need not be filmed to its end.
    const reps = attempts.filter(
      (cycle) =>
        hasReturned(cycle) ||
        (hasFullTravel(cycle) && (isStartedAtTurnaround || hasSlowedDown(cycle))),
    );
    return { reps, unfinishedAttempt: null };
  }

  const reps = attempts.filter(hasReturned);
  const lastAttempt = attempts[attempts.length - 1];
  if (!lastAttempt || hasReturned(lastAttempt) || !hasFullTravel(lastAttempt)) {
    return { reps, unfinishedAttempt: null };
  }
  // Dips end with a step down from the bars, which is no attempt.
  if (profile.posture === 'hanging') return { reps, unfinishedAttempt: null };
  // Only a lifter who lies on the floor or a bench can rest at the turnaround before and after a set.
  return isStartedAtTurnaround && profile.posture !== 'upright'
    ? { reps: [firstCycle, ...reps], unfinishedAttempt: null }
    : { reps, unfinishedAttempt: lastAttempt };
}
