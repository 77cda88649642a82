import { Q } from '@nozbe/watermelondb';

import { replayFormIssues, type FormIssue } from '@/domain/formIssue';
import { compareSets, type WorkoutSet } from '@/domain/workoutSet';
import type { ExerciseId } from '@/exercises/identifiers';
import type { Reader } from '../reader';
import { formIssuesTable } from '../tables';
import type { Transaction } from '../transaction';
import { findLatestAnalyzedSet, listAnalyzedSets } from './setRepository';

export function listExerciseIssues(reader: Reader, exerciseId: ExerciseId): Promise<FormIssue[]> {
  return reader.list(formIssuesTable, Q.where('exerciseId', exerciseId));
}

/** Returns the unresolved issues, most recently flagged first. */
export function listOpenIssues(reader: Reader): Promise<FormIssue[]> {
  const isOpen = Q.where('resolvedAtMs', null);
  return reader.list(formIssuesTable, isOpen, Q.sortBy('lastFlaggedAtMs', Q.desc));
}

/** Returns the resolved issues, most recently resolved first. */
export function listResolvedIssues(reader: Reader): Promise<FormIssue[]> {
  const isResolved = Q.where('resolvedAtMs', Q.notEq(null));
  return reader.list(formIssuesTable, isResolved, Q.sortBy('resolvedAtMs', Q.desc));
}

async function replaceIssues(
  transaction: Transaction,
  exerciseId: ExerciseId,
  computeIssues: (storedIssues: FormIssue[]) => FormIssue[],
): Promise<void> {
  const storedIssues = await listExerciseIssues(transaction, exerciseId);
  const obsoleteIds = new Set(storedIssues.map((issue) => issue.id));
  for (const issue of computeIssues(storedIssues)) {
    if (obsoleteIds.delete(issue.id)) transaction.update(formIssuesTable, issue);
    else transaction.insert(formIssuesTable, issue);
  }
  transaction.delete(formIssuesTable, [...obsoleteIds]);
}

/** Replays the exercise's analysed sets, after applying this transaction's change to them. */
export async function rebuildIssues(
  transaction: Transaction,
  exerciseId: ExerciseId,
  applyChange: (sets: WorkoutSet[]) => WorkoutSet[] = (sets) => sets,
): Promise<void> {
  const sets = applyChange(await listAnalyzedSets(transaction, exerciseId));
  await replaceIssues(transaction, exerciseId, () => replayFormIssues(sets.sort(compareSets)));
}

/** Accounts for a set that this transaction marks as analysed. */
export async function addSetToIssues(transaction: Transaction, set: WorkoutSet): Promise<void> {
  const latestSet = await findLatestAnalyzedSet(transaction, set.exerciseId);
  if (latestSet && latestSet.performedAtMs >= set.performedAtMs) {
    await rebuildIssues(transaction, set.exerciseId, (sets) => [...sets, set]);
  } else {
    // The stored issues are the replay of all earlier sets, so the history is not read again.
    await replaceIssues(transaction, set.exerciseId, (issues) => replayFormIssues([set], issues));
  }
}
