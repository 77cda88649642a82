import * as fc from 'fast-check';

import { BUILT_IN_EXERCISES, findBuiltInExercise } from './builtInExercises';
import { createSearchIndex, searchExercises } from './searchExercises';

const INDEX = createSearchIndex(BUILT_IN_EXERCISES);

function searchIds(query, recentIds) {
  return searchExercises(INDEX, query, recentIds).map(({ id }) => id);
}

test.each([
  ['RDL', 'romanian-deadlift'],
  ['ohp', 'overhead-press'],
  ['db bench', 'dumbbell-bench-press'],
  ['bb row', 'barbell-row'],
  ['kb swing', 'kettlebell-swing'],
  ['sumo dl', 'sumo-deadlift'],
])('the abbreviation %s finds %s first', (query, exerciseId) => {
  expect(searchIds(query)[0]).toBe(exerciseId);
});

test.each([
  ['transposed', 'sqaut', 'back-squat'],
  ['missing', 'romanan', 'romanian-deadlift'],
  ['extra', 'plannk', 'plank'],
  ['wrong', 'leg extention', 'leg-extension'],
  ['transposed, in an unfinished word', 'bulagr', 'bulgarian-split-squat'],
])('a letter that is %s is forgiven', (_, query, exerciseId) => {
  expect(searchIds(query)[0]).toBe(exerciseId);
});

test('a correctly spelled word finds no similar word', () => {
  expect(searchIds('hack')).toEqual(['hack-squat']);
});

test('words match in any order', () => {
  expect(searchIds('curl hammer cable')).toEqual(['cable-hammer-curl']);
});

test('the area and the equipment are searched', () => {
  expect(searchIds('glutes kettlebell')).toEqual(['kettlebell-swing']);
});

test('a recent exercise precedes others that match equally well', () => {
  expect(searchIds('curl', ['spider-curl'])[0]).toBe('spider-curl');
});

test('a custom exercise is found in any script', () => {
  const exercise = { ...findBuiltInExercise('plank'), id: 'custom', name: 'Жим лёжа' };
  expect(searchExercises(createSearchIndex([exercise]), 'жим леж')).toEqual([exercise]);
});

test('every exercise is first for its own name', () => {
  const missed = BUILT_IN_EXERCISES.filter(({ id, name }) => searchIds(name)[0] !== id);
  expect(missed).toEqual([]);
});

test('an exercise stays in the results at every keystroke of its name', () => {
  fc.assert(
    fc.property(fc.constantFrom(...BUILT_IN_EXERCISES), fc.nat(), ({ id, name }, offset) => {
      expect(searchIds(name.slice(0, 1 + (offset % name.length)))).toContain(id);
    }),
    { seed: 1, numRuns: 500 },
  );
});
