import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useSettings } from '@/components/hooks/useSettings';
import { openSet } from '@/components/openSet';
import { SetLoad } from '@/components/SetLoad';
import { getSetBadge, SetStatusBadge } from '@/components/SetStatusBadge';
import { isWarmUp, type SetType } from '@/domain/log/setValues';
import type { NumberedSet, WorkoutSet } from '@/domain/log/workoutSet';
import type { WorkoutRow } from '@/domain/log/workoutView';
import type { Exercise } from '@/exercises/library/exercise';
import { Text } from '@/ui/content/Text';
import { Button } from '@/ui/controls/Button';
import { Chevron } from '@/ui/controls/ListRow';
import { Pressable } from '@/ui/controls/Pressable';
import { getDeleteActionProps, SwipeToDelete } from '@/ui/controls/SwipeToDelete';
import { StatusBadge } from '@/ui/feedback/StatusBadge';
import { getRecordLabel } from '@/ui/format/formatRecord';
import { formatSetValues } from '@/ui/format/formatSet';
import { Column, Row } from '@/ui/layout/Stack';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { MIN_TOUCH_SIZE, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

const TYPE_DETAILS: Partial<Record<SetType, string>> = { drop: 'Drop set', failure: 'To failure' };

export function needsAnalysis({ status }: WorkoutSet): boolean {
  return status === 'pending' || status === 'failed';
}

interface HistorySetRowProps {
  exercise: Exercise;
  row: WorkoutRow;
  set: WorkoutSet;
  onDelete(numberedSet: NumberedSet): void;
}

export function HistorySetRow({ exercise, row, set, onDelete }: HistorySetRowProps): ReactNode {
  const { unit } = useSettings();
  const { isLargeText } = useTheme();
  const isStacked = useBreakpoints().isNarrow || isLargeText;
  const { name, loggingMode } = exercise;
  const { setNumber } = row;
  const [record] = row.records;
  const recordLabel = record && getRecordLabel(record.kind, set, loggingMode);
  const hasButton = needsAnalysis(set);
  const statusLabel = getSetBadge(set).label;
  const details = [TYPE_DETAILS[set.type], set.rpe !== null && `RPE ${set.rpe}`, set.note];
  const caption = [hasButton && statusLabel, ...details].filter(Boolean).join(' · ');
  const labelParts = [
    `${name}, ${isWarmUp(set) ? 'warm-up' : 'set'} ${setNumber}`,
    formatSetValues(set, loggingMode, unit),
    statusLabel,
    recordLabel && `Record: ${recordLabel}`,
    ...details,
  ];
  const badges = (
    <Column align={isStacked || hasButton ? 'flex-start' : 'flex-end'}>
      {recordLabel && <StatusBadge status="record" label={recordLabel} />}
      {set.status === 'analysed' && <SetStatusBadge set={set} />}
    </Column>
  );
  const requestDeletion = (): void => onDelete({ set, setNumber });
  return (
    <SwipeToDelete onDelete={requestDeletion}>
      <Row canWrap={isLargeText} style={styles.row}>
        <Pressable
          aria-label={labelParts.filter(Boolean).join(', ')}
          onPress={() => openSet(set)}
          style={[styles.summary, isLargeText && styles.fullWidth]}
          {...getDeleteActionProps(requestDeletion)}
        >
          <Text
            preset="label"
            color="textSecondary"
            align="center"
            maxFontScale={1.5}
            style={styles.number}
          >
            {isWarmUp(set) ? 'W' : setNumber}
          </Text>
          <Column isFlexible>
            <SetLoad values={set} loggingMode={loggingMode} />
            {caption !== '' && <Text preset="caption">{caption}</Text>}
            {(isStacked || hasButton) && badges}
          </Column>
          {!hasButton && (
            <Row gap={2}>
              {!isStacked && badges}
              <Chevron />
            </Row>
          )}
        </Pressable>
        {hasButton && (
          <Button
            isSmall
            label={set.status === 'pending' ? 'Analyse' : 'Retry'}
            variant={set.status === 'pending' ? 'primary' : 'tonal'}
            onPress={() =>
              router.push(`/report/${set.id}${set.status === 'pending' ? '?analyze=1' : ''}`)
            }
            style={[styles.button, isLargeText && styles.fullWidth]}
          />
        )}
      </Row>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACING.sm },
  summary: {
    minHeight: MIN_TOUCH_SIZE,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  number: { width: MIN_TOUCH_SIZE, flexShrink: 0 },
  button: { marginVertical: SPACING.xs },
  fullWidth: { flexBasis: '100%' },
});
