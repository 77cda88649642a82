import { encodeMigrationSteps } from '@nozbe/watermelondb/adapters/sqlite/encodeSchema';
import { schemaMigrations, unsafeExecuteSql } from '@nozbe/watermelondb/Schema/migrations';
import Sqlite from 'better-sqlite3';
import fs from 'node:fs';
import path from 'node:path';

import { createDatabase } from '@/database/createDatabase';
import { createSqliteAdapter } from '@/database/createSqliteAdapter';
import { migrations } from '@/database/migrations';
import { setFieldsSchema } from '@/domain/log/setValues';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { getActiveWorkout } from '@/useCases/log/getWorkout';
import { getExerciseRecords } from '@/useCases/progress/exerciseHistory';
import { getFormSeries } from '@/useCases/progress/progress';
import { getSettings } from '@/useCases/settings';
import { createTestServices } from '../support/createTestServices';
import { readAllRows } from '../support/readAllRows';

const VERSION_1_SQL = fs.readFileSync(
  path.join(__dirname, '../fixtures/released/database-v1.sql'),
  'utf8',
);
const [{ steps: SCHEMA_STEPS }] = migrations.sortedMigrations;
/** With the fixture's two, these fill three batches. */
const EXTRA_SET_COUNT = 900;

/** Each copy of the fixture's set of dips is a millisecond later and 0.1 lb heavier. */
const COPY_SETS_SQL = `
  with recursive copies(number) as (select 1 union all select number + 1 from copies where number < ${EXTRA_SET_COUNT})
  insert into sets (id, _changed, _status, sessionId, exerciseId, localDate, performedAtMs, weight, repCount, status, metricSummaries)
  select 'copy' || number, '', 'created', sessionId, exerciseId, localDate, performedAtMs + number,
    json_object('value', 23 + number / 10, 'unit', 'lb'), repCount, status, metricSummaries
  from sets, copies where id = 'id2';`;

function createVersion1Services(extraSql = '') {
  const services = createTestServices();
  new Sqlite(services.databasePath).exec(VERSION_1_SQL + extraSql).close();
  return services;
}

function describeFile({ databasePath }) {
  const sqlite = new Sqlite(databasePath, { readonly: true });
  const objects = sqlite.prepare('select type, name from sqlite_master order by name').all();
  const description = {
    version: sqlite.pragma('user_version', { simple: true }),
    objects: objects.map(({ type, name }) => ({
      name,
      columns: sqlite.pragma(`${type}_info("${name}")`).map((column) => column.name),
    })),
  };
  sqlite.close();
  return description;
}

describe('a migrated version 1 database', () => {
  let services;
  beforeEach(async () => {
    services = createVersion1Services();
    await services.database.open();
  });

  test('has the tables, columns and indexes of a new one', async () => {
    const newServices = createTestServices();
    await newServices.database.open();
    expect(describeFile(services)).toEqual(describeFile(newServices));
  });

  test('has valid working sets, with a profile where they were filmed', async () => {
    const { sets } = await readAllRows(services);
    expect(sets.map((set) => setFieldsSchema.assert(set))).toMatchObject([
      { type: 'working', profileId: null },
      { type: 'working', profileId: 'bodyweight-squat' },
    ]);
  });

  test('keeps its settings and gets the new defaults', async () => {
    expect(await getSettings(services)).toEqual({
      ...DEFAULT_SETTINGS,
      unit: 'lb',
      weeklyTarget: 1,
      isOnboarded: true,
    });
  });

  test('has records', async () => {
    const { bests } = await getExerciseRecords(services, { exerciseId: 'dips' });
    expect(bests.weight).toMatchObject({ id: 'id2', weight: { value: 22.5, unit: 'lb' } });
  });

  test('charts the values of its reports', async () => {
    const allSeries = await getFormSeries(services, {
      exerciseId: 'bodyweight-squat',
      monthCount: null,
    });
    const [{ bestValue, value }] = allSeries.find(({ metric }) => metric === 'trunk').points;
    expect(value - bestValue).toBe(20);
  });

  test('is not written to by the next launch', async () => {
    services.databaseFaults.failWrites();
    await expect(services.relaunch().database.open()).resolves.toBeUndefined();
  });
});

test('a version 1 draft gets the profile of its exercise', async () => {
  const services = createVersion1Services(
    `insert into drafts values ('draft', '', 'created', 'dips', 'side', 'camera', 1, 'draft.mp4', null, 1);`,
  );
  expect((await readAllRows(services)).drafts).toMatchObject([{ profileId: 'dips' }]);
});

test('a session that was open in version 1 stays active with its sets', async () => {
  const services = createVersion1Services(`update sessions set endedAtMs = null where id = 'id4';`);
  services.clock.setNow(1799863260000);
  expect((await getActiveWorkout(services)).exercises).toMatchObject([{ rows: [{ id: 'id3' }] }]);
});

describe('an interruption', () => {
  test.each(SCHEMA_STEPS.map((step, index) => [index, encodeMigrationSteps([step]).slice(0, 44)]))(
    'after schema step %d (%s) leaves version 1 unchanged',
    async (index) => {
      const services = createVersion1Services();
      const expectedDescription = describeFile(services);
      const steps = [
        ...SCHEMA_STEPS.slice(0, index + 1),
        unsafeExecuteSql('delete from missing_table;'),
      ];
      const failingMigrations = schemaMigrations({ migrations: [{ toVersion: 2, steps }] });
      const database = createDatabase(
        (options) =>
          createSqliteAdapter(services.databasePath, { ...options, migrations: failingMigrations }),
        console.error,
      );
      await expect(database.open()).rejects.toMatchObject({ code: 'SQLITE_ERROR' });
      expect(describeFile(services)).toEqual(expectedDescription);
    },
  );

  test.each([0, 1, 2, 3])(
    'after %d row batches ends in the same rows at the next launch',
    async (batchCount) => {
      const services = createVersion1Services(COPY_SETS_SQL);
      services.databaseFaults.failWrites(batchCount);
      await expect(services.database.open()).rejects.toHaveProperty('message');
      services.databaseFaults.allowWrites();
      expect(await readAllRows(services.relaunch())).toEqual(
        await readAllRows(createVersion1Services(COPY_SETS_SQL)),
      );
    },
  );
});
