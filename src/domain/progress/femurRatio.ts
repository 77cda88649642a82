import { getUsableFemurTibiaRatio } from '@/analysis/measurement/femurTibia';

export interface FemurRatio {
  sampleCount: number;
  /** Is null until sampleCount reaches the minimum. */
  mean: number | null;
}

export function summarizeFemurSamples(samples: number[]): FemurRatio {
  return { sampleCount: samples.length, mean: getUsableFemurTibiaRatio(samples) };
}

/** Removes one occurrence of sample, since other sets may have measured the same value. */
export function removeFemurSample(samples: number[], sample: number): number[] {
  const sampleIndex = samples.indexOf(sample);
  return samples.filter((_, index) => index !== sampleIndex);
}
