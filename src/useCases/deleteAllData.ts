import { createErrorHandler } from '@/services/logger';
import type { Services } from '@/services/services';
import { deleteUnreferencedVideos } from './filming/videoFiles';

/** Returns the app to its first run. Pro and the count of analyses used are kept. */
export async function deleteAllData(services: Services): Promise<void> {
  const { database, fileExchange, logger, videoStorage } = services;
  const videos = await videoStorage.listVideos();
  await database.discardStagedRows();
  await database.write(({ trainingData }) => trainingData.deleteAll());
  logger.clearEntries();
  const fileNames = videos.map(({ fileName }) => fileName);
  await deleteUnreferencedVideos(services, fileNames);
  // The rows are gone, so a failure here is no failure to delete. The next launch repeats both.
  await fileExchange
    .deleteTemporaryFiles()
    .catch(createErrorHandler(logger, 'deleteTemporaryFiles'));
  await database.compact().catch(createErrorHandler(logger, 'compactDatabase'));
}
