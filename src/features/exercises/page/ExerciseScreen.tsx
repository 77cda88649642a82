import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { describeExercise } from '@/components/exercises/describeExercise';
import { usePickRequest } from '@/components/exercises/useExercisePicker';
import { useAppQuery } from '@/components/hooks/useAppQuery';
import type { LocalDate } from '@/domain/localDate';
import { Button } from '@/ui/controls/Button';
import { SegmentedControl } from '@/ui/controls/SegmentedControl';
import { NotFoundScreen } from '@/ui/feedback/NotFoundScreen';
import { QueryFallback } from '@/ui/feedback/QueryFallback';
import { NavigationBar } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';
import { CARD_GAP } from '@/ui/theme/tokens';
import type { ExerciseDetails } from '@/useCases/exercises/exercises';
import {
  getExerciseHistory,
  getExerciseRecords,
  INITIAL_SESSION_COUNT,
} from '@/useCases/progress/exerciseHistory';
import { useExerciseDetails } from '../useExerciseDetails';
import { ExerciseActions } from './ExerciseActions';
import { ExerciseHero } from './ExerciseHero';
import { ExerciseMenu } from './ExerciseMenu';
import { HistoryTab } from './HistoryTab';
import { LastTime } from './LastTime';
import { RecordsTab } from './RecordsTab';
import { TechniqueTab } from './TechniqueTab';

const SESSIONS_PER_PAGE = 10;
const TABS = [
  { value: 'technique', label: 'Technique' },
  { value: 'history', label: 'History' },
  { value: 'records', label: 'Records' },
] as const;

type Tab = (typeof TABS)[number]['value'];

function openHistoryDate(date: LocalDate): void {
  router.dismissTo({ pathname: '/history', params: { date } });
}

function ExercisePage({ details }: { details: ExerciseDetails }): ReactNode {
  const { exercise } = details;
  const { id: exerciseId, profileId } = exercise;
  // A page that the picker opened only answers it, since leaving would abandon the picker's caller.
  const request = usePickRequest();
  const [chosenTab, setChosenTab] = useState<Tab>('technique');
  const [faultIndex, setFaultIndex] = useState<number | null>(null);
  const [sessionCount, setSessionCount] = useState(INITIAL_SESSION_COUNT);
  const query = useAppQuery(
    ['exercisePage', exerciseId, sessionCount],
    async (services) => ({
      history: await getExerciseHistory(services, { exerciseId, sessionCount }),
      records: await getExerciseRecords(services, { exerciseId }),
    }),
    { isPreviousDataKept: true },
  );

  const titles = { title: exercise.name, subtitle: describeExercise(exercise) };
  // The menu waits for the page, because a sheet that it had opened would close with this fallback.
  if (!query.data) return <QueryFallback query={query} header={<NavigationBar {...titles} />} />;

  const { history, records } = query.data;
  const [latestWorkout] = history.sessions;
  const tabs = TABS.filter(({ value }) => value !== 'technique' || profileId !== null);
  const tab = profileId === null && chosenTab === 'technique' ? 'history' : chosenTab;
  const onOpenDate = request ? undefined : openHistoryDate;
  const selectExercise = (): void => {
    router.back();
    if (request && 'onPick' in request) request.onPick(exercise);
  };
  const footer = request ? (
    <Button label="Select" icon={Plus} onPress={selectExercise} />
  ) : (
    <ExerciseActions exercise={exercise} />
  );

  return (
    <Screen
      header={
        <NavigationBar {...titles} trailing={!request && <ExerciseMenu details={details} />} />
      }
      footer={footer}
    >
      <ExerciseHero
        exercise={exercise}
        faultIndex={tab === 'technique' ? faultIndex : null}
        summary={latestWorkout && <LastTime exercise={exercise} workout={latestWorkout} />}
      />
      <SegmentedControl
        label="Section"
        options={tabs}
        value={tab}
        onChange={setChosenTab}
        style={styles.tabs}
      />
      {tab === 'technique' && profileId !== null && (
        <TechniqueTab
          exerciseId={exerciseId}
          profileId={profileId}
          faultIndex={faultIndex}
          onFaultChange={setFaultIndex}
        />
      )}
      {tab === 'history' && (
        <HistoryTab
          history={history}
          loggingMode={exercise.loggingMode}
          onShowMore={() => setSessionCount(sessionCount + SESSIONS_PER_PAGE)}
          onOpenDate={onOpenDate}
        />
      )}
      {tab === 'records' && (
        <RecordsTab
          exercise={exercise}
          records={records}
          hasSets={details.setCount > 0}
          onOpenDate={onOpenDate}
        />
      )}
    </Screen>
  );
}

export function ExerciseScreen(): ReactNode {
  const query = useExerciseDetails();
  if (query.data === undefined) return <QueryFallback query={query} header={<NavigationBar />} />;
  if (query.data === null) return <NotFoundScreen />;
  return <ExercisePage key={query.data.exercise.id} details={query.data} />;
}

const styles = StyleSheet.create({ tabs: { marginBottom: CARD_GAP } });
