import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MetricResult, SetReport } from '@/analysis/setReport';
import type { AnalysisSetup, Metric } from '@/exercises/identifiers';
import { getMetricTitle } from '@/exercises/labels';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { isMeasured } from '@/figure/overlay/comparison';
import { formatMetricText } from '@/reportText/metricText';
import { ArrowText } from '@/ui/content/ArrowText';
import { Text } from '@/ui/content/Text';
import { Pressable } from '@/ui/controls/Pressable';
import { StatusBadge } from '@/ui/feedback/StatusBadge';
import { ListCard } from '@/ui/layout/Card';
import { SectionHeader } from '@/ui/layout/SectionHeader';
import { Row } from '@/ui/layout/Stack';
import { CARD_GAP, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { formatMetricValues, formatTolerance, summarizeMetrics } from './reportText';

const METER = { width: 84, height: 14, barHeight: 4, toleranceFraction: 0.65 };

function ToleranceMeter({ result }: { result: MetricResult }): ReactNode {
  const { colors } = useTheme();
  const ratio = (result.deviation ?? 0) / result.tolerance;
  const width = Math.min(1, ratio * METER.toleranceFraction) * METER.width;
  const backgroundColor = result.state === 'flagged' ? colors.flagged : colors.accent;
  return (
    <View aria-hidden style={styles.meter}>
      <View style={[styles.bar, { width: METER.width, backgroundColor: colors.divider }]} />
      <View style={[styles.bar, { width: Math.max(METER.barHeight, width), backgroundColor }]} />
      <View style={[styles.toleranceMark, { backgroundColor: colors.textPrimary }]} />
    </View>
  );
}

interface MetricRowProps {
  title: string;
  sentence: string;
  result: MetricResult;
  isSelected: boolean;
  onPress(): void;
}

function MetricRow({ title, sentence, result, isSelected, onPress }: MetricRowProps): ReactNode {
  const { state } = result;
  const values = formatMetricValues(result);
  const isCompared = state === 'ok' || state === 'flagged';
  const isSingleValue = !isCompared && values !== null;
  const content = (
    <>
      <Row canWrap justify="space-between" style={styles.spread}>
        <Text preset="headline" color={values === null ? 'textSecondary' : 'textPrimary'}>
          {title}
        </Text>
        {isSingleValue ? <Text preset="numeralS">{values}</Text> : <StatusBadge status={state} />}
      </Row>
      {state !== 'notApplicable' && (
        <Text preset="caption" style={styles.sentence}>
          {sentence}
        </Text>
      )}
      {isCompared && values !== null && (
        <Row canWrap justify="space-between" style={[styles.spread, styles.values]}>
          <ArrowText preset="numeralS" arrowColor="textSecondary">
            {values}
          </ArrowText>
          <Row gap={CARD_GAP} style={styles.tolerance}>
            <Text preset="caption">{formatTolerance(result)}</Text>
            <ToleranceMeter result={result} />
          </Row>
        </Row>
      )}
    </>
  );
  const testID = `metric-${result.metric}`;
  if (!isMeasured(result)) {
    return (
      <View accessible testID={testID} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      testID={testID}
      aria-selected={isSelected}
      accessibilityHint="Shows these reps above and in the video"
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Pressable>
  );
}

interface BreakdownProps {
  exercise: AnalysisProfile;
  setup: AnalysisSetup;
  report: SetReport;
  selectedMetric: Metric;
  onSelect(metric: Metric): void;
}

export function Breakdown({
  exercise,
  setup,
  report,
  selectedMetric,
  onSelect,
}: BreakdownProps): ReactNode {
  return (
    <>
      <SectionHeader title="Breakdown" detail={summarizeMetrics(report)} />
      <ListCard>
        {report.metrics.map((result) => (
          <MetricRow
            key={result.metric}
            title={getMetricTitle(exercise, result.metric)}
            sentence={formatMetricText(result, setup)}
            result={result}
            isSelected={result.metric === selectedMetric}
            onPress={() => onSelect(result.metric)}
          />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 14 },
  spread: { columnGap: SPACING.sm, rowGap: 2 },
  sentence: { marginTop: 3 },
  values: { marginTop: SPACING.sm },
  tolerance: { flexShrink: 1, marginLeft: 'auto' },
  meter: { width: METER.width, height: METER.height, justifyContent: 'center' },
  bar: { position: 'absolute', height: METER.barHeight, borderRadius: METER.barHeight / 2 },
  toleranceMark: {
    position: 'absolute',
    left: METER.width * METER.toleranceFraction,
    width: 1.5,
    height: METER.height,
    borderRadius: 1,
  },
});
