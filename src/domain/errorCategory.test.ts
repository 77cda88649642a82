import { isStorageFullError } from './errorCategory';

test.each([
  new Error('database or disk is full (code 13 SQLITE_FULL)'),
  new Error('java.io.IOException: write failed: ENOSPC (No space left on device)'),
  new Error('You can’t save the file “set.mov” because the volume “User” is out of space.'),
  new Error('The move failed.', { cause: { code: 'ENOSPC' } }),
])('isStorageFullError is true for %s', (error) => {
  expect(isStorageFullError(error)).toBe(true);
});

test.each([new Error('UNIQUE constraint failed: sets.id'), new TypeError('x is undefined'), null])(
  'isStorageFullError is false for %s',
  (error) => expect(isStorageFullError(error)).toBe(false),
);
