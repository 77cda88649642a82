import {
  Q,
  type Database as WatermelonDatabase,
  type Model,
  type Query,
} from '@nozbe/watermelondb';

import type { ErrorListener } from './errorListener';
import { decodeRow } from './rowMapping';
import { STAGING_COLUMN } from './schema';
import { STAGED_TABLES, type Entity, type Table } from './tables';

/**
 * Reads committed rows as plain objects. Raw fetches bypass WatermelonDB's record cache, which
 * never evicts a record and keeps the unsaved values of a failed batch.
 */
export class Reader {
  constructor(
    protected readonly connection: WatermelonDatabase,
    /** Rows of this staged write are omitted from every result. */
    private readonly hiddenStagingId: string | null,
    readonly logError: ErrorListener,
  ) {}

  /** Omits a damaged row, so that it cannot fail a whole screen or backup. */
  async list<Row extends Entity>(table: Table<Row>, ...clauses: Q.Clause[]): Promise<Row[]> {
    const rawRows = await this.createQuery(table, clauses).unsafeFetchRaw();
    return rawRows.map((raw) => decodeRow(table, raw, this.logError)).filter((row) => row !== null);
  }

  async findFirst<Row extends Entity>(
    table: Table<Row>,
    ...clauses: Q.Clause[]
  ): Promise<Row | null> {
    const [row] = await this.list(table, ...clauses, Q.take(1));
    return row ?? null;
  }

  find<Row extends Entity>(table: Table<Row>, id: string): Promise<Row | null> {
    return this.findFirst(table, Q.where('id', id));
  }

  listIds(table: Table, ...clauses: Q.Clause[]): Promise<string[]> {
    return this.createQuery(table, clauses).fetchIds();
  }

  /** Returns those of ids that have a row in table. */
  async findStoredIds(table: Table, ids: string[]): Promise<Set<string>> {
    return new Set(await this.listIds(table, Q.where('id', Q.oneOf(ids))));
  }

  listByIds<Row extends Entity>(table: Table<Row>, ids: string[]): Promise<Row[]> {
    return this.list(table, Q.where('id', Q.oneOf(ids)));
  }

  count(table: Table, ...clauses: Q.Clause[]): Promise<number> {
    return this.createQuery(table, clauses).fetchCount();
  }

  private createQuery(table: Table, clauses: Q.Clause[]): Query<Model> {
    const visibility =
      this.hiddenStagingId !== null && STAGED_TABLES.includes(table)
        ? [Q.where(STAGING_COLUMN, Q.notEq(this.hiddenStagingId))]
        : [];
    return this.connection.get(table.name).query(...visibility, ...clauses);
  }
}
