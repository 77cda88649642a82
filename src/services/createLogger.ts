import { formatErrorDetails } from './formatErrorDetails';
import type { LogEntry, Logger } from './logger';
import type { Clock } from './system';

const MAX_ENTRY_COUNT = 100;

/** Synchronous, so that a fatal error is stored before the process exits. */
export interface LogStorage {
  /** Returns null when nothing is stored. */
  readText(): string | null;
  writeText(text: string): void;
}

interface LoggerOptions {
  storage: LogStorage;
  clock: Clock;
  environment: string;
}

function readEntries(storage: LogStorage): LogEntry[] {
  try {
    const entries: unknown = JSON.parse(storage.readText() ?? '[]');
    return Array.isArray(entries) ? entries : [];
  } catch {
    // An unreadable log is replaced by the next write.
    return [];
  }
}

export function createLogger({ storage, clock, environment }: LoggerOptions): Logger {
  let entries = readEntries(storage);

  function updateEntries(computeEntries: () => LogEntry[]): void {
    try {
      entries = computeEntries();
      storage.writeText(JSON.stringify(entries));
    } catch {
      // After a failed write, entries stays in memory and the next write includes it.
    }
  }

  /** Merges repeats, so that a recurring error does not evict the others. */
  function appendEntry(operation: string, details: string): LogEntry[] {
    const previousEntry = entries.find(
      (entry) => entry.operation === operation && entry.details === details,
    );
    const occurrenceCount = (previousEntry?.occurrenceCount ?? 0) + 1;
    return [
      ...entries.filter((entry) => entry !== previousEntry),
      { timeMs: clock.getNowMs(), occurrenceCount, environment, operation, details },
    ].slice(-MAX_ENTRY_COUNT);
  }

  return {
    logError: (operation, error) =>
      updateEntries(() => appendEntry(operation, formatErrorDetails(error))),
    listEntries: () => entries,
    clearEntries: () => updateEntries(() => []),
  };
}
