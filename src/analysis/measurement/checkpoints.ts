import type { MetricDefinition } from '@/exercises/profiles/profile';
import { findMaximum, findMiddleItems } from '@/math/arrays';
import { computeExcess, computeReference } from '../comparison/ranking';
import type { Reading } from './measureMetric';
import type { MeasuringContext } from './measuringContext';
import { POSE_READERS } from './poseReaders';

/** Every rep's reading at one point of the movement; null where a rep could not be measured. */
export interface Checkpoint {
  liftedFraction: number;
  readings: (Reading | null)[];
}

/** An excess of at least this fraction of the largest counts as equal to it. */
const EQUAL_EXCESS_FRACTION = 0.95;

/**
 * An excess above this many tolerances needs only half a tolerance at an adjacent checkpoint, as
 * inward knee travel declines quickly.
 */
const LARGE_EXCESS_TOLERANCES = 1.75;

/** Uncertainty of liftedFraction between two reps, caused by their imprecise ends. */
const PROGRESS_ERROR = 0.06;

/**
 * Returns one threshold per checkpoint: `tolerance` plus the change of the reference over
 * PROGRESS_ERROR.
 */
export function computeThresholds(
  checkpoints: readonly { liftedFraction: number; reference: number }[],
  tolerance: number,
): number[] {
  return checkpoints.map(({ liftedFraction, reference }, index) => {
    const previous = checkpoints[index - 1];
    if (!previous) return tolerance;
    const slope = (reference - previous.reference) / (liftedFraction - previous.liftedFraction);
    return tolerance + (Math.abs(slope) || 0) * PROGRESS_ERROR;
  });
}

/** One rep's excesses, with 0 unless beyond the threshold and confirmed by an adjacent checkpoint. */
export function filterConfirmedExcesses(
  excesses: readonly number[],
  thresholds: readonly number[],
): number[] {
  const tolerance = Math.min(...thresholds);
  return excesses.map((excess, index) => {
    const neighborExcess = Math.max(excesses[index - 1] ?? 0, excesses[index + 1] ?? 0);
    const requiredExcess = excess > tolerance * LARGE_EXCESS_TOLERANCES ? tolerance / 2 : tolerance;
    const isConfirmed = excesses.length === 1 || neighborExcess > requiredExcess;
    return excess > (thresholds[index] ?? tolerance) && isConfirmed ? excess : 0;
  });
}

/**
 * The checkpoint at which some rep is furthest beyond tolerance, with its origin subtracted. When
 * no rep is beyond it, the one at which the typical rep is at its extreme.
 */
export function selectCheckpoint(
  context: MeasuringContext,
  definition: MetricDefinition,
  rawCheckpoints: readonly Checkpoint[],
  tolerance: number,
): Checkpoint | null {
  const { faultDirection } = definition;
  const checkpoints = rawCheckpoints.map((checkpoint) => {
    const readings = subtractOrigin(context, definition, checkpoint.readings);
    const values = readings.map((reading) => reading?.value ?? null);
    const reference = computeReference({ values, faultDirection });
    const excesses = values.map((value) =>
      value === null ? 0 : computeExcess(value, reference, faultDirection),
    );
    return { liftedFraction: checkpoint.liftedFraction, readings, reference, excesses };
  });

  const thresholds = computeThresholds(checkpoints, tolerance);
  const sustainedByRep = (checkpoints[0]?.readings ?? []).map((_, repIndex) =>
    filterConfirmedExcesses(
      checkpoints.map(({ excesses }) => excesses[repIndex] ?? 0),
      thresholds,
    ),
  );
  const ranked = checkpoints.map((checkpoint, index) => ({
    ...checkpoint,
    excess: Math.max(...sustainedByRep.map((excesses) => excesses[index] ?? 0)),
  }));
  const deviating = ranked.filter(({ excess }) => excess > 0);
  const largestExcess = Math.max(...deviating.map(({ excess }) => excess));
  return (
    // Selects the earliest of the approximately equal excesses, which is the onset of the fault.
    deviating.find(({ excess }) => excess >= largestExcess * EQUAL_EXCESS_FRACTION) ??
    findMaximum(ranked, ({ reference }) =>
      Math.round(faultDirection === 'lower' ? -reference : reference),
    ) ??
    null
  );
}

function subtractOrigin(
  context: MeasuringContext,
  definition: MetricDefinition,
  readings: readonly (Reading | null)[],
): (Reading | null)[] {
  const { read, origin: originKind } = POSE_READERS[definition.measurementId];
  if (originKind !== 'setStart' && originKind !== 'typicalRep') return [...readings];

  const startReadings = context.starts.map(context.getPose).map((pose) => {
    return { value: read(pose, context.lengths, pose), pose, origin: null };
  });
  const start = findMiddleReading(startReadings, 0);
  const origin = originKind === 'setStart' ? start : findTypicalReading(readings, start);
  if (!origin) return [...readings];
  return readings.map((reading) => {
    if (!reading) return null;
    const change = reading.value - origin.value;
    const value = originKind === 'typicalRep' ? Math.abs(change) : change;
    return { value, pose: reading.pose, origin: origin.pose };
  });
}

/** The median reading; of two middle ones, the nearer to preferredValue, which mirroring keeps. */
function findMiddleReading(
  readings: readonly Reading[],
  preferredValue: number,
): Reading | undefined {
  const middles = findMiddleItems(readings, (reading) => reading.value);
  return findMaximum(middles, (reading) => -Math.abs(reading.value - preferredValue));
}

/** The median rep, or that of the opening three when the set drifted away from the start's value. */
function findTypicalReading(
  readings: readonly (Reading | null)[],
  start: Reading | undefined,
): Reading | undefined {
  const measured = readings.filter((reading) => reading !== null);
  if (!start || measured.length < 2) return start;
  const candidates = [measured, measured.slice(0, 3)].flatMap(
    (reps) => findMiddleReading(reps, start.value) ?? [],
  );
  return findMaximum(candidates, (reading) => -Math.abs(reading.value - start.value));
}
