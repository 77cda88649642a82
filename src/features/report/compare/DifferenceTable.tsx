import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { Pressable } from '@/ui/controls/Pressable';
import { Card } from '@/ui/layout/Card';
import { Column, Row } from '@/ui/layout/Stack';
import { CARD_GAP, MIN_TOUCH_SIZE, RADII, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { useStageLayout } from '../comparison/useStageLayout';
import type { DifferenceRow } from './differenceRows';
import type { PairNames } from './pairNames';

const MAX_VALUE_SCALE = 1.4;

interface DifferenceTableProps {
  rows: DifferenceRow[];
  names: PairNames;
  selectedRowId?: string;
  /** Without it, rows are not pressable. */
  onSelect?(rowId: string): void;
}

function describeRow(row: DifferenceRow, { reference, current }: PairNames): string {
  return [
    row.title,
    row.detail,
    `${reference.label}: ${row.referenceText}`,
    `${current.label}: ${row.currentText}`,
    row.changeText && `Change: ${row.changeText}`,
    row.isFlagged && 'Flagged',
  ]
    .filter(Boolean)
    .join('. ');
}

export function DifferenceTable({
  rows,
  names,
  selectedRowId,
  onSelect,
}: DifferenceTableProps): ReactNode {
  const { colors } = useTheme();
  const { isLargeText, isWide } = useStageLayout();
  const cellStyle = isLargeText ? styles.stackedCell : { width: isWide ? 63 : 52 };
  const titleStyle = isLargeText ? styles.stackedTitle : styles.title;
  const cellProps = { align: 'right', maxFontScale: MAX_VALUE_SCALE, style: cellStyle } as const;
  const headingProps = { ...cellProps, preset: isWide ? 'overline' : 'footnote' } as const;
  const valueProps = {
    ...cellProps,
    preset: isWide || isLargeText ? 'numeralS' : 'numeralXS',
  } as const;

  const renderCells = (row: DifferenceRow): ReactNode => (
    <>
      <Column style={titleStyle}>
        <Row gap={5}>
          {row.isFlagged && <Icon icon={Flag} size={14} strokeWidth={2.5} color="flagged" />}
          <Text preset="label" color={row.isFlagged ? 'flagged' : 'textPrimary'}>
            {row.title}
          </Text>
        </Row>
        {row.detail !== null && (
          <Text preset="footnote" color="textSecondary">
            {row.detail}
          </Text>
        )}
      </Column>
      <Text {...valueProps}>{row.referenceText}</Text>
      <Text {...valueProps}>{row.currentText}</Text>
      <Text {...valueProps} color={row.isFlagged ? 'flagged' : 'textSecondary'}>
        {row.changeText ?? '–'}
      </Text>
    </>
  );

  return (
    <Card testID="differences" style={styles.card}>
      <Row aria-hidden canWrap={isLargeText} style={styles.heading}>
        <Text preset={headingProps.preset} color="textSecondary" style={titleStyle}>
          Typical rep
        </Text>
        <Text {...headingProps} color="accent">
          {names.reference.label}
        </Text>
        <Text {...headingProps} color="textPrimary">
          {names.current.label}
        </Text>
        <Text {...headingProps} color="textSecondary">
          Change
        </Text>
      </Row>
      {rows.map((row) => {
        const isSelected = row.id === selectedRowId;
        const label = describeRow(row, names);
        const style = [styles.row, isLargeText && styles.stackedRow];
        return onSelect ? (
          <Pressable
            key={row.id}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onSelect(row.id)}
            style={[style, isSelected && { backgroundColor: colors.surfaceRaised }]}
          >
            {renderCells(row)}
          </Pressable>
        ) : (
          <Row key={row.id} accessible aria-label={label} style={style}>
            {renderCells(row)}
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: CARD_GAP, padding: 6 },
  heading: { paddingHorizontal: 10, paddingTop: 10, paddingBottom: 6 },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card - 6,
  },
  title: { flex: 1 },
  stackedRow: { flexWrap: 'wrap', paddingVertical: SPACING.sm },
  stackedTitle: { width: '100%' },
  stackedCell: { flex: 1 },
});
