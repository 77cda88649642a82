import type { DirtyRaw } from '@nozbe/watermelondb';

import type { Entity, Table } from './tables';

export function encodeRow<Row extends Entity>(table: Table<Row>, row: Row): DirtyRaw {
  const raw: DirtyRaw = { id: row.id };
  for (const [name, type] of Object.entries(table.columns)) {
    const value = row[name as keyof Row];
    raw[name] = type === 'json' && value !== null ? JSON.stringify(value) : value;
  }
  return raw;
}

export function decodeRow<Row extends Entity>(table: Table<Row>, raw: DirtyRaw): Row {
  const row: DirtyRaw = { id: raw.id };
  for (const [name, type] of Object.entries(table.columns)) {
    const value = raw[name] ?? null;
    if (type === 'boolean') row[name] = Boolean(value);
    else row[name] = type === 'json' && value !== null ? JSON.parse(value) : value;
  }
  return row as Row;
}
