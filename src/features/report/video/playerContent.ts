import type { Rep } from '@/analysis/setReport';
import type { PoseSequence } from '@/pose/poseSequence';

export interface PlayerContent {
  uri: string;
  durationMs: number;
  /** Empty before the set is analyzed. */
  reps: readonly Rep[];
  flaggedRepIndex: number | null;
  /** Null when nobody was tracked. */
  sequence: PoseSequence | null;
}

/** What the lifter has chosen. It carries over between the card and the full screen. */
export interface PlayerOptions {
  playbackRate: number;
  hasSkeleton: boolean;
}
