import { getSkiaExports } from '@shopify/react-native-skia/lib/commonjs/headless';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';

import type { SkiaApi } from '@/ui/figure/figureRenderer';

/** React Native Skia's API on CanvasKit, by its documented headless entry points. */
export async function loadNodeSkia(): Promise<SkiaApi> {
  await LoadSkiaWeb();
  return getSkiaExports().Skia;
}
