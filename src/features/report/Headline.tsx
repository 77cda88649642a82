import type { ReactNode } from 'react';

import type { MetricResult, SetReport } from '@/analysis/setReport';
import type { AnalysisSetup } from '@/exercises/identifiers';
import { formatMetricText } from '@/reportText/metricText';
import { ArrowText } from '@/ui/content/ArrowText';
import { Text } from '@/ui/content/Text';
import { formatCount } from '@/ui/format/formatCount';
import { Column } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';
import { countMetrics } from './reportText';

interface HeadlineProps {
  report: SetReport;
  setup: AnalysisSetup;
  /** The result of the metric that the overlay shows. */
  result: MetricResult;
  /** False while the report shows its default metric. */
  isMetricSelected: boolean;
}

function getDefaultHeadline({
  report,
  result,
  setup,
  isMetricSelected,
}: HeadlineProps): [string, string?] {
  if (isMetricSelected || result.state === 'flagged') return [formatMetricText(result, setup)];
  if (report.reps.length === 1) {
    return ['One rep, nothing to compare yet', 'Film two or more to see best against worst.'];
  }
  const okCount = countMetrics(report, 'ok');
  if (okCount === 0) return ['Too little to compare', 'The rows below say what was missing.'];

  return [
    'Your reps matched',
    `None stood out in the ${formatCount(okCount, 'row')} we could compare.`,
  ];
}

export function Headline(props: HeadlineProps): ReactNode {
  const [title, subtitle] = getDefaultHeadline(props);
  return (
    <Column gap={SPACING.xs} style={{ marginTop: 6 }}>
      <ArrowText preset="title2" role="heading">
        {title}
      </ArrowText>
      {subtitle !== undefined && <Text color="textSecondary">{subtitle}</Text>}
    </Column>
  );
}
