import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';

import { useAction } from '@/components/hooks/useAction';
import { useActiveWorkout } from '@/components/hooks/useActiveWorkout';
import type { WorkoutView } from '@/domain/log/workoutView';
import { Button } from '@/ui/controls/Button';
import { MessageView } from '@/ui/feedback/MessageView';
import { QueryFallback } from '@/ui/feedback/QueryFallback';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { NavigationBar } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';
import { finishSession } from '@/useCases/log/sessions';
import { FinishedSession } from './finish/FinishedSession';
import { OpenSession } from './OpenSession';

export function SessionScreen(): ReactNode {
  const haptics = useHaptics();
  const query = useActiveWorkout();
  // Stored when Finish is pressed, because query.data becomes null once the write commits.
  const [finishingWorkout, setFinishingWorkout] = useState<WorkoutView | null>(null);
  const [finishedSessionId, setFinishedSessionId] = useState<string | null>(null);

  const finishAction = useAction(async (services, workout: WorkoutView) => {
    setFinishingWorkout(workout);
    const sessionId = await finishSession(services).catch((error) => {
      setFinishingWorkout(null);
      throw error;
    });
    if (sessionId === null) return router.dismissTo('/');
    haptics.playSuccess();
    setFinishedSessionId(sessionId);
    setFinishingWorkout(null);
  }, 'The session could not be finished. Your sets are saved, so try again.');

  if (finishedSessionId !== null) {
    return (
      <FinishedSession
        sessionId={finishedSessionId}
        onReopened={() => setFinishedSessionId(null)}
      />
    );
  }
  // After a failed read the last data would show a saved set as not logged.
  const workout = finishingWorkout ?? (query.isError ? undefined : query.data);
  if (workout) return <OpenSession workout={workout} onFinish={() => finishAction.run(workout)} />;

  const header = <NavigationBar leading="minimize" title="Session" />;
  // The cache can still hold the null from before this session began.
  if (workout === undefined || query.isFetching) {
    return <QueryFallback query={query} header={header} />;
  }
  return (
    <Screen
      header={header}
      footer={<Button label="Go to Training" onPress={() => router.dismissTo('/')} />}
    >
      <MessageView
        icon={CircleCheck}
        iconColor="accent"
        title="No session is open"
        message="A session ends on its own after 3 hours without a set. Every set you saved is in History."
      />
    </Screen>
  );
}
