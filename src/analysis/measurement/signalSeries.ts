import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { getItem, sliceSpan, type TimeSpan } from '@/math/arrays';
import { clamp } from '@/math/clamp';
import { lerp } from '@/math/interpolation';
import { computeMean, computeMedian } from '@/math/statistics';
import { hasGap, type Sample } from '../sampling/poseSampler';
import { getHalfSpan, hasOutboundHalf, type Cycle } from '../segmentation/cycle';
import { selectWindow } from './checkpoints';
import { findHiddenReps } from './poseSeries';
import { computeLargestReversal, type Reading } from './reading';
import type { Probe, Series } from './series';

interface Lift {
  durationMs: number;
  /** In pixels per millisecond, so only ratios within one set have a meaning. */
  speed: number;
}

/** What is read from the signal that the reps were segmented on, and not from poses. */
export interface SignalSeries {
  /** Lowering times in seconds. */
  tempo: Series;
  /** Each rep's travel, as a percentage of the set's typical travel. */
  consistency: Series;
  lifts: (Lift | null)[];
  /** Whether the moving keypoint was tracked in most reps. */
  isMovementTracked: boolean;
}

/** The lifting or the lowering half of a rep. */
interface Half {
  samples: Sample[];
  /** Each sample's fraction of `travel`: 0 for the first and 1 for the last. */
  fractions: number[];
  /** In pixels. */
  travel: number;
  /** As a fraction of `travel`. */
  uncertainty: number;
}

/** Fraction left out at each end of a half, where the low speed makes the timing imprecise. */
const UNTIMED_MARGIN = 0.1;

/** A smooth lowering takes 1.6 to 1.8 times as long as its middle half. More is settling into it. */
const MAX_MIDDLE_HALF_RATIO = 1.9;

/** A half that covers less of the rep's amplitude than this is incomplete, and is not timed. */
const MIN_HALF_FRACTION = 0.75;

/** A smaller difference between lowering times is a few frames of a quick rep. */
const MIN_TEMPO_DIFFERENCE_SEC = 0.3;

/** A lowering in under this fraction of the typical time is a dropped weight, at any pace. */
const MAX_DROP_FRACTION = 0.6;

/** A smaller standard deviation of travel, in trunk lengths, is a few pixels of a short range. */
const MIN_TRAVEL_DEVIATION = 0.1;

const SIGNAL_PROBE = {
  phase: 'rep',
  liftedFraction: 0,
  side: null,
  faultDirection: 'either',
} as const;
const TEMPO_PROBE: Probe = { ...SIGNAL_PROBE, metric: 'tempo', measurementId: 'eccentricDuration' };
const RANGE_PROBE: Probe = {
  ...SIGNAL_PROBE,
  metric: 'consistency',
  measurementId: 'rangeVariation',
};

export function measureSignalSeries(
  profile: AnalysisProfile,
  reps: readonly Cycle[],
): SignalSeries {
  const isHidden = findRepsWithHiddenSignal(profile, reps, (rep) => listEnds(profile, rep));
  const hasRejectedReading = isHidden.includes(true);
  const hiddenBodyPart = hasRejectedReading ? profile.signal.bodyPart : null;
  // A speed is stated and never flagged, so a keypoint that is weak only at an end is enough for it.
  const isMostlyHidden = findRepsWithHiddenSignal(profile, reps, (rep) => [rep.samples]);
  const lifts = reps.map((rep, index) => {
    const lifting = isMostlyHidden[index] ? null : selectHalf(profile, rep, 'concentric');
    return lifting && measureLift(lifting);
  });
  const loweringTimes = reps.map((rep, index) => {
    const lowering = isHidden[index] ? null : selectHalf(profile, rep, 'eccentric');
    return lowering && readLoweringTime(lowering);
  });
  const fullLifts = lifts.filter((_, index) => !reps[index]?.isPartial);
  // A lowering that a gap hid could have moved the median toward either side.
  const isLoweringLost = reps.some((rep, index) => !loweringTimes[index] && hasGap(rep.samples));
  const minTempoDifference =
    computeMinTempoDifferenceSec(loweringTimes, fullLifts) +
    (isLoweringLost ? computeMedianRange(loweringTimes) : 0);
  const travels = reps.map((rep, index) => (isHidden[index] ? null : readTravel(profile, rep)));
  const typicalTravel = computeMedian(travels.flatMap((travel) => travel?.value ?? []));
  const toPercent = (pixels: number): number => (100 * pixels) / typicalTravel;
  const scale = computeMedian(reps.map((rep) => rep.turnaround.scale));
  return {
    lifts,
    isMovementTracked: isMostlyHidden.filter(Boolean).length < reps.length / 2,
    tempo: {
      probe: TEMPO_PROBE,
      readings: loweringTimes,
      hasRejectedReading,
      hiddenBodyPart,
      minDifference: minTempoDifference,
    },
    consistency: {
      probe: RANGE_PROBE,
      readings: travels.map(
        (travel) =>
          travel && {
            ...travel,
            value: toPercent(travel.value),
            uncertainty: toPercent(travel.uncertainty),
          },
      ),
      hasRejectedReading,
      hiddenBodyPart,
      minDifference: toPercent(scale * MIN_TRAVEL_DEVIATION),
    },
  };
}

/**
 * Slow motion stretches every difference, and cannot be told from a slow set. So the minimum holds
 * per second of a rep's movement, which stretches with it. The quickest lift leaves out grinding.
 */
function computeMinTempoDifferenceSec(
  loweringTimes: readonly (Reading | null)[],
  fullLifts: readonly (Lift | null)[],
): number {
  const loweringsSec = loweringTimes.flatMap((reading) => reading?.value ?? []);
  const liftsSec = fullLifts.flatMap((lift) => (lift ? lift.durationMs / 1000 : []));
  const typicalSec = computeMedian(loweringsSec) || 0;
  const isDropped = Math.min(...loweringsSec) < typicalSec * MAX_DROP_FRACTION;
  const movingSec = typicalSec + (liftsSec.length > 0 ? Math.min(...liftsSec) : 0);
  return MIN_TEMPO_DIFFERENCE_SEC * (isDropped ? 1 : Math.max(1, movingSec));
}

/** How far apart the medians are that one more value, of any size, could give. */
function computeMedianRange(readings: readonly (Reading | null)[]): number {
  const values = readings.flatMap((reading) => reading?.value ?? []);
  if (values.length === 0) return 0;
  const [shortest, longest] = [Math.min(...values), Math.max(...values)];
  return computeMedian([...values, longest]) - computeMedian([...values, shortest]);
}

function listEnds(profile: AnalysisProfile, cycle: Cycle): Sample[][] {
  return (['start', 'turnaround'] as const).flatMap((phase) => {
    const window = selectWindow(profile, cycle, { phase, liftedFraction: 0 });
    return window ? [window.samples.map(({ sample }) => sample)] : [];
  });
}

/**
 * Judges each rep by the weakest of its parts. The signal blends both sides, so it jumps when a side
 * that the other reps track is lost.
 */
function findRepsWithHiddenSignal(
  { signal }: AnalysisProfile,
  reps: readonly Cycle[],
  listParts: (rep: Cycle) => Sample[][],
): boolean[] {
  const partsByRep = reps.map(listParts);
  const trackedSides = (['left', 'right'] as const)
    .map((side) => {
      const measureConfidence = (samples: Sample[]): number =>
        computeMean(samples.map((sample) => sample[side][signal.bodyPart].confidence));
      return findHiddenReps(
        partsByRep.map((parts) => Math.min(1, ...parts.map(measureConfidence))),
      );
    })
    .filter((isHidden) => isHidden.includes(false));
  return reps.map(
    (_, index) => trackedSides.length === 0 || trackedSides.some((isHidden) => isHidden[index]),
  );
}

/** Null unless the half was filmed from end to end without a gap. */
function selectHalf(
  profile: AnalysisProfile,
  cycle: Cycle,
  half: AnalysisProfile['firstPhase'],
): Half | null {
  const isOuterEndMissing = half === profile.firstPhase ? cycle.isStartMissing : cycle.isEndMissing;
  if (isOuterEndMissing || cycle.isTurnaroundMissing) return null;
  const samples = sliceSpan(cycle.samples, getHalfSpan(profile, cycle, half));
  const firstSignal = getItem(samples, 0).signal;
  const change = getItem(samples, samples.length - 1).signal - firstSignal;
  const travel = Math.abs(change);
  if (hasGap(samples) || !(travel > cycle.amplitude * MIN_HALF_FRACTION)) return null;

  // A half moves one way, so its largest reversal shows how far the signal can be off.
  const fractions = samples.map((sample) => (sample.signal - firstSignal) / change);
  return { samples, fractions, travel, uncertainty: computeLargestReversal(fractions) / 2 };
}

/**
 * From the last crossing of `margin` to the first crossing of 1 - `margin`, so that a pause at
 * either end is not timed. `margin` is above 0 and at most 0.5.
 */
function findCrossingSpan({ samples, fractions }: Half, margin: number): TimeSpan {
  const getCrossingMs = (index: number, fraction: number): number => {
    const [before, after] = [getItem(fractions, index - 1), getItem(fractions, index)];
    const [from, to] = [getItem(samples, index - 1), getItem(samples, index)];
    return lerp(from.timeMs, to.timeMs, (fraction - before) / (after - before));
  };
  const toIndex = fractions.findIndex((fraction) => fraction >= 1 - margin);
  let fromIndex = toIndex;
  while (getItem(fractions, fromIndex - 1) > margin) fromIndex--;
  return { fromMs: getCrossingMs(fromIndex, margin), toMs: getCrossingMs(toIndex, 1 - margin) };
}

function measureDurationMs(half: Half, margin: number): number {
  const { fromMs, toMs } = findCrossingSpan(half, margin);
  return toMs - fromMs;
}

function measureLift(lifting: Half): Lift {
  const durationMs = measureDurationMs(lifting, UNTIMED_MARGIN);
  return { durationMs, speed: (lifting.travel * (1 - 2 * UNTIMED_MARGIN)) / durationMs };
}

function readLoweringTime(lowering: Half): Reading {
  const measureWithout = (extraMargin: number): number => {
    const [outerMs = 0, middleMs = 0] = [UNTIMED_MARGIN, 0.25].map((margin) =>
      measureDurationMs(lowering, clamp(margin + extraMargin, Number.EPSILON, 0.5)),
    );
    return Math.min(outerMs, middleMs * MAX_MIDDLE_HALF_RATIO);
  };
  const durationMs = measureWithout(0);
  const { toMs } = findCrossingSpan(lowering, UNTIMED_MARGIN);
  return {
    // Times are shown in tenths of a second, and a percentage of 0 has no meaning.
    value: Math.max(0.1, durationMs / 1000),
    uncertainty:
      (measureWithout(-lowering.uncertainty) - measureWithout(lowering.uncertainty)) / 2 / 1000,
    timeMs: Math.round(toMs),
    originTimeMs: Math.round(toMs - durationMs),
  };
}

/** In pixels. */
function readTravel(profile: AnalysisProfile, cycle: Cycle): Reading | null {
  const { firstPhase } = profile;
  const lastPhase = firstPhase === 'concentric' ? 'eccentric' : 'concentric';
  const isStartFilmed = hasOutboundHalf(cycle) && !cycle.isStartMissing;
  const half = selectHalf(profile, cycle, isStartFilmed ? firstPhase : lastPhase);
  if (!half) return null;
  return {
    value: half.travel,
    uncertainty: half.travel * half.uncertainty,
    timeMs: cycle.turnaround.timeMs,
    originTimeMs: null,
  };
}
