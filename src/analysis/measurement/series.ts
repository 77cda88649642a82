import type { Metric } from '@/exercises/identifiers';
import { getMeasurement, type BodyPart, type MeasurementId } from '@/exercises/measurements';
import type { FaultDirection } from '@/exercises/profiles/profile';
import type { Side } from '../sampling/bodyPose';
import type { Checkpoint } from './checkpoints';
import type { Reading } from './reading';

/** What is read, on which side of the body, and where in the rep. */
export interface Probe extends Checkpoint {
  metric: Metric;
  measurementId: MeasurementId;
  side: Side | null;
  faultDirection: FaultDirection;
}

/** One probe's readings in every rep of a set. A metric can have several series. */
export interface Series {
  probe: Probe;
  /** Null where a rep has no reading. */
  readings: (Reading | null)[];
  /** Whether bad tracking left out a reading, as opposed to a part of a rep that was not filmed. */
  hasRejectedReading: boolean;
  /** The keypoint whose low confidence left out some reading; null when none did. */
  hiddenBodyPart: BodyPart | null;
  /** A difference of up to this, in the unit of the readings, is never flagged. */
  minDifference?: number;
}

export function getDefaultTolerance({ measurementId, side }: Probe): number {
  const { tolerance, sideTolerance = tolerance } = getMeasurement(measurementId);
  return side ? sideTolerance : tolerance;
}

export function isSameProbe(first: Probe, second: Probe): boolean {
  return (
    first.measurementId === second.measurementId &&
    first.side === second.side &&
    first.liftedFraction === second.liftedFraction
  );
}
