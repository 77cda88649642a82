import type { Clock } from '@/services/system';

/** Is frozen at frozenAtMs when that is given, and otherwise follows the system clock. */
export class FakeClock implements Clock {
  private offsetMs = 0;

  constructor(private readonly frozenAtMs?: number) {}

  getNowMs(): number {
    return (this.frozenAtMs ?? Date.now()) + this.offsetMs;
  }

  setNow(nowMs: number): void {
    this.advance(nowMs - this.getNowMs());
  }

  advance(durationMs: number): void {
    this.offsetMs += durationMs;
  }
}
