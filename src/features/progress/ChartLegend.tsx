import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/ui/content/Text';
import { Column, Row } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { Marker } from './ChartMarks';

const KEY_SIZE = 14;
const KEY_MARKER = { x: KEY_SIZE / 2, y: KEY_SIZE / 2, radius: 4.5 };

function LegendItem({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Row gap={SPACING.xs}>
      <Svg width={KEY_SIZE} height={KEY_SIZE}>
        {children}
      </Svg>
      <Text preset="caption">{label}</Text>
    </Row>
  );
}

interface ChartLegendProps {
  hasTolerance: boolean;
  notes: readonly string[];
}

export function ChartLegend({ hasTolerance, notes }: ChartLegendProps): ReactNode {
  const { colors } = useTheme();
  if (!hasTolerance && notes.length === 0) return null;
  return (
    <Column gap={SPACING.xs} style={styles.legend}>
      {hasTolerance && (
        <Row aria-hidden canWrap style={styles.keys}>
          <LegendItem label="Flagged">
            <Marker {...KEY_MARKER} isFlagged />
          </LegendItem>
          <LegendItem label="OK">
            <Marker {...KEY_MARKER} isFlagged={false} />
          </LegendItem>
          <LegendItem label="Your tolerance">
            <Path d="M0 7h5M8 7h5" stroke={colors.accent} strokeWidth={1.5} />
          </LegendItem>
        </Row>
      )}
      {notes.length > 0 && <Text preset="caption">{notes.join(' ')}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({
  legend: { marginTop: SPACING.sm },
  keys: { columnGap: SPACING.md },
});
