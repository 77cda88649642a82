import { readState, writeState } from '@/database/repositories/stateRepository';
import { FIRST_WEEK, updateWeeks } from '@/database/repositories/weekRepository';
import { toLocalDate } from '@/domain/localDate';
import { settingsSchema, type Settings } from '@/domain/settings';
import { changeWeeklyTarget } from '@/domain/streak';
import type { Services } from '@/services/services';

export function getSettings({ database }: Services): Promise<Settings> {
  return database.read((reader) => readState(reader, 'settings'));
}

export function updateSettings(
  { database, clock }: Services,
  changes: Partial<Settings>,
): Promise<void> {
  return database.write(async (transaction) => {
    const storedSettings = await readState(transaction, 'settings');
    const settings = settingsSchema.assert({ ...storedSettings, ...changes });
    await writeState(transaction, 'settings', settings);
    if (changes.weeklyTarget === undefined) return;
    const targetHistory = changeWeeklyTarget(
      await readState(transaction, 'targetHistory'),
      settings.weeklyTarget,
      toLocalDate(clock.getNowMs()),
    );
    await writeState(transaction, 'targetHistory', targetHistory);
    await updateWeeks(transaction, { fromWeek: FIRST_WEEK, targetHistory });
  });
}

export function completeOnboarding(
  services: Services,
  { unit, weeklyTarget }: Pick<Settings, 'unit' | 'weeklyTarget'>,
): Promise<void> {
  return updateSettings(services, { unit, weeklyTarget, isOnboarded: true });
}
