import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAction } from '@/components/hooks/useAction';
import { useTrainingSummary } from '@/components/hooks/useTrainingSummary';
import { InterruptedRecordingCard } from '@/components/InterruptedRecordingCard';
import { WeekGauge } from '@/components/WeekGauge';
import { Button } from '@/ui/controls/Button';
import { QueryFallback } from '@/ui/feedback/QueryFallback';
import { LargeHeader } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';
import { Column } from '@/ui/layout/Stack';
import { CARD_GAP, SPACING } from '@/ui/theme/tokens';
import { startSession } from '@/useCases/log/sessions';
import { ActiveSessionCard } from './ActiveSessionCard';
import { AllowanceChip } from './AllowanceChip';
import { EmptyTrainingCard } from './EmptyTrainingCard';
import { FocusCard } from './FocusCard';
import { GearSection } from './GearSection';
import { RecentSessions } from './RecentSessions';
import { Shortcuts } from './Shortcuts';
import { WeekdayStrip } from './WeekdayStrip';

export function TrainingScreen(): ReactNode {
  const query = useTrainingSummary();
  const openSessionAction = useAction(async (services) => {
    const session = await startSession(services);
    router.push('/session');
    if (session.lastSetAtMs === null) router.push('/exercises');
  }, 'The session could not be started. Try again.');

  if (!query.data) {
    return <QueryFallback isTab query={query} header={<LargeHeader title="Training" />} />;
  }
  const { today, week, trainedDates, streakWeekCount, allowance } = query.data;
  const { focus, activeSession, recentSessions, hasSets } = query.data;
  const isEmpty = !hasSets && !activeSession;
  return (
    <Screen
      isTab
      header={<LargeHeader title="Training" trailing={<AllowanceChip allowance={allowance} />} />}
      footer={
        <Button
          label={activeSession ? 'Resume session' : 'Start session'}
          icon={Play}
          onPress={openSessionAction.run}
        />
      }
      contentStyle={styles.content}
    >
      <WeekGauge week={week} streakWeekCount={streakWeekCount} />
      <WeekdayStrip weekStart={week.weekStart} today={today} trainedDates={trainedDates} />
      <Column gap={CARD_GAP} style={styles.cards}>
        <InterruptedRecordingCard />
        {activeSession && <ActiveSessionCard summary={activeSession} />}
        {isEmpty && <EmptyTrainingCard />}
        {focus && <FocusCard focus={focus} today={today} />}
        <Shortcuts hasLogButton={!isEmpty} />
      </Column>
      <RecentSessions sessions={recentSessions} today={today} />
      <GearSection />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.sm },
  cards: { marginTop: SPACING.xl },
});
