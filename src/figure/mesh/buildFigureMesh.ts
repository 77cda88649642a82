'worklet';

import { KEYPOINT_NAMES } from '@/pose/poseSequence';
import { createViewTransform, type FigureView } from '../projection';
import { SIDES, type BodySegment, type FigurePose } from '../skeleton';
import { buildEquipmentParts } from './equipmentParts';
import { fadeLimbEnd, type LimbEnd } from './limb';
import { buildArmParts, buildLegParts } from './limbParts';
import type { Joint, Part } from './part';
import { buildSphere, type Materials, type Shape, type Sphere } from './shape';
import { buildHeadParts, buildTrunkParts, createColorGetter, getTrunk } from './trunkParts';

interface MeshOptions {
  materials: Materials;
  highlightedParts?: readonly BodySegment[];
  /** True by default. */
  hasArms?: boolean;
}

/**
 * Orders parts far to near. A joint's sphere is painted before the first part that meets there,
 * and a later limb fades out where it enters that part.
 */
export function flattenParts(parts: Part[]): Shape[] {
  const sortedParts = [...parts].sort((a, b) => a.depth - b.depth);
  const endsById = new Map<string, LimbEnd>();
  sortedParts.forEach((part) =>
    part.joints.forEach(({ id, end }) => {
      if (end && !endsById.has(id)) endsById.set(id, end);
    }),
  );
  const paintedJoints = new Map<string, Joint>();
  return sortedParts.flatMap((part) => {
    const spheres: Sphere[] = [];
    part.joints.forEach((joint) => {
      const paintedJoint = paintedJoints.get(joint.id);
      const end = endsById.get(joint.id);
      if (paintedJoint) {
        if (joint.end) fadeLimbEnd(joint.end, paintedJoint.end?.direction);
      } else if (end) {
        paintedJoints.set(joint.id, joint);
        spheres.push(end.sphere);
        if (!joint.end) spheres.push(end.innerSphere);
      }
    });
    return spheres
      .sort((a, b) => a.center.z - b.center.z)
      .map(buildSphere)
      .concat(part.shapes);
  });
}

export function buildFigureParts(pose: FigurePose, view: FigureView, options: MeshOptions): Part[] {
  const { materials, highlightedParts = [] } = options;
  const toView = createViewTransform(view);
  const joints = { ...pose.joints };
  KEYPOINT_NAMES.forEach((name) => {
    joints[name] = toView(joints[name]);
  });
  const trunk = getTrunk(joints);
  const getColor = createColorGetter(trunk, materials, highlightedParts);
  const context = { joints, trunk, materials, getColor };
  const headParts = buildHeadParts(joints, trunk, materials, getColor);
  const bodyParts = [
    ...buildTrunkParts(trunk, materials, getColor, highlightedParts),
    ...headParts,
    ...SIDES.flatMap((side) => buildLegParts(context, side)),
    ...(options.hasArms === false ? [] : SIDES).flatMap((side) =>
      buildArmParts(context, side, pose.palms && toView(pose.palms[side])),
    ),
  ];
  const equipmentContext = { toView, materials, trunk, headDepth: headParts[1].depth, bodyParts };
  return [
    ...bodyParts,
    ...pose.equipment.flatMap((item) => buildEquipmentParts(item, equipmentContext)),
  ];
}

/** The shapes of the body and its equipment, in painting order. */
export function buildFigureMesh(pose: FigurePose, view: FigureView, options: MeshOptions): Shape[] {
  return flattenParts(buildFigureParts(pose, view, options));
}
