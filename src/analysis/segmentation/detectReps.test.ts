import { PROFILE_IDS } from '@/exercises/identifiers';
import { getFlaggedMetrics } from '@/scripts/evaluate/clip';
import {
  createJoints,
  mapJoints,
  mirrorSequence,
  resampleSequence,
} from '@/scripts/evaluate/sequenceTransforms';
import {
  createExerciseSequence,
  createSquatSequence,
} from '@/test/fixtures/demonstrationSequences';
import { getMetricResult } from '@/test/fixtures/reportMetrics';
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
import { analyzeSequence } from '../analyzeSequence';
import { countReps } from './detectReps';

const SIDE_SQUAT = { profileId: 'bodyweight-squat', cameraAngle: 'side' };
const squats = createSquatSequence();

/** Five reps from the side, with the times of each. */
function createSet(profileId) {
  const setup = { profileId, cameraAngle: 'side' };
  const sequence = createExerciseSequence(setup);
  return { setup, sequence, reps: analyzeSequence(sequence, setup).reps };
}

describe('what is not a rep', () => {
  test('walking in and out changes neither the count nor a metric', () => {
    const walked = joinSequences(
      createWalk(squats, 'fromPhone'),
      squats,
      createWalk(squats, 'toPhone'),
    );
    const report = analyzeSequence(walked, SIDE_SQUAT);
    expect(report.reps).toHaveLength(5);
    expect(getFlaggedMetrics(report)).toEqual([]);
  });

  test.each(PROFILE_IDS)('walking to the phone and back is no %s', (profileId) => {
    const walks = ['fromPhone', 'toPhone', 'fromPhone', 'toPhone'].map((direction) =>
      createWalk(squats, direction),
    );
    expect(countReps(joinSequences(...walks), { profileId, cameraAngle: 'side' })).toBe(0);
  });

  test('a crouch at the phone', () => {
    const crouch = mapJoints(createSquatSequence({ repCount: 1 }), (joints) =>
      zoomJoints(joints, 2.5),
    );
    const sequence = joinSequences(crouch, createWalk(squats, 'fromPhone'), squats);
    expect(countReps(sequence, SIDE_SQUAT)).toBe(5);
  });

  test('a single dip that is so small that it would only count in a set of three', () => {
    const dip = createSquatSequence({ repCount: 1, faults: [{ repIndex: 0, thighAngleDeg: 55 }] });
    const counts = [dip, joinSequences(dip, dip, dip)].map((dips) => countReps(dips, SIDE_SQUAT));
    expect(counts).toEqual([0, 3]);
  });

  test.each(PROFILE_IDS)('jitter of 25 px while standing is no %s', (profileId) => {
    const sequence = addJitter(createRest(squats, 15_000), 25);
    expect(countReps(sequence, { profileId, cameraAngle: 'side' })).toBe(0);
  });

  test('a bystander whom the tracker follows during a pause', () => {
    const bystander = editKeypoints(createSquatSequence({ repCount: 1 }), /./, ({ x }) => ({
      x: x - 0.5,
    }));
    const rest = createRest(squats, 2000);
    expect(countReps(joinSequences(squats, rest, bystander, rest, squats), SIDE_SQUAT)).toBe(10);
  });

  test('the dip of an unrack, some seconds before the set', () => {
    const unrack = createSquatSequence({
      repCount: 1,
      faults: [{ repIndex: 0, thighAngleDeg: 50 }],
    });
    expect(countReps(joinSequences(unrack, createRest(squats, 5000), squats), SIDE_SQUAT)).toBe(5);
  });

  test('a camera that bobs while the lifter stands', () => {
    const bob = ({ y }, timeMs) => ({ y: y + 0.08 * Math.sin(timeMs / 400) });
    expect(countReps(editKeypoints(createRest(squats, 10_000), /./, bob), SIDE_SQUAT)).toBe(0);
  });

  test('lowering the hands to the lap after lat pulldowns', () => {
    const { setup, sequence } = createSet('lat-pulldown');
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

  test('stepping up to the dip bars and down from them', () => {
    const { setup, sequence, reps } = createSet('dips');
    const report = analyzeSequence(
      trimSequence(sequence, reps[0].bottomMs, reps[4].bottomMs),
      setup,
    );
    expect(report.reps).toHaveLength(3);
    expect(report.unfinishedAttemptMs).toBeNull();
  });
});

describe('the ends of a set', () => {
  test('a squat that never comes up is reported as unfinished', () => {
    const { sequence, reps } = createSet('bodyweight-squat');
    const report = analyzeSequence(trimSequence(sequence, 0, reps[4].bottomMs + 100), SIDE_SQUAT);
    expect(report.reps).toHaveLength(4);
    expect(report.unfinishedAttemptMs).toBe(reps[4].startMs);
  });

  test('deadlifts that start and end standing count each lockout', () => {
    const { setup, sequence, reps } = createSet('half-deadlift');
    expect(countReps(trimSequence(sequence, reps[0].bottomMs, reps[4].bottomMs + 100), setup)).toBe(
      4,
    );
  });

  test.each([
    { startName: 'standing', startKey: 'bottomMs' },
    { startName: 'from the pins', startKey: 'startMs' },
  ])(
    'deadlifts that start $startName and stop short of a fifth lockout are four',
    ({ startKey }) => {
      const { setup, sequence, reps } = createSet('half-deadlift');
      const { startMs, bottomMs } = reps[4];
      const cutMs = (startMs + bottomMs) / 2;
      expect(countReps(trimSequence(sequence, reps[0][startKey], cutMs), setup)).toBe(4);
    },
  );

  test('a single deadlift counts at its lockout', () => {
    const { setup, sequence, reps } = createSet('half-deadlift');
    expect(countReps(trimSequence(sequence, 0, reps[0].bottomMs + 100), setup)).toBe(1);
  });

  test('push-ups that start and end on the floor count each press', () => {
    const { setup, sequence, reps } = createSet('push-up');
    expect(countReps(trimSequence(sequence, reps[0].bottomMs, reps[4].bottomMs), setup)).toBe(4);
  });

  test('a press whose start was not filmed is not flagged as a half rep', () => {
    const { setup, sequence, reps } = createSet('seated-dumbbell-shoulder-press');
    const { startMs, bottomMs } = reps[0];
    const report = analyzeSequence(
      trimSequence(sequence, startMs + 0.3 * (bottomMs - startMs)),
      setup,
    );
    expect(report.reps).toHaveLength(5);
    expect(getFlaggedMetrics(report)).toEqual([]);
  });
});

describe('within a set', () => {
  const { reps } = createSet('bodyweight-squat');

  test.each(['bulgarian-split-squat', 'single-arm-row'])(
    '%s keeps one side when the lifter turns round',
    (profileId) => {
      const { setup, sequence } = createSet(profileId);
      const otherSide = mirrorSequence(createExerciseSequence({ ...setup, repCount: 4 }));
      const report = analyzeSequence(joinSequences(sequence, otherSide), setup);
      expect(report.reps).toHaveLength(5);
      expect(getFlaggedMetrics(report)).toEqual([]);
    },
  );

  test('a 15 s rest between reps loses none', () => {
    expect(countReps(joinSequences(squats, createRest(squats, 15_000), squats), SIDE_SQUAT)).toBe(
      10,
    );
  });

  test('a pause at the bottom is not timed as lowering', () => {
    const { bottomMs } = reps[2];
    const rest = trimSequence(squats, bottomMs + 1);
    const paused = joinSequences(trimSequence(squats, 0, bottomMs), createRest(rest, 3000), rest);
    expect(getMetricResult(analyzeSequence(paused, SIDE_SQUAT), 'tempo').state).toBe('ok');
  });

  test('a lift that stalls and sinks a little is one rep', () => {
    const { bottomMs, endMs } = reps[2];
    const stallMs = bottomMs + 0.45 * (endMs - bottomMs);
    const rising = trimSequence(squats, bottomMs, stallMs);
    const sinking = createMotion(squats, 800, (fraction) => {
      const index = Math.round((rising.frames.length - 1) * (1 - fraction));
      return rising.frames[index].joints;
    });
    const stalled = joinSequences(
      trimSequence(squats, 0, stallMs),
      sinking,
      trimSequence(squats, bottomMs),
    );
    expect(countReps(stalled, SIDE_SQUAT)).toBe(5);
  });

  test('a rep whose bottom was not tracked is counted and not flagged as shallow', () => {
    const gapped = mapJoints(squats, (joints, timeMs) =>
      Math.abs(timeMs - reps[2].bottomMs) < 550 ? null : joints,
    );
    const report = analyzeSequence(gapped, SIDE_SQUAT);
    expect(report.reps).toHaveLength(5);
    expect(getFlaggedMetrics(report)).toEqual([]);
  });

  test('feet that are out of frame and follow the hips lose no squat', () => {
    const dragged = mapJoints(squats, (joints) =>
      createJoints((name) =>
        /Ankle|Toe/.test(name)
          ? { ...joints[name], y: joints.leftHip.y + 0.35, confidence: 0 }
          : joints[name],
      ),
    );
    expect(countReps(dragged, SIDE_SQUAT)).toBe(5);
  });

  test('push-ups of 0.8 s each are not smoothed away at 8 fps', () => {
    const setup = { profileId: 'push-up', cameraAngle: 'side' };
    const options = { ...setup, repCount: 20, repDurationMs: 3000, framesPerSecond: 60 };
    const slow = createExerciseSequence(options);
    const slowReps = analyzeSequence(slow, setup).reps;
    const speedFactor = (slowReps[1].bottomMs - slowReps[0].bottomMs) / 800;
    const frames = slow.frames.map(({ t, joints }) => ({ t: t / speedFactor, joints }));
    expect(countReps(resampleSequence({ ...slow, frames }, 8), setup)).toBe(20);
  });

  test('hands that the model briefly misplaces between two pulldowns add no rep', () => {
    const { setup, sequence } = createSet('lat-pulldown');
    const { leftWrist, leftShoulder } = getStartJoints(sequence);
    const drop = ({ y }, timeMs) => ({
      y: y + 0.55 * (leftShoulder.y - leftWrist.y) * Math.sin((Math.PI * (timeMs - 1000)) / 700),
    });
    const span = { fromMs: 1000, toMs: 1700 };
    const rest = editKeypoints(createRest(sequence, 2700), /Wrist/, drop, span);
    expect(countReps(joinSequences(sequence, rest, sequence), setup)).toBe(10);
  });

  test('wrists that jitter by 20 px add no bench press', () => {
    const { setup, sequence } = createSet('barbell-bench-press');
    expect(countReps(addJitter(sequence, 20, /Wrist/), setup)).toBe(5);
  });
});
