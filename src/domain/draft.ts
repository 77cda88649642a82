import type { Cue } from '@/analysis/setReport';
import type { FilmingSetup } from './filmingSetup';
import { toLocalDate, type LocalDate } from './localDate';
import { SESSION_TIMEOUT_MS } from './log/session';

export const MAX_VIDEO_DURATION_MS = 5 * 60 * 1000;

/** A draft is a recording or an imported video that is not yet a set. */
export interface Draft extends FilmingSetup {
  /** Becomes the id of the set, so that a draft cannot be saved twice. */
  id: string;
  source: 'camera' | 'library';
  startedAtMs: number;
  videoFileName: string;
  /** Is null until the recording is finished. */
  durationMs: number | null;
  isInterrupted: boolean;
  /** Is the live cue that the lifter was given. */
  cue: Cue | null;
}

/** Returns when the recording ended. */
export function getRecordedAtMs(draft: Draft, durationMs: number): number {
  return draft.startedAtMs + durationMs;
}

/** Returns the date of a recording that is at least SESSION_TIMEOUT_MS old, or else undefined. */
export function getOldRecordingDate(
  recordedAtMs: number | undefined,
  nowMs: number,
): LocalDate | undefined {
  const isOld = recordedAtMs !== undefined && nowMs - recordedAtMs >= SESSION_TIMEOUT_MS;
  return isOld ? toLocalDate(recordedAtMs) : undefined;
}
