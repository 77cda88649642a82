import * as fc from 'fast-check';

import {
  findNextRep,
  findPreviousRep,
  listSegments,
  toTimelineFraction,
  toTimeMs,
} from './videoTimeline';

const REPS = [2000, 5000, 11_000].map((startMs, index) => ({
  index,
  startMs,
  bottomMs: startMs + 1000,
  endMs: startMs + 2500,
  score: 0,
}));

test('the next rep before the set begins is the first', () => {
  expect(findNextRep(REPS, 0)?.index).toBe(0);
});

test('the next rep after a seek that fell just short of a start is the one after it', () => {
  expect(findNextRep(REPS, 4990)?.index).toBe(2);
});

test('the previous rep in the middle of a rep is its own start', () => {
  expect(findPreviousRep(REPS, 6500)?.index).toBe(1);
});

test('the previous rep at the start of a rep is the one before', () => {
  expect(findPreviousRep(REPS, 5000)?.index).toBe(0);
});

test('a position on the timeline maps to a time and back', () => {
  const segments = listSegments(REPS, 20_000);
  fc.assert(
    fc.property(fc.double({ min: 0, max: 1, noNaN: true }), (fraction) => {
      expect(toTimelineFraction(segments, toTimeMs(segments, fraction))).toBeCloseTo(fraction);
    }),
    { seed: 1 },
  );
});
