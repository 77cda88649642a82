import type { Motion } from '@/figure/motions/motion';
import type { CameraAngle, ProfileId, Metric } from '../identifiers';
import type { BodyPart, PoseMeasurementId } from '../measurements';

/** The trunk's orientation during the set. */
export type Posture = 'upright' | 'seated' | 'hanging' | 'bentOver' | 'prone' | 'supine';
type LoadKind = 'barbell' | 'dumbbell' | 'bodyweight' | 'machine';
type Pattern =
  | 'squat'
  | 'hinge'
  | 'bodyweightPress'
  | 'lyingPress'
  | 'shoulderLift'
  | 'row'
  | 'verticalPull'
  | 'curl';
/** `leadIn` is the moment before the signal moves and the start of the lift, such as a press's dip. */
export type Phase = 'leadIn' | 'start' | 'turnaround' | 'concentric' | 'earlyConcentric' | 'rep';
export type FaultDirection = 'higher' | 'lower' | 'either';

/** The metrics that are read from poses. Tempo and consistency apply to every exercise. */
export type PoseMetric = Exclude<Metric, 'tempo' | 'consistency'>;

export interface MetricDefinition {
  measurementId: PoseMeasurementId;
  /** Further measurements that can flag the metric, from the same angles. */
  otherMeasurements?: readonly Pick<MetricDefinition, 'measurementId' | 'phase'>[];
  phase: Phase;
  faultDirection: FaultDirection;
  visibleAngles: readonly CameraAngle[];
}

/** The path that reps are segmented on. It increases from the start to the turnaround. */
export interface Signal {
  bodyPart: BodyPart;
  /** The keypoint that the path is relative to; null for the frame. */
  origin: BodyPart | null;
  direction: 'up' | 'down' | 'backward';
}

/** A relation between two keypoints that every rep has at one of its ends, however bad its form. */
export interface RepPosition {
  upperPart: BodyPart;
  lowerPart: BodyPart;
  /** Minimum height of upperPart above lowerPart, in trunk lengths; negative where it may be below. */
  minimumRise: number;
}

interface FocusPoint {
  text: string;
  /** The metric that checks it; null for a reminder. */
  metric: Metric | null;
}

export interface Fault {
  label: string;
  metric: Metric;
  /** Signed change from the clean demonstration, in the unit of the metric's tolerance. */
  change: number;
  cue: string;
}

export interface ProfileDefinition {
  /** The figure's movement, which the analysis never reads. */
  motion: Motion;
  /** The yaw and the rep progress that show the exercise best in one picture. */
  thumbnail: { yawDeg: number; progress: number };
  pattern: Pattern;
  posture: Posture;
  isLying: boolean;
  /** The limb that works alone in a one-sided exercise. */
  workingLimb: 'leg' | 'arm' | null;
  /** The limbs that may take turns within a set. The one that works is found in each pose. */
  alternatingLimb?: 'leg' | 'arm';
  /** Whether the lifter also bends down and stands up without the weight, which lies on the floor. */
  isWeightOnFloor?: boolean;
  loadKind: LoadKind;
  signal: Signal;
  /** The keypoint that stays in position during a rep. */
  anchor: BodyPart;
  /** A movement that lacks one of these is no rep. */
  repPositions: readonly RepPosition[];
  firstPhase: 'eccentric' | 'concentric';
  startWording: string;
  turnaroundWording: string;
  /** Angles that show at least one metric besides tempo and consistency. */
  supportedAngles: readonly CameraAngle[];
  /** The best angle comes first. */
  recommendedAngles: readonly [CameraAngle, ...CameraAngle[]];
  /** Angles that do not show the movement at all, with the reason. */
  blockedAngles?: Partial<Record<CameraAngle, string>>;
  /** Advice for the Framing Guide; `all` applies to every angle. */
  framingNotes: Partial<Record<CameraAngle | 'all', string>>;
  metrics: Partial<Record<PoseMetric, MetricDefinition>>;
  focusPoints: readonly [FocusPoint, FocusPoint, FocusPoint, FocusPoint];
  faults: readonly [Fault, Fault, Fault];
}

export interface AnalysisProfile extends ProfileDefinition {
  id: ProfileId;
}

export function defineMetric(
  measurementId: PoseMeasurementId,
  phase: Phase,
  faultDirection: FaultDirection,
  ...visibleAngles: CameraAngle[]
): MetricDefinition {
  return { measurementId, phase, faultDirection, visibleAngles };
}
