import { Q } from '@nozbe/watermelondb';

import type { LocalDate } from '@/domain/localDate';
import type { WeekTally } from '@/domain/progress/streak';
import { weeksTable } from '../tables';
import type { Transaction } from '../transaction';

const MAX_DATE: LocalDate = '9999-12-31';

/** Week tallies are derived from the sessions. Only updateDerivedData writes them. */
export class WeekRepository {
  constructor(private readonly transaction: Transaction) {}

  /** Returns the tallies in date order. A week that never had a session has no tally. */
  async listByDateRange(firstWeek: LocalDate, lastWeek = MAX_DATE): Promise<WeekTally[]> {
    const rows = await this.transaction.list(
      weeksTable,
      Q.where('id', Q.gte(firstWeek)),
      Q.where('id', Q.lte(lastWeek)),
      Q.sortBy('id'),
    );
    return rows.map(({ id, ...tally }) => ({ weekStart: id, ...tally }));
  }

  /** Writes nothing when the tally equals storedTally. */
  replace(storedTally: WeekTally | undefined, { weekStart, ...tally }: WeekTally): void {
    const row = { id: weekStart, ...tally };
    if (!storedTally) this.transaction.insert(weeksTable, row);
    else if (
      storedTally.sessionCount !== row.sessionCount ||
      storedTally.runLength !== row.runLength
    ) {
      this.transaction.update(weeksTable, row);
    }
  }
}
