import { Q } from '@nozbe/watermelondb';

import {
  comparePositions,
  compareSetTimes,
  type SetStatus,
  type WorkoutSet,
} from '@/domain/log/workoutSet';
import type { ExerciseId } from '@/exercises/library/exercise';
import type { LogChanges } from '../logChanges';
import { cueReferencesTable, keypointsTable, reportsTable, setsTable } from '../tables';
import type { Transaction } from '../transaction';
import { listPeriodClauses, type Period } from './periodClauses';

const IS_ANALYZED = Q.where('status', 'analysed');
const NEWEST_FIRST = Q.sortBy('performedAtMs', Q.desc);
// Unlike "is not null", a range can use the index.
const HAS_VIDEO = Q.where('videoFileName', Q.gt(''));

interface LatestSetFilter {
  untilMs?: number;
  excludedIds?: string[];
}

/** A list of sets is in recording order unless its method says otherwise. */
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

  findLatest(
    exerciseId: ExerciseId,
    { untilMs = Number.MAX_SAFE_INTEGER, excludedIds = [] }: LatestSetFilter = {},
  ): Promise<WorkoutSet | null> {
    return this.transaction.findFirst(
      setsTable,
      Q.where('exerciseId', exerciseId),
      Q.where('performedAtMs', Q.lte(untilMs)),
      Q.where('id', Q.notIn(excludedIds)),
      NEWEST_FIRST,
    );
  }

  /** Returns the latest set up to untilMs that has status. */
  findLatestByStatus(
    exerciseId: ExerciseId,
    status: SetStatus,
    untilMs: number,
  ): Promise<WorkoutSet | null> {
    return this.transaction.findFirst(
      setsTable,
      Q.where('exerciseId', exerciseId),
      Q.where('status', status),
      Q.where('performedAtMs', Q.lte(untilMs)),
      NEWEST_FIRST,
    );
  }

  countByExercise(exerciseId: ExerciseId): Promise<number> {
    return this.transaction.count(setsTable, Q.where('exerciseId', exerciseId));
  }

  listByImport(importId: string): Promise<WorkoutSet[]> {
    return this.querySorted(Q.where('importId', importId));
  }

  /** Without exerciseId, it returns the latest of all exercises. */
  findLatestAnalyzed(exerciseId?: ExerciseId): Promise<WorkoutSet | null> {
    const exerciseClauses = exerciseId === undefined ? [] : [Q.where('exerciseId', exerciseId)];
    return this.transaction.findFirst(setsTable, ...exerciseClauses, IS_ANALYZED, NEWEST_FIRST);
  }

  /** Returns up to maxCount analysed sets of set's exercise and profile in other sessions, newest first. */
  listAnalyzedInOtherSessions(set: WorkoutSet, maxCount: number): Promise<WorkoutSet[]> {
    return this.transaction.list(
      setsTable,
      Q.where('exerciseId', set.exerciseId),
      IS_ANALYZED,
      Q.where('profileId', set.profileId),
      Q.where('sessionId', Q.notEq(set.sessionId)),
      NEWEST_FIRST,
      Q.take(maxCount),
    );
  }

  /** Returns the latest analysed set that only a version before analysisVersion has read. */
  findLatestOutdated(analysisVersion: number): Promise<WorkoutSet | null> {
    const isOutdated = Q.or(
      Q.where('analysisVersion', null),
      Q.where('analysisVersion', Q.lt(analysisVersion)),
    );
    return this.transaction.findFirst(setsTable, IS_ANALYZED, isOutdated, NEWEST_FIRST);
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

  /** Returns the sets in the order of their table. */
  async listBySessionExercise(sessionId: string, exerciseId: ExerciseId): Promise<WorkoutSet[]> {
    // The filter is not in the query, because SQLite might scan the exercise's whole history.
    const sets = await this.listBySessions([sessionId]);
    return sets.filter((set) => set.exerciseId === exerciseId).sort(comparePositions);
  }

  listByExercise(exerciseId: ExerciseId, period?: Period): Promise<WorkoutSet[]> {
    return this.querySorted(Q.where('exerciseId', exerciseId), ...listPeriodClauses(period));
  }

  listAnalyzed(exerciseId: ExerciseId, period?: Period): Promise<WorkoutSet[]> {
    return this.querySorted(
      Q.where('exerciseId', exerciseId),
      IS_ANALYZED,
      ...listPeriodClauses(period),
    );
  }

  /** Returns the exercise's sets in its latest session up to untilMs, other than sessionId, in table order. */
  async listFromPreviousSession(
    exerciseId: ExerciseId,
    { sessionId, untilMs }: { sessionId: string | null; untilMs: number },
  ): Promise<WorkoutSet[]> {
    const latestSet = await this.transaction.findFirst(
      setsTable,
      Q.where('exerciseId', exerciseId),
      Q.where('performedAtMs', Q.lte(untilMs)),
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
    // Consecutive deletions from one table share a statement, which keeps undoing an import small.
    const filmingTables =
      set.status === 'logged' ? [] : [keypointsTable, reportsTable, cueReferencesTable];
    for (const table of [setsTable, ...filmingTables]) this.transaction.delete(table, [set.id]);
    this.changes.recordSetChange(set, null);
  }

  private async querySorted(...clauses: Q.Clause[]): Promise<WorkoutSet[]> {
    const sets = await this.transaction.list(setsTable, ...clauses);
    return sets.sort(compareSetTimes);
  }
}
