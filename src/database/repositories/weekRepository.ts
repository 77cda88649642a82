import { Q } from '@nozbe/watermelondb';

import { getWeekStart, type LocalDate } from '@/domain/localDate';
import { getPreviousWeek, tallyWeeks, type TargetChange, type WeekTally } from '@/domain/streak';
import type { Reader } from '../reader';
import { weeksTable } from '../tables';
import type { Transaction } from '../transaction';
import { readState } from './stateRepository';

const LAST_DATE: LocalDate = '9999-12-31';
export const FIRST_WEEK: LocalDate = '1970-01-05';

/** Returns the tallies from firstWeek to lastWeek in order. A week never trained in has none. */
export async function listWeeks(
  reader: Reader,
  firstWeek: LocalDate,
  lastWeek: LocalDate = LAST_DATE,
): Promise<WeekTally[]> {
  const rows = await reader.list(
    weeksTable,
    Q.where('id', Q.gte(firstWeek)),
    Q.where('id', Q.lte(lastWeek)),
    Q.sortBy('id'),
  );
  return rows.map(({ id, ...tally }) => ({ weekStart: id, ...tally }));
}

interface WeekUpdate {
  /** No earlier week is affected. */
  fromWeek: LocalDate;
  targetHistory: TargetChange[];
  /** Sessions gained or lost, by week start. */
  sessionCountChanges?: Map<LocalDate, number>;
}

/** Recomputes the stored run lengths. Call it at most once in a transaction. */
export async function updateWeeks(
  transaction: Transaction,
  { fromWeek, targetHistory, sessionCountChanges = new Map() }: WeekUpdate,
): Promise<void> {
  const previousWeek = getPreviousWeek(fromWeek);
  const storedWeeks = await listWeeks(transaction, previousWeek);
  const stored = new Map(storedWeeks.map((tally) => [tally.weekStart, tally]));
  const weeks = [...new Set([...stored.keys(), ...sessionCountChanges.keys()])]
    .filter((weekStart) => weekStart >= fromWeek)
    .sort()
    .map((weekStart) => ({
      weekStart,
      sessionCount:
        (stored.get(weekStart)?.sessionCount ?? 0) + (sessionCountChanges.get(weekStart) ?? 0),
    }));
  for (const tally of tallyWeeks(weeks, targetHistory, stored.get(previousWeek))) {
    const { weekStart: id, sessionCount, runLength } = tally;
    const storedTally = stored.get(id);
    if (!storedTally) transaction.insert(weeksTable, { id, sessionCount, runLength });
    else if (storedTally.sessionCount !== sessionCount || storedTally.runLength !== runLength) {
      transaction.update(weeksTable, { id, sessionCount, runLength });
    }
  }
}

/** Records that a session on date gained its first set (1) or lost its last (-1). */
export async function changeSessionCount(
  transaction: Transaction,
  date: LocalDate,
  change: 1 | -1,
): Promise<void> {
  const fromWeek = getWeekStart(date);
  await updateWeeks(transaction, {
    fromWeek,
    targetHistory: await readState(transaction, 'targetHistory'),
    sessionCountChanges: new Map([[fromWeek, change]]),
  });
}
