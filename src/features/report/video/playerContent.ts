import type { Rep } from '@/analysis/setReport';
import type { PoseSequence } from '@/pose/poseSequence';

export interface PlayerContent {
  uri: string;
  durationMs: number;
  /** Empty before the set is analyzed. */
  reps: readonly Rep[];
  flaggedRepIndices: readonly number[];
  /** The keypoints, or null when no frame has joints. */
  sequence: PoseSequence | null;
}

/** Player settings that the card and the full-screen player share. */
export interface PlayerOptions {
  playbackRate: number;
  hasSkeleton: boolean;
}
