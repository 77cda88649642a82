import type { SetReport } from '@/analysis/setReport';
import type { AnalysisSetup, Metric } from '@/exercises/identifiers';
import { getProfile } from '@/exercises/profiles/catalog';
import { formatValuePair } from './formatValue';
import { formatHeadline } from './headline';
import { getNextSetCue } from './nextSetCue';
import { toPlainText } from './richText';
import { findSetFinding } from './setFinding';

/** An analysed set in one line. Every field but headline is null without a flag. */
export interface SetAnswer {
  /** "Chest dropped on reps 4 and 5" */
  headline: string;
  /** "Chest up at the bottom" */
  cue: string | null;
  metric: Metric | null;
  /** "41° → 55°" */
  values: string | null;
}

/** Describes the flag of `metric` when it has one, and otherwise the report's leading flag. */
export function getSetAnswer(
  report: SetReport,
  { profileId }: Pick<AnalysisSetup, 'profileId'>,
  metric?: Metric,
): SetAnswer {
  const profile = getProfile(profileId);
  const finding = findSetFinding(report, metric) ?? findSetFinding(report);
  const change = finding?.change;
  return {
    headline: toPlainText(formatHeadline(profile, report, finding)),
    cue: finding && getNextSetCue(profile, finding).text,
    metric: finding?.metric ?? null,
    values: change ? formatValuePair(change.fromValue, change.toValue, change.unit) : null,
  };
}
