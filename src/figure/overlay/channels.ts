import { getPoseAt } from '@/analysis/bodyTrack';
import { POSE_READERS } from '@/analysis/measurement/poseReaders';
import { MIN_CONFIDENCE, type BodyPose } from '@/analysis/sampling/bodyPose';
import { computeLeanDeg } from '@/analysis/sampling/geometry';
import type { BodyPart, MeasurementId, PoseMeasurementId } from '@/exercises/measurements';
import { toDegrees } from '@/math/angles';
import { clamp } from '@/math/clamp';
import { computeMean, computeMedian } from '@/math/statistics';
import { computeDistance } from '@/math/vector';
import { getRemainingSpan } from '../kinematics';
import { isMeasured, type MeasuredResult } from './comparison';
import type { OverlaySource } from './overlaySource';

/** The plane that the overlay is drawn in. */
export type OverlayPlane = 'sagittal' | 'frontal';

interface ChannelInput {
  source: OverlaySource;
  pose: BodyPose;
  /** The pose that changes are measured from. */
  origin: BodyPose;
}

type ChannelReader = (input: ChannelInput) => number;

function createLeanReader(from: BodyPart, to: BodyPart): ChannelReader {
  return ({ pose }) => computeLeanDeg(pose.center[from], pose.center[to]);
}

/** Reads a measurement as the report does, but keeps its sign. */
function createValueReader(measurementId: PoseMeasurementId): ChannelReader {
  const reader = POSE_READERS[measurementId];
  return ({ source, pose, origin }) => {
    const readValue = (target: BodyPose): number =>
      reader.read(target, source.track.lengths, origin);
    return readValue(pose) - (reader.origin ? readValue(origin) : 0);
  };
}

function getHalfGap({ left, right }: BodyPose, bodyPart: BodyPart): number {
  return Math.abs(left[bodyPart].x - right[bodyPart].x) / 2;
}

function readHalfStance({ source: { turnarounds, track } }: ChannelInput): number {
  const halfGap = computeMedian(turnarounds.map((pose) => getHalfGap(pose, 'ankle')));
  return (100 * halfGap) / track.lengths.thigh;
}

/** How far the hands are outside the shoulders, up to what the arms reach in the highest rep. */
function readGripOffset({ source: { turnarounds, track } }: ChannelInput): number {
  const { lengths } = track;
  const offsets = turnarounds.map(
    (pose) => (getHalfGap(pose, 'wrist') - getHalfGap(pose, 'shoulder')) * pose.lateralScale,
  );
  const heights = turnarounds.map((pose) => POSE_READERS.pressHeight.read(pose, lengths, pose));
  const maxOffset = getRemainingSpan(100, Math.max(...heights));
  return clamp((100 * computeMedian(offsets)) / lengths.arm, 0, maxOffset);
}

function readFootShift({ source, pose, origin }: ChannelInput, axis: 'x' | 'y'): number {
  const getTravel = (side: 'left' | 'right'): number =>
    Math.min(origin[side].ankle.confidence, pose[side].ankle.confidence) < MIN_CONFIDENCE
      ? 0
      : computeDistance(origin[side].ankle, pose[side].ankle);
  const side = getTravel('left') > getTravel('right') ? 'left' : 'right';
  if (getTravel(side) === 0) return 0;
  return (100 * (pose[side].ankle[axis] - origin[side].ankle[axis])) / source.track.lengths.shin;
}

/** How far both knees are to the lifter's left of the ankles. With their mean inset, it places each. */
function readKneeShift({ source: { track }, pose, origin }: ChannelInput): number {
  const { read } = POSE_READERS.kneeNarrowing;
  return read(pose, track.lengths, origin, 'right') - read(pose, track.lengths, origin, null);
}

function readFrontalForearmLean({ pose }: ChannelInput): number {
  const outward = getHalfGap(pose, 'wrist') - getHalfGap(pose, 'elbow');
  return toDegrees(Math.atan2(outward, pose.center.wrist.y - pose.center.elbow.y));
}

/** A lean is in degrees clockwise from straight up. A distance is a percentage of a bone. */
const CHANNEL_READERS = {
  trunkLean: createLeanReader('hip', 'shoulder'),
  neckLean: createLeanReader('shoulder', 'ear'),
  thighLean: createLeanReader('knee', 'hip'),
  shinLean: createLeanReader('ankle', 'knee'),
  /** The lean of a straight leg. */
  legLean: createLeanReader('ankle', 'hip'),
  upperArmLean: createLeanReader('elbow', 'shoulder'),
  forearmLean: createLeanReader('elbow', 'wrist'),
  /** The forearm's lean in the frontal plane; positive is outward. */
  frontalForearmLean: readFrontalForearmLean,
  halfStance: readHalfStance,
  gripOffset: readGripOffset,
  footShiftX: (input) => readFootShift(input, 'x'),
  footShiftY: (input) => readFootShift(input, 'y'),
  armElevation: createValueReader('armElevation'),
  pullDistance: createValueReader('pullDistance'),
  curlAngle: createValueReader('curlAngle'),
  earClearance: createValueReader('earClearance'),
  kneeNarrowing: createValueReader('kneeNarrowing'),
  kneeShift: readKneeShift,
  kneeOffset: createValueReader('kneeOffset'),
  heelLift: createValueReader('heelLift'),
  shoulderTilt: createValueReader('shoulderTilt'),
  wristTilt: createValueReader('wristTilt'),
  sidewaysLean: createValueReader('sidewaysLean'),
  hipShift: createValueReader('hipShift'),
} satisfies Record<string, ChannelReader>;

export type Channel = keyof typeof CHANNEL_READERS;

/** The measured angles and offsets of one pose, free of the lifter's size and proportions. */
export type ChannelValues = Partial<Record<Channel, number>>;

/** The channels that determine each measurement's value. */
export const MEASUREMENT_CHANNELS: Record<MeasurementId, readonly Channel[]> = {
  thighAngle: ['thighLean'],
  hipAngle: ['thighLean', 'trunkLean'],
  armElevation: ['armElevation'],
  shoulderExtension: ['trunkLean', 'upperArmLean'],
  pullDistance: ['pullDistance'],
  pressHeight: ['pullDistance'],
  curlAngle: ['curlAngle'],
  kneeBend: ['thighLean', 'shinLean'],
  trunkLean: ['trunkLean'],
  trunkRange: ['trunkLean'],
  bodyLineAngle: ['legLean', 'trunkLean'],
  hipElevation: ['trunkLean'],
  kneeNarrowing: ['halfStance', 'kneeNarrowing'],
  kneeOffset: ['kneeOffset'],
  heelLift: ['heelLift'],
  footDisplacement: ['footShiftX', 'footShiftY'],
  neckAngle: ['trunkLean', 'neckLean'],
  earClearance: ['earClearance'],
  shoulderTilt: ['shoulderTilt'],
  wristTilt: ['wristTilt'],
  sidewaysLean: ['sidewaysLean'],
  hipShift: ['hipShift'],
  eccentricDuration: [],
  rangeVariation: [],
};

/**
 * The channels that every metric draws in a plane, once some metric has measured them. The rest are
 * close to the tracking noise, so each is drawn only for its own metric.
 */
const SHARED_CHANNELS: Record<OverlayPlane, readonly Channel[]> = {
  sagittal: [
    'trunkLean',
    'neckLean',
    'thighLean',
    'legLean',
    'upperArmLean',
    'armElevation',
    'pullDistance',
    'curlAngle',
  ],
  frontal: ['armElevation', 'pullDistance', 'halfStance', 'kneeNarrowing', 'kneeOffset'],
};

/** The channels that determine the values of result, which can be those of one knee. */
export function listResultChannels({ measurementId, side }: MeasuredResult): readonly Channel[] {
  const channels = MEASUREMENT_CHANNELS[measurementId];
  return side !== null && measurementId === 'kneeNarrowing' ? [...channels, 'kneeShift'] : channels;
}

/** The channels to draw from keypoints. A limb without one is posed as in the demonstration. */
export function selectChannels(
  source: OverlaySource,
  drawnResult: MeasuredResult,
  plane: OverlayPlane,
): Channel[] {
  const sharedChannels = source.report.metrics
    .filter(isMeasured)
    .flatMap((result) => MEASUREMENT_CHANNELS[result.measurementId])
    .filter((channel) => SHARED_CHANNELS[plane].includes(channel));
  const channels = new Set([...sharedChannels, ...listResultChannels(drawnResult)]);

  const isTracked = (bodyPart: BodyPart): boolean =>
    computeMean(source.turnarounds.map(({ center }) => center[bodyPart].confidence)) >=
    MIN_CONFIDENCE;
  if (channels.has('thighLean') && isTracked('ankle')) channels.add('shinLean');
  // From 45°, a forearm's lean mixes both planes.
  const hasUpperArm = channels.has('armElevation') || channels.has('upperArmLean');
  if (hasUpperArm && isTracked('wrist') && source.cameraAngle !== 'oblique') {
    channels.add(plane === 'sagittal' ? 'forearmLean' : 'frontalForearmLean');
  }
  if (channels.has('curlAngle') && source.cameraAngle === 'side') channels.add('upperArmLean');
  // Locked-out arms with a wide grip would look bent with the demonstration's grip.
  const isPress = source.profile.metrics.depth?.measurementId === 'pressHeight';
  if (isPress && plane === 'frontal' && channels.has('pullDistance')) channels.add('gripOffset');
  return [...channels];
}

export function readChannels(
  source: OverlaySource,
  channels: readonly Channel[],
  timeMs: number,
  originTimeMs: number,
): ChannelValues {
  const { track } = source;
  const input = {
    source,
    pose: getPoseAt(track, timeMs),
    origin: getPoseAt(track, originTimeMs),
  };
  return Object.fromEntries(channels.map((channel) => [channel, CHANNEL_READERS[channel](input)]));
}
