import type { ReactNode } from 'react';

import type { MetricResult, SetReport } from '@/analysis/setReport';
import { ArrowText } from '@/ui/content/ArrowText';
import { Text } from '@/ui/content/Text';
import { formatCount } from '@/ui/format/formatCount';
import { Column } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';
import { countMetrics } from './reportText';

const NO_BREAK_SPACE = '\u00A0';

interface HeadlineProps {
  report: SetReport;
  /** The result of the metric that the overlay shows. */
  result: MetricResult;
  /** False while the report shows its default metric. */
  isMetricSelected: boolean;
}

function getDefaultHeadline({
  report,
  result,
  isMetricSelected,
}: HeadlineProps): [string, string?] {
  if (isMetricSelected) return [result.text.replace(/\.$/, '')];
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
  const { finding } = props.result;
  const [title, subtitle] = finding ? [] : getDefaultHeadline(props);
  const hasValues = finding?.detail.includes('→');
  return (
    <Column gap={SPACING.xs} style={{ marginTop: 6 }}>
      <Text preset="title2" role="heading">
        {title}
        {finding && (
          <>
            {finding.lead}
            <Text preset="title2" color="flagged">
              {finding.emphasis.replace(' ', NO_BREAK_SPACE)}
            </Text>
            <ArrowText preset="title2">
              {hasValues ? finding.detail.replace(/(\S) /g, `$1${NO_BREAK_SPACE}`) : finding.detail}
            </ArrowText>
          </>
        )}
      </Text>
      {subtitle !== undefined && <Text color="textSecondary">{subtitle}</Text>}
      {finding && props.report.isApproximate && (
        <Text preset="caption">Approximate: filmed from 45°.</Text>
      )}
    </Column>
  );
}
