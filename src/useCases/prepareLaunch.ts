import { createErrorHandler } from '@/services/logger';
import type { Services } from '@/services/services';
import { deleteOrphanVideos } from './filming/videoFiles';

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
    () => database.write(({ sessions }) => sessions.endIfTimedOut(clock.getNowMs())),
  ];
  for (const runStep of cleanupSteps)
    await runStep().catch(createErrorHandler(logger, 'launchCleanup'));
}
