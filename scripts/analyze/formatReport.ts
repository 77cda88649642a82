import type { FailureReason, MetricState } from '@/analysis/setReport';
import type { AnalysisSetup } from '@/exercises/identifiers';
import { CAMERA_ANGLE_PHRASES, getMetricTitle } from '@/exercises/labels';
import { getProfileExercise } from '@/exercises/library/builtInExercises';
import { getProfile } from '@/exercises/profiles/catalog';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { formatValue } from '@/reportText/formatValue';
import type { FileReport } from './analyzeFile';
import { formatTable } from './formatTable';

const FAILURE_TEXTS: Record<FailureReason, string> = {
  noPerson: 'No person was found.',
  noReps: 'A person was found, but no reps of this exercise.',
  noVisibleMetric: 'Reps were found, but nothing could be measured.',
};

const STATE_LABELS: Record<MetricState, string> = {
  ok: 'OK',
  flagged: 'FLAGGED',
  notVisible: 'Not visible',
  notApplicable: 'Not applicable',
  notCompared: 'Not compared',
};

function formatTime(timeMs: number): string {
  return formatValue(timeMs / 1000, 'second');
}

function formatHeadline(report: FileReport): string {
  if (report.failureReason) return FAILURE_TEXTS[report.failureReason];
  if (report.reps.length === 1) return 'One rep, so there is nothing to compare it with.';
  const result = report.metrics.find(({ metric }) => metric === report.headlineMetric);
  if (!result) return `The ${report.reps.length} reps were alike in every row that was measured.`;
  if (result.worstRepIndex === null || result.bestRepIndex === null) return result.text;
  return `Rep ${result.worstRepIndex + 1} against rep ${result.bestRepIndex + 1}: ${result.text}`;
}

function formatMetrics(report: FileReport, profile: AnalysisProfile): string[] {
  return formatTable(
    report.metrics.map(({ metric, state, worstRepIndex, text }) => [
      getMetricTitle(profile, metric),
      STATE_LABELS[state],
      state === 'flagged' && worstRepIndex !== null ? `rep ${worstRepIndex + 1}` : '',
      text,
    ]),
  );
}

function formatReps(report: FileReport, profile: AnalysisProfile): string[] {
  if (report.reps.length === 0) return [];
  const results = report.metrics.filter((result) =>
    result.repValues.some((value) => value !== null),
  );
  const getRankLabel = (index: number): string => {
    if (report.worstRepIndex === null) return '';
    if (index === report.bestRepIndex) return 'best';
    return index === report.worstRepIndex ? 'worst' : '';
  };
  return formatTable([
    ['Rep', 'Start', 'End', ...results.map(({ metric }) => getMetricTitle(profile, metric))],
    ...report.reps.map(({ index, startMs, endMs }) => [
      String(index + 1),
      formatTime(startMs),
      formatTime(endMs),
      ...results.map(({ repValues, unit }) => {
        const value = repValues[index] ?? null;
        return value === null ? '-' : formatValue(value, unit);
      }),
      getRankLabel(index),
    ]),
  ]);
}

function formatNotes({
  angleMismatch,
  isApproximate,
  cue,
  unfinishedAttemptMs,
}: FileReport): string[] {
  return [
    angleMismatch &&
      `This looks filmed from ${CAMERA_ANGLE_PHRASES[angleMismatch]}. Try --angle ${angleMismatch}.`,
    isApproximate && 'Angles measured from 45° are approximate.',
    unfinishedAttemptMs !== null &&
      `An attempt at ${formatTime(unfinishedAttemptMs)} was not finished and is not counted.`,
    cue && `Live cue at ${formatTime(cue.timeMs)}: "${cue.text}"`,
  ].filter((note) => typeof note === 'string');
}

/** Numbers the reps from 1, as the app does. */
export function formatReport(report: FileReport, setup: AnalysisSetup): string {
  const profile = getProfile(setup.profileId);
  const sections = [
    [
      `${getProfileExercise(profile.id).name} from ${CAMERA_ANGLE_PHRASES[setup.cameraAngle]}`,
      formatHeadline(report),
    ],
    formatMetrics(report, profile),
    formatReps(report, profile),
    formatNotes(report),
  ];
  return sections
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
