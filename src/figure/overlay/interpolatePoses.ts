'worklet';

import { clamp } from '@/math/clamp';
import { lerpVector } from '@/math/vector';
import { KEYPOINT_NAMES } from '@/pose/poseSequence';
import type { Equipment } from '../equipment';
import type { FigurePose } from '../skeleton';

function interpolateEquipment(
  from: Equipment,
  to: Equipment | undefined,
  fraction: number,
): Equipment {
  if (!to || !('center' in from) || !('center' in to)) return from;
  return {
    ...from,
    center: lerpVector(from.center, to.center, fraction),
    axis: lerpVector(from.axis, to.axis, fraction),
  };
}

export function interpolatePoses(from: FigurePose, to: FigurePose, fraction: number): FigurePose {
  const joints = { ...from.joints };
  KEYPOINT_NAMES.forEach((name) => {
    joints[name] = lerpVector(from.joints[name], to.joints[name], fraction);
  });
  return {
    joints,
    equipment: from.equipment.map((item, index) =>
      interpolateEquipment(item, to.equipment[index], fraction),
    ),
    palms: from.palms &&
      to.palms && {
        left: lerpVector(from.palms.left, to.palms.left, fraction),
        right: lerpVector(from.palms.right, to.palms.right, fraction),
      },
  };
}

/** `poses` are at equal steps of phase, from 0 to 1. */
export function getPoseAtPhase(poses: readonly FigurePose[], phase: number): FigurePose {
  const position = clamp(phase, 0, 1) * (poses.length - 1);
  const from = poses[Math.floor(position)]!;
  return interpolatePoses(from, poses[Math.ceil(position)]!, position % 1);
}
