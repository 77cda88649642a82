import type { DatabaseAdapter } from '@nozbe/watermelondb';

/** Makes the real SQLite adapter fail, and counts the rows that it returns. */
export class DatabaseFaults {
  readRowCount = 0;
  largestBatchSize = 0;
  canOpen = true;
  private remainingWriteCount = Infinity;
  private isDiskFull = false;

  /** Fails every batch after the next successfulWriteCount. */
  failWrites(successfulWriteCount = 0) {
    this.remainingWriteCount = successfulWriteCount;
  }

  /** Fails every batch with SQLITE_FULL, as a full disk does. */
  simulateFullDisk() {
    this.isDiskFull = true;
  }

  allowWrites() {
    this.isDiskFull = false;
    this.remainingWriteCount = Infinity;
  }

  attach(adapter: DatabaseAdapter) {
    if (!this.canOpen) throw new Error('unable to open database file: canOpen is false.');
    const runBatch = adapter.batch.bind(adapter);
    adapter.batch = (operations, callback) => {
      this.largestBatchSize = Math.max(this.largestBatchSize, operations.length);
      if (this.isDiskFull) return callback({ error: new Error('database or disk is full') });
      if (this.remainingWriteCount-- > 0) return runBatch(operations, callback);
      // A duplicate key at the end makes SQLite roll back the statements before it.
      const duplicate = ['create', 'app_state', { id: 'duplicate', _status: '', _changed: '' }];
      runBatch([...operations, duplicate, duplicate], callback);
    };
    for (const methodName of ['unsafeQueryRaw', 'queryIds'] as const) {
      const runQuery = adapter[methodName].bind(adapter);
      adapter[methodName] = (query, callback) =>
        runQuery(query, (result) => {
          this.readRowCount += result.value?.length ?? 0;
          callback(result);
        });
    }
    return adapter;
  }
}
