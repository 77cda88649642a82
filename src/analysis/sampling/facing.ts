import type { BodyPart } from '@/exercises/measurements';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import type { SidedPose } from './bodyPose';
import { getMidpoint } from './geometry';

/** The front shin is the more upright one, since the rear foot rests on a bench. */
export function isRightLegInFront({ left, right }: SidedPose): boolean {
  return right.knee.y - right.ankle.y > left.knee.y - left.ankle.y;
}

/** In pixels; positive when forward is toward the frame's right. */
export function measureForward({ posture }: AnalysisProfile, pose: SidedPose): number {
  const getX = (bodyPart: BodyPart): number => getMidpoint(pose, bodyPart).x;
  if (posture === 'supine') return getX('hip') - getX('shoulder');
  if (posture === 'prone' || posture === 'bentOver') return getX('shoulder') - getX('hip');
  // The nose is ahead of the ears, and a knee bends forward even when plates hide the head.
  return 2 * (getX('nose') - getX('ear')) + getX('knee') - (getX('hip') + getX('ankle')) / 2;
}

/** In pixels; positive when the midline is right of the front leg. 0 without a split stance. */
export function measureInward({ workingLimb }: AnalysisProfile, pose: SidedPose): number {
  if (workingLimb !== 'leg') return 0;
  return getMidpoint(pose, 'hip').x - (isRightLegInFront(pose) ? pose.right : pose.left).hip.x;
}
