import type { PoseMeasurementId } from '@/exercises/measurements';
import { BONE_LENGTHS, type Skeleton } from '@/figure/skeleton';
import { toDegrees } from '@/math/angles';
import { getMidpoint, type Vector3 } from '@/math/vector';

/** A swing is a range of trunkLean over a rep, so a single pose has no value for it. */
type TrueMeasurements = Record<Exclude<PoseMeasurementId, 'trunkRange'>, number>;

function getLeanDeg(from: Vector3, to: Vector3): number {
  return toDegrees(Math.atan2(to.z - from.z, to.y - from.y));
}

function getElevationDeg(from: Vector3, to: Vector3): number {
  return toDegrees(Math.atan2(to.y - from.y, Math.abs(to.z - from.z)));
}

function getTiltDeg(left: Vector3, right: Vector3): number {
  return Math.abs(toDegrees(Math.atan2(left.y - right.y, left.x - right.x)));
}

/**
 * The report's measurements, taken from the 3D joints with no camera or tracker between. Limbs are
 * read on the right side, which is the working one. start is the pose at the start of the set.
 */
export function measureSkeleton(joints: Skeleton, start: Skeleton = joints): TrueMeasurements {
  const { thigh, shin, trunk, upperArm, forearm } = BONE_LENGTHS;
  const { rightKnee: knee, rightAnkle: ankle, rightElbow: elbow } = joints;
  const hip = getMidpoint(joints.leftHip, joints.rightHip);
  const shoulder = getMidpoint(joints.leftShoulder, joints.rightShoulder);
  const ear = getMidpoint(joints.leftEar, joints.rightEar);
  const wrist = getMidpoint(joints.leftWrist, joints.rightWrist);
  const trunkLean = getLeanDeg(hip, shoulder);
  const ankleGap = joints.leftAnkle.x - ankle.x;
  const kneeGap = joints.leftKnee.x - knee.x;
  const step = Math.hypot(ankle.y - start.rightAnkle.y, ankle.z - start.rightAnkle.z);
  const handHeight = (100 * (wrist.y - shoulder.y)) / (upperArm + forearm);
  return {
    thighAngle: getElevationDeg(knee, hip),
    hipAngle: 180 - (trunkLean - getLeanDeg(knee, hip)),
    armElevation: toDegrees(Math.asin((elbow.y - joints.rightShoulder.y) / upperArm)),
    shoulderExtension: getLeanDeg(elbow, joints.rightShoulder) - trunkLean,
    pullDistance: handHeight,
    pressHeight: handHeight,
    curlAngle: getLeanDeg(elbow, joints.rightWrist) - getLeanDeg(elbow, joints.rightShoulder),
    kneeBend: getLeanDeg(ankle, knee) - getLeanDeg(knee, hip),
    trunkLean,
    bodyLineAngle: getLeanDeg(ankle, hip) - trunkLean,
    hipElevation: getElevationDeg(shoulder, hip),
    kneeNarrowing: (100 * (ankleGap - kneeGap)) / (2 * thigh),
    kneeOffset: (100 * (knee.x - ankle.x)) / (start.rightHip.y - start.rightKnee.y),
    heelLift:
      getElevationDeg(joints.rightToe, ankle) - getElevationDeg(start.rightToe, start.rightAnkle),
    footDisplacement: (100 * step) / shin,
    neckAngle: getLeanDeg(shoulder, ear) - trunkLean,
    earClearance: (100 * (ear.y - shoulder.y)) / trunk,
    shoulderTilt: getTiltDeg(joints.leftShoulder, joints.rightShoulder),
    wristTilt: getTiltDeg(joints.leftWrist, joints.rightWrist),
    sidewaysLean: toDegrees(Math.asin((shoulder.x - hip.x) / trunk)),
    hipShift: (100 * (hip.x - ankle.x - ankleGap / 2)) / thigh,
  };
}
