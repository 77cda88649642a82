import { PROFILE_IDS } from '@/exercises/profiles/catalog';
import type { Services } from '@/services/services';
import { getVideoFileName } from '@/useCases/filming/videoFiles';

const BYTES_PER_REP = 600_000;

/** Gives each filmed set without a video a file that takes space and cannot be played. */
export async function attachPlaceholderVideos({ database, videoStorage }: Services): Promise<void> {
  await database.write(async (repositories) => {
    const setsByExercise = await Promise.all(
      PROFILE_IDS.map((exerciseId) => repositories.sets.listByExercise(exerciseId)),
    );
    for (const set of setsByExercise.flat()) {
      if (set.status === 'logged' || set.videoFileName !== null) continue;
      const videoFileName = getVideoFileName(set.id, 'mp4');
      const uri = URL.createObjectURL(
        new Blob([new Uint8Array((set.repCount ?? 1) * BYTES_PER_REP)]),
      );
      await videoStorage.importVideo(uri, videoFileName);
      URL.revokeObjectURL(uri);
      repositories.sets.update(set, { videoFileName });
    }
  });
}
