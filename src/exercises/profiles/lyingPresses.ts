import {
  getBarbellBenchPressPose,
  getCloseGripBenchPressPose,
  getDumbbellBenchPressPose,
  getInclineBenchPressPose,
  getInclinePressPose,
} from '@/figure/motions/lyingPress';
import { defineMetric, type ProfileDefinition } from './profile';
import { HANDS_UP } from './repPositions';

const FOOT_END_NOTE = 'Put the lens about 1.2 m high, so that it sees over your knees.';

/** On real footage of a flat bench, the model loses an arm at the bottom from the foot end. */
const FLAT_FOOT_END_NOTE = `On a flat bench your body often hides your arms from here. ${FOOT_END_NOTE}`;

const SHARED = {
  pattern: 'lyingPress',
  posture: 'supine',
  isLying: true,
  workingLimb: null,
  signal: { bodyPart: 'wrist', origin: 'shoulder', direction: 'down' },
  anchor: 'hip',
  repPositions: [HANDS_UP],
  firstPhase: 'eccentric',
  startWording: 'at the top',
  turnaroundWording: 'at the bottom',
  supportedAngles: ['side', 'oblique', 'foot'],
  metrics: {
    depth: defineMetric('armElevation', 'turnaround', 'higher', 'side', 'oblique', 'foot'),
    trunk: defineMetric('hipElevation', 'concentric', 'higher', 'side'),
    footing: defineMetric('footDisplacement', 'rep', 'higher', 'side', 'oblique', 'foot'),
    headNeck: defineMetric('neckAngle', 'turnaround', 'higher', 'side'),
    symmetry: defineMetric('wristTilt', 'concentric', 'higher', 'foot'),
  },
} as const satisfies Partial<ProfileDefinition>;

export const DUMBBELL_BENCH_PRESS: ProfileDefinition = {
  ...SHARED,
  motion: getDumbbellBenchPressPose,
  thumbnail: { yawDeg: 55, progress: 0.3 },
  loadKind: 'dumbbell',
  recommendedAngles: ['side'],
  framingNotes: { foot: FLAT_FOOT_END_NOTE },
  focusPoints: [
    { text: 'Same depth every rep', metric: 'depth' },
    { text: 'Both arms rise together', metric: 'symmetry' },
    { text: 'Feet stay planted', metric: 'footing' },
    { text: 'Shoulder blades back and down', metric: null },
  ],
  faults: [
    { label: 'Stopping short', metric: 'depth', change: 25, cue: 'Full range' },
    { label: 'One arm lagging', metric: 'symmetry', change: 12, cue: 'Press together' },
    { label: 'Feet moving', metric: 'footing', change: 30, cue: 'Feet planted' },
  ],
};

export const INCLINE_DUMBBELL_PRESS: ProfileDefinition = {
  ...SHARED,
  motion: getInclinePressPose,
  thumbnail: { yawDeg: 55, progress: 0.3 },
  loadKind: 'dumbbell',
  recommendedAngles: ['foot'],
  framingNotes: { foot: FOOT_END_NOTE },
  focusPoints: [
    { text: 'Same depth every rep', metric: 'depth' },
    { text: 'Both arms rise together', metric: 'symmetry' },
    { text: 'Hips stay on the seat', metric: 'trunk' },
    { text: 'Wrists over elbows', metric: null },
  ],
  faults: [
    { label: 'Stopping short', metric: 'depth', change: 25, cue: 'Full range' },
    { label: 'One arm lagging', metric: 'symmetry', change: 12, cue: 'Press together' },
    { label: 'Hips off the seat', metric: 'trunk', change: 15, cue: 'Hips down' },
  ],
};

export const BARBELL_BENCH_PRESS: ProfileDefinition = {
  ...SHARED,
  motion: getBarbellBenchPressPose,
  thumbnail: { yawDeg: 50, progress: 0 },
  loadKind: 'barbell',
  recommendedAngles: ['oblique'],
  framingNotes: {
    foot: FLAT_FOOT_END_NOTE,
    side: 'Plates hide your arm from the side. With plates on, film from 45°.',
  },
  focusPoints: [
    { text: 'Same depth every rep', metric: 'depth' },
    { text: 'Keep the bar level', metric: 'symmetry' },
    { text: 'Feet stay planted', metric: 'footing' },
    { text: 'Set the safeties or use a spotter', metric: null },
  ],
  faults: [
    { label: 'Bar tilting', metric: 'symmetry', change: 10, cue: 'Press evenly' },
    { label: 'Hips off the bench', metric: 'trunk', change: 15, cue: 'Hips down' },
    { label: 'Dropping the bar fast', metric: 'tempo', change: -50, cue: 'Control it down' },
  ],
};

export const INCLINE_BARBELL_BENCH_PRESS: ProfileDefinition = {
  ...BARBELL_BENCH_PRESS,
  motion: getInclineBenchPressPose,
  framingNotes: { ...BARBELL_BENCH_PRESS.framingNotes, foot: FOOT_END_NOTE },
};

export const CLOSE_GRIP_BENCH_PRESS: ProfileDefinition = {
  ...BARBELL_BENCH_PRESS,
  motion: getCloseGripBenchPressPose,
};
