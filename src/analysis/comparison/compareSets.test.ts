import { mirrorSequence } from '@/scripts/evaluate/sequenceTransforms';
import {
  createExerciseSequence,
  createSquatSequence,
} from '@/test/fixtures/demonstrationSequences';
import { compareSets, findBestReference, isSamePosition } from './compareSets';
import { summarizeSet } from './setSummary';

/** `fault` is in every rep, unless repIndices is given. */
function summarizeSquats({ cameraAngle = 'side', repCount = 3, repIndices, ...fault } = {}) {
  const setup = { profileId: 'bodyweight-squat', cameraAngle };
  const faults = (repIndices ?? [0, 1, 2]).map((repIndex) => ({ repIndex, ...fault }));
  return summarizeSet(
    createSquatSequence({ ...setup, repCount, faults, framesPerSecond: 15 }),
    setup,
  );
}

function getFlags(comparison) {
  return comparison.metrics.filter(({ state }) => state === 'flagged');
}

const upright = summarizeSquats();
const leaning = summarizeSquats({ trunkLeanDeg: 12 });

describe('compareSets', () => {
  test('flags a lean that every rep shares, with both medians', () => {
    const [flag, ...others] = getFlags(compareSets(upright, leaning));
    expect([flag.metric, flag.value - flag.referenceValue, others]).toEqual(['trunk', 12, []]);
  });

  test('flags nothing in the better of two sets', () => {
    expect(getFlags(compareSets(leaning, upright))).toEqual([]);
  });

  test('flags nothing for a lean in one rep', () => {
    const current = summarizeSquats({ trunkLeanDeg: 20, repIndices: [2] });
    expect(getFlags(compareSets(upright, current))).toEqual([]);
  });

  test('applies the femur allowance', () => {
    expect(getFlags(compareSets(upright, leaning, 1.3))).toEqual([]);
  });

  test.each([
    ['kneePath', { kneeNarrowingPercent: 15 }],
    ['symmetry', { shoulderTiltDeg: 12 }],
  ])('flags %s from the front', (metric, fault) => {
    const [reference, current] = [{}, fault].map((options) =>
      summarizeSquats({ cameraAngle: 'front', ...options }),
    );
    expect(getFlags(compareSets(reference, current))).toMatchObject([{ metric }]);
  });

  test('gives values but no flag from another position', () => {
    const moved = { ...leaning, position: { ...leaning.position, hipX: 2 } };
    const comparison = compareSets(upright, moved);
    expect(comparison.isSamePosition).toBe(false);
    expect(comparison.metrics.map(({ state }) => state)).toEqual(['ok', 'ok', 'ok', 'ok']);
  });

  test('reads summaries that were stored as JSON', () => {
    const [reference, current] = JSON.parse(JSON.stringify([upright, leaning]));
    expect(compareSets(reference, current)).toEqual(compareSets(upright, leaning));
  });
});

describe('isSamePosition', () => {
  const position = { ...upright.position, hipX: 0, trunkLength: 0.2, yawDeg: 60 };

  test.each([
    [{ yawDeg: 80 }, true],
    [{ yawDeg: 81 }, false],
    [{ trunkLength: 0.249 }, true],
    [{ trunkLength: 0.251 }, false],
    [{ hipX: 0.19 }, true],
    [{ hipX: 0.21 }, false],
    [{ cameraAngle: 'oblique' }, false],
    [{ profileId: 'back-squat' }, false],
    [{ facingSign: -position.facingSign }, true],
  ])('with %j is %p', (change, expected) => {
    expect(isSamePosition(position, { ...position, ...change })).toBe(expected);
  });

  test('is false for the other leg of a split squat', () => {
    const setup = { profileId: 'bulgarian-split-squat', cameraAngle: 'side' };
    const sequence = createExerciseSequence({ ...setup, repCount: 1 });
    const { position: first } = summarizeSet(sequence, setup);
    const { facingSign } = summarizeSet(mirrorSequence(sequence), setup).position;
    expect(isSamePosition(first, { ...first, facingSign })).toBe(false);
  });
});

describe('findBestReference', () => {
  test('returns the set whose reps were most alike', () => {
    const uneven = summarizeSquats({ trunkLeanDeg: 20, repIndices: [1] });
    expect(findBestReference([uneven, upright], leaning)).toBe(upright);
  });

  test('ignores a set of two reps', () => {
    expect(
      findBestReference([summarizeSquats({ repCount: 2, repIndices: [] })], leaning),
    ).toBeNull();
  });

  test('ignores a summary of an older analysis', () => {
    expect(findBestReference([{ meanScore: 0, targets: [] }], leaning)).toBeNull();
  });
});
