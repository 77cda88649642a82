import { listIntegers } from '@/math/arrays';
import { lerpVector, type Vector3 } from '@/math/vector';
import { getPoseVolumes, type BoundingVolume } from '../fitCamera';
import { SIDES, type FigurePose } from '../skeleton';
import { getJoint, type PairedPart } from './rig';

/** Each bone with the radius of the body around it, in meters. */
const BONES: readonly [from: PairedPart, to: PairedPart, radius: number][] = [
  ['hip', 'shoulder', 0.11],
  ['shoulder', 'elbow', 0.05],
  ['elbow', 'wrist', 0.04],
  ['hip', 'knee', 0.08],
  ['knee', 'ankle', 0.055],
  ['ankle', 'toe', 0.04],
];
const SEGMENT_STEP_COUNT = 8;

function sampleSegment(from: Vector3, to: Vector3, radius: number): BoundingVolume[] {
  return listIntegers(0, SEGMENT_STEP_COUNT).map((step) => ({
    center: lerpVector(from, to, step / SEGMENT_STEP_COUNT),
    radius,
  }));
}

/** Spheres that together cover the body and the equipment of pose, which no label may hide. */
export function listObstacles(pose: FigurePose): BoundingVolume[] {
  const { joints, equipment } = pose;
  const bones = SIDES.flatMap((side) =>
    BONES.flatMap(([from, to, radius]) =>
      sampleSegment(getJoint(joints, from, side), getJoint(joints, to, side), radius),
    ),
  );
  const frames = equipment
    .flatMap((item) => (item.type === 'pad' ? [item, ...item.supports] : []))
    .flatMap((item) =>
      sampleSegment(item.from, item.to, item.type === 'pad' ? item.thickness : item.radius),
    );
  return [...getPoseVolumes(pose), ...bones, ...frames];
}
