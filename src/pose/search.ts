import { toRadians } from '@/math/angles';
import type { Size } from '@/math/size';
import type { PoseEstimate } from './decodePose';
import type { Region } from './region';
import type { TrackingPlan } from './trackingPlan';

/** In fractions of the frame's longer side. */
interface Placement {
  size: number;
  /** From the frame's center, along its longer side. */
  offset: number;
  /** Toward the feet. A close-up of the upper body has the hips at the frame's edge. */
  footwardOffset?: number;
}

/** They start where the guide figure stands, and are symmetric so that mirroring changes nothing. */
const FOREGROUND_PLACEMENTS: Placement[] = [
  { size: 0.8, offset: 0 },
  { size: 1.2, offset: 0 },
  { size: 0.6, offset: 0.17 },
  { size: 0.6, offset: -0.17 },
];
const ALL_PLACEMENTS: Placement[] = [
  ...FOREGROUND_PLACEMENTS,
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
  const placements = scope === 'foreground' ? FOREGROUND_PLACEMENTS : ALL_PLACEMENTS;
  return placements.flatMap(({ size, offset, footwardOffset = 0 }) =>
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
