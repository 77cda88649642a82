/*
 * Hermes reads the time zone once per launch, so after a flight Date's local fields are those of the
 * old zone. Every conversion between a time and the wall clock goes through this module.
 */

/** Formats a time in the phone's zone; null while that is the zone that Date uses. */
let wallClockFormat: Intl.DateTimeFormat | null = null;

/** timeZone is an IANA name, or null for the zone that Date uses. Throws on an unknown name. */
export function setTimeZone(timeZone: string | null): void {
  wallClockFormat = timeZone
    ? new Intl.DateTimeFormat('en-US', {
        timeZone,
        hour12: false,
        year: 'numeric',
        month: 'numeric',
        day: 'numeric',
        hour: 'numeric',
        minute: 'numeric',
        second: 'numeric',
      })
    : null;
}

/**
 * Returns a Date whose local fields show the phone's wall clock at timeMs, for formatting and calendar
 * arithmetic. Its getTime() is not a time: fromWallClock returns that.
 */
export function toWallClock(timeMs: number): Date {
  if (!wallClockFormat) return new Date(timeMs);
  const fields = wallClockFormat.format(timeMs).match(/\d+/g) ?? [];
  const [month = 1, day, year = NaN, hour = 0, minute, second] = fields.map(Number);
  const millisecond = new Date(timeMs).getUTCMilliseconds();
  // With hour12=false the hour after midnight is 24 on some engines.
  return new Date(year, month - 1, day, hour % 24, minute, second, millisecond);
}

/** Returns the time at which the phone's wall clock shows the local fields of wallClock. */
export function fromWallClock(wallClock: Date): number {
  const correctGuess = (guessMs: number): number =>
    guessMs + wallClock.getTime() - toWallClock(guessMs).getTime();
  // The first guess can lie on the other side of a daylight saving change.
  return correctGuess(correctGuess(wallClock.getTime()));
}
