import {
  appendExercises,
  getTargetRange,
  moveExercise,
  setWarmUpCount,
  setWorkingSetCount,
  shiftTargets,
} from './routineEdits';
import { groupSupersets } from './supersets';

/** Each array of ids is one superset. */
function createPlans(...groups) {
  return groups.reduce((plans, ids) => appendExercises(plans, [ids].flat(), true), []);
}

const listGroups = (plans) =>
  groupSupersets(plans).map((group) => group.map(({ exerciseId }) => exerciseId).join('+'));

const createSet = (repCount, type = 'working') => ({
  type,
  repCount,
  durationSec: null,
  distanceM: null,
});

describe('moveExercise', () => {
  test('keeps a superset whose exercises change order', () => {
    expect(listGroups(moveExercise(createPlans(['a', 'b'], 'c'), 0, 1))).toEqual(['b+a', 'c']);
  });

  test('unlinks an exercise that leaves its superset', () => {
    const plans = createPlans(['a', 'b', 'c'], 'd');
    expect(listGroups(moveExercise(plans, 0, 3))).toEqual(['b+c', 'd', 'a']);
  });

  test('links an exercise that lands inside a superset', () => {
    expect(listGroups(moveExercise(createPlans('a', ['b', 'c']), 0, 1))).toEqual(['b+a+c']);
  });
});

test('an added set copies the last target, as a working set', () => {
  const sets = [createSet(5, 'warmUp'), createSet(8, 'drop')];
  expect(setWorkingSetCount(sets, 2)).toEqual([...sets, createSet(8)]);
});

test('an added warm-up precedes the working sets', () => {
  expect(setWarmUpCount([createSet(8)], 1)).toEqual([createSet(null, 'warmUp'), createSet(8)]);
});

describe('shiftTargets', () => {
  const sets = [createSet(12, 'warmUp'), createSet(8), createSet(6)];

  test('keeps the differences between working sets and leaves warm-ups', () => {
    const repCounts = shiftTargets(sets, 'repCount', 7).map(({ repCount }) => repCount);
    expect(repCounts).toEqual([12, 9, 7]);
  });

  test('removes the targets for null', () => {
    expect(getTargetRange(shiftTargets(sets, 'repCount', null), 'repCount')).toBeNull();
  });
});
