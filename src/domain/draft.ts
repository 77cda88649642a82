import type { FilmingSetup } from '@/exercises/identifiers';

export const MAX_VIDEO_DURATION_MS = 5 * 60 * 1000;

/** A recording or an imported video that is not yet a set. */
export interface Draft extends FilmingSetup {
  /** Becomes the id of the set, so that a draft cannot be saved twice. */
  id: string;
  source: 'camera' | 'library';
  startedAtMs: number;
  videoFileName: string;
  /** Null until the recording is finished. */
  durationMs: number | null;
  isInterrupted: boolean;
}
