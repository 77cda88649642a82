import { getWeekStart, type LocalDate } from '@/domain/localDate';
import type { Session } from '@/domain/session';
import type { TargetChange } from '@/domain/streak';
import type { WorkoutSet } from '@/domain/workoutSet';

/** An update that changes none of these fields leaves the derived data as it is. */
const DERIVED_DATA_INPUTS: (keyof WorkoutSet)[] = [
  'exerciseId',
  'performedAtMs',
  'status',
  'metricSummaries',
  'femurTibiaRatio',
];

/**
 * The changes of one write that affect derived data. Repositories record them, and
 * updateDerivedData applies them. before is null for an insert, and after is null for a deletion.
 */
export class LogChanges {
  /** Maps a week's start to the nonzero change in its number of sessions that have a set. */
  readonly sessionCountChanges = new Map<LocalDate, number>();
  readonly addedAnalyzedSets: WorkoutSet[] = [];
  readonly removedAnalyzedSets: WorkoutSet[] = [];
  /** Is null unless the write saves a target history. */
  targetHistory: TargetChange[] | null = null;

  recordSessionChange(before: Session | null, after: Session | null): void {
    this.addSessionCount(before, -1);
    this.addSessionCount(after, 1);
  }

  recordSetChange(before: WorkoutSet | null, after: WorkoutSet | null): void {
    if (DERIVED_DATA_INPUTS.every((field) => before?.[field] === after?.[field])) return;
    if (before?.status === 'analysed') this.removedAnalyzedSets.push(before);
    if (after?.status === 'analysed') this.addedAnalyzedSets.push(after);
  }

  private addSessionCount(session: Session | null, increment: number): void {
    if (!session || session.lastSetAtMs === null) return;
    const weekStart = getWeekStart(session.localDate);
    const countChange = (this.sessionCountChanges.get(weekStart) ?? 0) + increment;
    if (countChange === 0) this.sessionCountChanges.delete(weekStart);
    else this.sessionCountChanges.set(weekStart, countChange);
  }
}
