import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { createHash } from 'node:crypto';
import fs from 'node:fs';

const ADAPTER_SOURCE_PATH = require.resolve('@nozbe/watermelondb/src/adapters/sqlite/index.js');

// After a failure, check createSqliteAdapter.ts against the method's new source, then record it.
const EXPECTED_SOURCE_HASHES = {
  _init: 'b7eac248544a3c73',
  _setUpWithSchema: '34aa0d3f67a122df',
  _setUpWithMigrations: '918660e015fdfd41',
  _encodedSchema: 'c7d66cc44e26d140',
};

function readMethodSource(methodName) {
  const pattern = new RegExp(`^  ${methodName}\\([^]*?^  }$`, 'm');
  return pattern.exec(fs.readFileSync(ADAPTER_SOURCE_PATH, 'utf8'))[0];
}

describe.each(Object.entries(EXPECTED_SOURCE_HASHES))(
  'SQLiteAdapter.%s',
  (methodName, expectedHash) => {
    test('is a prototype method, so that a subclass can call or override it', () => {
      expect(SQLiteAdapter.prototype[methodName]).toEqual(expect.any(Function));
    });

    test('has the source that createSqliteAdapter depends on', () => {
      const hash = createHash('sha256').update(readMethodSource(methodName)).digest('hex');
      expect(hash.slice(0, 16)).toBe(expectedHash);
    });
  },
);
