import type { LocalDate } from '@/domain/localDate';
import type { Services } from '@/services/services';

/** A reminder comes when training of this age is in no backup, and returns after as long again. */
const REMINDER_INTERVAL_MS = 30 * 24 * 60 * 60 * 1000;

export interface BackupReminder {
  /** The date of the first workout that is in no backup. */
  sinceDate: LocalDate;
  workoutCount: number;
}

export function getLastBackup({ database }: Services): Promise<number | null> {
  return database.read(({ state }) => state.get('lastBackupAtMs'));
}

export function setLastBackup({ database }: Services, createdAtMs: number | null): Promise<void> {
  return database.write(({ state }) => state.save('lastBackupAtMs', createdAtMs));
}

/** Imported workouts cause no reminder, because the lifter has them in another file. */
export function getBackupReminder({ clock, database }: Services): Promise<BackupReminder | null> {
  return database.read(async ({ sessions, state }) => {
    const dueMs = clock.getNowMs() - REMINDER_INTERVAL_MS;
    const postponedAtMs = await state.get('backupPostponedAtMs');
    if (postponedAtMs !== null && postponedAtMs > dueMs) return null;
    const sinceMs = (await state.get('lastBackupAtMs')) ?? Number.MIN_SAFE_INTEGER;
    const firstSession = await sessions.findFirstLoggedAfter(sinceMs);
    if (!firstSession || firstSession.startedAtMs > dueMs) return null;
    return {
      sinceDate: firstSession.localDate,
      workoutCount: await sessions.countLoggedAfter(sinceMs),
    };
  });
}

export function postponeBackupReminder({ clock, database }: Services): Promise<void> {
  return database.write(({ state }) => state.save('backupPostponedAtMs', clock.getNowMs()));
}
