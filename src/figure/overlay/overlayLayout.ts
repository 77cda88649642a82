import { getItem } from '@/math/arrays';
import type { Size } from '@/math/size';
import {
  addScaledVector,
  createVector,
  computeDotProduct,
  getMidpoint,
  scaleVector,
  subtractVectors,
  Y_AXIS,
  type Vector3,
} from '@/math/vector';
import { fitCameraToVolumes, getPoseVolumes, type BoundingVolume } from '../fitCamera';
import { createViewTransform, type FigureCamera } from '../projection';
import type { FigurePose } from '../skeleton';
import type { AnnotationLabel } from './annotation';
import type { OverlayScene } from './overlayScene';

export interface OverlayFrame extends Size {
  /** The size of a label in points. Without it, the layout leaves no room for labels. */
  getLabelSize?(role: AnnotationLabel['role']): Size;
  /** Size of the legend, which occupies the top left corner. */
  legendSize?: Size;
}

interface PositionedLabel extends Size {
  role: AnnotationLabel['role'];
  left: number;
  top: number;
}

export interface OverlayLayout {
  /** Fits the measured moment with its annotation. */
  closeCamera: FigureCamera;
  /** Fits the whole rep. */
  wideCamera: FigureCamera;
  labels: PositionedLabel[];
}

const PADDING = 12;
const LABEL_GAP = 3;
/** Iteration count of the fit: the labels' size in meters and the scale depend on each other. */
const FIT_ITERATION_COUNT = 4;
/** Candidate margins that avoid the legend, as fractions of its width and height. */
const LEGEND_MARGINS = [0, 0.25, 0.5, 0.75, 1].flatMap((fraction) => [
  { left: fraction, top: 0 },
  { left: 0, top: fraction },
]);
/** Minimum scale ratio at which a larger margin is selected over a more centered one. */
const MIN_SCALE_GAIN = 1.02;
/** Distance below the toes that is reserved for the shadow, in meters. */
const SHADOW_DEPTH = 0.05;
const LEVEL_VIEW = { yawDeg: 0, pitchDeg: 0 };

interface LabelBox extends Size {
  role: AnnotationLabel['role'];
  /** Position in view-space meters, the unit of width and height. */
  center: Vector3;
}

const getExtent = ({ width, height }: Size, direction: Vector3): number =>
  (Math.abs(direction.x) * width + Math.abs(direction.y) * height) / 2;

/** Puts each label beyond its mark, and slides the two values apart where they would overlap. */
function layOutLabels(
  scene: OverlayScene,
  frame: OverlayFrame,
  pointsPerMeter: number,
): LabelBox[] {
  const { getLabelSize } = frame;
  if (!getLabelSize) return [];
  const { labels } = scene.annotation;
  const boxes = labels.map(({ role, position, direction }) => {
    const { width, height } = getLabelSize(role);
    const size = { width: width / pointsPerMeter, height: height / pointsPerMeter };
    const distance = getExtent(size, direction) + LABEL_GAP / pointsPerMeter;
    return { ...size, role, center: addScaledVector(position, direction, distance) };
  });

  const [first, second] = boxes.filter(({ role }) => role !== 'zero');
  if (!first || !second) return boxes;
  const [firstLabel, secondLabel] = [
    getItem(labels, labels.length - 2),
    getItem(labels, labels.length - 1),
  ];
  const outward = getMidpoint(firstLabel.direction, secondLabel.direction);
  const tangent = createVector(outward.y, -outward.x, 0);
  const isAhead =
    computeDotProduct(subtractVectors(secondLabel.position, firstLabel.position), tangent) >= 0;
  const step = scaleVector(tangent, (isAhead ? 1 : -1) / pointsPerMeter);
  const areOverlapping = (): boolean =>
    Math.abs(first.center.x - second.center.x) < (first.width + second.width) / 2 &&
    Math.abs(first.center.y - second.center.y) < (first.height + second.height) / 2;
  while (areOverlapping()) {
    first.center = addScaledVector(first.center, step, -1);
    second.center = addScaledVector(second.center, step, 1);
  }
  return boxes;
}

const toVolume = (center: Vector3): BoundingVolume => ({ center, radius: 0 });

function listBodyVolumes(scene: OverlayScene, poses: readonly FigurePose[]): BoundingVolume[] {
  const toView = createViewTransform(scene.view);
  const shadows = poses.map(({ joints }) =>
    toVolume(addScaledVector(joints.rightToe, Y_AXIS, -SHADOW_DEPTH)),
  );
  return [...poses.flatMap(getPoseVolumes), ...shadows].map(({ center, radius, axis }) => ({
    center: toView(center),
    radius,
    axis: axis && toView(axis),
  }));
}

function listLabelCorners({ center, width, height }: LabelBox): Vector3[] {
  return [-0.5, 0.5].flatMap((x) =>
    [-0.5, 0.5].map((y) => createVector(center.x + x * width, center.y + y * height, 0)),
  );
}

/** The largest camera that keeps view-space volumes inside the frame and clear of the legend. */
function fitAroundLegend(volumes: readonly BoundingVolume[], frame: OverlayFrame): FigureCamera {
  const legend = frame.legendSize ?? { width: 0, height: 0 };
  const cameras = (frame.legendSize ? LEGEND_MARGINS : [{ left: 0, top: 0 }]).map((margin) => {
    const left = margin.left * legend.width;
    const top = margin.top * legend.height;
    const box = { width: frame.width - left, height: frame.height - top, padding: PADDING };
    const camera = fitCameraToVolumes(volumes, [LEVEL_VIEW], box);
    return { ...camera, originX: camera.originX + left, originY: camera.originY + top };
  });
  const isClear = ({ originX, originY, pointsPerMeter }: FigureCamera): boolean =>
    volumes.every(
      ({ center, radius }) =>
        originX + (center.x - radius) * pointsPerMeter >= legend.width ||
        originY - (center.y + radius) * pointsPerMeter >= legend.height,
    );
  const clearCameras = cameras.filter(isClear);
  return (clearCameras.length > 0 ? clearCameras : cameras).reduce((largest, camera) =>
    camera.pointsPerMeter > largest.pointsPerMeter * MIN_SCALE_GAIN ? camera : largest,
  );
}

export function layOutOverlay(scene: OverlayScene, frame: OverlayFrame): OverlayLayout {
  const { subjectPoses, referencePoses, keyIndex, annotation, view } = scene;
  const reps = referencePoses ? [subjectPoses, referencePoses] : [subjectPoses];
  const marks = [...annotation.ticks, ...annotation.referenceLines, ...annotation.subjectLines];
  const keyVolumes = [
    ...listBodyVolumes(
      scene,
      reps.map((poses) => getItem(poses, keyIndex)),
    ),
    ...marks.flat().map(toVolume),
  ];

  let camera = fitAroundLegend(keyVolumes, frame);
  for (let iteration = 0; frame.getLabelSize && iteration < FIT_ITERATION_COUNT; iteration++) {
    const corners = layOutLabels(scene, frame, camera.pointsPerMeter).flatMap(listLabelCorners);
    camera = fitAroundLegend([...keyVolumes, ...corners.map(toVolume)], frame);
  }
  const wideCamera = fitAroundLegend(listBodyVolumes(scene, reps.flat()), frame);
  const { originX, originY, pointsPerMeter } = camera;
  return {
    closeCamera: { ...camera, ...view },
    wideCamera: { ...wideCamera, ...view },
    labels: layOutLabels(scene, frame, pointsPerMeter).map(({ role, center, width, height }) => ({
      role,
      left: originX + (center.x - width / 2) * pointsPerMeter,
      top: originY - (center.y + height / 2) * pointsPerMeter,
      width: width * pointsPerMeter,
      height: height * pointsPerMeter,
    })),
  };
}
