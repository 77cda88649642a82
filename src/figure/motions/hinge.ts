'worklet';

import { clamp } from '@/math/clamp';
import { lerp, smoothstep } from '@/math/interpolation';
import { addScaledVector, createVector, X_AXIS, Y_AXIS, type Vector3 } from '@/math/vector';
import type { Deviation } from '../deviation';
import { createBarbell, createPad, createPost, PLATE, type Pad } from '../equipment';
import {
  assembleSkeleton,
  createTorso,
  getRemainingSpan,
  mapSides,
  solveArm,
  type Leg,
} from '../kinematics';
import {
  ARM_LENGTH,
  GRIP_DISTANCE,
  HALF_WIDTHS,
  SIDE_SIGNS,
  SIDES,
  type FigurePose,
} from '../skeleton';
import { getLiftWeight, solveMonotonic, type RepMoment } from './motion';
import { NARROW_STANCE, solveStance, type LegAngles, type Stance } from './stance';

interface HingeStyle extends Stance {
  gripX: number;
}

interface HingeAngles extends LegAngles {
  leanDeg: number;
  neckDeg: number;
}

interface HingePose extends FigurePose {
  barCenter: Vector3;
}

const CONVENTIONAL_STYLE: HingeStyle = { ...NARROW_STANCE, gripX: 0.25 };
const SUMO_STYLE: HingeStyle = {
  ...NARROW_STANCE,
  ankleX: 0.4,
  kneeX: 0.36,
  toeOutDeg: 35,
  gripX: 0.19,
};
/** kneeX of a sumo stance with straight legs. */
const SUMO_LOCKOUT_KNEE_X = 0.25;

const LOCKOUT = { shinLeanDeg: 2, thighLeanDeg: 0, leanDeg: -1 };
const ROMANIAN_BOTTOM = { shinLeanDeg: 0, thighLeanDeg: -35, leanDeg: 70, neckDeg: -14 };
/** Fraction of a depth deviation that is applied to the trunk; the thighs get the remainder. */
const TRUNK_FLEXION_FRACTION = 0.75;
/** Distance from the axis of the leg to that of a bar which touches it, in meters. */
const BAR_CLEARANCES = { shin: 0.075, thigh: 0.118 };
/** Fraction of the shoulders' lead over the legs by which the bar hangs away from them. */
const BAR_DRIFT_FRACTION = 0.15;
const ARM_REACH = ARM_LENGTH - 0.001;

/** The center of a bar that hangs from straight arms, gripX to each side, in front of `leg`. */
export function getHangingBarCenter(
  { ankle, knee }: Pick<Leg, 'ankle' | 'knee'>,
  pelvis: Vector3,
  chest: Vector3,
  gripX: number,
): Vector3 {
  const lowestY = chest.y - ARM_REACH - GRIP_DISTANCE;
  const end = lowestY > knee.y ? pelvis : ankle;
  const legZ = lerp(knee.z, end.z, clamp((lowestY - knee.y) / (end.y - knee.y), 0, 1));
  const { shin, thigh } = BAR_CLEARANCES;
  const contactZ = legZ + lerp(shin, thigh, smoothstep(knee.y, knee.y + 0.2, lowestY));
  const z = contactZ + BAR_DRIFT_FRACTION * Math.max(0, chest.z - contactZ);
  const horizontalSpan = Math.hypot(gripX - HALF_WIDTHS.shoulder, z - chest.z);
  return createVector(0, chest.y - getRemainingSpan(ARM_REACH, horizontalSpan) - GRIP_DISTANCE, z);
}

function solveHinge(style: HingeStyle, angles: HingeAngles): HingePose {
  const { legs, pelvis } = solveStance(style, angles);
  const torso = createTorso({ ...angles, pelvis });
  const barCenter = getHangingBarCenter(legs.left, pelvis, torso.chest, style.gripX);
  const palms = mapSides((_, sign) => addScaledVector(barCenter, X_AXIS, sign * style.gripX));
  const arms = mapSides((side, sign) =>
    solveArm(
      torso.shoulders[side],
      addScaledVector(palms[side], Y_AXIS, GRIP_DISTANCE),
      createVector(sign * 0.5, 0, -1),
    ),
  );
  return {
    joints: assembleSkeleton(torso, legs, arms),
    equipment: [createBarbell(barCenter, X_AXIS)],
    palms,
    barCenter,
  };
}

/** Returns the start with the trunk lean at which the plates rest on the floor. */
function solveFloorStart(
  style: HingeStyle,
  shinLeanDeg: number,
  thighLeanDeg: number,
): HingeAngles {
  const getAngles = (leanDeg: number): HingeAngles => ({
    shinLeanDeg,
    thighLeanDeg,
    leanDeg,
    neckDeg: -16,
    heelLiftDeg: 0,
  });
  const getBarHeight = (leanDeg: number): number =>
    solveHinge(style, getAngles(leanDeg)).barCenter.y;
  return getAngles(solveMonotonic(getBarHeight, PLATE.radius, 30, 90));
}

const KNEE_HEIGHT_START: HingeAngles = {
  shinLeanDeg: 4,
  thighLeanDeg: -47,
  leanDeg: 42,
  neckDeg: -8,
  heelLiftDeg: 0,
};
const CONVENTIONAL_START = solveFloorStart(CONVENTIONAL_STYLE, 16, -76);
const SUMO_START = solveFloorStart(SUMO_STYLE, 10, -80);

/** Returns narrow stands for the plates; solid blocks would occlude the shins in a side view. */
function createStands(): Pad[] {
  const { y, z } = solveHinge(CONVENTIONAL_STYLE, KNEE_HEIGHT_START).barCenter;
  const height = y - PLATE.radius;
  return SIDES.map((side) => {
    const x = (SIDE_SIGNS[side] * (PLATE.inner + PLATE.outer)) / 2;
    const post = createPost(createVector(x, height - 0.03, z));
    const pad = createPad(
      createVector(x, height, z - 0.12),
      createVector(x, height, z + 0.12),
      post,
    );
    return { ...pad, width: 0.14, thickness: 0.04 };
  });
}

const STANDS = createStands();

interface PullPath {
  /** Above 1, the trunk keeps its lean at first while the knees straighten. */
  leanExponent: number;
  /** When the hips rise first, the thighs are thighDeg ahead of those of a clean rep. */
  earlyRise: { thighDeg: number; peakProgress: number; fadeProgress: number };
}

const KNEE_HEIGHT_PATH: PullPath = {
  leanExponent: 1,
  earlyRise: { thighDeg: 25, peakProgress: 0.3, fadeProgress: 0.35 },
};
const FLOOR_PATH: PullPath = {
  leanExponent: 1.6,
  earlyRise: { thighDeg: 16, peakProgress: 0.2, fadeProgress: 0.25 },
};

/** The angles of a pull from start to LOCKOUT. */
function getPullAngles(
  start: HingeAngles,
  { leanExponent, earlyRise }: PullPath,
  moment: RepMoment,
  deviation: Required<Deviation>,
): HingeAngles {
  const { progress, isLifting } = moment;
  const topLeanDeg = LOCKOUT.leanDeg - TRUNK_FLEXION_FRACTION * deviation.depth;
  const topThighDeg = LOCKOUT.thighLeanDeg + (1 - TRUNK_FLEXION_FRACTION) * deviation.depth;

  // The knees straighten first, which tips the trunk past its starting lean.
  const hipRise =
    isLifting && deviation.trunk !== 0
      ? smoothstep(0, earlyRise.peakProgress, progress) *
        (1 - smoothstep(earlyRise.fadeProgress, 1, progress))
      : 0;
  // The knees move back as the bar rises to them.
  const shinLeanDeg = lerp(start.shinLeanDeg, LOCKOUT.shinLeanDeg, smoothstep(0, 0.6, progress));
  return {
    shinLeanDeg: lerp(shinLeanDeg, -8, hipRise),
    thighLeanDeg: lerp(start.thighLeanDeg, topThighDeg, progress) + earlyRise.thighDeg * hipRise,
    leanDeg: lerp(
      lerp(start.leanDeg, topLeanDeg, progress ** leanExponent),
      start.leanDeg + deviation.trunk,
      hipRise,
    ),
    neckDeg:
      lerp(start.neckDeg, 0, progress) + deviation.headNeck * (1 - smoothstep(0.1, 1, progress)),
    heelLiftDeg: deviation.footing * getLiftWeight(moment),
  };
}

export function getHalfDeadliftPose(moment: RepMoment, deviation: Required<Deviation>): FigurePose {
  const pose = solveHinge(
    CONVENTIONAL_STYLE,
    getPullAngles(KNEE_HEIGHT_START, KNEE_HEIGHT_PATH, moment, deviation),
  );
  return { ...pose, equipment: [...STANDS, ...pose.equipment] };
}

export function getDeadliftPose(moment: RepMoment, deviation: Required<Deviation>): FigurePose {
  return solveHinge(
    CONVENTIONAL_STYLE,
    getPullAngles(CONVENTIONAL_START, FLOOR_PATH, moment, deviation),
  );
}

export function getSumoDeadliftPose(moment: RepMoment, deviation: Required<Deviation>): FigurePose {
  const kneeX = lerp(SUMO_STYLE.kneeX, SUMO_LOCKOUT_KNEE_X, moment.progress);
  return solveHinge(
    { ...SUMO_STYLE, kneeX },
    getPullAngles(SUMO_START, FLOOR_PATH, moment, deviation),
  );
}

export function getRomanianDeadliftPose(
  { progress }: RepMoment,
  deviation: Required<Deviation>,
): FigurePose {
  // A knee bend is split between shin and thigh, and the trunk follows the thigh, so that the hip
  // angle does not change. Less depth straightens hip and knee together, and keeps the knee's bend.
  const halfBendDeg = deviation.kneePath / 2;
  const { shinLeanDeg, thighLeanDeg, leanDeg, neckDeg } = ROMANIAN_BOTTOM;
  const legRiseDeg = 0.2 * deviation.depth;
  return solveHinge(CONVENTIONAL_STYLE, {
    shinLeanDeg: lerp(LOCKOUT.shinLeanDeg, shinLeanDeg + halfBendDeg + legRiseDeg, progress),
    thighLeanDeg: lerp(LOCKOUT.thighLeanDeg, thighLeanDeg - halfBendDeg + legRiseDeg, progress),
    leanDeg: lerp(LOCKOUT.leanDeg, leanDeg - halfBendDeg - deviation.depth + legRiseDeg, progress),
    neckDeg: (neckDeg + deviation.headNeck) * progress,
    heelLiftDeg: deviation.footing * smoothstep(0.3, 0.95, progress),
  });
}
