import { isolateWorklet } from './isolateWorklet';

test('isolateWorklet rejects a call to a function that is not a worklet', () => {
  const computeSquare = (value) => value * value;
  function computeArea(side) {
    'worklet';
    return computeSquare(side);
  }
  expect(() => isolateWorklet(computeArea)).toThrow('computeArea.computeSquare is not a worklet');
});

test('isolateWorklet gives the worklet a copy of a captured object', () => {
  const counter = { count: 0 };
  function incrementCount() {
    'worklet';
    return ++counter.count;
  }
  expect([isolateWorklet(incrementCount)(), counter.count]).toEqual([1, 0]);
});
