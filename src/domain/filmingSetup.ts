import type { AnalysisSetup, CameraAngle, ProfileId } from '@/exercises/identifiers';

/** The exercise that the lifter films, and from where. */
export interface FilmingSetup {
  exerciseId: ProfileId;
  cameraAngle: CameraAngle;
}

export function getAnalysisSetup({ exerciseId, cameraAngle }: FilmingSetup): AnalysisSetup {
  return { profileId: exerciseId, cameraAngle };
}
