import type { MetricResult, ReportedPhase } from '@/analysis/setReport';
import type { MeasurementId } from '@/exercises/measurements';
import type { AnalysisProfile } from '@/exercises/profiles/profile';

/** The words for one direction: "Chest dropped on rep 5", "rep 5 leaned 14° further forward". */
export interface ChangeWording {
  headline: string;
  /** What moved, such as "your knees". Null when the rep or the set is the subject. */
  subject: string | null;
  verb: string;
  comparative: string;
}

/** One measurement going from fromValue to toValue. */
export interface Change extends Pick<MetricResult, 'phase' | 'unit'> {
  measurementId: MeasurementId;
  side?: MetricResult['side'];
  fromValue: number;
  toValue: number;
}

interface MeasurementWording {
  /** What the values are, such as "trunk lean". */
  name: string;
  /** What a percentage is of. */
  basis?: string;
  /** A sentence about the sign of a value, where it is not obvious. */
  scaleNote?: string;
  /** Returns the wordings for a higher and for a lower value. */
  describe(profile: AnalysisProfile, change: Change): [ChangeWording, ChangeWording];
}

/** Each direction is [headline, comparative]. */
function createPair(
  subject: string | null,
  verb: string,
  higher: [string, string],
  lower: [string, string],
): [ChangeWording, ChangeWording] {
  return [
    { subject, verb, headline: higher[0], comparative: higher[1] },
    { subject, verb, headline: lower[0], comparative: lower[1] },
  ];
}

const [SHALLOWER, DEEPER] = createPair(
  null,
  'was',
  ['Shallower', 'shallower'],
  ['Deeper', 'deeper'],
);
const [SHORTER_PULL, LONGER_PULL] = createPair(
  null,
  'pulled',
  ['Pull stopped short', 'less far'],
  ['Pull went further', 'further'],
);
const MORE_UPRIGHT = {
  headline: 'More upright',
  subject: null,
  verb: 'was',
  comparative: 'more upright',
};

function describeTrunkLean(
  { pattern }: AnalysisProfile,
  { fromValue, toValue }: Change,
): [ChangeWording, ChangeWording] {
  const isLegLift = pattern === 'squat' || pattern === 'hinge';
  const [forward, backward] = createPair(
    null,
    'leaned',
    [isLegLift ? 'Chest dropped' : 'Tipped forward', 'further forward'],
    ['Leaned back', 'further back'],
  );
  return [
    Math.max(fromValue, toValue) <= 0 ? MORE_UPRIGHT : forward,
    Math.min(fromValue, toValue) >= 0 ? MORE_UPRIGHT : backward,
  ];
}

function describeKnees(
  { workingLimb }: AnalysisProfile,
  { side, toValue }: Change,
): [ChangeWording, ChangeWording] {
  const qualifier = workingLimb === 'leg' ? 'front' : side;
  const noun = qualifier ? `${qualifier} knee` : 'knees';
  // A knee that is still outside its foot has not caved.
  const inwardHeadline = `${noun} ${toValue > 0 ? 'caved' : 'moved in'}`;
  return createPair(
    `your ${noun}`,
    qualifier ? 'was' : 'were',
    [inwardHeadline, 'further in'],
    [`${noun} moved out`, 'further out'],
  );
}

function describeHeels({ workingLimb }: AnalysisProfile): [ChangeWording, ChangeWording] {
  const [noun, verb] = workingLimb === 'leg' ? ['front heel', 'was'] : ['heels', 'were'];
  return createPair(
    `your ${noun}`,
    verb,
    [`${noun} lifted`, 'higher'],
    [`${noun} lifted less`, 'lower'],
  );
}

function describeTilt(subject: string, noun: string): [ChangeWording, ChangeWording] {
  return createPair(subject, 'tilted', [`${noun} tilted`, 'more'], [`${noun} tilted less`, 'less']);
}

function isPull({ pattern }: AnalysisProfile): boolean {
  return pattern === 'row' || pattern === 'verticalPull';
}

const KNEE_WORDING = {
  name: 'knee position',
  basis: 'thigh length',
  scaleNote: 'Below 0% is outside the foot.',
  describe: describeKnees,
};

const WORDINGS: Record<MeasurementId, MeasurementWording> = {
  thighAngle: {
    name: 'thigh angle',
    scaleNote: '0° is parallel.',
    describe: () => [SHALLOWER, DEEPER],
  },
  hipAngle: {
    name: 'hip angle',
    describe: (_profile, { phase }) =>
      phase === 'bottom'
        ? [SHALLOWER, DEEPER]
        : createPair(null, 'stood', ['Stood taller', 'taller'], ['Short of lockout', 'less tall']),
  },
  armElevation: {
    name: 'upper-arm angle',
    scaleNote: 'At 0° the upper arm is level.',
    describe: ({ pattern }, { phase }) => {
      if (phase === 'top') {
        return createPair(
          'your arms',
          'were',
          ['Arms rose higher', 'higher'],
          ['Arms stopped low', 'lower'],
        );
      }
      // With the hands fixed, the elbows rise against the shoulders as the body goes down.
      return pattern === 'bodyweightPress' ? [DEEPER, SHALLOWER] : [SHALLOWER, DEEPER];
    },
  },
  shoulderExtension: { name: 'elbow travel', describe: () => [LONGER_PULL, SHORTER_PULL] },
  pullDistance: {
    name: 'distance left to pull',
    basis: 'arm length',
    describe: () => [SHORTER_PULL, LONGER_PULL],
  },
  pressHeight: {
    name: 'hand height',
    basis: 'arm length',
    scaleNote: '0% is level with your shoulders.',
    describe: () =>
      createPair(null, 'finished', ['Pressed higher', 'higher'], ['Short of lockout', 'lower']),
  },
  curlAngle: {
    name: 'curl angle',
    scaleNote: '180° is a straight arm.',
    describe: () =>
      createPair(null, 'curled', ['Curl stopped short', 'less far'], ['Curled further', 'further']),
  },
  kneeBend: {
    name: 'knee bend',
    scaleNote: '0° is a straight leg.',
    describe: () =>
      createPair('your knees', 'bent', ['Knees bent more', 'more'], ['Knees bent less', 'less']),
  },
  trunkLean: { name: 'trunk lean', describe: describeTrunkLean },
  trunkRange: {
    name: 'trunk swing',
    describe: () => createPair(null, 'swung', ['Body swung', 'more'], ['Body swung less', 'less']),
  },
  bodyLineAngle: {
    name: 'hip line',
    scaleNote: '0° is a straight line.',
    describe: () =>
      createPair('your hips', 'were', ['Hips dropped', 'lower'], ['Hips rose', 'higher']),
  },
  hipElevation: {
    name: 'hip lift',
    describe: () =>
      createPair('your hips', 'were', ['Hips lifted', 'higher'], ['Hips dropped', 'lower']),
  },
  kneeNarrowing: KNEE_WORDING,
  kneeOffset: KNEE_WORDING,
  heelLift: {
    name: 'heel lift',
    describe: describeHeels,
  },
  footDisplacement: {
    name: 'foot movement',
    basis: 'shin length',
    describe: () =>
      createPair('your feet', 'moved', ['Feet moved', 'more'], ['Feet moved less', 'less']),
  },
  neckAngle: {
    name: 'head angle',
    describe: () =>
      createPair(
        'your head',
        'was',
        ['Head moved forward', 'further forward'],
        ['Head tipped back', 'further back'],
      ),
  },
  earClearance: {
    name: 'room below your ears',
    basis: 'trunk length',
    describe: () =>
      createPair(
        'your shoulders',
        'were',
        ['Shoulders dropped', 'further from your ears'],
        ['Shoulders shrugged', 'closer to your ears'],
      ),
  },
  shoulderTilt: {
    name: 'shoulder tilt',
    describe: () => describeTilt('your shoulders', 'Shoulders'),
  },
  wristTilt: { name: 'hand tilt', describe: () => describeTilt('your hands', 'Hands') },
  sidewaysLean: {
    name: 'sideways lean',
    describe: () =>
      createPair(
        null,
        'leaned',
        ['Leaned sideways', 'more to one side'],
        ['Leaned less', 'less to one side'],
      ),
  },
  hipShift: {
    name: 'hip shift',
    basis: 'thigh length',
    describe: () =>
      createPair(
        'your hips',
        'were',
        ['Hips shifted', 'more to one side'],
        ['Hips shifted less', 'less to one side'],
      ),
  },
  eccentricDuration: {
    name: 'lowering time',
    describe: (profile) => {
      const [noun, verb] = isPull(profile) ? ['return', 'returned'] : ['lowering', 'came down'];
      return createPair(null, verb, [`Slower ${noun}`, 'slower'], [`Faster ${noun}`, 'faster']);
    },
  },
  rangeVariation: {
    name: 'variation in range',
    basis: 'your typical range',
    describe: () =>
      createPair(null, 'travelled', ['Longer range', 'further'], ['Shorter range', 'less far']),
  },
};

const PHASE_WORDINGS: Record<ReportedPhase, string | null> = {
  bottom: 'at the bottom',
  top: 'at the top',
  end: 'at the end of the pull',
  ascent: 'on the way up',
  descent: null,
  rep: null,
  set: null,
};

export function getPhaseWording(phase: ReportedPhase): string | null {
  return PHASE_WORDINGS[phase];
}

export function getMeasurementName(measurementId: MeasurementId): string {
  return WORDINGS[measurementId].name;
}

/** Returns "left knee position", or the measurement's name alone without a side. */
export function formatSidedName(measurementId: MeasurementId, side: MetricResult['side']): string {
  return `${side ?? ''} ${getMeasurementName(measurementId)}`.trim();
}

/** Returns " of thigh length" for a percentage, and an empty string for another unit. */
export function getBasisSuffix(measurementId: MeasurementId): string {
  const { basis } = WORDINGS[measurementId];
  return basis ? ` of ${basis}` : '';
}

export function getScaleNote(measurementId: MeasurementId): string | null {
  return WORDINGS[measurementId].scaleNote ?? null;
}

export function getChangeWording(profile: AnalysisProfile, change: Change): ChangeWording {
  const [higher, lower] = WORDINGS[change.measurementId].describe(profile, change);
  return change.toValue >= change.fromValue ? higher : lower;
}
