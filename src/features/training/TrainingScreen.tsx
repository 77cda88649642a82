import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAction } from '@/components/hooks/useAction';
import { useAppQuery } from '@/components/hooks/useAppQuery';
import { useTrainingSummary } from '@/components/hooks/useTrainingSummary';
import { InterruptedRecordingCard } from '@/components/InterruptedRecordingCard';
import { BackupReminderCard } from '@/components/transfer/BackupReminderCard';
import { WeekGauge } from '@/components/WeekGauge';
import { Button } from '@/ui/controls/Button';
import { QueryFallback } from '@/ui/feedback/QueryFallback';
import { LargeHeader } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';
import { Column } from '@/ui/layout/Stack';
import { CARD_GAP, SPACING } from '@/ui/theme/tokens';
import { startSession, type WorkoutSource } from '@/useCases/log/sessions';
import { getUpNext, type UpNext, type WorkoutOption } from '@/useCases/routines/getUpNext';
import { ActiveSessionCard } from './ActiveSessionCard';
import { AllowanceChip } from './AllowanceChip';
import { ChangeWorkoutSheet } from './ChangeWorkoutSheet';
import { EmptyTrainingCard } from './EmptyTrainingCard';
import { FocusCard } from './FocusCard';
import { GearCard } from './GearCard';
import { Shortcuts } from './Shortcuts';
import { UpNextCard } from './UpNextCard';
import { WeekdayStrip } from './WeekdayStrip';
import { getOptionId } from './workoutOptions';

/** A longer name would wrap the main button. */
const MAX_BUTTON_NAME_LENGTH = 20;
const NO_OPTIONS: UpNext = { upNext: null, routines: [], pastWorkouts: [] };

function getStartLabel(option: WorkoutOption | null): string {
  const hasShortName = option !== null && option.name.length <= MAX_BUTTON_NAME_LENGTH;
  return `Start ${hasShortName ? option.name : 'session'}`;
}

export function TrainingScreen(): ReactNode {
  const summaryQuery = useTrainingSummary();
  // The tab stays mounted under the session, where reading past workouts would slow every set.
  const optionsQuery = useAppQuery(['upNext'], getUpNext, {
    isEnabled: !summaryQuery.data?.activeSession,
  });
  const [chosenId, setChosenId] = useState<string | null>(null);
  const [isChanging, setIsChanging] = useState(false);
  const startAction = useAction(async (services, source?: WorkoutSource) => {
    setIsChanging(false);
    const session = await startSession(services, source);
    setChosenId(null);
    router.push('/session');
    if (session.exercises.length === 0 && session.lastSetAtMs === null) router.push('/exercises');
  }, 'The session could not be started. Try again.');

  const { data: summary } = summaryQuery;
  const options = summary?.activeSession ? NO_OPTIONS : optionsQuery.data;
  if (!summary || !options) {
    const query = summary ? optionsQuery : summaryQuery;
    return <QueryFallback isTab query={query} header={<LargeHeader title="Training" />} />;
  }
  const { today, week, trainedDates, streakWeekCount, allowance, focus, activeSession } = summary;
  const chosen = [...options.routines, ...options.pastWorkouts].find(
    (candidate) => getOptionId(candidate) === chosenId,
  );
  const option = chosen ?? options.upNext;
  const isEmpty = !option && !activeSession;
  return (
    <Screen
      isTab
      header={<LargeHeader title="Training" trailing={<AllowanceChip allowance={allowance} />} />}
      footer={
        <Button
          label={activeSession ? 'Resume session' : getStartLabel(option)}
          icon={Play}
          onPress={() => startAction.run(option?.source)}
        />
      }
      contentStyle={styles.content}
    >
      <WeekGauge week={week} streakWeekCount={streakWeekCount} />
      <WeekdayStrip weekStart={week.weekStart} today={today} trainedDates={trainedDates} />
      <Column gap={CARD_GAP} style={styles.cards}>
        <InterruptedRecordingCard />
        {activeSession && <ActiveSessionCard summary={activeSession} />}
        {option && (
          <UpNextCard option={option} today={today} onChange={() => setIsChanging(true)} />
        )}
        {isEmpty && <EmptyTrainingCard />}
        {focus && <FocusCard focus={focus} today={today} />}
        {!activeSession && <BackupReminderCard />}
        <Shortcuts hasLogButton={!isEmpty} />
        <GearCard />
      </Column>
      {isChanging && option && (
        <ChangeWorkoutSheet
          options={options}
          selectedId={getOptionId(option)}
          today={today}
          onSelect={(selected) => {
            setChosenId(getOptionId(selected));
            setIsChanging(false);
          }}
          onStartEmpty={() => startAction.run()}
          onClose={() => setIsChanging(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.sm },
  cards: { marginTop: SPACING.xl },
});
