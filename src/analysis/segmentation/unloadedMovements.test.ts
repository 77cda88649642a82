import { createDemonstrationSet } from '@/dev/figure/demonstrationSet';
import { projectSet } from '@/dev/figure/projectSet';
import { cutRepShort } from '@/scripts/evaluate/degradedSets';
import { createTimedSet, findReps } from '@/test/fixtures/repSets';

const REP_COUNT = 7;

/** Returns the indices of the demonstration's reps that count, with getWrist placing each hand. */
function findCountedReps(options, getWrist) {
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
  return findReps(projectSet({ ...set, getPose }), options).map((rep) =>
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

test('picking up and putting down the bar are no Romanian deadlifts from the side', () => {
  const getWrist = (arm) => {
    const {
      timeMs,
      set: { reps },
    } = arm;
    return timeMs < reps[0].turnaroundMs || timeMs > reps.at(-1).turnaroundMs
      ? hangHand(arm)
      : null;
  };
  expect(
    findCountedReps({ profileId: 'romanian-deadlift', cameraAngle: 'side' }, getWrist),
  ).toEqual([1, 2, 3, 4, 5]);
});
