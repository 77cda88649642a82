import { createSquatSequence } from '@/test/fixtures/demonstrationSequences';
import { createTestServices } from '@/test/support/createTestServices';
import { readAllRows } from '@/test/support/readAllRows';
import { filmAnalyzedSet, logSet } from '@/test/support/setFixtures';

test('changing a session’s localDate moves its count to the new week', async () => {
  const services = createTestServices();
  const { sessionId } = await logSet(services, { date: '2027-01-12' });
  await services.database.write(async ({ sessions }) =>
    sessions.update(await sessions.find(sessionId), { localDate: '2027-01-05' }),
  );
  expect((await readAllRows(services)).weeks).toMatchObject([
    { id: '2027-01-04', sessionCount: 1 },
    { id: '2027-01-11', sessionCount: 0 },
  ]);
});

test('changing an analysed set’s exerciseId moves its form issues to that exercise', async () => {
  const services = createTestServices();
  const sequence = createSquatSequence({ faults: [{ repIndex: 3, trunkLeanDeg: 20 }] });
  const { id } = await filmAnalyzedSet(services, { sequence });
  await services.database.write(async ({ sets }) =>
    sets.update(await sets.get(id), { exerciseId: 'back-squat' }),
  );
  const issues = await services.database.read(({ formIssues }) => formIssues.listOpen());
  expect(new Set(issues.map((issue) => issue.exerciseId))).toEqual(new Set(['back-squat']));
});
