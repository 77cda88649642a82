import type { BodyPart } from '@/exercises/measurements';
import {
  mapBodyParts,
  type BodyPoints,
  type BodyPose,
  type Point,
  type SidedPose,
} from './bodyPose';

export const DEGREES_PER_RADIAN = 180 / Math.PI;

export function computeDistance(first: Point, second: Point): number {
  const dx = second.x - first.x;
  const dy = second.y - first.y;
  return Math.sqrt(dx * dx + dy * dy);
}

/** 0° is straight up from origin; positive is toward +x. */
export function computeLeanDeg(origin: Point, target: Point): number {
  return Math.atan2(target.x - origin.x, target.y - origin.y) * DEGREES_PER_RADIAN;
}

/** 0° is level; positive when target is higher. */
export function computeElevationDeg(origin: Point, target: Point): number {
  return Math.atan2(target.y - origin.y, Math.abs(target.x - origin.x)) * DEGREES_PER_RADIAN;
}

/** The turn at `joint` on the path from `origin` to `target`, within ±180°; positive toward +x. */
export function computeBendDeg(origin: Point, joint: Point, target: Point): number {
  const bendDeg = computeLeanDeg(joint, target) - computeLeanDeg(origin, joint);
  return bendDeg - 360 * Math.round(bendDeg / 360);
}

/** fraction 0 gives `first`, and 1 gives `second`. */
export function interpolatePoint(first: Point, second: Point, fraction: number): Point {
  return {
    x: first.x + (second.x - first.x) * fraction,
    y: first.y + (second.y - first.y) * fraction,
    confidence: first.confidence + (second.confidence - first.confidence) * fraction,
  };
}

export function getMidpoint(pose: SidedPose, bodyPart: BodyPart): Point {
  return interpolatePoint(pose.left[bodyPart], pose.right[bodyPart], 0.5);
}

export function interpolatePose(previous: BodyPose, next: BodyPose, timeMs: number): BodyPose {
  const fraction = (timeMs - previous.timeMs) / (next.timeMs - previous.timeMs);
  const interpolate = (from: BodyPoints, to: BodyPoints): BodyPoints =>
    mapBodyParts((bodyPart) => interpolatePoint(from[bodyPart], to[bodyPart], fraction));
  return {
    timeMs,
    left: interpolate(previous.left, next.left),
    right: interpolate(previous.right, next.right),
    center: interpolate(previous.center, next.center),
    lateralScale: next.lateralScale,
  };
}
