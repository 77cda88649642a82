import type { CameraAngle } from '@/exercises/identifiers';
import { BODY_PART_LABELS, CAMERA_ANGLE_PHRASES } from '@/exercises/labels';
import { getMeasurement, type BodyPart, type MeasurementId } from '@/exercises/measurements';
import type { AnalysisProfile, Phase } from '@/exercises/profiles/profile';
import type { Finding, MetricUnit } from '../setReport';
import { formatValue } from './formatValue';

export interface PhaseLabel {
  /** The value of MetricResult.phase. */
  name: string;
  wording: string;
}

/** An early-concentric extreme within this fraction of the lift counts as being at the bottom. */
const BOTTOM_FRACTION = 0.2;

/** What an OK metric says: that the reps matched, never that the form is correct. */
const MATCH_SENTENCES: Partial<Record<MeasurementId, string>> = {
  trunkRange: 'Your trunk moved about as much on every rep.',
  bodyLineAngle: 'Your hips held the same line on every rep.',
  hipElevation: 'Your hips stayed at the same height on every rep.',
  kneeNarrowing: 'Your knees followed the same path on every rep.',
  kneeOffset: 'Your front knee followed the same path on every rep.',
  heelLift: 'Your heels stayed at the same height on every rep.',
  footDisplacement: 'Your feet were equally steady on every rep.',
  neckAngle: 'Your head held the same position on every rep.',
  earClearance: 'Your shoulders stayed at the same height on every rep.',
  shoulderTilt: 'Your shoulders were equally level on every rep.',
  wristTilt: 'Your hands were equally level on every rep.',
  eccentricDuration: 'You lowered at a similar pace on every rep.',
};

export function getPhaseLabel(
  profile: AnalysisProfile,
  phase: Phase,
  liftedFraction: number,
): PhaseLabel {
  const toPositionLabel = (wording: string): PhaseLabel => ({
    name: ['bottom', 'top'].find((name) => wording.endsWith(name)) ?? 'end',
    wording,
  });
  switch (phase) {
    case 'start':
      return toPositionLabel(profile.startWording);
    case 'turnaround':
      return toPositionLabel(profile.turnaroundWording);
    case 'concentric':
      return { name: 'ascent', wording: 'as you lifted' };
    case 'earlyConcentric':
      return liftedFraction <= BOTTOM_FRACTION
        ? toPositionLabel('at the bottom')
        : { name: 'ascent', wording: 'on the way up' };
    case 'rep':
      return { name: 'rep', wording: 'during the rep' };
  }
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function joinWords(...parts: (string | null)[]): string {
  return parts.filter((part) => part !== null).join(' ');
}

export function createFinding(
  measurementId: MeasurementId,
  phaseWording: string | null,
  bestValue: number,
  worstValue: number,
): Finding {
  const { name, unit, wording } = getMeasurement(measurementId);
  const difference = formatValue(Math.abs(worstValue - bestValue), unit);
  return {
    lead: `${capitalizeText(joinWords(phaseWording && `${phaseWording},`, name))} was `,
    emphasis: `${difference} ${worstValue > bestValue ? wording.higher : wording.lower}`,
    detail: ` (${formatValue(bestValue, unit)} → ${formatValue(worstValue, unit)})`,
  };
}

export function joinFinding({ lead, emphasis, detail }: Finding): string {
  return lead + emphasis + detail;
}

export function formatMatchText(measurementId: MeasurementId, phaseWording: string | null): string {
  const subject = joinWords(getMeasurement(measurementId).name, phaseWording);
  return MATCH_SENTENCES[measurementId] ?? `${capitalizeText(subject)} held steady.`;
}

export function formatSingleValueText(
  measurementId: MeasurementId,
  phaseWording: string | null,
  value: number,
): string {
  const { name, unit } = getMeasurement(measurementId);
  return `${capitalizeText(joinWords(name, phaseWording))} was ${formatValue(value, unit)}.`;
}

export function formatUntrackedReason(hiddenBodyPart: BodyPart | null): string {
  if (!hiddenBodyPart) return 'Tracking was too unsteady to compare your reps.';
  const label = BODY_PART_LABELS[hiddenBodyPart];
  return `Your ${label} ${label === 'head' ? 'was' : 'were'} hidden or out of frame.`;
}

/** Note for an OK metric whose best and worst values differ by more than its tolerance. */
export const NEAR_TYPICAL_NOTE = 'No rep was that far from your typical one.';

export function joinNotes(...notes: (string | null)[]): string | null {
  return joinWords(...notes) || null;
}

export function formatNoiseNote(widening: number, unit: MetricUnit): string | null {
  return widening > 0
    ? `Unsteady tracking adds ${formatValue(widening, unit)} of tolerance.`
    : null;
}

export function formatNotVisibleText(
  reason: string,
  suggestedAngle: CameraAngle | null,
  isDueToAngle: boolean,
): string {
  return joinWords(
    isDueToAngle ? 'Not visible from this angle:' : 'Not visible:',
    reason.charAt(0).toLowerCase() + reason.slice(1),
    suggestedAngle && `Film from ${CAMERA_ANGLE_PHRASES[suggestedAngle]}.`,
  );
}

/** Why a tolerance is wider than its default, and which reps the metric left out. */
export function formatNote(
  measuredMetric: {
    allowanceDeg: number;
    noiseWidening: number;
    values: readonly (number | null)[];
  },
  measurementId: MeasurementId,
): string | null {
  const { unit } = getMeasurement(measurementId);
  const repNumbers = measuredMetric.values.flatMap((value, index) =>
    value === null ? index + 1 : [],
  );
  return joinNotes(
    measuredMetric.allowanceDeg > 0
      ? `Your longer femur adds ${measuredMetric.allowanceDeg}° of tolerance.`
      : null,
    formatNoiseNote(measuredMetric.noiseWidening, unit),
    repNumbers.length > 0
      ? `${repNumbers.length > 1 ? 'Reps' : 'Rep'} ${repNumbers.join(', ')} could not be measured.`
      : null,
  );
}
