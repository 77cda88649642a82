import type { BodyPose, Point } from '../../../analysis/bodyPose';
import { getPoseAt, toFramePosition } from '../../../analysis/bodyTrack';
import { BODY_PARTS, getMeasurement, type BodyPart } from '../../../exercises/measurements';
import type { ComparedRep, Comparison } from '../../../figure/overlay/comparison';
import type { Size } from '../../../figure/overlay/overlayLayout';
import type { OverlaySource } from '../../../figure/overlay/overlaySource';
import { getKeyStep, listStepTimesMs } from '../../../figure/overlay/phaseMap';
import { clamp } from '../../../figure/vector';
import type { ScreenPoint } from '../../../ui/polarPoint';

/** Room around the keypoints for the head, the hands and the weights, as a fraction of their extent. */
const CROP_MARGIN = 0.18;

/** A rep at one step of phase. */
export interface FrameSample {
  timeMs: number;
  /** The measured segments as polylines, in fractions of the frame. */
  chains: ScreenPoint[][];
}

export interface Rectangle extends Size, ScreenPoint {}

function listChains(source: OverlaySource, { result }: Comparison, pose: BodyPose): Point[][] {
  const { exercise, cameraAngle } = source;
  const rangeId = exercise.rows.depth?.measurementId ?? result.measurementId;
  const { bodyParts: ownParts, plane } = getMeasurement(result.measurementId);
  // Tempo and consistency show the limb that sets the range.
  const parts: readonly BodyPart[] =
    plane === 'time' ? getMeasurement(rangeId).bodyParts : ownParts;
  const [firstPart] = parts;
  if (firstPart && parts.length === 1) return [[pose.left[firstPart], pose.right[firstPart]]];
  // Seen from anywhere but the side, the middle of two limbs lies on neither.
  const isOnLimbs =
    parts.some((part) => part === 'knee' || part === 'elbow') || !parts.includes('hip');
  const isTwoSided = cameraAngle !== 'side' && isOnLimbs && !exercise.workingLimb;
  const sides = isTwoSided ? [pose.left, pose.right] : [pose.center];
  return sides.map((points) => parts.map((part) => points[part]));
}

/** One sample per step of phase, so that equal indices of two reps are the same phase. */
export function listFrameSamples(
  source: OverlaySource,
  comparison: Comparison,
  comparedRep: ComparedRep,
): FrameSample[] {
  const { track } = source;
  const keyStep = getKeyStep(source, comparison.subject);
  return listStepTimesMs(source, comparedRep.rep).map((phaseTimeMs, step) => {
    const isMeasuredMoment = step === keyStep && comparedRep === comparison.subject;
    const timeMs = isMeasuredMoment ? comparedRep.keyTimeMs : phaseTimeMs;
    const chains = listChains(source, comparison, getPoseAt(track, timeMs));
    return {
      timeMs: Math.round(timeMs),
      chains: chains.map((chain) => chain.map((point) => toFramePosition(track, point))),
    };
  });
}

/** Where the whole frame goes on the stage, so that the lifter is as large as samples allow. */
export function placeFrame(
  { track }: OverlaySource,
  samples: readonly FrameSample[],
  stage: Size,
): Rectangle {
  const positions = samples.flatMap(({ timeMs }) => {
    const { left, right } = getPoseAt(track, timeMs);
    return BODY_PARTS.flatMap((part) => [left[part], right[part]]).map((point) =>
      toFramePosition(track, point),
    );
  });
  const getRange = (axis: 'x' | 'y'): { middle: number; extent: number } => {
    const values = positions.map((position) => clamp(position[axis], 0, 1));
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return { middle: (min + max) / 2, extent: Math.min(1, (max - min) * (1 + 2 * CROP_MARGIN)) };
  };
  const [xRange, yRange] = [getRange('x'), getRange('y')];
  const scale = Math.min(
    stage.width / (xRange.extent * track.size.width),
    stage.height / (yRange.extent * track.size.height),
  );
  const width = track.size.width * scale;
  const height = track.size.height * scale;
  const getOffset = (stageLength: number, frameLength: number, middle: number): number =>
    frameLength <= stageLength
      ? (stageLength - frameLength) / 2
      : clamp(stageLength / 2 - middle * frameLength, stageLength - frameLength, 0);
  return {
    x: getOffset(stage.width, width, xRange.middle),
    y: getOffset(stage.height, height, yRange.middle),
    width,
    height,
  };
}
