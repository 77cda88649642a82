import type { AnalysisSetup } from '@/exercises/identifiers';
import { BODY_PART_LABELS } from '@/exercises/labels';
import type { BodyPart } from '@/exercises/measurements';
import { getProfile } from '@/exercises/profiles/catalog';
import { getRequiredBodyParts } from '@/exercises/visibility';
import type { Joints, Keypoint, KeypointName } from '@/pose/poseSequence';

export type Framing =
  | { state: 'inFrame' }
  | { state: 'noPerson' }
  | { state: 'cutOff'; advice: string; detail: string };

/** The model holds a keypoint that has left the picture near its edge. */
const EDGE_MARGIN = 0.015;

/** Extremities come first, since the advice names the first part that is out of frame. */
const KEYPOINTS_IN_NAMING_ORDER: readonly [BodyPart, KeypointName, KeypointName][] = [
  ['toe', 'leftToe', 'rightToe'],
  ['ankle', 'leftAnkle', 'rightAnkle'],
  ['ear', 'leftEar', 'rightEar'],
  ['wrist', 'leftWrist', 'rightWrist'],
  ['knee', 'leftKnee', 'rightKnee'],
  ['elbow', 'leftElbow', 'rightElbow'],
  ['shoulder', 'leftShoulder', 'rightShoulder'],
  ['hip', 'leftHip', 'rightHip'],
];

/** Whether every keypoint that the exercise needs from this angle is inside the picture. */
export function checkFraming(joints: Joints | null, setup: AnalysisSetup): Framing {
  if (!joints) return { state: 'noPerson' };
  const profile = getProfile(setup.profileId);
  const cutOffParts = KEYPOINTS_IN_NAMING_ORDER.filter(([, leftName, rightName]) => {
    const left = joints[leftName];
    const right = joints[rightName];
    // From the side the far limb is extrapolated, so only the near one must be in the frame.
    if (setup.cameraAngle === 'side') return isCutOff(left.z <= right.z ? left : right);
    return isCutOff(left) || isCutOff(right);
  }).map(([bodyPart]) => bodyPart);
  if (cutOffParts.length === 0) return { state: 'inFrame' };

  const requiredParts = getRequiredBodyParts(profile, setup.cameraAngle);
  const bodyPart = cutOffParts.find((candidate) => requiredParts.includes(candidate));
  if (!bodyPart) return { state: 'inFrame' };
  const label = BODY_PART_LABELS[bodyPart];
  return {
    state: 'cutOff',
    // A lifter on a bench or a machine cannot step anywhere.
    advice: profile.posture === 'upright' ? 'Step back' : 'Move phone',
    detail: `Your ${label} ${label === 'head' ? 'is' : 'are'} out of frame.`,
  };
}

function isCutOff({ x, y }: Keypoint): boolean {
  return Math.min(x, y, 1 - x, 1 - y) < EDGE_MARGIN;
}
