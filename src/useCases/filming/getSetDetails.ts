import { analyzeSequence } from '@/analysis/analyzeSequence';
import type { SetReport } from '@/analysis/setReport';
import type { Reader } from '@/database/reader';
import { readKeypoints } from '@/database/repositories/keypointRepository';
import { findActiveSession } from '@/database/repositories/sessionRepository';
import { listSessionExerciseSets } from '@/database/repositories/setRepository';
import { readFemurRatio } from '@/database/repositories/stateRepository';
import { reportsTable, setsTable } from '@/database/tables';
import type { NumberedSet, WorkoutSet } from '@/domain/workoutSet';
import type { PoseSequence } from '@/pose/poseSequence';
import type { Services } from '@/services/services';
import { findVideoUri } from './videoFiles';

export interface SetDetails extends NumberedSet {
  /** Null unless the set is analysed or failed. */
  report: SetReport | null;
  /** Null when the video was deleted or its file is missing. */
  videoUri: string | null;
  isInActiveSession: boolean;
}

/** An analysed set cannot be analysed again, so a damaged report is recomputed here, uncharged. */
async function readReport(reader: Reader, set: WorkoutSet): Promise<SetReport | null> {
  const { id, status, exerciseId, cameraAngle } = set;
  const row = await reader.find(reportsTable, id);
  if (row) return row.report;
  const sequence = status === 'analysed' ? await readKeypoints(reader, id) : null;
  if (!sequence || !cameraAngle) return null;
  const { mean: femurTibiaRatio } = await readFemurRatio(reader);
  const report = analyzeSequence(sequence, { exerciseId, cameraAngle, femurTibiaRatio });
  return report.status === 'analysed' ? report : null;
}

export async function getSetDetails(
  services: Services,
  { setId }: { setId: string },
): Promise<SetDetails | null> {
  const details = await services.database.read(async (reader) => {
    const set = await reader.find(setsTable, setId);
    if (!set) return null;
    const sets = await listSessionExerciseSets(reader, set.sessionId, set.exerciseId);
    const activeSession = await findActiveSession(reader, services.clock.getNowMs());
    return {
      set,
      setNumber: sets.findIndex(({ id }) => id === setId) + 1,
      report: await readReport(reader, set),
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
