import { memo, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/components/hooks/useSettings';
import { getSetBadge } from '@/components/SetStatusBadge';
import {
  formatValueText,
  VALUE_NAMES_BY_MODE,
  type EntryContext,
  type ValueName,
} from '@/domain/log/setEntry';
import { isLoggable, isWarmUp, type SetValues } from '@/domain/log/setValues';
import type { WorkoutRow } from '@/domain/log/workoutView';
import type { Exercise } from '@/exercises/library/exercise';
import { Text } from '@/ui/content/Text';
import { Pressable } from '@/ui/controls/Pressable';
import { getDeleteActionProps, SwipeToDelete } from '@/ui/controls/SwipeToDelete';
import { getRecordLabel } from '@/ui/format/formatRecord';
import { formatSetName, formatSetValues } from '@/ui/format/formatSet';
import { Row } from '@/ui/layout/Stack';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import type { PadState } from '../pad/padState';
import { getPlaceholder, getValueLabel, SET_TYPE_LABELS } from '../valueLabels';
import { RecordBadge, ReportLink, SetNumber, TickMark } from './SetMarks';
import { MAX_CELL_SCALE, useColumns } from './useColumns';
import { ValueCell } from './ValueCell';

/** With more characters of reps and RPE than this, a badge no longer fits beside them. */
const MAX_INLINE_DIGIT_COUNT = 4;

export type RowEvent = { setId: string } & (
  { kind: 'edit'; valueName: ValueName } | { kind: 'toggle' | 'delete' }
);

/** Returns "100 × 5", "12" or "1:30". The table's header has the units. */
function formatLastTime(values: SetValues, context: EntryContext): string {
  const { loggingMode } = context.exercise;
  return VALUE_NAMES_BY_MODE[loggingMode]
    .map((name) => formatValueText(name, values, context))
    .filter((text) => text !== '')
    .join(loggingMode === 'distance' ? ' · ' : ' ×\u00A0');
}

/** Returns "Set 2, 80 kg × 5, RPE 8, last time 77.5 kg × 5, Record, Logged". */
function describeRow(row: WorkoutRow, { exercise, unit }: EntryContext): string {
  const { loggingMode } = exercise;
  return [
    formatSetName(row),
    (row.type === 'drop' || row.type === 'failure') && SET_TYPE_LABELS[row.type],
    (row.set || isLoggable(row, loggingMode)) && formatSetValues(row, loggingMode, unit),
    row.rpe !== null && `RPE ${row.rpe}`,
    row.lastTime && `last time ${formatSetValues(row.lastTime, loggingMode, unit)}`,
    row.records.length > 0 && 'Record',
    row.set ? getSetBadge(row.set).label : 'Planned',
  ]
    .filter(Boolean)
    .join(', ');
}

interface SetRowProps {
  ref?: Ref<View>;
  exercise: Exercise;
  row: WorkoutRow;
  /** True for the edited set or, while the pad is closed, the next one. */
  isCurrent: boolean;
  /** Is null unless the number pad edits this row. */
  pad: PadState | null;
  onEvent(event: RowEvent): void;
}

/** Every prop keeps its identity while the row is unchanged, so that a write renders no other row. */
export const SetRow = memo(function SetRow({
  ref,
  exercise,
  row,
  isCurrent,
  pad,
  onEvent,
}: SetRowProps): ReactNode {
  const { colors } = useTheme();
  const { unit } = useSettings();
  const { numberWidth, lastTimeWidth, hasBadgeColumn } = useColumns();
  const { id: setId, set, lastTime } = row;
  const { loggingMode } = exercise;
  const context = { exercise, unit };
  const valueNames = VALUE_NAMES_BY_MODE[loggingMode];
  const setName = `${exercise.name}, ${formatSetName(row).toLowerCase()}`;
  const deleteRow = (): void => onEvent({ kind: 'delete', setId });
  const editValue = (valueName: ValueName): void => onEvent({ kind: 'edit', setId, valueName });

  const [record] = row.records;
  const filmedSet = set && set.status !== 'logged' ? set : null;
  const hasInlineBadge =
    hasBadgeColumn &&
    loggingMode !== 'distance' &&
    `${row.repCount ?? ''}${row.rpe ?? ''}`.length <= MAX_INLINE_DIGIT_COUNT;
  const isRecordInline = record !== undefined && hasInlineBadge && !filmedSet;
  const reportLink = filmedSet && (
    <ReportLink set={filmedSet} setName={setName} isInline={hasInlineBadge} />
  );
  const captions = [
    lastTimeWidth === 0 && lastTime && `Last ${formatLastTime(lastTime, context)}`,
    row.note,
  ].filter(Boolean);

  return (
    <View ref={ref} testID="set-row" collapsable={false}>
      <SwipeToDelete onDelete={deleteRow}>
        <View
          collapsable={false}
          style={[styles.row, isCurrent && { backgroundColor: colors.surfaceRaised }]}
        >
          <Row>
            <Pressable
              aria-label={describeRow(row, context)}
              onPress={() => editValue(valueNames[0])}
              style={styles.summary}
              {...getDeleteActionProps(deleteRow)}
            >
              <View style={{ width: numberWidth }}>
                <SetNumber row={row} isCurrent={isCurrent} />
              </View>
              {lastTimeWidth > 0 && (
                <Text
                  preset="caption"
                  maxFontScale={MAX_CELL_SCALE}
                  style={{ width: lastTimeWidth }}
                >
                  {lastTime ? formatLastTime(lastTime, context) : '–'}
                </Text>
              )}
            </Pressable>
            {valueNames.map((name) => {
              const text = pad?.texts[name] ?? formatValueText(name, row, context);
              const editState = pad?.isSelected ? 'selected' : 'typing';
              return (
                <ValueCell
                  key={name}
                  aria-label={`${getValueLabel(name, loggingMode)} of ${setName}: ${text || 'blank'}`}
                  name={name}
                  text={text}
                  placeholder={getPlaceholder(name, loggingMode)}
                  suffix={name === valueNames.at(-1) && row.rpe !== null ? `@${row.rpe}` : null}
                  isEmphasized={isCurrent || (set !== null && !isWarmUp(row))}
                  editState={pad?.valueName === name ? editState : null}
                  onPress={() => editValue(name)}
                />
              );
            })}
            <View style={styles.badge}>
              {hasInlineBadge && reportLink}
              {isRecordInline && <RecordBadge label="Record" />}
            </View>
            <Pressable
              role="checkbox"
              aria-label={setName}
              aria-checked={set !== null}
              onPress={() => onEvent({ kind: 'toggle', setId })}
              style={styles.tick}
            >
              <TickMark isLogged={set !== null} isCurrent={isCurrent} />
            </Pressable>
          </Row>
          <View style={{ paddingLeft: numberWidth }}>
            {record && !isRecordInline && (
              <View style={styles.detail}>
                <RecordBadge label={getRecordLabel(record.kind, row, loggingMode)} />
              </View>
            )}
            {captions.length > 0 && (
              <Text preset="caption" maxFontScale={1.6} numberOfLines={3} style={styles.detail}>
                {captions.join(' · ')}
              </Text>
            )}
            {!hasInlineBadge && reportLink}
          </View>
        </View>
      </SwipeToDelete>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingLeft: SPACING.sm, paddingVertical: 1, borderRadius: RADII.thumbnail },
  summary: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  badge: { flex: 1, alignItems: 'flex-end' },
  tick: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  detail: { paddingRight: SPACING.sm, paddingBottom: 6 },
});
