import type { Framing } from '@/analysis/framing';

/** Debounce duration: longer than a tracking dropout or a brief step out of the frame. */
const FRAMING_DEBOUNCE_DURATION_MS = 500;

const getKey = (framing: Framing): string =>
  framing.state === 'cutOff' ? framing.detail : framing.state;

/**
 * Returns a debounce function from each frame's framing to the one to display. Its result changes
 * once every frame has differed from it for FRAMING_DEBOUNCE_DURATION_MS, and then to the most
 * frequent framing of those frames.
 */
export function createFramingFilter(): (framing: Framing, timeMs: number) => Framing | null {
  let stableFraming: Framing | null = null;
  let pendingSamples: { framing: Framing; timeMs: number }[] = [];

  const countPending = (framing: Framing): number =>
    pendingSamples.filter((entry) => getKey(entry.framing) === getKey(framing)).length;

  return (framing, timeMs) => {
    if (stableFraming && getKey(stableFraming) === getKey(framing)) {
      pendingSamples = [];
      return stableFraming;
    }
    // Time restarts from 0 when a recording starts.
    pendingSamples = [
      ...pendingSamples.filter((entry) => entry.timeMs <= timeMs),
      { framing, timeMs },
    ];
    if (timeMs - (pendingSamples[0]?.timeMs ?? timeMs) >= FRAMING_DEBOUNCE_DURATION_MS) {
      stableFraming = pendingSamples
        .map((entry) => entry.framing)
        .reduce((best, other) => (countPending(other) >= countPending(best) ? other : best));
      pendingSamples = [];
    }
    return stableFraming;
  };
}
