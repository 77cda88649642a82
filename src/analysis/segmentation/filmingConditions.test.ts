import * as fc from 'fast-check';

import { clamp } from '@/math/clamp';
import { getFlaggedMetrics } from '@/scripts/evaluate/clip';
import { hideLifter, rollSequence, slowSequence } from '@/scripts/evaluate/sequenceTransforms';
import { createSquatSequence } from '@/test/fixtures/demonstrationSequences';
import {
  createRecommendedSets,
  createTimedSet,
  findReps,
  SIDE_SQUAT,
} from '@/test/fixtures/repSets';
import {
  addJitter,
  createMotion,
  createRest,
  editKeypoints,
  getStartJoints,
  joinSequences,
  trimSequence,
} from '@/test/fixtures/sequenceEdits';
import { analyzeSequence } from '../analyzeSequence';

import { countReps } from './detectReps';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 30, endOnFailure: true };
const { sequence: squats, reps: squatTimes } = createTimedSet('bodyweight-squat');

const SETS = createRecommendedSets();
const anySetIndex = fc.nat(SETS.length - 1);

describe('the filming changes no count', () => {
  test('a gap of 0.3 to 1.5 s anywhere in the middle rep', () => {
    const durations = fc.integer({ min: 300, max: 1500 });
    fc.assert(
      fc.property(anySetIndex, durations, fc.nat(100), (setIndex, durationMs, percent) => {
        const { sequence, setup, reps } = SETS[setIndex];
        const fromMs = reps[2].startMs + ((reps[3].startMs - reps[2].startMs) * percent) / 100;
        expect(countReps(hideLifter(sequence, { fromMs, toMs: fromMs + durationMs }), setup)).toBe(
          5,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each(['turnaroundMs', 'startMs'])('a gap as long as a whole rep, around its %s', (key) => {
    const { setup, sequence, reps } = createTimedSet('push-up', {
      repCount: 7,
      repDurationMs: 1300,
    });
    const span = { fromMs: reps[3][key] - 700, toMs: reps[3][key] + 700 };
    expect(countReps(hideLifter(sequence, span), setup)).toBe(7);
  });

  test.each([5000, 6000])('a gap from half travel to half travel, around %d ms', (centerMs) => {
    const { setup, sequence } = createTimedSet('barbell-bench-press');
    const press = ({ y }, timeMs) => ({ y: y + 0.1 * (1 - Math.cos((Math.PI * timeMs) / 1000)) });
    const presses = editKeypoints(createRest(sequence, 12_000), /Elbow|Wrist/, press);
    const gapped = hideLifter(presses, { fromMs: centerMs - 480, toMs: centerMs + 480 });
    expect(countReps(addJitter(gapped, 2), setup)).toBe(6);
  });

  test('a lifter who is found a little lower after a long absence', () => {
    const absence = createMotion(squats, 3000, () => null);
    const rising = trimSequence(squats, squatTimes[0].turnaroundMs);
    const { leftHip } = getStartJoints(squats);
    const lowY = leftHip.y + 0.35 * (getStartJoints(rising).leftHip.y - leftHip.y);
    const foundMs = rising.frames.find(({ joints }) => joints.leftHip.y < lowY).t;
    expect(
      countReps(joinSequences(squats, absence, trimSequence(squats, foundMs)), SIDE_SQUAT),
    ).toBe(9);
  });

  test('a gap during a rest', () => {
    const rest = hideLifter(createRest(squats, 4000), { fromMs: 1000, toMs: 2500 });
    expect(countReps(joinSequences(squats, rest, squats), SIDE_SQUAT)).toBe(10);
  });

  test('a long absence between two reps', () => {
    const { setup, sequence, reps } = createTimedSet('push-up', {
      repCount: 8,
      repDurationMs: 1300,
    });
    const span = { fromMs: reps[3].startMs, toMs: reps[6].startMs };
    expect(countReps(hideLifter(sequence, span), setup)).toBe(5);
  });

  test.each(SETS)('$profileId with the camera rolled by 20°', ({ sequence, setup }) => {
    const counts = [-20, 20].map((angleDeg) => countReps(rollSequence(sequence, angleDeg), setup));
    expect(counts).toEqual([5, 5]);
  });

  test('a seated cable row from 45° with the camera rolled by 20°', () => {
    const { setup, sequence } = createTimedSet('seated-cable-row', { cameraAngle: 'oblique' });
    const counts = [-20, 20].map((angleDeg) => countReps(rollSequence(sequence, angleDeg), setup));
    expect(counts).toEqual([5, 5]);
  });

  test('a rolled camera leaves the travel of a shallow squat as it is', () => {
    const shallow = createSquatSequence({ faults: [{ repIndex: 2, thighAngleDeg: 50 }] });
    const [level, rolled] = [0, -15].map(
      (angleDeg) => findReps(rollSequence(shallow, angleDeg), SIDE_SQUAT)[2].amplitude,
    );
    expect(rolled).toBeCloseTo(level, 0);
  });

  test.each(SETS)('$profileId in slow motion', ({ sequence, setup }) => {
    expect(countReps(slowSequence(sequence, 4), setup)).toBe(5);
  });

  test('wrists that jitter by 20 px add no bench press', () => {
    const { setup, sequence } = createTimedSet('barbell-bench-press');
    expect(countReps(addJitter(sequence, 20, /Wrist/), setup)).toBe(5);
  });

  test('a few slips in a set that is otherwise tracked on every second frame', () => {
    const { setup, sequence } = createTimedSet('biceps-curl', { framesPerSecond: 15 });
    // The tracker runs the model on consecutive frames only where a pose is unsteady.
    const frames = sequence.frames.map((frame, index) =>
      index % 2 === 1 && index % 50 !== 1
        ? { ...frame, joints: sequence.frames[index - 1].joints }
        : frame,
    );
    const slip = ({ y }, timeMs) => {
      const index = frames.findIndex(({ t }) => t === timeMs) % 50;
      return { y: y + (index === 0 ? 0.06 : index === 1 ? -0.06 : 0) };
    };
    expect(countReps(editKeypoints({ ...sequence, frames }, /Wrist/, slip), setup)).toBe(5);
  });

  test('shoulders that the model loses at the top of each pull-up add no rep', () => {
    const { setup, sequence, reps } = createTimedSet('pull-up', { repDurationMs: 6000 });
    const getShoulderY = (timeMs) => getStartJoints(trimSequence(sequence, timeMs)).leftShoulder.y;
    const travel = getShoulderY(0) - getShoulderY(reps[0].turnaroundMs);
    const lose = ({ y }) => ({ y: y + 0.5 * travel, confidence: 0.3 });
    const lost = reps.reduce(
      (edited, { turnaroundMs }) =>
        editKeypoints(edited, /Shoulder/, lose, {
          fromMs: turnaroundMs - 150,
          toMs: turnaroundMs + 150,
        }),
      sequence,
    );
    expect(countReps(lost, setup)).toBe(5);
  });
});

describe('a rep with a gap', () => {
  const { turnaroundMs } = squatTimes[2];
  const gapped = hideLifter(squats, { fromMs: turnaroundMs - 550, toMs: turnaroundMs + 550 });

  test('has no turnaround to read when the gap covers it', () => {
    const missing = findReps(gapped, SIDE_SQUAT).map((rep) => rep.isTurnaroundMissing);
    expect(missing).toEqual([false, false, true, false, false]);
  });

  test('is not flagged as shallow', () => {
    expect(getFlaggedMetrics(analyzeSequence(gapped, SIDE_SQUAT))).toEqual([]);
  });
});

test('a camera that tilts during lunges does not change their travel', () => {
  const { setup, sequence, reps } = createTimedSet('lunge');
  const { startMs, turnaroundMs } = reps[2];
  const tilt = ({ y }, timeMs) => ({
    y: y - 0.08 * clamp((timeMs - startMs) / (turnaroundMs - startMs), 0, 1),
  });
  const [first, , third] = findReps(editKeypoints(sequence, /./, tilt), setup);
  expect(third.amplitude / first.amplitude).toBeCloseTo(1, 1);
});
