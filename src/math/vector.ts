'worklet';

export interface Vector2 {
  x: number;
  y: number;
}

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

export function addVectors(a: Vector3, b: Vector3): Vector3 {
  return { x: a.x + b.x, y: a.y + b.y, z: a.z + b.z };
}

export function subtractVectors(a: Vector3, b: Vector3): Vector3 {
  return { x: a.x - b.x, y: a.y - b.y, z: a.z - b.z };
}

export function scaleVector(a: Vector3, factor: number): Vector3 {
  return { x: a.x * factor, y: a.y * factor, z: a.z * factor };
}

export function addScaledVector(a: Vector3, b: Vector3, factor: number): Vector3 {
  return { x: a.x + b.x * factor, y: a.y + b.y * factor, z: a.z + b.z * factor };
}

export function computeDotProduct(a: Vector3, b: Vector3): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function computeCrossProduct(a: Vector3, b: Vector3): Vector3 {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

export function getLength(a: Vector3): number {
  return Math.sqrt(a.x * a.x + a.y * a.y + a.z * a.z);
}

/** Returns the zero vector unchanged. */
export function normalizeVector(a: Vector3): Vector3 {
  return scaleVector(a, 1 / (getLength(a) || 1));
}

export function getDirection(from: Vector3, to: Vector3): Vector3 {
  return normalizeVector(subtractVectors(to, from));
}

/** The unit vector along the component of vector that is perpendicular to unitAxis. */
export function orthonormalizeVector(vector: Vector3, unitAxis: Vector3): Vector3 {
  return normalizeVector(addScaledVector(vector, unitAxis, -computeDotProduct(vector, unitAxis)));
}

export function lerpVector(from: Vector3, to: Vector3, fraction: number): Vector3 {
  return addScaledVector(from, subtractVectors(to, from), fraction);
}

export function getMidpoint(a: Vector3, b: Vector3): Vector3 {
  return lerpVector(a, b, 0.5);
}

/** Returns the distance in the xy plane. */
export function computeDistance(first: Vector2, second: Vector2): number {
  const dx = second.x - first.x;
  const dy = second.y - first.y;
  return Math.sqrt(dx * dx + dy * dy);
}
