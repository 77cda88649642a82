import type { AnalysisSetup } from '@/exercises/identifiers';
import type { ExerciseId } from '@/exercises/library/exercise';

/** The exercise that the lifter films, the profile that it is analysed with, and the angle. */
export interface FilmingSetup extends AnalysisSetup {
  exerciseId: ExerciseId;
}

export function getAnalysisSetup({ profileId, cameraAngle }: AnalysisSetup): AnalysisSetup {
  return { profileId, cameraAngle };
}
