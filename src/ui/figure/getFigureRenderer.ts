import { Skia } from '@shopify/react-native-skia';

import { createFigureRenderer, type FigureRenderer } from './figureRenderer';

let renderer: FigureRenderer | undefined;

/** The app's one renderer. Call it on the JavaScript thread, and capture the result in a worklet. */
export function getFigureRenderer(): FigureRenderer {
  renderer ??= createFigureRenderer(Skia);
  return renderer;
}
