import { appSchema, tableSchema, type ColumnSchema, type TableSchema } from '@nozbe/watermelondb';

import { STAGED_TABLES, TABLES, type Table } from './tables';

/** Names the staged write that inserted a row; null for any other row. */
export const STAGING_COLUMN = 'stagingId';

/** isIndexed cannot express an index over several columns. */
export function encodeIndexes(tableName: string, indexes: string[][]): string {
  const statements = indexes.map((columnNames) => {
    const indexName = [tableName, ...columnNames].join('_');
    const columnList = columnNames.map((name) => `"${name}"`).join(', ');
    return `create index "${indexName}" on "${tableName}" (${columnList});`;
  });
  return statements.join('');
}

export function toColumnSchemas(
  columns: Record<string, ColumnSchema['type'] | 'json'>,
): ColumnSchema[] {
  return Object.entries(columns).map(([name, type]) => ({
    name,
    type: type === 'json' ? 'string' : type,
    isOptional: true,
  }));
}

function createTableSchema(table: Table): TableSchema {
  const stagingColumns = STAGED_TABLES.includes(table)
    ? toColumnSchemas({ [STAGING_COLUMN]: 'string' })
    : [];
  return tableSchema({
    name: table.name,
    columns: [...stagingColumns, ...toColumnSchemas(table.columns)],
    unsafeSql: (sql) => sql + encodeIndexes(table.name, table.indexes),
  });
}

/** A change to tables.ts needs a new version here and a step in migrations.ts. */
export const schema = appSchema({ version: 2, tables: TABLES.map(createTableSchema) });
