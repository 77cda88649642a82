import { getWeekStart, type LocalDate } from '@/domain/localDate';
import type { Session } from '@/domain/log/session';
import type { WorkoutSet } from '@/domain/log/workoutSet';
import type { TargetChange } from '@/domain/progress/streak';
import type { ExerciseId, LoggingMode } from '@/exercises/library/exercise';
import { FilmedSetChanges } from './filmedSetChanges';

/** An update that changes none of these fields leaves the form issues and femur samples as they are. */
const ANALYSIS_INPUTS: (keyof WorkoutSet)[] = [
  'exerciseId',
  'performedAtMs',
  'status',
  'metricSummaries',
  'femurTibiaRatio',
];

/** An update that changes none of these fields leaves the records as they are. */
const RECORD_INPUTS: (keyof WorkoutSet)[] = [
  'exerciseId',
  'sessionId',
  'localDate',
  'performedAtMs',
  'type',
  'weight',
  'repCount',
  'durationSec',
  'distanceM',
];

/** An updated set is both removed and added. */
export interface ExerciseChanges {
  addedSets: Map<string, WorkoutSet>;
  removedSetIds: Set<string>;
  /** Is true when addedSets and removedSetIds do not describe the whole change. */
  isReplayNeeded: boolean;
  /** Is null unless the write stores the exercise's loggingMode. */
  loggingMode: LoggingMode | null;
}

/**
 * The changes of one write that affect derived data. Repositories record them, and
 * updateDerivedData applies them. before is null for an insert, and after is null for a deletion.
 */
export class LogChanges {
  /** Maps a week's start to the nonzero change in its number of sessions that have a set. */
  readonly sessionCountChanges = new Map<LocalDate, number>();
  readonly addedAnalyzedSets: WorkoutSet[] = [];
  readonly removedAnalyzedSets: WorkoutSet[] = [];
  readonly changesByExercise = new Map<ExerciseId, ExerciseChanges>();
  readonly filmedSets = new FilmedSetChanges();
  /** Is null unless the write saves a target history. */
  targetHistory: TargetChange[] | null = null;

  recordSessionChange(before: Session | null, after: Session | null): void {
    this.addSessionCount(before, -1);
    this.addSessionCount(after, 1);
  }

  recordSetChange(before: WorkoutSet | null, after: WorkoutSet | null): void {
    const isChanged = (field: keyof WorkoutSet): boolean => before?.[field] !== after?.[field];
    if (RECORD_INPUTS.some(isChanged)) {
      if (before) {
        const { addedSets, removedSetIds } = this.getExerciseChanges(before.exerciseId);
        addedSets.delete(before.id);
        removedSetIds.add(before.id);
      }
      if (after) this.getExerciseChanges(after.exerciseId).addedSets.set(after.id, after);
    }
    this.filmedSets.recordSetChange(before, after);
    if (!ANALYSIS_INPUTS.some(isChanged)) return;
    if (before?.status === 'analysed') {
      // A second update in one write replaces the first, which was never stored.
      const addedIndex = this.addedAnalyzedSets.findIndex(({ id }) => id === before.id);
      if (addedIndex >= 0) this.addedAnalyzedSets.splice(addedIndex, 1);
      else this.removedAnalyzedSets.push(before);
    }
    if (after?.status === 'analysed') this.addedAnalyzedSets.push(after);
  }

  recordLoggingMode(exerciseId: ExerciseId, loggingMode: LoggingMode): void {
    Object.assign(this.getExerciseChanges(exerciseId), { loggingMode, isReplayNeeded: true });
  }

  /** Releases the added sets, which a staged write reads back once it has flushed them. */
  recordFlush(): void {
    for (const changes of this.changesByExercise.values()) {
      changes.addedSets.clear();
      changes.isReplayNeeded = true;
    }
  }

  private getExerciseChanges(exerciseId: ExerciseId): ExerciseChanges {
    const changes = this.changesByExercise.get(exerciseId) ?? {
      addedSets: new Map(),
      removedSetIds: new Set(),
      isReplayNeeded: false,
      loggingMode: null,
    };
    this.changesByExercise.set(exerciseId, changes);
    return changes;
  }

  private addSessionCount(session: Session | null, increment: number): void {
    if (!session || session.lastSetAtMs === null) return;
    const weekStart = getWeekStart(session.localDate);
    const countChange = (this.sessionCountChanges.get(weekStart) ?? 0) + increment;
    if (countChange === 0) this.sessionCountChanges.delete(weekStart);
    else this.sessionCountChanges.set(weekStart, countChange);
  }
}
