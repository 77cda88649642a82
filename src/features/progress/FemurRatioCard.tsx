import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  computeFemurAllowanceDeg,
  MIN_FEMUR_SAMPLE_COUNT,
} from '@/analysis/measurement/femurTibia';
import type { FemurRatio } from '@/domain/progress/femurRatio';
import { Text } from '@/ui/content/Text';
import { formatCount } from '@/ui/format/formatCount';
import { Card } from '@/ui/layout/Card';
import { Column } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

function describeProportions(ratio: number): string {
  const percent = Math.round(ratio * 100) - 100;
  if (percent === 0) return 'Your thighs are as long as your shins';
  return `Your thighs are ${Math.abs(percent)}% ${percent > 0 ? 'longer' : 'shorter'} than your shins`;
}

function describeRatio({ mean, sampleCount }: FemurRatio): string {
  if (mean === null) {
    const noun = sampleCount > 0 ? 'more squat set' : 'squat set';
    return `Film ${formatCount(MIN_FEMUR_SAMPLE_COUNT - sampleCount, noun)} from the side to measure your legs.`;
  }
  const allowanceDeg = computeFemurAllowanceDeg(mean);
  const effect =
    allowanceDeg > 0
      ? `so your squats are allowed ${allowanceDeg}° more lean before a flag.`
      : 'so your squats need no extra allowance for lean.';
  return `${describeProportions(mean)}, ${effect}`;
}

function BoneBars({ ratio }: { ratio: number }): ReactNode {
  const { colors } = useTheme();
  const toWidth = (length: number): `${number}%` => `${(100 * length) / Math.max(1, ratio)}%`;
  return (
    <Column gap={6} style={styles.bars}>
      <View style={[styles.bar, { width: toWidth(ratio), backgroundColor: colors.accent }]} />
      <View style={[styles.bar, { width: toWidth(1), backgroundColor: colors.outline }]} />
    </Column>
  );
}

export function FemurRatioCard({ ratio }: { ratio: FemurRatio }): ReactNode {
  const { mean, sampleCount } = ratio;
  return (
    <Card accessible style={styles.card}>
      <Text preset="overline">Femur to tibia</Text>
      <Text preset="numeralL" style={styles.value}>
        {mean?.toFixed(2) ?? sampleCount}
        {mean === null && (
          <Text preset="numeralM" color="textSecondary">{`/${MIN_FEMUR_SAMPLE_COUNT}`}</Text>
        )}
      </Text>
      {mean !== null && <BoneBars ratio={mean} />}
      <Text preset="caption">{describeRatio(ratio)}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  value: { marginVertical: SPACING.xs },
  bars: { marginTop: SPACING.xs, marginBottom: SPACING.sm },
  bar: { height: 5, borderRadius: 3 },
});
