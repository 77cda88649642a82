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
