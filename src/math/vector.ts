'worklet';

/** An object and not a tuple: Hermes creates and reads objects faster than arrays. */
export interface Vector3 {
  readonly x: number;
  readonly y: number;
  readonly z: number;
}

export function createVector(x: number, y: number, z: number): Vector3 {
  return { x, y, z };
}

export const X_AXIS = createVector(1, 0, 0);
export const Y_AXIS = createVector(0, 1, 0);
export const Z_AXIS = createVector(0, 0, 1);

export function add(a: Vector3, b: Vector3): Vector3 {
  return { x: a.x + b.x, y: a.y + b.y, z: a.z + b.z };
}

export function subtract(a: Vector3, b: Vector3): Vector3 {
  return { x: a.x - b.x, y: a.y - b.y, z: a.z - b.z };
}

export function scale(a: Vector3, factor: number): Vector3 {
  return { x: a.x * factor, y: a.y * factor, z: a.z * factor };
}

export function addScaled(a: Vector3, b: Vector3, factor: number): Vector3 {
  return { x: a.x + b.x * factor, y: a.y + b.y * factor, z: a.z + b.z * factor };
}

export function dot(a: Vector3, b: Vector3): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function cross(a: Vector3, b: Vector3): Vector3 {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

export function getLength(a: Vector3): number {
  return Math.sqrt(a.x * a.x + a.y * a.y + a.z * a.z);
}

/** Returns the zero vector unchanged. */
export function normalize(a: Vector3): Vector3 {
  return scale(a, 1 / (getLength(a) || 1));
}

export function getDirection(from: Vector3, to: Vector3): Vector3 {
  return normalize(subtract(to, from));
}

/** The unit vector along the component of vector that is perpendicular to unitAxis. */
export function orthonormalize(vector: Vector3, unitAxis: Vector3): Vector3 {
  return normalize(addScaled(vector, unitAxis, -dot(vector, unitAxis)));
}

export function lerpVector(from: Vector3, to: Vector3, fraction: number): Vector3 {
  return addScaled(from, subtract(to, from), fraction);
}

export function getMidpoint(a: Vector3, b: Vector3): Vector3 {
  return lerpVector(a, b, 0.5);
}
