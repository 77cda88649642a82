import { isCompared, listFlaggedRepIndices } from '@/analysis/repValues';
import type { MetricResult, SetReport } from '@/analysis/setReport';
import { METRICS, type AnalysisSetup, type Metric } from '@/exercises/identifiers';
import { getMetricTitle } from '@/exercises/labels';
import { getProfile } from '@/exercises/profiles/catalog';
import { formatRepSentence } from './changeSentence';
import { listFacts } from './facts';
import { formatList } from './formatList';
import { findNotableSlowdown, findWideSpreadResult, formatHeadline } from './headline';
import { formatMetricSentence } from './metricText';
import { composeText, joinSentences, type RichText } from './richText';
import { formatSetComparisonSentence, type SetNames } from './setComparisonText';
import { findSetFinding, listSetFlags } from './setFinding';

/** What the lifter is looking at. */
export interface LeadSubject {
  result: MetricResult;
  /** False while the report shows its default metric. */
  isMetricSelected: boolean;
  /** Null until a rep is selected. */
  reps: { repIndex: number; referenceRepIndex: number | null } | null;
}

export interface Lead {
  headline: RichText;
  sentence: RichText;
}

/** Returns the metric to show first: that of the leading flag, or else one with a wide spread. */
export function findLeadingMetric(report: SetReport): Metric | undefined {
  return (findSetFinding(report) ?? findWideSpreadResult(report))?.metric;
}

/** Returns the metrics in which a rep is flagged, except for a flag that `result` shows. */
export function listOtherFlags(
  report: SetReport,
  result: MetricResult,
  repIndex: number,
): Metric[] {
  const shownMetric = result.flaggedRepIndices.includes(repIndex) ? result.metric : null;
  return METRICS.filter(
    (metric) => metric !== shownMetric && listFlaggedRepIndices(report, metric).includes(repIndex),
  );
}

/** A set without a flag still has something to say: a slowdown, or else a fact. */
function formatUnflaggedSentence(report: SetReport, metricSentence: RichText): RichText {
  const slowdown = findNotableSlowdown(report);
  if (slowdown) return joinSentences(composeText`${slowdown.text}.`, metricSentence);
  const [fact] = listFacts(report);
  const advice = report.reps.length === 1 ? 'Film two or more reps to compare them.' : null;
  return joinSentences(metricSentence, fact ? `${fact.text}.` : null, advice);
}

function formatSentence(
  report: SetReport,
  setup: AnalysisSetup,
  { result, isMetricSelected, reps }: LeadSubject,
  setNames: SetNames,
): RichText {
  const profile = getProfile(setup.profileId);
  if (reps) {
    const titles = listOtherFlags(report, result, reps.repIndex).map((metric) =>
      getMetricTitle(profile, metric).toLowerCase(),
    );
    const remark = titles.length > 0 ? `It is flagged in ${formatList(titles)}.` : null;
    return joinSentences(formatRepSentence(profile, report, result, reps), remark);
  }
  const metricSentence = formatMetricSentence(report, result, setup);
  if (result.state === 'flagged') return metricSentence;
  const setFlag = listSetFlags(report).find(({ metric }) => metric === result.metric);
  if (setFlag) return formatSetComparisonSentence(profile, setFlag, setNames);
  return isMetricSelected ? metricSentence : formatUnflaggedSentence(report, metricSentence);
}

/** Returns the headline of a report and the measured sentence below it. */
export function formatLead(
  report: SetReport,
  setup: AnalysisSetup,
  subject: LeadSubject,
  setNames: SetNames,
): Lead {
  const profile = getProfile(setup.profileId);
  const { result } = subject;
  const metricFinding = findSetFinding(report, result.metric);
  const sentence = formatSentence(report, setup, subject, setNames);
  // The set's own headline would be wrong above a metric that it is not about.
  if (!metricFinding && findSetFinding(report)) {
    const verdict = isCompared(result) ? 'was not flagged' : 'was not compared';
    return {
      headline: composeText`${getMetricTitle(profile, result.metric)} ${verdict}`,
      sentence,
    };
  }
  return { headline: formatHeadline(profile, report, metricFinding), sentence };
}
