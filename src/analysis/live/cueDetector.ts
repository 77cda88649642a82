import { getMetricCue } from '@/exercises/labels';
import { getMeasurement } from '@/exercises/measurements';
import { getProfile } from '@/exercises/profiles/catalog';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { getVisibleMetrics, type VisibleMetric } from '@/exercises/visibility';
import { findMaximum } from '@/math/arrays';
import { computeExcess } from '../comparison/ranking';
import { computeThresholds, filterConfirmedExcesses } from '../measurement/checkpoints';
import { getMetricAllowanceDeg } from '../measurement/femurTibia';
import { getCheckpoints, measureCheckpoint, type Reading } from '../measurement/measureMetric';
import { isJitterWithinLimit, measurePoseMetrics } from '../measurement/measureSet';
import { createMeasuringContext, type MeasuringContext } from '../measurement/measuringContext';
import { POSE_READERS } from '../measurement/poseReaders';
import { isValidPose, measureJitter } from '../measurement/trackingQuality';
import type { Cycle } from '../segmentation/cycle';
import type { Cue } from '../setReport';
import {
  createCueTarget,
  getFilmingPosition,
  scaleLengths,
  selectCueReference,
  type CueTarget,
} from './cueReference';
import type { LiveOptions } from './liveOptions';
import type { LiveAttempt, LiveRepTracker } from './liveRepTracker';

export interface CueDetector {
  /** Call after the tracker completes a rep. */
  addRep(): void;
  findCue(timeMs: number): Cue | null;
}

/** The measuring context and the targets for the attempt in progress. */
interface CueBaseline {
  context: MeasuringContext;
  targets: readonly CueTarget[];
}

const MAX_CUE_DELAY_MS = 500;

/** The baseline is rebuilt after each of this many initial reps, and is then constant. */
const INITIAL_REP_COUNT = 4;

/**
 * Tolerance multipliers for a reference of one and of two reps. A cue is irreversible and a
 * reference from few reps is uncertain, so a cue needs a larger difference than a flag.
 */
const FEW_REP_MARGINS = [1.75, 1.3];
const DEFAULT_MARGIN = 1.2;

/** A position is measured when the lifter leaves it, which is certain beyond this progress. */
const POSITION_RANGE = 0.25;

export function createCueDetector(options: LiveOptions, repTracker: LiveRepTracker): CueDetector {
  const { cameraAngle, size, references = [], femurTibiaRatio = null } = options;
  const profile = getProfile(options.profileId);
  const definitions = getVisibleMetrics(profile, cameraAngle).filter(
    ({ metric }) => metric !== 'headNeck',
  );
  const expectedAmplitude = (references[0]?.amplitude ?? 0) * size.height;
  let baseline: CueBaseline | null = null;
  let firstAttemptStartMs: number | null = null;

  function createBaseline(cycles: readonly Cycle[], repCount: number): CueBaseline {
    const context = createMeasuringContext(profile, cameraAngle, cycles);
    const reference = selectCueReference(references, getFilmingPosition(context, size));
    if (reference) {
      const lengths = scaleLengths(reference.lengths, size.height);
      const calibration = { yawDeg: reference.yawDeg, lengths };
      return {
        context: createMeasuringContext(profile, cameraAngle, cycles, calibration),
        targets: reference.targets,
      };
    }
    const targets = (repCount > 0 ? measurePoseMetrics(context, cameraAngle, cycles, null) : [])
      .filter((candidate) => candidate.state === 'measured')
      .map((measuredMetric) => createCueTarget(measuredMetric, size));
    return { context, targets };
  }

  /**
   * Returns the excess in tolerances, or 0 unless it was measured within MAX_CUE_DELAY_MS and
   * exceeds its threshold.
   */
  function measureDeviation(
    { context, targets }: CueBaseline,
    definition: VisibleMetric,
    attempt: LiveAttempt,
    timeMs: number,
  ): number {
    const target = targets.find((candidate) => candidate.metric === definition.metric);
    if (!target || !hasReachedPhase(profile, definition, attempt)) return 0;
    const { cycle } = attempt;
    const isUnsigned = POSE_READERS[definition.measurementId].origin === 'typicalRep';
    const readings = getCheckpoints(definition.phase).map((liftedFraction) =>
      measureCheckpoint(context, definition, cycle, liftedFraction),
    );
    const excesses = readings.map((reading, index) => {
      const expected = target.checkpoints[index];
      if (!reading || !expected) return 0;
      const boneLengths = expected.boneLengths.map((length) => length * size.height);
      if (!isValidPose(definition, reading.pose, boneLengths)) return 0;
      return computeExcess(
        reading.value,
        expected.value,
        isUnsigned ? 'either' : definition.faultDirection,
      );
    });

    const defaultTolerance = getMeasurement(definition.measurementId).tolerance;
    const allowanceDeg = getMetricAllowanceDeg(profile, definition, femurTibiaRatio);
    const margin = FEW_REP_MARGINS[target.repCount - 1] ?? DEFAULT_MARGIN;
    const tolerance = Math.max(target.tolerance, defaultTolerance + allowanceDeg) * margin;
    const thresholds = computeThresholds(
      getCheckpoints(definition.phase).map((liftedFraction, index) => ({
        liftedFraction,
        reference: target.checkpoints[index]?.value ?? NaN,
      })),
      tolerance,
    );
    const recentExcesses = filterConfirmedExcesses(excesses, thresholds).filter((excess, index) => {
      const reading = readings[index];
      if (!reading || excess === 0) return false;
      return timeMs - getMeasuredMs(definition, cycle, reading, index) <= MAX_CUE_DELAY_MS;
    });
    return recentExcesses.length > 0 &&
      isJitterWithinLimit(measureJitter(context, definition, cycle), defaultTolerance)
      ? Math.max(...recentExcesses) / tolerance
      : 0;
  }

  return {
    addRep() {
      const repCount = repTracker.getRepCount();
      if (repCount <= INITIAL_REP_COUNT) {
        baseline = createBaseline(repTracker.getRecentReps(), repCount);
      }
    },

    findCue(timeMs) {
      const attempt = repTracker.getAttempt(expectedAmplitude);
      if (!attempt) return null;
      if (repTracker.getRepCount() === 0 && firstAttemptStartMs !== attempt.cycle.start.timeMs) {
        firstAttemptStartMs = attempt.cycle.start.timeMs;
        baseline = createBaseline([attempt.cycle], 0);
      }
      const currentBaseline = baseline;
      if (!currentBaseline) return null;

      const worst = findMaximum(
        definitions.map((definition) => ({
          definition,
          deviation: measureDeviation(currentBaseline, definition, attempt, timeMs),
        })),
        ({ deviation }) => deviation,
      );
      if (!worst || worst.deviation === 0) return null;
      const { metric } = worst.definition;
      const text = getMetricCue(profile, metric);
      return text ? { metric, timeMs, text } : null;
    },
  };
}

/** A whole-rep metric waits for the turn, since putting the weight down looks like a rep until then. */
function hasReachedPhase(
  profile: AnalysisProfile,
  { phase }: VisibleMetric,
  attempt: LiveAttempt,
): boolean {
  if (attempt.hasTurned || phase === 'start') return true;
  return phase !== 'turnaround' && phase !== 'rep' && profile.firstPhase === 'concentric';
}

function getMeasuredMs(
  { phase }: VisibleMetric,
  cycle: Cycle,
  { pose, origin }: Reading,
  checkpointIndex: number,
): number {
  if (checkpointIndex > 0) return pose.timeMs;
  const isAtStart = phase !== 'rep' && pose.timeMs === cycle.start.timeMs;
  const position = isAtStart ? cycle.start : cycle.turnaround;
  const departure = cycle.samples.find(
    (sample) =>
      sample.timeMs > position.timeMs &&
      Math.abs(sample.signal - position.signal) > cycle.amplitude * POSITION_RANGE,
  );
  return Math.max((departure ?? cycle.end).timeMs, pose.timeMs, origin?.timeMs ?? 0);
}
