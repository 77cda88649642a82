import { getLungePose, getReverseLungePose } from '@/figure/motions/lunge';
import {
  getBackSquatPose,
  getBodyweightSquatPose,
  getBoxSquatPose,
  getFrontSquatPose,
  getGobletSquatPose,
  getSplitSquatPose,
} from '@/figure/motions/squat';
import { defineMetric, type ProfileDefinition } from './profile';
import { TRUNK_UP } from './repPositions';

const SHARED = {
  pattern: 'squat',
  posture: 'upright',
  isLying: false,
  signal: { bodyPart: 'hip', origin: null, direction: 'down' },
  anchor: 'ankle',
  repPositions: [TRUNK_UP],
  firstPhase: 'eccentric',
  startWording: 'at the top',
  turnaroundWording: 'at the bottom',
  supportedAngles: ['side', 'front', 'oblique'],
} as const satisfies Partial<ProfileDefinition>;

const SHARED_ROWS = {
  depth: defineMetric('thighAngle', 'turnaround', 'higher', 'side', 'oblique'),
  trunk: defineMetric('trunkLean', 'earlyConcentric', 'higher', 'side', 'oblique'),
  footing: defineMetric('heelLift', 'turnaround', 'higher', 'side'),
  headNeck: defineMetric('neckAngle', 'turnaround', 'either', 'side'),
};

const SIDEWAYS_MEASUREMENTS = [
  { measurementId: 'sidewaysLean', phase: 'earlyConcentric' },
  { measurementId: 'hipShift', phase: 'earlyConcentric' },
] as const;

export const BODYWEIGHT_SQUAT: ProfileDefinition = {
  ...SHARED,
  motion: getBodyweightSquatPose,
  thumbnail: { yawDeg: 55, progress: 1 },
  workingLimb: null,
  loadKind: 'bodyweight',
  recommendedAngles: ['side'],
  framingNotes: {},
  metrics: {
    ...SHARED_ROWS,
    kneePath: defineMetric('kneeNarrowing', 'earlyConcentric', 'higher', 'front', 'oblique'),
    symmetry: {
      ...defineMetric('shoulderTilt', 'concentric', 'higher', 'front'),
      otherMeasurements: SIDEWAYS_MEASUREMENTS,
    },
  },
  focusPoints: [
    { text: 'Same depth every rep', metric: 'depth' },
    { text: 'Knees follow your toes', metric: 'kneePath' },
    { text: 'Heels stay down', metric: 'footing' },
    { text: 'Breathe in, then go down', metric: null },
  ],
  faults: [
    { label: 'Stopping high', metric: 'depth', change: 25, cue: 'Deeper next rep' },
    { label: 'Knees caving', metric: 'kneePath', change: 15, cue: 'Knees out' },
    { label: 'Heels lifting', metric: 'footing', change: 20, cue: 'Heels down' },
  ],
};

export const BULGARIAN_SPLIT_SQUAT: ProfileDefinition = {
  ...SHARED,
  motion: getSplitSquatPose,
  thumbnail: { yawDeg: 68, progress: 0.85 },
  workingLimb: 'leg',
  loadKind: 'dumbbell',
  recommendedAngles: ['side'],
  framingNotes: { all: 'Film one leg per set, with the front leg nearest the camera.' },
  metrics: {
    ...SHARED_ROWS,
    kneePath: defineMetric('kneeOffset', 'earlyConcentric', 'higher', 'front'),
  },
  focusPoints: [
    { text: 'Same depth every rep', metric: 'depth' },
    { text: 'Hold your trunk angle', metric: 'trunk' },
    { text: 'Front knee over your foot', metric: 'kneePath' },
    { text: 'The back leg only balances', metric: null },
  ],
  faults: [
    { label: 'Folding forward', metric: 'trunk', change: 24, cue: 'Chest up' },
    { label: 'Front knee drifting in', metric: 'kneePath', change: 18, cue: 'Knee over your foot' },
    { label: 'Front heel lifting', metric: 'footing', change: 20, cue: 'Heel down' },
  ],
};

export const BACK_SQUAT: ProfileDefinition = {
  ...SHARED,
  motion: getBackSquatPose,
  thumbnail: { yawDeg: 38, progress: 1 },
  workingLimb: null,
  loadKind: 'barbell',
  recommendedAngles: ['oblique', 'side'],
  framingNotes: {
    side: 'Full-size plates hide your shoulder and ear from the side. With plates on, film from 45°.',
  },
  metrics: {
    ...SHARED_ROWS,
    kneePath: defineMetric('kneeNarrowing', 'earlyConcentric', 'higher', 'front', 'oblique'),
    symmetry: {
      ...defineMetric('wristTilt', 'concentric', 'higher', 'front'),
      otherMeasurements: SIDEWAYS_MEASUREMENTS,
    },
  },
  focusPoints: [
    { text: 'Same depth every rep', metric: 'depth' },
    { text: 'Chest and hips rise together', metric: 'trunk' },
    { text: 'Knees follow your toes', metric: 'kneePath' },
    { text: 'Brace before each rep', metric: null },
  ],
  faults: [
    { label: 'Chest dropping', metric: 'trunk', change: 24, cue: 'Chest up' },
    { label: 'Knees caving', metric: 'kneePath', change: 15, cue: 'Knees out' },
    { label: 'Stopping high', metric: 'depth', change: 25, cue: 'Deeper next rep' },
  ],
};

export const BOX_SQUAT: ProfileDefinition = { ...BACK_SQUAT, motion: getBoxSquatPose };

// Hands that are close together show no tilt, so these two read the shoulders.
export const FRONT_SQUAT: ProfileDefinition = {
  ...BACK_SQUAT,
  motion: getFrontSquatPose,
  metrics: BODYWEIGHT_SQUAT.metrics,
};

export const GOBLET_SQUAT: ProfileDefinition = {
  ...BODYWEIGHT_SQUAT,
  motion: getGobletSquatPose,
  loadKind: 'dumbbell',
};

export const LUNGE: ProfileDefinition = {
  ...BULGARIAN_SPLIT_SQUAT,
  motion: getLungePose,
  thumbnail: { yawDeg: 68, progress: 1 },
  alternatingLimb: 'leg',
  // A camera that follows the step changes the height of the hips in the frame.
  signal: { bodyPart: 'hip', origin: 'ankle', direction: 'down' },
  framingNotes: {
    all: 'Leave room for your step, and come back to the same spot. If your legs take turns, each lunge counts as a rep.',
  },
  metrics: {
    depth: SHARED_ROWS.depth,
    trunk: defineMetric('trunkLean', 'turnaround', 'higher', 'side', 'oblique'),
    kneePath: defineMetric('kneeOffset', 'turnaround', 'higher', 'front'),
    symmetry: defineMetric('sidewaysLean', 'turnaround', 'higher', 'front'),
  },
  focusPoints: [
    { text: 'Same depth every rep', metric: 'depth' },
    { text: 'Stay tall', metric: 'trunk' },
    { text: 'Front knee over your foot', metric: 'kneePath' },
    { text: 'Keep your feet hip-width apart', metric: null },
  ],
  faults: [
    { label: 'Folding forward', metric: 'trunk', change: 24, cue: 'Chest up' },
    { label: 'Front knee drifting in', metric: 'kneePath', change: 18, cue: 'Knee over your foot' },
    { label: 'Stopping high', metric: 'depth', change: 25, cue: 'Deeper next rep' },
  ],
};

export const REVERSE_LUNGE: ProfileDefinition = { ...LUNGE, motion: getReverseLungePose };
