import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Minus from 'lucide-react-native/icons/minus';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { listMetricResults } from '@/analysis/repValues';
import type { MetricResult, MetricState, SetReport } from '@/analysis/setReport';
import type { AnalysisSetup } from '@/exercises/identifiers';
import { getMetricTitle } from '@/exercises/labels';
import { getProfile } from '@/exercises/profiles/catalog';
import { isMeasured, type MeasuredResult } from '@/figure/overlay/comparison';
import { getRepChange } from '@/reportText/changeSentence';
import { formatRepList } from '@/reportText/formatList';
import { formatValuePair } from '@/reportText/formatValue';
import {
  formatAngleAdvice,
  formatMetricNote,
  formatMetricSentence,
  formatMetricValues,
  formatReason,
} from '@/reportText/metricText';
import { capitalizeText, joinSentences, toPlainText } from '@/reportText/richText';
import { findSetFinding } from '@/reportText/setFinding';
import { formatSidedName } from '@/reportText/wording';
import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { DividedList, ListCard } from '@/ui/layout/Card';
import { SectionHeader } from '@/ui/layout/SectionHeader';
import { Row } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';
import { CheckRow } from './CheckRow';

const FOLDED_GROUPS = [
  { state: 'ok', label: 'OK', icon: { glyph: Check, color: 'accent' } },
  { state: 'notCompared', label: 'not compared', icon: { glyph: Minus, color: 'textSecondary' } },
  { state: 'notVisible', label: 'not visible', icon: { glyph: EyeOff, color: 'textSecondary' } },
] as const;

const SELECTION_HINT = 'Shows this check above and in the video';

interface ChecksProps {
  report: SetReport;
  setup: AnalysisSetup;
  /** "set 1 at 100 kg" */
  referenceName: string;
  onSelect(result: MeasuredResult): void;
}

function FlaggedRow({
  report,
  setup,
  referenceName,
  onSelect,
  result,
}: ChecksProps & { result: MetricResult }): ReactNode {
  const { metric, measurementId, side, state, flaggedRepIndices } = result;
  const [change, scopeText] =
    state === 'flagged'
      ? [
          getRepChange(result, result.bestRepIndex, result.worstRepIndex),
          `on ${formatRepList(flaggedRepIndices)}`,
        ]
      : [findSetFinding(report, metric)?.change, `against ${referenceName}`];
  // The rows of one check have the same title, so each says what it measured.
  const subject =
    measurementId && listMetricResults(report, metric).length > 1
      ? `${capitalizeText(formatSidedName(measurementId, side))} was flagged`
      : 'Flagged';
  return (
    <CheckRow
      testID={`metric-${metric}`}
      icon={{ glyph: Flag, color: 'flagged' }}
      title={getMetricTitle(getProfile(setup.profileId), metric)}
      values={change && formatValuePair(change.fromValue, change.toValue, change.unit)}
      caption={toPlainText(joinSentences(`${subject} ${scopeText}.`, formatMetricNote(result)))}
      accessibilityHint={SELECTION_HINT}
      onPress={isMeasured(result) ? () => onSelect(result) : undefined}
    />
  );
}

interface FoldedGroupProps extends ChecksProps {
  group: (typeof FOLDED_GROUPS)[number];
  results: MetricResult[];
}

function FoldedGroup({ report, setup, onSelect, group, results }: FoldedGroupProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const profile = getProfile(setup.profileId);
  const titles = results.map(({ metric }) => getMetricTitle(profile, metric));
  const renderResult = (result: MetricResult): ReactNode => (
    <CheckRow
      key={result.metric}
      testID={`metric-${result.metric}`}
      title={getMetricTitle(profile, result.metric)}
      values={formatMetricValues(result)}
      caption={
        formatReason(result, setup) ??
        toPlainText(
          joinSentences(formatMetricSentence(report, result, setup), formatMetricNote(result)),
        )
      }
      accessibilityHint={isMeasured(result) ? SELECTION_HINT : undefined}
      onPress={isMeasured(result) ? () => onSelect(result) : undefined}
    />
  );
  return (
    <>
      <DividedList>
        <CheckRow
          testID={`checks-${group.state}`}
          icon={group.icon}
          title={`${results.length} ${group.label}`}
          caption={isExpanded ? '' : capitalizeText(titles.join(', ').toLowerCase())}
          trailingIcon={isExpanded ? ChevronUp : ChevronDown}
          isExpanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {isExpanded && results.map(renderResult)}
      </DividedList>
      {isExpanded &&
        formatAngleAdvice(profile, results).map((advice) => (
          <Row key={advice} gap={SPACING.sm} style={styles.advice}>
            <Icon icon={Video} size={16} color="accent" />
            <Text preset="captionStrong" color="accent">
              {advice}
            </Text>
          </Row>
        ))}
    </>
  );
}

/** Lists the flags first. The other checks fold into one line per state. */
export function Checks(props: ChecksProps): ReactNode {
  const { report } = props;
  const listResults = (state: MetricState): MetricResult[] =>
    report.metrics.filter(
      (result) => (findSetFinding(report, result.metric) ? 'flagged' : result.state) === state,
    );
  const leadingMetric = findSetFinding(report)?.metric;
  const flaggedResults = listResults('flagged').sort(
    (first, second) =>
      Number(second.metric === leadingMetric) - Number(first.metric === leadingMetric),
  );
  const groups = FOLDED_GROUPS.map((group) => ({
    group,
    results: listResults(group.state),
  })).filter(({ results }) => results.length > 0);
  const counts = [
    ...(flaggedResults.length > 0 ? [`${flaggedResults.length} flagged`] : []),
    ...groups.map(({ group, results }) => `${results.length} ${group.label}`),
  ];
  return (
    <>
      <SectionHeader title="Checks" detail={counts.join(' · ')} />
      <ListCard>
        {flaggedResults.flatMap(({ metric }) =>
          listMetricResults(report, metric).map((result, index) => (
            <FlaggedRow key={`${metric}-${index}`} {...props} result={result} />
          )),
        )}
        {groups.map((group) => (
          <FoldedGroup key={group.group.state} {...props} {...group} />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({ advice: { paddingBottom: SPACING.md } });
