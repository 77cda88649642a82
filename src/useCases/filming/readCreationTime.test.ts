import { createBox, createMovieBox } from '@/test/fixtures/movieBoxes';
import { readCreationTimeMs } from './readCreationTime';

const TIME_MS = Date.UTC(2026, 11, 12, 17, 30);

function readTime(...boxes) {
  const bytes = Buffer.concat(boxes);
  const readChunk = async (offset, byteCount) => bytes.subarray(offset, offset + byteCount);
  return readCreationTimeMs({ byteCount: bytes.length, readChunk });
}

test.each([0, 1])('readCreationTimeMs reads a movie header of version %i', async (version) => {
  expect(
    await readTime(createBox('ftyp', Buffer.alloc(16)), createMovieBox(TIME_MS, version)),
  ).toBe(TIME_MS);
});

test('readCreationTimeMs skips media data with a 64-bit size', async () => {
  const mediaBox = Buffer.alloc(100);
  mediaBox.writeUInt32BE(1, 0);
  mediaBox.write('mdat', 4);
  mediaBox.writeBigUInt64BE(100n, 8);

  expect(await readTime(mediaBox, createMovieBox(TIME_MS))).toBe(TIME_MS);
});

test('readCreationTimeMs returns null for a creation time of 0', async () => {
  expect(await readTime(createBox('moov', createBox('mvhd', Buffer.alloc(100))))).toBeNull();
});

test('readCreationTimeMs returns null for another kind of file', async () => {
  expect(await readTime(Buffer.from('This is not an MP4 or a QuickTime file.'))).toBeNull();
});
