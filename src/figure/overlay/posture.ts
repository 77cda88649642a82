import { MIN_CONFIDENCE, type BodyPose, type Point, type Side } from '../../analysis/bodyPose';
import { getPoseAt } from '../../analysis/bodyTrack';
import {
  computeDistance,
  computeElevationDeg,
  computeLeanDeg,
  getMidpoint,
} from '../../analysis/geometry';
import { computeMean, computeMedian } from '../../analysis/statistics';
import type { BodyPart, MeasurementId } from '../../exercises/measurements';
import { clamp, toDegrees } from '../vector';
import { isMeasured } from './comparison';
import type { OverlaySource } from './overlaySource';

/** The plane that the overlay is drawn in. */
export type OverlayPlane = 'sagittal' | 'frontal';

interface Reading {
  source: OverlaySource;
  pose: BodyPose;
  /** The pose that changes are measured from. */
  origin: BodyPose;
}

const readLean = (from: BodyPart, to: BodyPart) => (reading: Reading) =>
  computeLeanDeg(reading.pose.center[from], reading.pose.center[to]);

const readElevationChange = (getLine: (pose: BodyPose) => [Point, Point]) => (reading: Reading) =>
  computeElevationDeg(...getLine(reading.pose)) - computeElevationDeg(...getLine(reading.origin));

/** Positive when the lifter's left side has risen. */
const readTilt = (bodyPart: BodyPart): ((reading: Reading) => number) =>
  readElevationChange((pose) => [pose.right[bodyPart], pose.left[bodyPart]]);

const getRise = ({ center }: BodyPose, bodyPart: BodyPart): number =>
  center[bodyPart].y - center.shoulder.y;

/** The sign of x toward the lifter's left, which a mirrored video reverses. */
function getLeftSign({ turnarounds }: OverlaySource): number {
  const widths = turnarounds.map(({ left, right }) => left.shoulder.x - right.shoulder.x);
  return Math.sign(computeMedian(widths)) || 1;
}

/** Distance of a point from the middle of a pair toward `side`, in pixels. */
function getSpread({ source, pose }: Reading, bodyPart: BodyPart): number {
  return ((pose.left[bodyPart].x - pose.right[bodyPart].x) * getLeftSign(source)) / 2;
}

function readHalfStance(reading: Reading): number {
  const { turnarounds, track } = reading.source;
  const spreads = turnarounds.map((pose) => getSpread({ ...reading, pose }, 'ankle'));
  return computeMedian(spreads) / track.lengths.thigh;
}

function readWorkingKneeInset({ source, pose }: Reading): number {
  const { knee } = pose.center;
  const isLeft = computeDistance(knee, pose.left.knee) < computeDistance(knee, pose.right.knee);
  const ankleX = computeMedian(source.turnarounds.map(({ center }) => center.ankle.x));
  return ((ankleX - knee.x) * getLeftSign(source) * (isLeft ? 1 : -1)) / source.track.lengths.thigh;
}

function readFootShift({ source, pose, origin }: Reading, axis: 'x' | 'y'): number {
  const getTravel = (side: Side): number => computeDistance(origin[side].ankle, pose[side].ankle);
  const side = getTravel('left') > getTravel('right') ? 'left' : 'right';
  return (pose[side].ankle[axis] - origin[side].ankle[axis]) / source.track.lengths.shin;
}

function readFrontalForearmLean(reading: Reading): number {
  const rise = getMidpoint(reading.pose, 'wrist').y - getMidpoint(reading.pose, 'elbow').y;
  return toDegrees(Math.atan2(getSpread(reading, 'wrist') - getSpread(reading, 'elbow'), rise));
}

/** A lean is in degrees clockwise from straight up; a distance is a fraction of the named bone. */
const CHANNEL_READERS = {
  trunkLean: readLean('hip', 'shoulder'),
  neckLean: readLean('shoulder', 'ear'),
  thighLean: readLean('knee', 'hip'),
  shinLean: readLean('ankle', 'knee'),
  /** A straight leg. */
  legLean: readLean('ankle', 'hip'),
  upperArmLean: readLean('elbow', 'shoulder'),
  forearmLean: readLean('elbow', 'wrist'),
  /** Positive is outward. */
  frontalForearmLean: readFrontalForearmLean,
  armElevation: ({ source, pose }) =>
    toDegrees(Math.asin(clamp(getRise(pose, 'elbow') / source.track.lengths.upperArm, -1, 1))),
  wristRisePerArm: ({ source, pose }) => getRise(pose, 'wrist') / source.track.lengths.arm,
  earRisePerTrunk: ({ source, pose }) => getRise(pose, 'ear') / source.track.lengths.trunk,
  heelLift: readElevationChange(({ center }) => [center.toe, center.ankle]),
  shoulderTilt: readTilt('shoulder'),
  wristTilt: readTilt('wrist'),
  halfStancePerThigh: readHalfStance,
  kneeInsetPerThigh: (reading) =>
    readHalfStance(reading) - getSpread(reading, 'knee') / reading.source.track.lengths.thigh,
  workingKneeInsetPerThigh: readWorkingKneeInset,
  footShiftXPerShin: (reading) => readFootShift(reading, 'x'),
  footShiftYPerShin: (reading) => readFootShift(reading, 'y'),
} satisfies Record<string, (reading: Reading) => number>;

export type Channel = keyof typeof CHANNEL_READERS;

/** The measured angles and offsets of one pose, free of the lifter's size and proportions. */
export type Posture = Partial<Record<Channel, number>>;

/** The channels that determine each measurement's value. */
export const MEASUREMENT_CHANNELS: Record<MeasurementId, readonly Channel[]> = {
  thighAngle: ['thighLean'],
  hipAngle: ['thighLean', 'trunkLean'],
  armElevation: ['armElevation'],
  shoulderExtension: ['trunkLean', 'upperArmLean'],
  pullDistance: ['wristRisePerArm'],
  trunkLean: ['trunkLean'],
  trunkRange: ['trunkLean'],
  bodyLineAngle: ['legLean', 'trunkLean'],
  hipElevation: ['trunkLean'],
  kneeNarrowing: ['halfStancePerThigh', 'kneeInsetPerThigh'],
  kneeOffset: ['workingKneeInsetPerThigh'],
  heelLift: ['heelLift'],
  footDisplacement: ['footShiftXPerShin', 'footShiftYPerShin'],
  neckAngle: ['trunkLean', 'neckLean'],
  earClearance: ['earRisePerTrunk'],
  shoulderTilt: ['shoulderTilt'],
  wristTilt: ['wristTilt'],
  eccentricDuration: [],
  rangeVariation: [],
};

/**
 * The channels that every row draws in a plane, once some row has measured them. The rest are
 * close to the tracking noise, so each is drawn only for its own row.
 */
const SHARED_CHANNELS: Record<OverlayPlane, readonly Channel[]> = {
  sagittal: [
    'trunkLean',
    'neckLean',
    'thighLean',
    'legLean',
    'upperArmLean',
    'armElevation',
    'wristRisePerArm',
  ],
  frontal: [
    'armElevation',
    'wristRisePerArm',
    'halfStancePerThigh',
    'kneeInsetPerThigh',
    'workingKneeInsetPerThigh',
  ],
};

/** The channels to draw from keypoints. A limb without one is posed as in the demonstration. */
export function selectChannels(
  source: OverlaySource,
  measurementId: MeasurementId,
  plane: OverlayPlane,
): Channel[] {
  const sharedChannels = source.report.metrics
    .filter(isMeasured)
    .flatMap((result) => MEASUREMENT_CHANNELS[result.measurementId])
    .filter((channel) => SHARED_CHANNELS[plane].includes(channel));
  const channels = new Set([...sharedChannels, ...MEASUREMENT_CHANNELS[measurementId]]);

  const isTracked = (bodyPart: BodyPart): boolean =>
    computeMean(source.turnarounds.map(({ center }) => center[bodyPart].confidence)) >=
    MIN_CONFIDENCE;
  if (channels.has('thighLean') && isTracked('ankle')) channels.add('shinLean');
  // From 45°, a forearm's lean mixes both planes.
  const hasUpperArm = channels.has('armElevation') || channels.has('upperArmLean');
  if (hasUpperArm && isTracked('wrist') && source.cameraAngle !== 'oblique') {
    channels.add(plane === 'sagittal' ? 'forearmLean' : 'frontalForearmLean');
  }
  return [...channels];
}

export function readPosture(
  source: OverlaySource,
  channels: readonly Channel[],
  timeMs: number,
  originTimeMs: number,
): Posture {
  const { track } = source;
  const reading = {
    source,
    pose: getPoseAt(track, timeMs),
    origin: getPoseAt(track, originTimeMs),
  };
  return Object.fromEntries(
    channels.map((channel) => [channel, CHANNEL_READERS[channel](reading)]),
  );
}
