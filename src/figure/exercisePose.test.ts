import { measureSkeleton } from '@/dev/figure/trueMeasurements';
import { getProfile, PROFILE_IDS } from '@/exercises/profiles/catalog';
import { lerp } from '@/math/interpolation';
import { computeCrossProduct, getLength, getMidpoint, subtractVectors } from '@/math/vector';
import { createDemonstrationScene } from './demonstrationScene';
import { BENCH_HEIGHT } from './equipment';
import { getExercisePose } from './exercisePose';
import { getFaultDeviation } from './faults';
import { DEMONSTRATION_REP_MS, getRepMoment, getRepTiming } from './repTiming';
import { BONE_LENGTHS, SIDES, TOE_OFFSET, ANKLE_HEIGHT } from './skeleton';

const FRAME_MS = 50;
const MILLIMETER = 0.001;

const PROFILES = PROFILE_IDS.map(getProfile);
const VARIANTS = PROFILES.flatMap((profile) => [
  { profile, name: `${profile.id} without a fault`, deviation: {} },
  ...profile.faults.map((fault, faultIndex) => ({
    profile,
    name: `${profile.id} with "${fault.label}"`,
    deviation: getFaultDeviation(profile.id, faultIndex),
    fault,
  })),
]);

function sampleRep(profile, deviation) {
  const timing = getRepTiming(profile.firstPhase, DEMONSTRATION_REP_MS, 0);
  return Array.from({ length: DEMONSTRATION_REP_MS / FRAME_MS + 1 }, (_, index) => {
    const moment = getRepMoment(timing, index * FRAME_MS);
    return { ...moment, ...getExercisePose(profile.id, moment, deviation) };
  });
}

const getDistance = (a, b) => getLength(subtractVectors(a, b));
const getMaxTravel = (poses, name) =>
  Math.max(...poses.map(({ joints }) => getDistance(joints[name], poses[0].joints[name])));
const selectVariants = (...exerciseIds) =>
  VARIANTS.filter(({ profile }) => exerciseIds.includes(profile.id));

describe('getExercisePose', () => {
  test.each(VARIANTS)('keeps the length of every limb bone: $name', ({ profile, deviation }) => {
    const bones = [
      ['Shoulder', 'Elbow', BONE_LENGTHS.upperArm],
      ['Elbow', 'Wrist', BONE_LENGTHS.forearm],
      ['Hip', 'Knee', BONE_LENGTHS.thigh],
      ['Knee', 'Ankle', BONE_LENGTHS.shin],
      ['Ankle', 'Toe', BONE_LENGTHS.foot],
    ];
    const errors = sampleRep(profile, deviation).flatMap(({ joints }) =>
      SIDES.flatMap((side) =>
        bones.map(([from, to, length]) =>
          Math.abs(getDistance(joints[side + from], joints[side + to]) - length),
        ),
      ),
    );

    expect(Math.max(...errors)).toBeLessThan(MILLIMETER);
  });

  test.each(VARIANTS)('keeps every joint below 2.5 m/s: $name', ({ profile, deviation }) => {
    const poses = sampleRep(profile, deviation);
    const steps = poses.flatMap(({ joints }, index) =>
      Object.keys(joints).map((name) =>
        getDistance(joints[name], poses.at(index - 1).joints[name]),
      ),
    );

    const maxMetersPerSecond = 2.5;
    expect((Math.max(...steps) * 1000) / FRAME_MS).toBeLessThan(maxMetersPerSecond);
  });

  test.each(
    VARIANTS.filter(
      ({ profile, fault }) =>
        profile.posture !== 'hanging' &&
        profile.alternatingLimb !== 'leg' &&
        fault?.label !== 'Feet moving',
    ),
  )('keeps both toes in position: $name', ({ profile, deviation }) => {
    const poses = sampleRep(profile, deviation);

    expect(getMaxTravel(poses, 'leftToe')).toBeLessThan(MILLIMETER);
    expect(getMaxTravel(poses, 'rightToe')).toBeLessThan(MILLIMETER);
  });

  test.each(
    PROFILES.filter(
      ({ id }) => !['dips', 'pull-up', 'chin-up', 'seated-cable-row', 'lunge'].includes(id),
    ),
  )('positions the right toe on the floor: $id', ({ id }) => {
    const { joints } = getExercisePose(id, { progress: 0.5, isLifting: true });

    expect(joints.rightToe.y).toBeCloseTo(ANKLE_HEIGHT - TOE_OFFSET.down, 3);
  });

  test.each(selectVariants('lunge', 'reverse-lunge'))(
    'keeps the foot that does not step in position: $name',
    ({ profile, deviation }) => {
      const toeName = profile.id === 'lunge' ? 'leftToe' : 'rightToe';

      expect(getMaxTravel(sampleRep(profile, deviation), toeName)).toBeLessThan(MILLIMETER);
    },
  );

  test.each(['deadlift', 'sumo-deadlift', 'romanian-deadlift', 'half-deadlift'])(
    'keeps the bar 7 to 15 cm in front of the axis of the legs: %s',
    (profileId) => {
      const distances = sampleRep(getProfile(profileId), {}).map(({ joints, equipment }) => {
        const { y, z } = equipment.find(({ type }) => type === 'bar').center;
        const knee = joints.leftKnee;
        const end = y > knee.y ? joints.leftHip : joints.leftAnkle;
        return z - lerp(knee.z, end.z, (y - knee.y) / (end.y - knee.y));
      });

      expect(Math.min(...distances)).toBeGreaterThan(0.07);
      expect(Math.max(...distances)).toBeLessThan(0.15);
    },
  );

  test.each(selectVariants('push-up', 'dips', 'pull-up', 'single-arm-row'))(
    'keeps the supporting hand in position: $name',
    ({ profile, deviation }) => {
      expect(getMaxTravel(sampleRep(profile, deviation), 'leftWrist')).toBeLessThan(2 * MILLIMETER);
    },
  );

  test.each(
    selectVariants(
      'back-squat',
      'half-deadlift',
      'deadlift',
      'romanian-deadlift',
      'overhead-press',
      'barbell-bench-press',
      'seated-cable-row',
      'lat-pulldown',
      'pull-up',
    ),
  )('keeps the bar in both hands: $name', ({ profile, deviation }) => {
    const distances = sampleRep(profile, deviation).flatMap(({ joints, equipment }) => {
      const bar = equipment.find(({ type }) => type === 'bar');
      return [joints.leftWrist, joints.rightWrist].map((wrist) =>
        getLength(computeCrossProduct(subtractVectors(wrist, bar.center), bar.axis)),
      );
    });

    expect(Math.max(...distances)).toBeLessThan(BONE_LENGTHS.hand);
  });

  test.each(selectVariants('dumbbell-bench-press', 'barbell-bench-press'))(
    'keeps the shoulders on the bench: $name',
    ({ profile, deviation }) => {
      const heights = sampleRep(profile, deviation).map(
        ({ joints }) => getMidpoint(joints.leftShoulder, joints.rightShoulder).y - BENCH_HEIGHT,
      );

      expect(Math.min(...heights)).toBeGreaterThan(0.1);
      expect(Math.max(...heights)).toBeLessThan(0.125);
    },
  );
});

function readMetricValue(profile, { measurementId, phase, faultDirection }, deviation) {
  const poses = sampleRep(profile, deviation);
  const getLiftedFraction = ({ progress }) =>
    profile.firstPhase === 'concentric' ? progress : 1 - progress;
  const isInPhase = {
    leadIn: (pose) => pose.isLifting && pose.progress <= 0.5,
    start: (pose) => pose.progress === 0,
    turnaround: (pose) => pose.progress === 1,
    concentric: (pose) => pose.isLifting || pose.progress === 1,
    earlyConcentric: (pose) => pose.isLifting && getLiftedFraction(pose) <= 0.5,
    rep: () => true,
  }[phase];
  const name = measurementId === 'trunkRange' ? 'trunkLean' : measurementId;
  const values = poses
    .filter(isInPhase)
    .map(({ joints }) => measureSkeleton(joints, poses[0].joints)[name]);
  if (measurementId === 'trunkRange') return Math.max(...values) - Math.min(...values);
  return faultDirection === 'lower' ? Math.min(...values) : Math.max(...values);
}

test.each(VARIANTS.filter(({ fault }) => fault && fault.metric !== 'tempo'))(
  "a fault changes its metric's measurement by the catalog's amount: $name",
  ({ profile, deviation, fault }) => {
    const definition = profile.metrics[fault.metric];

    const change =
      readMetricValue(profile, definition, deviation) - readMetricValue(profile, definition, {});

    expect(change).toBeCloseTo(fault.change, 0);
  },
);

test.each(VARIANTS.filter(({ fault }) => fault?.metric === 'depth'))(
  'a clean rep pauses at the same time as its range fault: $name',
  ({ profile, fault }) => {
    const getPeakTimeMs = (faultIndex) =>
      createDemonstrationScene(profile.id, faultIndex, { width: 300, height: 300, padding: 0 })
        .peakTimeMs;

    expect(getPeakTimeMs(null)).toBe(getPeakTimeMs(profile.faults.indexOf(fault)));
  },
);
