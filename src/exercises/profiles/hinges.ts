import {
  getDeadliftPose,
  getHalfDeadliftPose,
  getRomanianDeadliftPose,
  getSumoDeadliftPose,
} from '@/figure/motions/hinge';
import { defineMetric, type ProfileDefinition } from './profile';
import { HANDS_LOW, TRUNK_UP } from './repPositions';

export const HALF_DEADLIFT: ProfileDefinition = {
  motion: getHalfDeadliftPose,
  thumbnail: { yawDeg: 36, progress: 0 },
  pattern: 'hinge',
  posture: 'upright',
  isLying: false,
  workingLimb: null,
  loadKind: 'barbell',
  signal: { bodyPart: 'shoulder', origin: null, direction: 'up' },
  anchor: 'ankle',
  repPositions: [TRUNK_UP],
  firstPhase: 'concentric',
  startWording: 'at the bottom',
  turnaroundWording: 'at the top',
  supportedAngles: ['side', 'oblique'],
  recommendedAngles: ['oblique'],
  framingNotes: {
    all: 'Pull from pins or blocks at about knee height. You can also start standing.',
    side: 'Plates can hide your knee and hip from the side. With plates on, film from 45°.',
  },
  metrics: {
    depth: defineMetric('hipAngle', 'turnaround', 'lower', 'side', 'oblique'),
    trunk: defineMetric('trunkLean', 'earlyConcentric', 'higher', 'side', 'oblique'),
    footing: defineMetric('heelLift', 'concentric', 'higher', 'side'),
    headNeck: defineMetric('neckAngle', 'start', 'either', 'side'),
  },
  focusPoints: [
    { text: 'Finish standing tall', metric: 'depth' },
    { text: 'Chest and hips rise together', metric: 'trunk' },
    { text: 'Brace and hold your back steady', metric: null },
    { text: 'Keep the bar against your legs', metric: null },
  ],
  faults: [
    { label: 'Hips rising first', metric: 'trunk', change: 15, cue: 'Lead with your chest' },
    { label: 'Not standing up fully', metric: 'depth', change: -20, cue: 'Stand tall' },
    { label: 'Craning the neck', metric: 'headNeck', change: -30, cue: 'Long neck' },
  ],
};

const PLATES_NOTE = 'Plates can hide your legs from the side. With plates on, film from 45°.';

export const DEADLIFT: ProfileDefinition = {
  ...HALF_DEADLIFT,
  motion: getDeadliftPose,
  thumbnail: { yawDeg: 48, progress: 0 },
  repPositions: [TRUNK_UP, HANDS_LOW],
  isWeightOnFloor: true,
  framingNotes: {
    all: 'Leave room to stand tall. You can reset or stand up between reps.',
    side: PLATES_NOTE,
  },
  faults: [
    HALF_DEADLIFT.faults[0],
    { ...HALF_DEADLIFT.faults[1], change: -30 },
    HALF_DEADLIFT.faults[2],
  ],
};

export const SUMO_DEADLIFT: ProfileDefinition = {
  ...DEADLIFT,
  motion: getSumoDeadliftPose,
  thumbnail: { yawDeg: 22, progress: 0 },
};

export const ROMANIAN_DEADLIFT: ProfileDefinition = {
  ...HALF_DEADLIFT,
  motion: getRomanianDeadliftPose,
  thumbnail: { yawDeg: 58, progress: 0.85 },
  isWeightOnFloor: true,
  signal: { bodyPart: 'shoulder', origin: null, direction: 'down' },
  firstPhase: 'eccentric',
  startWording: 'at the top',
  turnaroundWording: 'at the bottom',
  recommendedAngles: ['side', 'oblique'],
  framingNotes: { all: 'Start standing, with the weight in your hands.', side: PLATES_NOTE },
  metrics: {
    depth: defineMetric('hipAngle', 'turnaround', 'higher', 'side', 'oblique'),
    kneePath: defineMetric('kneeBend', 'turnaround', 'higher', 'side', 'oblique'),
    footing: defineMetric('heelLift', 'turnaround', 'higher', 'side'),
    headNeck: defineMetric('neckAngle', 'turnaround', 'either', 'side'),
  },
  focusPoints: [
    { text: 'Hinge to the same depth', metric: 'depth' },
    { text: 'Keep the same soft knees', metric: 'kneePath' },
    { text: 'Lower under control', metric: 'tempo' },
    { text: 'Back steady, weight close to your legs', metric: null },
  ],
  faults: [
    { label: 'Stopping high', metric: 'depth', change: 25, cue: 'Hinge further' },
    { label: 'Squatting it down', metric: 'kneePath', change: 30, cue: 'Hips back' },
    { label: 'Craning the neck', metric: 'headNeck', change: -30, cue: 'Long neck' },
  ],
};
