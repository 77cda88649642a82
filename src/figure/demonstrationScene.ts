import type { ProfileId } from '@/exercises/identifiers';
import { getProfile } from '@/exercises/profiles/catalog';

import { getRepVariant, sampleVariantPoses, type RepVariant } from './faults';
import {
  fitCameraToVolumes,
  getFloorRadius,
  getFloorVolume,
  getPoseVolumes,
  type FigureBox,
} from './fitCamera';
import type { Motion } from './motions/motion';
import type { FigureCamera } from './projection';
import { DEMONSTRATION_REP_MS, getLiftingTimeMs, getRepTiming, type RepTiming } from './repTiming';
import { getThumbnailView } from './views';

/** The frame-independent data of a looping demonstration. */
export interface DemonstrationScene extends RepVariant {
  motion: Motion;
  timing: RepTiming;
  /** The time in the loop at which the variant is most visible. */
  peakTimeMs: number;
  /** The camera at the initial yaw. */
  camera: FigureCamera;
  floorRadius: number;
}

const PITCH_DEG = 9;
const FITTED_YAWS_DEG = Array.from({ length: 16 }, (_, index) => index * 22.5);

/** The camera fits every fault at every yaw, so that neither changes the figure's scale. */
export function createDemonstrationScene(
  profileId: ProfileId,
  faultIndex: number | null,
  box: FigureBox,
): DemonstrationScene {
  const { firstPhase, motion, faults } = getProfile(profileId);
  const poses = sampleVariantPoses(profileId);
  const floorRadius = getFloorRadius(poses);
  const camera = fitCameraToVolumes(
    [...poses.flatMap(getPoseVolumes), getFloorVolume(floorRadius)],
    [
      { yawDeg: getThumbnailView(profileId).yawDeg, pitchDeg: PITCH_DEG },
      ...FITTED_YAWS_DEG.map((yawDeg) => ({ yawDeg, pitchDeg: PITCH_DEG })),
    ],
    box,
  );
  const variant = getRepVariant(profileId, faultIndex);
  const timing = getRepTiming(firstPhase, DEMONSTRATION_REP_MS, variant.deviation.tempo ?? 0);
  // Paused short of its full range, a clean rep would look like the fault of stopping short.
  const rangeFaultIndex = faults.findIndex(({ metric }) => metric === 'depth');
  const { peakProgress } =
    faultIndex === null && rangeFaultIndex >= 0
      ? getRepVariant(profileId, rangeFaultIndex)
      : variant;
  const peakTimeMs = getLiftingTimeMs(timing, peakProgress);
  return { ...variant, motion, timing, peakTimeMs, camera, floorRadius };
}
