import { formatBytes, getStorageLevel } from './storage';

test.each([
  [99_999_999, 'full'],
  [100_000_000, 'low'],
  [499_999_999, 'low'],
  [500_000_000, 'ok'],
])('getStorageLevel(%d) is %s', (freeBytes, expected) => {
  expect(getStorageLevel(freeBytes)).toBe(expected);
});

test.each([
  [0, '0 MB'],
  [12, '1 KB'],
  [640_000, '640 KB'],
  [99_900_000, '99 MB'],
  [1_260_000_000, '1.2 GB'],
])('formatBytes(%d) is %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});
