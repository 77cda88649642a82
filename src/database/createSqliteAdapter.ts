import { appSchema } from '@nozbe/watermelondb';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import type { SQLiteQuery } from '@nozbe/watermelondb/adapters/sqlite/type';
import { toPromise } from '@nozbe/watermelondb/utils/fp/Result';

import type { AdapterOptions } from './openConnection';

const NEW_FILE_VERSION = 0;
/** This is the largest value of SQLite's user_version. */
const MAX_VERSION = 2 ** 31 - 1;

/**
 * SQLiteAdapter erases the file and sets it up again when it is newer than the schema, when a
 * migration is missing, and on iOS when its version cannot be read. It has no option against that.
 * All three go through _setUpWithSchema, which here creates the tables as a migration instead:
 * that succeeds on an empty file, and fails and rolls back on any other.
 */
class NonResettingAdapter extends SQLiteAdapter {
  override _setUpWithSchema(callback: Parameters<SQLiteAdapter['_setUpWithSchema']>[0]): void {
    const parameters = [this.dbName, this._encodedSchema(), NEW_FILE_VERSION, this.schema.version];
    this._dispatcher.call('setUpWithMigrations', parameters, callback);
  }

  /**
   * VACUUM cannot run in a transaction, and without JSI every write is a batch inside one. So the
   * batch ends that transaction and opens another for the driver to commit. Android also keeps
   * old pages in its write-ahead log until that is truncated.
   */
  async compactFile(): Promise<void> {
    const sqls = ['commit', 'vacuum', 'begin'].map((sql): SQLiteQuery => [sql, []]);
    await toPromise((callback) => this.unsafeExecute({ sqls }, callback));
    await toPromise((callback) =>
      this._dispatcher.call('unsafeQueryRaw', ['pragma wal_checkpoint(truncate)', []], callback),
    );
  }
}

/** With schema version MAX_VERSION, the adapter passes the stored version to its migration step. */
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

/** Opens, creates or migrates the file. In any other case it rejects and changes nothing. */
export async function createSqliteAdapter(
  dbName: string,
  options: AdapterOptions,
): Promise<SQLiteAdapter> {
  // This is checked first because on iOS a migration from the wrong version throws natively.
  const storedVersion = await readStoredVersion(dbName);
  const { version } = options.schema;
  const { minVersion, maxVersion } = options.migrations;
  const canMigrate =
    storedVersion >= minVersion && storedVersion < version && maxVersion >= version;
  if (storedVersion !== NEW_FILE_VERSION && storedVersion !== version && !canMigrate) {
    throw new Error(`storedVersion is ${storedVersion}; no migration leads to version ${version}.`);
  }
  const adapter = new NonResettingAdapter({ ...options, dbName, jsi: false });
  await adapter.initializingPromise;
  return adapter;
}
