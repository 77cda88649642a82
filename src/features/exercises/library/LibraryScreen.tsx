import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { usePickRequest, type PickRequest } from '@/components/exercises/useExercisePicker';
import { useAction } from '@/components/hooks/useAction';
import { useAppQuery } from '@/components/hooks/useAppQuery';
import { useExercises } from '@/components/hooks/useExercise';
import { useToday } from '@/components/hooks/useToday';
import { isLocalDate } from '@/domain/localDate';
import type { Exercise } from '@/exercises/library/exercise';
import { QueryFallback } from '@/ui/feedback/QueryFallback';
import { formatLongDate } from '@/ui/format/formatDate';
import { NavigationBar } from '@/ui/layout/NavigationBar';
import { addExercises } from '@/useCases/log/sessionExercises';
import { listRecentExerciseIds } from '@/useCases/progress/exerciseHistory';
import { ExerciseLibrary } from './ExerciseLibrary';

/** Returns `request` with callbacks that first close this screen. */
function closeOnPick(request: PickRequest): PickRequest {
  function closeAndCall<Values extends unknown[]>(callback: (...values: Values) => void) {
    return (...values: Values): void => {
      Keyboard.dismiss();
      router.back();
      callback(...values);
    };
  }
  return 'onPick' in request
    ? { ...request, onPick: closeAndCall(request.onPick) }
    : { ...request, onPickSeveral: closeAndCall(request.onPickSeveral) };
}

/**
 * Answers the request of useExercisePicker. Without one it adds exercises to the session, or with
 * purpose=log opens Set Entry for one, on `date` if that is given.
 */
export function LibraryScreen(): ReactNode {
  const { purpose, date } = useLocalSearchParams<{ purpose?: string; date?: string }>();
  const request = usePickRequest();
  const today = useToday();
  const exercisesQuery = useExercises();
  const recentQuery = useAppQuery(['recentExerciseIds'], listRecentExerciseIds);
  const addAction = useAction(async (services, exercises: Exercise[], isSuperset: boolean) => {
    await addExercises(services, { exerciseIds: exercises.map(({ id }) => id), isSuperset });
    Keyboard.dismiss();
    router.dismissTo('/session');
  }, 'The exercises could not be added. Try again.');

  if (!exercisesQuery.data || !recentQuery.data) {
    return (
      <QueryFallback
        query={exercisesQuery.data ? recentQuery : exercisesQuery}
        header={<NavigationBar title="Exercises" leading="close" />}
      />
    );
  }

  const data = { allExercises: exercisesQuery.data, recentIds: recentQuery.data };
  if (request) return <ExerciseLibrary {...data} request={closeOnPick(request)} />;
  if (purpose !== 'log') {
    return <ExerciseLibrary {...data} isBrowsing request={{ onPickSeveral: addAction.run }} />;
  }
  return (
    <ExerciseLibrary
      {...data}
      subtitle={date && isLocalDate(date) ? formatLongDate(date, today) : undefined}
      request={{
        title: 'Choose an exercise',
        onPick: ({ id }) =>
          router.navigate({ pathname: '/set-entry', params: { exerciseId: id, date } }),
      }}
    />
  );
}
