import { getFlaggedMetrics } from '@/scripts/evaluate/clip';
import { cutRepShort } from '@/scripts/evaluate/degradedSets';
import { doubleDuration, hideLifter, rollSequence } from '@/scripts/evaluate/sequenceTransforms';
import {
  createExerciseSequence,
  createSquatSequence,
} from '@/test/fixtures/demonstrationSequences';
import { createOppositeKneeSquats, findRepSpans, shiftInSquat } from '@/test/fixtures/repEdits';
import { getMetricResult } from '@/test/fixtures/reportMetrics';
import { editKeypoints } from '@/test/fixtures/sequenceEdits';
import { analyzeSequence } from './analyzeSequence';
import { replayLiveCue } from './live/liveAnalyzer';
import { listFlaggedRepIndices, listMetricResults } from './repValues';

const SIDE_SQUAT = { profileId: 'bodyweight-squat', cameraAngle: 'side' };
const FRONT_SQUAT = { ...SIDE_SQUAT, cameraAngle: 'front' };
const sideSquats = createSquatSequence();
const frontSquats = createSquatSequence(FRONT_SQUAT);
const thirdRep = findRepSpans(frontSquats, FRONT_SQUAT, 2);

function analyzeMetric(sequence, setup, metric) {
  return getMetricResult(analyzeSequence(sequence, setup), metric);
}

test('every rep whose knees cave is named', () => {
  const faults = [3, 4, 9].map((repIndex) => ({ repIndex, kneeNarrowingPercent: 15 }));
  const sequence = createSquatSequence({ ...FRONT_SQUAT, repCount: 10, faults });
  expect(analyzeMetric(sequence, FRONT_SQUAT, 'kneePath').flaggedRepIndices).toEqual([3, 4, 9]);
});

test('a tilt at the bottom of one rep and a tilt late in the lift of another are both named', () => {
  const tiltShoulders = (sequence, span) =>
    editKeypoints(sequence, /leftShoulder/, ({ y }) => ({ y: y + 0.03 }), span);
  const { back } = findRepSpans(frontSquats, FRONT_SQUAT, 4);
  const bottomSpan = { fromMs: thirdRep.bottomMs - 350, toMs: thirdRep.bottomMs + 350 };
  const lateSpan = { fromMs: (back.fromMs + back.toMs) / 2, toMs: back.toMs };
  const tilted = tiltShoulders(tiltShoulders(frontSquats, bottomSpan), lateSpan);
  expect(analyzeMetric(tilted, FRONT_SQUAT, 'symmetry')).toMatchObject({
    phase: 'ascent',
    flaggedRepIndices: [2, 4],
  });
});

test.each([16, 24, 32, 48])('a lean of %d° more is flagged', (trunkLeanDeg) => {
  const sequence = createSquatSequence({ faults: [{ repIndex: 4, trunkLeanDeg }] });
  expect(analyzeMetric(sequence, SIDE_SQUAT, 'trunk').flaggedRepIndices).toEqual([4]);
});

test('a knee that caves while both shift sideways is flagged, with its side', () => {
  const shifted = shiftInSquat(frontSquats, thirdRep.whole, /Knee/, 0.2);
  expect(analyzeMetric(shifted, FRONT_SQUAT, 'kneePath')).toMatchObject({
    flaggedRepIndices: [2],
    side: 'right',
  });
});

describe('with another knee caving in each of two reps', () => {
  const sequence = createOppositeKneeSquats();

  test('each rep is flagged with its own knee, the worse one first', () => {
    expect(listMetricResults(analyzeSequence(sequence, FRONT_SQUAT), 'kneePath')).toMatchObject([
      { side: 'left', flaggedRepIndices: [4] },
      { side: 'right', flaggedRepIndices: [2] },
    ]);
  });

  test('the cue for the lesser one is confirmed', () => {
    const cue = replayLiveCue(sequence, FRONT_SQUAT);
    expect(cue?.timeMs).toBeLessThan(thirdRep.whole.toMs);
    expect(analyzeSequence(sequence, { ...FRONT_SQUAT, cue }).unconfirmedCue).toBeNull();
  });
});

test('a tilt in one rep and a hip shift in another are both flagged', () => {
  const faults = [{ repIndex: 4, shoulderTiltDeg: 12 }];
  const tilted = createSquatSequence({ ...FRONT_SQUAT, faults });
  const shifted = shiftInSquat(tilted, thirdRep.whole, /nose|Ear|Shoulder|Elbow|Wrist|Hip/, 0.25);
  expect(listFlaggedRepIndices(analyzeSequence(shifted, FRONT_SQUAT), 'symmetry')).toEqual([2, 4]);
});

test('a rep that both knees and their mean flag has one result', () => {
  const faults = [{ repIndex: 3, kneeNarrowingPercent: 15 }];
  const sequence = createSquatSequence({ ...FRONT_SQUAT, faults });
  expect(analyzeSequence(sequence, FRONT_SQUAT).furtherResults).toEqual([]);
});

test('reps that tilt away from a habitual tilt to the other side are flagged, not the opening ones', () => {
  const faults = [-6, -6, 5, 5, 5].map((shoulderTiltDeg, repIndex) => ({
    repIndex,
    shoulderTiltDeg,
  }));
  const sequence = createSquatSequence({ ...FRONT_SQUAT, faults });
  expect(analyzeMetric(sequence, FRONT_SQUAT, 'symmetry').flaggedRepIndices).toEqual([2, 3, 4]);
});

test('the bottom of a rep is measured when the lifter was briefly hidden on the way down', () => {
  const { fromMs, toMs } = findRepSpans(sideSquats, SIDE_SQUAT, 2).outbound;
  const endMs = fromMs + (toMs - fromMs) * 0.62;
  const hidden = hideLifter(sideSquats, { fromMs: endMs - 300, toMs: endMs });
  expect(analyzeMetric(hidden, SIDE_SQUAT, 'depth').repValues).not.toContain(null);
});

test('knees that end inside the feet of a wider stance are flagged', () => {
  const widen = ({ x }) => ({ x: 0.5 + (x - 0.5) * 1.5 });
  const widened = editKeypoints(frontSquats, /Ankle|Toe/, widen, thirdRep.whole);
  expect(analyzeMetric(widened, FRONT_SQUAT, 'kneePath').flaggedRepIndices).toEqual([2]);
});

describe.each([
  ['sidewaysLean', /nose|Ear|Shoulder|Elbow|Wrist/],
  ['hipShift', /nose|Ear|Shoulder|Elbow|Wrist|Hip/],
])('%s with level shoulders', (measurementId, pattern) => {
  const shifted = shiftInSquat(frontSquats, thirdRep.whole, pattern, 0.25);

  test('flags symmetry', () => {
    expect(analyzeMetric(shifted, FRONT_SQUAT, 'symmetry')).toMatchObject({
      measurementId,
      flaggedRepIndices: [2],
    });
  });

  test('has its own cue', () => {
    expect(replayLiveCue(shifted, FRONT_SQUAT).text).toBe('Stay centred');
  });
});

describe('a partial rep', () => {
  test.each([0.5, 0.35])('at %d of its travel is flagged in depth', (fraction) => {
    const report = analyzeSequence(cutRepShort(sideSquats, SIDE_SQUAT, 2, fraction), SIDE_SQUAT);
    expect(report.reps.map((rep) => rep.isPartial)).toEqual([false, false, true, false, false]);
    expect(getMetricResult(report, 'depth').flaggedRepIndices).toEqual([2]);
  });

  test('flags consistency in a set so long that its variation is within the tolerance', () => {
    const squats = createSquatSequence({ ...FRONT_SQUAT, repCount: 15, framesPerSecond: 15 });
    const result = analyzeMetric(
      cutRepShort(squats, FRONT_SQUAT, 14, 0.5),
      FRONT_SQUAT,
      'consistency',
    );
    expect(result.worstValue).toBeLessThan(result.tolerance);
    expect(result.flaggedRepIndices).toEqual([14]);
  });

  test('flags consistency in a set of two', () => {
    const squats = createSquatSequence({ ...FRONT_SQUAT, repCount: 2 });
    const cut = cutRepShort(squats, FRONT_SQUAT, 1, 0.4);
    expect(analyzeMetric(cut, FRONT_SQUAT, 'consistency').flaggedRepIndices).toEqual([1]);
  });
});

test('tempo is flagged on the rep that would otherwise be the best', () => {
  const { bestRepIndex } = analyzeSequence(sideSquats, SIDE_SQUAT);
  const { outbound } = findRepSpans(sideSquats, SIDE_SQUAT, bestRepIndex);
  const report = analyzeSequence(doubleDuration(sideSquats, outbound), SIDE_SQUAT);
  expect(getMetricResult(report, 'tempo').flaggedRepIndices).toEqual([bestRepIndex]);
  expect(report.bestRepIndex).not.toBe(bestRepIndex);
});

describe('a rep that is lifted at half speed', () => {
  const { bestRepIndex } = analyzeSequence(sideSquats, SIDE_SQUAT);
  const { back } = findRepSpans(sideSquats, SIDE_SQUAT, bestRepIndex);
  const report = analyzeSequence(doubleDuration(sideSquats, back), SIDE_SQUAT);

  test('has a relative speed of 50%', () => {
    expect(Math.abs(report.reps[bestRepIndex].relativeSpeedPercent - 50)).toBeLessThanOrEqual(3);
  });

  test('is not the best', () => {
    expect(report.bestRepIndex).not.toBe(bestRepIndex);
  });

  test('is not flagged', () => {
    expect(getFlaggedMetrics(report)).toEqual([]);
  });
});

test('a rep whose bottom lies in a gap has no value, and the others keep theirs', () => {
  const { bottomMs } = findRepSpans(sideSquats, SIDE_SQUAT, 2);
  const hidden = hideLifter(sideSquats, { fromMs: bottomMs - 300, toMs: bottomMs + 300 });
  const { repValues } = analyzeMetric(hidden, SIDE_SQUAT, 'trunk');
  expect(repValues.map((value) => value === null)).toEqual([false, false, true, false, false]);
});

test('a press is measured on the near arm when the far one is lost at the bottom', () => {
  const setup = { profileId: 'barbell-bench-press', cameraAngle: 'oblique' };
  const presses = createExerciseSequence({
    ...setup,
    faults: [{ repIndex: 2, deviation: { depth: 25 } }],
  });
  const lost = analyzeSequence(presses, setup).reps.reduce(
    (sequence, { bottomMs }) =>
      editKeypoints(sequence, /left(Elbow|Wrist)/, () => ({ confidence: 0.1 }), {
        fromMs: bottomMs - 400,
        toMs: bottomMs + 400,
      }),
    presses,
  );
  expect(analyzeMetric(lost, setup, 'depth').flaggedRepIndices).toEqual([2]);
});

test('a lean is measured from 45° while the body hides the far shoulder and hip', () => {
  const setup = { ...SIDE_SQUAT, cameraAngle: 'oblique' };
  const squats = createSquatSequence({ ...setup, faults: [{ repIndex: 2, trunkLeanDeg: 20 }] });
  const hidden = editKeypoints(squats, /(left|right)(Shoulder|Hip)/, () => ({ confidence: 0.6 }));
  const farHidden = editKeypoints(hidden, /left(Shoulder|Hip)/, () => ({ confidence: 0.3 }));
  expect(analyzeMetric(farHidden, setup, 'trunk').flaggedRepIndices).toEqual([2]);
});

test('a standing lifter who steps aside between reps keeps a flag', () => {
  const setup = { ...SIDE_SQUAT, cameraAngle: 'oblique' };
  const squats = createSquatSequence({ ...setup, faults: [{ repIndex: 3, trunkLeanDeg: 14 }] });
  const { fromMs } = findRepSpans(squats, setup, 3).whole;
  const stepped = editKeypoints(squats, /./, ({ x }) => ({ x: x + 0.08 }), {
    fromMs: fromMs - 200,
  });
  expect(analyzeMetric(stepped, setup, 'trunk').flaggedRepIndices).toEqual([3]);
});

test.each([-15, 15])(
  'a split squat’s front knee is flagged with the camera rolled by %d°',
  (angleDeg) => {
    const setup = { profileId: 'bulgarian-split-squat', cameraAngle: 'front' };
    const sequence = createExerciseSequence({ ...setup, faults: [{ repIndex: 2, faultIndex: 1 }] });
    expect(
      analyzeMetric(rollSequence(sequence, angleDeg), setup, 'kneePath').flaggedRepIndices,
    ).toEqual([2]);
  },
);

test('from 45°, a lockout is read on the knee that a plate hides only at the bottom', () => {
  const setup = { profileId: 'deadlift', cameraAngle: 'oblique' };
  const faults = [{ repIndex: 2, faultIndex: 1 }];
  const lifts = createExerciseSequence({ ...setup, repCount: 3, faults });
  const frames = lifts.frames.map(({ t, joints }) => {
    const isCovered = joints.leftWrist.y > joints.leftKnee.y;
    const leftKnee = { ...joints.leftKnee, confidence: isCovered ? 0.2 : 0.8 };
    return {
      t,
      joints: { ...joints, leftKnee, rightKnee: { ...joints.rightKnee, confidence: 0.3 } },
    };
  });

  expect(analyzeMetric({ ...lifts, frames }, setup, 'depth').flaggedRepIndices).toEqual([2]);
});

describe('from 45° with the far knee hidden', () => {
  const setup = { ...SIDE_SQUAT, cameraAngle: 'oblique' };
  const squats = createSquatSequence({ ...setup, faults: [{ repIndex: 2, thighAngleDeg: 20 }] });
  const dimmed = editKeypoints(squats, /leftKnee/, () => ({ confidence: 0.7 }));
  const sequence = editKeypoints(dimmed, /rightKnee/, () => ({ confidence: 0.1 }));

  test('a shallow rep is flagged on the near thigh', () => {
    expect(analyzeMetric(sequence, setup, 'depth').flaggedRepIndices).toEqual([2]);
  });

  test('knee path is not visible', () => {
    expect(analyzeMetric(sequence, setup, 'kneePath').state).toBe('notVisible');
  });
});

test('a short rep with lifted heels is flagged for its range, and not put down to the camera', () => {
  const faults = [{ repIndex: 2, thighAngleDeg: 20 }];
  const squats = createSquatSequence({ ...FRONT_SQUAT, repCount: 3, faults });
  const { bottomMs } = findRepSpans(squats, FRONT_SQUAT, 2);
  const span = { fromMs: bottomMs - 400, toMs: bottomMs + 400 };
  const sequence = editKeypoints(squats, /Ankle/, ({ y }) => ({ y: y - 0.04 }), span);
  expect(analyzeMetric(sequence, FRONT_SQUAT, 'consistency').flaggedRepIndices).toEqual([2]);
});
