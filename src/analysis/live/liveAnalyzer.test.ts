import { mapJoints } from '@/scripts/evaluate/sequenceTransforms';
import { createSquatSequence } from '@/test/fixtures/demonstrationSequences';
import {
  createMotion,
  createRest,
  createWalk,
  editKeypoints,
  joinSequences,
  zoomJoints,
} from '@/test/fixtures/sequenceEdits';
import { analyzeSequence } from '../analyzeSequence';
import { summarizeSet } from '../comparison/setSummary';
import { createLiveAnalyzer, replayLiveCue } from './liveAnalyzer';

const SIDE_SQUAT = { profileId: 'back-squat', cameraAngle: 'side' };
const squats = createSquatSequence(SIDE_SQUAT);

function createLeaningSquats(repIndices, trunkLeanDeg = 20) {
  const faults = repIndices.map((repIndex) => ({ repIndex, trunkLeanDeg }));
  return createSquatSequence({ ...SIDE_SQUAT, faults });
}

function findCuedRepIndex(sequence, options = {}) {
  const cue = replayLiveCue(sequence, { ...SIDE_SQUAT, ...options });
  const { reps } = analyzeSequence(sequence, SIDE_SQUAT);
  return (
    cue && reps.findIndex(({ startMs, endMs }) => startMs <= cue.timeMs && cue.timeMs <= endMs)
  );
}

describe('the cue of a session’s first set', () => {
  test('is given once, however many reps deviate', () => {
    const sequence = createLeaningSquats([2, 3, 4]);
    const analyzer = createLiveAnalyzer({ ...SIDE_SQUAT, size: sequence });
    const cues = sequence.frames.flatMap((frame) => analyzer.addFrame(frame) ?? []);
    expect(cues).toEqual([{ metric: 'trunk', text: 'Chest up', timeMs: expect.any(Number) }]);
  });

  test('can come in rep 2', () => {
    expect(findCuedRepIndex(createLeaningSquats([1]))).toBe(1);
  });

  test('comes in rep 3 for a lean that is only just beyond the tolerance', () => {
    expect(findCuedRepIndex(createLeaningSquats([2], 9.4))).toBe(2);
  });

  test('does not come in rep 2 for such a lean, since rep 1 may be unusually good', () => {
    expect(findCuedRepIndex(createLeaningSquats([1, 2, 3, 4], 9.4))).toBeNull();
  });

  test('comes within 500 ms of the lift’s first third', () => {
    const sequence = createLeaningSquats([2]);
    const { bottomMs, endMs } = analyzeSequence(sequence, SIDE_SQUAT).reps[2];
    expect(replayLiveCue(sequence, SIDE_SQUAT).timeMs).toBeLessThan(
      bottomMs + (endMs - bottomMs) / 3 + 500,
    );
  });

  test('is given for a lean that grows too slowly to stand out from the last few reps', () => {
    const faults = Array.from({ length: 12 }, (_, repIndex) => ({
      repIndex,
      trunkLeanDeg: repIndex * 1.5,
    }));
    const sequence = createSquatSequence({
      ...SIDE_SQUAT,
      repCount: 12,
      framesPerSecond: 15,
      faults,
    });
    expect(replayLiveCue(sequence, SIDE_SQUAT)?.metric).toBe('trunk');
  });

  test('is not given when frames come too slowly for it to be within 500 ms', () => {
    const sequence = createLeaningSquats([2]);
    // Each sample waits for the next frame, which here comes after 533 ms.
    const frames = sequence.frames.filter((_, index) => index % 2 === 0);
    const slow = { ...sequence, frames: frames.map(({ t, joints }) => ({ t: t * 8, joints })) };
    expect(replayLiveCue(slow, SIDE_SQUAT)).toBeNull();
  });

  test('is not given for reps that all lean alike', () => {
    expect(findCuedRepIndex(createLeaningSquats([0, 1, 2, 3, 4]))).toBeNull();
  });

  test('is not given for a lean within the femur allowance', () => {
    expect(findCuedRepIndex(createLeaningSquats([3], 14), { femurTibiaRatio: 1.4 })).toBeNull();
  });

  test('is not given when the keypoints are hidden', () => {
    const hidden = editKeypoints(createLeaningSquats([2]), /Shoulder/, () => ({ confidence: 0.3 }));
    expect(findCuedRepIndex(hidden)).toBeNull();
  });

  test('is not given for walking in or out', () => {
    const walked = joinSequences(
      createWalk(squats, 'fromPhone'),
      squats,
      createWalk(squats, 'toPhone'),
    );
    expect(findCuedRepIndex(walked)).toBeNull();
  });

  test('is still given in the 40th rep', () => {
    const faults = [{ repIndex: 39, trunkLeanDeg: 20 }];
    const sequence = createSquatSequence({
      ...SIDE_SQUAT,
      repCount: 40,
      framesPerSecond: 15,
      faults,
    });
    expect(findCuedRepIndex(sequence)).toBe(39);
  });
});

describe('the cue of a later set', () => {
  const references = [summarizeSet(squats, SIDE_SQUAT)];
  const leaning = createLeaningSquats([0, 1, 2, 3, 4]);

  test('can come in rep 1', () => {
    expect(findCuedRepIndex(leaning, { references })).toBe(0);
  });

  test('is not given for a set like the earlier one', () => {
    expect(findCuedRepIndex(squats, { references })).toBeNull();
  });

  test('ignores a set that was filmed from another distance', () => {
    const nearer = mapJoints(leaning, (joints) => zoomJoints(joints, 1.3));
    expect(findCuedRepIndex(nearer, { references })).toBeNull();
  });
});

describe('isSetFinished', () => {
  const absence = (durationMs) => createMotion(squats, durationMs, () => null);

  function isFinishedAfter(...parts) {
    const sequence = joinSequences(...parts);
    const analyzer = createLiveAnalyzer({ ...SIDE_SQUAT, size: sequence });
    sequence.frames.forEach((frame) => analyzer.addFrame(frame));
    return analyzer.isSetFinished();
  }

  test('is true once the lifter walks to the phone', () => {
    expect(isFinishedAfter(squats, createWalk(squats, 'toPhone'))).toBe(true);
  });

  test('is true once the lifter has left the picture', () => {
    expect(isFinishedAfter(squats, absence(7000))).toBe(true);
  });

  test('is true after 20 s of standing', () => {
    expect(isFinishedAfter(squats, createRest(squats, 21_000))).toBe(true);
  });

  test('is false through a 15 s pause between reps', () => {
    expect(isFinishedAfter(squats, createRest(squats, 15_000), squats)).toBe(false);
  });

  test('is false when tracking is lost for 4 s between reps', () => {
    expect(isFinishedAfter(squats, absence(4000), squats)).toBe(false);
  });

  test('is false before the first rep, however long the setup takes', () => {
    expect(isFinishedAfter(createWalk(squats, 'fromPhone'), createRest(squats, 40_000))).toBe(
      false,
    );
  });

  test('is false when the lifter bends down once and then walks to the start position', () => {
    const pickUp = mapJoints(createSquatSequence({ repCount: 1 }), (joints) =>
      zoomJoints(joints, 2.5),
    );
    expect(
      isFinishedAfter(pickUp, createWalk(squats, 'fromPhone'), createRest(squats, 5000), squats),
    ).toBe(false);
  });
});
