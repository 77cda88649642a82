import type { AnalysisSetup } from '@/exercises/identifiers';
import { getProfile } from '@/exercises/profiles/catalog';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { findMaximum, getItem } from '@/math/arrays';
import type { PoseSequence } from '@/pose/poseSequence';
import { sampleSequence, type Sample } from '../sampling/poseSampler';
import { bridgeGaps } from './bridgeGaps';
import { hasOutboundHalf, hasReturned, MIN_FULL_FRACTION, type Cycle } from './cycle';
import { findCycles } from './findCycles';
import { createSetContext, findSetPattern, type SetPattern } from './setPattern';
import { isSetUpMovement } from './setUpRules';
import { removeUnloadedMovements } from './unloadedMovements';

export interface RepDetection {
  reps: Cycle[];
  /** A last attempt that reached the turnaround and never returned. */
  unfinishedAttempt: Cycle | null;

  /** Null when no movement looks like the exercise. */
  pattern: SetPattern | null;
}

export function countReps(sequence: PoseSequence, setup: AnalysisSetup): number {
  const profile = getProfile(setup.profileId);
  return detectReps(sampleSequence(sequence, profile), profile).reps.length;
}

/** The set's pattern sizes the candidate cycles, and those that are no set-up movement are reps. */
export function detectReps(
  trackedSamples: readonly Sample[],
  profile: AnalysisProfile,
): RepDetection {
  const samples = bridgeGaps(trackedSamples);
  const pattern = findSetPattern(samples, profile);
  if (!pattern) return { reps: [], unfinishedAttempt: null, pattern };
  const candidates = removeUnloadedMovements(
    findCycles(samples, profile, pattern),
    samples,
    profile,
  );
  const cycles = removeSetUpMovements(candidates, profile, pattern);
  const { reps, unfinishedAttempt } = selectReps(
    cycles,
    profile,
    pattern,
    getItem(samples, samples.length - 1).timeMs,
  );
  return { reps, unfinishedAttempt, pattern };
}

/** Works outward from the typical rep, so that each cycle is compared with the reps beside it. */
function removeSetUpMovements(
  candidates: readonly Cycle[],
  profile: AnalysisProfile,
  pattern: SetPattern,
): Cycle[] {
  const typicalMs = pattern.typicalRep.turnaround.timeMs;
  const seed = findMaximum(
    candidates.filter((cycle) => !isSetUpMovement(cycle, profile, null)),
    ({ turnaround }) => -Math.abs(turnaround.timeMs - typicalMs),
  );
  if (!seed) return [];
  const extendSet = (outwardCycles: readonly Cycle[]): Cycle[] => {
    const members = [seed];
    for (const cycle of outwardCycles) {
      const set = createSetContext(cycle, pattern, members);
      if (!isSetUpMovement(cycle, profile, set)) members.push(cycle);
    }
    return members.slice(1);
  };
  const seedIndex = candidates.indexOf(seed);
  return [
    ...extendSet(candidates.slice(0, seedIndex).reverse()).reverse(),
    seed,
    ...extendSet(candidates.slice(seedIndex + 1)),
  ];
}

/** A rep is counted by its concentric phase, at whichever end of the movement the set started. */
function selectReps(
  cycles: readonly Cycle[],
  profile: AnalysisProfile,
  { typicalAmplitude, typicalRep, periodMs }: SetPattern,
  recordingEndMs: number,
): Pick<RepDetection, 'reps' | 'unfinishedAttempt'> {
  const isFull = (cycle: Cycle): boolean => cycle.amplitude >= typicalAmplitude * MIN_FULL_FRACTION;
  const [firstCycle] = cycles;
  const attempts = cycles.filter(hasOutboundHalf);
  const lastAttempt = attempts[attempts.length - 1];
  const isLiftFirst = profile.firstPhase === 'concentric';
  // A lift that is followed by another one is a rep however little the weight was lowered.
  const reps = attempts.filter(
    (cycle) => hasReturned(cycle) || (isLiftFirst && cycle !== lastAttempt),
  );
  if (!firstCycle || !lastAttempt || hasReturned(lastAttempt)) {
    return { reps, unfinishedAttempt: null };
  }

  const isStartedAtTurnaround = !hasOutboundHalf(firstCycle) && isFull(firstCycle);
  if (isLiftFirst) {
    const shortfall = typicalRep.turnaround.signal - lastAttempt.turnaround.signal;
    const hasArrived =
      isFull(lastAttempt) || shortfall <= typicalAmplitude * (1 - MIN_FULL_FRACTION);
    // When the set began with a lowering, the last lift is a return and need not be filmed to its end.
    // A partial one that stays up is the weight being put away, unless the recording ends there.
    const isLifted = lastAttempt.isTurnaroundMissing
      ? hasArrived && isStartedAtTurnaround
      : hasArrived || recordingEndMs - lastAttempt.turnaround.timeMs < periodMs / 2;
    return { reps: isLifted ? [...reps, lastAttempt] : reps, unfinishedAttempt: null };
  }
  // Dips end with a step down from the bars, which is no attempt.
  if (!isFull(lastAttempt) || profile.posture === 'hanging')
    return { reps, unfinishedAttempt: null };
  // Only a lifter who lies on the floor or a bench can rest at the turnaround before and after a set.
  return isStartedAtTurnaround && profile.posture !== 'upright'
    ? { reps: [firstCycle, ...reps], unfinishedAttempt: null }
    : { reps, unfinishedAttempt: lastAttempt };
}
