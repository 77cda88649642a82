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

test('findNextRep returns the first rep before the set begins', () => {
  expect(findNextRep(REPS, 0)?.index).toBe(0);
});

test('findNextRep skips a rep that starts within SEEK_TOLERANCE_MS', () => {
  expect(findNextRep(REPS, 4990)?.index).toBe(2);
});

test('findPreviousRep returns the current rep after RESTART_WINDOW_MS', () => {
  expect(findPreviousRep(REPS, 6500)?.index).toBe(1);
});

test('findPreviousRep returns the preceding rep at the start of a rep', () => {
  expect(findPreviousRep(REPS, 5000)?.index).toBe(0);
});

test('toTimelineFraction is the inverse of toTimeMs', () => {
  const segments = listSegments(REPS, 20_000);
  fc.assert(
    fc.property(fc.double({ min: 0, max: 1, noNaN: true }), (fraction) => {
      expect(toTimelineFraction(segments, toTimeMs(segments, fraction))).toBeCloseTo(fraction);
    }),
    { seed: 1 },
  );
});
