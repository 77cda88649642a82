import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';

import { listRepValues } from '@/analysis/repValues';
import type { Fact } from '@/reportText/facts';
import { Text } from '@/ui/content/Text';
import { Card } from '@/ui/layout/Card';
import { Column, Row } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { cardStyles } from './cardStyles';

const CHART = { width: 100, height: 40, padding: 5 };
const MAX_NUMBERED_REP_COUNT = 7;
const MAX_DOT_RADIUS = 3.5;

/** One dot per rep against the landmark's line. The band is the margin that counts as on it. */
function FactChart({ result, margin, isPositiveDown }: Fact): ReactNode {
  const { colors } = useTheme();
  const { repValues } = result;
  const points = listRepValues(repValues);
  const sign = isPositiveDown ? 1 : -1;
  const offsets = [-margin, margin, ...points.map(({ value }) => sign * value)];
  const minOffset = Math.min(...offsets);
  const scale = (CHART.height - 2 * CHART.padding) / (Math.max(...offsets) - minOffset);
  const getY = (offset: number): number => CHART.padding + (offset - minOffset) * scale;
  const stride = CHART.width / repValues.length;
  return (
    <View aria-hidden>
      <Svg width={CHART.width} height={CHART.height}>
        <Rect
          y={getY(-margin)}
          width={CHART.width}
          height={2 * margin * scale}
          rx={3}
          fill={colors.surfaceRaised}
        />
        <Line
          x1={0}
          x2={CHART.width}
          y1={getY(0)}
          y2={getY(0)}
          stroke={colors.outline}
          strokeDasharray={[3, 3]}
        />
        {points.map(({ repIndex, value }) => (
          <Circle
            key={repIndex}
            cx={(repIndex + 0.5) * stride}
            cy={getY(sign * value)}
            r={Math.min(MAX_DOT_RADIUS, stride * 0.4)}
            fill={colors.textPrimary}
          />
        ))}
      </Svg>
      {repValues.length <= MAX_NUMBERED_REP_COUNT && (
        <Row>
          {repValues.map((_value, index) => (
            <Text
              key={index}
              preset="footnote"
              color="textSecondary"
              align="center"
              maxFontScale={1}
              style={{ width: stride }}
            >
              {index + 1}
            </Text>
          ))}
        </Row>
      )}
    </View>
  );
}

export function FactCard({ fact }: { fact: Fact }): ReactNode {
  const { isLargeText } = useTheme();
  const Stack = isLargeText ? Column : Row;
  return (
    <Card accessible style={cardStyles.card}>
      <Stack gap={SPACING.md}>
        <Column isFlexible={!isLargeText} gap={SPACING.xs}>
          <Text preset="overline">{fact.title}</Text>
          <Text preset="headline">{fact.text}</Text>
          {fact.detail !== null && <Text preset="caption">{fact.detail}</Text>}
        </Column>
        <FactChart {...fact} />
      </Stack>
    </Card>
  );
}
