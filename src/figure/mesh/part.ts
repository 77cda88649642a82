import type { Vector3 } from '@/math/vector';
import type { LimbEnd } from './limb';
import type { Shape } from './shape';

export interface Joint {
  /** Parts that meet at a joint have the same id. */
  id: string;
  /** Absent for a part without a sphere at this joint, such as the trunk. */
  end?: LimbEnd;
}

/** Shapes that are painted together. */
export interface Part {
  /** Parts are painted in ascending order of this view-space z. */
  depth: number;
  shapes: Shape[];
  joints: Joint[];
  /** View-space points that are tested for lying over a pad. */
  anchors: Vector3[];
}
