import type { MeasurementId } from '@/exercises/measurements';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { cosDeg, sinDeg } from '@/math/angles';
import { addScaledVector, createVector, type Vector3 } from '@/math/vector';
import type { Side, Skeleton } from '../skeleton';

export type Line = readonly [Vector3, Vector3];

/** The shaded area between two readings. Its outer edge is drawn bold, and it fades inward. */
export interface Band {
  inner: Vector3[];
  outer: Vector3[];
}

export interface AnnotationLabel {
  role: 'zero' | 'reference' | 'subject';
  /** The label sits just beyond this point, along `direction`. */
  position: Vector3;
  direction: Vector3;
}

/** The measuring marks over the figures, in view-space meters. */
export interface Annotation {
  ticks: Line[];
  zeroLines: Line[];
  referenceLines: Line[];
  subjectLines: Line[];
  bands: Band[];
  pivot: Vector3 | null;
  labels: AnnotationLabel[];
  /** True when the body would hide the marks if they were behind it. */
  isInFront: boolean;
}

export interface AnnotatedRep {
  /** Joint positions in view space. */
  rig: Skeleton;
  value: number;
}

export interface AnnotationInput {
  profile: AnalysisProfile;
  measurementId: MeasurementId;
  /** The side that the values describe; null for both. */
  side: Side | null;
  isSideView: boolean;
  subject: AnnotatedRep;
  /** The subject's pose at originTimeMs. */
  originRig: Skeleton;
  reference: AnnotatedRep | null;
  /** The x beyond which a scale is clear of the subject's barbell. */
  barbellEdgeX?: number;
}

export const EMPTY_ANNOTATION: Annotation = {
  ticks: [],
  zeroLines: [],
  referenceLines: [],
  subjectLines: [],
  bands: [],
  pivot: null,
  labels: [],
  isInFront: true,
};

/** Distance by which a value's line extends past its scale, in meters. */
export const LINE_OVERSHOOT = 0.05;
const TICK_LENGTHS = { minor: 0.021, major: 0.043 };

export function getUnitVector(leanDeg: number): Vector3 {
  return createVector(sinDeg(leanDeg), cosDeg(leanDeg), 0);
}

export function createTick(base: Vector3, direction: Vector3, isMajor: boolean): Line {
  return [
    base,
    addScaledVector(base, direction, isMajor ? TICK_LENGTHS.major : TICK_LENGTHS.minor),
  ];
}
