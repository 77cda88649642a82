import { createSquatSequence } from '@/test/fixtures/demonstrationSequences';
import { SIDE_SQUAT } from '@/test/fixtures/repSets';
import { createWalk, joinSequences } from '@/test/fixtures/sequenceEdits';
import { createLiveAnalyzer } from './liveAnalyzer';

function isFinishedAfterWalk(options) {
  const squats = createSquatSequence(options);
  const sequence = joinSequences(squats, createWalk(squats, 'toPhone', 6000));
  const analyzer = createLiveAnalyzer({ ...SIDE_SQUAT, size: sequence });
  sequence.frames.forEach((frame) => analyzer.addFrame(frame));
  return analyzer.isSetFinished();
}

test('walking away ends a set of two reps', () => {
  expect(isFinishedAfterWalk({ repCount: 2 })).toBe(true);
});

test('walking away after a bend and a dip, which can be the setup, ends no set', () => {
  expect(isFinishedAfterWalk({ repCount: 2, faults: [{ repIndex: 1, thighAngleDeg: 50 }] })).toBe(
    false,
  );
});

test('walking away ends a set of three whose last rep is partial', () => {
  expect(isFinishedAfterWalk({ repCount: 3, faults: [{ repIndex: 2, thighAngleDeg: 50 }] })).toBe(
    true,
  );
});
