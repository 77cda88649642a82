import type { Services } from '@/services/services';
import { deleteOrphanVideos } from './filming/videoFiles';

/**
 * Opens the database and cleans up after the last run. It rejects only when the database will not
 * open: on a full disk the cleanup may fail, and the lifter must still get in to free space.
 */
export async function prepareLaunch(services: Services): Promise<void> {
  const { database, clock } = services;
  await database.open();
  const cleanupSteps = [
    () => deleteOrphanVideos(services),
    () => database.discardStagedRows(),
    () => database.write(({ sessions }) => sessions.endIfTimedOut(clock.getNowMs())),
  ];
  for (const runStep of cleanupSteps) await runStep().catch(() => undefined);
}
