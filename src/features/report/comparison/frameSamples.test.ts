import { analyzeSequence } from '@/analysis/analyzeSequence';
import { createRepComparison, selectResult } from '@/figure/overlay/comparison';
import { createOverlaySource } from '@/figure/overlay/overlaySource';
import { createSquatSequence } from '@/test/fixtures/demonstrationSequences';
import { listFrameSamples, computeFrameBounds } from './frameSamples';

const SETUP = { profileId: 'bodyweight-squat', cameraAngle: 'side' } as const;
const SEQUENCE = createSquatSequence({ repCount: 2, faults: [{ repIndex: 1, trunkLeanDeg: 20 }] });
const REPORT = analyzeSequence(SEQUENCE, SETUP);

/** Between the two reps, the picture moves sideways by panX, a fraction of the frame. */
function sampleBestRep(panX: number) {
  const frames = SEQUENCE.frames.map(({ t, joints }) => {
    const offset = t > REPORT.reps[0].endMs + 100 ? panX : 0;
    const entries = Object.entries(joints).map(([name, joint]) => [
      name,
      { ...joint, x: joint.x + offset },
    ]);
    return { t, joints: Object.fromEntries(entries) };
  });
  const source = createOverlaySource({ ...SEQUENCE, frames }, SETUP, REPORT);
  const comparison = createRepComparison(REPORT, selectResult(REPORT));
  return { source, samples: listFrameSamples(source, comparison, comparison.reference) };
}

test('listFrameSamples returns a zero shift for a static camera', () => {
  expect(sampleBestRep(0.005).samples[10].shift).toEqual({ x: 0, y: 0 });
});

test('listFrameSamples returns a shift equal to the camera pan', () => {
  expect(sampleBestRep(0.1).samples[10].shift.x).toBeCloseTo(0.1);
});

test('computeFrameBounds keeps the measured segments inside the stage', () => {
  const { source, samples } = sampleBestRep(0);
  const stage = { width: 350, height: 300 };

  const frame = computeFrameBounds(source, samples, stage);

  for (const { x, y } of samples.flatMap(({ chains }) => chains.flat())) {
    expect(Math.abs(frame.x + x * frame.width - stage.width / 2)).toBeLessThan(stage.width / 2);
    expect(Math.abs(frame.y + y * frame.height - stage.height / 2)).toBeLessThan(stage.height / 2);
  }
});

test('computeFrameBounds keeps the top of the head inside a wide stage', () => {
  const { source, samples } = sampleBestRep(0);
  const { leftEar, leftShoulder } = SEQUENCE.frames[0].joints;
  const crownY = leftEar.y - 0.7 * (leftShoulder.y - leftEar.y);

  const frame = computeFrameBounds(source, samples, { width: 350, height: 200 });

  expect(frame.y + crownY * frame.height).toBeGreaterThan(0);
});
