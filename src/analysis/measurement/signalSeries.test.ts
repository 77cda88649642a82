import { doubleDuration, mapJoints } from '@/scripts/evaluate/sequenceTransforms';
import { createSquatSequence } from '@/test/fixtures/demonstrationSequences';
import { findRepSpans } from '@/test/fixtures/repEdits';
import { getMetricResult } from '@/test/fixtures/reportMetrics';
import { editKeypoints, trimSequence } from '@/test/fixtures/sequenceEdits';
import { analyzeSequence } from '../analyzeSequence';

const SIDE_SQUAT = { profileId: 'bodyweight-squat', cameraAngle: 'side' };
const squats = createSquatSequence({ framesPerSecond: 15 });
const { outbound, back } = findRepSpans(squats, SIDE_SQUAT, 2);
const loweringMs = outbound.toMs - outbound.fromMs;

function analyzeTempo(sequence) {
  return getMetricResult(analyzeSequence(sequence, SIDE_SQUAT), 'tempo');
}

test('the lifting time is the middle 80% of the lift, which a smooth one covers in 6 tenths of its time', () => {
  const { liftingTimeMs } = analyzeSequence(squats, SIDE_SQUAT).reps[2];
  expect(liftingTimeMs / (back.toMs - back.fromMs)).toBeCloseTo(0.6, 0.7);
});

test('a lift that the recording cuts off has no speed', () => {
  const { bottomMs, whole } = findRepSpans(squats, SIDE_SQUAT, 4);
  const trimmed = trimSequence(squats, 0, bottomMs + (whole.toMs - bottomMs) * 0.66);
  expect(analyzeSequence(trimmed, SIDE_SQUAT).reps[4].relativeSpeedPercent).toBeNull();
});

test('reused poses change no lifting time by more than 5%', () => {
  const reused = mapJoints(squats, (_, timeMs) => {
    const index = squats.frames.findIndex(({ t }) => t === timeMs);
    return squats.frames[index - (index % 2)].joints;
  });
  const [expectedReps, reps] = [squats, reused].map(
    (sequence) => analyzeSequence(sequence, SIDE_SQUAT).reps,
  );
  const errors = reps.map((rep) =>
    Math.abs(rep.liftingTimeMs / expectedReps[rep.index].liftingTimeMs - 1),
  );
  expect(Math.max(...errors)).toBeLessThan(0.05);
});

test('settling slowly into a lowering does not flag tempo', () => {
  const span = {
    fromMs: outbound.fromMs + loweringMs * 0.1,
    toMs: outbound.fromMs + loweringMs * 0.28,
  };
  const settled = [1, 2, 4].reduce(
    (sequence, factor) =>
      doubleDuration(sequence, { ...span, toMs: span.fromMs + (span.toMs - span.fromMs) * factor }),
    squats,
  );
  expect(analyzeTempo(settled).state).toBe('ok');
});

test.each([0.05, 0.06])(
  'a lowering in which the hips jump back by %d of the frame is not timed',
  (jump) => {
    const fromMs = outbound.fromMs + loweringMs * 0.5;
    const jumped = editKeypoints(squats, /Hip/, ({ y }) => ({ y: y - jump }), {
      fromMs,
      toMs: fromMs + 200,
    });
    expect(analyzeTempo(jumped).repValues[2]).toBeNull();
  },
);
