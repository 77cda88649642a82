import { getExercise } from '@/exercises/catalog';
import type { Posture } from '@/exercises/exercise';
import type { CameraAngle, FilmingSetup } from '@/exercises/identifiers';

/** A tilt is the angle between vertical and the line from the hips to the head, in the picture. */
interface Orientation {
  /** Tilts at which a search starts, each tried in both directions. */
  seedTiltsDeg: number[];
  /** Range of tilts that the exercise passes through. */
  minTiltDeg: number;
  maxTiltDeg: number;
}

/** What the exercise and the camera angle say about the lifter in the picture. */
export interface TrackingPlan extends Orientation {
  /** True when a bench or a seat holds the trunk in one place during the set. */
  isTrunkSupported: boolean;
  isSupine: boolean;
}

// The model confirms whatever rotation it is given, so the search offers only plausible ones.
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

export function getTrackingPlan({ exerciseId, cameraAngle }: FilmingSetup): TrackingPlan {
  const { posture } = getExercise(exerciseId);
  return {
    ...selectOrientation(posture, cameraAngle),
    isTrunkSupported: posture === 'supine' || posture === 'seated',
    isSupine: posture === 'supine',
  };
}
