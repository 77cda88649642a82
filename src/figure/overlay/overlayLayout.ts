import { getItem } from '@/math/arrays';
import type { Size } from '@/math/size';
import { addScaledVector, createVector, Y_AXIS, type Vector3 } from '@/math/vector';
import { fitCameraToVolumes, getPoseVolumes, type BoundingVolume } from '../fitCamera';
import { createViewTransform, type FigureCamera, type ViewTransform } from '../projection';
import type { FigurePose } from '../skeleton';
import type { AnnotationLabel } from './annotation';
import { layOutLabels, type LabelBox, type LabelSizeGetter } from './labelLayout';
import { listObstacles } from './obstacles';
import type { OverlayScene } from './overlayScene';

export interface OverlayFrame extends Size {
  /** The size of a label in points. Without it, the layout leaves no room for labels. */
  getLabelSize?: LabelSizeGetter;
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
/** Iteration limit of the fit: the labels' size in meters and the scale depend on each other. */
const MAX_ITERATION_COUNT = 8;
/** Labels are laid out for this fraction of the scale, so the fit ends with boxes that are large enough. */
const LABEL_SCALE_MARGIN = 0.97;
/** Minimum distance from a label to the end of a tick, in meters. */
const TICK_CLEARANCE = 0.005;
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

const toVolume = (center: Vector3): BoundingVolume => ({ center, radius: 0 });

function transformVolumes(
  volumes: readonly BoundingVolume[],
  transform: ViewTransform,
): BoundingVolume[] {
  return volumes.map(({ center, radius, axis }) => ({
    center: transform(center),
    radius,
    axis: axis && transform(axis),
  }));
}

function listBodyVolumes(poses: readonly FigurePose[]): BoundingVolume[] {
  const shadows = poses.map(({ joints }) =>
    toVolume(addScaledVector(joints.rightToe, Y_AXIS, -SHADOW_DEPTH)),
  );
  return [...poses.flatMap(getPoseVolumes), ...shadows];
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
  const { subjectPoses, referencePoses, keyIndex, annotation, view, isMirrored } = scene;
  const { getLabelSize } = frame;
  const toView = createViewTransform(view);
  const applyMirror = (point: Vector3): Vector3 => (isMirrored ? { ...point, x: -point.x } : point);
  const fitVolumes = (volumes: readonly BoundingVolume[]): FigureCamera => ({
    ...fitAroundLegend(transformVolumes(volumes, applyMirror), frame),
    ...view,
  });

  const reps = referencePoses ? [subjectPoses, referencePoses] : [subjectPoses];
  const keyPoses = reps.map((poses) => getItem(poses, keyIndex));
  const marks = [...annotation.ticks, ...annotation.referenceLines, ...annotation.subjectLines];
  const keyVolumes = [
    ...transformVolumes(listBodyVolumes(keyPoses), toView),
    ...marks.flat().map(toVolume),
  ];
  const obstacles = [
    ...transformVolumes(keyPoses.flatMap(listObstacles), toView),
    ...annotation.ticks.flat().map((center) => ({ center, radius: TICK_CLEARANCE })),
  ];

  let closeCamera = fitVolumes(keyVolumes);
  let boxes: LabelBox[] = [];
  for (let iteration = 0; getLabelSize && iteration < MAX_ITERATION_COUNT; iteration++) {
    const layoutScale = closeCamera.pointsPerMeter * LABEL_SCALE_MARGIN;
    boxes = layOutLabels(annotation.labels, obstacles, getLabelSize, layoutScale);
    closeCamera = fitVolumes([...keyVolumes, ...boxes.flatMap(listLabelCorners).map(toVolume)]);
    if (closeCamera.pointsPerMeter >= layoutScale) break;
  }

  const { originX, originY, pointsPerMeter } = closeCamera;
  return {
    closeCamera,
    wideCamera: fitVolumes(transformVolumes(listBodyVolumes(reps.flat()), toView)),
    labels: boxes.map(({ role, center, width, height }) => ({
      role,
      left: originX + (applyMirror(center).x - width / 2) * pointsPerMeter,
      top: originY - (center.y + height / 2) * pointsPerMeter,
      width: width * pointsPerMeter,
      height: height * pointsPerMeter,
    })),
  };
}
