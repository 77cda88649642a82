import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ExerciseThumbnail } from '@/components/exercises/ExerciseThumbnail';
import { useSettings } from '@/components/hooks/useSettings';
import { SetLoad } from '@/components/SetLoad';
import { omitWarmUps } from '@/domain/log/setValues';
import type { WorkoutExercise } from '@/domain/log/workoutView';
import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { ListRow } from '@/ui/controls/ListRow';
import { formatCount } from '@/ui/format/formatCount';
import { formatRecordGain, getRecordLabel } from '@/ui/format/formatRecord';
import { formatSetList } from '@/ui/format/formatSet';
import { ListCard } from '@/ui/layout/Card';
import { SectionHeader } from '@/ui/layout/SectionHeader';
import { Column, Row } from '@/ui/layout/Stack';
import { RADII, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import type { WorkoutRecord } from '@/useCases/log/getWorkoutSummary';

function RecordRow({ exercise, set, mark }: WorkoutRecord): ReactNode {
  const { colors, isLargeText } = useTheme();
  const { unit } = useSettings();
  const gain = (
    <Column align={isLargeText ? 'flex-start' : 'flex-end'} gap={2}>
      <Row gap={5} style={[styles.gain, { backgroundColor: colors.accentSurface }]}>
        <Icon icon={Trophy} size={14} strokeWidth={2.25} color="accent" />
        <Text preset="captionStrong" color="accent" maxFontScale={1.5}>
          {formatRecordGain(set, mark, unit)}
        </Text>
      </Row>
      <Text preset="footnote" color="textSecondary">
        {getRecordLabel(mark.kind, set, exercise.loggingMode)}
      </Text>
    </Column>
  );
  return (
    <Row accessible gap={SPACING.md} style={styles.record}>
      <ExerciseThumbnail exercise={exercise} size={44} />
      <Column isFlexible align="flex-start" gap={isLargeText ? SPACING.xs : 0}>
        <SetLoad values={set} loggingMode={exercise.loggingMode} />
        <Text preset="caption">{exercise.name}</Text>
        {isLargeText && gain}
      </Column>
      {!isLargeText && gain}
    </Row>
  );
}

export function RecordList({ records }: { records: WorkoutRecord[] }): ReactNode {
  if (records.length === 0) return null;
  return (
    <>
      <SectionHeader title={formatCount(records.length, 'new record')} />
      <ListCard>
        {records.map((record) => (
          <RecordRow key={record.exercise.id} {...record} />
        ))}
      </ListCard>
    </>
  );
}

export function ExerciseList({ exercises }: { exercises: WorkoutExercise[] }): ReactNode {
  const { unit } = useSettings();
  return (
    <>
      <SectionHeader title="Exercises" />
      <ListCard>
        {exercises.map(({ exercise, rows }) => (
          <ListRow
            key={exercise.id}
            leading={<ExerciseThumbnail exercise={exercise} size={44} />}
            title={exercise.name}
            subtitle={
              formatSetList(omitWarmUps(rows), exercise.loggingMode, unit) || 'Warm-up only'
            }
          />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  record: { paddingVertical: 11 },
  gain: { paddingHorizontal: 10, paddingVertical: 4, borderRadius: RADII.round },
});
