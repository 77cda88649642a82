import type { Framing } from '@/analysis/framing';

/** Longer than a tracking dropout or a step past the edge, and short enough to feel immediate. */
const FRAMING_SETTLE_DURATION_MS = 500;

const getKey = (framing: Framing): string =>
  framing.state === 'cutOff' ? framing.detail : framing.state;

/**
 * Returns a function that takes each frame's framing and returns the one to show. That changes once
 * every frame has disagreed with it for the settle duration, and then to the most frequent of them.
 */
export function createFramingFilter(): (framing: Framing, timeMs: number) => Framing | null {
  let settled: Framing | null = null;
  let pending: { framing: Framing; timeMs: number }[] = [];

  const countPending = (framing: Framing): number =>
    pending.filter((entry) => getKey(entry.framing) === getKey(framing)).length;

  return (framing, timeMs) => {
    if (settled && getKey(settled) === getKey(framing)) {
      pending = [];
      return settled;
    }
    // Time restarts from 0 when a recording starts.
    pending = [...pending.filter((entry) => entry.timeMs <= timeMs), { framing, timeMs }];
    if (timeMs - (pending[0]?.timeMs ?? timeMs) >= FRAMING_SETTLE_DURATION_MS) {
      settled = pending
        .map((entry) => entry.framing)
        .reduce((best, other) => (countPending(other) >= countPending(best) ? other : best));
      pending = [];
    }
    return settled;
  };
}
