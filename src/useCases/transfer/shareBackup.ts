import { toLocalDate } from '@/domain/localDate';
import type { ChunkWriter } from '@/services/fileExchange';
import { createErrorHandler } from '@/services/logger';
import type { Services } from '@/services/services';
import type { StoredVideo } from '@/services/video';
import { listSetVideos } from '../filming/storage';
import { assertFreeSpace } from './assertFreeSpace';
import { ARCHIVE_LOG_NAME } from './backupFormat';
import { setLastBackup } from './backupStatus';
import { copyVideo } from './copyVideo';
import { writeTarEnd, writeTarEntry } from './tarArchive';
import { scaleProgress, type TransferOptions } from './transferError';
import { writeBackupLog } from './writeBackupLog';

/** The part of an archive's progress that one pass over the log stands for. */
const LOG_PASS_FRACTION = 0.1;

export interface SharedBackup {
  fileName: string;
  byteCount: number;
  /** Pass it to setLastBackup when the lifter did not save the file. */
  previousBackupAtMs: number | null;
}

async function writeVideos(
  { videoStorage }: Services,
  writeChunk: ChunkWriter,
  {
    videos,
    createdAtMs,
    ...options
  }: TransferOptions & { videos: StoredVideo[]; createdAtMs: number },
): Promise<void> {
  for (const [index, { fileName, byteCount }] of videos.entries()) {
    const progress = scaleProgress(options, index / videos.length, (index + 1) / videos.length);
    const writeContent = (): Promise<void> =>
      copyVideo(videoStorage, { fileName, byteCount }, writeChunk, progress);
    await writeTarEntry(
      writeChunk,
      { path: `videos/${fileName}`, byteCount, writeContent },
      createdAtMs,
    );
  }
}

async function writeArchive(
  services: Services,
  writeChunk: ChunkWriter,
  createdAtMs: number,
  options: TransferOptions,
): Promise<void> {
  const videos = (await listSetVideos(services)).map(({ set, byteCount }) => ({
    fileName: set.videoFileName!,
    byteCount,
  }));
  await services.database.read(async (repositories) => {
    // A tar header states the size before the content, so a first pass only measures the log.
    let byteCount = 0;
    const countBytes: ChunkWriter = async (chunk) => void (byteCount += chunk.length);
    await writeBackupLog(
      repositories,
      countBytes,
      createdAtMs,
      scaleProgress(options, 0, LOG_PASS_FRACTION),
    );
    await assertFreeSpace(
      services,
      videos.reduce((sum, video) => sum + video.byteCount, byteCount),
    );
    const progress = scaleProgress(options, LOG_PASS_FRACTION, 2 * LOG_PASS_FRACTION);
    const writeContent = (): Promise<void> =>
      writeBackupLog(repositories, writeChunk, createdAtMs, progress);
    await writeTarEntry(
      writeChunk,
      { path: ARCHIVE_LOG_NAME, byteCount, writeContent },
      createdAtMs,
    );
  });
  const progress = scaleProgress(options, 2 * LOG_PASS_FRACTION, 1);
  await writeVideos(services, writeChunk, { ...progress, videos, createdAtMs });
  await writeTarEnd(writeChunk);
}

/** Writes a backup, opens the share sheet, and stores its time as that of the last backup. */
export async function shareBackup(
  services: Services,
  { hasVideos = false, ...options }: TransferOptions & { hasVideos?: boolean } = {},
): Promise<SharedBackup> {
  const { clock, database, fileExchange } = services;
  const createdAtMs = clock.getNowMs();
  const fileName = `formline-backup-${toLocalDate(createdAtMs)}.${hasVideos ? 'tar' : 'jsonl'}`;
  let byteCount = 0;
  await fileExchange.shareFile({
    fileName,
    mimeType: hasVideos ? 'application/x-tar' : 'application/octet-stream',
    writeContent(writeFileChunk) {
      const writeChunk: ChunkWriter = (chunk) => {
        byteCount += chunk.length;
        return writeFileChunk(chunk);
      };
      return hasVideos
        ? writeArchive(services, writeChunk, createdAtMs, options)
        : database.read((repositories) =>
            writeBackupLog(repositories, writeChunk, createdAtMs, options),
          );
    },
  });
  const previousBackupAtMs = await database.read(({ state }) => state.get('lastBackupAtMs'));
  // The file exists, so a full disk here must not be reported as a failed backup.
  await setLastBackup(services, createdAtMs).catch(
    createErrorHandler(services.logger, 'setLastBackup'),
  );
  return { fileName, byteCount, previousBackupAtMs };
}
