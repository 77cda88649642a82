import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ANALYSIS_VERSION, type SetReport } from '@/analysis/setReport';
import { getMetricTitle } from '@/exercises/labels';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { formatList } from '@/reportText/formatList';
import { Text } from '@/ui/content/Text';
import { formatCount } from '@/ui/format/formatCount';
import { formatClockDuration } from '@/ui/format/formatDuration';
import { SPACING } from '@/ui/theme/tokens';
import type { FilmedSet } from '../filmedSet';

interface ReportNotesProps {
  filmedSet: FilmedSet;
  profile: AnalysisProfile;
  report: SetReport;
}

export function ReportNotes({ filmedSet: { set }, profile, report }: ReportNotesProps): ReactNode {
  const { reps, unfinishedAttemptMs, isApproximate } = report;
  const inapplicableTitles = report.metrics
    .filter(({ state }) => state === 'notApplicable')
    .map(({ metric }) => getMetricTitle(profile, metric).toLowerCase());
  const notes = [
    set.repCount !== null &&
      reps.length !== set.repCount &&
      `You logged ${formatCount(set.repCount, 'rep')}; the video shows ${reps.length}.`,
    // The last attempt of a recording that was cut short may well have been finished.
    unfinishedAttemptMs !== null &&
      !set.isRecordingCutShort &&
      `The attempt at ${formatClockDuration(unfinishedAttemptMs)} was not finished, so it is not compared.`,
    inapplicableTitles.length > 0 &&
      `Not checked in this exercise: ${formatList(inapplicableTitles)}.`,
    isApproximate && 'From 45°, values are approximate.',
    report.analysisVersion < ANALYSIS_VERSION && 'Measured by an earlier version of Formline.',
    'Estimates from video. Not medical advice.',
  ].filter((note) => note !== false);
  return (
    <Text preset="caption" align="center" style={styles.notes}>
      {notes.join('\n')}
    </Text>
  );
}

const styles = StyleSheet.create({ notes: { marginTop: SPACING.lg } });
