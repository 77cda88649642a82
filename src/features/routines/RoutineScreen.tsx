import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useAppQuery } from '@/components/hooks/useAppQuery';
import { NotFoundScreen } from '@/ui/feedback/NotFoundScreen';
import { QueryFallback } from '@/ui/feedback/QueryFallback';
import { NavigationBar } from '@/ui/layout/NavigationBar';
import { listRoutines, type RoutineSummary } from '@/useCases/routines/routines';
import { RoutineForm } from './RoutineForm';

/** Keeps the routine as it was opened, so that deleting it does not replace the closing screen. */
function OpenedRoutine({ summary }: { summary: RoutineSummary | undefined }): ReactNode {
  const [stored] = useState(summary);
  return stored ? <RoutineForm stored={stored} /> : <NotFoundScreen />;
}

/** Edits the routine of the routineId parameter, or creates one when there is none. */
export function RoutineScreen(): ReactNode {
  const { routineId } = useLocalSearchParams();
  const query = useAppQuery(['routines'], listRoutines, { isEnabled: routineId !== undefined });
  if (routineId === undefined) return <RoutineForm stored={null} />;
  if (!query.data)
    return <QueryFallback query={query} header={<NavigationBar leading="close" />} />;
  return <OpenedRoutine summary={query.data.find(({ routine }) => routine.id === routineId)} />;
}
