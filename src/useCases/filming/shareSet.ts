import type { WorkoutSet } from '@/domain/log/workoutSet';
import { RECORD_KINDS_BY_MODE, type RecordKind } from '@/domain/progress/records';
import type { Services } from '@/services/services';
import { copyVideo } from '../transfer/copyVideo';

/** Returns the foremost record that set broke when it was logged. */
export function findSetRecordKind(
  { database }: Services,
  set: WorkoutSet,
): Promise<RecordKind | null> {
  return database.read(async ({ exercises, records }) => {
    const { loggingMode } = await exercises.get(set.exerciseId);
    const entry = (await records.listBySessions([set.sessionId])).find(({ id }) => id === set.id);
    return (
      RECORD_KINDS_BY_MODE[loggingMode].find((kind) =>
        entry?.marks.some((mark) => mark.kind === kind),
      ) ?? null
    );
  });
}

export function shareCardImage({ fileExchange }: Services, pngBytes: Uint8Array): Promise<void> {
  return fileExchange.shareFile({
    fileName: 'formline-set.png',
    mimeType: 'image/png',
    writeContent: (writeChunk) => writeChunk(pngBytes),
  });
}

export async function shareSetVideo(
  services: Services,
  { videoFileName }: WorkoutSet,
): Promise<void> {
  const video = (await services.videoStorage.listVideos()).find(
    ({ fileName }) => fileName === videoFileName,
  );
  if (!video) throw new Error('set.videoFileName names no stored video');
  const isQuickTime = video.fileName.endsWith('.mov');
  await services.fileExchange.shareFile({
    fileName: isQuickTime ? 'formline-set.mov' : 'formline-set.mp4',
    mimeType: isQuickTime ? 'video/quicktime' : 'video/mp4',
    writeContent: (writeChunk) => copyVideo(services.videoStorage, video, writeChunk),
  });
}
