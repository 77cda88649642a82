import type { LogSource } from './sourceLog';

export type LogFileProblem =
  | { cause: 'emptyFile' | 'unknownFormat' | 'notUtf8' | 'tooManyLines' }
  | { cause: 'tooLarge'; byteCount: number }
  | { cause: 'missingColumn'; source: LogSource; columnName: string }
  | { cause: 'unclosedQuote'; lineNumber: number }
  | { cause: 'mixedDateOrder'; dayFirstText: string; monthFirstText: string };

/** A file that cannot be imported at all. A fault in one line only skips that line. */
export class LogFileError extends Error {
  constructor(
    readonly problem: LogFileProblem,
    message: string,
  ) {
    super(message);
  }
}
