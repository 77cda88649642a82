import type { Database as WatermelonDatabase } from '@nozbe/watermelondb';
import randomId from '@nozbe/watermelondb/utils/common/randomId';

import { createTaskQueue } from '@/concurrency/createTaskQueue';
import type { ErrorListener } from './errorListener';
import { LogChanges } from './logChanges';
import { openConnection, type Adapter, type AdapterFactory } from './openConnection';
import {
  createRepositories,
  type ReadRepositories,
  type Repositories,
} from './repositories/createRepositories';
import { readPendingStagingId, StagedTransaction } from './stagedTransaction';
import { Transaction } from './transaction';
import { updateDerivedData } from './updateDerivedData';
import { upgradeRows } from './upgradeRows';

interface WriteOptions {
  /** Skips the listeners, for a change that no screen shows. */
  isSilent?: boolean;
}

/** Calls run one at a time, so work must not call the Database again. */
export interface Database {
  /** Rejects when the database cannot be opened, and may then be called again. Never resets it. */
  open(): Promise<void>;
  /** Calls listener after each change that screens show. Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void;
  createId(): string;
  read<Result>(work: (repositories: ReadRepositories) => Promise<Result>): Promise<Result>;
  /** Commits the changes of work in one batch, or none of them when anything rejects. */
  write<Result>(
    work: (repositories: Repositories) => Promise<Result>,
    options?: WriteOptions,
  ): Promise<Result>;
  /**
   * Writes more rows than fit in memory, all or none. flushRows commits the pending rows as hidden
   * rows. Call it only while every pending change is an insert into one of STAGED_TABLES.
   */
  writeStaged<Result>(
    work: (repositories: Repositories, flushRows: () => Promise<void>) => Promise<Result>,
  ): Promise<Result>;
  /** Deletes the hidden rows of a staged write that was interrupted. */
  discardStagedRows(): Promise<void>;
  /** Shrinks the file and erases the content of deleted rows. Its time grows with the rows that remain. */
  compact(): Promise<void>;
}

async function collectChanges<Result>(
  transaction: Transaction,
  work: (repositories: Repositories) => Promise<Result>,
  changes = new LogChanges(),
): Promise<Result> {
  const repositories = createRepositories(transaction, changes);
  const result = await work(repositories);
  await updateDerivedData(repositories, changes);
  return result;
}

export function createDatabase(createAdapter: AdapterFactory, logError: ErrorListener): Database {
  const listeners = new Set<() => void>();
  let openedConnection: WatermelonDatabase | null = null;
  let pendingStagingId: string | null = null;
  const enqueueTask = createTaskQueue();

  async function getConnection(): Promise<WatermelonDatabase> {
    if (!openedConnection) {
      const connection = await openConnection(createAdapter);
      pendingStagingId = await readPendingStagingId(connection, logError);
      const transaction = new Transaction(connection, pendingStagingId, logError);
      await upgradeRows(transaction, async (work) => {
        await collectChanges(transaction, work);
        await transaction.commit();
      });
      openedConnection = connection;
    }
    return openedConnection;
  }

  // Reads are queued too, so that a read of several tables never sees a partial write.
  function enqueueWork<Result>(
    work: (connection: WatermelonDatabase) => Promise<Result>,
  ): Promise<Result> {
    return enqueueTask(async () => work(await getConnection()));
  }

  function notifyListeners(): void {
    listeners.forEach((listener) => listener());
  }

  async function rollBackStagedRows(connection: WatermelonDatabase): Promise<void> {
    if (pendingStagingId === null) return;
    await new StagedTransaction(connection, pendingStagingId, logError).rollBack();
    pendingStagingId = null;
  }

  return {
    open: () => enqueueWork(async () => undefined),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    createId: randomId,
    read: (work) =>
      enqueueWork((connection) => {
        const transaction = new Transaction(connection, pendingStagingId, logError);
        return work(createRepositories(transaction, new LogChanges()));
      }),
    write: (work, options) =>
      enqueueWork(async (connection) => {
        const transaction = new Transaction(connection, pendingStagingId, logError);
        const result = await collectChanges(transaction, work);
        const hasChanges = await transaction.commit();
        if (hasChanges && !options?.isSilent) notifyListeners();
        return result;
      }),
    writeStaged: (work) =>
      enqueueWork(async (connection) => {
        await rollBackStagedRows(connection);
        pendingStagingId = randomId();
        const transaction = new StagedTransaction(connection, pendingStagingId, logError);
        try {
          await transaction.begin();
          const changes = new LogChanges();
          const flushRows = async (): Promise<void> => {
            await transaction.flush();
            changes.recordFlush();
          };
          const result = await collectChanges(
            transaction,
            (repositories) => work(repositories, flushRows),
            changes,
          );
          await transaction.publish();
          pendingStagingId = null;
          notifyListeners();
          return result;
        } finally {
          // When the rollback fails too, the rows stay hidden until discardStagedRows succeeds.
          await rollBackStagedRows(connection).catch((error: unknown) =>
            logError('rollBackStagedRows', error),
          );
        }
      }),
    discardStagedRows: () => enqueueWork(rollBackStagedRows),
    compact: () =>
      enqueueWork(async ({ adapter }) => (adapter.underlyingAdapter as Adapter).compactFile?.()),
  };
}
