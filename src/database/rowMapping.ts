import type { DirtyRaw } from '@nozbe/watermelondb';

import type { ErrorListener } from './errorListener';
import type { Entity, Table } from './tables';

export function encodeRow<Row extends Entity>(table: Table<Row>, row: Row): DirtyRaw {
  const raw: DirtyRaw = { id: row.id };
  for (const [name, type] of Object.entries(table.columns)) {
    const value = row[name as keyof Row];
    raw[name] = type === 'json' && value !== null ? JSON.stringify(value) : value;
  }
  return raw;
}

/** Returns null when a JSON column is damaged. */
export function decodeRow<Row extends Entity>(
  table: Table<Row>,
  raw: DirtyRaw,
  logError: ErrorListener,
): Row | null {
  const row: DirtyRaw = { id: raw.id };
  try {
    // Object.entries would allocate an array per column of every row that a screen reads.
    const columns: Record<string, string> = table.columns;
    for (const name in columns) {
      const type = columns[name];
      const value = raw[name] ?? null;
      if (type === 'boolean') row[name] = Boolean(value);
      else row[name] = type === 'json' && value !== null ? JSON.parse(value) : value;
    }
  } catch (error) {
    logError(`decodeRow(table=${table.name})`, error);
    return null;
  }
  return row as Row;
}
