import { router, useLocalSearchParams } from 'expo-router';
import { createContext, use, useCallback, useState, type ReactNode } from 'react';

import type { Exercise, ExerciseId } from '@/exercises/library/exercise';

interface PickOptions {
  title?: string;
  initialQuery?: string;
  /** Exercises that are not offered, such as those that a routine already has. */
  excludedIds?: readonly ExerciseId[];
  /** Offers only the exercises for which it returns true, and does not offer Create. */
  isOffered?(exercise: Exercise): boolean;
}

/** The callback runs after the screen that answers the request has been closed. */
export type PickRequest = PickOptions &
  (
    | { onPick(exercise: Exercise): void }
    | { onPickSeveral(exercises: Exercise[], isSuperset: boolean): void }
  );

/** The screens that answer a request: the library, an exercise's page and the form for a new one. */
type PickPathname = '/exercises' | `/exercises/${string}` | '/exercise-editor';

const PickRequestContext = createContext<PickRequest | null>(null);
const SetPickRequestContext = createContext<(request: PickRequest) => void>(() => undefined);

/** Holds the latest request, because route parameters cannot carry a callback. */
export function ExercisePickerProvider({ children }: { children: ReactNode }): ReactNode {
  const [request, setRequest] = useState<PickRequest | null>(null);
  return (
    <SetPickRequestContext value={setRequest}>
      <PickRequestContext value={request}>{children}</PickRequestContext>
    </SetPickRequestContext>
  );
}

/** Returns a function that opens the library over the current screen, to pick exercises. */
export function useExercisePicker(): (request: PickRequest, pathname?: PickPathname) => void {
  const setRequest = use(SetPickRequestContext);
  return useCallback(
    (request, pathname = '/exercises') => {
      setRequest(request);
      router.push({ pathname, params: { isPicking: 'true' } });
    },
    [setRequest],
  );
}

/** The request that opened the current screen; null when it was opened without one. */
export function usePickRequest(): PickRequest | null {
  const { isPicking } = useLocalSearchParams();
  // Kept from the first render, since a screen above this one can make a later request.
  const [request] = useState(use(PickRequestContext));
  return isPicking === 'true' ? request : null;
}
