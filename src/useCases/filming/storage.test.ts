import { createTestServices } from '@/test/support/createTestServices';
import { readAllRows } from '@/test/support/readAllRows';
import { filmAnalyzedSet, filmSet, recordDraft } from '@/test/support/setFixtures';
import { deleteAllData } from '../deleteAllData';
import { completeOnboarding } from '../settings';
import { getSetDetails } from './getSetDetails';
import { deleteSetVideos, getVideoUsage, listSetVideos } from './storage';

test('deleteSetVideos keeps the report and the other videos', async () => {
  const services = createTestServices();
  const { id } = await filmAnalyzedSet(services);
  const retainedSet = await filmSet(services);
  await deleteSetVideos(services, { setIds: [id] });
  const details = await getSetDetails(services, { setId: id });
  expect(details).toMatchObject({ videoUri: null, report: { status: 'analysed' } });
  expect(await listSetVideos(services)).toMatchObject([{ set: retainedSet }]);
});

test('deleteSetVideos frees the space although the disk is too full for a write', async () => {
  const services = createTestServices();
  const { id } = await filmSet(services);
  services.databaseFaults.failWrites();
  await expect(deleteSetVideos(services, { setIds: [id] })).rejects.toBeDefined();
  expect(await services.videoStorage.listVideos()).toEqual([]);
  expect((await getSetDetails(services, { setId: id })).videoUri).toBeNull();
});

test('getVideoUsage sums the file sizes', async () => {
  const services = createTestServices();
  for (const byteCount of [1000, 2500]) {
    const { videoFileName } = await filmSet(services);
    services.videoStorage.writeVideo(videoFileName, { durationMs: 1, byteCount });
  }
  expect(await getVideoUsage(services)).toEqual({ videoCount: 2, byteCount: 3500 });
});

test('deleteAllData leaves no video and no row except analysis_usage', async () => {
  const services = createTestServices();
  await completeOnboarding(services, { unit: 'lb', weeklyTarget: 2 });
  await filmAnalyzedSet(services);
  await recordDraft(services);
  await deleteAllData(services);
  const tables = Object.entries(await readAllRows(services)).filter(([, rows]) => rows.length > 0);
  expect(tables.map(([name]) => name)).toEqual(['analysis_usage']);
  expect(await services.videoStorage.listVideos()).toEqual([]);
});
