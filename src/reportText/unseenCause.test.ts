import { createReport, SIDE_BACK_SQUAT } from '@/test/fixtures/reportBuilder';
import { getUnseenCause } from './unseenCause';

const hidePart = (hiddenBodyPart) => ({ reasonCode: 'hiddenBodyPart', hiddenBodyPart });

test.each([
  [
    { depth: hidePart('knee'), trunk: hidePart('hip'), footing: hidePart('toe') },
    'Your knees and hips were hidden or out of frame',
  ],
  [{ trunk: { reasonCode: 'cameraMovement' } }, 'The camera moved during the set'],
  [{ trunk: { reasonCode: 'unsteadyTracking' } }, 'Your movement could not be followed steadily'],
])('the cause of %j is "%s"', (overrides, expectedText) => {
  const report = createReport({ values: { tempo: [1, 1] }, overrides });
  expect(getUnseenCause(report, SIDE_BACK_SQUAT).sentence).toContain(expectedText);
});

test('an angle that shows nothing is the cause, and a recommended one is suggested', () => {
  expect(getUnseenCause(null, { profileId: 'half-deadlift', cameraAngle: 'front' })).toMatchObject({
    code: 'cameraAngle',
    suggestedAngle: 'oblique',
  });
});
