import type { BodyPart } from '@/exercises/measurements';

/** In pixels, with y up. */
export interface Point {
  x: number;
  y: number;
  confidence: number;
}

export type BodyPoints = Record<BodyPart, Point>;
export type Side = 'left' | 'right';

/** Both sides of the body at one time. */
export interface SidedPose {
  timeMs: number;
  left: BodyPoints;
  right: BodyPoints;
}

/** A pose as measurements read it: +x is forward, and x is corrected for a 45° camera. */
export interface BodyPose extends SidedPose {
  /** The midline, with the limbs that are tracked well or that do the work. */
  center: BodyPoints;
  /** Multiplies a horizontal distance between left and right to give its true length. */
  lateralScale: number;
  isSideView: boolean;
  /** From the front, -1 while the legs have changed places, so that the front one has inward at -x. */
  inwardSign: number;
}

/** Below this mean confidence a keypoint counts as hidden. */
export const MIN_CONFIDENCE = 0.5;

export function mapBodyParts<Value>(
  getValue: (bodyPart: BodyPart) => Value,
): Record<BodyPart, Value> {
  return {
    nose: getValue('nose'),
    ear: getValue('ear'),
    shoulder: getValue('shoulder'),
    elbow: getValue('elbow'),
    wrist: getValue('wrist'),
    hip: getValue('hip'),
    knee: getValue('knee'),
    ankle: getValue('ankle'),
    toe: getValue('toe'),
  };
}
