import type { Vector3 } from '@/math/vector';
import type { KeypointName } from '@/pose/poseSequence';
import type { Equipment } from './equipment';

/** Joint positions in meters: +x is the figure's left, +y up and +z forward. The floor is y = 0. */
export type Skeleton = Record<KeypointName, Vector3>;

export type Side = 'left' | 'right';
export type Pair<Value> = Record<Side, Value>;

export interface FigurePose {
  joints: Skeleton;
  equipment: Equipment[];
  /** The points that the hands extend toward. By default a hand continues its forearm. */
  palms?: Pair<Vector3>;
}

export type BodySegment =
  | 'head'
  | 'neck'
  | 'trunk'
  | 'pelvis'
  | `${Side}${'UpperArm' | 'Forearm' | 'Thigh' | 'Shin' | 'Foot'}`;

export const SIDES: readonly Side[] = ['left', 'right'];
/** The sign of x on each side. */
export const SIDE_SIGNS: Pair<number> = { left: 1, right: -1 };

export const ANKLE_HEIGHT = 0.078;
/** The toe joint relative to the ankle, with the foot flat. */
export const TOE_OFFSET = { forward: 0.18, down: 0.062 };
/** Distance from the midpoint of the ears to the nose, in meters. */
export const NOSE_DISTANCE = 0.1;
/** Distance from the wrist to the axis of a bar in the hand, in meters. */
export const GRIP_DISTANCE = 0.055;

export const BONE_LENGTHS = {
  shin: 0.43,
  thigh: 0.44,
  trunk: 0.52,
  upperArm: 0.3,
  forearm: 0.26,
  hand: 0.072,
  /** Distance from the midpoint of the shoulders to the midpoint of the ears. */
  neck: 0.215,
  foot: Math.hypot(TOE_OFFSET.forward, TOE_OFFSET.down),
};

export const ARM_LENGTH = BONE_LENGTHS.upperArm + BONE_LENGTHS.forearm;

export const HALF_WIDTHS = { hip: 0.088, shoulder: 0.188, head: 0.075 };
