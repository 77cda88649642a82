import { useQueryClient } from '@tanstack/react-query';

import { useAction } from '@/components/hooks/useAction';
import { ACTIVE_WORKOUT_KEY } from '@/components/hooks/useActiveWorkout';
import type { Services } from '@/services/services';

export const SAVE_FAILURE_MESSAGE = 'The set could not be saved. Nothing is lost, so try again.';

interface WorkoutAction<Arguments extends unknown[]> {
  /** Resolves to whether the command ran and succeeded. */
  run(...parameters: Arguments): Promise<boolean>;
}

/** Is useAction for a write whose caller must wait until the table shows its result. */
export function useWorkoutAction<Arguments extends unknown[]>(
  command: (services: Services, ...parameters: Arguments) => Promise<unknown>,
  failureMessage: string,
): WorkoutAction<Arguments> {
  const queryClient = useQueryClient();
  const action = useAction(async (services, parameters: Arguments, onSuccess: () => void) => {
    await command(services, ...parameters);
    await queryClient.refetchQueries({ queryKey: ACTIVE_WORKOUT_KEY }, { cancelRefetch: false });
    onSuccess();
  }, failureMessage);
  return {
    async run(...parameters) {
      let isSuccess = false;
      await action.run(parameters, () => (isSuccess = true));
      return isSuccess;
    },
  };
}
