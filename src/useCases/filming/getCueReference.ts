import type { SetSummary } from '@/analysis/comparison/setSummary';
import type { FilmingSetup } from '@/domain/filmingSetup';
import type { Services } from '@/services/services';

export interface CueContext {
  /** Holds the references of the active session's sets with the same exerciseId and cameraAngle. */
  references: SetSummary[];
  femurTibiaRatio: number | null;
}

export function getCueReference(
  { database, clock }: Services,
  { exerciseId, cameraAngle }: Omit<FilmingSetup, 'profileId'>,
): Promise<CueContext> {
  return database.read(async (repositories) => {
    const session = await repositories.sessions.findActive(clock.getNowMs());
    const sets = session
      ? await repositories.sets.listBySessionExercise(session.id, exerciseId)
      : [];
    const setIds = sets.filter((set) => set.cameraAngle === cameraAngle).map((set) => set.id);
    const references = await repositories.cueReferences.listBySetIds(setIds);
    const { mean } = await repositories.state.getFemurRatio();
    return { references, femurTibiaRatio: mean };
  });
}
