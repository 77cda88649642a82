import { getProfile } from '@/exercises/profiles/catalog';
import { mapJoints, rollSequence } from '@/scripts/evaluate/sequenceTransforms';
import { createTimedSet, findReps } from '@/test/fixtures/repSets';
import {
  addJitter,
  createRest,
  editKeypoints,
  joinSequences,
  zoomJoints,
} from '@/test/fixtures/sequenceEdits';
import { sampleSequence } from '../sampling/poseSampler';
import { getRollDeg, hasCameraMoved } from './cameraMotion';

describe('hasCameraMoved', () => {
  const profile = getProfile('seated-dumbbell-shoulder-press');
  const { setup, sequence } = createTimedSet(profile.id);
  const isMoving = (edited) => hasCameraMoved(profile, findReps(edited, setup));

  test('is true for a camera that drifts', () => {
    expect(
      isMoving(editKeypoints(sequence, /./, ({ x }, timeMs) => ({ x: x + timeMs / 150_000 }))),
    ).toBe(true);
  });

  test('is true for a camera that comes nearer', () => {
    expect(
      isMoving(mapJoints(sequence, (joints, timeMs) => zoomJoints(joints, 1 + timeMs / 60_000))),
    ).toBe(true);
  });

  test('is false for a still camera, when one rep leans back', () => {
    const leaning = createTimedSet(profile.id, { faults: [{ repIndex: 2, faultIndex: 0 }] });
    expect(isMoving(addJitter(leaning.sequence, 2))).toBe(false);
  });
});

describe('getRollDeg', () => {
  test.each([-15, 0, 15])('reads a roll of %d° from a standing lifter', (angleDeg) => {
    const { setup, sequence } = createTimedSet('back-squat', { cameraAngle: 'front' });
    expect(getRollDeg(findReps(rollSequence(sequence, angleDeg), setup))).toBeCloseTo(angleDeg, 0);
  });

  test('ignores the lean of the reps in a side view', () => {
    const { setup, sequence } = createTimedSet('bodyweight-squat');
    const standing = createRest(sequence, 1000);
    const standingDeg = sampleSequence(standing, getProfile(setup.profileId)).at(-1).rollDeg;
    expect(Math.abs(getRollDeg(findReps(sequence, setup)) - standingDeg)).toBeLessThan(1.5);
  });

  test('ignores a lifter who lies down before the set', () => {
    const { setup, sequence } = createTimedSet('back-squat', {
      cameraAngle: 'front',
      width: 640,
      height: 640,
    });
    const lying = rollSequence(createRest(sequence, 3000), 90);
    expect(getRollDeg(findReps(joinSequences(lying, sequence), setup))).toBeCloseTo(0, 0);
  });

  test.each(['bulgarian-split-squat', 'seated-cable-row'])('is null for a %s', (profileId) => {
    const { setup, sequence } = createTimedSet(profileId, { cameraAngle: 'oblique' });
    expect(getRollDeg(findReps(sequence, setup))).toBeNull();
  });
});
