import { computeMedianOfThree } from '@/math/statistics';
import { type BodyPoints, mapBodyParts, type SidedPose } from './bodyPose';

/** Returns `current` with the median of the three poses in each coordinate. */
export function filterPose(previous: SidedPose, current: SidedPose, next: SidedPose): SidedPose {
  return {
    timeMs: current.timeMs,
    left: filterPoints(previous.left, current.left, next.left),
    right: filterPoints(previous.right, current.right, next.right),
  };
}

function filterPoints(previous: BodyPoints, current: BodyPoints, next: BodyPoints): BodyPoints {
  return mapBodyParts((bodyPart) => {
    const first = previous[bodyPart];
    const second = current[bodyPart];
    const third = next[bodyPart];
    return {
      x: computeMedianOfThree(first.x, second.x, third.x),
      y: computeMedianOfThree(first.y, second.y, third.y),
      confidence: (first.confidence + second.confidence + third.confidence) / 3,
    };
  });
}
