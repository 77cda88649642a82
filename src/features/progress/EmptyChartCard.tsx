import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Text } from '@/ui/content/Text';
import { useMeasuredWidth } from '@/ui/hooks/useMeasuredWidth';
import { Card } from '@/ui/layout/Card';
import { CARD_GAP, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

const MAX_HEIGHT = 180;
const WINDOW_HEIGHT_FRACTION = 0.21;

export function EmptyChartCard(): ReactNode {
  const { colors } = useTheme();
  const [width, onLayout] = useMeasuredWidth();
  const height = Math.min(MAX_HEIGHT, useWindowDimensions().height * WINDOW_HEIGHT_FRACTION);
  const [startY, middleY, endY] = [0.82 * height, 0.5 * height, 0.2 * height];
  const trend = `M12 ${startY}C${0.45 * width} ${startY} ${0.55 * width} ${endY} ${width - 12} ${endY}`;
  return (
    <Card style={styles.card}>
      <View aria-hidden onLayout={onLayout} style={{ height }}>
        <Svg width={width} height={height} fill="none" style={StyleSheet.absoluteFill}>
          <Path d={`M0 1H${width}M0 ${height - 1}H${width}`} stroke={colors.divider} />
          <Path d={`M0 ${middleY}H${width}`} stroke={colors.divider} />
          <Path
            d={trend}
            stroke={colors.outline}
            strokeWidth={2}
            strokeDasharray="1 7"
            strokeLinecap="round"
          />
          <Circle
            cx={12}
            cy={startY}
            r={6}
            fill={colors.surface}
            stroke={colors.textPrimary}
            strokeWidth={2}
          />
        </Svg>
      </View>
      <Text preset="title2" role="heading" style={styles.title}>
        Log a set to start your chart
      </Text>
      <Text color="textSecondary">
        It follows your strength in each exercise. Film a set to chart your form too.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: CARD_GAP, paddingTop: SPACING.xxxl, paddingBottom: SPACING.xl },
  title: { maxWidth: 250, marginTop: SPACING.xxl, marginBottom: 6 },
});
