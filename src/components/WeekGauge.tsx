import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { WeekProgress } from '@/domain/progress/streak';
import { clamp } from '@/math/clamp';
import { Text } from '@/ui/content/Text';
import { TickGauge } from '@/ui/content/TickGauge';
import { selectPlural } from '@/ui/format/formatCount';
import { Column, Row } from '@/ui/layout/Stack';
import { GUTTER, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

const GAUGE_WIDTH_FRACTION = 0.61;
const MIN_GAUGE_WIDTH = 184;
const MAX_GAUGE_WIDTH = 240;
// The captions' containers do not scale with fontScale.
const MAX_CAPTION_SCALE = 1.2;

interface WeekGaugeProps {
  week: WeekProgress;
  streakWeekCount: number;
}

/** This week's sessions against the target, beside the streak. Fills the width inside the gutter. */
export function WeekGauge({ week, streakWeekCount }: WeekGaugeProps): ReactNode {
  const { colors } = useTheme();
  const contentWidth = useWindowDimensions().width - 2 * GUTTER;
  const gaugeWidth = clamp(contentWidth * GAUGE_WIDTH_FRACTION, MIN_GAUGE_WIDTH, MAX_GAUGE_WIDTH);
  const { sessionCount, weeklyTarget } = week;
  const caption = `${selectPlural(weeklyTarget, 'session')} this week`;
  return (
    <Row align="flex-end" justify="space-between">
      <View accessible role="img" aria-label={`${sessionCount} of ${weeklyTarget} ${caption}`}>
        <TickGauge
          width={gaugeWidth}
          sectorCount={weeklyTarget}
          filledCount={Math.min(sessionCount, weeklyTarget)}
        />
        <Column align="center" style={styles.reading}>
          <Text preset="numeralL" maxFontScale={1}>
            {sessionCount}
            <Text preset="numeralM" color="textSecondary" maxFontScale={1}>
              /{weeklyTarget}
            </Text>
          </Text>
          <Text preset="caption" maxFontScale={MAX_CAPTION_SCALE} style={styles.caption}>
            {caption}
          </Text>
        </Column>
      </View>
      <View style={[styles.divider, { backgroundColor: colors.divider }]} />
      <View
        accessible
        role="img"
        aria-label={`${streakWeekCount} week streak`}
        style={[styles.streak, { minWidth: contentWidth / 4 }]}
      >
        <Text preset={streakWeekCount < 100 ? 'numeralL' : 'numeralM'} maxFontScale={1}>
          {streakWeekCount}
        </Text>
        <Text preset="caption" maxFontScale={MAX_CAPTION_SCALE} style={styles.caption}>
          week streak
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  reading: { position: 'absolute', left: 0, right: 0, bottom: -SPACING.xs },
  caption: { marginTop: -2 },
  divider: { width: 1, height: 72, marginHorizontal: SPACING.sm, marginBottom: -SPACING.xs },
  streak: { flexShrink: 1, marginBottom: -SPACING.xs },
});
