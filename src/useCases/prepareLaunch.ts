import { createErrorHandler } from '@/services/logger';
import type { Services } from '@/services/services';
import { deleteOrphanVideos } from './filming/videoFiles';
import { repairWeeklyTarget } from './settings';

/** Completes a deleteAllData that was interrupted before it compacted the file. */
async function compactBeforeFirstRun({ database }: Services): Promise<void> {
  const { isOnboarded } = await database.read(({ state }) => state.getSettings());
  if (!isOnboarded) await database.compact();
}

/**
 * Opens the database and cleans up after the last run. It rejects only when the database cannot be
 * opened: on a full disk the cleanup may fail, and the app must still start so space can be freed.
 */
export async function prepareLaunch(services: Services): Promise<void> {
  const { database, clock, logger } = services;
  await database.open();
  const cleanupSteps = [
    () => deleteOrphanVideos(services),
    () => database.discardStagedRows(),
    () => repairWeeklyTarget(services),
    () => compactBeforeFirstRun(services),
    () => database.write(({ sessions }) => sessions.endIfTimedOut(clock.getNowMs())),
  ];
  for (const runStep of cleanupSteps)
    await runStep().catch(createErrorHandler(logger, 'launchCleanup'));
}
