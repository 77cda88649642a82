import type { AnalysisProfile } from '@/exercises/profiles/profile';

import type { Joints, KeypointName } from '@/pose/poseSequence';

const TRUNK: readonly KeypointName[] = ['leftShoulder', 'rightShoulder', 'leftHip', 'rightHip'];
const LEGS: readonly KeypointName[] = ['leftKnee', 'rightKnee', 'leftAnkle', 'rightAnkle'];
const ARMS: readonly KeypointName[] = ['leftElbow', 'rightElbow', 'leftWrist', 'rightWrist'];

/**
 * A frame whose confidence is below this fraction of the last one's has a misplaced skeleton.
 */
const MIN_CONFIDENCE_RATIO = 0.65;

/** A drop that lasts longer is the lifter moving behind something. */
const MAX_GLITCH_DURATION_MS = 250;

/**
 * Returns a predicate over consecutive frames that detects a brief loss of the body, which the
 * median filter cannot remove.
 */
export function createGlitchDetector(
  profile: AnalysisProfile,
): (timeMs: number, joints: Joints) => boolean {
  const names = [...TRUNK, ...(profile.anchor === 'ankle' ? LEGS : ARMS)];
  let lastConfidence = 0;
  let lastValidFrameMs = -Infinity;
  return (timeMs, joints) => {
    const confidence = names.reduce((sum, name) => sum + joints[name].confidence, 0);
    const isRecent = timeMs - lastValidFrameMs <= MAX_GLITCH_DURATION_MS;
    if (isRecent && confidence < lastConfidence * MIN_CONFIDENCE_RATIO) return true;
    lastConfidence = confidence;
    lastValidFrameMs = timeMs;
    return false;
  };
}
