import { appSchema } from '@nozbe/watermelondb';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';

import type { AdapterOptions } from './openConnection';

const NEW_FILE_VERSION = 0;
/** The largest value of SQLite's user_version. */
const MAX_VERSION = 2 ** 31 - 1;

/**
 * WatermelonDB has no call that reads a file's version, and it reports a newer file in the same
 * way as a new one. An adapter that asks for MAX_VERSION is told the stored version in order to
 * migrate it; this one returns that version instead of changing the file.
 */
function readStoredVersion(dbName: string): Promise<number> {
  return new Promise((resolve, reject) => {
    class VersionProbe extends SQLiteAdapter {
      override _setUpWithSchema(): void {
        resolve(NEW_FILE_VERSION);
      }

      override _setUpWithMigrations(storedVersion: number): void {
        resolve(storedVersion);
      }
    }
    const schema = appSchema({ version: MAX_VERSION, tables: [] });
    new VersionProbe({ dbName, schema, jsi: false }).initializingPromise.catch(reject);
  });
}

/** Rejects for a file that SQLiteAdapter would erase: a newer one, or one with no migration. */
export async function createSqliteAdapter(
  dbName: string,
  options: AdapterOptions,
): Promise<SQLiteAdapter> {
  const storedVersion = await readStoredVersion(dbName);
  const { version } = options.schema;
  const { minVersion, maxVersion } = options.migrations;
  const canMigrate =
    storedVersion >= minVersion && storedVersion < version && maxVersion >= version;
  if (storedVersion !== NEW_FILE_VERSION && storedVersion !== version && !canMigrate) {
    throw new Error(`storedVersion is ${storedVersion}; no migration leads to version ${version}.`);
  }
  const adapter = new SQLiteAdapter({ ...options, dbName, jsi: false });
  await adapter.initializingPromise;
  return adapter;
}
