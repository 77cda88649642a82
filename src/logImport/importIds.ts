import { str as computeCrc32 } from 'crc-32';
import { lightFormat } from 'date-fns';

import { toWallClock } from '@/domain/timeZone';
import type { Workout } from './resolveLog';
import type { LogSource, SourceExercise } from './sourceLog';

/*
 * Imported rows have ids that follow from the file. A later export therefore finds them after any
 * edit here, and two phones that import one file hold the same rows when a backup joins them.
 */

const hashText = (text: string): string => (computeCrc32(text) >>> 0).toString(36);

/** The time has no seconds, because a spreadsheet drops them. */
export function listSessionIds(source: LogSource, workouts: Workout[]): string[] {
  const counts = new Map<string, number>();
  return workouts.map(({ startedAtMs, hasTime }) => {
    const time = hasTime ? lightFormat(toWallClock(startedAtMs), 'HHmm') : source;
    const start = `${lightFormat(toWallClock(startedAtMs), 'yyyyMMdd')}_${time}`;
    const ordinal = counts.get(start) ?? 0;
    counts.set(start, ordinal + 1);
    return `i${start}_${ordinal}`;
  });
}

/** The id of a set is this prefix and a number. */
export function getSetIdPrefix(sessionId: string, exercise: SourceExercise): string {
  return `${sessionId}_${hashText(exercise.key)}_`;
}

/** Two checksums make a collision among thousands of names negligible. */
export function getCustomExerciseId({ key }: SourceExercise): string {
  return `i${hashText(key)}_${hashText([...key].reverse().join(''))}`;
}
