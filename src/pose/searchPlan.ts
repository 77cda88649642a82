import { getExercise } from '../exercises/catalog';
import type { Posture } from '../exercises/exercise';
import type { CameraAngle, FilmingSetup } from '../exercises/identifiers';
import type { FrameSize } from './poseSequence';
import type { Region } from './region';

/** How the lifter lies in the picture. A tilt is the angle of the hip-to-head line from vertical. */
export interface SearchPlan {
  /** Tried in both directions, likeliest first. */
  seedTiltsDeg: number[];
  /** Range of tilts that the exercise passes through. */
  minTiltDeg: number;
  maxTiltDeg: number;
}

const VERTICAL: SearchPlan = { seedTiltsDeg: [0], minTiltDeg: 0, maxTiltDeg: 70 };
const HINGED: SearchPlan = { seedTiltsDeg: [0, 60], minTiltDeg: 0, maxTiltDeg: 110 };
const HORIZONTAL: SearchPlan = { seedTiltsDeg: [75, 0], minTiltDeg: 25, maxTiltDeg: 130 };
/** Seen along its length, a lying body points wherever the camera is off its axis. */
const FORESHORTENED: SearchPlan = { seedTiltsDeg: [0, 60], minTiltDeg: 0, maxTiltDeg: 180 };

function selectPlan(posture: Posture, cameraAngle: CameraAngle): SearchPlan {
  if (posture === 'bentOver') return HINGED;
  if (posture !== 'prone' && posture !== 'supine') return VERTICAL;
  return cameraAngle === 'side' || cameraAngle === 'oblique' ? HORIZONTAL : FORESHORTENED;
}

export function getSearchPlan({ exerciseId, cameraAngle }: FilmingSetup): SearchPlan {
  return selectPlan(getExercise(exerciseId).posture, cameraAngle);
}

/**
 * Sizes and offsets along the frame's longer side, as fractions of that side. They start where the
 * guide figure stands, and are symmetric so that a mirrored picture is searched alike.
 */
const SEED_PLACEMENTS = [
  { size: 0.8, offset: 0 },
  { size: 1.2, offset: 0 },
  { size: 0.5, offset: 0 },
  { size: 0.6, offset: 0.17 },
  { size: 0.6, offset: -0.17 },
  { size: 0.35, offset: 0.1 },
  { size: 0.35, offset: -0.1 },
  { size: 0.5, offset: 0.33 },
  { size: 0.5, offset: -0.33 },
];

/** Returns the regions from which a search starts, in the order in which it tries them. */
export function listSeedRegions(plan: SearchPlan, { width, height }: FrameSize): Region[] {
  'worklet';
  const longerSide = Math.max(width, height);
  const rotations = plan.seedTiltsDeg
    .flatMap((tiltDeg) => (tiltDeg === 0 ? [0] : [tiltDeg, -tiltDeg]))
    .map((tiltDeg) => (tiltDeg * Math.PI) / 180);
  return SEED_PLACEMENTS.flatMap(({ size, offset }) =>
    rotations.map((rotation) => ({
      centerX: width / 2 + (width > height ? offset * longerSide : 0),
      centerY: height / 2 + (width > height ? 0 : offset * longerSide),
      size: size * longerSide,
      rotation,
    })),
  );
}
