const padToTwoDigits = (value: number): string => String(value).padStart(2, '0');

/** Returns "0:18", "24:18" or "1:04:18". */
export function formatClockDuration(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padToTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padToTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Rounds up, so that "0:00" shows only when no time remains. */
export function formatCountdown(remainingMs: number): string {
  return formatClockDuration(Math.ceil(remainingMs / 1000) * 1000);
}
