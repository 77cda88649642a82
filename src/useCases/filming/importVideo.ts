import { detectCameraAngle } from '@/analysis/cameraAngle';
import { MAX_VIDEO_DURATION_MS, type Draft } from '@/domain/draft';
import { MIN_RECORDING_BYTES } from '@/domain/storage';
import type { CameraAngle } from '@/exercises/identifiers';
import type { ExerciseId } from '@/exercises/library/exercise';
import { getProfile } from '@/exercises/profiles/catalog';
import type { Services } from '@/services/services';
import type { PickedVideo } from '@/services/video';
import { readProfileId } from './drafts';
import { trackSavedVideo, type TrackingFailure, type TrackingOptions } from './trackSavedVideo';
import { deleteUnreferencedVideos, getVideoFileName, probeDurationMs } from './videoFiles';

/** A video that the library shows as 5:00 may run a fraction of a second over. */
const DURATION_TOLERANCE_MS = 1000;

export interface ImportableVideo extends PickedVideo {
  durationMs: number;
}

export type PickVideoResult =
  | { outcome: 'picked'; video: ImportableVideo }
  | { outcome: 'cancelled' | 'unreadable' }
  | { outcome: 'tooLong'; durationMs: number }
  | { outcome: 'noSpace'; requiredBytes: number; freeBytes: number };

export type ImportVideoResult =
  | { outcome: 'imported'; draft: Draft; detectedAngle: CameraAngle | null }
  | { outcome: Exclude<TrackingFailure, 'videoUnreadable'> | 'unreadable' | 'analysisError' };

async function checkVideo(services: Services, video: PickedVideo): Promise<PickVideoResult> {
  const durationMs = await probeDurationMs(services, video.uri);
  if (durationMs === null) return { outcome: 'unreadable' };
  if (durationMs >= MAX_VIDEO_DURATION_MS + DURATION_TOLERANCE_MS) {
    return { outcome: 'tooLong', durationMs };
  }
  const freeBytes = await services.videoStorage.getFreeBytes();
  const requiredBytes = video.byteCount + MIN_RECORDING_BYTES;
  if (freeBytes < requiredBytes) return { outcome: 'noSpace', requiredBytes, freeBytes };
  const { uri, byteCount } = video;
  return {
    outcome: 'picked',
    video: { uri, byteCount, durationMs, discard: () => video.discard() },
  };
}

/** Opens the system picker, and refuses an unusable video before any frame is decoded. */
export async function pickVideoForImport(services: Services): Promise<PickVideoResult> {
  const video = await services.videoPicker.pickVideo();
  if (video === null) return { outcome: 'cancelled' };
  const result = await checkVideo(services, video);
  if (result.outcome !== 'picked') await video.discard();
  return result;
}

/** Tracks a picked video and stores it as a finished draft. Nothing is stored before that ends. */
export async function importVideo(
  services: Services,
  {
    video,
    exerciseId,
    ...options
  }: TrackingOptions & { video: ImportableVideo; exerciseId: ExerciseId },
): Promise<ImportVideoResult> {
  const { database, clock, videoStorage } = services;
  const profileId = await database.read((repositories) => readProfileId(repositories, exerciseId));
  const [recommendedAngle = 'side'] = getProfile(profileId).recommendedAngles;
  const setup = { exerciseId, profileId, cameraAngle: recommendedAngle };
  const tracking = await trackSavedVideo(services, { ...options, uri: video.uri, setup });
  if (tracking.outcome !== 'tracked') {
    return { outcome: tracking.outcome === 'videoUnreadable' ? 'unreadable' : tracking.outcome };
  }
  let detectedAngle: CameraAngle | null;
  try {
    detectedAngle = detectCameraAngle(tracking.sequence, profileId);
  } catch (error) {
    services.logger.logError('detectCameraAngle', error);
    return { outcome: 'analysisError' };
  }
  const id = database.createId();
  const draft: Draft = {
    id,
    exerciseId,
    profileId,
    cameraAngle: detectedAngle ?? recommendedAngle,
    source: 'library',
    startedAtMs: clock.getNowMs(),
    // iOS chooses its demuxer by the extension.
    videoFileName: getVideoFileName(id, /\.mov$/i.test(video.uri) ? 'mov' : 'mp4'),
    durationMs: video.durationMs,
    isInterrupted: false,
    cue: null,
  };
  try {
    await videoStorage.importVideo(video.uri, draft.videoFileName);
    await database.write(async (repositories) => {
      repositories.drafts.insert(draft);
      await repositories.keypoints.save(id, tracking.sequence);
    });
  } catch (error) {
    await deleteUnreferencedVideos(services, [draft.videoFileName]);
    throw error;
  }
  return { outcome: 'imported', draft, detectedAngle };
}
