import { createInferredPose } from '@/test/fixtures/inferredPose';
import { isMovementSteady } from './poseSteadiness';

const FRAME_SIZE = { width: 200, height: 200 };
const TIMES_MS = [0, 133, 267];

function isWristSteady(wrists, timesMs = TIMES_MS) {
  const [first, middle, last] = wrists.map((leftWrist, index) =>
    createInferredPose(timesMs[index], { leftWrist }),
  );
  return isMovementSteady(first, middle, last, FRAME_SIZE);
}

function isTiltSteady(tiltsDeg) {
  const [first, middle, last] = tiltsDeg.map((tiltDeg, index) =>
    createInferredPose(TIMES_MS[index], {}, tiltDeg),
  );
  return isMovementSteady(first, middle, last, FRAME_SIZE);
}

test('a fast movement at a constant speed is steady', () => {
  expect(isWristSteady([{ y: 0.3 }, { y: 0.4 }, { y: 0.5 }])).toBe(true);
});

test('a constant speed is steady at unequal intervals', () => {
  expect(isWristSteady([{ y: 0.3 }, { y: 0.35 }, { y: 0.5 }], [0, 67, 267])).toBe(true);
});

test('a sharp turnaround is not steady', () => {
  expect(isWristSteady([{ y: 0.47 }, { y: 0.5 }, { y: 0.47 }])).toBe(false);
});

test('the jump of a visible joint is not steady', () => {
  expect(isWristSteady([{}, {}, { x: 0.55 }])).toBe(false);
});

test('the jump of a hidden joint is ignored', () => {
  const hidden = { confidence: 0.2 };
  expect(isWristSteady([hidden, hidden, { ...hidden, x: 0.6 }])).toBe(true);
});

test('a visible joint that loses most of its confidence is not steady', () => {
  expect(isWristSteady([{}, {}, { confidence: 0.2 }])).toBe(false);
});

test.each([1, -1])('a hinge of sign %d is not steady', (sign) => {
  expect(isTiltSteady([0, 5 * sign, 10 * sign])).toBe(false);
});

test('a tilt that crosses 180° by a degree is steady', () => {
  expect(isTiltSteady([179, 180, -179])).toBe(true);
});
