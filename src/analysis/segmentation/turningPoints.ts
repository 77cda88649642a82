import type { Sample } from '../sampling/poseSampler';

export interface TurningPoint {
  kind: 'valley' | 'peak';
  sample: Sample;
}

/** The extremes of the signal since the last turning point. */
export interface TurningState {
  /** Null until the signal first moves by the threshold. */
  direction: 'rising' | 'falling' | null;
  lowest: Sample;
  highest: Sample;
}

export function createTurningState(sample: Sample): TurningState {
  return { direction: null, lowest: sample, highest: sample };
}

/** Returns an extreme once the signal has left it by thresholdPx, so smaller reversals are ignored. */
export function updateTurningState(
  state: TurningState,
  sample: Sample,
  thresholdPx: number,
): TurningPoint | null {
  if (state.direction !== 'falling' && sample.signal > state.highest.signal) state.highest = sample;
  if (state.direction !== 'rising' && sample.signal < state.lowest.signal) state.lowest = sample;

  if (state.direction !== 'rising' && sample.signal - state.lowest.signal >= thresholdPx) {
    state.direction = 'rising';
    state.highest = sample;
    return { kind: 'valley', sample: state.lowest };
  }
  if (state.direction !== 'falling' && state.highest.signal - sample.signal >= thresholdPx) {
    state.direction = 'falling';
    state.lowest = sample;
    return { kind: 'peak', sample: state.highest };
  }
  return null;
}

/** Alternating valleys and peaks, with the extreme that the signal ends on. */
export function findTurningPoints(samples: readonly Sample[], thresholdPx: number): TurningPoint[] {
  const [firstSample] = samples;
  if (!firstSample) return [];
  const state = createTurningState(firstSample);
  const points: TurningPoint[] = [];
  for (const sample of samples) {
    const point = updateTurningState(state, sample, thresholdPx);
    if (point) points.push(point);
  }
  if (state.direction === 'rising') points.push({ kind: 'peak', sample: state.highest });
  if (state.direction === 'falling') points.push({ kind: 'valley', sample: state.lowest });
  return points;
}
