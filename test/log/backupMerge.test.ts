import { getTrainingSummary } from '@/useCases/log/getTrainingSummary';
import { getHistoryDay } from '@/useCases/log/history';
import { completeOnboarding, updateSettings } from '@/useCases/settings';
import { restoreBackup } from '@/useCases/transfer/restoreBackup';
import { openBackup, writeBackupFile } from '../support/backupFixtures';
import { createTestServices } from '../support/createTestServices';
import { logSet } from '../support/setFixtures';

let oldPhone;
let newPhone;

beforeEach(async () => {
  oldPhone = createTestServices();
  newPhone = createTestServices();
  await completeOnboarding(oldPhone, { unit: 'kg', weeklyTarget: 1 });
  await completeOnboarding(newPhone, { unit: 'kg', weeklyTarget: 3 });
});

async function transferBackup() {
  const file = await openBackup(newPhone, await writeBackupFile(oldPhone));
  expect((await restoreBackup(newPhone, { file })).problem).toBeNull();
}

test('a restore preserves the streak after the new phone’s target was changed', async () => {
  for (const date of ['2026-12-29', '2027-01-05']) await logSet(oldPhone, { date });
  await updateSettings(newPhone, { weeklyTarget: 2 });
  await logSet(newPhone);
  await transferBackup();
  expect((await getTrainingSummary(newPhone)).streakWeekCount).toBe(2);
});

test('a phone with sets keeps its own target for the current week', async () => {
  await logSet(oldPhone, { date: '2027-01-05' });
  await logSet(newPhone);
  await transferBackup();
  expect((await getTrainingSummary(newPhone)).week.weeklyTarget).toBe(3);
});

test('a later backup extends a session that was restored unfinished', async () => {
  const { localDate: date } = await logSet(oldPhone);
  await transferBackup();
  oldPhone.clock.advance(1_800_000);
  await logSet(oldPhone);
  await transferBackup();
  expect((await getHistoryDay(newPhone, { date })).durationMs).toBe(1_800_000);
});

test('a set dated before 1970 is restored', async () => {
  const set = await logSet(oldPhone, { date: '1969-07-20' });
  await transferBackup();
  expect((await getHistoryDay(newPhone, { date: set.localDate })).sets).toMatchObject([{ set }]);
});
