import { toRadians } from '@/math/angles';
import type { Size } from '@/math/size';
import type { PoseEstimate } from './decodePose';
import type { Region } from './region';
import type { TrackingPlan } from './trackingPlan';

/** A seed's size and position, as fractions of the frame's longer side. */
interface SeedLayout {
  size: number;
  /** Offset from the frame's center, along its longer side. */
  offset: number;
  /** Offset toward the feet. A close-up of the upper body has the hips at the frame's edge. */
  footwardOffset?: number;
}

/** The first seed matches the guide figure. The list is symmetric, so mirroring has no effect. */
const FOREGROUND_SEED_LAYOUTS: SeedLayout[] = [
  { size: 0.8, offset: 0 },
  { size: 1.2, offset: 0 },
  { size: 0.6, offset: 0.17 },
  { size: 0.6, offset: -0.17 },
];
const ALL_SEED_LAYOUTS: SeedLayout[] = [
  ...FOREGROUND_SEED_LAYOUTS,
  // Not tried while a body is tracked: this seed can read a deep squat as a close-up.
  { size: 1.6, offset: 0, footwardOffset: 0.24 },
  { size: 0.45, offset: 0 },
  { size: 0.5, offset: 0.33 },
  { size: 0.5, offset: -0.33 },
  { size: 0.35, offset: 0.15 },
  { size: 0.35, offset: -0.15 },
];

/** A seed is re-centered on the body that it found for as long as the score rises by this much. */
const MIN_SCORE_GAIN = 0.03;

/** One pass over the seed regions, one inference at a time. */
export interface Search {
  region: Region;
  /** Score of the estimate that region came from; null while region is a seed. */
  score: number | null;
  remainingSeeds: Region[];
}

export function listSeedRegions(
  plan: TrackingPlan,
  { width, height }: Size,
  scope: 'foreground' | 'wholeFrame',
): Region[] {
  'worklet';
  const longerSide = Math.max(width, height);
  const rotations = plan.seedTiltsDeg
    .flatMap((tiltDeg) => (tiltDeg === 0 ? [0] : [tiltDeg, -tiltDeg]))
    .map((tiltDeg) => toRadians(tiltDeg));
  const layouts = scope === 'foreground' ? FOREGROUND_SEED_LAYOUTS : ALL_SEED_LAYOUTS;
  return layouts.flatMap(({ size, offset, footwardOffset = 0 }) =>
    rotations.map((rotation) => {
      const offsetX = (width > height ? offset : 0) - footwardOffset * Math.sin(rotation);
      const offsetY = (width > height ? 0 : offset) + footwardOffset * Math.cos(rotation);
      return {
        centerX: width / 2 + offsetX * longerSide,
        centerY: height / 2 + offsetY * longerSide,
        size: size * longerSide,
        rotation,
      };
    }),
  );
}

/** Returns null when seeds is empty. */
export function startSearch(seeds: Region[]): Search | null {
  'worklet';
  const region = seeds[0];
  return region ? { region, score: null, remainingSeeds: seeds.slice(1) } : null;
}

/** Returns the search re-centered on estimate, or null when its seed has converged. */
export function refineSearch(search: Search, estimate: PoseEstimate): Search | null {
  'worklet';
  if (search.score !== null && estimate.score < search.score + MIN_SCORE_GAIN) return null;
  return { ...search, region: estimate.region, score: estimate.score };
}
