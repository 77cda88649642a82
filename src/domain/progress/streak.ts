import { addLocalDays, DAYS_PER_WEEK, getWeekStart, type LocalDate } from '../localDate';
import { DEFAULT_SETTINGS } from '../settings';

export interface TargetChange {
  fromWeek: LocalDate;
  weeklyTarget: number;
}

export interface WeekCount {
  weekStart: LocalDate;
  /** Counts the sessions with at least one set. */
  sessionCount: number;
}

export interface WeekTally extends WeekCount {
  /** Counts the consecutive weeks on target up to this one. Is 0 when it is below its target. */
  runLength: number;
}

export interface WeekProgress extends WeekCount {
  weeklyTarget: number;
  isTargetMet: boolean;
}

export function getPreviousWeek(weekStart: LocalDate): LocalDate {
  return addLocalDays(weekStart, -DAYS_PER_WEEK);
}

/** targetHistory is ascending. Weeks before its first entry use that entry. */
export function getWeeklyTarget(targetHistory: TargetChange[], weekStart: LocalDate): number {
  const change = targetHistory.findLast(({ fromWeek }) => fromWeek <= weekStart);
  return (change ?? targetHistory[0] ?? DEFAULT_SETTINGS).weeklyTarget;
}

/** Applies weeklyTarget from the week of today. Completed weeks keep their target. */
export function changeWeeklyTarget(
  targetHistory: TargetChange[],
  weeklyTarget: number,
  today: LocalDate,
): TargetChange[] {
  const fromWeek = getWeekStart(today);
  const earlierChanges = targetHistory.filter((change) => change.fromWeek < fromWeek);
  // The first entry also applies to all earlier weeks, so it is moved back instead of replaced.
  const [firstChange] = targetHistory;
  if (firstChange && earlierChanges.length === 0) {
    earlierChanges.push({ ...firstChange, fromWeek: getPreviousWeek(fromWeek) });
  }
  return [...earlierChanges, { fromWeek, weeklyTarget }];
}

/**
 * Is changeWeeklyTarget for a clock that may have been set back: each of laterWeeks, which are
 * after the week of today and already have sessions, keeps its target.
 */
export function changeWeeklyTargetAround(
  targetHistory: TargetChange[],
  weeklyTarget: number,
  { today, laterWeeks }: { today: LocalDate; laterWeeks: LocalDate[] },
): TargetChange[] {
  let changes = changeWeeklyTarget(targetHistory, weeklyTarget, today);
  for (const weekStart of laterWeeks) {
    const storedTarget = getWeeklyTarget(targetHistory, weekStart);
    if (storedTarget === weeklyTarget) continue;
    changes = changeWeeklyTarget(changes, storedTarget, weekStart);
    changes = changeWeeklyTarget(changes, weeklyTarget, addLocalDays(weekStart, DAYS_PER_WEEK));
  }
  return changes;
}

/** Uses restoredHistory until localHistory's first entry or firstLocalDate, whichever is later. */
export function mergeTargetHistories(
  restoredHistory: TargetChange[],
  localHistory: TargetChange[],
  firstLocalDate: LocalDate,
): TargetChange[] {
  const [firstLocalChange] = localHistory;
  if (!firstLocalChange) return restoredHistory;
  const firstLocalWeek = getWeekStart(firstLocalDate);
  const fromWeek =
    firstLocalWeek > firstLocalChange.fromWeek ? firstLocalWeek : firstLocalChange.fromWeek;
  return [
    ...changeWeeklyTarget(restoredHistory, getWeeklyTarget(localHistory, fromWeek), fromWeek),
    ...localHistory.filter((change) => change.fromWeek > fromWeek),
  ];
}

export function getWeekProgress(
  weekStart: LocalDate,
  weeks: WeekCount[],
  targetHistory: TargetChange[],
): WeekProgress {
  const sessionCount = weeks.find((week) => week.weekStart === weekStart)?.sessionCount ?? 0;
  const weeklyTarget = getWeeklyTarget(targetHistory, weekStart);
  return { weekStart, sessionCount, weeklyTarget, isTargetMet: sessionCount >= weeklyTarget };
}

/** weeks is ascending and may have gaps. precedingTally is any tally before the first of them. */
export function tallyWeeks(
  weeks: WeekCount[],
  targetHistory: TargetChange[],
  precedingTally?: WeekTally,
): WeekTally[] {
  let previous = precedingTally;
  return weeks.map(({ weekStart, sessionCount }) => {
    const isTargetMet = sessionCount >= getWeeklyTarget(targetHistory, weekStart);
    const previousRunLength =
      previous?.weekStart === getPreviousWeek(weekStart) ? previous.runLength : 0;
    previous = { weekStart, sessionCount, runLength: isTargetMet ? previousRunLength + 1 : 0 };
    return previous;
  });
}

/** Needs only the tallies of this week and the last, however long the streak is. */
export function computeStreak(tallies: WeekTally[], today: LocalDate): number {
  const getRunLength = (weekStart: LocalDate): number =>
    tallies.find((tally) => tally.weekStart === weekStart)?.runLength ?? 0;
  const currentWeek = getWeekStart(today);
  return getRunLength(currentWeek) || getRunLength(getPreviousWeek(currentWeek));
}
