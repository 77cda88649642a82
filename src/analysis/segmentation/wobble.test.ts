import { cutRepShort } from '@/scripts/evaluate/degradedSets';
import { rollSequence, slowSequence } from '@/scripts/evaluate/sequenceTransforms';
import { createTimedSet, SIDE_SQUAT } from '@/test/fixtures/repSets';
import {
  createRest,
  editKeypoints,
  getStartJoints,
  joinSequences,
  trimSequence,
} from '@/test/fixtures/sequenceEdits';
import { countReps } from './detectReps';

const { sequence: squats, reps: squatTimes } = createTimedSet('bodyweight-squat');
const oneSquat = createTimedSet('bodyweight-squat', { repCount: 1 }).sequence;
const squatTravel =
  getStartJoints(trimSequence(squats, squatTimes[0].turnaroundMs)).leftHip.y -
  getStartJoints(squats).leftHip.y;

const createDip = (travelFraction) => cutRepShort(oneSquat, SIDE_SQUAT, 0, travelFraction);
const hideHips = (sequence) => editKeypoints(sequence, /Hip/, () => ({ confidence: 0.4 }));
const countBetweenSets = (movement) =>
  countReps(joinSequences(squats, movement, squats), SIDE_SQUAT);

/** A rest in which only the hip keypoints sink by travelFraction of a squat, and return. */
function createHipSlip(travelFraction) {
  const durationMs = 1500;
  const sink = ({ y }, timeMs) => ({
    y: y + travelFraction * squatTravel * Math.sin((Math.PI * timeMs) / durationMs),
  });
  return editKeypoints(createRest(squats, durationMs), /Hip/, sink);
}

test('a squat of a fifth of the travel is a rep', () => {
  expect(countBetweenSets(createDip(0.22))).toBe(11);
});

test('a dip of a tenth of the travel is no rep', () => {
  expect(countBetweenSets(createDip(0.1))).toBe(10);
});

test('hips that slip by a fifth of the travel, without the body, are no rep', () => {
  expect(countBetweenSets(createHipSlip(0.22))).toBe(10);
});

test('a squat of 40% is a rep with the hips hidden', () => {
  expect(countBetweenSets(hideHips(createDip(0.42)))).toBe(11);
});

test('hidden hips that slip by 40% are no rep', () => {
  expect(countBetweenSets(hideHips(createHipSlip(0.42)))).toBe(10);
});

test('a dip of a fifth is no rep in a set whose reps are hidden', () => {
  const hidden = hideHips(squats);
  expect(countReps(joinSequences(hidden, createDip(0.22), hidden), SIDE_SQUAT)).toBe(10);
});

test('a dip of a fifth is no rep in the rack, a step ahead of the set', () => {
  const rerack = editKeypoints(createDip(0.22), /./, ({ x }) => ({ x: x + 0.2 }));
  expect(countReps(joinSequences(squats, rerack), SIDE_SQUAT)).toBe(5);
});

test('hips that jump for a single frame are no rep in slow motion', () => {
  const span = { fromMs: 480, toMs: 550 };
  const jump = editKeypoints(
    createRest(squats, 1000),
    /Hip/,
    ({ y }) => ({ y: y + 0.3 * squatTravel }),
    span,
  );
  expect(countReps(slowSequence(joinSequences(squats, jump, squats), 4), SIDE_SQUAT)).toBe(10);
});

test('coming back up from the dip after a heaved row is no rep', () => {
  const { setup, sequence } = createTimedSet('single-arm-row', {
    repCount: 3,
    faults: [{ repIndex: 2, faultIndex: 0 }],
  });
  expect(countReps(rollSequence(sequence, -15), setup)).toBe(3);
});

test('a shallow lunge from standing counts after reps in a split stance', () => {
  const { setup, sequence } = createTimedSet('lunge', { repCount: 1 });
  const step = cutRepShort(sequence, setup, 0, 0.42);
  const deepestY = Math.max(...step.frames.map(({ joints }) => joints.leftHip.y));
  const frames = sequence.frames.filter(({ joints }) => joints.leftHip.y >= deepestY);
  const splitRep = { ...sequence, frames };
  const stepInMs = frames[0].t;
  const stance = createRest(splitRep, 700);
  const set = joinSequences(
    trimSequence(sequence, 0, stepInMs),
    stance,
    splitRep,
    stance,
    splitRep,
    stance,
    splitRep,
    stance,
    trimSequence(sequence, frames.at(-1).t),
  );
  expect(countReps(joinSequences(set, trimSequence(step, 800)), setup)).toBe(4);
});
