import { getProfile } from '@/exercises/profiles/catalog';
import { getExercisePose } from '../exercisePose';
import { getHighlightedParts } from '../faults';
import { createViewTransform } from '../projection';
import type { FigurePose } from '../skeleton';
import { EMPTY_ANNOTATION, type AnnotatedRep } from './annotation';
import { attachEquipment } from './attachEquipment';
import { createDialAnnotation } from './dialAnnotation';
import type { OverlayScene } from './overlayScene';
import { SIDE_VIEW, transformSkeleton } from './repPoser';
import { getJoint, getLeanDeg } from './rig';

const EXERCISE = getProfile('back-squat');
const EXTRA_LEAN_DEG = 14;

function createBottomPose(extraLeanDeg: number): FigurePose {
  const phase = { progress: 1, isLifting: true };
  const pose = getExercisePose(EXERCISE.id, phase, { trunk: extraLeanDeg });
  return attachEquipment(pose, pose.joints, EXERCISE);
}

function measureLean({ joints }: FigurePose): AnnotatedRep {
  const rig = transformSkeleton(joints, createViewTransform(SIDE_VIEW));
  return { rig, value: getLeanDeg(getJoint(rig, 'hip'), getJoint(rig, 'shoulder')) };
}

/** Returns an example finding: a squat with EXTRA_LEAN_DEG of trunk lean over a clean one. */
export function createExampleScene(): OverlayScene {
  const subjectPose = createBottomPose(EXTRA_LEAN_DEG);
  const referencePose = createBottomPose(0);
  const subject = measureLean(subjectPose);
  const annotation = createDialAnnotation({
    profile: EXERCISE,
    measurementId: 'trunkLean',
    side: null,
    isSideView: true,
    subject,
    originRig: subject.rig,
    reference: measureLean(referencePose),
  });
  return {
    view: SIDE_VIEW,
    isMirrored: false,
    subjectPoses: [subjectPose],
    referencePoses: [referencePose],
    keyIndex: 0,
    highlightedParts: getHighlightedParts(EXERCISE.id, 'trunk'),
    hasReferenceArms: false,
    annotation: annotation ?? EMPTY_ANNOTATION,
  };
}
