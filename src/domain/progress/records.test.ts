import * as fc from 'fast-check';

import { createLift, createSessionSets, toKg, toLb } from '@/test/fixtures/loggedSets';
import { convertWeight } from '../weight';
import { findHeadlineRecord, replayRecords, summarizeRecords } from './records';
import { computeVolume, measureEffort } from './strength';

/** Returns the kinds of record that the last set of sessions beats. */
function listLastKinds(sessions, loggingMode = 'weightReps') {
  const sets = createSessionSets(sessions);
  const entry = replayRecords(sets, loggingMode).find(({ id }) => id === sets.at(-1).id);
  return entry?.marks.map(({ kind }) => kind) ?? [];
}

const liftArbitrary = fc
  .tuple(fc.integer({ min: 8, max: 60 }), fc.integer({ min: 1, max: 15 }))
  .map(([stepCount, repCount]) => createLift(stepCount * 2.5, repCount));
const setsArbitrary = fc
  .array(fc.array(liftArbitrary, { minLength: 1, maxLength: 4 }), { minLength: 1, maxLength: 8 })
  .map(createSessionSets);

describe('a record', () => {
  test('is never set in the first session', () => {
    expect(listLastKinds([[createLift(60, 5), createLift(80, 5)]])).toEqual([]);
  });

  test('is set in every kind by a heavier set of the same reps', () => {
    expect(listLastKinds([[createLift(100, 5)], [createLift(102.5, 5)]])).toEqual([
      'weight',
      'estimatedMax',
      'repWeight',
      'volume',
    ]);
  });

  test('is not set by an equal set', () => {
    expect(listLastKinds([[createLift(100, 5)], [createLift(100, 5)]])).toEqual([]);
  });

  test('is set for a rep count by a set that is lighter than the heaviest', () => {
    const firstSets = [createLift(120, 3), createLift(60, 20), createLift(80, 8)];
    expect(listLastKinds([firstSets, [createLift(85, 8)]])).toEqual(['repWeight']);
  });

  test('is not set by a warm-up', () => {
    const warmUp = { ...createLift(120, 5), type: 'warmUp' };
    expect(listLastKinds([[createLift(100, 5)], [warmUp]])).toEqual([]);
  });

  test('is set by less assistance', () => {
    expect(listLastKinds([[createLift(30, 8)], [createLift(25, 8)]], 'assisted')).toContain(
      'weight',
    );
  });

  test('is not set by more assistance', () => {
    expect(listLastKinds([[createLift(30, 8)], [createLift(35, 8)]], 'assisted')).toEqual([]);
  });

  test('is not set by 0 kg after bodyweight', () => {
    expect(listLastKinds([[{ repCount: 8 }], [createLift(0, 8)]], 'bodyweight')).toEqual([]);
  });

  test.each([
    ['bodyweight', 'repCount', 'reps'],
    ['time', 'durationSec', 'duration'],
    ['distance', 'distanceM', 'distance'],
  ])('of a %s exercise is set by a higher %s', (loggingMode, field, kind) => {
    expect(listLastKinds([[{ [field]: 10 }], [{ [field]: 11 }]], loggingMode)).toEqual([kind]);
  });

  test('is never set by the same weight as shown in the other unit', () => {
    const property = fc.property(
      fc.integer({ min: 1, max: 2000 }),
      fc.integer({ min: 1, max: 15 }),
      fc.boolean(),
      (stepCount, repCount, isKg) => {
        const weight = (isKg ? toKg : toLb)(stepCount / 4);
        const unit = isKg ? 'lb' : 'kg';
        const shownWeight = { value: convertWeight(weight, unit), unit };
        const sessions = [[{ weight, repCount }], [{ weight: shownWeight, repCount }]];
        expect(listLastKinds(sessions)).toEqual([]);
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

test('the standing entries hold the maximum of each kind', () => {
  const property = fc.property(setsArbitrary, (sets) => {
    const standing = replayRecords(sets, 'weightReps').filter(({ isStanding }) => isStanding);
    const { bests } = summarizeRecords(standing, 'weightReps');
    for (const kind of ['weight', 'estimatedMax', 'volume']) {
      const measure = (set) => (set && measureEffort(kind, set, 'weightReps', 'kg')) ?? 0;
      expect(measure(bests[kind])).toBe(Math.max(...sets.map(measure)));
    }
  });
  fc.assert(property, { seed: 2 });
});

test('repBests has, for every set, an entry with at least its weight and reps', () => {
  const property = fc.property(setsArbitrary, (sets) => {
    const { repBests } = summarizeRecords(replayRecords(sets, 'weightReps'), 'weightReps');
    const isMatched = (set) =>
      repBests.some(
        (best) => best.repCount >= set.repCount && best.weight.value >= set.weight.value,
      );
    expect(sets.every(isMatched)).toBe(true);
  });
  fc.assert(property, { seed: 3 });
});

test('continuing from the standing entries gives the entries of a full replay', () => {
  const property = fc.property(setsArbitrary, fc.nat(20), (sets, splitIndex) => {
    const earlier = replayRecords(sets.slice(0, splitIndex), 'weightReps');
    const standing = earlier.filter(({ isStanding }) => isStanding);
    const continued = replayRecords(sets.slice(splitIndex), 'weightReps', standing);
    const entries = [...earlier.filter(({ isStanding }) => !isStanding), ...continued];
    expect(entries.sort((first, second) => first.performedAtMs - second.performedAtMs)).toEqual(
      replayRecords(sets, 'weightReps'),
    );
  });
  fc.assert(property, { seed: 4 });
});

test('findHeadlineRecord compares the last record of a session with the one before that session', () => {
  const sets = createSessionSets([
    [createLift(100, 5)],
    [createLift(102.5, 5), createLift(105, 5)],
  ]);
  expect(
    findHeadlineRecord(replayRecords(sets, 'weightReps').slice(1), 'weightReps'),
  ).toMatchObject({
    setId: 'day1set1',
    mark: { kind: 'weight', previous: { weight: toKg(100) } },
  });
});

test.each([
  [102.5, 1, 102.5],
  [110, 5, 128],
  [60, 12, 84],
  [60, 13, null],
])('the estimated 1RM of %d kg × %d is %s', (weightKg, repCount, expected) => {
  const [set] = createSessionSets([[createLift(weightKg, repCount)]]);
  expect(measureEffort('estimatedMax', set, 'weightReps', 'kg')).toBe(expected);
});

test('computeVolume converts the weight without rounding it', () => {
  expect(computeVolume(createLift(100, 100), 'weightReps', 'lb')).toBeCloseTo(22046.2, 1);
});

test('computeVolume does not count assistance', () => {
  expect(computeVolume(createLift(30, 8), 'assisted', 'kg')).toBe(0);
});
