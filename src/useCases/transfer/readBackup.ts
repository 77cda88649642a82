import { buf as computeCrc32 } from 'crc-32';
import { strFromU8 } from 'fflate';

import { MEGABYTE } from '@/domain/storage';
import type { PickedFile } from '@/services/fileExchange';
import { BackupError, type TransferOptions } from './backupError';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  bodyRecordSchema,
  headerSchema,
  settingsRecordSchema,
  type SessionRecord,
  type SetRecord,
  type SettingsRecord,
} from './backupFormat';
import { readChunk, readLines } from './readLines';

const SIGNATURE = `{"format":"${BACKUP_FORMAT}"`;
// At up to 4 rows per set, a batch stays below the size at which WatermelonDB rebuilds its indexes.
const MAX_PAGE_SET_COUNT = 200;
const MAX_PAGE_BYTES = 2 * MEGABYTE;

export interface BackupEntry {
  session: SessionRecord;
  set: SetRecord;
  byteCount: number;
}

function createDamagedError(message: string): BackupError {
  return new BackupError({ cause: 'damaged' }, message);
}

function parseRecord<Value>(line: Uint8Array, schema: { assert(data: unknown): Value }): Value {
  try {
    return schema.assert(JSON.parse(strFromU8(line)));
  } catch (error) {
    throw createDamagedError(`A record is invalid: ${error}`);
  }
}

async function checkSignature(file: PickedFile): Promise<void> {
  const hasSignatureLength = file.byteCount >= SIGNATURE.length;
  if (
    !hasSignatureLength ||
    strFromU8(await readChunk(file, 0, SIGNATURE.length), true) !== SIGNATURE
  ) {
    throw new BackupError({ cause: 'foreign' }, `The file does not start with ${SIGNATURE}.`);
  }
}

function checkVersion(headerLine: Uint8Array): void {
  const { version } = parseRecord(headerLine, headerSchema);
  if (version > BACKUP_VERSION) {
    throw new BackupError({ cause: 'newer' }, `version is ${version}; expected ${BACKUP_VERSION}.`);
  }
}

/**
 * Awaits onPage for each page of sets, and resolves only when the whole file is valid. Pages come
 * before the checksum, so what onPage does must be reversible.
 */
export async function readBackup(
  file: PickedFile,
  onPage: (entries: BackupEntry[]) => Promise<void>,
  options: TransferOptions,
): Promise<SettingsRecord> {
  let lineIndex = 0;
  let checksum = 0;
  let settingsRecord: SettingsRecord | undefined;
  let session: SessionRecord | undefined;
  let hasEnded = false;
  let page: BackupEntry[] = [];
  let pageByteCount = 0;

  async function flushPage(): Promise<void> {
    await onPage(page);
    page = [];
    pageByteCount = 0;
  }

  async function readBodyLine(line: Uint8Array): Promise<void> {
    if (hasEnded)
      throw createDamagedError(`lineIndex is ${lineIndex}; expected no line after the end record.`);
    const record = parseRecord(line, bodyRecordSchema);
    if (record.type === 'session') {
      session = record;
    } else if (record.type === 'set') {
      if (!session)
        throw createDamagedError(
          `lineIndex ${lineIndex} is a set record; expected a session record first.`,
        );
      page.push({ session, set: record, byteCount: line.length });
      pageByteCount += line.length;
      if (page.length >= MAX_PAGE_SET_COUNT || pageByteCount >= MAX_PAGE_BYTES) await flushPage();
    } else if (record.checksum === checksum) {
      hasEnded = true;
    } else {
      throw createDamagedError(`checksum is ${checksum}; expected ${record.checksum}.`);
    }
  }

  async function readLine(line: Uint8Array): Promise<void> {
    if (lineIndex === 0) checkVersion(line);
    else if (lineIndex === 1) settingsRecord = parseRecord(line, settingsRecordSchema);
    else await readBodyLine(line);
    lineIndex++;
    checksum = computeCrc32(line, checksum);
  }

  await checkSignature(file);
  await readLines(file, readLine, options);
  if (!hasEnded || !settingsRecord)
    throw createDamagedError(`The file ends at lineIndex ${lineIndex}; expected an end record.`);
  await flushPage();
  return settingsRecord;
}
