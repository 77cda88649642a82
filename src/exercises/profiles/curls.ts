import { getBicepsCurlPose, getHammerCurlPose } from '@/figure/motions/curl';
import { defineMetric, type ProfileDefinition } from './profile';
import { TRUNK_UP } from './repPositions';

export const BICEPS_CURL: ProfileDefinition = {
  motion: getBicepsCurlPose,
  thumbnail: { yawDeg: 52, progress: 0.9 },
  pattern: 'curl',
  posture: 'upright',
  isLying: false,
  workingLimb: null,
  alternatingLimb: 'arm',
  loadKind: 'dumbbell',
  signal: { bodyPart: 'wrist', origin: 'elbow', direction: 'up' },
  anchor: 'hip',
  repPositions: [TRUNK_UP],
  firstPhase: 'concentric',
  startWording: 'at the bottom',
  turnaroundWording: 'at the top',
  supportedAngles: ['side', 'front', 'oblique'],
  recommendedAngles: ['side', 'oblique'],
  framingNotes: {
    all: 'If your arms take turns, each curl counts as a rep. Film those from 45° or the front.',
  },
  metrics: {
    depth: defineMetric('curlAngle', 'turnaround', 'higher', 'side', 'front', 'oblique'),
    trunk: defineMetric('trunkRange', 'rep', 'higher', 'side', 'oblique'),
    headNeck: defineMetric('neckAngle', 'turnaround', 'higher', 'side'),
    symmetry: defineMetric('wristTilt', 'turnaround', 'higher', 'front'),
  },
  focusPoints: [
    { text: 'Curl all the way up', metric: 'depth' },
    { text: 'No swinging', metric: 'trunk' },
    { text: 'Lower under control', metric: 'tempo' },
    { text: 'Elbows stay by your sides', metric: null },
  ],
  faults: [
    { label: 'Swinging', metric: 'trunk', change: 26, cue: 'Body still' },
    { label: 'Stopping short', metric: 'depth', change: 45, cue: 'All the way up' },
    { label: 'One arm lagging', metric: 'symmetry', change: 12, cue: 'Curl together' },
  ],
};

export const HAMMER_CURL: ProfileDefinition = {
  ...BICEPS_CURL,
  motion: getHammerCurlPose,
  thumbnail: { yawDeg: 52, progress: 0.6 },
};
