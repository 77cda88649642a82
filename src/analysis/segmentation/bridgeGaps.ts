import { findMaximum, getItem, listIntegers } from '@/math/arrays';
import { lerp } from '@/math/interpolation';
import type { Sample } from '../sampling/poseSampler';

/** A longer gap can hold anything, such as a rest or the walk to another position. */
const MAX_BRIDGED_GAP_MS = 2000;

/** The number of samples on each side of a gap that are matched: about half a second. */
const CONTEXT_LENGTH = 8;

/** The number of samples on each side of a gap that are searched for a match: about 20 s. */
const SEARCH_RADIUS = 300;

/**
 * Fills each short gap with the stretch of the set that begins and ends most like it, so that a
 * gap over a turnaround, a start or a whole rep changes no count. The added samples have
 * isBesideGap set, and are never measured.
 */
export function bridgeGaps(samples: readonly Sample[]): readonly Sample[] {
  if (!samples.some((sample) => sample.isAfterGap)) return samples;
  return samples.flatMap((sample, index) =>
    sample.isAfterGap ? [...createBridge(samples, index), sample] : sample,
  );
}

/** The samples for the gap before samples[afterIndex]; none without a gapless stretch to copy. */
function createBridge(samples: readonly Sample[], afterIndex: number): Sample[] {
  const before = samples[afterIndex - 1];
  const after = getItem(samples, afterIndex);
  if (!before || after.timeMs - before.timeMs > MAX_BRIDGED_GAP_MS) return [];
  const gapMs = after.timeMs - before.timeMs;

  const matches = listIntegers(
    Math.max(0, afterIndex - SEARCH_RADIUS),
    Math.min(samples.length - 1, afterIndex + SEARCH_RADIUS),
  ).flatMap((fromIndex) => {
    const toIndex = findStretchEnd(samples, fromIndex, gapMs);
    if (toIndex === null) return [];
    return { fromIndex, toIndex, error: measureMismatch(samples, afterIndex, fromIndex, toIndex) };
  });
  const match = findMaximum(matches, ({ error }) => -error);
  if (!match) return [];

  const from = getItem(samples, match.fromIndex);
  const to = getItem(samples, match.toIndex);
  return samples.slice(match.fromIndex + 1, match.toIndex).map((sample) => {
    const fraction = (sample.timeMs - from.timeMs) / (to.timeMs - from.timeMs);
    return {
      ...(fraction < 0.5 ? before : after),
      left: sample.left,
      right: sample.right,
      timeMs: Math.round(lerp(before.timeMs, after.timeMs, fraction)),
      signal: sample.signal + lerp(before.signal - from.signal, after.signal - to.signal, fraction),
      isAfterGap: true,
    };
  });
}

/** Index of the sample about durationMs after samples[fromIndex]; null with a gap between them. */
function findStretchEnd(
  samples: readonly Sample[],
  fromIndex: number,
  durationMs: number,
): number | null {
  const toMs = getItem(samples, fromIndex).timeMs + durationMs;
  for (let index = fromIndex + 1; index < samples.length; index++) {
    const { timeMs, isAfterGap } = getItem(samples, index);
    if (isAfterGap) return null;
    if (timeMs >= toMs) return index;
  }
  return null;
}

/** Sum of squared differences between the signal around the gap and that around the stretch. */
function measureMismatch(
  samples: readonly Sample[],
  afterIndex: number,
  fromIndex: number,
  toIndex: number,
): number {
  const first = getItem(samples, 0);
  const last = getItem(samples, samples.length - 1);
  let sum = 0;
  for (let offset = 0; offset < CONTEXT_LENGTH; offset++) {
    const before =
      (samples[afterIndex - 1 - offset] ?? first).signal -
      (samples[fromIndex - offset] ?? first).signal;
    const after =
      (samples[afterIndex + offset] ?? last).signal - (samples[toIndex + offset] ?? last).signal;
    sum += before * before + after * after;
  }
  return sum;
}
