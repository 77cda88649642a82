import * as fc from 'fast-check';

import { analyzeSequence } from '@/analysis/analyzeSequence';
import { KEYPOINT_NAMES } from '@/pose/poseSequence';
import { createSquatSequence } from '@/test/fixtures/demonstrationSequences';
import { decodeKeypoints, encodeKeypoints } from './keypointRecord';

const createRange = (min, max) => fc.double({ min, max, noNaN: true });
const keypointArbitrary = fc.record({
  x: createRange(-2, 3),
  y: createRange(-2, 3),
  z: createRange(-5, 5),
  confidence: createRange(0, 1),
});
const jointsArbitrary = fc.record(
  Object.fromEntries(KEYPOINT_NAMES.map((name) => [name, keypointArbitrary])),
);
const frameArbitrary = fc.record({ t: fc.nat(300_000), joints: fc.option(jointsArbitrary) });

function getLargestError(original, decoded, coordinate) {
  const errors = original.flatMap(({ joints }, index) =>
    Object.keys(joints ?? {}).map((name) =>
      Math.abs(joints[name][coordinate] - decoded[index].joints[name][coordinate]),
    ),
  );
  return Math.max(0, ...errors);
}

/** Adds uniform noise that is wider than the tracker's from one frame to the next. */
function addJitter(sequence) {
  const noise = fc.sample(fc.integer({ min: -1000, max: 1000 }).map(Number), {
    numRuns: 997,
    seed: 3,
    unbiased: true,
  });
  let index = 0;
  const addNoise = (value, amplitude) => value + (noise[index++ % noise.length] / 1000) * amplitude;
  const jitterKeypoint = ({ x, y, z }) => ({
    x: addNoise(x, 0.005),
    y: addNoise(y, 0.005),
    z: addNoise(z, 0.03),
    confidence: addNoise(0.9, 0.05),
  });
  const frames = sequence.frames.map(({ t, joints }) => ({
    t,
    joints: Object.fromEntries(KEYPOINT_NAMES.map((name) => [name, jitterKeypoint(joints[name])])),
  }));
  return { ...sequence, frames };
}

test('a decoded record matches the frames to half a step', () => {
  fc.assert(
    fc.property(fc.array(frameArbitrary), (frames) => {
      const decoded = decodeKeypoints(encodeKeypoints({ width: 288, height: 512, frames }));
      const describeFrame = ({ t, joints }) => [t, joints === null];
      expect(decoded).toMatchObject({ width: 288, height: 512 });
      expect(decoded.frames.map(describeFrame)).toEqual(frames.map(describeFrame));
      expect(getLargestError(frames, decoded.frames, 'x')).toBeLessThan(0.000126);
      expect(getLargestError(frames, decoded.frames, 'y')).toBeLessThan(0.000126);
      expect(getLargestError(frames, decoded.frames, 'z')).toBeLessThan(0.00101);
      expect(getLargestError(frames, decoded.frames, 'confidence')).toBeLessThan(0.00501);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('encoding a decoded record gives the same record', () => {
  const record = encodeKeypoints(createSquatSequence());
  expect(encodeKeypoints(decodeKeypoints(record))).toBe(record);
});

test('a decoded record gives the same findings as the original frames', () => {
  const sequence = createSquatSequence({ faults: [{ repIndex: 3, trunkLeanDeg: 20 }] });
  const listFindings = (input) =>
    analyzeSequence(input, { profileId: 'bodyweight-squat', cameraAngle: 'side' }).metrics.map(
      ({ metric, state, finding }) => ({ metric, state, finding }),
    );
  expect(listFindings(decodeKeypoints(encodeKeypoints(sequence)))).toEqual(listFindings(sequence));
});

test('60 s of noisy keypoints at 30 fps take at most 200 KB', () => {
  const sequence = addJitter(createSquatSequence({ repCount: 20, leadInMs: 0, leadOutMs: 0 }));
  expect(sequence.frames.length).toBeGreaterThanOrEqual(1800);
  expect(encodeKeypoints(sequence).length).toBeLessThanOrEqual(200_000);
});

test('decodeKeypoints rejects an unknown version', () => {
  expect(() => decodeKeypoints('2;288;512;AA')).toThrow('expected version 1');
});

test('decodeKeypoints rejects a truncated record', () => {
  const record = encodeKeypoints(createSquatSequence({ repCount: 1 }));
  expect(() => decodeKeypoints(record.slice(0, -5))).toThrow('expected a base-64 digit');
});
