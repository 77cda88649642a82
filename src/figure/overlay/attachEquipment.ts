import type { AnalysisProfile } from '@/exercises/profiles/profile';
import {
  addScaledVector,
  addVectors,
  getDirection,
  getLength,
  getMidpoint,
  subtractVectors,
  type Vector3,
} from '@/math/vector';
import type { Equipment } from '../equipment';
import type { FigurePose, Side, Skeleton } from '../skeleton';

/** Maximum drawn length of a cable in meters. The machine at its other end is omitted. */
const MAX_CABLE_LENGTH = 0.5;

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
