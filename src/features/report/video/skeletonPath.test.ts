import { KEYPOINT_NAMES } from '@/pose/poseSequence';
import { createSkeletonPathBuilder, computeContainedSize } from './skeletonPath';

function createFrame(t: number, x: number, confidence = 1) {
  const joints = KEYPOINT_NAMES.map((name) => [name, { x, y: 0.5, z: 0, confidence }]);
  return { t, joints: Object.fromEntries(joints) };
}

const createPathBuilder = (frames) =>
  createSkeletonPathBuilder({ width: 360, height: 640, frames }, { width: 100, height: 200 });

test.each([
  [
    { width: 360, height: 640 },
    { width: 180, height: 320 },
  ],
  [
    { width: 640, height: 360 },
    { width: 800, height: 450 },
  ],
])('computeContainedSize preserves the aspect ratio of %j', (picture, expected) => {
  const stage =
    picture.width > picture.height ? { width: 800, height: 600 } : { width: 800, height: 320 };
  expect(computeContainedSize(picture, stage)).toEqual(expected);
});

test('joints are interpolated between tracked frames', () => {
  const { joints } = createPathBuilder([createFrame(0, 0.2), createFrame(100, 0.4)])(50);
  expect(joints).toMatch(/^M30\.0 100\.0/);
});

test('a reused frame is drawn between the inferred frames on either side', () => {
  const frames = [0.2, 0.2, 0.2, 0.2, 0.6].map((x, index) => createFrame(index * 67, x));
  expect(createPathBuilder(frames)(67).joints).toMatch(/^M30\.0 100\.0/);
});

test('joints that repeat for longer than MAX_REUSE_DURATION_MS are drawn throughout', () => {
  const frames = Array.from({ length: 30 }, (_, index) => createFrame(index * 67, 0.2));
  expect(createPathBuilder(frames)(1000).joints).toMatch(/^M20\.0 100\.0/);
});

test('bones is empty when no tracked frame is within MAX_FRAME_DISTANCE_MS', () => {
  expect(createPathBuilder([createFrame(0, 0.2), createFrame(2000, 0.4)])(1000).bones).toBe('');
});

test('bones is empty when confidence is below MIN_CONFIDENCE', () => {
  expect(createPathBuilder([createFrame(0, 0.2, 0.3)])(0).bones).toBe('');
});
