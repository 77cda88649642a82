import { Q } from '@nozbe/watermelondb';

import type { ExerciseId } from '@/exercises/library/exercise';
import { exerciseUsageTable } from '../tables';
import type { Transaction } from '../transaction';

/** Usage is derived from the sets. Only updateDerivedData writes it. */
export class ExerciseUsageRepository {
  constructor(private readonly transaction: Transaction) {}

  /** Returns one row for each exercise that has a set, latest first. */
  listAll(): Promise<{ id: ExerciseId; lastSetAtMs: number }[]> {
    return this.transaction.list(exerciseUsageTable, Q.sortBy('lastSetAtMs', Q.desc));
  }

  /** lastSetAtMs is null when the exercise has no set. */
  async save(id: ExerciseId, lastSetAtMs: number | null): Promise<void> {
    if (lastSetAtMs === null) this.transaction.delete(exerciseUsageTable, [id]);
    else await this.transaction.upsert(exerciseUsageTable, { id, lastSetAtMs });
  }
}
