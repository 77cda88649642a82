import * as fc from 'fast-check';

import { createSessionSets } from '@/test/fixtures/loggedSets';
import { toLocalDate } from '../localDate';
import { createSession, getSessionDurationMs } from './session';
import { rescheduleWorkout, settleWorkout } from './workout';
import { compareSetTimes } from './workoutSet';

const START_MS = new Date(2027, 0, 10, 22).getTime();
const MINUTE_MS = 60_000;

/** Yields an ended workout whose sets lie up to 170 minutes apart. */
const workoutArbitrary = fc
  .array(fc.integer({ min: 1, max: 170 }), { minLength: 1, maxLength: 8 })
  .map((gapMinutes) => {
    let performedAtMs = START_MS;
    const sets = createSessionSets([
      gapMinutes.map((gap) => ({ performedAtMs: (performedAtMs += gap * MINUTE_MS) })),
    ]);
    const session = { ...createSession('day0', START_MS), endedAtMs: performedAtMs };
    return settleWorkout({ session, sets }, []);
  });

test('after any deletion, a session has the date of its first set and lies within 30 minutes of its sets', () => {
  const property = fc.property(workoutArbitrary, fc.nat(), (workout, index) => {
    const remainingSets = workout.sets.toSpliced(index % workout.sets.length, 1);
    fc.pre(remainingSets.length > 0);
    const { session, sets } = settleWorkout({ ...workout, sets: remainingSets }, workout.sets);
    const marginsMs = [
      sets[0].performedAtMs - session.startedAtMs,
      session.endedAtMs - sets.at(-1).performedAtMs,
    ];
    expect(session.localDate).toBe(toLocalDate(sets[0].performedAtMs));
    expect(marginsMs.every((marginMs) => marginMs >= 0 && marginMs <= 30 * MINUTE_MS)).toBe(true);
  });
  fc.assert(property, { seed: 1 });
});

describe('rescheduleWorkout', () => {
  const scheduleArbitrary = fc.record({
    startedAtMs: fc.integer({ min: -9000, max: 9000 }).map((count) => START_MS + count * MINUTE_MS),
    durationMs: fc.nat(720).map((count) => count * MINUTE_MS),
  });

  test('keeps the order of the sets', () => {
    const property = fc.property(workoutArbitrary, scheduleArbitrary, (workout, schedule) => {
      const { sets } = rescheduleWorkout(workout, schedule);
      expect(sets.toSorted(compareSetTimes).map(({ id }) => id)).toEqual(
        workout.sets.map(({ id }) => id),
      );
    });
    fc.assert(property, { seed: 2 });
  });

  test('gives the duration to the second', () => {
    const property = fc.property(workoutArbitrary, scheduleArbitrary, (workout, schedule) => {
      const { session } = rescheduleWorkout(workout, schedule);
      expect(getSessionDurationMs(session)).toBeCloseTo(schedule.durationMs, -3);
    });
    fc.assert(property, { seed: 3 });
  });
});
