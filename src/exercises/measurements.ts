export const BODY_PARTS = [
  'nose',
  'ear',
  'shoulder',
  'elbow',
  'wrist',
  'hip',
  'knee',
  'ankle',
  'toe',
] as const;

export type BodyPart = (typeof BODY_PARTS)[number];
export type MeasurementUnit = 'degree' | 'percent' | 'second';
type MeasurementPlane = 'sagittal' | 'frontal' | 'vertical' | 'image' | 'time';

export interface Measurement {
  /** The measurement's name in findings. */
  name: string;
  unit: MeasurementUnit;
  plane: MeasurementPlane;
  /** In `unit`, except that a duration's tolerance is a percentage. */
  tolerance: number;
  /** Present when each side is also read by itself, from the front: the tolerance of one side. */
  sideTolerance?: number;
  /** The keypoints that it reads, in order along the body. Each adjacent pair is a segment. */
  bodyParts: readonly BodyPart[];
  /** True when only a value above 0, or within one tolerance of it, can be a fault. */
  isFaultOnlyNearZero?: boolean;
  /** Null when it is never cued. */
  cue: string | null;
  /** What follows the amount in a finding, by the sign of the difference. */
  wording: { higher: string; lower: string };
}

const MORE_OR_LESS = { higher: 'greater', lower: 'smaller' };
const HIGHER_OR_LOWER = { higher: 'higher', lower: 'lower' };
const FORWARD_OR_BACK = { higher: 'further forward', lower: 'further back' };

const KNEE_TRAVEL = {
  name: 'inward knee travel',
  unit: 'percent',
  plane: 'frontal',
  tolerance: 5,
  bodyParts: ['hip', 'knee', 'ankle'],
  // 0 is a knee above its foot. Knees that stay wide have not caved.
  isFaultOnlyNearZero: true,
  wording: MORE_OR_LESS,
} as const;
const SAGITTAL_ANGLE = { unit: 'degree', plane: 'sagittal' } as const;
const TILT = { unit: 'degree', plane: 'frontal', tolerance: 6, wording: MORE_OR_LESS } as const;

const MEASUREMENTS = {
  thighAngle: {
    ...SAGITTAL_ANGLE,
    name: 'thigh angle',
    tolerance: 10,
    bodyParts: ['hip', 'knee'],
    cue: 'Deeper next rep',
    wording: HIGHER_OR_LOWER,
  },
  hipAngle: {
    ...SAGITTAL_ANGLE,
    name: 'hip angle',
    tolerance: 10,
    bodyParts: ['shoulder', 'hip', 'knee'],
    cue: 'Stand tall',
    wording: { higher: 'more open', lower: 'less open' },
  },
  armElevation: {
    name: 'upper-arm angle',
    unit: 'degree',
    plane: 'vertical',
    tolerance: 10,
    bodyParts: ['shoulder', 'elbow'],
    cue: 'Full range',
    wording: HIGHER_OR_LOWER,
  },
  shoulderExtension: {
    ...SAGITTAL_ANGLE,
    name: 'elbow travel',
    tolerance: 10,
    bodyParts: ['hip', 'shoulder', 'elbow'],
    cue: 'Elbow back',
    wording: { higher: 'longer', lower: 'shorter' },
  },
  pullDistance: {
    name: 'distance left to pull',
    unit: 'percent',
    plane: 'vertical',
    tolerance: 10,
    bodyParts: ['shoulder', 'elbow', 'wrist'],
    cue: 'Finish the pull',
    wording: MORE_OR_LESS,
  },
  // The model reads locked-out elbows as anything from 135° to 165°, so a press uses the hands.
  pressHeight: {
    name: 'hand height',
    unit: 'percent',
    plane: 'vertical',
    tolerance: 10,
    bodyParts: ['shoulder', 'elbow', 'wrist'],
    cue: 'Lock it out',
    wording: HIGHER_OR_LOWER,
  },
  curlAngle: {
    name: 'curl angle',
    unit: 'degree',
    plane: 'vertical',
    tolerance: 10,
    bodyParts: ['shoulder', 'elbow', 'wrist'],
    cue: 'All the way up',
    wording: { higher: 'more open', lower: 'less open' },
  },
  kneeBend: {
    ...SAGITTAL_ANGLE,
    name: 'knee bend',
    tolerance: 12,
    bodyParts: ['hip', 'knee', 'ankle'],
    cue: 'Knees steady',
    wording: MORE_OR_LESS,
  },
  trunkLean: {
    ...SAGITTAL_ANGLE,
    name: 'trunk lean',
    tolerance: 8,
    bodyParts: ['hip', 'shoulder'],
    cue: 'Hold your position',
    wording: FORWARD_OR_BACK,
  },
  trunkRange: {
    ...SAGITTAL_ANGLE,
    name: 'trunk swing',
    tolerance: 8,
    bodyParts: ['hip', 'shoulder'],
    cue: 'Body still',
    wording: { higher: 'wider', lower: 'narrower' },
  },
  bodyLineAngle: {
    ...SAGITTAL_ANGLE,
    name: 'hip line',
    tolerance: 8,
    bodyParts: ['shoulder', 'hip', 'ankle'],
    cue: 'Body straight',
    wording: { higher: 'lower', lower: 'higher' },
  },
  hipElevation: {
    ...SAGITTAL_ANGLE,
    name: 'hip lift',
    tolerance: 8,
    bodyParts: ['shoulder', 'hip'],
    cue: 'Hips down',
    wording: HIGHER_OR_LOWER,
  },
  // One knee varies √2 times as much as the mean of both.
  kneeNarrowing: { ...KNEE_TRAVEL, sideTolerance: 7, cue: 'Knees out' },
  kneeOffset: { ...KNEE_TRAVEL, cue: 'Knee over your foot' },
  heelLift: {
    ...SAGITTAL_ANGLE,
    name: 'heel lift',
    tolerance: 10,
    bodyParts: ['ankle', 'toe'],
    cue: 'Heels down',
    wording: HIGHER_OR_LOWER,
  },
  footDisplacement: {
    name: 'foot movement',
    unit: 'percent',
    plane: 'image',
    tolerance: 15,
    bodyParts: ['knee', 'ankle'],
    cue: 'Feet planted',
    wording: MORE_OR_LESS,
  },
  neckAngle: {
    ...SAGITTAL_ANGLE,
    name: 'head angle',
    tolerance: 10,
    bodyParts: ['hip', 'shoulder', 'ear'],
    cue: null,
    wording: FORWARD_OR_BACK,
  },
  earClearance: {
    name: 'room between ears and shoulders',
    unit: 'percent',
    plane: 'vertical',
    tolerance: 8,
    bodyParts: ['shoulder', 'ear'],
    cue: null,
    wording: MORE_OR_LESS,
  },
  shoulderTilt: { ...TILT, name: 'shoulder tilt', bodyParts: ['shoulder'], cue: 'Stay level' },
  wristTilt: { ...TILT, name: 'hand tilt', bodyParts: ['wrist'], cue: 'Both sides together' },
  sidewaysLean: {
    ...TILT,
    name: 'sideways lean',
    bodyParts: ['hip', 'shoulder'],
    cue: 'Stay centred',
  },
  hipShift: {
    name: 'sideways hip shift',
    unit: 'percent',
    plane: 'frontal',
    tolerance: 10,
    bodyParts: ['hip', 'ankle'],
    cue: 'Stay centred',
    wording: MORE_OR_LESS,
  },
  eccentricDuration: {
    name: 'lowering time',
    unit: 'second',
    plane: 'time',
    tolerance: 25,
    bodyParts: [],
    cue: null,
    wording: { higher: 'longer', lower: 'shorter' },
  },
  rangeVariation: {
    name: 'variation in range',
    unit: 'percent',
    plane: 'time',
    tolerance: 15,
    bodyParts: [],
    cue: null,
    wording: MORE_OR_LESS,
  },
} as const satisfies Record<string, Measurement>;

export type MeasurementId = keyof typeof MEASUREMENTS;

export const MEASUREMENT_IDS = Object.keys(MEASUREMENTS) as MeasurementId[];

/** The measurements that are read from a pose, not from the signal. */
export type PoseMeasurementId = Exclude<MeasurementId, 'eccentricDuration' | 'rangeVariation'>;

export function getMeasurement(measurementId: MeasurementId): Measurement {
  return MEASUREMENTS[measurementId];
}
