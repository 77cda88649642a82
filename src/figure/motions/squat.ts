'worklet';

import { sinDeg } from '@/math/angles';
import { lerp, smoothstep } from '@/math/interpolation';
import { addScaledVector, addVectors, createVector, scaleVector, Z_AXIS } from '@/math/vector';
import type { Deviation } from '../deviation';
import {
  BENCH_HEIGHT,
  createBarbell,
  createBench,
  createDumbbell,
  createPad,
  type Pad,
} from '../equipment';
import {
  assembleSkeleton,
  createFoot,
  createTorso,
  extendBone,
  mapSides,
  createGroundedFoot,
  solveArm,
  solveLeg,
  type Leg,
  type Torso,
} from '../kinematics';
import { BONE_LENGTHS, GRIP_DISTANCE, HALF_WIDTHS, type FigurePose } from '../skeleton';
import { createDumbbells, createRelaxedArm } from './limbs';
import { getLiftWeight, type RepMoment } from './motion';

/** Each pair is the value at the top and at the bottom. x values are those of the left leg. */
interface SquatStyle {
  ankleX: number;
  ankleZ: number;
  toeOutDeg: number;
  kneeX: [number, number];
  thighAngleDeg: [number, number];
  shinLeanDeg: [number, number];
  trunkLeanDeg: [number, number];
}

const BODYWEIGHT_STYLE: SquatStyle = {
  ankleX: 0.18,
  ankleZ: -0.05,
  toeOutDeg: 15,
  kneeX: [0.135, 0.188],
  thighAngleDeg: [88, -3],
  shinLeanDeg: [3, 32],
  trunkLeanDeg: [1, 33],
};
const BARBELL_STYLE: SquatStyle = {
  ...BODYWEIGHT_STYLE,
  ankleX: 0.195,
  kneeX: [0.143, 0.2],
  trunkLeanDeg: [6, 33],
};
const FRONT_LOADED_STYLE: SquatStyle = {
  ...BARBELL_STYLE,
  shinLeanDeg: [3, 36],
  trunkLeanDeg: [0, 22],
};
const SPLIT_STYLE: SquatStyle = {
  ankleX: 0.11,
  ankleZ: 0.44,
  toeOutDeg: 4,
  kneeX: [0.11, 0.11],
  thighAngleDeg: [68, 3],
  shinLeanDeg: [-7, 20],
  trunkLeanDeg: [10, 24],
};

const BAR_GRIP_X = 0.41;
const FRONT_RACK_GRIP_X = 0.27;
/** The box's top is under the hips at the bottom of a clean rep. */
const BOX_HEIGHT = 0.36;
const BOX: Pad = {
  ...createPad(createVector(0, BOX_HEIGHT, -0.52), createVector(0, BOX_HEIGHT, -0.17), []),
  width: 0.4,
  thickness: BOX_HEIGHT,
};

/** Builds the body upward from the left foot. */
function solveSquat(
  style: SquatStyle,
  moment: RepMoment,
  deviation: Required<Deviation>,
): { torso: Torso; leftLeg: Leg } {
  const { progress } = moment;
  const [topThighDeg, bottomThighDeg] = style.thighAngleDeg;
  const thighDeg = lerp(topThighDeg, bottomThighDeg + deviation.depth, progress);
  // The shins and the trunk do most of their leaning early in the descent.
  const flexion = sinDeg((90 * (topThighDeg - thighDeg)) / (topThighDeg - bottomThighDeg));
  const extraLeanDeg = deviation.trunk * smoothstep(0.1, 0.9, progress);
  // Knee travel is measured against the thigh as the front view shows it at the top.
  const inwardTravel = (deviation.kneePath / 100) * BONE_LENGTHS.thigh * sinDeg(topThighDeg);
  const kneeX = lerp(style.kneeX[0], style.kneeX[1] - inwardTravel, smoothstep(0, 0.6, progress));
  const heelLiftDeg = deviation.footing * smoothstep(0.3, 0.95, progress);
  const foot = createGroundedFoot(style.ankleX, style.ankleZ, style.toeOutDeg, heelLiftDeg);
  const shinLeanDeg = lerp(style.shinLeanDeg[0], style.shinLeanDeg[1], flexion);
  const knee = extendBone(foot.ankle, BONE_LENGTHS.shin, kneeX, shinLeanDeg);
  const hip = extendBone(knee, BONE_LENGTHS.thigh, HALF_WIDTHS.hip, thighDeg - 90);
  const cleanLeanDeg = lerp(style.trunkLeanDeg[0], style.trunkLeanDeg[1], flexion);
  const torso = createTorso({
    pelvis: createVector(0, hip.y, hip.z),
    leanDeg: cleanLeanDeg + extraLeanDeg,
    neckDeg: -0.35 * cleanLeanDeg + deviation.headNeck * progress,
    tiltDeg: deviation.symmetry * getLiftWeight(moment),
  });
  return { torso, leftLeg: { knee, ...foot } };
}

function mirrorLeg({ knee, ankle, toe }: Leg): Leg {
  return {
    knee: { ...knee, x: -knee.x },
    ankle: { ...ankle, x: -ankle.x },
    toe: { ...toe, x: -toe.x },
  };
}

export function getBodyweightSquatPose(
  moment: RepMoment,
  deviation: Required<Deviation>,
): FigurePose {
  const { torso, leftLeg } = solveSquat(BODYWEIGHT_STYLE, moment, deviation);
  const flexionDeg = lerp(2, 84, smoothstep(0, 0.85, moment.progress));
  const arms = mapSides((side) => createRelaxedArm(torso, side, flexionDeg, 10));
  return {
    joints: assembleSkeleton(torso, { left: leftLeg, right: mirrorLeg(leftLeg) }, arms),
    equipment: [],
  };
}

export function getBackSquatPose(moment: RepMoment, deviation: Required<Deviation>): FigurePose {
  const { torso, leftLeg } = solveSquat(BARBELL_STYLE, moment, deviation);
  const { chest, up, forward, shoulderAxis } = torso;
  const barCenter = addScaledVector(addScaledVector(chest, up, 0.045), forward, -0.092);
  const palms = mapSides((_, sign) => addScaledVector(barCenter, shoulderAxis, sign * BAR_GRIP_X));
  const arms = mapSides((side, sign) =>
    solveArm(
      torso.shoulders[side],
      addScaledVector(palms[side], up, -GRIP_DISTANCE),
      addScaledVector(createVector(sign * 0.2, -0.6, 0), up, -0.6),
    ),
  );
  return {
    joints: assembleSkeleton(torso, { left: leftLeg, right: mirrorLeg(leftLeg) }, arms),
    equipment: [createBarbell(barCenter, shoulderAxis)],
    palms,
  };
}

export function getBoxSquatPose(moment: RepMoment, deviation: Required<Deviation>): FigurePose {
  const pose = getBackSquatPose(moment, deviation);
  return { ...pose, equipment: [BOX, ...pose.equipment] };
}

export function getFrontSquatPose(moment: RepMoment, deviation: Required<Deviation>): FigurePose {
  const { torso, leftLeg } = solveSquat(FRONT_LOADED_STYLE, moment, deviation);
  const { chest, up, forward, shoulderAxis } = torso;
  const barCenter = addScaledVector(addScaledVector(chest, up, 0.06), forward, 0.075);
  const palms = mapSides((_, sign) =>
    addScaledVector(barCenter, shoulderAxis, sign * FRONT_RACK_GRIP_X),
  );
  const wristOffset = addScaledVector(scaleVector(up, 0.055), forward, 0.01);
  const arms = mapSides((side) =>
    solveArm(torso.shoulders[side], addVectors(palms[side], wristOffset), forward),
  );
  return {
    joints: assembleSkeleton(torso, { left: leftLeg, right: mirrorLeg(leftLeg) }, arms),
    equipment: [createBarbell(barCenter, shoulderAxis)],
    palms,
  };
}

export function getGobletSquatPose(moment: RepMoment, deviation: Required<Deviation>): FigurePose {
  const { torso, leftLeg } = solveSquat(FRONT_LOADED_STYLE, moment, deviation);
  const { chest, up, forward, shoulderAxis } = torso;
  // The hands cup the upper head of the dumbbell.
  const cup = addScaledVector(addScaledVector(chest, up, -0.1), forward, 0.2);
  const arms = mapSides((side, sign) =>
    solveArm(
      torso.shoulders[side],
      addScaledVector(cup, shoulderAxis, sign * 0.075),
      addScaledVector(scaleVector(up, -1), shoulderAxis, sign * 0.15),
    ),
  );
  return {
    joints: assembleSkeleton(torso, { left: leftLeg, right: mirrorLeg(leftLeg) }, arms),
    equipment: [createDumbbell(addScaledVector(cup, up, -0.05), up)],
  };
}

export function getSplitSquatPose(moment: RepMoment, deviation: Required<Deviation>): FigurePose {
  const { torso, leftLeg } = solveSquat(SPLIT_STYLE, moment, { ...deviation, symmetry: 0 });
  const rearFoot = createFoot(createVector(0.1, BENCH_HEIGHT + 0.075, -0.44), 142);
  const legs = {
    left: solveLeg(torso.hips.left, rearFoot, createVector(0.15, -1, 0.3)),
    right: mirrorLeg(leftLeg),
  };
  const arms = mapSides((side) => createRelaxedArm(torso, side, -3, 5));
  return {
    joints: assembleSkeleton(torso, legs, arms),
    equipment: [createBench(-0.84, -0.47, 0.06), ...createDumbbells(arms, Z_AXIS)],
  };
}
