import { defineMetric, type AnalysisProfile } from './profile';
import { TRUNK_UP } from './repPositions';

export const HALF_DEADLIFT: AnalysisProfile = {
  id: 'half-deadlift',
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
