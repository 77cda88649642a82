import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/ui/content/Text';
import { Row } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { Marker } from './ChartMarks';

const KEY_SIZE = 14;
const KEY_MARKER = { x: KEY_SIZE / 2, y: KEY_SIZE / 2, radius: 4.75 };
const KEY_LABELS = { ok: 'OK', flagged: 'Flagged', record: 'Record', tolerance: 'Your tolerance' };

type LegendKey = keyof typeof KEY_LABELS;

interface ChartLegendProps {
  keys: readonly LegendKey[];
  notes: readonly string[];
  style?: StyleProp<ViewStyle>;
}

export function ChartLegend({ keys, notes, style }: ChartLegendProps): ReactNode {
  const { colors } = useTheme();
  if (keys.length === 0 && notes.length === 0) return null;
  return (
    <Row canWrap justify="space-between" style={[styles.legend, style]}>
      {keys.length > 0 && (
        <Row aria-hidden canWrap style={styles.keys}>
          {keys.map((key) => (
            <Row key={key} gap={SPACING.xs}>
              <Svg width={KEY_SIZE} height={KEY_SIZE}>
                {key === 'tolerance' ? (
                  <Path d="M0 7h5M8 7h5" stroke={colors.accent} strokeWidth={1.5} />
                ) : (
                  <Marker {...KEY_MARKER} kind={key} />
                )}
              </Svg>
              <Text preset="caption">{KEY_LABELS[key]}</Text>
            </Row>
          ))}
        </Row>
      )}
      {notes.length > 0 && <Text preset="caption">{notes.join(' ')}</Text>}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { marginTop: SPACING.sm, columnGap: SPACING.md, rowGap: SPACING.xs },
  keys: { flexShrink: 1, columnGap: SPACING.md },
});
