import { getOverheadPressPose } from '@/figure/motions/overheadPress';
import { getLateralRaisePose, getShoulderPressPose } from '@/figure/motions/shoulderLift';
import { defineMetric, type ProfileDefinition } from './profile';
import { HANDS_UP, TRUNK_UP } from './repPositions';

const SHARED = {
  pattern: 'shoulderLift',
  isLying: false,
  workingLimb: null,
  loadKind: 'dumbbell',
  anchor: 'hip',
  firstPhase: 'concentric',
  startWording: 'at the bottom',
  turnaroundWording: 'at the top',
  recommendedAngles: ['front'],
} as const satisfies Partial<ProfileDefinition>;

export const LATERAL_RAISE: ProfileDefinition = {
  ...SHARED,
  motion: getLateralRaisePose,
  thumbnail: { yawDeg: 18, progress: 0.95 },
  posture: 'upright',
  repPositions: [TRUNK_UP],
  signal: { bodyPart: 'elbow', origin: 'shoulder', direction: 'up' },
  supportedAngles: ['front', 'oblique'],
  framingNotes: { all: 'Leave room for both arms at full reach.' },
  metrics: {
    depth: defineMetric('armElevation', 'turnaround', 'lower', 'front', 'oblique'),
    trunk: defineMetric('trunkRange', 'rep', 'higher', 'oblique'),
    headNeck: defineMetric('earClearance', 'turnaround', 'lower', 'front', 'oblique'),
    symmetry: defineMetric('wristTilt', 'turnaround', 'higher', 'front'),
  },
  focusPoints: [
    { text: 'Same height every rep', metric: 'depth' },
    { text: 'No shrugging', metric: 'headNeck' },
    { text: 'Both arms rise together', metric: 'symmetry' },
    { text: 'Keep a soft bend in your elbows', metric: null },
  ],
  faults: [
    { label: 'Swinging', metric: 'trunk', change: 15, cue: 'Body still' },
    { label: 'Shrugging', metric: 'headNeck', change: -12, cue: 'Shoulders down' },
    { label: 'One arm low', metric: 'symmetry', change: 10, cue: 'Arms level' },
  ],
};

export const SEATED_DUMBBELL_SHOULDER_PRESS: ProfileDefinition = {
  ...SHARED,
  motion: getShoulderPressPose,
  thumbnail: { yawDeg: 24, progress: 0.4 },
  posture: 'seated',
  repPositions: [TRUNK_UP, HANDS_UP],
  signal: { bodyPart: 'wrist', origin: 'shoulder', direction: 'up' },
  supportedAngles: ['side', 'front', 'oblique'],
  framingNotes: { all: 'Leave room for your hands at the top.' },
  metrics: {
    depth: defineMetric('armElevation', 'start', 'higher', 'side', 'front', 'oblique'),
    trunk: defineMetric('trunkLean', 'concentric', 'lower', 'side', 'oblique'),
    footing: defineMetric('footDisplacement', 'rep', 'higher', 'side', 'front', 'oblique'),
    headNeck: defineMetric('neckAngle', 'start', 'higher', 'side'),
    symmetry: defineMetric('wristTilt', 'concentric', 'higher', 'front'),
  },
  focusPoints: [
    { text: 'Lower to the same point', metric: 'depth' },
    { text: 'No extra lean back', metric: 'trunk' },
    { text: 'Both arms rise together', metric: 'symmetry' },
    { text: 'Wrists over elbows', metric: null },
  ],
  faults: [
    { label: 'Leaning back', metric: 'trunk', change: -15, cue: 'Ribs down' },
    { label: 'Half reps', metric: 'depth', change: 30, cue: 'Lower all the way' },
    { label: 'One arm lagging', metric: 'symmetry', change: 12, cue: 'Press together' },
  ],
};

export const OVERHEAD_PRESS: ProfileDefinition = {
  ...SHARED,
  motion: getOverheadPressPose,
  thumbnail: { yawDeg: 30, progress: 0.75 },
  posture: 'upright',
  loadKind: 'barbell',
  anchor: 'ankle',
  repPositions: [TRUNK_UP, HANDS_UP],
  signal: { bodyPart: 'wrist', origin: 'shoulder', direction: 'up' },
  supportedAngles: ['side', 'front', 'oblique'],
  recommendedAngles: ['oblique'],
  framingNotes: {
    all: 'Leave room for your hands at the top, or your lockout can’t be checked.',
    side: 'Plates can hide your shoulder from the side. With plates on, film from 45°.',
  },
  metrics: {
    depth: defineMetric('pressHeight', 'turnaround', 'lower', 'side', 'front', 'oblique'),
    trunk: defineMetric('trunkLean', 'concentric', 'lower', 'side', 'oblique'),
    kneePath: defineMetric('kneeBend', 'leadIn', 'higher', 'side', 'oblique'),
    symmetry: defineMetric('wristTilt', 'concentric', 'higher', 'front'),
  },
  focusPoints: [
    { text: 'Lock out every rep', metric: 'depth' },
    { text: 'No extra lean back', metric: 'trunk' },
    { text: 'No help from your legs', metric: 'kneePath' },
    { text: 'Squeeze your glutes and brace', metric: null },
  ],
  faults: [
    { label: 'Leaning back', metric: 'trunk', change: -15, cue: 'Ribs down' },
    { label: 'Short of lockout', metric: 'depth', change: -25, cue: 'Lock it out' },
    { label: 'Dipping the knees', metric: 'kneePath', change: 45, cue: 'Legs straight' },
  ],
};
