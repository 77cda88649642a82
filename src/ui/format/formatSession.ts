import type { ProfileId } from '@/exercises/identifiers';
import { getProfileExercise } from '@/exercises/library/builtInExercises';
import { getBodyRegion } from '@/exercises/library/exercise';
import { BODY_AREA_LABELS } from '@/exercises/library/labels';
import { formatCount } from './formatCount';

const MS_PER_MINUTE = 60_000;

export function toMinuteCount(durationMs: number): number {
  return Math.round(durationMs / MS_PER_MINUTE);
}

/** Returns "11 sets · 52 min", or "11 sets" when durationMs rounds to 0, as for a backdated day. */
export function formatSessionTotals(setCount: number, durationMs: number): string {
  const minuteCount = toMinuteCount(durationMs);
  const setText = formatCount(setCount, 'set');
  return minuteCount > 0 ? `${setText} · ${minuteCount} min` : setText;
}

/** Names a session by its body areas: "Legs", "Chest and shoulders", "Full body". */
export function formatSessionTitle(exerciseIds: readonly ProfileId[]): string {
  const areas = [
    ...new Set(exerciseIds.map((exerciseId) => getBodyRegion(getProfileExercise(exerciseId).area))),
  ];
  if (areas.length > 2) return areas.includes('legs') ? 'Full body' : 'Upper body';
  return areas
    .map((area, index) =>
      index === 0 ? BODY_AREA_LABELS[area] : BODY_AREA_LABELS[area].toLowerCase(),
    )
    .join(' and ');
}
