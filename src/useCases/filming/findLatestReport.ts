import type { SetReport } from '@/analysis/setReport';
import type { WorkoutSet } from '@/domain/log/workoutSet';
import type { AnalysisSetup } from '@/exercises/identifiers';
import type { PoseSequence } from '@/pose/poseSequence';
import type { Services } from '@/services/services';

export interface LatestReport {
  set: WorkoutSet;
  setup: AnalysisSetup;
  report: SetReport;
  sequence: PoseSequence;
}

/** Returns the latest analysed set of any exercise; null when there is none, or it has no keypoints. */
export function findLatestReport({ database }: Services): Promise<LatestReport | null> {
  return database.read(async ({ sets, reports, keypoints }) => {
    const set = await sets.findLatestAnalyzed();
    if (!set?.profileId || !set.cameraAngle) return null;
    const [report, sequence] = [await reports.find(set.id), await keypoints.find(set.id)];
    const setup = { profileId: set.profileId, cameraAngle: set.cameraAngle };
    return report?.status === 'analysed' && sequence ? { set, setup, report, sequence } : null;
  });
}
