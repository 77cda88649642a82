import { strFromU8, strToU8 } from 'fflate';

import type { ChunkWriter, ContentWriter } from '@/services/fileExchange';
import { readChunk, type ByteSource } from './byteSource';
import { createDamagedError } from './transferError';

/*
 * The POSIX ustar format. Unlike ZIP it needs no checksum of a video, which is slow on Hermes, and
 * has no 4 GB limit. The tar libraries need Node's streams or whole files, and cannot seek.
 */
export const TAR_BLOCK_BYTES = 512;

/** Each field is an offset and a length. */
const FIELDS = {
  name: [0, 100],
  mode: [100, 8],
  userId: [108, 8],
  groupId: [116, 8],
  size: [124, 12],
  modifiedAt: [136, 12],
  checksum: [148, 8],
  type: [156, 1],
  magic: [257, 6],
  version: [263, 2],
} as const;
const MAGIC = 'ustar';
const REGULAR_FILE = '0';
const SPACE = 0x20;

type FieldName = keyof typeof FIELDS;

export interface TarEntry {
  path: string;
  byteCount: number;
  writeContent: ContentWriter;
}

function readField(header: Uint8Array, name: FieldName): string {
  const [offset, length] = FIELDS[name];
  return strFromU8(header.subarray(offset, offset + length), true)
    .replace(/\0.*$/s, '')
    .trim();
}

/** The checksum's own field counts as spaces. */
function computeChecksum(header: Uint8Array): number {
  const [offset, length] = FIELDS.checksum;
  return header.reduce(
    (sum, byte, index) => sum + (index >= offset && index < offset + length ? SPACE : byte),
    0,
  );
}

function createHeader({ path, byteCount }: TarEntry, modifiedAtMs: number): Uint8Array {
  const header = new Uint8Array(TAR_BLOCK_BYTES);
  const writeText = (name: FieldName, text: string): void =>
    header.set(strToU8(text), FIELDS[name][0]);
  const writeNumber = (name: FieldName, value: number): void =>
    writeText(name, value.toString(8).padStart(FIELDS[name][1] - 1, '0'));
  writeText('name', path);
  writeNumber('mode', 0o644);
  writeNumber('userId', 0);
  writeNumber('groupId', 0);
  writeNumber('size', byteCount);
  writeNumber('modifiedAt', Math.max(0, Math.floor(modifiedAtMs / 1000)));
  writeText('type', REGULAR_FILE);
  writeText('magic', MAGIC);
  writeText('version', '00');
  writeNumber('checksum', computeChecksum(header));
  return header;
}

function getPaddedSize(byteCount: number): number {
  return Math.ceil(byteCount / TAR_BLOCK_BYTES) * TAR_BLOCK_BYTES;
}

/** entry.path must be at most 100 ASCII characters, and its content exactly entry.byteCount long. */
export async function writeTarEntry(
  writeChunk: ChunkWriter,
  entry: TarEntry,
  modifiedAtMs: number,
): Promise<void> {
  await writeChunk(createHeader(entry, modifiedAtMs));
  await entry.writeContent(writeChunk);
  const paddingBytes = getPaddedSize(entry.byteCount) - entry.byteCount;
  if (paddingBytes > 0) await writeChunk(new Uint8Array(paddingBytes));
}

export function writeTarEnd(writeChunk: ChunkWriter): Promise<void> {
  return writeChunk(new Uint8Array(2 * TAR_BLOCK_BYTES));
}

export function isTarHeader(bytes: Uint8Array): boolean {
  return readField(bytes, 'magic') === MAGIC;
}

/** Returns the archive's files by name, without their directories. It reads only the headers. */
export async function listTarFiles(archive: ByteSource): Promise<Map<string, ByteSource>> {
  const files = new Map<string, ByteSource>();
  for (let offset = 0; offset + TAR_BLOCK_BYTES <= archive.byteCount;) {
    const header = await readChunk(archive, offset, TAR_BLOCK_BYTES);
    if (header.every((byte) => byte === 0)) return files;
    const byteCount = parseInt(readField(header, 'size'), 8);
    if (
      parseInt(readField(header, 'checksum'), 8) !== computeChecksum(header) ||
      !(byteCount >= 0)
    ) {
      throw createDamagedError(`The tar header at offset ${offset} is invalid.`);
    }
    const start = offset + TAR_BLOCK_BYTES;
    if (readField(header, 'type') === REGULAR_FILE) {
      files.set(readField(header, 'name').replace(/^.*\//, ''), {
        byteCount,
        readChunk: (chunkOffset, chunkBytes) => archive.readChunk(start + chunkOffset, chunkBytes),
      });
    }
    offset = start + getPaddedSize(byteCount);
  }
  throw createDamagedError(`The archive has ${archive.byteCount} bytes and no end block.`);
}
