import { Q } from '@nozbe/watermelondb';

import type { FormIssue } from '@/domain/progress/formIssue';
import type { ExerciseId } from '@/exercises/library/exercise';
import { formIssuesTable } from '../tables';
import type { Transaction } from '../transaction';

/** Form issues are derived from the sets. Only updateDerivedData writes them. */
export class FormIssueRepository {
  constructor(private readonly transaction: Transaction) {}

  listByExercise(exerciseId: ExerciseId): Promise<FormIssue[]> {
    return this.transaction.list(formIssuesTable, Q.where('exerciseId', exerciseId));
  }

  /** Returns the unresolved issues, most recently flagged first. */
  listOpen(): Promise<FormIssue[]> {
    const isOpen = Q.where('resolvedAtMs', null);
    return this.transaction.list(formIssuesTable, isOpen, Q.sortBy('lastFlaggedAtMs', Q.desc));
  }

  /** Returns the resolved issues, most recently resolved first. */
  listResolved(): Promise<FormIssue[]> {
    const isResolved = Q.where('resolvedAtMs', Q.notEq(null));
    return this.transaction.list(formIssuesTable, isResolved, Q.sortBy('resolvedAtMs', Q.desc));
  }

  replace(storedIssues: FormIssue[], issues: FormIssue[]): void {
    const obsoleteIds = new Set(storedIssues.map((issue) => issue.id));
    for (const issue of issues) {
      if (obsoleteIds.delete(issue.id)) this.transaction.update(formIssuesTable, issue);
      else this.transaction.insert(formIssuesTable, issue);
    }
    this.transaction.delete(formIssuesTable, [...obsoleteIds]);
  }
}
