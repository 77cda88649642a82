import { analyzeSequence } from '@/analysis/analyzeSequence';
import { getPoseAt } from '@/analysis/bodyTrack';
import { createSquatSequence } from '@/test/fixtures/demonstrationSequences';
import { createOverlaySource, getProgress } from './overlaySource';
import { listStepTimesMs, PHASE_STEP_COUNT } from './phaseMap';

const SETUP = { profileId: 'bodyweight-squat', cameraAngle: 'side' } as const;

/** Two reps, the second of which stops for a second on its way down. */
function createSourceWithPause() {
  const sequence = createSquatSequence({ repCount: 2 });
  const { startMs, bottomMs } = analyzeSequence(sequence, SETUP).reps[1];
  const pauseIndex = sequence.frames.findIndex(({ t }) => t > (startMs + bottomMs) / 2);
  const frames = sequence.frames
    .flatMap((frame, index) => Array(index === pauseIndex ? 30 : 1).fill(frame))
    .map((frame, index) => ({ ...frame, t: (index * 1000) / 30 }));
  const paused = { ...sequence, frames };
  return createOverlaySource(paused, SETUP, analyzeSequence(paused, SETUP));
}

test('the steps of phase run from the start of a rep through its turnaround to its end', () => {
  const source = createSourceWithPause();
  const [rep] = source.report.reps;

  const timesMs = listStepTimesMs(source, rep);

  expect([timesMs[0], timesMs[PHASE_STEP_COUNT / 2], timesMs[PHASE_STEP_COUNT]]).toEqual([
    rep.startMs,
    rep.bottomMs,
    rep.endMs,
  ]);
});

test('a rep with a pause is as deep as a smooth one at each step of phase', () => {
  const source = createSourceWithPause();

  const [smooth, paused] = source.report.reps.map((rep) =>
    listStepTimesMs(source, rep).map((timeMs) =>
      getProgress(source, getPoseAt(source.track, timeMs)),
    ),
  );

  const gaps = smooth.map((progress, step) => Math.abs(progress - paused[step]));
  expect(Math.max(...gaps)).toBeLessThan(0.06);
});
