import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/math/size';
import { Text } from '@/ui/content/Text';
import { formatCount } from '@/ui/format/formatCount';
import { formatClockDuration } from '@/ui/format/formatDuration';
import { Row } from '@/ui/layout/Stack';
import { RADII, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

/** Font sizes as fractions of the panel's height. Two digits shrink to leave room for the time. */
const FONT_SCALES = { oneDigit: 1, twoDigits: 0.74, time: 0.36, label: 0.17 };

interface RecordingPanelProps extends Size {
  /** Null until the lifter is tracked. */
  repCount: number | null;
  elapsedSec: number;
}

/** The rep count and the time, as large as height allows, to be read from 3 m. */
export function RecordingPanel({
  repCount,
  elapsedSec,
  width,
  height,
}: RecordingPanelProps): ReactNode {
  const { colors } = useTheme();
  const time = formatClockDuration(elapsedSec * 1000);
  const getFontStyle = (scale: number): { fontSize: number; lineHeight: number } => ({
    fontSize: height * scale,
    lineHeight: height * scale * 1.1,
  });
  const labelStyle = getFontStyle(FONT_SCALES.label);
  const countScale = (repCount ?? 0) < 10 ? FONT_SCALES.oneDigit : FONT_SCALES.twoDigits;
  return (
    <Row
      justify="space-between"
      style={[styles.panel, { width, height, backgroundColor: colors.background }]}
    >
      <View
        accessible
        aria-label={repCount === null ? 'Reps not counted yet' : formatCount(repCount, 'rep')}
        style={styles.count}
      >
        <Text preset="numeralXL" style={getFontStyle(countScale)}>
          {repCount ?? '–'}
        </Text>
        <Text preset="title2" color="textSecondary" style={labelStyle}>
          {repCount === 1 ? 'rep' : 'reps'}
        </Text>
      </View>
      <View accessible role="timer" aria-label={`Recording time ${time}`} style={styles.time}>
        <Row gap={6}>
          <View style={[styles.dot, { backgroundColor: colors.danger }]} />
          <Text preset="title2" color="danger" style={labelStyle}>
            Recording
          </Text>
        </Row>
        <Text preset="numeralXL" style={getFontStyle(FONT_SCALES.time)}>
          {time}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: SPACING.lg, borderRadius: RADII.card },
  count: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  time: { alignItems: 'flex-end' },
  dot: { width: 12, height: 12, borderRadius: RADII.round },
});
