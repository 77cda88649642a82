export interface LogEntry {
  /** Time of the latest occurrence, in epoch milliseconds. */
  timeMs: number;
  occurrenceCount: number;
  /** Versions of the app and the operating system. */
  environment: string;
  operation: string;
  /** The error's type, code, category and stack frames; never its message. */
  details: string;
}

/** A bounded error log that persists across launches. No method throws. */
export interface Logger {
  /** operation is stored verbatim, so it must not contain training data. */
  logError(operation: string, error: unknown): void;
  /** Returns the entries in ascending order of timeMs. */
  listEntries(): readonly LogEntry[];
  clearEntries(): void;
}

/** Returns a rejection handler that logs the error and returns null. */
export function createErrorHandler(logger: Logger, operation: string): (error: unknown) => null {
  return (error) => {
    logger.logError(operation, error);
    return null;
  };
}
