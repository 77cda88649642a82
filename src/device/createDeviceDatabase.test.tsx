import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import SQLite from 'better-sqlite3';
import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { clearMockFiles, writeMockFile } from '@/test/device/mockFiles';
import { createDeviceDatabase } from './createDeviceDatabase';

// The mock file system is not SQLite's, so the adapter only records that it was reached.
jest.mock('@nozbe/watermelondb/adapters/sqlite', () =>
  jest.fn(({ dbName }) => {
    throw new Error(`Opened dbName=${dbName};`);
  }),
);

const sqliteBytes = new SQLite(':memory:').exec('CREATE TABLE sets (id TEXT)').serialize();
const truncatedBytes = sqliteBytes.subarray(0, sqliteBytes.length / 2);

beforeEach(() => {
  jest.clearAllMocks();
  clearMockFiles();
});

function openFile(content) {
  writeMockFile(Paths.document, 'formline.db', content);
  return createDeviceDatabase().open();
}

test('the database is in the document directory, with one extension', async () => {
  const dbName = `/mock/document/formline${Platform.OS === 'ios' ? '.db' : ''}`;
  await expect(createDeviceDatabase().open()).rejects.toThrow(`Opened dbName=${dbName};`);
});

test('an intact file is opened', async () => {
  await expect(openFile(sqliteBytes)).rejects.toThrow('Opened');
});

test.each([
  ['a file that is no database', 'x'.repeat(200), 'no SQLite header'],
  ['a truncated file', truncatedBytes, 'size=4096; expected 8192'],
])('%s is rejected before SQLite opens it', async (_, content, expectedMessage) => {
  await expect(openFile(content)).rejects.toThrow(expectedMessage);
  expect(SQLiteAdapter).not.toHaveBeenCalled();
});

test('a short file with a write-ahead log is passed to SQLite for recovery', async () => {
  writeMockFile(Paths.document, 'formline.db-wal', 'pages');
  await expect(openFile(truncatedBytes)).rejects.toThrow('Opened');
});
