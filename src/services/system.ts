import type { Vector3 } from '@/math/vector';

export interface Clock {
  getNowMs(): number;
}

export interface Display {
  /** Screens are portrait unless rotation is allowed; 'current' locks the orientation in use. */
  setOrientationMode(mode: 'portrait' | 'any' | 'current'): void;
  /** The screen stays awake until each call with true has had its call with false. */
  setKeepAwake(isKeptAwake: boolean): void;
  /** Returns the system font scale, where 1 is the default. */
  getFontScale(): number;
}

export interface MotionSensor {
  /** Calls listener with each reading, in radians a second. Returns a function that unsubscribes. */
  subscribeToRotationRate(listener: (rate: Vector3) => void): () => void;
}
