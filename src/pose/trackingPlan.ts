import type { CameraAngle, AnalysisSetup } from '@/exercises/identifiers';
import { getProfile } from '@/exercises/profiles/catalog';
import type { Posture } from '@/exercises/profiles/profile';

/** A tilt is the angle between vertical and the line from the hips to the head, in the picture. */
interface Orientation {
  /** Tilts at which a search starts, each tried in both directions. */
  seedTiltsDeg: number[];
  /** Range of tilts that the exercise passes through. */
  minTiltDeg: number;
  maxTiltDeg: number;
}

/** Constraints on the lifter's pose, derived from the exercise and the camera angle. */
export interface TrackingPlan extends Orientation {
  /** True when a bench or a seat keeps the trunk stationary during the set. */
  isTrunkSupported: boolean;
  isSupine: boolean;
}

// The model's output follows its input rotation, so the seeds have only plausible rotations.
const VERTICAL: Orientation = { seedTiltsDeg: [0], minTiltDeg: 0, maxTiltDeg: 90 };
const HINGED: Orientation = { seedTiltsDeg: [0, 60], minTiltDeg: 0, maxTiltDeg: 110 };
/** Tilt 0 finds the lifter before they lie down. */
const HORIZONTAL: Orientation = { seedTiltsDeg: [70, 0], minTiltDeg: 20, maxTiltDeg: 130 };
/** Seen along its length, a lying body tilts as far as the camera is off its axis. */
const FORESHORTENED: Orientation = { seedTiltsDeg: [0, 30], minTiltDeg: 0, maxTiltDeg: 180 };

function selectOrientation(posture: Posture, cameraAngle: CameraAngle): Orientation {
  if (posture === 'bentOver') return HINGED;
  if (posture !== 'prone' && posture !== 'supine') return VERTICAL;
  return cameraAngle === 'side' || cameraAngle === 'oblique' ? HORIZONTAL : FORESHORTENED;
}

export function getTrackingPlan({ profileId, cameraAngle }: AnalysisSetup): TrackingPlan {
  const { posture } = getProfile(profileId);
  return {
    ...selectOrientation(posture, cameraAngle),
    isTrunkSupported: posture === 'supine' || posture === 'seated',
    isSupine: posture === 'supine',
  };
}
