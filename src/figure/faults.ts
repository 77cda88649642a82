import type { ProfileId, Metric } from '@/exercises/identifiers';
import type { MeasurementId, PoseMeasurementId } from '@/exercises/measurements';
import { getProfile } from '@/exercises/profiles/catalog';
import type { AnalysisProfile, Fault, Phase, MetricDefinition } from '@/exercises/profiles/profile';
import type { Deviation } from './deviation';
import { sampleRepPoses } from './exercisePose';
import type { BodySegment, FigurePose, Side } from './skeleton';
import { getThumbnailProgress } from './views';

/** The drawing parameters of a clean rep or of one fault of an exercise. */
export interface RepVariant {
  deviation: Deviation;
  highlightedParts: BodySegment[];
  /** The progress in the concentric phase at which the variant is most visible. */
  peakProgress: number;
}

const THIGHS: BodySegment[] = ['leftThigh', 'rightThigh'];
const LEGS: BodySegment[] = [...THIGHS, 'leftShin', 'rightShin'];
const LOWER_LEGS: BodySegment[] = ['leftShin', 'rightShin', 'leftFoot', 'rightFoot'];
const UPPER_ARMS: BodySegment[] = ['leftUpperArm', 'rightUpperArm'];
const ARMS: BodySegment[] = [...UPPER_ARMS, 'leftForearm', 'rightForearm'];

const MEASURED_PARTS: Record<PoseMeasurementId, BodySegment[]> = {
  thighAngle: THIGHS,
  hipAngle: ['trunk', 'pelvis', ...THIGHS],
  armElevation: UPPER_ARMS,
  shoulderExtension: ARMS,
  pullDistance: ARMS,
  pressHeight: ARMS,
  curlAngle: ARMS,
  kneeBend: LEGS,
  trunkLean: ['trunk'],
  trunkRange: ['trunk'],
  bodyLineAngle: ['trunk', 'pelvis', ...THIGHS],
  hipElevation: ['trunk', 'pelvis'],
  kneeNarrowing: LEGS,
  kneeOffset: LEGS,
  heelLift: LOWER_LEGS,
  footDisplacement: LOWER_LEGS,
  neckAngle: ['head', 'neck'],
  earClearance: ['neck', ...UPPER_ARMS],
  shoulderTilt: ['trunk', ...UPPER_ARMS],
  wristTilt: ARMS,
  sidewaysLean: ['trunk'],
  hipShift: ['pelvis', ...THIGHS],
};

const PEAK_PROGRESS: Record<Phase, number> = {
  leadIn: 0.22,
  start: 0,
  turnaround: 1,
  concentric: 0.55,
  earlyConcentric: 1,
  rep: 1,
};
/**
 * peakProgress of an earlyConcentric fault when the rep starts with the lift: at 0 it is invisible.
 */
const EARLY_LIFT_PROGRESS = 0.3;

function getMetricDefinition(
  profile: AnalysisProfile,
  metric: Metric,
): MetricDefinition | undefined {
  return metric === 'tempo' || metric === 'consistency' ? undefined : profile.metrics[metric];
}

/** The parts that the metric measures. Tempo and consistency color the limbs that set the range. */
export function getHighlightedParts(
  profileId: ProfileId,
  metric: Metric,
  result?: { measurementId: MeasurementId; side: Side | null },
): BodySegment[] {
  const profile = getProfile(profileId);
  const definition = getMetricDefinition(profile, metric) ?? profile.metrics.depth;
  if (!definition) return [];
  const otherMeasurement = definition.otherMeasurements?.find(
    ({ measurementId }) => measurementId === result?.measurementId,
  );
  const parts = MEASURED_PARTS[(otherMeasurement ?? definition).measurementId];
  const side = profile.workingLimb ? 'right' : result?.side;
  return side
    ? parts.filter((part) => !part.startsWith(side === 'left' ? 'right' : 'left'))
    : parts;
}

function getFault(profileId: ProfileId, faultIndex: number): Fault {
  const { faults } = getProfile(profileId);
  const fault = faults[faultIndex];
  if (!fault)
    throw new RangeError(`faultIndex is ${faultIndex}; expected 0 to ${faults.length - 1}`);
  return fault;
}

export function getFaultDeviation(profileId: ProfileId, faultIndex: number): Deviation {
  const { metric, change } = getFault(profileId, faultIndex);
  return { [metric]: change };
}

/** Poses that span the clean rep and every fault, for fitting one camera to them all. */
export function sampleVariantPoses(profileId: ProfileId): FigurePose[] {
  const deviations = getProfile(profileId).faults.map((_, index) =>
    getFaultDeviation(profileId, index),
  );
  return [{}, ...deviations].flatMap((deviation) => sampleRepPoses(profileId, deviation));
}

/** faultIndex null is the clean rep. */
export function getRepVariant(profileId: ProfileId, faultIndex: number | null): RepVariant {
  const thumbnailProgress = getThumbnailProgress(profileId);
  if (faultIndex === null) {
    return { deviation: {}, highlightedParts: [], peakProgress: thumbnailProgress };
  }
  const profile = getProfile(profileId);
  const { metric } = getFault(profileId, faultIndex);
  const phase = getMetricDefinition(profile, metric)?.phase;
  const isEarlyLift = phase === 'earlyConcentric' && profile.firstPhase === 'concentric';
  const phaseProgress = phase ? PEAK_PROGRESS[phase] : thumbnailProgress;
  return {
    deviation: getFaultDeviation(profileId, faultIndex),
    highlightedParts: getHighlightedParts(profileId, metric),
    peakProgress: isEarlyLift ? EARLY_LIFT_PROGRESS : phaseProgress,
  };
}
