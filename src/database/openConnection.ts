import {
  Database as WatermelonDatabase,
  Model,
  type AppSchema,
  type DatabaseAdapter,
} from '@nozbe/watermelondb';
import type { SchemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

import { migrations } from './migrations';
import { schema } from './schema';
import { stateTable, TABLES } from './tables';

export interface AdapterOptions {
  schema: AppSchema;
  migrations: SchemaMigrations;
  onSetUpError(error: Error): void;
}

export interface Adapter extends DatabaseAdapter {
  /** Rewrites the file without its deleted rows. An adapter that has no file omits it. */
  compactFile?(): Promise<void>;
}

export type AdapterFactory = (options: AdapterOptions) => Adapter | Promise<Adapter>;

// WatermelonDB needs a model class to query a table. No instance is ever created.
const modelClasses = TABLES.map(
  ({ name }) =>
    class extends Model {
      static override table = name;
    },
);

/** Resolves once a query has succeeded. */
export function openConnection(createAdapter: AdapterFactory): Promise<WatermelonDatabase> {
  // An adapter reports a failed setup through onSetUpError and may never settle queued queries.
  return new Promise((resolve, reject) => {
    const createConnection = async (): Promise<WatermelonDatabase> => {
      const adapter = await createAdapter({ schema, migrations, onSetUpError: reject });
      const connection = new WatermelonDatabase({ adapter, modelClasses });
      await connection.get(stateTable.name).query().fetchCount();
      return connection;
    };
    createConnection().then(resolve, reject);
  });
}
