import { createSquatSequence } from '@/test/fixtures/demonstrationSequences';
import { createAngleWatcher } from './angleWatcher';

const createStanding = (cameraAngle, leadInMs = 3000) =>
  createSquatSequence({ cameraAngle, repCount: 0, leadInMs, leadOutMs: 0 });

function getLastTurnDeg(sequence, cameraAngle, profileId = 'bodyweight-squat') {
  const watchAngle = createAngleWatcher({ profileId, cameraAngle });
  return sequence.frames.map((frame) => watchAngle(frame, sequence)).at(-1);
}

test.each([
  ['front', 'side', 90],
  ['side', 'front', 90],
  ['front', 'oblique', 45],
  ['side', 'side', null],
  ['oblique', 'oblique', null],
])(
  'a lifter seen from %s with %s selected needs a turn of %s',
  (actualAngle, selectedAngle, expectedDeg) => {
    expect(getLastTurnDeg(createStanding(actualAngle), selectedAngle)).toBe(expectedDeg);
  },
);

test('a lifter who has faced the camera for one second needs no turn yet', () => {
  expect(getLastTurnDeg(createStanding('front', 1000), 'side')).toBeNull();
});

test('a lifter who stands before a push-up needs no turn', () => {
  expect(getLastTurnDeg(createStanding('front'), 'side', 'push-up')).toBeNull();
});
