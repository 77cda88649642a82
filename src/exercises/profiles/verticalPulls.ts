import { getChinUpPose, getLatPulldownPose, getPullUpPose } from '@/figure/motions/verticalPull';
import { defineMetric, type ProfileDefinition } from './profile';
import { HANDS_UP, TRUNK_UP } from './repPositions';

const SHARED = {
  pattern: 'verticalPull',
  isLying: false,
  workingLimb: null,
  firstPhase: 'concentric',
  repPositions: [TRUNK_UP, HANDS_UP],
  supportedAngles: ['side', 'front', 'oblique'],
  recommendedAngles: ['oblique'],
} as const satisfies Partial<ProfileDefinition>;

export const LAT_PULLDOWN: ProfileDefinition = {
  ...SHARED,
  motion: getLatPulldownPose,
  thumbnail: { yawDeg: 148, progress: 0.55 },
  posture: 'seated',
  loadKind: 'machine',
  signal: { bodyPart: 'wrist', origin: 'shoulder', direction: 'down' },
  anchor: 'hip',
  startWording: 'at the top',
  turnaroundWording: 'at the bottom',
  framingNotes: {
    all: 'Keep your hands in frame at the top.',
    front: 'If equipment blocks the front, film from behind.',
  },
  metrics: {
    depth: defineMetric('pullDistance', 'turnaround', 'higher', 'side', 'front', 'oblique'),
    trunk: defineMetric('trunkLean', 'turnaround', 'lower', 'side', 'oblique'),
    headNeck: defineMetric('neckAngle', 'turnaround', 'higher', 'side'),
    symmetry: defineMetric('wristTilt', 'turnaround', 'higher', 'front'),
  },
  focusPoints: [
    { text: 'Bar to the same point', metric: 'depth' },
    { text: 'Hold your lean', metric: 'trunk' },
    { text: 'Return under control', metric: 'tempo' },
    { text: 'Start by drawing your shoulders down', metric: null },
  ],
  faults: [
    { label: 'Leaning back', metric: 'trunk', change: -20, cue: 'Sit tall' },
    { label: 'Stopping short', metric: 'depth', change: 25, cue: 'Finish the pull' },
    { label: 'Uneven pull', metric: 'symmetry', change: 10, cue: 'Pull evenly' },
  ],
};

export const PULL_UP: ProfileDefinition = {
  ...SHARED,
  motion: getPullUpPose,
  thumbnail: { yawDeg: 158, progress: 0.55 },
  posture: 'hanging',
  loadKind: 'bodyweight',
  signal: { bodyPart: 'shoulder', origin: 'wrist', direction: 'up' },
  anchor: 'wrist',
  startWording: 'at the bottom',
  turnaroundWording: 'at the top',
  framingNotes: {
    all: 'Keep your hands in frame, and leave room above the bar.',
    front: 'If equipment blocks the front, film from behind.',
  },
  metrics: {
    depth: defineMetric('pullDistance', 'turnaround', 'higher', 'side', 'front', 'oblique'),
    trunk: defineMetric('trunkRange', 'rep', 'higher', 'side', 'oblique'),
    headNeck: defineMetric('neckAngle', 'turnaround', 'either', 'side'),
    symmetry: defineMetric('shoulderTilt', 'turnaround', 'higher', 'front'),
  },
  focusPoints: [
    { text: 'Same height every rep', metric: 'depth' },
    { text: 'No swinging', metric: 'trunk' },
    { text: 'Lower under control', metric: 'tempo' },
    { text: 'Start from straight arms', metric: null },
  ],
  faults: [
    { label: 'Stopping short', metric: 'depth', change: 30, cue: 'Pull higher' },
    { label: 'Swinging', metric: 'trunk', change: 20, cue: 'Body still' },
    { label: 'Dropping fast', metric: 'tempo', change: -50, cue: 'Control it down' },
  ],
};

export const CHIN_UP: ProfileDefinition = {
  ...PULL_UP,
  motion: getChinUpPose,
  thumbnail: { yawDeg: 50, progress: 0.7 },
};
