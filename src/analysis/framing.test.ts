import { createSquatSequence } from '@/test/fixtures/demonstrationSequences';
import { editKeypoints, getStartJoints } from '@/test/fixtures/sequenceEdits';
import { checkFraming } from './framing';

const SIDE_SQUAT = { profileId: 'bodyweight-squat', cameraAngle: 'side' };
const squat = createSquatSequence({ repCount: 1 });

function moveKeypoints(pattern, y) {
  return getStartJoints(editKeypoints(squat, pattern, () => ({ y })));
}

test('checkFraming accepts a body that is inside the picture', () => {
  expect(checkFraming(getStartJoints(squat), SIDE_SQUAT)).toEqual({ state: 'inFrame' });
});

test('checkFraming reports noPerson for null joints', () => {
  expect(checkFraming(null, SIDE_SQUAT)).toEqual({ state: 'noPerson' });
});

test('checkFraming names feet that are below the picture', () => {
  expect(checkFraming(moveKeypoints(/Toe|Ankle/, 1.05), SIDE_SQUAT)).toEqual({
    state: 'cutOff',
    advice: 'Step back',
    detail: 'Your feet are out of frame.',
  });
});

test('checkFraming names a head that is above the picture', () => {
  expect(checkFraming(moveKeypoints(/Ear|nose/, -0.05), SIDE_SQUAT).detail).toBe(
    'Your head is out of frame.',
  );
});

test('checkFraming does not require keypoints that no visible metric reads', () => {
  const setup = { profileId: 'lateral-raise', cameraAngle: 'front' };
  expect(checkFraming(moveKeypoints(/Toe|Ankle|Knee/, 1.1), setup).state).toBe('inFrame');
});

test('checkFraming does not tell a lifter on a bench to step back', () => {
  const setup = { profileId: 'barbell-bench-press', cameraAngle: 'foot' };
  expect(checkFraming(moveKeypoints(/Wrist/, -0.05), setup).advice).toBe('Move phone');
});
