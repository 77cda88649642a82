import { listSetsWithVideo } from '../database/setRepository';
import { setsTable } from '../database/tables';
import { getStorageLevel, type StorageLevel } from '../domain/storage';
import type { WorkoutSet } from '../domain/workoutSet';
import type { Services } from '../services/services';
import { classifyVideos, deleteUnreferencedVideos } from './videoFiles';

export interface StorageStatus {
  freeBytes: number;
  level: StorageLevel;
}

export interface VideoUsage {
  videoCount: number;
  byteCount: number;
}

export interface SetVideo {
  set: WorkoutSet;
  byteCount: number;
}

export async function getStorageStatus({ videoStorage }: Services): Promise<StorageStatus> {
  const freeBytes = await videoStorage.getFreeBytes();
  return { freeBytes, level: getStorageLevel(freeBytes) };
}

export function sumVideoUsage(videos: { byteCount: number }[]): VideoUsage {
  const byteCount = videos.reduce((sum, video) => sum + video.byteCount, 0);
  return { videoCount: videos.length, byteCount };
}

export async function getVideoUsage(services: Services): Promise<VideoUsage> {
  // Screens refetch when a row is deleted, which is before its file is.
  const { referenced } = await classifyVideos(services);
  return sumVideoUsage(referenced);
}

/** Returns the sets whose video file exists, oldest first. */
export async function listSetVideos({ database, videoStorage }: Services): Promise<SetVideo[]> {
  const files = await videoStorage.listVideos();
  const byteCounts = new Map<string | null, number>(
    files.map(({ fileName, byteCount }) => [fileName, byteCount]),
  );
  const sets = await database.read(listSetsWithVideo);
  return sets.flatMap((set) => {
    const byteCount = byteCounts.get(set.videoFileName);
    return byteCount === undefined ? [] : [{ set, byteCount }];
  });
}

/** Deletes the videos of setIds. The sets, their keypoints and their reports stay. */
export async function deleteSetVideos(
  services: Services,
  { setIds }: { setIds: string[] },
): Promise<void> {
  const fileNames = await services.database.write(async (transaction) => {
    const sets = await transaction.listByIds(setsTable, setIds);
    for (const set of sets) transaction.update(setsTable, { ...set, videoFileName: null });
    return sets.flatMap((set) => set.videoFileName ?? []);
  });
  await deleteUnreferencedVideos(services, fileNames);
}

export function deleteSetVideo(services: Services, { setId }: { setId: string }): Promise<void> {
  return deleteSetVideos(services, { setIds: [setId] });
}
