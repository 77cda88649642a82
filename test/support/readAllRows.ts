import { TABLES } from '@/database/tables';
import type { Services } from '@/services/services';

/** Returns the visible rows of every table, by table name and in id order. */
export function readAllRows({ database }: Services) {
  return database.read(async (reader) => {
    const rowsByTable = {};
    for (const table of TABLES) {
      const rows = await reader.list(table);
      rowsByTable[table.name] = rows.sort((first, second) => (first.id < second.id ? -1 : 1));
    }
    return rowsByTable;
  });
}
