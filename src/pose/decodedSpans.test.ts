import * as fc from 'fast-check';

import { createInferredPose } from '@/test/fixtures/inferredPose';
import { listUnsteadySpans, mergeFrames } from './decodedSpans';

const FRAME_SIZE = { width: 200, height: 200 };
const HIDDEN = { confidence: 0.2 };

/** Each entry has the changed joints of a decoded frame, or is 'noBody' or 'damaged'. */
function listUnsteadyIndices(entries) {
  const spans = entries.map((entry, index) => {
    const pose = createInferredPose(133 * index, typeof entry === 'string' ? {} : entry);
    const estimate = entry === 'noBody' ? null : pose.estimate;
    return {
      tracker: { state: { ...pose, estimate, frameSize: FRAME_SIZE } },
      isDamaged: entry === 'damaged',
      skippedTimesMs: [],
    };
  });
  return listUnsteadySpans(spans).map((span) => spans.indexOf(span));
}

const moveWrist = (heights) => heights.map((y) => ({ leftWrist: { y } }));

describe('listUnsteadySpans', () => {
  test('returns none for a movement at a constant speed', () => {
    expect(listUnsteadyIndices(moveWrist([0.2, 0.3, 0.4, 0.5, 0.6]))).toEqual([]);
  });

  test('returns the spans before and after a sharp turnaround', () => {
    expect(listUnsteadyIndices(moveWrist([0.3, 0.4, 0.5, 0.4, 0.3]))).toEqual([1, 2]);
  });

  test('returns the span that hides a turnaround between two equal poses', () => {
    expect(listUnsteadyIndices(moveWrist([0.3, 0.4, 0.5, 0.5, 0.4, 0.3]))).toContain(2);
  });

  test('ignores the jump of a hidden joint', () => {
    expect(listUnsteadyIndices([{}, { leftWrist: { ...HIDDEN, x: 0.9 } }, {}])).toEqual([]);
  });

  test('returns the spans around a pose without a visible shoulder', () => {
    const pose = { leftShoulder: HIDDEN, rightShoulder: HIDDEN };
    expect(listUnsteadyIndices([{}, pose, {}])).toEqual([0, 1]);
  });

  test('returns none while nobody is in the picture', () => {
    expect(listUnsteadyIndices(['noBody', 'noBody', 'noBody'])).toEqual([]);
  });

  test.each(['noBody', 'damaged'])('returns the spans around a %s frame', (entry) => {
    expect(listUnsteadyIndices([{}, entry, {}])).toEqual([0, 1]);
  });
});

describe('mergeFrames', () => {
  const createFrame = (t) => ({ t, joints: createInferredPose(t).estimate.joints });

  test('gives a skipped time the joints of the frame before it', () => {
    const [first, second] = [createFrame(0), createFrame(133)];
    expect(mergeFrames([second, first], [67])[1].joints).toBe(first.joints);
  });

  test('prefers a decoded frame to a skipped time that equals its own', () => {
    const [first, second] = [createFrame(0), createFrame(200)];
    expect(mergeFrames([first, second], [200])[1].joints).toBe(second.joints);
  });

  test('returns each time once, in ascending order', () => {
    const times = fc.array(fc.nat(20));
    fc.assert(
      fc.property(times, times, (decodedMs, skippedMs) => {
        const frames = mergeFrames(decodedMs.map(createFrame), skippedMs);
        const expectedMs = [...new Set([...decodedMs, ...skippedMs])].sort((a, b) => a - b);
        expect(frames.map(({ t }) => t)).toEqual(expectedMs);
      }),
      { seed: 1 },
    );
  });
});
