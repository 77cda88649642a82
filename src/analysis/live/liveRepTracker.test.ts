import { getProfile } from '@/exercises/profiles/catalog';
import { cutRepShort } from '@/scripts/evaluate/degradedSets';
import { hideLifter, mapJoints } from '@/scripts/evaluate/sequenceTransforms';
import { createTimedSet, SIDE_SQUAT } from '@/test/fixtures/repSets';
import { createRest, createWalk, joinSequences, zoomJoints } from '@/test/fixtures/sequenceEdits';
import { sampleSequence } from '../sampling/poseSampler';
import { createLiveRepTracker } from './liveRepTracker';

const profile = getProfile('bodyweight-squat');
const { sequence: squats, reps } = createTimedSet(profile.id, { repCount: 8, framesPerSecond: 15 });

/** The count and the attempt after each sample. */
function replay(sequence) {
  const tracker = createLiveRepTracker(profile);
  return sampleSequence(sequence, profile).map((sample) => {
    const rep = tracker.addSample(sample);
    const attempt = tracker.getAttempt(0);
    return { timeMs: sample.timeMs, rep, repCount: tracker.getRepCount(), attempt };
  });
}

function getFinalCount(sequence) {
  return replay(sequence).at(-1).repCount;
}

test('each rep is returned once, in its last half second', () => {
  const completions = replay(squats).filter(({ rep }) => rep);
  const delays = completions.map(({ timeMs }, index) => Math.abs(reps[index].endMs - timeMs) < 500);
  expect(delays).toEqual(reps.map(() => true));
});

test('a partial rep is counted', () => {
  expect(getFinalCount(cutRepShort(squats, SIDE_SQUAT, 5, 0.35))).toBe(8);
});

test('a rep whose bottom lies in a gap is counted', () => {
  const { turnaroundMs } = reps[5];
  expect(
    getFinalCount(hideLifter(squats, { fromMs: turnaroundMs - 750, toMs: turnaroundMs + 750 })),
  ).toBe(8);
});

test('a crouch at the phone leaves the count once the set is under way', () => {
  const { sequence } = createTimedSet(profile.id, { repCount: 1 });
  const crouch = mapJoints(sequence, (joints) => zoomJoints(joints, 2.5));
  expect(getFinalCount(joinSequences(crouch, createWalk(squats, 'fromPhone'), squats))).toBe(8);
});

test('the count continues after a rest of a minute', () => {
  expect(getFinalCount(joinSequences(squats, createRest(squats, 60_000), squats))).toBe(16);
});

test('the attempt has turned soon after the bottom, and not before', () => {
  const { startMs, turnaroundMs } = reps[3];
  const turn = replay(squats).find(({ timeMs, attempt }) => timeMs > startMs && attempt?.hasTurned);
  expect(turn.timeMs - turnaroundMs).toBeGreaterThan(0);
  expect(turn.timeMs - turnaroundMs).toBeLessThan(500);
});

test('the walk to the phone is no attempt', () => {
  const states = replay(joinSequences(squats, createWalk(squats, 'toPhone')));
  expect(states.filter(({ timeMs, attempt }) => timeMs > reps[7].endMs && attempt)).toEqual([]);
});
