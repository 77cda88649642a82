import { getTrackingPlan } from './trackingPlan';

test.each([
  ['back-squat', 'side', true],
  ['deadlift', 'front', true],
  ['deadlift', 'oblique', false],
  ['romanian-deadlift', 'side', false],
  ['barbell-bench-press', 'side', false],
])('getTrackingPlan of %s from %s has isReuseAllowed %s', (profileId, cameraAngle, expected) => {
  expect(getTrackingPlan({ profileId, cameraAngle }).isReuseAllowed).toBe(expected);
});
