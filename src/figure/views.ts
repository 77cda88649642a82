import type { CameraAngle, ProfileId } from '@/exercises/identifiers';
import { getProfile } from '@/exercises/profiles/catalog';
import type { FigureView } from './projection';

/** The yaw and the rep progress that show an exercise best in one picture. */
const THUMBNAIL_VIEWS: Record<ProfileId, { yawDeg: number; progress: number }> = {
  'bodyweight-squat': { yawDeg: 55, progress: 1 },
  'bulgarian-split-squat': { yawDeg: 68, progress: 0.85 },
  'back-squat': { yawDeg: 38, progress: 1 },
  'push-up': { yawDeg: 52, progress: 0.1 },
  dips: { yawDeg: 58, progress: 0.7 },
  'dumbbell-bench-press': { yawDeg: 55, progress: 0.3 },
  'incline-dumbbell-press': { yawDeg: 55, progress: 0.3 },
  'barbell-bench-press': { yawDeg: 50, progress: 0 },
  'lateral-raise': { yawDeg: 18, progress: 0.95 },
  'seated-dumbbell-shoulder-press': { yawDeg: 24, progress: 0.4 },
  'half-deadlift': { yawDeg: 36, progress: 0 },
  'single-arm-row': { yawDeg: 72, progress: 0.9 },
  'seated-cable-row': { yawDeg: 68, progress: 0.85 },
  'lat-pulldown': { yawDeg: 148, progress: 0.55 },
  'pull-up': { yawDeg: 158, progress: 0.55 },
};

const THUMBNAIL_PITCH_DEG = 11;
/** A phone on a tripod is nearly level with the lifter. */
const LEVEL_PITCH_DEG = 3;
/** From the foot end, the lens looks down over the knees. */
const FOOT_END_PITCH_DEG = 20;

export const STANDING_VIEW: FigureView = { yawDeg: 24, pitchDeg: THUMBNAIL_PITCH_DEG };

export function getThumbnailView(profileId: ProfileId): FigureView {
  return { yawDeg: THUMBNAIL_VIEWS[profileId].yawDeg, pitchDeg: THUMBNAIL_PITCH_DEG };
}

export function getThumbnailProgress(profileId: ProfileId): number {
  return THUMBNAIL_VIEWS[profileId].progress;
}

/**
 * Returns the view from cameraAngle. The right side, which one-sided motions use, is the near one.
 */
export function getCameraView(profileId: ProfileId, cameraAngle: CameraAngle): FigureView {
  switch (cameraAngle) {
    case 'side':
      return { yawDeg: 90, pitchDeg: LEVEL_PITCH_DEG };
    case 'oblique':
      return { yawDeg: 45, pitchDeg: LEVEL_PITCH_DEG };
    case 'foot':
      return { yawDeg: 0, pitchDeg: FOOT_END_PITCH_DEG };
    case 'front':
      // A lying figure's feet point along +z, so its other end is the head.
      return getProfile(profileId).isLying
        ? { yawDeg: 180, pitchDeg: FOOT_END_PITCH_DEG }
        : { yawDeg: 0, pitchDeg: LEVEL_PITCH_DEG };
  }
}
