import * as fc from 'fast-check';

import { createExercisePlan } from './session';
import { groupSupersets, linkWithNext, normalizeSupersets, unlinkSuperset } from './supersets';

const PLANS = [...'abcde'].map(createExercisePlan);

const formatGroups = (plans) =>
  groupSupersets(plans)
    .map((group) => group.map(({ exerciseId }) => exerciseId).join(''))
    .join(' ');

test('linkWithNext extends a superset by the next exercise', () => {
  expect(formatGroups(linkWithNext(linkWithNext(PLANS, 'b'), 'c'))).toBe('a bcd e');
});

test('linkWithNext leaves the last exercise alone', () => {
  expect(linkWithNext(PLANS, 'e')).toEqual(PLANS);
});

test('unlinkSuperset leaves an adjacent superset linked', () => {
  expect(formatGroups(unlinkSuperset(linkWithNext(linkWithNext(PLANS, 'a'), 'c'), 'b'))).toBe(
    'a b cd e',
  );
});

test('after any reorder, each supersetId belongs to one run of two or more exercises', () => {
  const property = fc.property(
    fc.subarray([...'abcde']),
    fc.shuffledSubarray([0, 1, 2, 3, 4]),
    (linkedIds, indices) => {
      const linked = linkedIds.reduce((plans, id) => linkWithNext(plans, id), PLANS);
      const groups = groupSupersets(normalizeSupersets(indices.map((index) => linked[index])));
      const supersets = groups.filter(([{ supersetId }]) => supersetId !== null);
      expect(supersets.every((group) => group.length > 1)).toBe(true);
      expect(new Set(supersets.map(([{ supersetId }]) => supersetId)).size).toBe(supersets.length);
    },
  );
  fc.assert(property, { seed: 1 });
});
