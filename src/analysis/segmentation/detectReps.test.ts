import * as fc from 'fast-check';

import { lerp } from '@/math/interpolation';
import { getFlaggedMetrics } from '@/scripts/evaluate/clip';
import { cutRepShort } from '@/scripts/evaluate/degradedSets';
import {
  createJoints,
  mapJoints,
  removeSpan,
  resampleSequence,
} from '@/scripts/evaluate/sequenceTransforms';
import { createSquatSequence } from '@/test/fixtures/demonstrationSequences';
import { getMetricResult } from '@/test/fixtures/reportMetrics';
import {
  createRecommendedSets,
  createTimedSet,
  findReps,
  SIDE_SQUAT,
} from '@/test/fixtures/repSets';
import {
  createMotion,
  createRest,
  createWalk,
  editKeypoints,
  getStartJoints,
  joinSequences,
  trimSequence,
} from '@/test/fixtures/sequenceEdits';
import { analyzeSequence } from '../analyzeSequence';

import { countReps } from './detectReps';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 30, endOnFailure: true };
const { sequence: squats, reps: squatTimes } = createTimedSet('bodyweight-squat');

const SETS = createRecommendedSets();

function listPartialIndices(reps) {
  return reps.flatMap((rep, index) => (rep.isPartial ? index : []));
}

function speedUp(sequence, factor) {
  return {
    ...sequence,
    frames: sequence.frames.map(({ t, joints }) => ({ t: t / factor, joints })),
  };
}

/** Rotates the upper body forward about the hips, by angleDeg at the bottom of a squat. */
function foldTrunk(sequence, angleDeg, { startMs, endMs }) {
  const { width, height } = sequence;
  const hipYs = sequence.frames.map(({ joints }) => joints.leftHip.y);
  const [topY, bottomY] = [Math.min(...hipYs), Math.max(...hipYs)];
  return mapJoints(sequence, (joints, timeMs) => {
    if (timeMs < startMs || timeMs > endMs) return joints;
    const hip = joints.leftHip;
    const facing = Math.sign(joints.leftToe.x - joints.leftAnkle.x);
    const angle = (((facing * angleDeg * Math.PI) / 180) * (hip.y - topY)) / (bottomY - topY);
    return createJoints((name) => {
      if (/Hip|Knee|Ankle|Toe/.test(name)) return joints[name];
      const [dx, dy] = [(joints[name].x - hip.x) * width, (joints[name].y - hip.y) * height];
      return {
        ...joints[name],
        x: hip.x + (dx * Math.cos(angle) - dy * Math.sin(angle)) / width,
        y: hip.y + (dx * Math.sin(angle) + dy * Math.cos(angle)) / height,
      };
    });
  });
}

describe('bad form never removes a rep', () => {
  test.each(SETS)(
    '$profileId counts a partial rep in the middle and last',
    ({ sequence, setup }) => {
      for (const repIndex of [2, 4]) {
        for (const travelFraction of [0.5, 0.35]) {
          const reps = findReps(cutRepShort(sequence, setup, repIndex, travelFraction), setup);
          expect([reps.length, listPartialIndices(reps)]).toEqual([5, [repIndex]]);
        }
      }
    },
  );

  test('a rep at 70% of the travel is not partial', () => {
    const reps = findReps(cutRepShort(squats, SIDE_SQUAT, 2, 0.7), SIDE_SQUAT);
    expect([reps.length, listPartialIndices(reps)]).toEqual([5, []]);
  });

  test('a set that fades into partial reps keeps them all', () => {
    const faults = [2, 3, 4, 5].map((repIndex) => ({ repIndex, thighAngleDeg: 48 }));
    const reps = findReps(createSquatSequence({ repCount: 6, faults }), SIDE_SQUAT);
    expect(listPartialIndices(reps)).toEqual([2, 3, 4, 5]);
  });

  test('one deep rep before shallow ones counts', () => {
    const faults = [1, 2, 3, 4].map((repIndex) => ({ repIndex, thighAngleDeg: 40 }));
    expect(countReps(createSquatSequence({ faults }), SIDE_SQUAT)).toBe(5);
  });

  test('a rep that leans up to 70° more counts, wherever it is in the set', () => {
    fc.assert(
      fc.property(fc.integer({ min: 10, max: 70 }), fc.nat(4), (angleDeg, repIndex) => {
        expect(countReps(foldTrunk(squats, angleDeg, squatTimes[repIndex]), SIDE_SQUAT)).toBe(5);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('squats with the trunk level at the bottom all count', () => {
    const folded = foldTrunk(squats, 55, { startMs: 0, endMs: Infinity });
    expect(countReps(folded, SIDE_SQUAT)).toBe(5);
  });

  test('a first rep that follows the walk-in without a pause counts', () => {
    const immediate = trimSequence(squats, squatTimes[0].startMs + 200);
    expect(countReps(joinSequences(createWalk(squats, 'fromPhone'), immediate), SIDE_SQUAT)).toBe(
      5,
    );
  });

  test.each([40, 22])('a press after a lowering of %i percent is a partial rep', (percent) => {
    const { setup, sequence, reps } = createTimedSet('seated-dumbbell-shoulder-press');
    const getWristY = (timeMs) => getStartJoints(trimSequence(sequence, timeMs)).leftWrist.y;
    const limitY = lerp(getWristY(reps[1].turnaroundMs), getWristY(0), percent / 100);
    const lowFrames = trimSequence(
      sequence,
      reps[1].turnaroundMs,
      reps[2].turnaroundMs,
    ).frames.filter(({ joints }) => joints.leftWrist.y > limitY);
    const shortened = removeSpan(sequence, { fromMs: lowFrames[0].t, toMs: lowFrames.at(-1).t });
    const found = findReps(shortened, setup);
    expect([found.length, listPartialIndices(found)]).toEqual([5, [2]]);
  });

  test.each([
    { periodMs: 550, framesPerSecond: 15 },
    { periodMs: 800, framesPerSecond: 8 },
  ])(
    'push-ups of $periodMs ms all count at $framesPerSecond fps',
    ({ periodMs, framesPerSecond }) => {
      const options = { repCount: 16, repDurationMs: 3000, framesPerSecond: 15 };
      const { setup, sequence } = createTimedSet('push-up', options);
      expect(
        countReps(resampleSequence(speedUp(sequence, 3000 / periodMs), framesPerSecond), setup),
      ).toBe(16);
    },
  );
});

describe('the ends of a set', () => {
  test('walking in and out causes no flag', () => {
    const walked = joinSequences(
      createWalk(squats, 'fromPhone'),
      squats,
      createWalk(squats, 'toPhone'),
    );
    expect(getFlaggedMetrics(analyzeSequence(walked, SIDE_SQUAT))).toEqual([]);
  });

  test('a squat that never comes up is reported as unfinished', () => {
    const { startMs, turnaroundMs } = squatTimes[4];
    const report = analyzeSequence(trimSequence(squats, 0, turnaroundMs + 100), SIDE_SQUAT);
    expect(report.reps).toHaveLength(4);
    expect(Math.abs(report.unfinishedAttemptMs - startMs)).toBeLessThan(300);
  });

  test('stepping up to the dip bars and down from them is no attempt', () => {
    const { setup, sequence, reps } = createTimedSet('dips');
    const report = analyzeSequence(
      trimSequence(sequence, reps[0].turnaroundMs, reps[4].turnaroundMs),
      setup,
    );
    expect(report.reps).toHaveLength(3);
    expect(report.unfinishedAttemptMs).toBeNull();
  });

  test('deadlifts that start and end standing count each lockout', () => {
    const { setup, sequence, reps } = createTimedSet('half-deadlift');
    expect(
      countReps(trimSequence(sequence, reps[0].turnaroundMs, reps[4].turnaroundMs + 100), setup),
    ).toBe(4);
  });

  test.each([
    { startName: 'standing', startKey: 'turnaroundMs' },
    { startName: 'from the pins', startKey: 'startMs' },
  ])(
    'deadlifts that start $startName and stop short of a fifth lockout are four',
    ({ startKey }) => {
      const { setup, sequence, reps } = createTimedSet('half-deadlift');
      const cutMs = (reps[4].startMs + reps[4].turnaroundMs) / 2;
      expect(countReps(trimSequence(sequence, reps[0][startKey], cutMs), setup)).toBe(4);
    },
  );

  test('a recording that ends on reused poses in the middle of a lift does not count it', () => {
    const { setup, sequence, reps } = createTimedSet('seated-cable-row');
    const cutMs = reps[4].startMs + 0.7 * (reps[4].turnaroundMs - reps[4].startMs);
    const reused = createRest(trimSequence(sequence, cutMs), 200);
    expect(countReps(joinSequences(trimSequence(sequence, 0, cutMs), reused), setup)).toBe(4);
  });

  test('a last rep counts when the model loses the lifter as the recording ends', () => {
    const lastLift = trimSequence(squats, squatTimes[4].turnaroundMs);
    const topY = getStartJoints(squats).leftHip.y;
    const quarterTravel = (getStartJoints(lastLift).leftHip.y - topY) / 4;
    const lostMs = lastLift.frames.find(({ joints }) => joints.leftHip.y < topY + quarterTravel).t;
    const rising = joinSequences(
      trimSequence(squats, 0, lostMs),
      createRest(trimSequence(squats, lostMs), 200),
    );
    const slip = ({ y }) => ({ y: y + quarterTravel * 0.8, confidence: 0.4 });
    const lost = editKeypoints(createRest(trimSequence(squats, lostMs), 300), /Hip/, slip);
    expect(countReps(joinSequences(rising, lost), SIDE_SQUAT)).toBe(5);
  });

  test('a single deadlift counts at its lockout', () => {
    const { setup, sequence, reps } = createTimedSet('half-deadlift');
    expect(countReps(trimSequence(sequence, 0, reps[0].turnaroundMs + 100), setup)).toBe(1);
  });

  test('push-ups that start and end on the floor count each press', () => {
    const { setup, sequence, reps } = createTimedSet('push-up');
    expect(
      countReps(trimSequence(sequence, reps[0].turnaroundMs, reps[4].turnaroundMs), setup),
    ).toBe(4);
  });
});

describe('within a rep', () => {
  const { turnaroundMs, endMs } = squatTimes[2];

  test('the end is where the lifter stops, and not where they later stand taller', () => {
    const slouch = ({ y }) => ({ y: y + 0.015 });
    const span = { fromMs: squatTimes[4].turnaroundMs, toMs: squatTimes[4].endMs + 2000 };
    const sequence = editKeypoints(
      joinSequences(squats, createRest(squats, 4000), squats),
      /Hip/,
      slouch,
      span,
    );
    const { start, end } = findReps(sequence, SIDE_SQUAT)[4];
    expect(end.timeMs - start.timeMs).toBeLessThan(3000);
  });

  test('keypoints that flutter at the bottom of each rep add none', () => {
    const { setup, sequence, reps } = createTimedSet('back-squat', {
      repDurationMs: 9000,
      repCount: 3,
    });
    const fluttering = reps.reduce((edited, rep) => {
      const span = { fromMs: rep.turnaroundMs - 1500, toMs: rep.turnaroundMs + 1500 };
      return editKeypoints(
        edited,
        /Hip/,
        ({ y }, timeMs) => ({ y: y + 0.025 * Math.sin(timeMs / 70) }),
        span,
      );
    }, sequence);
    expect(countReps(fluttering, setup)).toBe(3);
  });

  test('a pause at the bottom is not timed as lowering', () => {
    const rest = trimSequence(squats, turnaroundMs + 1);
    const paused = joinSequences(
      trimSequence(squats, 0, turnaroundMs),
      createRest(rest, 3000),
      rest,
    );
    expect(getMetricResult(analyzeSequence(paused, SIDE_SQUAT), 'tempo').state).toBe('ok');
  });

  test('a lift that stalls and sinks a little is one rep', () => {
    const stallMs = turnaroundMs + 0.45 * (endMs - turnaroundMs);
    const rising = trimSequence(squats, turnaroundMs, stallMs);
    const sinking = createMotion(squats, 800, (fraction) => {
      const index = Math.round((rising.frames.length - 1) * (1 - fraction));
      return rising.frames[index].joints;
    });
    const stalled = joinSequences(
      trimSequence(squats, 0, stallMs),
      sinking,
      trimSequence(squats, turnaroundMs),
    );
    expect(countReps(stalled, SIDE_SQUAT)).toBe(5);
  });
});
