'worklet';

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

export function sinDeg(degrees: number): number {
  return Math.sin(toRadians(degrees));
}

export function cosDeg(degrees: number): number {
  return Math.cos(toRadians(degrees));
}

/** Returns the equivalent angle within ±π. */
export function wrapRadians(radians: number): number {
  return Math.atan2(Math.sin(radians), Math.cos(radians));
}
