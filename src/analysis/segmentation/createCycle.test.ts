import { getProfile } from '@/exercises/profiles/catalog';
import { createFaultAdder } from '@/scripts/evaluate/addFault';
import { getFlaggedMetrics } from '@/scripts/evaluate/clip';
import { cutRepShort } from '@/scripts/evaluate/degradedSets';
import { slowSequence } from '@/scripts/evaluate/sequenceTransforms';
import { getMetricResult } from '@/test/fixtures/reportMetrics';
import { createTimedSet, findReps } from '@/test/fixtures/repSets';
import { addJitter, trimSequence } from '@/test/fixtures/sequenceEdits';
import { analyzeSequence } from '../analyzeSequence';
import { countReps } from './detectReps';

/** Five reps whose recording begins after timeFraction of the way to the first turnaround. */
function createLateSet(profileId, timeFraction) {
  const { setup, sequence, reps } = createTimedSet(profileId, { framesPerSecond: 15 });
  const { startMs, turnaroundMs } = reps[0];
  const { frames } = trimSequence(sequence, startMs + timeFraction * (turnaroundMs - startMs));
  const lateFrames = frames.map(({ t, joints }) => ({ t: t - frames[0].t, joints }));
  return { setup, sequence: { ...sequence, frames: lateFrames } };
}

test('a press whose start was not filmed is not flagged as a half rep', () => {
  const { setup, sequence } = createLateSet('seated-dumbbell-shoulder-press', 0.3);
  const report = analyzeSequence(sequence, setup);
  expect([report.reps.length, getFlaggedMetrics(report)]).toEqual([5, []]);
});

test('a press of which under half was filmed does not count', () => {
  const { setup, sequence } = createLateSet('seated-dumbbell-shoulder-press', 0.45);
  expect(countReps(sequence, setup)).toBe(4);
});

test('a squat counts when the recording begins near its bottom', () => {
  const { setup, sequence } = createLateSet('bodyweight-squat', 0.65);
  expect(countReps(sequence, setup)).toBe(5);
});

test('a start that was not filmed is missing in slow motion too', () => {
  const { setup, sequence } = createLateSet('bodyweight-squat', 0.5);
  const [first, second, ...others] = sequence.frames;
  // The tracker's first poses are unsteady, so the signal need not rise from the first.
  const frames = [
    { ...first, joints: second.joints },
    { ...second, joints: first.joints },
    ...others,
  ];
  const slowed = addJitter(slowSequence({ ...sequence, frames }, 4), 1);
  expect(findReps(slowed, setup)[0].isStartMissing).toBe(true);
});

test('a half squat is partial when the recording begins as it does', () => {
  const { setup, sequence } = createLateSet('bodyweight-squat', 0.12);
  expect(findReps(cutRepShort(sequence, setup, 0, 0.5), setup)[0].isPartial).toBe(true);
});

test.each([0, 2])(
  'a deadlift that starts bent further is read from there (rep index %i)',
  (repIndex) => {
    const { setup, sequence } = createTimedSet('half-deadlift', {
      cameraAngle: 'oblique',
      framesPerSecond: 15,
    });
    const { trunk } = getProfile(setup.profileId).metrics;
    const leaning = createFaultAdder(sequence, setup)(trunk, [repIndex], 3);
    const result = getMetricResult(analyzeSequence(leaning, setup), 'trunk');
    expect(result.flaggedRepIndices).toEqual([repIndex]);
  },
);
