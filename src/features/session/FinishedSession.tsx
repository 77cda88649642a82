import { router } from 'expo-router';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useSettings } from '@/components/hooks/useSettings';
import { useTrainingSummary } from '@/components/hooks/useTrainingSummary';
import { SetLoad } from '@/components/SetLoad';
import { WeekGauge } from '@/components/WeekGauge';
import type { WeekProgress } from '@/domain/streak';
import { getProfileExercise } from '@/exercises/library/builtInExercises';
import { computeSum } from '@/math/statistics';
import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { Button } from '@/ui/controls/Button';
import { ExerciseThumbnail } from '@/ui/figure/ExerciseThumbnail';
import { formatCount, selectPlural } from '@/ui/format/formatCount';
import { formatSessionTitle, toMinuteCount } from '@/ui/format/formatSession';
import { Card, ListCard } from '@/ui/layout/Card';
import { Screen } from '@/ui/layout/Screen';
import { SectionHeader } from '@/ui/layout/SectionHeader';
import { Column, Row } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';
import type { ActiveSession, SessionExercise } from '@/useCases/log/getActiveSession';
import { computeVolume, findTopSet, isImprovement } from './sessionTotals';

function describeWeek({ sessionCount, weeklyTarget, isTargetMet }: WeekProgress): string {
  if (isTargetMet) return 'You have met this week’s target.';
  return `${formatCount(weeklyTarget - sessionCount, 'more session')} to meet this week’s target.`;
}

function Total({ value, caption }: { value: number; caption: string }): ReactNode {
  return (
    <Column accessible align="center">
      <Text preset="numeralM">{value.toLocaleString('en-GB')}</Text>
      <Text preset="caption">{caption}</Text>
    </Column>
  );
}

function TopSetRow({ entry }: { entry: SessionExercise }): ReactNode {
  const topSet = findTopSet(entry.sets);
  if (!topSet) return null;
  const { name } = getProfileExercise(entry.exerciseId);
  return (
    <Row accessible gap={SPACING.md} style={styles.topSet}>
      <ExerciseThumbnail exerciseId={entry.exerciseId} size={48} />
      <Column isFlexible>
        <Row canWrap justify="space-between" style={styles.load}>
          <SetLoad values={topSet} />
          {isImprovement(topSet, entry.previousSets) && (
            <Row gap={5}>
              <Icon icon={TrendingUp} size={14} strokeWidth={2.5} color="accent" />
              <Text preset="captionStrong" color="accent" maxFontScale={1.5}>
                Up on last time
              </Text>
            </Row>
          )}
        </Row>
        <Text preset="caption">{`${name} · ${formatCount(entry.sets.length, 'set')}`}</Text>
      </Column>
    </Row>
  );
}

export interface FinishedSessionProps {
  finished: ActiveSession;
  durationMs: number;
}

export function FinishedSession({ finished, durationMs }: FinishedSessionProps): ReactNode {
  const { unit } = useSettings();
  const summary = useTrainingSummary().data;
  const { exercises, setCount } = finished;
  const sets = exercises.flatMap((entry) => entry.sets);
  const volume = computeVolume(sets, unit);
  const repCount = computeSum(sets.map((set) => set.repCount ?? 0));
  const minuteCount = Math.max(1, toMinuteCount(durationMs));
  return (
    <Screen
      footer={<Button label="Done" onPress={() => router.dismissTo('/')} />}
      contentStyle={styles.content}
    >
      <Text preset="overline" color="accent">
        {formatSessionTitle(exercises.map(({ exerciseId }) => exerciseId))}
      </Text>
      <Text preset="title1" role="heading" style={styles.title}>
        Session complete
      </Text>
      {summary && (
        <Column gap={SPACING.xxl}>
          <Text color="textSecondary">{describeWeek(summary.week)}</Text>
          <WeekGauge week={summary.week} streakWeekCount={summary.streakWeekCount} />
        </Column>
      )}
      <Card style={styles.totals}>
        <Total value={minuteCount} caption={selectPlural(minuteCount, 'minute')} />
        <Total value={setCount} caption={selectPlural(setCount, 'set')} />
        <Total value={repCount} caption={selectPlural(repCount, 'rep')} />
        {volume > 0 && <Total value={volume} caption={`${unit} lifted`} />}
      </Card>
      <SectionHeader title="Top sets" />
      <ListCard>
        {exercises.map((entry) => (
          <TopSetRow key={entry.exerciseId} entry={entry} />
        ))}
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xxl },
  title: { marginTop: 6, marginBottom: SPACING.xs },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    gap: SPACING.md,
    marginTop: 28,
  },
  topSet: { paddingVertical: 11 },
  load: { columnGap: SPACING.sm },
});
