import type { LogStorage } from '@/services/createLogger';

export class FakeLogStorage implements LogStorage {
  text: string | null = null;
  canWrite = true;

  readText() {
    return this.text;
  }

  writeText(text: string) {
    if (!this.canWrite) throw new Error('ENOSPC: canWrite is false.');
    this.text = text;
  }
}
