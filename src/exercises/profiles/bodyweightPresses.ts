import { getDipsPose, getPushUpPose } from '@/figure/motions/bodyweightPress';
import { defineMetric, type ProfileDefinition } from './profile';
import { TRUNK_DOWN, TRUNK_UP } from './repPositions';

const SHARED = {
  pattern: 'bodyweightPress',
  isLying: false,
  workingLimb: null,
  loadKind: 'bodyweight',
  signal: { bodyPart: 'shoulder', origin: null, direction: 'down' },
  anchor: 'wrist',
  firstPhase: 'eccentric',
  startWording: 'at the top',
  turnaroundWording: 'at the bottom',
  supportedAngles: ['side', 'front', 'oblique'],
  recommendedAngles: ['side'],
} as const satisfies Partial<ProfileDefinition>;

export const PUSH_UP: ProfileDefinition = {
  ...SHARED,
  motion: getPushUpPose,
  thumbnail: { yawDeg: 52, progress: 0.1 },
  posture: 'prone',
  repPositions: [TRUNK_DOWN],
  framingNotes: { all: 'Film in landscape, from about knee height.' },
  metrics: {
    depth: defineMetric('armElevation', 'turnaround', 'lower', 'side', 'oblique'),
    trunk: defineMetric('bodyLineAngle', 'turnaround', 'either', 'side', 'oblique'),
    headNeck: defineMetric('neckAngle', 'turnaround', 'higher', 'side'),
    symmetry: defineMetric('shoulderTilt', 'concentric', 'higher', 'front'),
  },
  focusPoints: [
    { text: 'Chest to the same depth', metric: 'depth' },
    { text: 'Straight from shoulders to ankles', metric: 'trunk' },
    { text: 'Head in line with your body', metric: 'headNeck' },
    { text: 'Elbows angled back', metric: null },
  ],
  faults: [
    { label: 'Hips sagging', metric: 'trunk', change: 20, cue: 'Body straight' },
    { label: 'Half reps', metric: 'depth', change: -30, cue: 'Chest lower' },
    { label: 'Head dropping', metric: 'headNeck', change: 30, cue: 'Long neck' },
  ],
};

export const DIPS: ProfileDefinition = {
  ...SHARED,
  motion: getDipsPose,
  thumbnail: { yawDeg: 58, progress: 0.7 },
  posture: 'hanging',
  repPositions: [TRUNK_UP],
  framingNotes: { all: 'Leave room above your head for the top of each rep.' },
  metrics: {
    depth: defineMetric('armElevation', 'turnaround', 'either', 'side', 'oblique'),
    trunk: defineMetric('trunkLean', 'turnaround', 'either', 'side', 'oblique'),
    headNeck: defineMetric('neckAngle', 'turnaround', 'higher', 'side'),
    symmetry: defineMetric('shoulderTilt', 'concentric', 'higher', 'front'),
  },
  focusPoints: [
    { text: 'Same depth every rep', metric: 'depth' },
    { text: 'Hold your lean', metric: 'trunk' },
    { text: 'Lower under control', metric: 'tempo' },
    { text: 'Shoulders away from your ears', metric: null },
  ],
  faults: [
    { label: 'Half reps', metric: 'depth', change: -30, cue: 'Match your depth' },
    { label: 'Tipping forward', metric: 'trunk', change: 20, cue: 'Hold your lean' },
    { label: 'One shoulder dropping', metric: 'symmetry', change: 12, cue: 'Stay level' },
  ],
};
