import type { Locator, Page } from '@playwright/test';

import { SELECTED_VARIANTS, type Variant } from './variants';

const OUTPUT_DIRECTORY = 'screenshots';
// Exceeds the duration of the gauge's and the sheet's animations.
const SETTLE_DURATION_MS = 700;
const LANDSCAPE_BOTTOM_INSET = 21;

export interface CaptureOptions {
  isLandscape?: boolean;
  /** Also saves the whole scrolled content, as <stateName>.<theme>.full.png. */
  isScrolled?: boolean;
  /** The element that is scrolled into view in each variant. */
  subject?: Locator;
}

function measureScrollOverflow() {
  const scrollers = [...document.querySelectorAll('div')].filter(
    (element) =>
      !element.closest('[aria-hidden=true]') &&
      /auto|scroll/.test(getComputedStyle(element).overflowY),
  );
  return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
}

function getSafeAreaInsets({ topInset, bottomInset }: Variant['phone'], isLandscape = false) {
  if (!isLandscape) return { top: topInset, bottom: bottomInset, left: 0, right: 0 };
  if (bottomInset === 0) return { top: 0, bottom: 0, left: 0, right: 0 };
  return { top: 0, bottom: LANDSCAPE_BOTTOM_INSET, left: topInset, right: topInset };
}

/** Skips an unchanged fontScale, since any change of a control makes the app refetch its queries. */
function setFontScale(page: Page, fontScale: number) {
  return page.evaluate((value) => {
    const { getControls, setControls } = window.formlinePreview;
    if (getControls().fontScale !== value) setControls({ fontScale: value });
  }, fontScale);
}

async function waitForRendering(page: Page) {
  await page.waitForTimeout(SETTLE_DURATION_MS);
  // Thumbnails are drawn sequentially, and a repeating animation may never leave idle time.
  await page.evaluate(
    () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2500 })),
  );
}

export async function captureScreenshots(page: Page, stateName: string, options: CaptureOptions) {
  const session = await page.context().newCDPSession(page);
  const originalSize = page.viewportSize()!;

  async function applyVariant({ phone, colorScheme, fontScale = 1, isFullHeight }: Variant) {
    const { width, height } = phone;
    const insets = getSafeAreaInsets(phone, options.isLandscape);
    await page.setViewportSize(
      options.isLandscape ? { width: height, height: width } : { width, height },
    );
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await setFontScale(page, fontScale);
    await page.emulateMedia({ colorScheme });
    await waitForRendering(page);
    const overflow = isFullHeight ? await page.evaluate(measureScrollOverflow) : 0;
    if (overflow === 0) return;
    await page.setViewportSize({ width, height: height + overflow });
    await waitForRendering(page);
  }

  for (const variant of SELECTED_VARIANTS) {
    if (variant.isFullHeight && !options.isScrolled) continue;
    await applyVariant(variant);
    await options.subject?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${stateName}.${variant.name}.png` });
  }
  await setFontScale(page, 1);
  await page.setViewportSize(originalSize);
  await session.detach();
}
