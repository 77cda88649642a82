import { getItem, listIntegers } from '@/math/arrays';
import { PLATE, type Bar } from '../equipment';
import { getHighlightedParts } from '../faults';
import { createViewTransform, type FigureView, type ViewTransform } from '../projection';
import type { BodySegment, FigurePose, Skeleton } from '../skeleton';
import {
  EMPTY_ANNOTATION,
  type AnnotatedRep,
  type Annotation,
  type AnnotationInput,
} from './annotation';
import { MEASUREMENT_CHANNELS } from './channels';
import type { ComparedRep, RepComparison } from './comparison';
import { createDialAnnotation } from './dialAnnotation';
import type { OverlaySource } from './overlaySource';
import { getKeyStep, PHASE_STEP_COUNT } from './phaseMap';
import { createRepPoser, SIDE_VIEW, transformSkeleton } from './repPoser';
import { createRulerAnnotation } from './rulerAnnotation';
import { createScaleAnnotation } from './scaleAnnotation';

/** Everything that the overlay draws. It is plain data, so a worklet can capture it. */
export interface OverlayScene {
  view: FigureView;
  /** True when the drawing is flipped horizontally, so that it faces the way the video does. */
  isMirrored: boolean;
  /** The subject's poses, at equal steps of phase. */
  subjectPoses: FigurePose[];
  referencePoses: FigurePose[] | null;
  /** Index of the poses that the annotation measures. */
  keyIndex: number;
  /** Empty unless the metric is flagged for the subject. */
  highlightedParts: BodySegment[];
  /** False in a comparison of trunks or legs, where the reference's arms would obscure it. */
  hasReferenceArms: boolean;
  annotation: Annotation;
}

const SECOND_GRADUATION = { major: 1, tickCount: 10 };
const PERCENT_GRADUATION = { major: 25, tickCount: 5 };

const BARBELL_CLEARANCE = 0.04;

function getBarbellEdgeX({ equipment }: FigurePose, toView: ViewTransform): number | undefined {
  const bar = equipment.find((item): item is Bar => item.type === 'bar' && item.hasPlates);
  if (!bar) return undefined;
  const reach = Math.max(PLATE.radius, Math.abs(toView(bar.axis).x) * bar.halfLength);
  return toView(bar.center).x + reach + BARBELL_CLEARANCE;
}

function createAnnotation(input: AnnotationInput): Annotation {
  if (input.measurementId === 'eccentricDuration')
    return createScaleAnnotation(input, SECOND_GRADUATION);
  if (input.measurementId === 'rangeVariation')
    return createScaleAnnotation(input, PERCENT_GRADUATION);
  return createDialAnnotation(input) ?? createRulerAnnotation(input);
}

/**
 * With isStill, the scene holds the measured moment only. referenceSource is the set of the
 * reference rep, which is drawn facing the same way as the subject.
 */
export function createOverlayScene(
  source: OverlaySource,
  { result, subject, reference, isFlagged }: RepComparison,
  isStill = false,
  referenceSource = source,
): OverlayScene {
  const { profile } = source;
  const { measurementId, metric } = result;
  const poser = createRepPoser(source, result);
  const keyStep = getKeyStep(source, subject);
  const steps = isStill ? [keyStep] : listIntegers(0, PHASE_STEP_COUNT);
  const keyIndex = steps.indexOf(keyStep);
  const subjectPoses = poser.listPoses(subject, steps, keyStep);
  const referencePoses =
    reference && createRepPoser(referenceSource, result).listPoses(reference, steps, keyStep);

  const toView = createViewTransform(poser.view);
  const toRig = (pose: FigurePose): Skeleton => transformSkeleton(pose.joints, toView);
  const annotateRep = (rep: ComparedRep | null, poses: FigurePose[] | null): AnnotatedRep | null =>
    rep && poses && rep.value !== null
      ? { rig: toRig(getItem(poses, keyIndex)), value: rep.value }
      : null;
  const annotatedSubject = annotateRep(subject, subjectPoses);
  const annotation = annotatedSubject
    ? createAnnotation({
        profile,
        measurementId,
        side: result.side,
        isSideView: poser.view === SIDE_VIEW,
        subject: annotatedSubject,
        originRig: toRig(poser.getPoseAtTime(subject, subject.originTimeMs)),
        reference: annotateRep(reference, referencePoses),
        barbellEdgeX: getBarbellEdgeX(getItem(subjectPoses, keyIndex), toView),
      })
    : EMPTY_ANNOTATION;

  const isTrunkMetric =
    MEASUREMENT_CHANNELS[measurementId].includes('trunkLean') && metric !== 'depth';
  return {
    view: poser.view,
    isMirrored: poser.isMirrored,
    subjectPoses,
    referencePoses,
    keyIndex,
    highlightedParts: isFlagged ? getHighlightedParts(profile.id, metric, result) : [],
    hasReferenceArms: profile.pattern !== 'squat' && profile.pattern !== 'hinge' && !isTrunkMetric,
    annotation,
  };
}
