import { Q, type Database as WatermelonDatabase } from '@nozbe/watermelondb';

import type { ErrorListener } from './errorListener';
import { Reader } from './reader';
import { encodeRow } from './rowMapping';
import { STAGING_COLUMN } from './schema';
import { STAGED_TABLES, stateTable, type Entity, type Table } from './tables';
import { Transaction } from './transaction';

const MARKER_ID = 'pendingStagingId';
// From 1,000 operations on, WatermelonDB drops and rebuilds indexes for each batch.
const ROLLBACK_BATCH_SIZE = 500;

/**
 * An all-or-nothing write that is too large for one batch. Rows inserted into STAGED_TABLES
 * carry stagingId. While a marker row holds that id, other readers ignore them; the last batch
 * deletes the marker. Unlike other readers, this one sees the rows that it has flushed.
 */
export class StagedTransaction extends Transaction {
  constructor(
    connection: WatermelonDatabase,
    private readonly stagingId: string,
    logError: ErrorListener,
  ) {
    super(connection, null, logError);
  }

  async begin(): Promise<void> {
    this.insert(stateTable, { id: MARKER_ID, value: this.stagingId });
    await this.commit();
  }

  override insert<Row extends Entity>(table: Table<Row>, row: Row): void {
    const stagingId = STAGED_TABLES.includes(table) ? this.stagingId : undefined;
    this.insertRaw(table, { ...encodeRow(table, row), [STAGING_COLUMN]: stagingId });
  }

  /** Call it only while every collected change is a staged row. No other can be rolled back. */
  async flush(): Promise<void> {
    await this.commit();
  }

  async publish(): Promise<void> {
    this.delete(stateTable, [MARKER_ID]);
    await this.commit();
  }

  async rollBack(): Promise<void> {
    this.operations = [];
    for (const table of STAGED_TABLES) {
      const ids = await this.listIds(table, Q.where(STAGING_COLUMN, this.stagingId));
      for (let offset = 0; offset < ids.length; offset += ROLLBACK_BATCH_SIZE) {
        this.delete(table, ids.slice(offset, offset + ROLLBACK_BATCH_SIZE));
        await this.commit();
      }
    }
    await this.publish();
  }
}

/** Returns the id of a staged write that was neither published nor rolled back. */
export async function readPendingStagingId(
  connection: WatermelonDatabase,
  logError: ErrorListener,
): Promise<string | null> {
  const marker = await new Reader(connection, null, logError).find(stateTable, MARKER_ID);
  return marker ? String(marker.value) : null;
}
