'worklet';

import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';

import type { Size } from '@/math/size';
import type { FigureRenderer } from './figureRenderer';

/** Records draw for Skia's `Picture` component. Call it in `useDerivedValue` to animate on the UI thread. */
export function recordPicture(
  { skia }: FigureRenderer,
  { width, height }: Size,
  draw: (canvas: SkCanvas) => void,
): SkPicture {
  const recorder = skia.PictureRecorder();
  draw(recorder.beginRecording(skia.XYWHRect(0, 0, width, height)));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
