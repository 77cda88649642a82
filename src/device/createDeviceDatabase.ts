import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { createDatabase, type Database } from '@/database/createDatabase';
import { createSqliteAdapter } from '@/database/createSqliteAdapter';
import { deviceLogger } from './deviceLogger';
import { getFilePath, readFileChunk } from './files';

const FILE_NAME = 'formline.db';

// https://www.sqlite.org/fileformat.html#the_database_header
const HEADER_LENGTH = 100;
const HEADER_MAGIC = 'SQLite format 3\0';
const PAGE_SIZE_OFFSET = 16;
const PAGE_COUNT_OFFSET = 28;

/** A file can be shorter than its header states while SQLite has a commit to recover. */
function hasJournal(): boolean {
  return ['-wal', '-journal'].some((suffix) => {
    const journal = new File(Paths.document, FILE_NAME + suffix);
    return journal.exists && journal.size > 0;
  });
}

/** WatermelonDB on iOS treats a corrupt file as a new database. */
function assertValidHeader(file: File): void {
  if (!file.exists || file.size === 0) return;
  const header = readFileChunk(file, 0, HEADER_LENGTH);
  if (header.length < HEADER_LENGTH || !String.fromCharCode(...header).startsWith(HEADER_MAGIC)) {
    throw new Error(
      `${FILE_NAME} has no SQLite header; expected ${HEADER_LENGTH} bytes that start with "SQLite format 3".`,
    );
  }
  const view = new DataView(header.buffer, header.byteOffset);
  const expectedSize = view.getUint16(PAGE_SIZE_OFFSET) * view.getUint32(PAGE_COUNT_OFFSET);
  if (file.size < expectedSize && !hasJournal()) {
    throw new Error(`${FILE_NAME} has size=${file.size}; expected ${expectedSize}.`);
  }
}

export function createDeviceDatabase(): Database {
  return createDatabase((options) => {
    const file = new File(Paths.document, FILE_NAME);
    assertValidHeader(file);
    // WatermelonDB takes an absolute path as it is on iOS, and appends ".db" to it on Android.
    const filePath = getFilePath(file);
    const dbName = Platform.OS === 'android' ? filePath.replace(/\.db$/, '') : filePath;
    return createSqliteAdapter(dbName, options);
  }, deviceLogger.logError);
}
