import type { ByteSource } from '../transfer/byteSource';

const BOX_HEADER_BYTES = 8;
/** A box whose size field is 1 has a 64-bit size after its type. */
const LARGE_BOX_HEADER_BYTES = 16;
/** MP4 and QuickTime count seconds from 1904. */
const UNIX_EPOCH_SEC = 2_082_844_800;
/** A camera's file has a handful of boxes on each level. The limit bounds the reads of another file. */
const MAX_BOX_COUNT = 64;

interface ByteRange {
  start: number;
  end: number;
}

async function readView(source: ByteSource, offset: number): Promise<DataView | null> {
  const bytes = await source.readChunk(offset, LARGE_BOX_HEADER_BYTES);
  if (bytes.length < LARGE_BOX_HEADER_BYTES) return null;
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset) * 2 ** 32 + view.getUint32(offset + 4);
}

/** Returns the content of the first box of boxType among the boxes in `parent`. */
async function findBox(
  source: ByteSource,
  parent: ByteRange,
  boxType: string,
): Promise<ByteRange | null> {
  let offset = parent.start;
  for (let index = 0; index < MAX_BOX_COUNT && offset < parent.end; index++) {
    const view = await readView(source, offset);
    if (!view) return null;
    const isLarge = view.getUint32(0) === 1;
    const size = isLarge ? getUint64(view, BOX_HEADER_BYTES) : view.getUint32(0);
    if (size < BOX_HEADER_BYTES) return null;
    const type = String.fromCharCode(...[4, 5, 6, 7].map((position) => view.getUint8(position)));
    const start = offset + (isLarge ? LARGE_BOX_HEADER_BYTES : BOX_HEADER_BYTES);
    offset += size;
    if (type === boxType) return { start, end: offset };
  }
  return null;
}

/**
 * Returns the creation time in a video's movie header, or null when it has none. The system pickers
 * give no date without access to the whole library, and their copy has the time of the copy.
 */
export async function readCreationTimeMs(source: ByteSource): Promise<number | null> {
  const movie = await findBox(source, { start: 0, end: source.byteCount }, 'moov');
  const header = movie && (await findBox(source, movie, 'mvhd'));
  const view = header && (await readView(source, header.start));
  if (!view) return null;
  const timeSec = view.getUint8(0) === 1 ? getUint64(view, 4) : view.getUint32(4);
  return timeSec > UNIX_EPOCH_SEC ? (timeSec - UNIX_EPOCH_SEC) * 1000 : null;
}
