import type { Vector3 } from '@/math/vector';
import type { MotionSensor } from '@/services/system';

export class FakeMotionSensor implements MotionSensor {
  private readonly listeners = new Set<(rate: Vector3) => void>();

  subscribeToRotationRate(listener: (rate: Vector3) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Emits readingCount readings that alternate between ±amplitude, in radians a second. */
  emitTremor(amplitude: number, readingCount = 20): void {
    for (let index = 0; index < readingCount; index++) {
      const rate = { x: index % 2 === 0 ? amplitude : -amplitude, y: 0, z: 0 };
      this.listeners.forEach((listener) => listener(rate));
    }
  }
}
