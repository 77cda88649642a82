import { isTrackingSparse } from './trackingDensity';

function createSequence(framesPerSecond, isIncluded = () => true) {
  const frames = Array.from({ length: 20 * framesPerSecond }, (_, index) => ({
    t: (index * 1000) / framesPerSecond,
    joints: null,
  }));
  return { width: 9, height: 16, frames: frames.filter(({ t }) => isIncluded(t)) };
}

test.each([
  ['15 fps', false, createSequence(15)],
  ['a stall of half a second', false, createSequence(15, (t) => t < 5000 || t > 5500)],
  ['6 fps', true, createSequence(6)],
  ['a stall of two seconds', true, createSequence(15, (t) => t < 5000 || t > 7000)],
  ['frames that stop halfway', true, createSequence(15, (t) => t < 10_000)],
  ['no frames', true, createSequence(15, () => false)],
])('isTrackingSparse of %s is %s', (_description, expected, sequence) => {
  expect(isTrackingSparse(sequence, 20_000)).toBe(expected);
});
