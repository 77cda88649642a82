import { decodePose } from './decodePose';
import { HEATMAP_SIZE, LANDMARK_COUNT, toPoseModelOutputs } from './poseModel';

const FRAME_SIZE = { width: 256, height: 512 };
/** One input pixel is one frame pixel, 128 rows down. */
const REGION = { centerX: 128, centerY: 256, size: 256, rotation: 0 };
const LEFT_KNEE = 25;
const HIP_CENTER = 33;
const SCALE_POINT = 34;

const toLogit = (probability) => Math.log(probability / (1 - probability));

/** Landmarks are at the input's center, with their heatmap peak there, unless overridden by index. */
function createOutputs({ poseFlag = 1, peak = 0.9, overrides = {} }) {
  const landmarks = new Float32Array(LANDMARK_COUNT * 5);
  const heatmap = new Float32Array(HEATMAP_SIZE ** 2 * LANDMARK_COUNT).fill(-50);
  for (let index = 0; index < LANDMARK_COUNT; index++) {
    const landmark = { x: 128, y: 128, visibility: 0.99, peak, ...overrides[index] };
    landmarks.set([landmark.x, landmark.y, 0, toLogit(landmark.visibility)], index * 5);
    const cell = (landmark.y / 4) * HEATMAP_SIZE + (landmark.peakX ?? landmark.x) / 4;
    heatmap[cell * LANDMARK_COUNT + index] = toLogit(landmark.peak);
  }
  const worldLandmarks = new Float32Array(LANDMARK_COUNT * 3);
  return toPoseModelOutputs([landmarks, Float32Array.of(poseFlag), heatmap, worldLandmarks]);
}

function decodeLeftKnee(knee, region = REGION) {
  const outputs = createOutputs({ overrides: { [LEFT_KNEE]: knee } });
  return decodePose(outputs, region, FRAME_SIZE).joints.leftKnee;
}

test('a keypoint is a fraction of the frame, with the rotation of the region undone', () => {
  const { x, y } = decodeLeftKnee({ x: 128, y: 64 }, { ...REGION, rotation: Math.PI / 2 });
  expect([x, y]).toEqual([expect.closeTo(0.75), expect.closeTo(0.5)]);
});

test('a high heatmap peak refines the position', () => {
  expect(decodeLeftKnee({ peakX: 136 }).x).toBeCloseTo(136 / 256);
});

test('a low heatmap peak leaves the position unchanged', () => {
  expect(decodeLeftKnee({ peakX: 136, peak: 0.3 }).x).toBeCloseTo(128 / 256);
});

test.each([
  { visibility: 0.99, peak: 0.4 },
  { visibility: 0.4, peak: 0.99 },
])('confidence is the lower of visibility $visibility and peak $peak', (knee) => {
  expect(decodeLeftKnee(knee).confidence).toBeCloseTo(0.4);
});

test('a keypoint outside the frame has confidence 0', () => {
  expect(decodeLeftKnee({ x: 240 }, { ...REGION, centerX: 200 }).confidence).toBe(0);
});

test('a joint outside the frame does not lower the score', () => {
  const outputs = createOutputs({ overrides: { [LEFT_KNEE]: { x: 240, peak: 0.01 } } });
  expect(decodePose(outputs, { ...REGION, centerX: 200 }, FRAME_SIZE).score).toBeCloseTo(0.9);
});

test('the next region is centered on the hips and points at the scale point', () => {
  const overrides = { [HIP_CENTER]: { x: 100, y: 128 }, [SCALE_POINT]: { x: 180, y: 128 } };
  expect(decodePose(createOutputs({ overrides }), REGION, FRAME_SIZE).region).toEqual({
    centerX: expect.closeTo(100),
    centerY: expect.closeTo(256),
    size: expect.closeTo(200),
    rotation: expect.closeTo(Math.PI / 2),
  });
});

test('decodePose returns null for a low pose flag and low heatmap peaks', () => {
  expect(decodePose(createOutputs({ poseFlag: 0.1, peak: 0.4 }), REGION, FRAME_SIZE)).toBeNull();
});

test('decodePose returns an estimate for a low pose flag and high heatmap peaks', () => {
  expect(decodePose(createOutputs({ poseFlag: 0.1 }), REGION, FRAME_SIZE)).not.toBeNull();
});

test('toPoseModelOutputs names the lengths of outputs from another model', () => {
  expect(() => toPoseModelOutputs([new Float32Array(195), new Float32Array(1)])).toThrow(
    'outputs have lengths [195,1]; expected [195,1,159744,117].',
  );
});
