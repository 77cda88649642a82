import type { ReactNode } from 'react';

import { countFlags, type WorkoutSet } from '@/domain/log/workoutSet';
import { StatusBadge, type StatusBadgeProps } from '@/ui/feedback/StatusBadge';

export function getSetBadge(set: WorkoutSet): Required<StatusBadgeProps> {
  if (set.status === 'logged') return { status: 'logged', label: 'Logged' };
  if (set.status === 'pending') return { status: 'pending', label: 'Pending' };
  if (set.status === 'failed') return { status: 'failed', label: 'Failed' };
  const flagCount = countFlags(set);
  if (flagCount > 0) return { status: 'flagged', label: `${flagCount} flagged` };
  // "No flags" implies a comparison, and a set of one rep has none.
  const isCompared = set.metricSummaries.some(({ state }) => state === 'ok');
  return isCompared
    ? { status: 'ok', label: 'No flags' }
    : { status: 'checked', label: 'Analysed' };
}

export function SetStatusBadge({ set }: { set: WorkoutSet }): ReactNode {
  return <StatusBadge {...getSetBadge(set)} />;
}
