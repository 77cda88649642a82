import type { SetReport } from '../analysis/setReport';
import { readKeypoints } from '../database/keypointRepository';
import { findActiveSession } from '../database/sessionRepository';
import { listSessionExerciseSets } from '../database/setRepository';
import { reportsTable, setsTable } from '../database/tables';
import type { NumberedSet } from '../domain/workoutSet';
import type { PoseSequence } from '../pose/poseSequence';
import type { Services } from '../services/services';
import { findVideoUri } from './videoFiles';

export interface SetDetails extends NumberedSet {
  /** Null unless the set is analysed or failed. */
  report: SetReport | null;
  /** Null when the video was deleted or its file is missing. */
  videoUri: string | null;
  isInActiveSession: boolean;
}

export async function getSetDetails(
  services: Services,
  { setId }: { setId: string },
): Promise<SetDetails | null> {
  const details = await services.database.read(async (reader) => {
    const set = await reader.find(setsTable, setId);
    if (!set) return null;
    const sets = await listSessionExerciseSets(reader, set.sessionId, set.exerciseId);
    const reportRow = await reader.find(reportsTable, setId);
    const activeSession = await findActiveSession(reader, services.clock.getNowMs());
    return {
      set,
      setNumber: sets.findIndex(({ id }) => id === setId) + 1,
      report: reportRow?.report ?? null,
      isInActiveSession: activeSession?.id === set.sessionId,
    };
  });
  if (!details) return null;
  return { ...details, videoUri: await findVideoUri(services, details.set.videoFileName) };
}

export function getSetKeypoints(
  { database }: Services,
  { setId }: { setId: string },
): Promise<PoseSequence | null> {
  return database.read((reader) => readKeypoints(reader, setId));
}
