import { useCallback, useLayoutEffect, useRef } from 'react';

/**
 * Returns a function with a constant identity that calls the latest callback. Unlike the result of
 * useEffectEvent, it can be passed to a memoized child.
 */
export function useStableCallback<Arguments extends unknown[]>(
  callback: (...parameters: Arguments) => void,
): (...parameters: Arguments) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...parameters) => callbackRef.current(...parameters), []);
}
