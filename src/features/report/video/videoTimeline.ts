import type { Rep } from '@/analysis/setReport';
import { clamp } from '@/math/clamp';
import { lerp } from '@/math/interpolation';
import { computeMean } from '@/math/statistics';

/** Time after a rep's start within which findPreviousRep returns the preceding rep. */
const RESTART_WINDOW_MS = 600;
/** Maximum amount by which a player's reported time precedes the seek target. */
const SEEK_TOLERANCE_MS = 50;

/** Returns the latest rep that has started by timeMs, or undefined before the first. */
export function findRepAt(reps: readonly Rep[], timeMs: number): Rep | undefined {
  return reps.filter((rep) => rep.startMs <= timeMs + SEEK_TOLERANCE_MS).at(-1);
}

export function findNextRep(reps: readonly Rep[], timeMs: number): Rep | undefined {
  return reps[(findRepAt(reps, timeMs)?.index ?? -1) + 1];
}

export function findPreviousRep(reps: readonly Rep[], timeMs: number): Rep | undefined {
  return findRepAt(reps, timeMs - RESTART_WINDOW_MS);
}

export interface TimelineSegment {
  startMs: number;
  endMs: number;
}

/** Returns one segment per rep, ending at the next rep's start, or one for a video without reps. */
export function listSegments(reps: readonly Rep[], durationMs: number): TimelineSegment[] {
  if (reps.length === 0) return [{ startMs: 0, endMs: durationMs }];
  return reps.map(({ index, startMs, endMs }) => ({
    startMs,
    endMs: reps[index + 1]?.startMs ?? endMs,
  }));
}

/** Segments are drawn equally wide, so a time maps to the timeline through its segment. */
export function toTimelineFraction(segments: readonly TimelineSegment[], timeMs: number): number {
  const getPlayedFraction = ({ startMs, endMs }: TimelineSegment): number =>
    clamp((timeMs - startMs) / (endMs - startMs || 1), 0, 1);
  return computeMean(segments.map(getPlayedFraction));
}

export function toTimeMs(segments: readonly TimelineSegment[], fraction: number): number {
  const position = clamp(fraction, 0, 1) * segments.length;
  const index = Math.min(segments.length - 1, Math.floor(position));
  const { startMs = 0, endMs = 0 } = segments[index] ?? {};
  return lerp(startMs, endMs, position - index);
}
