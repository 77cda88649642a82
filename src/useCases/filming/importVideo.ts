import { analyzeSequence } from '@/analysis/analyzeSequence';
import { detectCameraAngle } from '@/analysis/cameraAngle';
import { MAX_VIDEO_DURATION_MS, type Draft } from '@/domain/draft';
import type { FilmingSetup } from '@/domain/filmingSetup';
import { getNoonMs, toLocalDate, type LocalDate } from '@/domain/localDate';
import { MIN_RECORDING_BYTES } from '@/domain/storage';
import type { CameraAngle } from '@/exercises/identifiers';
import type { ExerciseId } from '@/exercises/library/exercise';
import { getProfile } from '@/exercises/profiles/catalog';
import type { PoseSequence } from '@/pose/poseSequence';
import { createErrorHandler } from '@/services/logger';
import type { Services } from '@/services/services';
import type { PickedVideo } from '@/services/video';
import { readProfileId } from './drafts';
import { readCreationTimeMs } from './readCreationTime';
import { trackSavedVideo, type TrackingFailure, type TrackingOptions } from './trackSavedVideo';
import { deleteUnreferencedVideos, getVideoFileName, probeDurationMs } from './videoFiles';

/** A video that the library shows as 5:00 may run a fraction of a second over. */
const DURATION_TOLERANCE_MS = 1000;

export interface ImportableVideo extends PickedVideo {
  durationMs: number;
  /** Null when the file has no date, or one in the future. */
  createdAtMs: number | null;
}

/** A picked video in which at least one rep was found. Nothing of it is stored yet. */
export interface TrackedVideo {
  video: ImportableVideo;
  setup: FilmingSetup;
  sequence: PoseSequence;
  /** Null when the angle of setup is only the recommended one. */
  detectedAngle: CameraAngle | null;
}

export type PickVideoResult =
  | { outcome: 'picked'; video: ImportableVideo }
  | { outcome: 'cancelled' | 'unreadable' }
  | { outcome: 'tooLong'; durationMs: number }
  | { outcome: 'noSpace'; requiredBytes: number; freeBytes: number };

export type TrackVideoResult =
  | { outcome: 'tracked'; trackedVideo: TrackedVideo }
  | {
      outcome:
        | Exclude<TrackingFailure, 'videoUnreadable'>
        | 'unreadable'
        | 'analysisError'
        | 'noPerson'
        | 'noReps';
    };

async function checkVideo(services: Services, video: PickedVideo): Promise<PickVideoResult> {
  const durationMs = await probeDurationMs(services, video.uri);
  if (durationMs === null) return { outcome: 'unreadable' };
  if (durationMs >= MAX_VIDEO_DURATION_MS + DURATION_TOLERANCE_MS) {
    return { outcome: 'tooLong', durationMs };
  }
  const freeBytes = await services.videoStorage.getFreeBytes();
  const requiredBytes = video.byteCount + MIN_RECORDING_BYTES;
  if (freeBytes < requiredBytes) return { outcome: 'noSpace', requiredBytes, freeBytes };
  const fileTimeMs = await readCreationTimeMs(video).catch(
    createErrorHandler(services.logger, 'readCreationTimeMs'),
  );
  const createdAtMs = fileTimeMs && fileTimeMs <= services.clock.getNowMs() ? fileTimeMs : null;
  return { outcome: 'picked', video: { ...video, durationMs, createdAtMs } };
}

/** Opens the system picker, and refuses an unusable video before any frame is decoded. */
export async function pickVideoForImport(services: Services): Promise<PickVideoResult> {
  const video = await services.videoPicker.pickVideo();
  if (video === null) return { outcome: 'cancelled' };
  const result = await checkVideo(services, video);
  if (result.outcome !== 'picked') await video.discard();
  return result;
}

/** Tracks a picked video, and refuses one without a rep of the exercise. */
export async function trackPickedVideo(
  services: Services,
  {
    video,
    exerciseId,
    ...options
  }: TrackingOptions & { video: ImportableVideo; exerciseId: ExerciseId },
): Promise<TrackVideoResult> {
  const profileId = await services.database.read((repositories) =>
    readProfileId(repositories, exerciseId),
  );
  const [recommendedAngle = 'side'] = getProfile(profileId).recommendedAngles;
  const setup = { exerciseId, profileId, cameraAngle: recommendedAngle };
  const tracking = await trackSavedVideo(services, { ...options, uri: video.uri, setup });
  if (tracking.outcome !== 'tracked') {
    return { outcome: tracking.outcome === 'videoUnreadable' ? 'unreadable' : tracking.outcome };
  }
  const { sequence } = tracking;
  try {
    const detectedAngle = detectCameraAngle(sequence, profileId);
    const detectedSetup = { ...setup, cameraAngle: detectedAngle ?? recommendedAngle };
    // A metric that is not visible may become so at the angle that the lifter confirms.
    const { failureReason } = analyzeSequence(sequence, detectedSetup);
    if (failureReason === 'noPerson' || failureReason === 'noReps')
      return { outcome: failureReason };
    return {
      outcome: 'tracked',
      trackedVideo: { video, setup: detectedSetup, sequence, detectedAngle },
    };
  } catch (error) {
    services.logger.logError('analyzePickedVideo', error);
    return { outcome: 'analysisError' };
  }
}

/** Returns the video's own time, or noon on another date. The video never ends in the future. */
function getStartTimeMs(
  { createdAtMs, durationMs }: ImportableVideo,
  date: LocalDate,
  nowMs: number,
): number {
  const timeMs = createdAtMs ?? nowMs;
  const startTimeMs = toLocalDate(timeMs) === date ? timeMs : getNoonMs(date);
  return Math.min(startTimeMs, nowMs - durationMs);
}

/** Stores a tracked video as a finished draft that was filmed on `date`. */
export async function saveTrackedVideo(
  services: Services,
  { video, setup, sequence }: TrackedVideo,
  { cameraAngle, date }: { cameraAngle: CameraAngle; date: LocalDate },
): Promise<Draft> {
  const { database, clock, videoStorage } = services;
  const id = database.createId();
  const draft: Draft = {
    ...setup,
    id,
    cameraAngle,
    source: 'library',
    startedAtMs: getStartTimeMs(video, date, clock.getNowMs()),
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
      await repositories.keypoints.save(id, sequence);
    });
  } catch (error) {
    await deleteUnreferencedVideos(services, [draft.videoFileName]);
    throw error;
  }
  return draft;
}
