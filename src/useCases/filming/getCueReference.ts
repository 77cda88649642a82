import type { CueReference } from '@/analysis/live/cueReference';
import { findActiveSession } from '@/database/repositories/sessionRepository';
import { listSessionExerciseSets } from '@/database/repositories/setRepository';
import { readFemurRatio } from '@/database/repositories/stateRepository';
import { cueReferencesTable } from '@/database/tables';
import type { FilmingSetup } from '@/exercises/identifiers';
import type { Services } from '@/services/services';

export interface CueContext {
  /** One for each of this session's sets of the same exercise and angle that can serve as one. */
  references: CueReference[];
  femurTibiaRatio: number | null;
}

export function getCueReference(
  { database, clock }: Services,
  { exerciseId, cameraAngle }: FilmingSetup,
): Promise<CueContext> {
  return database.read(async (reader) => {
    const session = await findActiveSession(reader, clock.getNowMs());
    const sets = session ? await listSessionExerciseSets(reader, session.id, exerciseId) : [];
    const setIds = sets.filter((set) => set.cameraAngle === cameraAngle).map((set) => set.id);
    const rows = await reader.listByIds(cueReferencesTable, setIds);
    const { mean } = await readFemurRatio(reader);
    return { references: rows.map((row) => row.reference), femurTibiaRatio: mean };
  });
}
