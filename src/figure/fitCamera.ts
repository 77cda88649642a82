'worklet';

import type { Size } from '@/math/size';
import { addScaledVector, createVector, X_AXIS, Y_AXIS, type Vector3 } from '@/math/vector';
import { KEYPOINT_NAMES } from '@/pose/poseSequence';
import { DUMBBELL_HEAD, PLATE, type Equipment } from './equipment';
import { createViewTransform, type FigureCamera, type FigureView } from './projection';
import type { FigurePose } from './skeleton';

export interface FigureBox extends Size {
  padding: number;
  /** Added to padding on the left and the right. */
  sideMargin?: number;
}

/** A sphere, or a disc when it has an axis, that encloses part of the scene. */
export interface BoundingVolume {
  center: Vector3;
  radius: number;
  axis?: Vector3;
}

/** How far the body extends beyond each kind of joint, in meters. */
const JOINT_RADII: Record<string, number> = {
  nose: 0.02,
  Ear: 0.105,
  Shoulder: 0.1,
  Elbow: 0.045,
  Wrist: 0.1,
  Hip: 0.13,
  Knee: 0.055,
  Ankle: 0.09,
  Toe: 0.04,
};

const MAX_FOOTPRINT_HEIGHT = 0.45;
const FLOOR_MARGIN = 0.14;
const MIN_FLOOR_RADIUS = 0.6;

function getEquipmentVolumes(item: Equipment): BoundingVolume[] {
  const getEndDiscs = (
    center: Vector3,
    axis: Vector3,
    distance: number,
    radius: number,
  ): BoundingVolume[] =>
    [-distance, distance].map((offset) => ({
      center: addScaledVector(center, axis, offset),
      radius,
      axis,
    }));
  switch (item.type) {
    case 'rod':
      return [item.from, item.to].map((center) => ({ center, radius: item.radius }));
    case 'pad':
      return [
        ...getEndDiscs(item.from, X_AXIS, item.width / 2, item.thickness),
        ...getEndDiscs(item.to, X_AXIS, item.width / 2, item.thickness),
        ...item.supports.flatMap(getEquipmentVolumes),
      ];
    case 'dumbbell':
      return getEndDiscs(item.center, item.axis, DUMBBELL_HEAD.outer, DUMBBELL_HEAD.radius);
    case 'bar':
      return [
        ...getEndDiscs(item.center, item.axis, item.halfLength, 0.025),
        ...(item.hasPlates ? getEndDiscs(item.center, item.axis, PLATE.outer, PLATE.radius) : []),
      ];
  }
}

export function getPoseVolumes(pose: FigurePose): BoundingVolume[] {
  return [
    ...KEYPOINT_NAMES.map((name) => ({
      center: pose.joints[name],
      radius: JOINT_RADII[name.replace(/^(left|right)/, '')] ?? 0,
    })),
    ...pose.equipment.flatMap(getEquipmentVolumes),
  ];
}

/** The radius of a floor ring around everything in poses that is near the floor. */
export function getFloorRadius(poses: readonly FigurePose[]): number {
  const distances = poses
    .flatMap(getPoseVolumes)
    .filter(({ center }) => center.y < MAX_FOOTPRINT_HEIGHT)
    .map(({ center }) => Math.hypot(center.x, center.z) + FLOOR_MARGIN);
  return Math.max(MIN_FLOOR_RADIUS, ...distances);
}

export function getFloorVolume(radius: number): BoundingVolume {
  return { center: createVector(0, 0, 0), radius, axis: Y_AXIS };
}

/** The largest centered camera that keeps volumes inside box from every one of views. */
export function fitCameraToVolumes(
  volumes: readonly BoundingVolume[],
  views: readonly [FigureView, ...FigureView[]],
  box: FigureBox,
): FigureCamera {
  const bounds = { left: Infinity, right: -Infinity, bottom: Infinity, top: -Infinity };
  views.map(createViewTransform).forEach((toView) => {
    for (const volume of volumes) {
      const center = toView(volume.center);
      const axis = volume.axis ? toView(volume.axis) : { x: 0, y: 0 };
      const halfWidth = volume.radius * Math.sqrt(Math.max(0, 1 - axis.x * axis.x));
      const halfHeight = volume.radius * Math.sqrt(Math.max(0, 1 - axis.y * axis.y));
      bounds.left = Math.min(bounds.left, center.x - halfWidth);
      bounds.right = Math.max(bounds.right, center.x + halfWidth);
      bounds.bottom = Math.min(bounds.bottom, center.y - halfHeight);
      bounds.top = Math.max(bounds.top, center.y + halfHeight);
    }
  });
  const pointsPerMeter = Math.min(
    (box.width - 2 * (box.padding + (box.sideMargin ?? 0))) / (bounds.right - bounds.left),
    (box.height - 2 * box.padding) / (bounds.top - bounds.bottom),
  );
  return {
    yawDeg: views[0].yawDeg,
    pitchDeg: views[0].pitchDeg,
    originX: (box.width - (bounds.left + bounds.right) * pointsPerMeter) / 2,
    originY: (box.height + (bounds.bottom + bounds.top) * pointsPerMeter) / 2,
    pointsPerMeter,
  };
}

export function fitCamera(
  poses: readonly FigurePose[],
  view: FigureView,
  box: FigureBox,
): FigureCamera {
  return fitCameraToVolumes(poses.flatMap(getPoseVolumes), [view], box);
}
