import type { SetSummary } from '@/analysis/comparison/setSummary';
import type { SetReport } from '@/analysis/setReport';
import type { WorkoutSet } from '@/domain/log/workoutSet';

export type SessionExerciseKey = Pick<WorkoutSet, 'sessionId' | 'exerciseId'>;

/** An update that changes none of these fields leaves the comparisons between sets as they are. */
const COMPARISON_INPUTS: (keyof WorkoutSet)[] = [
  'sessionId',
  'exerciseId',
  'performedAtMs',
  'status',
  'profileId',
  'cameraAngle',
  'analysisVersion',
];

/** The uncommitted rows that updateSetComparisons needs, since a write's reads do not see them. */
export class FilmedSetChanges {
  /** Each map is keyed by set id. A null value is a deletion. */
  readonly sets = new Map<string, WorkoutSet | null>();
  readonly summaries = new Map<string, SetSummary | null>();
  readonly reports = new Map<string, SetReport>();
  /** The groups of sets whose comparisons may have changed. */
  readonly sessionExercises = new Map<string, SessionExerciseKey>();

  recordSetChange(before: WorkoutSet | null, after: WorkoutSet | null): void {
    // Only a restore inserts an analysed set, and its report comes with its comparison.
    if (!before && after?.status === 'analysed') return;
    const versions = [before, after].filter((set) => set !== null);
    if (versions.every(({ status }) => status === 'logged')) return;
    const isInputChanged = COMPARISON_INPUTS.some((field) => before?.[field] !== after?.[field]);
    for (const { id, sessionId, exerciseId } of versions) {
      this.sets.set(id, after);
      if (isInputChanged)
        this.sessionExercises.set(`${sessionId}/${exerciseId}`, { sessionId, exerciseId });
    }
  }
}
