import type { FaultDirection, RowDefinition } from '../exercises/exercise';
import type { CameraAngle, Metric } from '../exercises/identifiers';
import { BODY_PART_LABELS } from '../exercises/labels';
import { getMeasurement, type BodyPart } from '../exercises/measurements';
import { getVisibleRows, type VisibleRow } from '../exercises/visibility';
import { MIN_CONFIDENCE } from './bodyPose';
import { getPhaseSamples, type Cycle } from './cycle';
import { getRowAllowanceDeg } from './femurTibia';
import { roundValue } from './formatValue';
import {
  measureConfidence,
  measureJitter,
  measureRow,
  type MeasuringContext,
  type Reading,
} from './measureRow';
import { computeMean } from './statistics';

export interface MeasuredRow {
  state: 'measured';
  metric: Metric;
  definition: VisibleRow;
  readings: (Reading | null)[];
  /** The readings, rounded as the report shows them. */
  values: (number | null)[];
  faultDirection: FaultDirection;
  /** The default plus allowanceDeg, widened by noiseWidening. */
  tolerance: number;
  allowanceDeg: number;
  noiseWidening: number;
}

export interface UnmeasuredRow {
  state: 'unmeasured';
  metric: Metric;
  reason: string;
  hiddenBodyPart: BodyPart | null;
}

/** In a row whose keypoints are tracked on average, one rep below this is still left out. */
export const MIN_REP_CONFIDENCE = 0.4;

/** A tolerance is at least this many times the mean jitter of its row. */
const TOLERANCE_PER_JITTER = 5;
const MAX_NOISE_WIDENING = 1.5;

export const NOISE_REASON = 'Tracking was too unsteady to compare your reps.';

export function formatHiddenReason(bodyPart: BodyPart): string {
  const label = BODY_PART_LABELS[bodyPart];
  return `Your ${label} ${label === 'head' ? 'was' : 'were'} hidden or out of frame.`;
}

/** Measures every pose row that cameraAngle shows. */
export function measurePoseRows(
  context: MeasuringContext,
  cameraAngle: CameraAngle,
  reps: readonly Cycle[],
  femurTibiaRatio: number | null,
): (MeasuredRow | UnmeasuredRow)[] {
  return getVisibleRows(context.exercise, cameraAngle).map((row) =>
    measurePoseRow(context, row, reps, femurTibiaRatio),
  );
}

function measurePoseRow(
  context: MeasuringContext,
  row: VisibleRow,
  reps: readonly Cycle[],
  femurTibiaRatio: number | null,
): MeasuredRow | UnmeasuredRow {
  const { exercise } = context;
  const { metric } = row;
  const phaseSamples = reps.flatMap((rep) => getPhaseSamples(exercise, rep, row.phase));
  const confidence = measureConfidence(context, row, phaseSamples);
  const readings = reps.map((rep) => measureTrackedRow(context, row, rep));
  const measuredCount = readings.filter((reading) => reading !== null).length;
  if (confidence.mean < MIN_CONFIDENCE || measuredCount < Math.min(2, reps.length)) {
    const hiddenBodyPart = confidence.bodyPart;
    return {
      state: 'unmeasured',
      metric,
      reason: formatHiddenReason(hiddenBodyPart),
      hiddenBodyPart,
    };
  }

  const { tolerance: defaultTolerance, unit } = getMeasurement(row.measurementId);
  const jitter = computeMean(reps.flatMap((rep) => measureJitter(context, row, rep)));
  const noiseTolerance = Math.round(jitter * TOLERANCE_PER_JITTER);
  if (noiseTolerance > defaultTolerance * MAX_NOISE_WIDENING) {
    return { state: 'unmeasured', metric, reason: NOISE_REASON, hiddenBodyPart: null };
  }

  const allowanceDeg = getRowAllowanceDeg(exercise, row, femurTibiaRatio);
  const noiseWidening = Math.max(0, noiseTolerance - defaultTolerance - allowanceDeg);
  return {
    state: 'measured',
    metric,
    definition: row,
    readings,
    values: readings.map((reading) => reading && roundValue(reading.value, unit)),
    faultDirection: row.faultDirection,
    tolerance: defaultTolerance + allowanceDeg + noiseWidening,
    allowanceDeg,
    noiseWidening,
  };
}

/** The row's reading in one cycle, or null when its keypoints were hidden there. */
export function measureTrackedRow(
  context: MeasuringContext,
  row: RowDefinition,
  cycle: Cycle,
): Reading | null {
  const reading = measureRow(context, row, cycle);
  if (!reading) return null;
  const samples = getPhaseSamples(context.exercise, cycle, row.phase);
  return measureConfidence(context, row, samples).mean >= MIN_REP_CONFIDENCE ? reading : null;
}
