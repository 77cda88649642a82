import type { BodyPart } from '@/exercises/measurements';
import { toDegrees } from '@/math/angles';
import { lerp } from '@/math/interpolation';
import {
  mapBodyParts,
  type BodyPoints,
  type BodyPose,
  type Point,
  type SidedPose,
} from './bodyPose';

/** 0° is straight up from origin; positive is toward +x. */
export function computeLeanDeg(origin: Point, target: Point): number {
  return toDegrees(Math.atan2(target.x - origin.x, target.y - origin.y));
}

/** 0° is level; positive when target is higher. */
export function computeElevationDeg(origin: Point, target: Point): number {
  return toDegrees(Math.atan2(target.y - origin.y, Math.abs(target.x - origin.x)));
}

/** The turn at `joint` on the path from `origin` to `target`, within ±180°; positive toward +x. */
export function computeBendDeg(origin: Point, joint: Point, target: Point): number {
  return wrapAngleDeg(computeLeanDeg(joint, target) - computeLeanDeg(origin, joint));
}

/** Returns the equivalent angle within ±180°. */
export function wrapAngleDeg(angleDeg: number): number {
  return angleDeg - 360 * Math.round(angleDeg / 360);
}

/** fraction 0 gives `first`, and 1 gives `second`. */
export function interpolatePoint(first: Point, second: Point, fraction: number): Point {
  return {
    x: lerp(first.x, second.x, fraction),
    y: lerp(first.y, second.y, fraction),
    confidence: lerp(first.confidence, second.confidence, fraction),
  };
}

export function getMidpoint(pose: SidedPose, bodyPart: BodyPart): Point {
  return interpolatePoint(pose.left[bodyPart], pose.right[bodyPart], 0.5);
}

export function interpolatePoints(from: BodyPoints, to: BodyPoints, fraction: number): BodyPoints {
  return mapBodyParts((bodyPart) => interpolatePoint(from[bodyPart], to[bodyPart], fraction));
}

export function interpolatePose(previous: BodyPose, next: BodyPose, timeMs: number): BodyPose {
  const fraction = (timeMs - previous.timeMs) / (next.timeMs - previous.timeMs);
  return {
    timeMs,
    left: interpolatePoints(previous.left, next.left, fraction),
    right: interpolatePoints(previous.right, next.right, fraction),
    center: interpolatePoints(previous.center, next.center, fraction),
    lateralScale: next.lateralScale,
    isSideView: next.isSideView,
    inwardSign: next.inwardSign,
  };
}
