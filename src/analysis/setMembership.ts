import { getProgress, hasReturned, type Cycle } from './cycle';
import { computeMedianStance, getStance, isSameStance } from './cycleChecks';
import { getItem } from './lists';
import { computeMedian } from './statistics';

/** Each end of the set is compared with this many cycles, so that a drifting camera drops none. */
const NEIGHBOR_COUNT = 5;

/** How far a cycle's amplitude and duration may be from the reps' for it to be in their rhythm. */
const MAX_AMPLITUDE_RATIO = 1.6;
const MAX_DURATION_RATIO = 1.7;

/** Drops cycles at either end that were done elsewhere, such as a crouch at the phone. */
export function removeOtherStances(cycles: readonly Cycle[]): Cycle[] {
  const isAtSetStance = (cycle: Cycle, neighbors: readonly Cycle[]): boolean =>
    neighbors.length < 3 ||
    isSameStance(
      getStance(cycle.turnaround),
      computeMedianStance(neighbors.map((neighbor) => neighbor.turnaround)),
    );
  const kept = [...cycles];
  while (kept.length > 0 && !isAtSetStance(getItem(kept, 0), kept.slice(0, NEIGHBOR_COUNT))) {
    kept.shift();
  }
  while (
    kept.length > 0 &&
    !isAtSetStance(getItem(kept, kept.length - 1), kept.slice(-NEIGHBOR_COUNT))
  ) {
    kept.pop();
  }
  return kept;
}

function getDurationMs({ start, end }: Cycle): number {
  return end.timeMs - start.timeMs;
}

function isWithinRatio(value: number, typical: number, maxRatio: number): boolean {
  return value <= typical * maxRatio && typical <= value * maxRatio;
}

/**
 * Adds the rejected candidates that continue the rhythm of the accepted ones. A tracking glitch can
 * make a rep look like a walk; such a rep is counted, and marked so that it is not measured.
 */
export function addMistrackedReps(
  candidates: readonly Cycle[],
  accepted: readonly Cycle[],
): Cycle[] {
  const complete = accepted.filter(hasReturned);
  if (complete.length < 2) return [...accepted];
  const amplitude = computeMedian(complete.map((cycle) => cycle.amplitude));
  const durationMs = computeMedian(complete.map(getDurationMs));
  const members = new Set(accepted);

  for (const order of [candidates, [...candidates].reverse()]) {
    order.forEach((cycle, index) => {
      const neighbor = order[index - 1];
      if (!neighbor || !members.has(neighbor)) return;
      const restMs =
        Math.max(cycle.start.timeMs, neighbor.start.timeMs) -
        Math.min(cycle.end.timeMs, neighbor.end.timeMs);
      const isInRhythm =
        restMs <= durationMs / 2 &&
        Math.abs(getProgress(cycle, cycle.end)) <= 1 - 1 / MAX_AMPLITUDE_RATIO &&
        isWithinRatio(cycle.amplitude, amplitude, MAX_AMPLITUDE_RATIO) &&
        isWithinRatio(getDurationMs(cycle), durationMs, MAX_DURATION_RATIO);
      if (isInRhythm) members.add(cycle);
    });
  }
  const trusted = new Set(accepted);
  return candidates
    .filter((cycle) => members.has(cycle))
    .map((cycle) => (trusted.has(cycle) ? cycle : { ...cycle, isMistracked: true }));
}
