import type { CameraAngle, Metric, ProfileId } from '@/exercises/identifiers';
import { getMetricMeasurementId } from '@/exercises/labels';
import { getMeasurement } from '@/exercises/measurements';
import { getProfile } from '@/exercises/profiles/catalog';
import { clamp } from '@/math/clamp';
import type { FigureView } from './projection';

const THUMBNAIL_PITCH_DEG = 11;
/** A phone on a tripod is nearly level with the lifter. */
const LEVEL_PITCH_DEG = 3;
/** From the foot end, the lens looks down over the knees. */
const FOOT_END_PITCH_DEG = 20;

export const STANDING_VIEW: FigureView = { yawDeg: 24, pitchDeg: THUMBNAIL_PITCH_DEG };

export function getThumbnailView(profileId: ProfileId): FigureView {
  return { yawDeg: getProfile(profileId).thumbnail.yawDeg, pitchDeg: THUMBNAIL_PITCH_DEG };
}

export function getThumbnailProgress(profileId: ProfileId): number {
  return getProfile(profileId).thumbnail.progress;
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

/** The yaw, from the front or the back, up to which or from which a plane's movement shows. */
const MAX_FRONTAL_YAW_DEG = 20;
const MIN_SAGITTAL_YAW_DEG = 55;

/** Returns the yaw nearest to yawDeg that shows a fault in `metric`. */
export function getRevealingYawDeg(profileId: ProfileId, metric: Metric, yawDeg: number): number {
  const measurementId = getMetricMeasurementId(getProfile(profileId), metric);
  const plane = measurementId && getMeasurement(measurementId).plane;
  const axisDeg = 180 * Math.round(yawDeg / 180);
  const offsetDeg = yawDeg - axisDeg;
  if (plane === 'frontal') {
    return axisDeg + clamp(offsetDeg, -MAX_FRONTAL_YAW_DEG, MAX_FRONTAL_YAW_DEG);
  }
  const isHidden = plane === 'sagittal' && Math.abs(offsetDeg) < MIN_SAGITTAL_YAW_DEG;
  return isHidden ? axisDeg + (Math.sign(offsetDeg) || 1) * MIN_SAGITTAL_YAW_DEG : yawDeg;
}
