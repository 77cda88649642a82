import type { Database as WatermelonDatabase } from '@nozbe/watermelondb';
import randomId from '@nozbe/watermelondb/utils/common/randomId';

import { openConnection, type AdapterFactory } from './openConnection';
import { Reader } from './reader';
import { readPendingStagingId, StagedTransaction } from './stagedTransaction';
import { Transaction } from './transaction';

interface WriteOptions {
  /** Skips the listeners, for a change that no screen shows. */
  isSilent?: boolean;
}

/** Calls run one at a time, so work must not call the Database again. */
export interface Database {
  /** Rejects when the database will not open, and may then be called again. Never resets it. */
  open(): Promise<void>;
  /** Calls listener after each change that screens show. Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void;
  createId(): string;
  read<Result>(work: (reader: Reader) => Promise<Result>): Promise<Result>;
  /** Commits the changes of work in one batch, or none of them when anything rejects. */
  write<Result>(
    work: (transaction: Transaction) => Promise<Result>,
    options?: WriteOptions,
  ): Promise<Result>;
  /** Like write, for more rows than fit in memory. */
  writeStaged<Result>(work: (transaction: StagedTransaction) => Promise<Result>): Promise<Result>;
  /** Deletes the hidden rows of a staged write that was interrupted. */
  discardStagedRows(): Promise<void>;
}

export function createDatabase(createAdapter: AdapterFactory): Database {
  const listeners = new Set<() => void>();
  let openedConnection: WatermelonDatabase | null = null;
  let pendingStagingId: string | null = null;
  let queueTail: Promise<unknown> = Promise.resolve();

  async function getConnection(): Promise<WatermelonDatabase> {
    if (!openedConnection) {
      const connection = await openConnection(createAdapter);
      pendingStagingId = await readPendingStagingId(connection);
      openedConnection = connection;
    }
    return openedConnection;
  }

  // Reads are queued too, so that a read of several tables never sees half of a change.
  function enqueue<Result>(
    work: (connection: WatermelonDatabase) => Promise<Result>,
  ): Promise<Result> {
    const result = queueTail.then(getConnection).then(work);
    queueTail = result.catch(() => undefined);
    return result;
  }

  function notifyListeners(): void {
    listeners.forEach((listener) => listener());
  }

  async function rollBackStagedRows(connection: WatermelonDatabase): Promise<void> {
    if (pendingStagingId === null) return;
    await new StagedTransaction(connection, pendingStagingId).rollBack();
    pendingStagingId = null;
  }

  return {
    open: () => enqueue(async () => undefined),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    createId: randomId,
    read: (work) => enqueue((connection) => work(new Reader(connection, pendingStagingId))),
    write: (work, options) =>
      enqueue(async (connection) => {
        const transaction = new Transaction(connection, pendingStagingId);
        const result = await work(transaction);
        const hasChanges = await transaction.commit();
        if (hasChanges && !options?.isSilent) notifyListeners();
        return result;
      }),
    writeStaged: (work) =>
      enqueue(async (connection) => {
        await rollBackStagedRows(connection);
        pendingStagingId = randomId();
        const transaction = new StagedTransaction(connection, pendingStagingId);
        try {
          await transaction.begin();
          const result = await work(transaction);
          await transaction.publish();
          pendingStagingId = null;
          notifyListeners();
          return result;
        } finally {
          // When the rollback fails too, the rows stay hidden until discardStagedRows succeeds.
          await rollBackStagedRows(connection).catch(() => undefined);
        }
      }),
    discardStagedRows: () => enqueue(rollBackStagedRows),
  };
}
