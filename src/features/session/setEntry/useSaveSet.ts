import { router, useNavigation } from 'expo-router';

import { useAction, type Action } from '@/components/hooks/useAction';
import type { LeaveGuard } from '@/components/leaveGuard/useLeaveGuard';
import type { WorkoutSet } from '@/domain/log/workoutSet';
import { createErrorHandler } from '@/services/logger';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { getActiveWorkout } from '@/useCases/log/getWorkout';
import { saveSet } from '@/useCases/log/sets';
import { SAVE_FAILURE_MESSAGE } from '../useWorkoutAction';

type NewSet = Parameters<typeof saveSet>[1];

interface SaveOptions {
  isAnalysisRequested?: boolean;
  /** Returns to History even when the set joins the open session. */
  isFromHistory?: boolean;
}

/** Saves a set, then unwinds the stack so that Back never returns to the camera or this form. */
export function useSaveSet(guard: LeaveGuard): Action<[NewSet, SaveOptions]> {
  const navigation = useNavigation();
  const haptics = useHaptics();

  function showSession(): void {
    if (navigation.getState()?.routes.some(({ name }) => name === 'session')) {
      router.dismissTo('/session');
    } else {
      router.dismissTo('/');
      router.push('/session');
    }
  }

  function showSet(set: WorkoutSet, isInSession: boolean, isAnalysisRequested = false): void {
    if (isInSession) showSession();
    else router.dismissTo(`/history?date=${set.localDate}`);
    if (isAnalysisRequested) router.push(`/report/${set.id}?analyze=1`);
  }

  return useAction(async (services, newSet: NewSet, options: SaveOptions) => {
    if (guard.isLeaving) return;
    const set = await saveSet(services, newSet);
    haptics.playSuccess();
    // The set is stored by now, so a failed read must not be reported as a failed save.
    const activeWorkout = await getActiveWorkout(services).catch(
      createErrorHandler(services.logger, 'getActiveWorkout'),
    );
    const isInSession = !options.isFromHistory && activeWorkout?.session.id === set.sessionId;
    guard.leave(() => showSet(set, isInSession, options.isAnalysisRequested));
  }, SAVE_FAILURE_MESSAGE);
}
