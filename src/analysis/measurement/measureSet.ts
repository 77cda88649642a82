import type { CameraAngle, Metric } from '@/exercises/identifiers';
import { getMeasurement, type BodyPart } from '@/exercises/measurements';
import type { FaultDirection } from '@/exercises/profiles/profile';
import { getVisibleMetrics, type VisibleMetric } from '@/exercises/visibility';
import { computeMedian } from '@/math/statistics';
import { roundValue } from '../comparison/roundValue';
import { MIN_CONFIDENCE } from '../sampling/bodyPose';
import type { Cycle } from '../segmentation/cycle';
import { selectCheckpoint, type Checkpoint } from './checkpoints';
import { getMetricAllowanceDeg } from './femurTibia';
import { getCheckpoints, measureCheckpoint, type Reading } from './measureMetric';
import type { MeasuringContext } from './measuringContext';
import {
  computeTypicalBoneLengths,
  getPhasePoses,
  isValidPose,
  measureConfidence,
  measureJitter,
  widenTolerance,
} from './trackingQuality';

export interface MeasuredMetric {
  state: 'measured';
  metric: Metric;
  definition: VisibleMetric;
  /** Every checkpoint's readings, before any origin is subtracted. */
  checkpoints: Checkpoint[];
  /** The checkpoint whose values the report shows. */
  reportedCheckpoint: Checkpoint;
  /** The readings of reportedCheckpoint, rounded as the report shows them. */
  values: (number | null)[];
  faultDirection: FaultDirection;
  /** The default plus allowanceDeg and noiseWidening. */
  tolerance: number;
  allowanceDeg: number;
  noiseWidening: number;
}

export interface UnmeasuredMetric {
  state: 'unmeasured';
  metric: Metric;
  /** Null when the keypoints were seen, but too unsteadily. */
  hiddenBodyPart: BodyPart | null;
}

/** On real footage, the values of alike reps stay within about this many times their jitter. */
const TOLERANCE_PER_JITTER = 4;

/**
 * Maximum fraction of unmeasured reps in a visible metric. One unmeasured rep is always allowed.
 */
const MAX_UNMEASURED_FRACTION = 0.25;

/** Maximum jitter of a single rep, as a fraction of the default tolerance. */
const MAX_REP_JITTER_FRACTION = 0.6;

export function hasEnoughValues(values: readonly unknown[]): boolean {
  const missingCount = values.filter((value) => value === null).length;
  const maxMissingCount = Math.max(1, values.length * MAX_UNMEASURED_FRACTION);
  return missingCount < values.length && missingCount <= maxMissingCount;
}

/** Measures every pose metric that cameraAngle shows. */
export function measurePoseMetrics(
  context: MeasuringContext,
  cameraAngle: CameraAngle,
  reps: readonly Cycle[],
  femurTibiaRatio: number | null,
): (MeasuredMetric | UnmeasuredMetric)[] {
  return getVisibleMetrics(context.profile, cameraAngle).map((definition) =>
    measurePoseMetric(context, definition, reps, femurTibiaRatio),
  );
}

function measurePoseMetric(
  context: MeasuringContext,
  definition: VisibleMetric,
  reps: readonly Cycle[],
  femurTibiaRatio: number | null,
): MeasuredMetric | UnmeasuredMetric {
  const { metric, faultDirection } = definition;
  const phasePoses = reps.flatMap((rep) => getPhasePoses(context, definition, rep));
  const confidence = measureConfidence(definition, phasePoses);
  if (confidence.mean < MIN_CONFIDENCE) {
    return { state: 'unmeasured', metric, hiddenBodyPart: confidence.bodyPart };
  }

  const { tolerance: defaultTolerance, unit } = getMeasurement(definition.measurementId);
  const jitters = reps.map((rep) => measureJitter(context, definition, rep));
  const noiseTolerance = widenTolerance(
    defaultTolerance,
    computeMedian(jitters) * TOLERANCE_PER_JITTER,
  );
  if (noiseTolerance === null) return { state: 'unmeasured', metric, hiddenBodyPart: null };

  const allowanceDeg = getMetricAllowanceDeg(context.profile, definition, femurTibiaRatio);
  const tolerance = Math.max(defaultTolerance + allowanceDeg, noiseTolerance);
  const checkpoints = getCheckpoints(definition.phase).map((liftedFraction) => {
    const readings = reps.map((rep, repIndex) =>
      isJitterWithinLimit(jitters[repIndex] ?? 0, defaultTolerance)
        ? measureCheckpoint(context, definition, rep, liftedFraction)
        : null,
    );
    return { liftedFraction, readings: filterValidReadings(definition, readings) };
  });
  const reportedCheckpoint = selectCheckpoint(
    context,
    definition,
    checkpoints.filter(({ readings }) => hasEnoughValues(readings)),
    tolerance,
  );
  if (!reportedCheckpoint) return { state: 'unmeasured', metric, hiddenBodyPart: null };

  return {
    state: 'measured',
    metric,
    definition,
    checkpoints,
    reportedCheckpoint,
    values: reportedCheckpoint.readings.map(
      (reading) => reading && roundValue(reading.value, unit),
    ),
    faultDirection,
    tolerance,
    allowanceDeg,
    noiseWidening: tolerance - defaultTolerance - allowanceDeg,
  };
}

export function isJitterWithinLimit(jitter: number, defaultTolerance: number): boolean {
  return jitter <= defaultTolerance * MAX_REP_JITTER_FRACTION;
}

function filterValidReadings(
  definition: VisibleMetric,
  readings: readonly (Reading | null)[],
): (Reading | null)[] {
  const poses = readings.flatMap((reading) => reading?.pose ?? []);
  const boneLengths = computeTypicalBoneLengths(definition, poses);
  // A value is not finite when the segment that it is divided by has no length.
  const isValid = ({ value, pose }: Reading): boolean =>
    Number.isFinite(value) && isValidPose(definition, pose, boneLengths);
  return readings.map((reading) => (reading && isValid(reading) ? reading : null));
}
