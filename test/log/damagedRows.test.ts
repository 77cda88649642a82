import Sqlite from 'better-sqlite3';

import { analyzeSet } from '@/useCases/filming/analyzeSet';
import { appendDraftKeypoints, createDraft } from '@/useCases/filming/drafts';
import { getSetDetails, getSetKeypoints } from '@/useCases/filming/getSetDetails';
import { getTrainingSummary } from '@/useCases/log/getTrainingSummary';
import { getHistoryDay } from '@/useCases/log/history';
import { saveSet } from '@/useCases/log/sets';
import { prepareLaunch } from '@/useCases/prepareLaunch';
import { createSquatSequence } from '../fixtures/demonstrationSequences';
import { restoreBackupFile, writeBackupFile } from '../support/backupFixtures';
import { createTestServices } from '../support/createTestServices';
import { filmAnalyzedSet, logSet } from '../support/setFixtures';

const sequence = createSquatSequence({ faults: [{ repIndex: 3, trunkLeanDeg: 20 }] });

let services;
let flaggedSet;
let loggedSet;

beforeEach(async () => {
  services = createTestServices();
  flaggedSet = await filmAnalyzedSet(services, { sequence });
  loggedSet = await logSet(services);
});

function runSql(sql) {
  const sqlite = new Sqlite(services.databasePath);
  sqlite.exec(sql);
  sqlite.close();
}

async function restoreOnNewPhone() {
  const newPhone = createTestServices();
  await restoreBackupFile(newPhone, await writeBackupFile(services));
  return newPhone;
}

const listDaySetIds = async (phone) =>
  (await getHistoryDay(phone, { date: loggedSet.localDate })).sets.map(({ set }) => set.id);

describe('with a damaged set', () => {
  beforeEach(() => runSql(`update sets set weight = '{"va' where id = '${flaggedSet.id}'`));

  test('a read logs the table of the damaged row', async () => {
    await listDaySetIds(services);
    expect(services.logger.listEntries()).toMatchObject([{ operation: 'decodeRow(table=sets)' }]);
  });

  test('the Training tab loads', async () => {
    expect(await getTrainingSummary(services)).toMatchObject({
      week: { sessionCount: 1 },
      focus: null,
    });
  });

  test('its day lists the other sets', async () => {
    expect(await listDaySetIds(services)).toEqual([loggedSet.id]);
  });

  test('a launch keeps its video', async () => {
    await prepareLaunch(services.relaunch());
    expect(await services.videoStorage.listVideos()).toHaveLength(1);
  });

  test('a backup restores the other sets', async () => {
    expect(await listDaySetIds(await restoreOnNewPhone())).toEqual([loggedSet.id]);
  });
});

test.each([
  ['is not JSON', 'substr(report, 1, 99)'],
  ['has an invalid field', `replace(report, '"flagged"', '"flogged"')`],
])('a set whose report %s is restored as pending', async (_description, expression) => {
  runSql(`update reports set report = ${expression}`);
  const newPhone = await restoreOnNewPhone();
  expect(await analyzeSet(newPhone, { setId: flaggedSet.id })).toEqual({ outcome: 'analysed' });
});

test('a damaged report is recomputed from the keypoints', async () => {
  const { report: expectedReport } = await getSetDetails(services, { setId: flaggedSet.id });
  runSql('update reports set report = substr(report, 1, 99)');
  expect((await getSetDetails(services, { setId: flaggedSet.id })).report).toEqual(expectedReport);
});

test('damaged keypoints read as missing', async () => {
  runSql(`update keypoints set record = record || '?'`);
  expect(await getSetKeypoints(services, { setId: flaggedSet.id })).toBeNull();
});

test('a backup restores a set whose keypoints have a damaged header', async () => {
  runSql(`update keypoints set record = '?' || record`);
  expect(await listDaySetIds(await restoreOnNewPhone())).toEqual([flaggedSet.id, loggedSet.id]);
});

test('a draft with a damaged autosave can be saved', async () => {
  const { id: draftId } = await createDraft(services, flaggedSet);
  await appendDraftKeypoints(services, { draftId, sequence });
  runSql(`update draft_chunks set record = record || '?'`);
  expect((await saveSet(services, { draftId, weight: null, repCount: 5 })).status).toBe('logged');
});
