import { BASE_PROFILE_IDS } from '@/exercises/profiles/catalog';
import {
  createJoints,
  hideLifter,
  mapJoints,
  mirrorSequence,
} from '@/scripts/evaluate/sequenceTransforms';
import { createSquatSequence } from '@/test/fixtures/demonstrationSequences';
import { createTimedSet, findReps, SIDE_SQUAT } from '@/test/fixtures/repSets';
import {
  addJitter,
  createMotion,
  createRest,
  createWalk,
  editKeypoints,
  getStartJoints,
  joinSequences,
  trimSequence,
  zoomJoints,
} from '@/test/fixtures/sequenceEdits';
import { countReps } from './detectReps';

const squats = createSquatSequence();
const oneSquat = createSquatSequence({ repCount: 1 });
const dip = createSquatSequence({ repCount: 1, faults: [{ repIndex: 0, thighAngleDeg: 50 }] });

/** Moves the matching keypoints sideways, from 0 to frameFraction over the sequence. */
function slideKeypoints(sequence, pattern, frameFraction) {
  const durationMs = sequence.frames.at(-1).t;
  return editKeypoints(sequence, pattern, ({ x }, timeMs) => ({
    x: x + (frameFraction * timeMs) / durationMs,
  }));
}

/** Moves the matching keypoints sideways by `factor` times how far the hips have sunk. */
function swingKeypoints(sequence, pattern, factor, span) {
  const startY = getStartJoints(sequence).leftHip.y;
  const hipYByTime = new Map(sequence.frames.map(({ t, joints }) => [t, joints.leftHip.y]));
  const swing = ({ x }, timeMs) => ({ x: x + factor * (hipYByTime.get(timeMs) - startY) });
  return editKeypoints(sequence, pattern, swing, span);
}

describe('neverInPosition', () => {
  test.each([
    ['bodyweight-squat', 'push-up'],
    ['push-up', 'dips'],
    ['seated-cable-row', 'lat-pulldown'],
  ])('a set of %s has no %s', (filmedId, profileId) => {
    const { sequence } = createTimedSet(filmedId);
    const flattened = filmedId === 'push-up' ? flattenTrunk(sequence) : sequence;
    expect(countReps(flattened, { profileId, cameraAngle: 'side' })).toBe(0);
  });

  test.each(['single-arm-row', 'seated-cable-row'])(
    'standing arm swings are no %s',
    (profileId) => {
      const swing = ({ x, y }, timeMs) => {
        const lift = 0.08 * (1 - Math.cos(timeMs / 400));
        return { x: x + lift, y: y - lift };
      };
      const sequence = editKeypoints(createRest(squats, 10_000), /Elbow|Wrist/, swing);
      expect(countReps(sequence, { profileId, cameraAngle: 'side' })).toBe(0);
    },
  );

  function flattenTrunk(sequence) {
    return mapJoints(sequence, (joints) =>
      createJoints((name) =>
        /Hip/.test(name) ? { ...joints[name], y: joints.leftShoulder.y } : joints[name],
      ),
    );
  }
});

describe('walking', () => {
  test('a walk in and out adds no rep', () => {
    const sequence = joinSequences(
      createWalk(squats, 'fromPhone'),
      squats,
      createWalk(squats, 'toPhone'),
    );
    expect(countReps(sequence, SIDE_SQUAT)).toBe(5);
  });

  test.each(BASE_PROFILE_IDS)('walking to the phone and back is no %s', (profileId) => {
    const walks = ['fromPhone', 'toPhone', 'fromPhone', 'toPhone'].map((direction) =>
      createWalk(squats, direction),
    );
    expect(countReps(joinSequences(...walks), { profileId, cameraAngle: 'side' })).toBe(0);
  });

  test('ducking while crossing the picture, with the feet hidden, is no rep', () => {
    const feetHidden = editKeypoints(oneSquat, /Ankle/, () => ({ confidence: 0 }));
    expect(countReps(slideKeypoints(feetHidden, /./, 1.2), SIDE_SQUAT)).toBe(0);
  });

  test('a single squat between a walk in and a walk out counts', () => {
    const sequence = joinSequences(
      createWalk(squats, 'fromPhone'),
      oneSquat,
      createWalk(squats, 'toPhone'),
    );
    expect(countReps(sequence, SIDE_SQUAT)).toBe(1);
  });
});

describe('anchorMoving', () => {
  test('sitting down and swinging both feet out is no squat', () => {
    expect(countReps(swingKeypoints(oneSquat, /Ankle|Toe/, 2.5), SIDE_SQUAT)).toBe(0);
  });

  test('feet that shuffle a little in a partial rep do not remove it', () => {
    expect(
      countReps(joinSequences(squats, swingKeypoints(dip, /Ankle|Toe/, 2.2)), SIDE_SQUAT),
    ).toBe(6);
  });

  test('feet that the model drags along in a single deep squat do not remove it', () => {
    expect(countReps(swingKeypoints(oneSquat, /Ankle|Toe/, 1.3), SIDE_SQUAT)).toBe(1);
  });

  test('a partial rep between two others counts when the camera follows it', () => {
    const sequence = joinSequences(squats, swingKeypoints(dip, /./, 5), squats);
    expect(countReps(sequence, SIDE_SQUAT)).toBe(11);
  });

  test('one foot may step out in each rep, as in a lunge', () => {
    expect(countReps(swingKeypoints(squats, /left(Ankle|Toe)/, 2.5), SIDE_SQUAT)).toBe(5);
  });

  test('feet that the model misplaces in one rep of a set do not remove it', () => {
    const { startMs: fromMs, endMs: toMs } = createTimedSet('bodyweight-squat').reps[4];
    const sequence = swingKeypoints(squats, /Ankle|Toe/, 2.5, { fromMs, toMs });
    expect(countReps(sequence, SIDE_SQUAT)).toBe(5);
  });
});

describe('rigidBody', () => {
  test('a camera that bobs while the lifter stands gives no rep', () => {
    const bob = ({ y }, timeMs) => ({ y: y + 0.08 * Math.sin(timeMs / 400) });
    expect(countReps(editKeypoints(createRest(squats, 10_000), /./, bob), SIDE_SQUAT)).toBe(0);
  });

  test('feet that are out of frame and follow the hips lose no squat', () => {
    const dragged = mapJoints(squats, (joints) =>
      createJoints((name) =>
        /Ankle|Toe/.test(name)
          ? { ...joints[name], x: joints.leftHip.x, y: joints.leftHip.y + 0.35, confidence: 0 }
          : joints[name],
      ),
    );
    expect(countReps(dragged, SIDE_SQUAT)).toBe(5);
  });
});

describe('handsAlone', () => {
  test('hands that the model briefly misplaces between two pulldowns add no rep', () => {
    const { setup, sequence } = createTimedSet('lat-pulldown');
    const { leftWrist, leftShoulder } = getStartJoints(sequence);
    const drop = ({ y }, timeMs) => ({
      y: y + 0.55 * (leftShoulder.y - leftWrist.y) * Math.sin((Math.PI * (timeMs - 1000)) / 700),
    });
    const span = { fromMs: 1000, toMs: 1700 };
    const rest = editKeypoints(createRest(sequence, 2700), /Wrist/, drop, span);
    expect(countReps(joinSequences(sequence, rest, sequence), setup)).toBe(10);
  });
});

describe('elsewhere', () => {
  test('a crouch at the phone is no rep', () => {
    const crouch = mapJoints(oneSquat, (joints) => zoomJoints(joints, 1.6));
    expect(countReps(joinSequences(crouch, createRest(squats, 1000), squats), SIDE_SQUAT)).toBe(5);
  });

  test('a bystander whom the tracker follows during a pause adds no rep', () => {
    const bystander = editKeypoints(oneSquat, /./, ({ x }) => ({ x: x - 0.5 }));
    const rest = createRest(squats, 2000);
    expect(countReps(joinSequences(squats, rest, bystander, rest, squats), SIDE_SQUAT)).toBe(10);
  });

  test('a camera that drifts during partial reps loses no rep after them', () => {
    const drifting = slideKeypoints(joinSequences(dip, dip), /./, 0.45);
    const shifted = editKeypoints(oneSquat, /./, ({ x }) => ({ x: x + 0.45 }));
    const sequence = joinSequences(squats, drifting, shifted);
    expect(
      countReps(
        editKeypoints(sequence, /./, ({ x }) => ({ x: x - 0.2 })),
        SIDE_SQUAT,
      ),
    ).toBe(8);
  });

  test('a camera that drifts by two trunk lengths over the set loses no rep', () => {
    const sequence = createSquatSequence({ repCount: 10 });
    const shifted = editKeypoints(sequence, /./, ({ x }) => ({ x: x - 0.35 }));
    expect(countReps(slideKeypoints(shifted, /./, 0.7), SIDE_SQUAT)).toBe(10);
  });
});

describe('turnedRound', () => {
  test('a turn of the head in a front view is no change of side', () => {
    const { setup, sequence, reps } = createTimedSet('bulgarian-split-squat', {
      cameraAngle: 'front',
    });
    const glance = ({ x }, timeMs) => ({
      x: x + (timeMs < reps[3].startMs - 100 ? 0.015 : -0.015),
    });
    expect(countReps(editKeypoints(sequence, /nose/, glance), setup)).toBe(5);
  });

  test.each(['bulgarian-split-squat', 'single-arm-row'])(
    '%s keeps the side with more reps',
    (profileId) => {
      const { setup, sequence } = createTimedSet(profileId);
      const otherSide = mirrorSequence(createTimedSet(profileId, { repCount: 4 }).sequence);
      expect(countReps(joinSequences(otherSide, sequence), setup)).toBe(5);
    },
  );
});

describe('outOfRhythm', () => {
  test('the dip of an unrack, some seconds before the set, is no rep', () => {
    expect(countReps(joinSequences(dip, createRest(squats, 5000), squats), SIDE_SQUAT)).toBe(5);
  });

  test('the same dip in the rhythm of the set is a partial rep', () => {
    const reps = findReps(joinSequences(dip, squats), SIDE_SQUAT);
    expect(reps.map((rep) => rep.isPartial)).toEqual([true, false, false, false, false, false]);
  });

  test('a partial rep counts after a pause as long as the one before the last rep', () => {
    const rest = createRest(squats, 4000);
    expect(countReps(joinSequences(squats, rest, oneSquat, rest, dip), SIDE_SQUAT)).toBe(7);
  });

  test('a full rep after a rest of 15 s counts', () => {
    expect(countReps(joinSequences(squats, createRest(squats, 15_000), oneSquat), SIDE_SQUAT)).toBe(
      6,
    );
  });
});

describe('emptyHanded', () => {
  test('lowering the hands to the lap after lat pulldowns is no rep', () => {
    const { setup, sequence } = createTimedSet('lat-pulldown');
    const start = getStartJoints(sequence);
    const release = createMotion(sequence, 3000, (fraction) =>
      createJoints((name) => {
        const drop = /Wrist/.test(name)
          ? (start.leftHip.y - start[name].y) * Math.min(1, fraction * 2)
          : 0;
        return { ...start[name], y: start[name].y + drop };
      }),
    );
    expect(countReps(joinSequences(sequence, release), setup)).toBe(5);
  });

  /** Five half deadlifts, with the lifter staying up after the last, and empty hands from fromMs. */
  function countDeadlifts(cameraAngle, getEmptyFromMs, options = {}) {
    const { setup, sequence, reps } = createTimedSet('half-deadlift', { cameraAngle, ...options });
    const top = trimSequence(sequence, reps[4].turnaroundMs);
    const standing = joinSequences(
      trimSequence(sequence, 0, reps[4].turnaroundMs),
      createRest(top, 3000),
    );
    // Without the bar in front of the thighs, the hands hang under the shoulders.
    const { leftWrist, rightWrist, leftShoulder, rightShoulder } = getStartJoints(top);
    const reach = (leftWrist.x + rightWrist.x - leftShoulder.x - rightShoulder.x) / 2;
    const span = { fromMs: getEmptyFromMs(reps[4]) };
    const emptyHanded = editKeypoints(standing, /Wrist/, ({ x }) => ({ x: x - reach }), span);
    return countReps(emptyHanded, setup);
  }

  test.each(['side', 'oblique'])(
    'standing up after the last half deadlift is no rep (%s)',
    (angle) => {
      expect(countDeadlifts(angle, (rep) => rep.startMs)).toBe(4);
    },
  );

  test('a last half deadlift counts with its hands a little off', () => {
    const { setup, sequence, reps } = createTimedSet('half-deadlift');
    const lifted = trimSequence(sequence, 0, reps[4].turnaroundMs + 100);
    const span = { fromMs: reps[4].startMs };
    expect(
      countReps(
        editKeypoints(lifted, /Wrist/, ({ x }) => ({ x: x - 0.04 }), span),
        setup,
      ),
    ).toBe(5);
  });

  test('a last half deadlift counts when it leans at the top with the bar on the thighs', () => {
    const { setup, sequence, reps } = createTimedSet('half-deadlift');
    const lifted = trimSequence(sequence, 0, reps[4].turnaroundMs + 100);
    const lean = ({ x }) => ({ x: x + 0.06 });
    const leaning = editKeypoints(lifted, /Shoulder/, lean, { fromMs: reps[4].startMs });
    expect(countReps(leaning, setup)).toBe(5);
  });

  test('a last half deadlift that is dropped at the top counts', () => {
    expect(countDeadlifts('side', (rep) => rep.turnaroundMs + 300)).toBe(5);
  });

  test('a last half deadlift that stops short of the lockout counts, wherever its hands are', () => {
    const faults = [{ repIndex: 4, faultIndex: 1 }];
    expect(countDeadlifts('side', (rep) => rep.startMs, { faults })).toBe(5);
  });
});

describe('a recording without a set', () => {
  test('a dip that is too small to be a single rep counts only in a set of three', () => {
    const small = createSquatSequence({
      repCount: 1,
      faults: [{ repIndex: 0, thighAngleDeg: 55 }],
    });
    const counts = [small, joinSequences(small, small, small)].map((dips) =>
      countReps(dips, SIDE_SQUAT),
    );
    expect(counts).toEqual([0, 3]);
  });

  const { turnaroundMs } = createTimedSet('bodyweight-squat', { repCount: 1 }).reps[0];

  test('a crouch whose bottom lies in a gap is no rep', () => {
    const span = { fromMs: turnaroundMs - 300, toMs: turnaroundMs + 2500 };
    const rising = joinSequences(
      trimSequence(oneSquat, 0, turnaroundMs),
      createRest(oneSquat, 4000),
    );
    expect(countReps(hideLifter(rising, span), SIDE_SQUAT)).toBe(0);
  });

  test('ducking under a bar and rising with the hands on it is no rep', () => {
    const reach = ({ y }, timeMs) => ({ y: y + 0.3 * Math.max(0, 1 - timeMs / turnaroundMs) });
    const faults = [{ repIndex: 0, deviation: { depth: 45 } }];
    const { sequence: ducking } = createTimedSet('back-squat', { repCount: 1, faults });
    const gripping = editKeypoints(ducking, /Elbow|Wrist/, reach);
    expect([ducking, gripping].map((movement) => countReps(movement, SIDE_SQUAT))).toEqual([1, 0]);
  });

  test('a single jump of the keypoints and back is no rep', () => {
    const frames = oneSquat.frames
      .filter((_, index) => index % 6 === 0)
      .map(({ t, joints }) => ({ t: t / 6, joints }));
    expect(
      countReps(joinSequences(createRest(squats, 2000), { ...oneSquat, frames }), SIDE_SQUAT),
    ).toBe(0);
  });

  test.each(BASE_PROFILE_IDS)('jitter of 25 px while standing is no %s', (profileId) => {
    const sequence = addJitter(createRest(squats, 15_000), 25);
    expect(countReps(sequence, { profileId, cameraAngle: 'side' })).toBe(0);
  });
});
