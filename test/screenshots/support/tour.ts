import { expect, test as previewTest } from '@/test/e2e/support/preview';
import { captureScreenshots, type CaptureOptions } from './captureScreenshots';

type Capture = (stateName: string, options?: CaptureOptions) => Promise<void>;

/**
 * Chromium drops the change event of a MediaQueryList whose `matches` is read between a theme change
 * and the next frame, and react-native-web's useColorScheme reads it on every render. Reading from
 * a new list leaves the event pending. Remove this when that hook stops reading on each render.
 */
function preserveMediaQueryEvents() {
  const createQueryList = window.matchMedia.bind(window);
  window.matchMedia = (query) =>
    Object.defineProperty(createQueryList(query), 'matches', {
      get: () => createQueryList(query).matches,
    });
}

/** Adds the capture fixture, which saves the current state in each selected variant. */
export const test = previewTest.extend<{ capture: Capture }>({
  capture: async ({ page }, runTest) => {
    await page.addInitScript(preserveMediaQueryEvents);
    await runTest((stateName, options = {}) => captureScreenshots(page, stateName, options));
  },
});

export { expect };
