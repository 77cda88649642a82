import { Q } from '@nozbe/watermelondb';

import { compareSets, type WorkoutSet } from '@/domain/workoutSet';
import type { ProfileId } from '@/exercises/identifiers';
import type { LogChanges } from '../logChanges';
import { cueReferencesTable, keypointsTable, reportsTable, setsTable } from '../tables';
import type { Transaction } from '../transaction';

const IS_ANALYZED = Q.where('status', 'analysed');
const NEWEST_FIRST = Q.sortBy('performedAtMs', Q.desc);
// Unlike "is not null", a range can use the index.
const HAS_VIDEO = Q.where('videoFileName', Q.gt(''));

/** Every list of sets is in recording order. */
export class SetRepository {
  constructor(
    private readonly transaction: Transaction,
    private readonly changes: LogChanges,
  ) {}

  find(setId: string): Promise<WorkoutSet | null> {
    return this.transaction.find(setsTable, setId);
  }

  async get(setId: string): Promise<WorkoutSet> {
    const set = await this.find(setId);
    if (!set) throw new Error(`setId is "${setId}"; expected the id of a stored set.`);
    return set;
  }

  findStoredIds(setIds: string[]): Promise<Set<string>> {
    return this.transaction.findStoredIds(setsTable, setIds);
  }

  findLatest(exerciseId: ProfileId): Promise<WorkoutSet | null> {
    return this.transaction.findFirst(setsTable, Q.where('exerciseId', exerciseId), NEWEST_FIRST);
  }

  findLatestAnalyzed(exerciseId: ProfileId): Promise<WorkoutSet | null> {
    const isOfExercise = Q.where('exerciseId', exerciseId);
    return this.transaction.findFirst(setsTable, isOfExercise, IS_ANALYZED, NEWEST_FIRST);
  }

  countAll(): Promise<number> {
    return this.transaction.count(setsTable);
  }

  listByIds(setIds: string[]): Promise<WorkoutSet[]> {
    return this.querySorted(Q.where('id', Q.oneOf(setIds)));
  }

  listBySessions(sessionIds: string[]): Promise<WorkoutSet[]> {
    return this.querySorted(Q.where('sessionId', Q.oneOf(sessionIds)));
  }

  async listBySessionExercise(sessionId: string, exerciseId: ProfileId): Promise<WorkoutSet[]> {
    // The filter is not in the query, because SQLite might scan the exercise's whole history.
    const sets = await this.listBySessions([sessionId]);
    return sets.filter((set) => set.exerciseId === exerciseId);
  }

  listByExercise(exerciseId: ProfileId, sinceMs: number): Promise<WorkoutSet[]> {
    const isInPeriod = Q.where('performedAtMs', Q.gte(sinceMs));
    return this.querySorted(Q.where('exerciseId', exerciseId), isInPeriod);
  }

  listAnalyzed(exerciseId: ProfileId): Promise<WorkoutSet[]> {
    return this.querySorted(Q.where('exerciseId', exerciseId), IS_ANALYZED);
  }

  /** Returns the exercise's sets in its latest session up to untilMs, other than sessionId. */
  async listFromPreviousSession(
    exerciseId: ProfileId,
    { sessionId, untilMs }: { sessionId: string | null; untilMs?: number },
  ): Promise<WorkoutSet[]> {
    const latestSet = await this.transaction.findFirst(
      setsTable,
      Q.where('exerciseId', exerciseId),
      Q.where('performedAtMs', Q.lte(untilMs ?? Number.MAX_SAFE_INTEGER)),
      Q.where('sessionId', Q.notEq(sessionId)),
      NEWEST_FIRST,
    );
    return latestSet ? this.listBySessionExercise(latestSet.sessionId, exerciseId) : [];
  }

  listWithVideo(): Promise<WorkoutSet[]> {
    return this.querySorted(HAS_VIDEO);
  }

  listIdsWithVideo(): Promise<string[]> {
    return this.transaction.listIds(setsTable, HAS_VIDEO);
  }

  insert(set: WorkoutSet): void {
    this.transaction.insert(setsTable, set);
    this.changes.recordSetChange(null, set);
  }

  update(set: WorkoutSet, fields: Partial<Omit<WorkoutSet, 'id'>>): void {
    const updatedSet = { ...set, ...fields };
    this.transaction.update(setsTable, updatedSet);
    this.changes.recordSetChange(set, updatedSet);
  }

  /** Deletes set with its keypoints, report and cue reference. */
  delete(set: WorkoutSet): void {
    for (const table of [setsTable, keypointsTable, reportsTable, cueReferencesTable]) {
      this.transaction.delete(table, [set.id]);
    }
    this.changes.recordSetChange(set, null);
  }

  private async querySorted(...clauses: Q.Clause[]): Promise<WorkoutSet[]> {
    const sets = await this.transaction.list(setsTable, ...clauses);
    return sets.sort(compareSets);
  }
}
