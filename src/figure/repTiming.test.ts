import * as fc from 'fast-check';

import { getLiftingTimeMs, getRepMoment, getRepTiming } from './repTiming';

test('a tempo of -50% halves the lowering time', () => {
  const clean = getRepTiming('eccentric', 3000, 0);

  expect(getRepTiming('eccentric', 3000, -50).outboundMs).toBeCloseTo(clean.outboundMs / 2);
});

test('tempo leaves the lifting time unchanged', () => {
  const clean = getRepTiming('concentric', 3000, 0);

  expect(getRepTiming('concentric', 3000, -50).outboundMs).toBe(clean.outboundMs);
});

test('a slower rep is back at its start within its duration', () => {
  const timing = getRepTiming('eccentric', 3000, 100);

  expect(getRepMoment(timing, timing.durationMs).progress).toBe(0);
});

test('getLiftingTimeMs inverts getRepMoment', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('eccentric', 'concentric'),
      fc.double({ min: 0, max: 1, noNaN: true }),
      (firstPhase, progress) => {
        const timing = getRepTiming(firstPhase, 3000, 0);

        expect(getRepMoment(timing, getLiftingTimeMs(timing, progress))).toEqual({
          progress: expect.closeTo(progress, 3),
          isLifting: true,
        });
      },
    ),
    { seed: 1 },
  );
});
