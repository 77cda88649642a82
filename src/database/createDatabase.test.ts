import { appSchema } from '@nozbe/watermelondb';
import { schemaMigrations, unsafeExecuteSql } from '@nozbe/watermelondb/Schema/migrations';
import Sqlite from 'better-sqlite3';
import fs from 'node:fs';

import { createTestServices } from '@/test/support/createTestServices';
import { logSet } from '@/test/support/setFixtures';
import { createDatabase } from './createDatabase';
import { createSqliteAdapter } from './createSqliteAdapter';
import { schema } from './schema';

const NOW_MS = Date.UTC(2027, 0, 13);

const getUsedCount = async (database) =>
  (await database.read(({ allowance }) => allowance.get(NOW_MS))).usedCount;

const NEXT_VERSION = schema.version + 1;

function runOnFile(databasePath, work) {
  const sqlite = new Sqlite(databasePath);
  const result = work(sqlite);
  sqlite.close();
  return result;
}

const countStoredSets = (databasePath) =>
  runOnFile(databasePath, (sqlite) => sqlite.prepare('select count(*) from sets').pluck().get());

/** Returns the database as an app with the next schema version and these migrations would open it. */
function createNextVersion(databasePath, migrations) {
  return createDatabase(
    (options) =>
      createSqliteAdapter(databasePath, {
        ...options,
        schema: appSchema({ version: NEXT_VERSION, tables: Object.values(options.schema.tables) }),
        migrations: schemaMigrations({ migrations }),
      }),
    console.error,
  );
}

describe('open', () => {
  let services;
  beforeEach(async () => {
    services = createTestServices();
    await logSet(services);
  });

  test.each([NEXT_VERSION, 0, -1])(
    'rejects a file of version %d and leaves its sets',
    async (version) => {
      runOnFile(services.databasePath, (sqlite) => sqlite.pragma(`user_version = ${version}`));
      await expect(services.relaunch().database.open()).rejects.toHaveProperty('message');
      expect(countStoredSets(services.databasePath)).toBe(1);
    },
  );

  test('rejects when a migration is missing and leaves the sets', async () => {
    await expect(createNextVersion(services.databasePath, []).open()).rejects.toThrow(
      'no migration',
    );
    expect(countStoredSets(services.databasePath)).toBe(1);
  });

  test('rejects when a migration fails and leaves the sets', async () => {
    const steps = [unsafeExecuteSql('delete from sets; delete from missing_table;')];
    const database = createNextVersion(services.databasePath, [{ toVersion: NEXT_VERSION, steps }]);
    await expect(database.open()).rejects.toMatchObject({ code: 'SQLITE_ERROR' });
    expect(countStoredSets(services.databasePath)).toBe(1);
  });

  test('migrates an older file with its sets', async () => {
    const database = createNextVersion(services.databasePath, [
      { toVersion: NEXT_VERSION, steps: [] },
    ]);
    expect(await database.read(({ sets }) => sets.countAll())).toBe(1);
  });

  test('rejects a damaged file and leaves its bytes', async () => {
    const damagedBytes = fs.readFileSync(services.databasePath).fill(0xff, 0, 64);
    fs.writeFileSync(services.databasePath, damagedBytes);
    await expect(services.relaunch().database.open()).rejects.toMatchObject({
      code: 'SQLITE_NOTADB',
    });
    expect(fs.readFileSync(services.databasePath).equals(damagedBytes)).toBe(true);
  });

  test('succeeds when it is tried again after the fault is cleared', async () => {
    const { database } = services.relaunch();
    services.databaseFaults.canOpen = false;
    await expect(database.open()).rejects.toThrow();
    services.databaseFaults.canOpen = true;
    expect(await database.read(({ sets }) => sets.countAll())).toBe(1);
  });
});

test('a failed batch leaves no unsaved value in later reads', async () => {
  const { database, databaseFaults } = createTestServices();
  await database.write(({ allowance }) => allowance.saveUsedCount(NOW_MS, 1));
  databaseFaults.failWrites();
  await expect(
    database.write(({ allowance }) => allowance.saveUsedCount(NOW_MS, 2)),
  ).rejects.toBeDefined();
  expect(await getUsedCount(database)).toBe(1);
});

test('write commits nothing when its work rejects', async () => {
  const { database } = createTestServices();
  const write = database.write(async ({ allowance }) => {
    await allowance.saveUsedCount(NOW_MS, 1);
    throw new Error('stop');
  });
  await expect(write).rejects.toThrow('stop');
  expect(await getUsedCount(database)).toBe(0);
});

test('subscribe reports each change until it is unsubscribed', async () => {
  const services = createTestServices();
  const listener = jest.fn();
  const unsubscribe = services.database.subscribe(listener);
  await logSet(services);
  unsubscribe();
  await logSet(services);
  expect(listener).toHaveBeenCalledTimes(1);
});
