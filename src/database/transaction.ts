import type { DirtyRaw } from '@nozbe/watermelondb';
import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';
import { sanitizedRaw, type RawRecord } from '@nozbe/watermelondb/RawRecord';

import { Reader } from './reader';
import { encodeRow } from './rowMapping';
import { schema } from './schema';
import type { Entity, Table } from './tables';

function sanitizeRow(table: Table, raw: DirtyRaw): RawRecord {
  const tableSchema = schema.tables[table.name];
  if (!tableSchema) throw new Error(`table.name is "${table.name}"; expected a table of schema.`);
  return sanitizedRaw(raw, tableSchema);
}

/**
 * Collects changes for one batch, the only atomic unit that WatermelonDB has. Its reads do not
 * see the changes that it has collected.
 */
export class Transaction extends Reader {
  protected operations: BatchOperation[] = [];

  insert<Row extends Entity>(table: Table<Row>, row: Row): void {
    this.insertRaw(table, encodeRow(table, row));
  }

  update<Row extends Entity>(table: Table<Row>, row: Row): void {
    this.operations.push(['update', table.name, sanitizeRow(table, encodeRow(table, row))]);
  }

  async upsert<Row extends Entity>(table: Table<Row>, row: Row): Promise<void> {
    const storedIds = await this.findStoredIds(table, [row.id]);
    if (storedIds.has(row.id)) this.update(table, row);
    else this.insert(table, row);
  }

  /** Ignores an id that has no row. */
  delete(table: Table, ids: string[]): void {
    for (const id of ids) this.operations.push(['destroyPermanently', table.name, id]);
  }

  /** Writes the collected changes atomically. Returns whether there were any. */
  async commit(): Promise<boolean> {
    const { operations } = this;
    if (operations.length === 0) return false;
    this.operations = [];
    await this.connection.adapter.batch(operations);
    return true;
  }

  protected insertRaw(table: Table, raw: DirtyRaw): void {
    this.operations.push(['create', table.name, sanitizeRow(table, raw)]);
  }
}
