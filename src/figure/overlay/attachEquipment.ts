import type { AnalysisProfile } from '@/exercises/profiles/profile';
import {
  addVectors,
  getDirection,
  getLength,
  getMidpoint,
  subtractVectors,
  type Vector3,
} from '@/math/vector';
import type { Equipment } from '../equipment';
import type { FigurePose, Side, Skeleton } from '../skeleton';

/** Maximum half length of a bar in meters, so that the annotation fits beside it. */
const MAX_BAR_HALF_LENGTH = 0.56;

/**
 * Returns `joints` with the template's equipment, translated with the hands. Plates are omitted
 * because they occlude the body, and machines because they reduce its scale.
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
  const areHandsFixed = profile.anchor === 'wrist';

  const equipment = template.equipment.flatMap((item): Equipment[] => {
    if (areHandsFixed) return [item];
    // A hinge's pads are the blocks under its plates.
    if (item.type === 'pad') return profile.pattern === 'hinge' ? [] : [item];
    if (item.type === 'rod') return [];
    if (item.type === 'dumbbell') {
      const isLeft = getDistance(item.center, 'left') < getDistance(item.center, 'right');
      return [{ ...item, center: addVectors(item.center, getTravel(isLeft ? 'left' : 'right')) }];
    }
    return [
      {
        ...item,
        center: addVectors(item.center, getMidpoint(getTravel('left'), getTravel('right'))),
        axis: getDirection(joints.rightWrist, joints.leftWrist),
        halfLength: Math.min(item.halfLength, MAX_BAR_HALF_LENGTH),
        hasPlates: false,
      },
    ];
  });
  const palms = template.palms && {
    left: addVectors(template.palms.left, getTravel('left')),
    right: addVectors(template.palms.right, getTravel('right')),
  };
  return { joints, equipment, palms };
}
