import type { ImportResult } from '@/useCases/logImport/importLog';
import type { ImportOutcome } from '@/useCases/logImport/importOutcome';
import type { ExerciseMatch } from '@/useCases/logImport/resolveMatches';
import type { ImportReview } from '@/useCases/logImport/reviewImport';
import type { BackupSummary } from '@/useCases/transfer/inspectBackup';
import type { BackupFile } from '@/useCases/transfer/openBackup';
import type { SharedBackup } from '@/useCases/transfer/shareBackup';
import type { TransferProblem } from '@/useCases/transfer/transferError';

export type TransferTask = 'backUp' | 'exportCsv' | 'inspect' | 'restore' | 'import';

export const TASK_TITLES: Record<TransferTask, string> = {
  backUp: 'Backup',
  exportCsv: 'Export as CSV',
  inspect: 'Bring your history',
  restore: 'Restore a backup',
  import: 'Bring your history',
};

export type ReviewPage = 'overview' | 'matched' | 'new' | 'skipped';

export interface ImportReviewStep {
  name: 'importReview';
  review: ImportReview;
  page: ReviewPage;
  /** The name for which an exercise is being chosen, above page. */
  choosingMatch?: ExerciseMatch;
  /** Is true while the counts are recomputed for a changed answer or match. */
  isUpdating: boolean;
}

export interface RestoreReviewStep {
  name: 'restoreReview';
  backupFile: BackupFile;
  summary: BackupSummary;
}

export interface ImportedStep {
  name: 'imported';
  result: ImportResult;
  /** Is null when it could not be read. The import is saved all the same. */
  outcome: ImportOutcome | null;
  /** Is false when some of the file's workouts were in the log before. */
  isWholeFileNew: boolean;
}

export interface StoppedStep {
  name: 'stopped';
  task: TransferTask;
  /** Is null for an error that has no known cause. */
  problem: TransferProblem | null;
  /** The review from which the task can be started again. */
  reviewStep: ImportReviewStep | RestoreReviewStep | null;
}

export type TransferStep =
  | { name: 'idle' }
  | { name: 'working'; task: TransferTask; percent: number; isCancelling: boolean }
  | ImportReviewStep
  | RestoreReviewStep
  | StoppedStep
  | ImportedStep
  | { name: 'restored'; summary: BackupSummary }
  | { name: 'backedUp'; backup: SharedBackup };
