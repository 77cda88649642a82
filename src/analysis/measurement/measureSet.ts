import type { FaultDirection } from '@/exercises/exercise';
import type { CameraAngle, Metric } from '@/exercises/identifiers';
import { getMeasurement, type BodyPart } from '@/exercises/measurements';
import { getVisibleMetrics, type VisibleMetric } from '@/exercises/visibility';
import { computeMedian } from '@/math/statistics';
import { roundValue } from '../comparison/formatValue';
import { MIN_CONFIDENCE } from '../sampling/bodyPose';
import type { Cycle } from '../segmentation/cycle';
import { selectCheckpoint, type Checkpoint } from './checkpoints';
import { getMetricAllowanceDeg } from './femurTibia';
import { getCheckpoints, measureCheckpoint, type Reading } from './measureMetric';
import type { MeasuringContext } from './measuringContext';
import {
  computeTypicalBoneLengths,
  getPhasePoses,
  isTrustedPose,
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
  /** The checkpoint that the report quotes. */
  quoted: Checkpoint;
  /** The quoted readings, rounded as the report shows them. */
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

/** With more of its reps left out, and more than one, an OK would say too little about the set. */
const MAX_UNMEASURED_FRACTION = 0.25;

/** Of the default tolerance. A rep that jitters more had a glitch, whatever the others did. */
const MAX_REP_JITTER_FRACTION = 0.6;

export function hasEnoughValues(values: readonly unknown[]): boolean {
  const missingCount = values.filter((value) => value === null).length;
  const maxMissingCount = Math.max(1, values.length * MAX_UNMEASURED_FRACTION);
  return missingCount < values.length && missingCount <= maxMissingCount;
}

/** Measures every pose row that cameraAngle shows. */
export function measurePoseMetrics(
  context: MeasuringContext,
  cameraAngle: CameraAngle,
  reps: readonly Cycle[],
  femurTibiaRatio: number | null,
): (MeasuredMetric | UnmeasuredMetric)[] {
  return getVisibleMetrics(context.exercise, cameraAngle).map((row) =>
    measurePoseRow(context, row, reps, femurTibiaRatio),
  );
}

function measurePoseRow(
  context: MeasuringContext,
  row: VisibleMetric,
  reps: readonly Cycle[],
  femurTibiaRatio: number | null,
): MeasuredMetric | UnmeasuredMetric {
  const { metric, faultDirection } = row;
  const phasePoses = reps.flatMap((rep) => getPhasePoses(context, row, rep));
  const confidence = measureConfidence(row, phasePoses);
  if (confidence.mean < MIN_CONFIDENCE) {
    return { state: 'unmeasured', metric, hiddenBodyPart: confidence.bodyPart };
  }

  const { tolerance: defaultTolerance, unit } = getMeasurement(row.measurementId);
  const jitters = reps.map((rep) => measureJitter(context, row, rep));
  const noiseTolerance = widenTolerance(
    defaultTolerance,
    computeMedian(jitters) * TOLERANCE_PER_JITTER,
  );
  if (noiseTolerance === null) return { state: 'unmeasured', metric, hiddenBodyPart: null };

  const allowanceDeg = getMetricAllowanceDeg(context.exercise, row, femurTibiaRatio);
  const tolerance = Math.max(defaultTolerance + allowanceDeg, noiseTolerance);
  const checkpoints = getCheckpoints(row.phase).map((liftedFraction) => {
    const readings = reps.map((rep, repIndex) =>
      !rep.isMistracked && isSteadyRep(jitters[repIndex] ?? 0, defaultTolerance)
        ? measureCheckpoint(context, row, rep, liftedFraction)
        : null,
    );
    return { liftedFraction, readings: keepTrusted(row, readings) };
  });
  const quoted = selectCheckpoint(
    context,
    row,
    checkpoints.filter(({ readings }) => hasEnoughValues(readings)),
    tolerance,
  );
  if (!quoted) return { state: 'unmeasured', metric, hiddenBodyPart: null };

  return {
    state: 'measured',
    metric,
    definition: row,
    checkpoints,
    quoted,
    values: quoted.readings.map((reading) => reading && roundValue(reading.value, unit)),
    faultDirection,
    tolerance,
    allowanceDeg,
    noiseWidening: tolerance - defaultTolerance - allowanceDeg,
  };
}

export function isSteadyRep(jitter: number, defaultTolerance: number): boolean {
  return jitter <= defaultTolerance * MAX_REP_JITTER_FRACTION;
}

function keepTrusted(
  row: VisibleMetric,
  readings: readonly (Reading | null)[],
): (Reading | null)[] {
  const poses = readings.flatMap((reading) => reading?.pose ?? []);
  const boneLengths = computeTypicalBoneLengths(row, poses);
  // A value is not finite when the segment that it is divided by has no length.
  const isTrusted = ({ value, pose }: Reading): boolean =>
    Number.isFinite(value) && isTrustedPose(row, pose, boneLengths);
  return readings.map((reading) => (reading && isTrusted(reading) ? reading : null));
}
