import {
  getSpread,
  isCompared,
  listRepValues,
  listUnmeasuredRepIndices,
} from '@/analysis/repValues';
import type { MetricResult, SetReport } from '@/analysis/setReport';
import { CAMERA_ANGLES, type AnalysisSetup } from '@/exercises/identifiers';
import { BODY_PART_LABELS, CAMERA_ANGLE_PHRASES, getMetricTitle } from '@/exercises/labels';
import { getProfile } from '@/exercises/profiles/catalog';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { getMetricVisibility } from '@/exercises/visibility';
import { formatRepSentence, formatSingleRepSentence } from './changeSentence';
import { formatList, formatRepList } from './formatList';
import { formatTolerance, formatValue } from './formatValue';
import { capitalizeText, composeText, emphasize, joinSentences, type RichText } from './richText';
import { formatExemption, formatSpreadSentence } from './spreadSentence';
import { getScaleNote } from './wording';

/** Returns why a metric is not visible; null in every other state. */
export function formatReason(result: MetricResult, setup: AnalysisSetup): string | null {
  if (result.state !== 'notVisible') return null;
  switch (result.reasonCode) {
    case 'cameraAngle': {
      const profile = getProfile(setup.profileId);
      const visibility = getMetricVisibility(profile, result.metric, setup.cameraAngle);
      return visibility.state === 'notVisible' ? visibility.reason : 'This angle did not show it.';
    }
    case 'cameraMovement':
      return 'The camera moved during the set.';
    case 'hiddenBodyPart': {
      if (!result.hiddenBodyPart) return 'Part of your body was hidden or out of frame.';
      const label = BODY_PART_LABELS[result.hiddenBodyPart];
      return `Your ${label} ${label === 'head' ? 'was' : 'were'} hidden or out of frame.`;
    }
    default:
      return 'Tracking was too unsteady to compare your reps.';
  }
}

function formatNotVisibleSentence(result: MetricResult, setup: AnalysisSetup): RichText {
  const reason = formatReason(result, setup) ?? '';
  return joinSentences(
    result.reasonCode === 'cameraAngle' ? 'Not visible from this angle:' : 'Not visible:',
    reason.charAt(0).toLowerCase() + reason.slice(1),
    result.suggestedAngle && `Film from ${CAMERA_ANGLE_PHRASES[result.suggestedAngle]}.`,
  );
}

/** Returns one line per suggested angle, such as "Film from the front to see knee path". */
export function formatAngleAdvice(profile: AnalysisProfile, results: MetricResult[]): string[] {
  return CAMERA_ANGLES.flatMap((angle) => {
    const titles = results
      .filter(({ suggestedAngle }) => suggestedAngle === angle)
      .map(({ metric }) => getMetricTitle(profile, metric).toLowerCase());
    return titles.length > 0
      ? `Film from ${CAMERA_ANGLE_PHRASES[angle]} to see ${formatList(titles)}`
      : [];
  });
}

function formatNotComparedSentence(result: MetricResult): RichText {
  if (result.metric === 'consistency') return composeText`Needs three or more whole reps in view.`;
  const [repValue] = listRepValues(result.repValues);
  if (repValue) return formatSingleRepSentence(result, repValue.repIndex);
  return result.metric === 'tempo'
    ? composeText`No complete lowering was filmed.`
    : composeText`No rep could be measured.`;
}

function formatVariationSentence(
  profile: AnalysisProfile,
  report: SetReport,
  result: MetricResult,
): RichText {
  const { state, worstValue: variation, tolerance, worstRepIndex } = result;
  const repSentence =
    state === 'flagged' && worstRepIndex !== null
      ? formatRepSentence(profile, report, result, {
          repIndex: worstRepIndex,
          referenceRepIndex: null,
        })
      : null;
  // A partial rep flags a set whose variation is within the tolerance, or was not computed.
  if (variation === null || (repSentence && variation <= tolerance)) return repSentence ?? [];
  const amount = emphasize(formatValue(variation, 'percent'));
  const exemption = state === 'ok' && variation > tolerance;
  return joinSentences(
    repSentence,
    composeText`Your range varied by ${amount} of its average from rep to rep.`,
    exemption ? formatExemption(result.exemption ?? 'smallDifference') : null,
  );
}

/** Returns what a metric found, in any state. */
export function formatMetricSentence(
  report: SetReport,
  result: MetricResult,
  setup: AnalysisSetup,
): RichText {
  const profile = getProfile(setup.profileId);
  const { state, measurementId, worstRepIndex, bestRepIndex } = result;
  if (state === 'notVisible') return formatNotVisibleSentence(result, setup);
  if (state === 'notApplicable' || !measurementId) {
    return composeText`Does not apply to this exercise.`;
  }
  if (state === 'notCompared') return formatNotComparedSentence(result);
  if (result.metric === 'consistency') return formatVariationSentence(profile, report, result);
  if (state === 'flagged' && worstRepIndex !== null) {
    const reps = { repIndex: worstRepIndex, referenceRepIndex: bestRepIndex };
    return formatRepSentence(profile, report, result, reps);
  }
  const spread = getSpread(result);
  return spread
    ? formatSpreadSentence(profile, { ...result, measurementId }, spread)
    : formatNotComparedSentence(result);
}

/** Returns "34° to 36°" for a metric without a flag; null when it has no value. */
export function formatMetricValues(result: MetricResult): string | null {
  const { unit, repValues, worstValue } = result;
  if (result.metric === 'consistency') {
    return worstValue === null ? null : formatValue(worstValue, unit);
  }
  const values = listRepValues(repValues).map(({ value }) => value);
  if (values.length === 0) return null;
  const bounds = new Set([Math.min(...values), Math.max(...values)]);
  return [...bounds].map((value) => formatValue(value, unit)).join(' to ');
}

/** Returns "Tolerance 13°, with 5° for your longer femur." */
function formatToleranceNote(result: MetricResult): string {
  const { tolerance, femurAllowance, noiseAllowance, minDifference, unit } = result;
  const allowances = [
    femurAllowance > 0 && `${formatTolerance(femurAllowance, unit)} for your longer femur`,
    noiseAllowance > 0 && `${formatTolerance(noiseAllowance, unit)} for tracking noise`,
  ].filter((allowance) => allowance !== false);
  const basis = { tempo: ' of the lowering time', consistency: ' of variation' } as const;
  const suffix =
    result.metric === 'tempo' || result.metric === 'consistency' ? basis[result.metric] : '';
  const detail = allowances.length > 0 ? `, with ${allowances.join(' and ')}` : '';
  const minimum = minDifference
    ? `, and at least ${formatValue(minDifference, unit).replace(' ', '\u00A0')}`
    : '';
  return `Tolerance ${formatTolerance(tolerance, unit)}${suffix}${detail}${minimum}.`;
}

/** Returns what 0 means, the tolerance used and the reps left out; null unless the metric compared reps. */
export function formatMetricNote(result: MetricResult): string | null {
  if (!isCompared(result)) return null;
  const repIndices = listUnmeasuredRepIndices(result.repValues);
  const omission = ` ${capitalizeText(formatRepList(repIndices))} could not be measured.`;
  const scaleNote = result.measurementId && getScaleNote(result.measurementId);
  return (
    (scaleNote ? `${scaleNote} ` : '') +
    formatToleranceNote(result) +
    (repIndices.length > 0 ? omission : '')
  );
}
