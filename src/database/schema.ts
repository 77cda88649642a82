import { appSchema, tableSchema, type ColumnSchema, type TableSchema } from '@nozbe/watermelondb';

import { STAGED_TABLES, TABLES, type Table } from './tables';

/** Names the staged write that inserted a row; null for any other row. */
export const STAGING_COLUMN = 'stagingId';

function encodeIndex(tableName: string, columnNames: string[]): string {
  const indexName = [tableName, ...columnNames].join('_');
  const columnList = columnNames.map((name) => `"${name}"`).join(', ');
  return `create index "${indexName}" on "${tableName}" (${columnList});`;
}

function createTableSchema(table: Table): TableSchema {
  const fieldColumns = Object.entries<ColumnSchema['type'] | 'json'>(table.columns).map(
    ([name, type]): ColumnSchema => ({
      name,
      type: type === 'json' ? 'string' : type,
      isOptional: true,
    }),
  );
  const stagingColumns: ColumnSchema[] = STAGED_TABLES.includes(table)
    ? [{ name: STAGING_COLUMN, type: 'string', isOptional: true }]
    : [];
  return tableSchema({
    name: table.name,
    columns: [...stagingColumns, ...fieldColumns],
    // isIndexed cannot express an index over several columns.
    unsafeSql: (sql) => sql + table.indexes.map((index) => encodeIndex(table.name, index)).join(''),
  });
}

/** A change to tables.ts needs a new version here and a step in migrations.ts. */
export const schema = appSchema({ version: 1, tables: TABLES.map(createTableSchema) });
