import { act } from '@testing-library/react-native';

/** Replaces the timers until the test ends. Call it before renderApp. */
export function installFakeTimers() {
  // SQLite callbacks and React's scheduler depend on these.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
}

/** Runs the timers that are due within durationMs. It does not advance services.clock. */
export function advanceTimers(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

afterEach(() => void jest.useRealTimers());
