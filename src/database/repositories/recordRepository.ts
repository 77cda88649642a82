import { Q } from '@nozbe/watermelondb';

import { compareSetTimes } from '@/domain/log/workoutSet';
import type { RecordEntry } from '@/domain/progress/records';
import type { ExerciseId } from '@/exercises/library/exercise';
import { recordsTable } from '../tables';
import type { Transaction } from '../transaction';
import { listPeriodClauses, type Period } from './periodClauses';

/** Records are derived from the sets. Only updateDerivedData writes them. Lists are in set order. */
export class RecordRepository {
  constructor(private readonly transaction: Transaction) {}

  findStoredIds(setIds: string[]): Promise<Set<string>> {
    return this.transaction.findStoredIds(recordsTable, setIds);
  }

  listBySessions(sessionIds: string[]): Promise<RecordEntry[]> {
    return this.querySorted(Q.where('sessionId', Q.oneOf(sessionIds)));
  }

  listByExercise(exerciseId: ExerciseId, period?: Period): Promise<RecordEntry[]> {
    return this.querySorted(Q.where('exerciseId', exerciseId), ...listPeriodClauses(period));
  }

  listStanding(exerciseId: ExerciseId): Promise<RecordEntry[]> {
    return this.querySorted(Q.where('exerciseId', exerciseId), Q.where('isStanding', true));
  }

  /** An id in both lists is updated, since LokiJS runs a batch's inserts before its deletions. */
  replace(oldEntries: RecordEntry[], newEntries: RecordEntry[]): void {
    const unmatchedIds = new Set(oldEntries.map(({ id }) => id));
    for (const entry of newEntries) {
      if (unmatchedIds.delete(entry.id)) this.transaction.update(recordsTable, entry);
      else this.transaction.insert(recordsTable, entry);
    }
    this.transaction.delete(recordsTable, [...unmatchedIds]);
  }

  private async querySorted(...clauses: Q.Clause[]): Promise<RecordEntry[]> {
    const entries = await this.transaction.list(recordsTable, ...clauses);
    return entries.sort(compareSetTimes);
  }
}
