import { useMemo, useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { SetReport } from '@/analysis/setReport';
import { useSetKeypoints } from '@/components/hooks/useSetQueries';
import type { Metric } from '@/exercises/identifiers';
import { getProfile } from '@/exercises/profiles/catalog';
import { createRepComparison, selectResult } from '@/figure/overlay/comparison';
import { createOverlaySource } from '@/figure/overlay/overlaySource';
import { Text } from '@/ui/content/Text';
import { QueryFallback } from '@/ui/feedback/QueryFallback';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { Screen } from '@/ui/layout/Screen';
import { SPACING } from '@/ui/theme/tokens';
import { Breakdown } from './Breakdown';
import { ComparisonPanel } from './comparison/ComparisonPanel';
import { RepStrip } from './comparison/RepStrip';
import type { FilmedSet } from './filmedSet';
import { Headline } from './Headline';
import { LeaveButton } from './LeaveButton';
import { ReportHeader } from './ReportHeader';
import { describeComparison, listReportNotes } from './reportText';
import { VideoSection } from './video/VideoSection';

interface Selection {
  metric?: Metric;
  /** Index of the rep to compare with the best one. Defaults to the metric's worstRepIndex. */
  repIndex?: number;
}

interface AnalyzedReportProps {
  filmedSet: FilmedSet;
  report: SetReport;
  initialMetric?: Metric;
}

export function AnalyzedReport({
  filmedSet,
  report,
  initialMetric,
}: AnalyzedReportProps): ReactNode {
  const { profileId, cameraAngle } = filmedSet.setup;
  const exercise = getProfile(profileId);
  const haptics = useHaptics();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);

  const keypoints = useSetKeypoints(filmedSet.set);
  const sequence = keypoints.data;
  const source = useMemo(
    () => (sequence ? createOverlaySource(sequence, { profileId, cameraAngle }, report) : null),
    [sequence, profileId, cameraAngle, report],
  );

  // selection is null until the lifter selects a metric or a rep.
  const [selection, setSelection] = useState<Selection | null>(null);
  const metric = selection?.metric ?? initialMetric;
  const comparison = useMemo(
    () => createRepComparison(report, selectResult(report, metric), selection?.repIndex),
    [report, metric, selection],
  );
  const seekRequest = useMemo(
    () => (selection ? { timeMs: comparison.subject.keyTimeMs } : undefined),
    [selection, comparison],
  );

  function selectMetric(selectedMetric: Metric): void {
    haptics.playSelection();
    setSelection({ metric: selectedMetric });
    scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
    const nextComparison = createRepComparison(report, selectResult(report, selectedMetric));
    AccessibilityInfo.announceForAccessibility(describeComparison(exercise, nextComparison));
  }

  function selectRep(repIndex: number): void {
    haptics.playSelection();
    setSelection({ metric, repIndex });
  }

  const header = <ReportHeader filmedSet={filmedSet} />;
  if (keypoints.isPending) return <QueryFallback query={keypoints} header={header} />;
  return (
    <Screen scrollRef={scrollRef} header={header} footer={<LeaveButton filmedSet={filmedSet} />}>
      <Headline
        report={report}
        setup={{ profileId, cameraAngle }}
        result={comparison.result}
        isMetricSelected={metric !== undefined}
      />
      {source && (
        <ComparisonPanel source={source} comparison={comparison} videoUri={filmedSet.videoUri} />
      )}
      {report.reps.length > 1 && (
        <RepStrip
          setId={filmedSet.set.id}
          report={report}
          source={source}
          comparison={comparison}
          onSelect={selectRep}
        />
      )}
      <Breakdown
        exercise={exercise}
        setup={{ profileId, cameraAngle }}
        report={report}
        selectedMetric={comparison.result.metric}
        onSelect={selectMetric}
      />
      <VideoSection filmedSet={filmedSet} comparison={comparison} seekRequest={seekRequest} />
      <Text preset="caption" align="center" style={styles.notes}>
        {listReportNotes(filmedSet.set, report).join('\n')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ notes: { marginTop: SPACING.lg } });
