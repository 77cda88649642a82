import { getPoseAt } from '@/analysis/bodyTrack';
import { getMeasurement, type MeasurementId } from '@/exercises/measurements';
import { getItem } from '@/math/arrays';
import {
  createVector,
  computeDotProduct,
  subtractVectors,
  X_AXIS,
  Y_AXIS,
  Z_AXIS,
  type Vector3,
} from '@/math/vector';
import { KEYPOINT_NAMES } from '@/pose/poseSequence';
import { getExercisePose } from '../exercisePose';
import { createViewTransform, type FigureView, type ViewTransform } from '../projection';
import type { FigurePose, Side, Skeleton } from '../skeleton';
import { attachEquipment, hangBar } from './attachEquipment';
import {
  listResultChannels,
  readChannels,
  selectChannels,
  type OverlayPlane,
  type ChannelValues,
} from './channels';
import type { ComparedRep, MeasuredResult } from './comparison';
import { getProgress, type OverlaySource } from './overlaySource';
import { listStepTimesMs } from './phaseMap';
import { claspHands } from './poseLimbs';
import { retargetPose } from './retargetPose';
import { getJoint } from './rig';

export const SIDE_VIEW: FigureView = { yawDeg: 90, pitchDeg: 3 };
const FRONT_VIEW: FigureView = { yawDeg: 0, pitchDeg: 3 };
/** The pitch is high enough that the knees do not occlude the chest. */
const FOOT_END_VIEW: FigureView = { yawDeg: 0, pitchDeg: 18 };

/** Steps of phase over which a segment eases into the angle that was reported for it. */
const EASING_STEP_COUNT = 4;

/** Poses the figure as the lifter was, for one metric. */
export interface RepPoser {
  view: FigureView;
  isMirrored: boolean;
  /** The pose at the moment that a value was read from. */
  getPoseAtTime(rep: ComparedRep, timeMs: number): FigurePose;
  /**
   * The poses at steps of phase. Two reps rarely reach their extremes at the same phase, so at
   * keyStep the measured segments take the angles that they had when the rep's value was read.
   */
  listPoses(rep: ComparedRep, steps: readonly number[], keyStep: number): FigurePose[];
}

/** From 45°, a metric is drawn in the plane that it is measured in, so that its angle is true. */
function selectPlane(source: OverlaySource, measurementId: MeasurementId): OverlayPlane {
  const { cameraAngle, profile } = source;
  // From the front, the forearm points at the camera.
  if (measurementId === 'curlAngle') return 'sagittal';
  if (cameraAngle !== 'oblique') return cameraAngle === 'side' ? 'sagittal' : 'frontal';
  const { plane } = getMeasurement(measurementId);
  if (plane === 'sagittal' || plane === 'frontal') return plane;
  const isRangeFrontal =
    profile.recommendedAngles[0] !== 'side' &&
    profile.metrics.depth?.visibleAngles.includes('front');
  return isRangeFrontal && plane !== 'image' ? 'frontal' : 'sagittal';
}

export function transformSkeleton(skeleton: Skeleton, transform: ViewTransform): Skeleton {
  const result = { ...skeleton };
  for (const name of KEYPOINT_NAMES) result[name] = transform(skeleton[name]);
  return result;
}

function invertRotation(rotateVector: ViewTransform): ViewTransform {
  const [x, y, z] = [rotateVector(X_AXIS), rotateVector(Y_AXIS), rotateVector(Z_AXIS)];
  return (point) =>
    createVector(
      computeDotProduct(x, point),
      computeDotProduct(y, point),
      computeDotProduct(z, point),
    );
}

export function createRepPoser(source: OverlaySource, result: MeasuredResult): RepPoser {
  const { measurementId } = result;
  const { profile, track } = source;
  const plane = selectPlane(source, measurementId);
  const frontalView = profile.isLying ? FOOT_END_VIEW : FRONT_VIEW;
  const view = plane === 'sagittal' ? SIDE_VIEW : frontalView;
  const toView = createViewTransform(view);
  const toWorld = invertRotation(toView);
  const channels = selectChannels(source, result, plane);

  const hasFreeArms = profile.anchor !== 'wrist' && profile.loadKind === 'bodyweight';

  const midRepPose = getExercisePose(profile.id, { progress: 0.6, isLifting: true });
  const midRepRig = transformSkeleton(midRepPose.joints, toView);
  function getArmHeading(side: Side): Vector3 {
    const { x, z } = subtractVectors(
      getJoint(midRepRig, 'elbow', side),
      getJoint(midRepRig, 'shoulder', side),
    );
    // An arm that points out of the picture would be drawn at a steeper angle than its own.
    return createVector(x, 0, measurementId === 'armElevation' ? 0 : z);
  }

  function createPose(
    { rep }: ComparedRep,
    timeMs: number,
    channelValues: ChannelValues,
  ): FigurePose {
    const template = getExercisePose(profile.id, {
      progress: getProgress(source, getPoseAt(track, timeMs)),
      isLifting: timeMs >= rep.bottomMs === (profile.firstPhase === 'eccentric'),
      isStanceFixed: true,
    });
    const templateRig = transformSkeleton(template.joints, toView);
    const rig = retargetPose(templateRig, channelValues, profile, getArmHeading);
    if (hasFreeArms && plane === 'frontal') claspHands(rig);
    const joints = transformSkeleton(rig, toWorld);
    if (profile.pattern === 'hinge') hangBar(joints);
    return attachEquipment(template, joints, profile);
  }

  const readChannelsAt = (rep: ComparedRep, timeMs: number): ChannelValues =>
    readChannels(source, channels, timeMs, rep.originTimeMs);

  function listPoses(rep: ComparedRep, steps: readonly number[], keyStep: number): FigurePose[] {
    const timesMs = listStepTimesMs(source, rep.rep);
    const reportedValues = readChannelsAt(rep, rep.keyTimeMs);
    const keyStepValues = readChannelsAt(rep, getItem(timesMs, keyStep));
    return steps.map((step) => {
      const timeMs = getItem(timesMs, step);
      const channelValues = readChannelsAt(rep, timeMs);
      const weight = Math.max(0, 1 - Math.abs(step - keyStep) / EASING_STEP_COUNT);
      for (const channel of listResultChannels(result)) {
        channelValues[channel]! += weight * (reportedValues[channel]! - keyStepValues[channel]!);
      }
      return createPose(rep, timeMs, channelValues);
    });
  }

  return {
    view,
    // From 45°, xScale has the sign of forward, which says nothing about left and right.
    isMirrored: track.view.xScale < 0 && (plane === 'sagittal' || source.cameraAngle !== 'oblique'),
    getPoseAtTime: (rep, timeMs) => createPose(rep, timeMs, readChannelsAt(rep, timeMs)),
    listPoses,
  };
}
