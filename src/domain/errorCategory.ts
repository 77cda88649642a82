/** Matches the codes and messages of SQLite, POSIX, Foundation and the JavaScript engine. */
const PATTERNS_BY_CATEGORY = {
  storageFull:
    /SQLITE_FULL|database or disk is full|ENOSPC|No space left on device|NSCocoaErrorDomain Code=640|isn.t enough space|is out of space/i,
  databaseCorrupt: /SQLITE_CORRUPT|SQLITE_NOTADB|image is malformed|is not a database/i,
  databaseLocked: /SQLITE_BUSY|SQLITE_LOCKED|database is locked/i,
  databaseNotOpened: /SQLITE_CANTOPEN|unable to open database/i,
  constraintViolation: /SQLITE_CONSTRAINT|constraint failed/i,
  inputOutput: /SQLITE_IOERR|\bEIO\b|disk I\/O error/i,
  fileNotFound: /ENOENT|no such file/i,
  permissionDenied: /EACCES|EPERM|permission denied/i,
  outOfMemory: /ENOMEM|OutOfMemory|out of memory/i,
};

type ErrorCategory = keyof typeof PATTERNS_BY_CATEGORY;

const CATEGORIES = Object.keys(PATTERNS_BY_CATEGORY) as ErrorCategory[];
/** Bounds a cyclic chain of causes. */
const MAX_CHAIN_LENGTH = 3;

/** Reads a property of a thrown value. Native modules also reject with plain objects. */
export function getErrorProperty(error: unknown, name: string): unknown {
  return typeof error === 'object' && error !== null ? Reflect.get(error, name) : undefined;
}

/** Returns error followed by its causes. */
export function listErrorChain(error: unknown): unknown[] {
  const chain = [error];
  while (chain.length < MAX_CHAIN_LENGTH) {
    const cause = getErrorProperty(chain.at(-1), 'cause');
    if (cause === undefined) break;
    chain.push(cause);
  }
  return chain;
}

export function findErrorCategory(error: unknown): ErrorCategory | null {
  const text = [error, getErrorProperty(error, 'code'), getErrorProperty(error, 'message')]
    .filter((value) => typeof value === 'string')
    .join(' ');
  return CATEGORIES.find((category) => PATTERNS_BY_CATEGORY[category].test(text)) ?? null;
}

export function isStorageFullError(error: unknown): boolean {
  return listErrorChain(error).map(findErrorCategory).includes('storageFull');
}
