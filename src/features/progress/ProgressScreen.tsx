import { router, useIsFocused } from 'expo-router';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactNode } from 'react';

import { useAppQuery } from '@/components/hooks/useAppQuery';
import type { ProfileId } from '@/exercises/identifiers';
import type { Services } from '@/services/services';
import { Button } from '@/ui/controls/Button';
import { QueryFallback } from '@/ui/feedback/QueryFallback';
import { CardPair } from '@/ui/layout/CardPair';
import { LargeHeader } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';
import {
  getProgressOverview,
  getProgressSeries,
  type ProgressOverview,
  type ProgressSeries,
} from '@/useCases/progress/progress';
import { EmptyChartCard } from './EmptyChartCard';
import { ExerciseCharts } from './ExerciseCharts';
import { ExerciseSelector } from './ExerciseSelector';
import { FemurRatioCard } from './FemurRatioCard';
import { ResolvedIssuesCard } from './ResolvedIssuesCard';

const DEFAULT_MONTH_COUNT = 3;

interface ProgressData {
  overview: ProgressOverview;
  /** Null until a set is logged. */
  chart: { exerciseId: ProfileId; progress: ProgressSeries } | null;
}

/** Falls back to the exercise analysed last, or else logged last, when selectedId has no set. */
async function loadProgress(
  services: Services,
  selectedId: ProfileId | null,
  monthCount: number | null,
): Promise<ProgressData> {
  const overview = await getProgressOverview(services);
  const { exerciseIds, analyzedExerciseIds } = overview;
  const exerciseId =
    exerciseIds.find((id) => id === selectedId) ?? analyzedExerciseIds[0] ?? exerciseIds[0];
  if (!exerciseId) return { overview, chart: null };
  const progress = await getProgressSeries(services, { exerciseId, monthCount });
  return { overview, chart: { exerciseId, progress } };
}

export function ProgressScreen(): ReactNode {
  const [selectedId, setSelectedId] = useState<ProfileId | null>(null);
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
  const { overview, chart } = query.data;
  const selector = chart && (
    <ExerciseSelector overview={overview} value={chart.exerciseId} onChange={setSelectedId} />
  );
  return (
    <Screen
      isTab
      header={<LargeHeader title="Progress" trailing={selector} />}
      footer={
        !chart && (
          <Button label="Film a set" icon={Video} onPress={() => router.push('/exercises')} />
        )
      }
    >
      {chart ? (
        <ExerciseCharts
          key={chart.exerciseId}
          {...chart}
          monthCount={monthCount}
          onChangePeriod={setMonthCount}
        />
      ) : (
        <EmptyChartCard />
      )}
      <CardPair>
        <ResolvedIssuesCard overview={overview} />
        <FemurRatioCard ratio={overview.femurRatio} />
      </CardPair>
    </Screen>
  );
}
