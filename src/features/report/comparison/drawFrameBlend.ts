'worklet';

import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import { lerp } from '@/math/interpolation';
import type { SkiaApi } from '@/ui/figure/figureRenderer';
import {
  FILTER_MODE_LINEAR,
  MIPMAP_MODE_NONE,
  PAINT_STYLE_STROKE,
  POINT_MODE_LINES,
  STROKE_CAP_ROUND,
} from '@/ui/figure/skiaEnums';
import type { FrameSample, Rectangle } from './frameSamples';
import type { FrameImages } from './useDecodedFrames';

export interface BlendLayer {
  samples: FrameSample[];
  color: string;
  isDashed: boolean;
}

export interface Blend {
  /** The layers, ordered from back to front. */
  layers: BlendLayer[];
  /** Bounds of the video frame on the stage at keyStep, and during the whole rep. */
  keyFrameBounds: Rectangle;
  fullRepBounds: Rectangle;
  keyStep: number;
}

const LINE_WIDTH = 3;
const JOINT_RADIUS = 4;
/** A dark edge keeps a line legible on a bright picture. */
const OUTLINE = { color: '#0B0F0EB3', width: 1.25 };
const DASH = [5, 7];

function drawImage(
  canvas: SkCanvas,
  skia: SkiaApi,
  image: SkImage,
  frame: Rectangle,
  alpha: number,
): void {
  const paint = skia.Paint();
  paint.setAlphaf(alpha);
  canvas.drawImageRectOptions(
    image,
    skia.XYWHRect(0, 0, image.width(), image.height()),
    skia.XYWHRect(frame.x, frame.y, frame.width, frame.height),
    FILTER_MODE_LINEAR,
    MIPMAP_MODE_NONE,
    paint,
  );
  paint.dispose();
}

function drawChains(
  canvas: SkCanvas,
  skia: SkiaApi,
  layer: BlendLayer,
  sample: FrameSample,
  frame: Rectangle,
): void {
  const chains = sample.chains.map((chain) =>
    chain.map(({ x, y }) => ({ x: frame.x + x * frame.width, y: frame.y + y * frame.height })),
  );
  const lines = chains.flatMap((chain) =>
    chain.slice(1).flatMap((point, index) => [chain[index]!, point]),
  );
  const dash = skia.PathEffect.MakeDash(DASH);
  [OUTLINE, { color: layer.color, width: 0 }].forEach(({ color, width }) => {
    const paint = skia.Paint();
    paint.setAntiAlias(true);
    paint.setColor(skia.Color(color));
    chains.flat().forEach(({ x, y }) => canvas.drawCircle(x, y, JOINT_RADIUS + width, paint));
    paint.setStyle(PAINT_STYLE_STROKE);
    paint.setStrokeCap(STROKE_CAP_ROUND);
    paint.setStrokeWidth(LINE_WIDTH + 2 * width);
    if (layer.isDashed) paint.setPathEffect(dash);
    if (lines.length > 0) canvas.drawPoints(POINT_MODE_LINES, lines, paint);
    paint.dispose();
  });
  dash.dispose();
}

/** Draws every layer at `step`, or at the measured moment while that step is still being decoded. */
export function drawFrameBlend(
  canvas: SkCanvas,
  skia: SkiaApi,
  { layers, keyFrameBounds, fullRepBounds, keyStep }: Blend,
  images: FrameImages,
  { step, focus }: { step: number; focus: number },
): void {
  const frame = {
    x: lerp(fullRepBounds.x, keyFrameBounds.x, focus),
    y: lerp(fullRepBounds.y, keyFrameBounds.y, focus),
    width: lerp(fullRepBounds.width, keyFrameBounds.width, focus),
    height: lerp(fullRepBounds.height, keyFrameBounds.height, focus),
  };
  const isDecoded = (candidate: number): boolean =>
    layers.every(({ samples }) => images[samples[candidate]!.timeMs] !== undefined);
  const shownStep = isDecoded(step) ? step : keyStep;
  if (!isDecoded(shownStep)) return;
  const getShiftedFrame = ({ shift }: FrameSample): Rectangle => ({
    ...frame,
    x: frame.x + shift.x * frame.width,
    y: frame.y + shift.y * frame.height,
  });
  // The front layer has no shift, so it is drawn first and opaque, and the other at alpha 0.5.
  [...layers].reverse().forEach(({ samples }, index) => {
    const sample = samples[shownStep]!;
    drawImage(canvas, skia, images[sample.timeMs]!, getShiftedFrame(sample), 1 / (index + 1));
  });
  layers.forEach((layer) => {
    const sample = layer.samples[shownStep]!;
    drawChains(canvas, skia, layer, sample, getShiftedFrame(sample));
  });
}
