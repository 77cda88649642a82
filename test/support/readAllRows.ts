import { createSqliteAdapter } from '@/database/createSqliteAdapter';
import { openConnection } from '@/database/openConnection';
import { Reader } from '@/database/reader';
import { readPendingStagingId } from '@/database/stagedTransaction';
import { TABLES } from '@/database/tables';
import type { TestServices } from './createTestServices';

/** Returns the visible rows of every table, by table name and in id order. */
export function readAllRows({ database, databasePath, logger }: TestServices) {
  // Repositories expose no tables, so this opens a second connection after the queued writes.
  return database.read(async () => {
    const connection = await openConnection((options) =>
      createSqliteAdapter(databasePath, options),
    );
    const stagingId = await readPendingStagingId(connection, logger.logError);
    const reader = new Reader(connection, stagingId, logger.logError);
    const rowsByTable = {};
    for (const table of TABLES) {
      const rows = await reader.list(table);
      rowsByTable[table.name] = rows.sort((first, second) => (first.id < second.id ? -1 : 1));
    }
    return rowsByTable;
  });
}
