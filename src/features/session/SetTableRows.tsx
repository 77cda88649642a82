import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/components/hooks/useSettings';
import { openSet } from '@/components/openSet';
import { SetLoad } from '@/components/SetLoad';
import { getSetBadge, SetStatusBadge } from '@/components/SetStatusBadge';
import type { SetValues } from '@/domain/setEntry';
import { formatWeightValue, type WeightUnit } from '@/domain/weight';
import type { WorkoutSet } from '@/domain/workoutSet';
import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { Pressable } from '@/ui/controls/Pressable';
import { getDeleteActionProps, SwipeToDelete } from '@/ui/controls/SwipeToDelete';
import { formatSet } from '@/ui/format/formatSet';
import { Column, Row } from '@/ui/layout/Stack';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

const MAX_CELL_SCALE = 1.1;

type ColumnStyles = Record<
  'number' | 'previous' | 'weight' | 'repCount',
  { width: number; fontSize?: number }
>;

const REGULAR_COLUMNS: ColumnStyles = {
  number: { width: 34 },
  previous: { width: 82 },
  weight: { width: 62 },
  repCount: { width: 36 },
};
const COMPACT_COLUMNS: ColumnStyles = {
  number: { width: 18 },
  previous: { width: 64 },
  weight: { width: 56, fontSize: 18 },
  repCount: { width: 27, fontSize: 18 },
};

function useColumns(): ColumnStyles {
  return useBreakpoints().isCompactWidth ? COMPACT_COLUMNS : REGULAR_COLUMNS;
}

function formatWeightCell({ weight }: SetValues, unit: WeightUnit): string {
  return weight ? formatWeightValue(weight, unit) : 'BW';
}

export function SetTableHeader(): ReactNode {
  const { unit } = useSettings();
  const columns = useColumns();
  if (useTheme().isLargeText) return null;
  const isCompact = columns === COMPACT_COLUMNS;
  const titles = isCompact ? ['#', 'Last', unit, 'Reps'] : ['Set', 'Previous', unit, 'Reps'];
  const widths = [columns.number.width, columns.previous.width, columns.weight.width];
  return (
    <Row aria-hidden style={styles.header}>
      {titles.map((title, index) => (
        <View key={title} style={{ width: widths[index] }}>
          <Text preset="overline" maxFontScale={MAX_CELL_SCALE}>
            {title}
          </Text>
        </View>
      ))}
    </Row>
  );
}

interface SetCellsProps {
  setNumber: number;
  values: SetValues;
  /** The set with the same number in the previous session. */
  previousValues?: SetValues;
  isPlanned?: boolean;
}

function SetCells({ setNumber, values, previousValues, isPlanned }: SetCellsProps): ReactNode {
  const { unit } = useSettings();
  const columns = useColumns();
  const previousText = previousValues
    ? `${formatWeightCell(previousValues, unit)} × ${previousValues.repCount}`
    : '–';
  if (useTheme().isLargeText) {
    return (
      <Column style={styles.stackedCells}>
        <SetLoad values={values} />
        <Text preset="caption" maxFontScale={1.5}>
          {previousValues
            ? `Set ${setNumber} · last ${previousText.replaceAll(' ', '\u00A0')}`
            : `Set ${setNumber}`}
        </Text>
      </Column>
    );
  }
  const cell = { maxFontScale: MAX_CELL_SCALE, numberOfLines: 1 };
  const color = isPlanned ? 'textSecondary' : 'textPrimary';
  return (
    <Row>
      <Text {...cell} preset="label" color="textSecondary" style={columns.number}>
        {setNumber}
      </Text>
      <Text {...cell} numberOfLines={2} preset="caption" style={columns.previous}>
        {previousText}
      </Text>
      <Text {...cell} adjustsFontSizeToFit preset="numeralS" color={color} style={columns.weight}>
        {formatWeightCell(values, unit)}
      </Text>
      <Text {...cell} preset="numeralS" color={color} style={columns.repCount}>
        {values.repCount}
      </Text>
    </Row>
  );
}

interface SetRowProps extends Omit<SetCellsProps, 'values'> {
  set: WorkoutSet;
  onDelete(): void;
}

export function SetRow({ set, onDelete, ...cells }: SetRowProps): ReactNode {
  const { unit } = useSettings();
  const lastTime = cells.previousValues && `last time ${formatSet(cells.previousValues, unit)}`;
  const labelParts = [
    `Set ${cells.setNumber}`,
    formatSet(set, unit),
    lastTime,
    getSetBadge(set).label,
  ];
  return (
    <SwipeToDelete onDelete={onDelete}>
      <Pressable
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => openSet(set)}
        style={styles.row}
        {...getDeleteActionProps(onDelete)}
      >
        <SetCells {...cells} values={set} />
        <SetStatusBadge set={set} />
      </Pressable>
    </SwipeToDelete>
  );
}

interface NextSetRowProps extends SetCellsProps {
  onEdit(): void;
  onRepeat(): void;
}

/** Shows the previous set's values. The button calls onRepeat, and the cells call onEdit. */
export function NextSetRow({ onEdit, onRepeat, ...cells }: NextSetRowProps): ReactNode {
  const { colors } = useTheme();
  const { unit } = useSettings();
  const isCompact = useColumns() === COMPACT_COLUMNS;
  return (
    <View style={[styles.row, styles.nextRow, { backgroundColor: colors.surfaceRaised }]}>
      <Pressable
        aria-label={`Change set ${cells.setNumber}`}
        onPress={onEdit}
        style={styles.values}
      >
        <SetCells {...cells} isPlanned />
      </Pressable>
      <Pressable
        aria-label={`Repeat ${formatSet(cells.values, unit)}`}
        onPress={onRepeat}
        style={styles.repeatTarget}
      >
        <Row gap={SPACING.xs} style={[styles.repeat, { backgroundColor: colors.accent }]}>
          {!isCompact && <Icon icon={Check} size={14} strokeWidth={3} color="onPrimary" />}
          <Text preset="captionStrong" color="onPrimary" maxFontScale={1.4}>
            Repeat
          </Text>
        </Row>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: SPACING.md, marginBottom: 2 },
  row: {
    minHeight: 46,
    flexDirection: 'row',
    gap: 2,
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  stackedCells: { flexShrink: 1, paddingVertical: SPACING.sm },
  nextRow: {
    marginHorizontal: -SPACING.sm,
    paddingLeft: SPACING.sm,
    borderRadius: RADII.thumbnail,
  },
  values: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  repeatTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: 6 },
  repeat: { minHeight: 34, paddingHorizontal: SPACING.md, borderRadius: 10 },
});
