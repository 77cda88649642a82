import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Rep, SetReport } from '@/analysis/setReport';
import { summarizeLiftSpeed } from '@/reportText/liftSpeed';
import { StyledText } from '@/ui/content/StyledText';
import { Text } from '@/ui/content/Text';
import { Card } from '@/ui/layout/Card';
import { Column, Row } from '@/ui/layout/Stack';
import { GUTTER, SPACING } from '@/ui/theme/tokens';
import { SpeedTicks } from '../comparison/SpeedTicks';
import { cardStyles } from './cardStyles';

const BAR_HEIGHT = 52;
const MIN_WIDE_BAR_WIDTH = 44;
/** A longer set wraps, so that every rep keeps its value. */
const MAX_BARS_PER_ROW = 12;
const MIN_BAR_STRIDE = 24;

/** A slow lift is effort, so nothing here is orange. */
export function LiftSpeedCard({ report }: { report: SetReport }): ReactNode {
  const rowWidth = useWindowDimensions().width - 2 * (GUTTER + SPACING.lg);
  const summary = summarizeLiftSpeed(report);
  if (!summary) return null;
  const { reps } = report;
  const maxColumnCount = Math.min(MAX_BARS_PER_ROW, Math.floor(rowWidth / MIN_BAR_STRIDE));
  const columnCount = Math.ceil(reps.length / Math.ceil(reps.length / maxColumnCount));
  const gap = rowWidth / columnCount > MIN_WIDE_BAR_WIDTH + SPACING.md ? SPACING.md : SPACING.xs;
  const width = Math.floor((rowWidth + gap) / columnCount) - gap;
  const isWide = width >= MIN_WIDE_BAR_WIDTH;

  const renderBar = ({ index, relativeSpeedPercent: percent }: Rep): ReactNode => {
    const isFastest = index === summary.fastestRepIndex;
    const barColor = index === summary.slowestRepIndex ? 'textPrimary' : 'outline';
    return (
      <Column
        key={index}
        accessible
        aria-label={`Speed of rep ${index + 1}: ${percent === null ? 'not measured' : `${percent}% of your fastest`}`}
        align="center"
        style={{ width }}
      >
        <SpeedTicks
          isVertical
          width={width}
          height={BAR_HEIGHT}
          percent={percent}
          color={isFastest ? 'accent' : barColor}
        />
        <Text
          preset={isWide ? 'numeralS' : 'numeralXS'}
          color={isFastest ? 'accent' : 'textPrimary'}
          maxFontScale={1}
          style={styles.value}
        >
          {percent === null ? '–' : `${percent}${isWide ? '%' : ''}`}
        </Text>
        <Text preset="footnote" color="textSecondary" maxFontScale={1.2}>
          {isWide ? `Rep ${index + 1}` : index + 1}
        </Text>
      </Column>
    );
  };

  return (
    <Card style={cardStyles.card}>
      <Row canWrap style={cardStyles.spread}>
        <Text preset="overline" role="heading">
          Lift speed
        </Text>
        <Text preset="caption">% of fastest rep</Text>
      </Row>
      <StyledText preset="labelStrong" text={summary.text} />
      <Row canWrap style={[styles.bars, { columnGap: gap }]}>
        {reps.map(renderBar)}
      </Row>
      <Text preset="caption">{summary.detail}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: { marginVertical: 6, rowGap: SPACING.md },
  value: { marginTop: SPACING.xs },
});
