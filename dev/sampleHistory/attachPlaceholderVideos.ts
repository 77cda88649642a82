import { setsTable } from '@/database/tables';
import type { Services } from '@/services/services';
import { getVideoFileName } from '@/useCases/filming/videoFiles';

const BYTES_PER_REP = 600_000;

/** Gives each filmed set without a video a file that takes space and cannot be played. */
export async function attachPlaceholderVideos({ database, videoStorage }: Services): Promise<void> {
  await database.write(async (transaction) => {
    for (const set of await transaction.list(setsTable)) {
      if (set.status === 'logged' || set.videoFileName !== null) continue;
      const videoFileName = getVideoFileName(set.id, 'mp4');
      const uri = URL.createObjectURL(new Blob([new Uint8Array(set.repCount * BYTES_PER_REP)]));
      await videoStorage.importVideo(uri, videoFileName);
      URL.revokeObjectURL(uri);
      transaction.update(setsTable, { ...set, videoFileName });
    }
  });
}
