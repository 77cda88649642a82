import { listExerciseIds, type WorkoutSet } from '@/domain/log/workoutSet';
import { getStorageLevel, type StorageLevel } from '@/domain/storage';
import type { Services } from '@/services/services';
import { classifyVideos } from './videoFiles';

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
  exerciseName: string;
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
  const sets = await database.read(({ sets }) => sets.listWithVideo());
  const exercises = await database.read(({ exercises }) =>
    exercises.listByIds(listExerciseIds(sets)),
  );
  return sets.flatMap((set) => {
    const byteCount = byteCounts.get(set.videoFileName);
    const exerciseName = exercises.find(({ id }) => id === set.exerciseId)?.name ?? '';
    return byteCount === undefined ? [] : [{ set, exerciseName, byteCount }];
  });
}

/**
 * Deletes the videos of setIds. The sets, their keypoints and their reports stay. Files are
 * deleted first, because the write fails on a full disk. A set without its file shows no video.
 */
export async function deleteSetVideos(
  { database, videoStorage }: Services,
  { setIds }: { setIds: string[] },
): Promise<void> {
  for (const set of await database.read(({ sets }) => sets.listByIds(setIds))) {
    if (set.videoFileName !== null) await videoStorage.deleteVideo(set.videoFileName);
  }
  await database.write(async (repositories) => {
    for (const set of await repositories.sets.listByIds(setIds)) {
      repositories.sets.update(set, { videoFileName: null });
    }
  });
}

export function deleteSetVideo(services: Services, { setId }: { setId: string }): Promise<void> {
  return deleteSetVideos(services, { setIds: [setId] });
}
