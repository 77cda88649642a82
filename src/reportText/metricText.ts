import type { MetricResult } from '@/analysis/setReport';
import type { AnalysisSetup } from '@/exercises/identifiers';
import { BODY_PART_LABELS, CAMERA_ANGLE_PHRASES } from '@/exercises/labels';
import { getMeasurement } from '@/exercises/measurements';
import { getProfile } from '@/exercises/profiles/catalog';
import { getMetricVisibility } from '@/exercises/visibility';
import { formatValue } from './formatValue';

const PHASE_WORDINGS: Partial<Record<MetricResult['phase'], string>> = {
  bottom: 'At the bottom, ',
  top: 'At the top, ',
  end: 'At the end of the pull, ',
  ascent: 'As you lifted, ',
};

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns why a metric is not visible; null in every other state. */
export function formatReason(result: MetricResult, setup: AnalysisSetup): string | null {
  if (result.state !== 'notVisible') return null;
  const profile = getProfile(setup.profileId);
  const visibility = getMetricVisibility(profile, result.metric, setup.cameraAngle);
  if (visibility.state === 'notVisible') return visibility.reason;
  if (result.reasonCode === 'cameraMovement') return 'The camera moved during the set.';
  if (!result.hiddenBodyPart) return 'Tracking was too unsteady to compare your reps.';
  const label = BODY_PART_LABELS[result.hiddenBodyPart];
  return `Your ${label} ${label === 'head' ? 'was' : 'were'} hidden or out of frame.`;
}

export function formatMetricText(result: MetricResult, setup: AnalysisSetup): string {
  const { state, measurementId, bestValue, worstValue, unit, suggestedAngle } = result;
  if (state === 'notApplicable' || !measurementId) return 'Does not apply to this exercise.';
  if (state === 'notVisible') {
    const advice = suggestedAngle ? ` Film from ${CAMERA_ANGLE_PHRASES[suggestedAngle]}.` : '';
    return `${formatReason(result, setup)}${advice}`;
  }
  const { name, wording } = getMeasurement(measurementId);
  const subject = capitalizeText(`${PHASE_WORDINGS[result.phase] ?? ''}${name}`);
  if (bestValue === null || worstValue === null) {
    const value = bestValue ?? worstValue;
    return value === null
      ? 'Too few whole reps were filmed.'
      : `${subject} was ${formatValue(value, unit)}.`;
  }
  const difference = formatValue(Math.abs(worstValue - bestValue), unit);
  const direction = worstValue > bestValue ? wording.higher : wording.lower;
  return `${subject} was ${difference} ${direction} (${formatValue(bestValue, unit)} → ${formatValue(worstValue, unit)}).`;
}
