import { sampleSequence } from '@/analysis/sampling/poseSampler';
import { getProgress, hasOutboundHalf, hasReturned } from '@/analysis/segmentation/cycle';
import { detectReps } from '@/analysis/segmentation/detectReps';
import type { AnalysisSetup } from '@/exercises/identifiers';
import { getProfile } from '@/exercises/profiles/catalog';
import { getItem } from '@/math/arrays';
import { lerp } from '@/math/interpolation';
import type { PoseSequence } from '@/pose/poseSequence';
import type { Clip } from './clip';
import { hideLifter, removeSpan } from './sequenceTransforms';

/** A clip's own frames, with one thing changed in one rep. */
export interface DegradedSet {
  name: string;
  sequence: PoseSequence;
  repIndex: number;
}

const MIN_REP_COUNT = 3;
const PARTIAL_TRAVEL_FRACTIONS = [0.5, 0.35];
const GAP_DURATIONS_MS = [300, 900, 1500];

/** Where a gap is centered, as a fraction of the rep's outbound half (0 to 1) or return (1 to 2). */
const GAP_POSITIONS = [0, 0.5, 1, 1.5];

/**
 * Removes the frames in which the rep is beyond travelFraction. Null when the rep is partial
 * already, or was not filmed from its start to its return.
 */
export function cutRepShort(
  sequence: PoseSequence,
  setup: AnalysisSetup,
  repIndex: number,
  travelFraction: number,
): PoseSequence | null {
  const profile = getProfile(setup.profileId);
  const rep = getItem(detectReps(sampleSequence(sequence, profile), profile).reps, repIndex);
  if (rep.isPartial || !hasOutboundHalf(rep) || !hasReturned(rep)) return null;

  const crossingsMs = rep.samples.slice(1).flatMap((sample, index) => {
    const previous = getItem(rep.samples, index);
    const [from, to] = [getProgress(rep, previous), getProgress(rep, sample)];
    const fraction = (travelFraction - from) / (to - from);
    return fraction >= 0 && fraction <= 1 ? lerp(previous.timeMs, sample.timeMs, fraction) : [];
  });
  if (crossingsMs.length < 2) return null;
  // The frame nearest to each crossing is kept, so that the travel is not biased to be shorter.
  const halfFrameMs = (sequence.frames.at(-1)?.t ?? 0) / sequence.frames.length / 2;
  return removeSpan(sequence, {
    fromMs: Math.min(...crossingsMs) + halfFrameMs,
    toMs: Math.max(...crossingsMs) - halfFrameMs,
  });
}

/** The clip with its middle rep, and with its last, cut short to half and to 35% of its travel. */
export function listPartialRepSets({ name, sequence, setup, report }: Clip): DegradedSet[] {
  const repCount = report.reps.length;
  if (repCount < MIN_REP_COUNT) return [];
  return [(repCount - 1) >> 1, repCount - 1].flatMap((repIndex) =>
    PARTIAL_TRAVEL_FRACTIONS.flatMap((travelFraction) => {
      const cut = cutRepShort(sequence, setup, repIndex, travelFraction);
      const description = `rep ${repIndex + 1} at ${travelFraction * 100}%`;
      return cut ? { name: `${name} with ${description}`, sequence: cut, repIndex } : [];
    }),
  );
}

/** The clip with the lifter hidden for each duration, at four points of its middle rep. */
export function listGapSets({ name, sequence, report }: Clip): DegradedSet[] {
  if (report.reps.length < MIN_REP_COUNT) return [];
  const { index, startMs, bottomMs, endMs } = getItem(report.reps, (report.reps.length - 1) >> 1);
  return GAP_DURATIONS_MS.flatMap((durationMs) =>
    GAP_POSITIONS.map((position) => {
      const centerMs =
        position <= 1 ? lerp(startMs, bottomMs, position) : lerp(bottomMs, endMs, position - 1);
      const fromMs = Math.round(centerMs - durationMs / 2);
      return {
        name: `${name} hidden for ${durationMs} ms from ${fromMs} ms`,
        sequence: hideLifter(sequence, { fromMs, toMs: fromMs + durationMs }),
        repIndex: index,
      };
    }),
  );
}
