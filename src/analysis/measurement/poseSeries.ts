import type { AnalysisSetup } from '@/exercises/identifiers';
import { getMeasurement } from '@/exercises/measurements';
import { getProfile } from '@/exercises/profiles/catalog';
import { getVisibleMetrics } from '@/exercises/visibility';
import { findMaximum, findMiddleItems } from '@/math/arrays';
import { computeMedian } from '@/math/statistics';
import { MIN_CONFIDENCE } from '../sampling/bodyPose';
import type { Cycle } from '../segmentation/cycle';
import { listCheckpoints } from './checkpoints';
import type { MeasuringContext } from './measuringContext';
import { POSE_READERS } from './poseReaders';
import type { Reading } from './reading';
import { readPose, type PoseProbe, type PoseReading } from './readPose';
import type { Series } from './series';

/** In a series whose keypoints are tracked in the typical rep, one rep below this is left out. */
const MIN_REP_CONFIDENCE = 0.4;

/** A bone keeps its length, so one that differs this much from the other reps was misplaced. */
const MAX_LENGTH_RATIO = 1.3;

/** The probes of every pose metric that the angle shows. A metric's own measurement comes first. */
export function listPoseProbes({ profileId, cameraAngle }: AnalysisSetup): PoseProbe[] {
  return getVisibleMetrics(getProfile(profileId), cameraAngle).flatMap((definition) => {
    const { metric, faultDirection, otherMeasurements = [] } = definition;
    return [definition, ...otherMeasurements].flatMap(({ measurementId, phase }) => {
      const isPerSide = getMeasurement(measurementId).sideTolerance && cameraAngle === 'front';
      return (isPerSide ? ([null, 'left', 'right'] as const) : [null]).flatMap((side) =>
        listCheckpoints(phase).map((checkpoint) => {
          return { ...checkpoint, metric, measurementId, side, faultDirection };
        }),
      );
    });
  });
}

/** Arms that take turns are not meant to be level. */
export function isApplicable(context: MeasuringContext, { metric }: PoseProbe): boolean {
  return !(context.areArmsAlternating && metric === 'symmetry');
}

/** What a series is compared with. Another set's reps share no typical rep with this one's. */
type Counterpart = 'ownReps' | 'otherSets';

export function measurePoseSeries(
  context: MeasuringContext,
  reps: readonly Cycle[],
  counterpart: Counterpart,
): Series[] {
  const { profile, cameraAngle } = context;
  return listPoseProbes({ profileId: profile.id, cameraAngle })
    .filter((probe) => isApplicable(context, probe))
    .map((probe) =>
      createPoseSeries(
        context,
        probe,
        reps.map((rep) => readPose(context, probe, rep)),
        counterpart,
      ),
    );
}

/** Takes each rep's confidence, and returns whether the rep is hidden. */
export function findHiddenReps(confidences: readonly number[]): boolean[] {
  const typicalConfidence = computeMedian(confidences);
  return confidences.map(
    (confidence) => typicalConfidence < MIN_CONFIDENCE || confidence < MIN_REP_CONFIDENCE,
  );
}

/** Leaves out the readings whose tracking was bad. A reading's value is never evidence of that. */
export function createPoseSeries(
  context: MeasuringContext,
  probe: PoseProbe,
  poseReadings: readonly (PoseReading | null)[],
  counterpart: Counterpart,
): Series {
  const { bodyParts, plane } = getMeasurement(probe.measurementId);
  const filmed = poseReadings.filter((reading) => reading !== null);
  const computeMedians = (
    readings: PoseReading[],
    key: 'confidences' | 'segmentLengths',
  ): number[] =>
    (readings[0]?.[key] ?? []).map((_, index) =>
      computeMedian(readings.map((reading) => reading[key][index] ?? NaN)),
    );
  const isHidden = findHiddenReps(filmed.map(({ confidences }) => Math.min(...confidences)));
  const hidden = filmed.filter((_, index) => isHidden[index]);
  const hiddenConfidences = computeMedians(hidden, 'confidences');
  const confident = filmed.filter((_, index) => !isHidden[index]);
  // Only the sagittal plane shows a segment at its full length, whatever the pose.
  const typicalLengths = plane === 'sagittal' ? computeMedians(confident, 'segmentLengths') : [];
  const tracked = confident.filter(({ segmentLengths }) =>
    typicalLengths.every((typicalLength, index) => {
      const ratio = (segmentLengths[index] ?? NaN) / typicalLength;
      return Math.max(ratio, 1 / ratio) <= MAX_LENGTH_RATIO;
    }),
  );
  const readings = poseReadings.map((reading) =>
    reading && tracked.includes(reading) ? reading : null,
  );
  return {
    probe,
    readings: subtractOrigin(context, probe, readings, counterpart),
    hasRejectedReading: tracked.length < filmed.length,
    hiddenBodyPart: bodyParts[hiddenConfidences.indexOf(Math.min(...hiddenConfidences))] ?? null,
  };
}

type Origin = Pick<Reading, 'value' | 'timeMs'>;

function subtractOrigin(
  context: MeasuringContext,
  { measurementId }: PoseProbe,
  readings: (Reading | null)[],
  counterpart: Counterpart,
): (Reading | null)[] {
  const { read, origin: originKind } = POSE_READERS[measurementId];
  if (originKind !== 'setStart' && originKind !== 'typicalRep') return readings;

  const starts = context.starts.map(context.getPose).map((pose) => {
    return { value: read(pose, context.lengths, pose), timeMs: pose.timeMs };
  });
  const start = findMiddleOrigin(starts, 0);
  const origin =
    originKind === 'typicalRep' && counterpart === 'ownReps'
      ? findTypicalRep(readings, start, getMeasurement(measurementId).tolerance)
      : start;
  if (!origin) return readings;
  return readings.map((reading) => {
    if (!reading) return null;
    const change = reading.value - origin.value;
    const value = originKind === 'typicalRep' ? Math.abs(change) : change;
    return { ...reading, value, originTimeMs: origin.timeMs };
  });
}

/** The median; of two middle ones, the nearer to preferredValue, which mirroring keeps. */
function findMiddleOrigin(origins: readonly Origin[], preferredValue: number): Origin | undefined {
  const middles = findMiddleItems(origins, (origin) => origin.value);
  return findMaximum(middles, (origin) => -Math.abs(origin.value - preferredValue));
}

/**
 * The median of the opening three reps, so that a set which drifts is judged by how it began. It is
 * the median of all reps when that is about the same, or clearly nearer to the start's value.
 */
function findTypicalRep(
  readings: readonly (Reading | null)[],
  start: Origin | undefined,
  tolerance: number,
): Origin | undefined {
  const measured = readings.filter((reading) => reading !== null);
  if (!start || measured.length < 2) return start;
  const [median = start, opening = start] = [measured, measured.slice(0, 3)].map((reps) =>
    findMiddleOrigin(reps, start.value),
  );
  const measureDistance = (origin: Origin): number => Math.abs(origin.value - start.value);
  const hasDrifted = Math.abs(median.value - opening.value) > tolerance;
  const margin = hasDrifted ? tolerance : 0;
  return measureDistance(median) + margin <= measureDistance(opening) ? median : opening;
}
