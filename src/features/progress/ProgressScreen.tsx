import { router, useIsFocused } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';

import { DEFAULT_MONTH_COUNT } from '@/components/charts/OptionButton';
import { useAppQuery } from '@/components/hooks/useAppQuery';
import { StrengthCard } from '@/components/StrengthCard';
import type { ExerciseRecords } from '@/domain/progress/records';
import type { Metric } from '@/exercises/identifiers';
import type { Exercise, ExerciseId } from '@/exercises/library/exercise';
import type { Services } from '@/services/services';
import { Button } from '@/ui/controls/Button';
import { ChipSelector } from '@/ui/controls/Chip';
import { QueryFallback } from '@/ui/feedback/QueryFallback';
import { CardPair } from '@/ui/layout/CardPair';
import { LargeHeader } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';
import { CARD_GAP, SPACING } from '@/ui/theme/tokens';
import { getExerciseRecords } from '@/useCases/progress/exerciseHistory';
import {
  getFormSeries,
  getProgressOverview,
  type FormSeries,
  type ProgressOverview,
} from '@/useCases/progress/progress';
import { CheckChart } from './CheckChart';
import { EmptyChartCard } from './EmptyChartCard';
import { ExerciseSelector } from './ExerciseSelector';
import { FemurRatioCard } from './FemurRatioCard';
import { getSeriesName, sortFormSeries } from './formSeries';
import { FormSummary } from './FormSummary';
import { RecordTiles } from './RecordTiles';
import { ResolvedIssuesCard } from './ResolvedIssuesCard';

interface ProgressData {
  overview: ProgressOverview;
  /** Null until a set is logged. */
  subject: { exercise: Exercise; records: ExerciseRecords; allSeries: FormSeries[] } | null;
}

async function loadProgress(
  services: Services,
  selectedId: ExerciseId | null,
  monthCount: number | null,
): Promise<ProgressData> {
  const overview = await getProgressOverview(services);
  const exercise =
    overview.exercises.find(({ id }) => id === selectedId) ?? overview.defaultExercise;
  if (!exercise) return { overview, subject: null };
  const records = await getExerciseRecords(services, { exerciseId: exercise.id });
  const allSeries = await getFormSeries(services, { exerciseId: exercise.id, monthCount });
  return { overview, subject: { exercise, records, allSeries: sortFormSeries(allSeries) } };
}

export function ProgressScreen(): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const [selectedId, setSelectedId] = useState<ExerciseId | null>(null);
  const [metric, setMetric] = useState<Metric | null>(null);
  const [monthCount, setMonthCount] = useState<number | null>(DEFAULT_MONTH_COUNT);
  const query = useAppQuery(
    ['progress', selectedId, monthCount],
    (services) => loadProgress(services, selectedId, monthCount),
    // A tab stays mounted, and reading years of sets after every save would slow the session.
    { isPreviousDataKept: true, isEnabled: useIsFocused() },
  );
  if (!query.data) {
    return <QueryFallback isTab query={query} header={<LargeHeader title="Progress" />} />;
  }

  const { overview, subject } = query.data;
  const footnotes = (
    <CardPair>
      <ResolvedIssuesCard overview={overview} />
      <FemurRatioCard ratio={overview.femurRatio} />
    </CardPair>
  );
  if (!subject) {
    const logSet = (): void => router.push('/exercises?purpose=log');
    return (
      <Screen
        isTab
        header={<LargeHeader title="Progress" />}
        footer={<Button label="Log a set" icon={Plus} onPress={logSet} />}
      >
        <EmptyChartCard />
        {footnotes}
      </Screen>
    );
  }

  function selectExercise(exerciseId: ExerciseId): void {
    setSelectedId(exerciseId);
    setMetric(null);
  }

  function showCheck(nextMetric: Metric): void {
    setMetric(nextMetric);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  const { exercise, records, allSeries } = subject;
  const series = allSeries.find((candidate) => candidate.metric === metric);
  const period = { monthCount, onChangePeriod: setMonthCount };
  const selector = (
    <ExerciseSelector exercises={overview.exercises} value={exercise} onChange={selectExercise} />
  );
  return (
    <Screen
      isTab
      scrollRef={scrollRef}
      header={<LargeHeader title="Progress" trailing={selector} />}
    >
      {allSeries.length > 0 && (
        <ChipSelector<Metric | null>
          label="Chart"
          options={[
            { value: null, label: 'Strength' },
            ...allSeries.map((option) => ({ value: option.metric, label: getSeriesName(option) })),
          ]}
          value={series?.metric ?? null}
          onChange={setMetric}
          style={styles.chips}
        />
      )}
      {series ? (
        <CheckChart key={exercise.id} exercise={exercise} series={series} period={period} />
      ) : (
        <>
          <StrengthCard key={exercise.id} exercise={exercise} period={period} style={styles.card} />
          <RecordTiles records={records} loggingMode={exercise.loggingMode} />
          <FormSummary exercise={exercise} allSeries={allSeries} onSelect={showCheck} />
        </>
      )}
      {footnotes}
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { marginBottom: SPACING.md },
  card: { marginBottom: CARD_GAP },
});
