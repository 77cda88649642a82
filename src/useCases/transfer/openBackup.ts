import { strFromU8 } from 'fflate';

import { ARCHIVE_LOG_NAME, BACKUP_FORMAT } from './backupFormat';
import { readChunk, type ByteSource } from './byteSource';
import { isTarHeader, listTarFiles, TAR_BLOCK_BYTES } from './tarArchive';

const SIGNATURE = new RegExp(`"format"\\s*:\\s*"${BACKUP_FORMAT}"`);

export interface BackupFile {
  log: ByteSource;
  /** The files of an archive by name. Is empty for a backup without videos. */
  files: Map<string, ByteSource>;
}

/** Returns null when file is neither a backup nor an archive that holds one. */
export async function openBackup(file: ByteSource): Promise<BackupFile | null> {
  if (file.byteCount === 0) return null;
  const start = await readChunk(file, 0, TAR_BLOCK_BYTES);
  if (!isTarHeader(start)) {
    return SIGNATURE.test(strFromU8(start, true)) ? { log: file, files: new Map() } : null;
  }
  const files = await listTarFiles(file);
  const log = files.get(ARCHIVE_LOG_NAME);
  return log ? { log, files } : null;
}
