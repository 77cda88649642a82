import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';

import { useAction } from '@/components/hooks/useAction';
import { useAppQuery } from '@/components/hooks/useAppQuery';
import { Button } from '@/ui/controls/Button';
import { MessageView } from '@/ui/feedback/MessageView';
import { QueryFallback } from '@/ui/feedback/QueryFallback';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { NavigationBar } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';
import { getActiveSession, type ActiveSession } from '@/useCases/log/getActiveSession';
import { finishSession } from '@/useCases/log/sessions';
import { FinishedSession, type FinishedSessionProps } from './FinishedSession';
import { OpenSession } from './OpenSession';

export function SessionScreen(): ReactNode {
  const haptics = useHaptics();
  const query = useAppQuery(['activeSession'], getActiveSession);
  // Stored when Finish is pressed, because query.data becomes null once the write commits.
  const [finishingSession, setFinishingSession] = useState<ActiveSession | null>(null);
  const [summary, setSummary] = useState<FinishedSessionProps | null>(null);

  const finishAction = useAction(async (services, finished: ActiveSession) => {
    setFinishingSession(finished);
    try {
      await finishSession(services);
    } catch (error) {
      setFinishingSession(null);
      throw error;
    }
    if (finished.setCount === 0) return router.dismissTo('/');
    haptics.playSuccess();
    setSummary({ finished, durationMs: services.clock.getNowMs() - finished.session.startedAtMs });
  }, 'The session could not be finished. Your sets are saved, so try again.');

  if (summary) return <FinishedSession {...summary} />;
  const active = finishingSession ?? query.data;
  if (active) return <OpenSession active={active} onFinish={() => finishAction.run(active)} />;

  const header = <NavigationBar leading="minimize" title="Session" />;
  // The cache can still hold the null from before this session began.
  if (active === undefined || query.isFetching)
    return <QueryFallback query={query} header={header} />;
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
