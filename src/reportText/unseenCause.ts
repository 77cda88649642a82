import { isEssentialMetric, isPoseMetric } from '@/analysis/repValues';
import type { ReasonCode, SetReport } from '@/analysis/setReport';
import type { AnalysisSetup, CameraAngle } from '@/exercises/identifiers';
import { BODY_PART_LABELS, CAMERA_ANGLE_PHRASES } from '@/exercises/labels';
import { getProfile } from '@/exercises/profiles/catalog';
import { formatList } from './formatList';
import { capitalizeText } from './richText';

export type UnseenCode = Exclude<ReasonCode, 'tooFewReps' | 'noCompleteLowering'>;

/** Why too little of a set was measured. */
export interface UnseenCause {
  code: UnseenCode;
  /** "Hips hidden" */
  label: string;
  /** "Your hips and knees were hidden or out of frame, so your form was not checked." */
  sentence: string;
  /** The angle to film the next set from. */
  suggestedAngle: CameraAngle;
}

const CONSEQUENCE = 'so your form was not checked.';

/** Returns the cause that the lifter should remove first, for a noVisibleMetric report. */
export function getUnseenCause(report: SetReport | null, setup: AnalysisSetup): UnseenCause {
  const { cameraAngle } = setup;
  const { blockedAngles, supportedAngles, recommendedAngles } = getProfile(setup.profileId);
  const suggestedAngle = recommendedAngles.includes(cameraAngle)
    ? cameraAngle
    : recommendedAngles[0];
  if (!supportedAngles.includes(cameraAngle)) {
    const reason = blockedAngles?.[cameraAngle];
    const start = `This exercise does not show from ${CAMERA_ANGLE_PHRASES[cameraAngle]}, ${CONSEQUENCE}`;
    const sentence = reason ? `${start} ${reason}` : start;
    return { code: 'cameraAngle', label: 'Angle hides it', sentence, suggestedAngle };
  }

  // Hidden feet or a hidden head never make a set fail.
  const results = (report?.metrics ?? []).filter(
    ({ metric }) => isEssentialMetric(metric) || !isPoseMetric(metric),
  );
  const hasReason = (code: ReasonCode): boolean =>
    results.some(({ reasonCode }) => reasonCode === code);
  if (hasReason('hiddenBodyPart')) {
    const parts = [
      ...new Set(
        results.flatMap(({ hiddenBodyPart: part }) => (part ? BODY_PART_LABELS[part] : [])),
      ),
    ];
    const subject = parts.length > 0 ? `Your ${formatList(parts)} were` : 'Part of your body was';
    return {
      code: 'hiddenBodyPart',
      label: `${capitalizeText(parts[0] ?? 'body')} not seen`,
      sentence: `${subject} hidden or out of frame, ${CONSEQUENCE}`,
      suggestedAngle:
        results.find((result) => result.hiddenBodyPart && result.suggestedAngle)?.suggestedAngle ??
        suggestedAngle,
    };
  }
  if (hasReason('cameraMovement')) {
    const sentence = `The camera moved during the set, ${CONSEQUENCE}`;
    return { code: 'cameraMovement', label: 'Camera moved', sentence, suggestedAngle };
  }
  const sentence = `Your movement could not be followed steadily, ${CONSEQUENCE}`;
  return { code: 'unsteadyTracking', label: 'Hard to follow', sentence, suggestedAngle };
}
