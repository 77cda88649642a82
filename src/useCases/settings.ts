import { toLocalDate } from '@/domain/localDate';
import { settingsSchema, type Settings } from '@/domain/settings';
import { changeWeeklyTarget } from '@/domain/streak';
import type { Services } from '@/services/services';

export function getSettings({ database }: Services): Promise<Settings> {
  return database.read(({ state }) => state.getSettings());
}

export function updateSettings(
  { database, clock }: Services,
  changes: Partial<Settings>,
): Promise<void> {
  return database.write(async (repositories) => {
    const storedSettings = await repositories.state.getSettings();
    const settings = settingsSchema.assert({ ...storedSettings, ...changes });
    await repositories.state.save('settings', settings);
    if (changes.weeklyTarget === undefined) return;
    const targetHistory = changeWeeklyTarget(
      await repositories.state.get('targetHistory'),
      settings.weeklyTarget,
      toLocalDate(clock.getNowMs()),
    );
    await repositories.state.saveTargetHistory(targetHistory);
  });
}

export function completeOnboarding(
  services: Services,
  { unit, weeklyTarget }: Pick<Settings, 'unit' | 'weeklyTarget'>,
): Promise<void> {
  return updateSettings(services, { unit, weeklyTarget, isOnboarded: true });
}
