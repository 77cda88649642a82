import { createHash } from 'node:crypto';

import { migrations } from './migrations';
import { schema } from './schema';
import { TABLES } from './tables';

// A released entry never changes: add the next version and its migration instead.
const TABLE_HASHES_BY_VERSION = { 1: '11d10f704a422a08', 2: '710b75cc7205e924' };

test('every schema version above 1 has a migration', () => {
  const expectedVersions = Array.from({ length: schema.version - 1 }, (_, index) => index + 2);
  expect(migrations.sortedMigrations.map(({ toVersion }) => toVersion)).toEqual(expectedVersions);
});

test('the tables are those recorded for the schema version', () => {
  const hash = createHash('sha256').update(JSON.stringify(TABLES)).digest('hex').slice(0, 16);
  expect(hash).toBe(TABLE_HASHES_BY_VERSION[schema.version]);
});
