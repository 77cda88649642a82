import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { usePickRequest } from '@/components/exercises/useExercisePicker';
import { useExercises } from '@/components/hooks/useExercise';
import { pickExerciseFields, type ExerciseFields } from '@/domain/exerciseFields';
import { NotFoundScreen } from '@/ui/feedback/NotFoundScreen';
import { QueryFallback } from '@/ui/feedback/QueryFallback';
import { NavigationBar } from '@/ui/layout/NavigationBar';
import { navigateBack } from '@/ui/navigation';
import { createExercise, updateExercise } from '@/useCases/exercises/exercises';
import { useExerciseDetails } from '../useExerciseDetails';
import { ExerciseForm } from './ExerciseForm';

function createInitialFields(typedName: string): ExerciseFields {
  const name = typedName.charAt(0).toUpperCase() + typedName.slice(1);
  return { name, area: 'fullBody', equipment: 'other', loggingMode: 'weightReps', profileId: null };
}

/** Edits the custom exercise of the exerciseId parameter, or creates one when there is none. */
export function ExerciseEditorScreen(): ReactNode {
  const { exerciseId } = useLocalSearchParams();
  const request = usePickRequest();
  const exercisesQuery = useExercises();
  const detailsQuery = useExerciseDetails();
  const { data: exercises } = exercisesQuery;
  const { data: details } = detailsQuery;

  if (!exercises || details === undefined) {
    const query = exercises ? detailsQuery : exercisesQuery;
    return <QueryFallback query={query} header={<NavigationBar leading="close" />} />;
  }
  if (exerciseId === undefined) {
    return (
      <ExerciseForm
        initialFields={createInitialFields(request?.initialQuery ?? '')}
        edited={null}
        exercises={exercises}
        saveLabel={request ? 'Create and add' : 'Create'}
        save={async (services, fields) => {
          const exercise = await createExercise(services, { fields });
          return () => {
            if (!request || !('onPick' in request))
              return router.replace(`/exercises/${exercise.id}`);
            router.back();
            request.onPick(exercise);
          };
        }}
      />
    );
  }
  if (!details?.isCustom) return <NotFoundScreen />;
  return (
    <ExerciseForm
      initialFields={pickExerciseFields(details.exercise)}
      edited={details}
      exercises={exercises}
      saveLabel="Save"
      save={async (services, fields) => {
        await updateExercise(services, { exerciseId: details.exercise.id, fields });
        return navigateBack;
      }}
    />
  );
}
