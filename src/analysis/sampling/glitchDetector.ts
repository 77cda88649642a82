import type { Exercise } from '@/exercises/exercise';
import type { Joints, KeypointName } from '@/pose/poseSequence';

const TRUNK: readonly KeypointName[] = ['leftShoulder', 'rightShoulder', 'leftHip', 'rightHip'];
const LEGS: readonly KeypointName[] = ['leftKnee', 'rightKnee', 'leftAnkle', 'rightAnkle'];
const ARMS: readonly KeypointName[] = ['leftElbow', 'rightElbow', 'leftWrist', 'rightWrist'];

/** A frame whose confidence falls below this share of the recent level has a misplaced skeleton. */
const MIN_CONFIDENCE_RATIO = 0.65;

/** A drop that lasts longer is the lifter moving behind something. */
const MAX_GLITCH_DURATION_MS = 250;

/** How far each frame moves the recent level toward its own confidence. */
const LEVEL_GAIN = 0.4;

/** Tells, for consecutive frames, whether the model briefly lost the body. The median cannot. */
export function createGlitchDetector(
  exercise: Exercise,
): (timeMs: number, joints: Joints) => boolean {
  const names = [...TRUNK, ...(exercise.anchor === 'ankle' ? LEGS : ARMS)];
  let level = 0;
  let lastGoodMs = -Infinity;
  return (timeMs, joints) => {
    const confidence = names.reduce((sum, name) => sum + joints[name].confidence, 0);
    const isRecent = timeMs - lastGoodMs <= MAX_GLITCH_DURATION_MS;
    if (isRecent && confidence < level * MIN_CONFIDENCE_RATIO) return true;
    level = isRecent ? level + (confidence - level) * LEVEL_GAIN : confidence;
    lastGoodMs = timeMs;
    return false;
  };
}
