import type { AnalysisProfile } from '@/exercises/profiles/profile';
import {
  addScaledVector,
  addVectors,
  createVector,
  getDirection,
  getLength,
  getMidpoint,
  subtractVectors,
  type Vector3,
} from '@/math/vector';
import type { Equipment } from '../equipment';
import { getHangingBarCenter } from '../motions/hinge';
import { GRIP_DISTANCE, SIDES, type FigurePose, type Side, type Skeleton } from '../skeleton';
import { ARM, getJoint, solveLimb } from './rig';

/** Maximum drawn length of a cable in meters. The machine at its other end is omitted. */
const MAX_CABLE_LENGTH = 0.5;

/** Moves the hands of `joints` to a bar in front of the legs, which the template's bar may cross. */
export function hangBar(joints: Skeleton): void {
  const leg = { knee: getJoint(joints, 'knee'), ankle: getJoint(joints, 'ankle') };
  const [pelvis, chest] = [getJoint(joints, 'hip'), getJoint(joints, 'shoulder')];
  const { y, z } = getHangingBarCenter(leg, pelvis, chest, joints.leftWrist.x);
  for (const side of SIDES) {
    solveLimb(joints, ARM, side, createVector(joints[`${side}Wrist`].x, y + GRIP_DISTANCE, z));
  }
}

/**
 * Returns `joints` with the template's equipment, translated with the hands. A machine's frame is
 * omitted because it would reduce the body's scale.
 */
export function attachEquipment(
  template: FigurePose,
  joints: Skeleton,
  profile: AnalysisProfile,
): FigurePose {
  const getTravel = (side: Side): Vector3 =>
    subtractVectors(joints[`${side}Wrist`], template.joints[`${side}Wrist`]);
  const getDistance = (point: Vector3, side: Side): number =>
    getLength(subtractVectors(point, template.joints[`${side}Wrist`]));
  const meanTravel = getMidpoint(getTravel('left'), getTravel('right'));
  const areHandsFixed = profile.anchor === 'wrist';

  const equipment = template.equipment.flatMap((item): Equipment[] => {
    if (areHandsFixed) return [item];
    // A hinge's pads are the blocks under its plates.
    if (item.type === 'pad') return profile.pattern === 'hinge' ? [] : [item];
    if (item.type === 'rod') {
      if (item.material === 'frame') return [];
      const from = addVectors(item.from, meanTravel);
      const length = Math.min(MAX_CABLE_LENGTH, getLength(subtractVectors(item.to, from)));
      return [{ ...item, from, to: addScaledVector(from, getDirection(from, item.to), length) }];
    }
    if (item.type === 'dumbbell') {
      const isLeft = getDistance(item.center, 'left') < getDistance(item.center, 'right');
      return [{ ...item, center: addVectors(item.center, getTravel(isLeft ? 'left' : 'right')) }];
    }
    return [
      {
        ...item,
        center: addVectors(item.center, meanTravel),
        axis: getDirection(joints.rightWrist, joints.leftWrist),
      },
    ];
  });
  const palms = template.palms && {
    left: addVectors(template.palms.left, getTravel('left')),
    right: addVectors(template.palms.right, getTravel('right')),
  };
  return { joints, equipment, palms };
}
