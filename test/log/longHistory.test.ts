import Sqlite from 'better-sqlite3';

import { toDate } from '@/domain/localDate';
import { LOG_OPERATION_DATE, LOG_OPERATIONS } from '@/scripts/benchmark/logOperations';
import { writeLongHistory } from '@/scripts/benchmark/writeLongHistory';
import { getTrainingSummary } from '@/useCases/log/getTrainingSummary';
import { countSets } from '@/useCases/transfer/forEachSession';
import { openBackup } from '@/useCases/transfer/openBackup';
import { restoreBackup } from '@/useCases/transfer/restoreBackup';
import { pickFile, writeBackupFile } from '../support/backupFixtures';
import { createTestServices } from '../support/createTestServices';

const createServices = () =>
  createTestServices({}, { nowMs: toDate(LOG_OPERATION_DATE).getTime() });

const smallLogServices = createServices();
const largeLogServices = createServices();

beforeAll(async () => {
  // 600 sets are 15 weeks, which fill the default period of the charts.
  await writeLongHistory(smallLogServices.database, { setCount: 600, today: LOG_OPERATION_DATE });
  await writeLongHistory(largeLogServices.database, {
    setCount: 20_000,
    today: LOG_OPERATION_DATE,
  });
});

async function countReadRows(services, { setUp, run, cleanUp }) {
  await setUp?.(services);
  services.databaseFaults.readRowCount = 0;
  await run(services);
  const { readRowCount } = services.databaseFaults;
  await cleanUp?.(services);
  return readRowCount;
}

/** Returns SQLite's plan for each query that run makes on the tables that grow with the log. */
async function listPlanSteps(services, { setUp, run, cleanUp }) {
  await setUp?.(services);
  const prepare = jest.spyOn(Sqlite.prototype, 'prepare');
  await run(services);
  const queries = prepare.mock.calls
    .map(([sql]) => sql)
    .filter((sql) => /^select .* from "(sets|sessions|weeks|records)"/.test(sql));
  prepare.mockRestore();
  await cleanUp?.(services);
  const sqlite = new Sqlite(services.databasePath, { readonly: true });
  const steps = queries.flatMap((sql) => sqlite.prepare(`explain query plan ${sql}`).all());
  sqlite.close();
  return steps.map((step) => step.detail);
}

test('a streak of 500 weeks is counted', async () => {
  expect((await getTrainingSummary(largeLogServices)).streakWeekCount).toBe(500);
});

test('20,000 sets are backed up and restored in bounded chunks and batches', async () => {
  const newPhone = createServices();
  const file = await pickFile(newPhone, await writeBackupFile(largeLogServices));
  const readChunk = jest.spyOn(file, 'readChunk');
  await restoreBackup(newPhone, await openBackup(file));

  expect(await countSets(newPhone)).toBe(20_000);
  expect((await getTrainingSummary(newPhone)).streakWeekCount).toBe(500);
  expect(largeLogServices.fileExchange.sharedFiles[0].maxChunkBytes).toBeLessThan(300_000);
  expect(Math.max(...readChunk.mock.calls.map(([, byteCount]) => byteCount))).toBeLessThan(300_000);
  // The last batch holds the derived rows: 500 weeks, and a record a week for 8 exercises.
  expect(newPhone.databaseFaults.largestBatchSize).toBeLessThan(5000);
});

describe.each(LOG_OPERATIONS)('$name', (operation) => {
  test('reads as many rows with 20,000 sets as with 600', async () => {
    expect(await countReadRows(largeLogServices, operation)).toBe(
      await countReadRows(smallLogServices, operation),
    );
  });

  test('neither scans nor sorts a whole table', async () => {
    const steps = await listPlanSteps(largeLogServices, operation);
    expect(steps).not.toEqual([]);
    expect(steps.filter((step) => /^SCAN \w+$|TEMP B-TREE|__status/.test(step))).toEqual([]);
  });
});
