import { getPoseAt, toFramePosition } from '@/analysis/bodyTrack';
import { MIN_CONFIDENCE, type BodyPose, type Point } from '@/analysis/sampling/bodyPose';
import { getMidpoint } from '@/analysis/sampling/geometry';
import { BODY_PARTS, getMeasurement, type BodyPart } from '@/exercises/measurements';
import type { ComparedRep, RepComparison } from '@/figure/overlay/comparison';
import type { OverlaySource } from '@/figure/overlay/overlaySource';
import { getKeyStep, listStepTimesMs } from '@/figure/overlay/phaseMap';
import { getFixedPart } from '@/figure/overlay/retargetPose';
import { getItem } from '@/math/arrays';
import { clamp } from '@/math/clamp';
import type { Size } from '@/math/size';
import { computeDistance, type Vector2 } from '@/math/vector';

/** Margin around the body for the hands and weights, as a fraction of its extent. */
const CROP_MARGINS = { preferred: 0.12, minimum: 0.03 };

/** Distance from the ears to the outline of the head and hair, in trunk lengths. */
const HEAD_RADIUS = 0.4;

/** Anchor distance between two reps, in trunk lengths, above which their frames are aligned. */
const MIN_ALIGNED_DISTANCE = 0.15;

/** A rep at one step of phase. */
export interface FrameSample {
  timeMs: number;
  /** The measured segments as polylines, in fractions of the frame. */
  chains: Vector2[][];
  /** Moves the frame and its chains onto the other rep's, in fractions of the frame. */
  shift: Vector2;
}

export interface Rectangle extends Size, Vector2 {}

function listChains(source: OverlaySource, { result }: RepComparison, pose: BodyPose): Point[][] {
  const { profile, cameraAngle } = source;
  const rangeId = profile.metrics.depth?.measurementId ?? result.measurementId;
  const { bodyParts: measuredParts, plane } = getMeasurement(result.measurementId);
  // Tempo and consistency show the limb that sets the range.
  const parts: readonly BodyPart[] =
    plane === 'time' ? getMeasurement(rangeId).bodyParts : measuredParts;
  const [firstPart] = parts;
  if (firstPart && parts.length === 1) return [[pose.left[firstPart], pose.right[firstPart]]];
  // Except in a side view, the midpoint of two limbs is on neither, so both sides are drawn.
  const isOnLimbs =
    parts.some((part) => part === 'knee' || part === 'elbow') || !parts.includes('hip');
  const isTwoSided = cameraAngle !== 'side' && isOnLimbs && !profile.workingLimb;
  const sides = isTwoSided ? [pose.left, pose.right] : [pose.center];
  return sides.map((points) => parts.map((part) => points[part]));
}

/**
 * Returns one sample per phase step, so that equal indices of two reps have the same phase. shift
 * is zero, which keeps the background sharp, unless the anchors are more than MIN_ALIGNED_DISTANCE
 * apart.
 */
export function listFrameSamples(
  source: OverlaySource,
  comparison: RepComparison,
  comparedRep: ComparedRep,
): FrameSample[] {
  const { track, profile } = source;
  const { subject } = comparison;
  const keyStep = getKeyStep(source, subject);
  const subjectTimesMs = listStepTimesMs(source, subject.rep);
  subjectTimesMs[keyStep] = subject.keyTimeMs;
  const timesMs =
    comparedRep === subject ? subjectTimesMs : listStepTimesMs(source, comparedRep.rep);

  const getAnchor = (repTimesMs: number[], step: number): Point =>
    getPoseAt(track, getItem(repTimesMs, step)).center[getFixedPart(profile)];
  const [keyAnchor, subjectKeyAnchor] = [
    getAnchor(timesMs, keyStep),
    getAnchor(subjectTimesMs, keyStep),
  ];
  const isAligned =
    Math.min(keyAnchor.confidence, subjectKeyAnchor.confidence) >= MIN_CONFIDENCE &&
    computeDistance(keyAnchor, subjectKeyAnchor) > MIN_ALIGNED_DISTANCE * track.lengths.trunk;

  return timesMs.map((timeMs, step) => {
    const chains = listChains(source, comparison, getPoseAt(track, timeMs));
    const from = toFramePosition(track, getAnchor(timesMs, step));
    const to = isAligned ? toFramePosition(track, getAnchor(subjectTimesMs, step)) : from;
    return {
      timeMs: Math.round(timeMs),
      chains: chains.map((chain) => chain.map((point) => toFramePosition(track, point))),
      shift: { x: to.x - from.x, y: to.y - from.y },
    };
  });
}

/** Returns the frame's bounds on stage at the largest scale that keeps samples visible. */
export function computeFrameBounds(
  { track }: OverlaySource,
  samples: readonly Pick<FrameSample, 'timeMs'>[],
  stage: Size,
): Rectangle {
  // A trunk seen from the foot end is foreshortened.
  const headRadius = HEAD_RADIUS * Math.max(track.lengths.trunk, track.lengths.shin);
  const positions = samples.flatMap(({ timeMs }) => {
    const pose = getPoseAt(track, timeMs);
    const joints = BODY_PARTS.flatMap((part) => [pose.left[part], pose.right[part]]).map((point) =>
      toFramePosition(track, point),
    );
    const ear = toFramePosition(track, getMidpoint(pose, 'ear'));
    const headCorners = [-1, 1].map((sign) => ({
      x: ear.x + (sign * headRadius) / track.size.width,
      y: ear.y + (sign * headRadius) / track.size.height,
    }));
    return [...joints, ...headCorners];
  });
  const getRange = (axis: 'x' | 'y'): { midpoint: number; extent: number } => {
    const values = positions.map((position) => clamp(position[axis], 0, 1));
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return { midpoint: (min + max) / 2, extent: max - min };
  };
  const [xRange, yRange] = [getRange('x'), getRange('y')];
  const getScale = (margin: number): number =>
    Math.min(
      stage.width / (Math.min(1, xRange.extent * (1 + 2 * margin)) * track.size.width),
      stage.height / (Math.min(1, yRange.extent * (1 + 2 * margin)) * track.size.height),
    );
  // The margin shrinks to CROP_MARGINS.minimum before the frame is letterboxed.
  const coverScale = Math.max(stage.width / track.size.width, stage.height / track.size.height);
  const scale = clamp(coverScale, getScale(CROP_MARGINS.preferred), getScale(CROP_MARGINS.minimum));
  const width = track.size.width * scale;
  const height = track.size.height * scale;
  const getOffset = (stageLength: number, frameLength: number, midpoint: number): number =>
    frameLength <= stageLength
      ? (stageLength - frameLength) / 2
      : clamp(stageLength / 2 - midpoint * frameLength, stageLength - frameLength, 0);
  return {
    x: getOffset(stage.width, width, xRange.midpoint),
    y: getOffset(stage.height, height, yRange.midpoint),
    width,
    height,
  };
}
