import type { AnalysisSetup, CameraAngle } from '@/exercises/identifiers';
import { getProfile } from '@/exercises/profiles/catalog';
import type { Size } from '@/math/size';
import { computeMedian } from '@/math/statistics';
import type { Joints, PoseFrame } from '@/pose/poseSequence';
import { isYawAccepted } from '../cameraAngle';
import { computeYawDeg } from '../sampling/framePose';

/** Longer than it takes to turn round after walking in. */
const WINDOW_MS = 2000;
const TARGET_YAWS_DEG: Record<CameraAngle, number> = { front: 0, foot: 0, oblique: 45, side: 90 };

function isTrunkUpright({ leftShoulder, leftHip }: Joints, { width, height }: Size): boolean {
  return (leftHip.y - leftShoulder.y) * height > Math.abs(leftHip.x - leftShoulder.x) * width;
}

/**
 * Returns a function from each frame to the turn, 45° or 90°, that the lifter needs to be seen from
 * setup.cameraAngle. It returns null unless the angle is clearly wrong.
 */
export function createAngleWatcher(
  setup: AnalysisSetup,
): (frame: PoseFrame, size: Size) => number | null {
  const { posture } = getProfile(setup.profileId);
  const isLyingDown = posture === 'prone' || posture === 'supine';
  let readings: { timeMs: number; yawDeg: number }[] = [];
  let startMs = 0;

  return ({ t: timeMs, joints }, size) => {
    // The way that a lifter stands says nothing about the way that they will lie.
    if (!joints || (isLyingDown && isTrunkUpright(joints, size))) {
      readings = [];
      return null;
    }
    // Time restarts from 0 when a recording starts.
    readings = readings.filter(
      (reading) => reading.timeMs <= timeMs && reading.timeMs > timeMs - WINDOW_MS,
    );
    if (readings.length === 0) startMs = timeMs;
    readings.push({ timeMs, yawDeg: computeYawDeg(joints) });
    const yawDeg = computeMedian(readings.map((reading) => reading.yawDeg));
    if (timeMs - startMs < WINDOW_MS || isYawAccepted(yawDeg, setup.cameraAngle)) return null;
    return 45 * Math.max(1, Math.round(Math.abs(yawDeg - TARGET_YAWS_DEG[setup.cameraAngle]) / 45));
  };
}
