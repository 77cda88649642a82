import type { SkCanvas } from '@shopify/react-native-skia';

import type { ProfileId } from '@/exercises/identifiers';
import { getExercisePose, getStandingPose } from '@/figure/exercisePose';
import { getRepVariant } from '@/figure/faults';
import {
  fitCameraToVolumes,
  getFloorRadius,
  getFloorVolume,
  getPoseVolumes,
  type FigureBox,
} from '@/figure/fitCamera';
import type { FigureView } from '@/figure/projection';
import type { BodySegment, FigurePose } from '@/figure/skeleton';
import { getThumbnailView, STANDING_VIEW } from '@/figure/views';
import { drawFigure, drawFigureContour } from './drawFigure';
import { drawFloorRing, drawFloorShadow } from './drawFloor';
import { parseColor, type FigurePalette } from './figurePalette';
import type { FigureRenderer } from './figureRenderer';

export interface StillOptions {
  /** The exercise to draw. When it is undefined, the figure is in its standing pose. */
  profileId?: ProfileId;
  faultIndex?: number | null;
  /** Position in the rep: 0 at its start and 1 at its turnaround. Defaults to peakProgress. */
  progress?: number;
  view?: FigureView;
  variant?: 'solid' | 'outline';
  /** The outline's color as #RRGGBB; the accent by default. */
  color?: string;
  floor?: 'none' | 'shadow' | 'ring';
}

interface Subject {
  pose: FigurePose;
  highlightedParts: BodySegment[];
}

const CONTOUR_WIDTH = 1.3;
/** The visible core of the shadow, which has to fit in the box. */
const SHADOW_CORE_RADIUS = 0.4;

function getSubject({ profileId, faultIndex, progress }: StillOptions): Subject {
  if (!profileId) return { pose: getStandingPose(), highlightedParts: [] };
  const { deviation, highlightedParts, peakProgress } = getRepVariant(
    profileId,
    faultIndex ?? null,
  );
  const moment = { progress: progress ?? peakProgress, isLifting: true };
  const pose = getExercisePose(profileId, moment, deviation);
  return { pose, highlightedParts };
}

/** Draws one pose as large as box allows. */
export function drawStill(
  canvas: SkCanvas,
  renderer: FigureRenderer,
  options: StillOptions,
  box: FigureBox,
  palette: FigurePalette,
): void {
  const { profileId, variant = 'solid', floor = 'shadow' } = options;
  const { highlightedParts, ...subject } = getSubject(options);
  const pose = variant === 'solid' ? subject.pose : { ...subject.pose, equipment: [] };
  const view = options.view ?? (profileId ? getThumbnailView(profileId) : STANDING_VIEW);
  const floorRadius = floor === 'ring' ? getFloorRadius([pose]) : SHADOW_CORE_RADIUS;
  const volumes = [
    ...getPoseVolumes(pose),
    ...(floor === 'none' ? [] : [getFloorVolume(floorRadius)]),
  ];
  const camera = fitCameraToVolumes(volumes, [view], box);
  const color = options.color ? parseColor(options.color) : palette.reference;

  if (floor === 'ring') drawFloorRing(canvas, renderer, camera, palette, floorRadius);
  if (floor !== 'none') drawFloorShadow(canvas, renderer, pose, camera, palette);

  if (variant === 'solid')
    drawFigure(canvas, renderer, pose, camera, { palette, highlightedParts });
  else drawFigureContour(canvas, renderer, pose, camera, { color, contourWidth: CONTOUR_WIDTH });
}
