import { mapJoints } from '@/scripts/evaluate/sequenceTransforms';
import {
  createExerciseSequence,
  createSquatSequence,
} from '@/test/fixtures/demonstrationSequences';
import { createRest, joinSequences } from '@/test/fixtures/sequenceEdits';
import { detectCameraAngle, findAngleMismatch } from './cameraAngle';

const profileId = 'bodyweight-squat';

test.each(['side', 'oblique', 'front'])('detectCameraAngle recognizes %s', (cameraAngle) => {
  expect(detectCameraAngle(createSquatSequence({ cameraAngle }), profileId)).toBe(cameraAngle);
});

test('detectCameraAngle recognizes the foot end of a bench', () => {
  const setup = { profileId: 'barbell-bench-press', cameraAngle: 'foot' };
  expect(detectCameraAngle(createExerciseSequence(setup), setup.profileId)).toBe('foot');
});

test('detectCameraAngle ignores a long setup in which the lifter faces the phone', () => {
  const setup = createRest(createSquatSequence({ cameraAngle: 'front' }), 30_000);
  expect(detectCameraAngle(joinSequences(setup, createSquatSequence()), profileId)).toBe('side');
});

test('detectCameraAngle returns null without a person', () => {
  expect(
    detectCameraAngle(
      mapJoints(createSquatSequence(), () => null),
      profileId,
    ),
  ).toBeNull();
});

test('findAngleMismatch returns front for a front view that was picked as side', () => {
  const sequence = createSquatSequence({ cameraAngle: 'front' });
  expect(findAngleMismatch(sequence, { profileId, cameraAngle: 'side' })).toBe('front');
});
