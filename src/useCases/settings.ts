import type { Repositories } from '@/database/repositories/createRepositories';
import { addLocalDays, getWeekEnd, toLocalDate, type LocalDate } from '@/domain/localDate';
import { changeWeeklyTargetAround, getWeeklyTarget } from '@/domain/progress/streak';
import { settingsSchema, type Settings } from '@/domain/settings';
import type { Services } from '@/services/services';

export function getSettings({ database }: Services): Promise<Settings> {
  return database.read(({ state }) => state.getSettings());
}

async function applyWeeklyTarget(
  { state, weeks }: Repositories,
  weeklyTarget: number,
  today: LocalDate,
): Promise<void> {
  const laterTallies = await weeks.listByDateRange(addLocalDays(getWeekEnd(today), 1));
  const laterWeeks = laterTallies
    .filter(({ sessionCount }) => sessionCount > 0)
    .map(({ weekStart }) => weekStart);
  const targetHistory = await state.get('targetHistory');
  await state.saveTargetHistory(
    changeWeeklyTargetAround(targetHistory, weeklyTarget, { today, laterWeeks }),
  );
}

/** Applies a target that was chosen while the clock ran ahead, which would otherwise wait for that date. */
export function repairWeeklyTarget({ database, clock }: Services): Promise<void> {
  return database.write(async (repositories) => {
    const today = toLocalDate(clock.getNowMs());
    const { weeklyTarget } = await repositories.state.getSettings();
    const targetHistory = await repositories.state.get('targetHistory');
    // Next week is compared, because a flight west on a Monday returns to the week before.
    const nextWeek = addLocalDays(getWeekEnd(today), 1);
    const isPostponed =
      targetHistory.some(({ fromWeek }) => fromWeek > nextWeek) &&
      getWeeklyTarget(targetHistory, nextWeek) !== weeklyTarget;
    if (isPostponed) await applyWeeklyTarget(repositories, weeklyTarget, today);
  });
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
    await applyWeeklyTarget(repositories, settings.weeklyTarget, toLocalDate(clock.getNowMs()));
  });
}

export function completeOnboarding(
  services: Services,
  { unit, weeklyTarget }: Pick<Settings, 'unit' | 'weeklyTarget'>,
): Promise<void> {
  return updateSettings(services, { unit, weeklyTarget, isOnboarded: true });
}
