import type { Sample } from '../sampling/poseSampler';

export interface TurningPoint {
  kind: 'valley' | 'peak';
  sample: Sample;
}

/**
 * Alternating valleys and peaks, with the extreme that the signal ends on. A reversal of less than
 * thresholdPx is ignored.
 */
export function findTurningPoints(samples: readonly Sample[], thresholdPx: number): TurningPoint[] {
  const [firstSample] = samples;
  if (!firstSample) return [];
  const points: TurningPoint[] = [];
  let direction: 'rising' | 'falling' | null = null;
  let lowest = firstSample;
  let highest = firstSample;
  for (const sample of samples) {
    if (sample.signal > highest.signal) highest = sample;
    if (sample.signal < lowest.signal) lowest = sample;
    if (direction !== 'rising' && sample.signal - lowest.signal > thresholdPx) {
      points.push({ kind: 'valley', sample: lowest });
      direction = 'rising';
      highest = sample;
    } else if (direction !== 'falling' && highest.signal - sample.signal > thresholdPx) {
      points.push({ kind: 'peak', sample: highest });
      direction = 'falling';
      lowest = sample;
    }
  }
  if (direction === 'rising') points.push({ kind: 'peak', sample: highest });
  if (direction === 'falling') points.push({ kind: 'valley', sample: lowest });
  return points;
}
