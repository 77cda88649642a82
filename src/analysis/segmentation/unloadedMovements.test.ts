import { createDemonstrationSet } from '@/dev/figure/demonstrationSet';
import { projectSet } from '@/dev/figure/projectSet';
import { getProfile } from '@/exercises/profiles/catalog';
import { createFaultAdder } from '@/scripts/evaluate/addFault';
import { cutRepShort } from '@/scripts/evaluate/degradedSets';
import { rollSequence } from '@/scripts/evaluate/sequenceTransforms';
import { createTimedSet, findReps } from '@/test/fixtures/repSets';
import { addJitter, editKeypoints } from '@/test/fixtures/sequenceEdits';

const REP_COUNT = 7;

/** About 0.015 trunk lengths, as on real footage. */
const addNoise = (sequence) => addJitter(sequence, 3);

/** Returns the indices of the demonstration's reps that count, with getWrist placing each hand. */
function findCountedReps(options, getWrist, editSequence = addNoise) {
  const set = createDemonstrationSet({ ...options, repCount: REP_COUNT, framesPerSecond: 15 });
  const findRepIndex = (timeMs) => set.reps.findLastIndex((rep) => rep.startMs <= timeMs);
  const getPose = (timeMs) => {
    const pose = set.getPose(timeMs);
    const joints = { ...pose.joints };
    for (const side of ['left', 'right']) {
      const wrist = joints[`${side}Wrist`];
      const shoulder = joints[`${side}Shoulder`];
      joints[`${side}Wrist`] =
        getWrist({ wrist, shoulder, repIndex: findRepIndex(timeMs), timeMs, set }) ?? wrist;
    }
    return { ...pose, joints };
  };
  return findReps(editSequence(projectSet({ ...set, getPose })), options).map((rep) =>
    findRepIndex(rep.turnaround.timeMs),
  );
}

const hangHand = ({ wrist, shoulder }) => ({ ...wrist, z: shoulder.z });
const raiseHandToBelt = ({ wrist, shoulder }) => ({ ...wrist, y: shoulder.y - 0.28 });

describe.each(['side', 'oblique'])('from %s', (cameraAngle) => {
  const deadlift = { profileId: 'deadlift', cameraAngle };

  test.each([
    ['hanging hands', hangHand],
    ['hands at the belt', raiseHandToBelt],
  ])('standing up with %s between deadlifts is no rep', (_, getWrist) => {
    expect(
      findCountedReps(deadlift, (arm) => (arm.repIndex % 2 === 1 ? getWrist(arm) : null)),
    ).toEqual([0, 2, 4, 6]);
  });

  test('a rolled camera loses no deadlift beside standing up with the hands at the belt', () => {
    const getWrist = (arm) => (arm.repIndex % 2 === 1 ? raiseHandToBelt(arm) : null);
    expect(findCountedReps(deadlift, getWrist, (sequence) => rollSequence(sequence, 15))).toEqual([
      0, 2, 4, 6,
    ]);
  });

  test.each([
    ['hanging hands', hangHand],
    ['hands at the belt', raiseHandToBelt],
  ])('a last deadlift counts when the bar is dropped and leaves %s', (_, getWrist) => {
    const dropBar = (arm) =>
      arm.timeMs > arm.set.reps.at(-1).turnaroundMs - 50 ? getWrist(arm) : null;
    expect(findCountedReps(deadlift, dropBar)).toHaveLength(REP_COUNT);
  });

  test('a reset with the hands on the bar is no rep', () => {
    const holdBar = ({ wrist, repIndex, set }) =>
      repIndex === 3 ? { ...wrist, y: set.getPose(0).joints.leftWrist.y } : null;
    expect(findCountedReps(deadlift, holdBar)).toEqual([0, 1, 2, 4, 5, 6]);
  });

  test.each([-30, -15, 15])('a deadlift whose lockout is %i° off counts', (depth) => {
    const faults = [{ repIndex: 3, deviation: { depth } }];
    expect(findCountedReps({ ...deadlift, faults }, () => null)).toHaveLength(REP_COUNT);
  });
});

test('a deadlift with a poor lockout counts beside one that stops halfway', () => {
  const { setup, sequence } = createTimedSet('deadlift', {
    cameraAngle: 'oblique',
    repCount: 3,
    faults: [{ repIndex: 2, deviation: { depth: -25 } }],
  });
  expect(findReps(cutRepShort(sequence, setup, 1, 0.5), setup)).toHaveLength(3);
});

test('a deadlift that stops 40° short counts, wherever its hands are', () => {
  const { setup, sequence } = createTimedSet('deadlift', { cameraAngle: 'oblique', repCount: 3 });
  const { depth } = getProfile(setup.profileId).metrics;
  expect(findReps(createFaultAdder(sequence, setup)(depth, [1], 4), setup)).toHaveLength(3);
});

test('standing up between deadlifts is no rep with the far hand hidden', () => {
  const getWrist = (arm) => (arm.repIndex % 2 === 1 ? hangHand(arm) : null);
  const hideFarHand = (sequence) =>
    editKeypoints(sequence, /Wrist/, ({ confidence }) => ({
      confidence: confidence > 0.8 ? 0.7 : 0.1,
    }));
  expect(
    findCountedReps({ profileId: 'deadlift', cameraAngle: 'side' }, getWrist, hideFarHand),
  ).toEqual([0, 2, 4, 6]);
});

test.each(['side', 'oblique'])(
  'picking up and putting down the bar are no Romanian deadlifts from %s',
  (cameraAngle) => {
    const getWrist = (arm) => {
      const {
        timeMs,
        set: { reps },
      } = arm;
      return timeMs < reps[0].turnaroundMs || timeMs > reps.at(-1).turnaroundMs
        ? hangHand(arm)
        : null;
    };
    expect(findCountedReps({ profileId: 'romanian-deadlift', cameraAngle }, getWrist)).toEqual([
      1, 2, 3, 4, 5,
    ]);
  },
);
