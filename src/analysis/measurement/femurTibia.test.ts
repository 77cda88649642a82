import { createSquatSequence } from '@/test/fixtures/demonstrationSequences';
import { editKeypoints } from '@/test/fixtures/sequenceEdits';
import { analyzeSequence } from '../analyzeSequence';
import { computeFemurAllowanceDeg, getUsableFemurTibiaRatio } from './femurTibia';

test('getUsableFemurTibiaRatio is null for two samples', () => {
  expect(getUsableFemurTibiaRatio([1.1, 1.2])).toBeNull();
});

test('getUsableFemurTibiaRatio is the mean of three samples', () => {
  expect(getUsableFemurTibiaRatio([1, 1.1, 1.2])).toBeCloseTo(1.1);
});

test.each([
  [null, 0],
  [0.9, 0],
  [1.1, 2],
  [1.6, 8],
])('computeFemurAllowanceDeg(%p) is %p', (ratio, expectedDeg) => {
  expect(computeFemurAllowanceDeg(ratio)).toBe(expectedDeg);
});

test('a thigh that is tracked at twice the shin’s length gives no sample', () => {
  const setup = { profileId: 'bodyweight-squat', cameraAngle: 'side' };
  const misplaced = editKeypoints(createSquatSequence(), /Knee/, ({ y }) => ({ y: y + 0.06 }));
  expect(analyzeSequence(misplaced, setup).femurTibiaSample).toBeNull();
});
