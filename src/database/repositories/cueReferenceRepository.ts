import { summarizeSet, type SetSummary } from '@/analysis/comparison/setSummary';
import type { AnalysisSetup } from '@/exercises/identifiers';
import type { PoseSequence } from '@/pose/poseSequence';
import type { FilmedSetChanges } from '../filmedSetChanges';
import { cueReferencesTable } from '../tables';
import type { Transaction } from '../transaction';

/** A reference is stored for each filmed set, so that opening the camera decodes no keypoints. */
export class CueReferenceRepository {
  constructor(
    private readonly transaction: Transaction,
    private readonly changes: FilmedSetChanges,
  ) {}

  async find(setId: string): Promise<SetSummary | null> {
    return (await this.transaction.find(cueReferencesTable, setId))?.reference ?? null;
  }

  async listBySetIds(setIds: string[]): Promise<SetSummary[]> {
    const rows = await this.transaction.listByIds(cueReferencesTable, setIds);
    return rows.map((row) => row.reference);
  }

  /** Stores a backup's reference. The comparison in the report that came with it stays as it is. */
  restore(setId: string, reference: SetSummary): Promise<void> {
    return this.transaction.upsert(cueReferencesTable, { id: setId, reference });
  }

  /** Deletes the stored reference when sequence yields none. */
  async save(
    setId: string,
    sequence: PoseSequence,
    { profileId, cameraAngle }: AnalysisSetup,
  ): Promise<void> {
    const reference = summarizeSet(sequence, { profileId, cameraAngle });
    this.changes.summaries.set(setId, reference);
    if (reference) await this.transaction.upsert(cueReferencesTable, { id: setId, reference });
    else this.transaction.delete(cueReferencesTable, [setId]);
  }
}
