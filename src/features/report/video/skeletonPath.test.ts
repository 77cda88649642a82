import { KEYPOINT_NAMES } from '@/pose/poseSequence';
import { createSkeletonTracer, fitPicture } from './skeletonPath';

function createFrame(t: number, x: number, confidence = 1) {
  const joints = KEYPOINT_NAMES.map((name) => [name, { x, y: 0.5, z: 0, confidence }]);
  return { t, joints: Object.fromEntries(joints) };
}

const traceFrames = (frames) =>
  createSkeletonTracer({ width: 360, height: 640, frames }, { width: 100, height: 200 });

test.each([
  [
    { width: 360, height: 640 },
    { width: 180, height: 320 },
  ],
  [
    { width: 640, height: 360 },
    { width: 800, height: 450 },
  ],
])('a picture of %j keeps its shape inside the stage', (picture, expected) => {
  const stage =
    picture.width > picture.height ? { width: 800, height: 600 } : { width: 800, height: 320 };
  expect(fitPicture(picture, stage)).toEqual(expected);
});

test('joints are interpolated between tracked frames', () => {
  const { joints } = traceFrames([createFrame(0, 0.2), createFrame(100, 0.4)])(50);
  expect(joints).toMatch(/^M30\.0 100\.0/);
});

test('nothing is drawn where tracking was lost', () => {
  expect(traceFrames([createFrame(0, 0.2), createFrame(2000, 0.4)])(1000).bones).toBe('');
});

test('hidden joints are not drawn', () => {
  expect(traceFrames([createFrame(0, 0.2, 0.3)])(0).bones).toBe('');
});
