import type { MetricState, Rep } from '@/analysis/setReport';
import type { FilmingSetup } from '@/domain/filmingSetup';
import type { AnalysisSetup } from '@/exercises/identifiers';
import { CAMERA_ANGLE_PHRASES, getMetricTitle } from '@/exercises/labels';
import { findBuiltInExercise } from '@/exercises/library/builtInExercises';
import { getProfile } from '@/exercises/profiles/catalog';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { listFacts } from '@/reportText/facts';
import { formatRepList } from '@/reportText/formatList';
import { formatValue } from '@/reportText/formatValue';
import { summarizeLiftSpeed } from '@/reportText/liftSpeed';
import { toPlainText } from '@/reportText/richText';
import { getSetAnswer } from '@/reportText/setAnswer';
import { findUnconfirmedCue } from '@/reportText/setFinding';
import { getUnseenCause } from '@/reportText/unseenCause';
import type { FileReport } from './analyzeFile';
import { formatTable } from './formatTable';

const FAILURE_TEXTS = {
  noPerson: 'No person was found.',
  noReps: 'A person was found, but no reps of this exercise.',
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

function formatAnswer(report: FileReport, setup: AnalysisSetup): string[] {
  if (report.failureReason === 'noVisibleMetric') return [getUnseenCause(report, setup).sentence];
  if (report.failureReason) return [FAILURE_TEXTS[report.failureReason]];
  const { headline, cue } = getSetAnswer(report, setup);
  return cue === null ? [headline] : [headline, `Cue for your next set: ${cue}`];
}

function formatMetrics(report: FileReport, profile: AnalysisProfile): string[] {
  return formatTable(
    report.metrics.map(({ metric, state, flaggedRepIndices, text, note }) => [
      getMetricTitle(profile, metric),
      STATE_LABELS[state],
      flaggedRepIndices.length > 0 ? formatRepList(flaggedRepIndices) : '',
      note ? `${text} ${note}` : text,
    ]),
  );
}

function formatSetComparison({ setComparison }: FileReport, profile: AnalysisProfile): string[] {
  if (!setComparison) return [];
  const { isSamePosition, metrics } = setComparison;
  if (metrics.length === 0)
    return ['No check was measured in both this set and the reference set.'];
  return [
    isSamePosition
      ? 'Against the reference set'
      : 'Against the reference set: filmed from another position, so approximate and never flagged',
    ...formatTable(
      metrics.map(({ metric, state, text }) => [
        getMetricTitle(profile, metric),
        isSamePosition ? STATE_LABELS[state] : '',
        text,
      ]),
    ),
  ];
}

function formatFacts(report: FileReport): string[] {
  if (report.status === 'failed') return [];
  const speed = summarizeLiftSpeed(report);
  return [
    ...(speed ? [`${toPlainText(speed.text)}. ${speed.detail}`] : []),
    ...listFacts(report).map(({ text, detail }) => `${text}. ${detail ?? ''}`.trim()),
  ];
}

function formatReps(report: FileReport, profile: AnalysisProfile): string[] {
  if (report.reps.length === 0) return [];
  const results = report.metrics.filter((result) =>
    result.repValues.some((value) => value !== null),
  );
  const formatRemarks = ({ index, isPartial }: Rep): string =>
    [
      report.headlineMetric !== null && index === report.bestRepIndex && 'best',
      results.some(({ flaggedRepIndices }) => flaggedRepIndices.includes(index)) && 'flagged',
      isPartial && 'partial',
    ]
      .filter(Boolean)
      .join(', ');
  return formatTable([
    [
      'Rep',
      'Start',
      'End',
      'Speed',
      ...results.map(({ metric }) => getMetricTitle(profile, metric)),
    ],
    ...report.reps.map((rep) => [
      String(rep.index + 1),
      formatTime(rep.startMs),
      formatTime(rep.endMs),
      rep.relativeSpeedPercent === null ? '-' : formatValue(rep.relativeSpeedPercent, 'percent'),
      ...results.map(({ repValues, unit }) => {
        const value = repValues[rep.index] ?? null;
        return value === null ? '-' : formatValue(value, unit);
      }),
      formatRemarks(rep),
    ]),
  ]);
}

function formatNotes(report: FileReport): string[] {
  const { angleMismatch, isApproximate, cue, unfinishedAttemptMs } = report;
  return [
    angleMismatch &&
      `This looks filmed from ${CAMERA_ANGLE_PHRASES[angleMismatch]}. Try --angle ${angleMismatch}.`,
    isApproximate && 'Angles measured from 45° are approximate.',
    unfinishedAttemptMs !== null &&
      `An attempt at ${formatTime(unfinishedAttemptMs)} was not finished and is not counted.`,
    cue && `Live cue at ${formatTime(cue.timeMs)}: "${cue.text}"`,
    findUnconfirmedCue(report) &&
      'The live cue could not be confirmed: that rep is not flagged for it.',
  ].filter((note) => typeof note === 'string');
}

/** Numbers the reps from 1, as the app does. */
export function formatReport(report: FileReport, setup: FilmingSetup): string {
  const profile = getProfile(setup.profileId);
  const sections = [
    [
      `${findBuiltInExercise(setup.exerciseId)?.name} from ${CAMERA_ANGLE_PHRASES[setup.cameraAngle]}`,
      ...formatAnswer(report, setup),
    ],
    formatMetrics(report, profile),
    formatSetComparison(report, profile),
    formatFacts(report),
    formatReps(report, profile),
    formatNotes(report),
  ];
  return sections
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
