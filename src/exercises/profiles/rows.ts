import { getCableRowPose, getSingleArmRowPose } from '@/figure/motions/row';
import { defineMetric, type ProfileDefinition } from './profile';
import { BENT_OVER, SEATED, TRUNK_UP } from './repPositions';

const SHARED = {
  pattern: 'row',
  isLying: false,
  anchor: 'hip',
  firstPhase: 'concentric',
  supportedAngles: ['side', 'oblique'],
  recommendedAngles: ['side'],
} as const satisfies Partial<ProfileDefinition>;

export const SINGLE_ARM_ROW: ProfileDefinition = {
  ...SHARED,
  motion: getSingleArmRowPose,
  thumbnail: { yawDeg: 72, progress: 0.9 },
  posture: 'bentOver',
  repPositions: [BENT_OVER],
  workingLimb: 'arm',
  loadKind: 'dumbbell',
  signal: { bodyPart: 'elbow', origin: 'hip', direction: 'up' },
  startWording: 'at the bottom',
  turnaroundWording: 'at the top',
  framingNotes: { all: 'Film one arm per set, with the working arm nearest the camera.' },
  metrics: {
    depth: defineMetric('shoulderExtension', 'turnaround', 'lower', 'side', 'oblique'),
    trunk: defineMetric('trunkRange', 'rep', 'higher', 'side', 'oblique'),
    headNeck: defineMetric('neckAngle', 'turnaround', 'either', 'side'),
  },
  focusPoints: [
    { text: 'Pull your elbow all the way back', metric: 'depth' },
    { text: 'No heaving', metric: 'trunk' },
    { text: 'Lower under control', metric: 'tempo' },
    { text: 'Shoulders square to the floor', metric: null },
  ],
  faults: [
    { label: 'Heaving', metric: 'trunk', change: 18, cue: 'Body still' },
    { label: 'Short pull', metric: 'depth', change: -25, cue: 'Elbow back' },
    { label: 'Dropping the weight', metric: 'tempo', change: -50, cue: 'Control it down' },
  ],
};

export const SEATED_CABLE_ROW: ProfileDefinition = {
  ...SHARED,
  motion: getCableRowPose,
  thumbnail: { yawDeg: 68, progress: 0.85 },
  posture: 'seated',
  repPositions: [TRUNK_UP, SEATED],
  workingLimb: null,
  loadKind: 'machine',
  signal: { bodyPart: 'wrist', origin: 'hip', direction: 'backward' },
  startWording: 'at full reach',
  turnaroundWording: 'at the end of the pull',
  blockedAngles: {
    front: 'The weight stack blocks the view, and the handle moves toward the camera.',
  },
  framingNotes: {},
  metrics: {
    depth: defineMetric('shoulderExtension', 'turnaround', 'lower', 'side', 'oblique'),
    trunk: defineMetric('trunkRange', 'rep', 'higher', 'side', 'oblique'),
    headNeck: defineMetric('neckAngle', 'turnaround', 'higher', 'side'),
  },
  focusPoints: [
    { text: 'Pull all the way in', metric: 'depth' },
    { text: 'No extra rocking', metric: 'trunk' },
    { text: 'Return under control', metric: 'tempo' },
    { text: 'Let your shoulder blades move', metric: null },
  ],
  faults: [
    { label: 'Rocking', metric: 'trunk', change: 25, cue: 'Body still' },
    { label: 'Short pull', metric: 'depth', change: -25, cue: 'Elbows back' },
    { label: 'Chin poking forward', metric: 'headNeck', change: 25, cue: 'Chin back' },
  ],
};
