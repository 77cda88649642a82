import { createErrorHandler } from '@/services/logger';
import type { Services } from '@/services/services';
import type { StoredVideo } from '@/services/video';

/** A video is named after its draft, whose id becomes that of its set. */
export function getVideoFileName(id: string, extension: 'mp4' | 'mov'): string {
  return `${id}.${extension}`;
}

export async function findVideoUri(
  { videoStorage }: Services,
  fileName: string | null,
): Promise<string | null> {
  return fileName === null ? null : videoStorage.getUri(fileName);
}

/** Returns null when uri is not a playable video. */
export async function probeDurationMs(
  { logger, videoDecoder }: Services,
  uri: string,
): Promise<number | null> {
  const info = await videoDecoder.probeVideo(uri).catch(createErrorHandler(logger, 'probeVideo'));
  return info && info.durationMs > 0 ? info.durationMs : null;
}

/**
 * Call it after the rows that named fileNames are deleted, so that none names a missing file.
 * It never rejects, because deleteOrphanVideos removes any remaining file at the next launch.
 */
export async function deleteUnreferencedVideos(
  { logger, videoStorage }: Services,
  fileNames: string[],
): Promise<void> {
  for (const fileName of fileNames) {
    await videoStorage.deleteVideo(fileName).catch(createErrorHandler(logger, 'deleteVideo'));
  }
}

/** Splits the video files by whether a set or a draft refers to them. */
export async function classifyVideos({
  database,
  videoStorage,
}: Services): Promise<{ referenced: StoredVideo[]; orphans: StoredVideo[] }> {
  // Files are listed first, because a draft is written before its recording starts.
  const videos = await videoStorage.listVideos();
  const ownerIds = await database.read(
    async ({ drafts, sets }) =>
      new Set([...(await sets.listIdsWithVideo()), ...(await drafts.listIds())]),
  );
  const hasOwner = ({ fileName }: StoredVideo): boolean =>
    ownerIds.has(fileName.replace(/\.\w+$/, ''));
  return {
    referenced: videos.filter(hasOwner),
    orphans: videos.filter((video) => !hasOwner(video)),
  };
}

export async function deleteOrphanVideos(services: Services): Promise<void> {
  const { orphans } = await classifyVideos(services);
  const fileNames = orphans.map(({ fileName }) => fileName);
  await deleteUnreferencedVideos(services, fileNames);
}
