import type { Locator, Page } from '@playwright/test';

const OUTPUT_DIRECTORY = 'screenshots';
// Longer than the gauge's and the sheet's animations.
const SETTLE_DURATION_MS = 700;

const LARGE_PHONE = { width: 390, height: 844, top: 54, bottom: 34 };
const SMALL_PHONE = { width: 320, height: 568, top: 20, bottom: 0 };

export interface CaptureOptions {
  isLandscape?: boolean;
  /** Also saves the whole scrolled content, as <name>.<theme>.full.png. */
  isScrolled?: boolean;
  /** Scrolled into view in each variant. */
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

export async function captureScreenshots(page: Page, name: string, options: CaptureOptions) {
  const session = await page.context().newCDPSession(page);
  const originalSize = page.viewportSize()!;

  async function setPhone({ width, height, top, bottom }: typeof LARGE_PHONE) {
    const insets = options.isLandscape
      ? { top: 0, left: bottom && top, right: bottom && top, bottom: bottom && 21 }
      : { top, bottom, left: 0, right: 0 };
    await page.setViewportSize(
      options.isLandscape ? { width: height, height: width } : { width, height },
    );
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }

  async function saveVariant(variant: string) {
    await page.waitForTimeout(SETTLE_DURATION_MS);
    // Thumbnails are drawn one after another, and a repeating animation may never leave idle time.
    await page.evaluate(
      () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2500 })),
    );
    await options.subject?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${variant}.png` });
  }

  async function saveThemes(sizeName: string | number) {
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await saveVariant(`${colorScheme}.${sizeName}`);
    }
  }

  const setFontScale = (fontScale: number) =>
    page.evaluate((changes) => window.formlinePreview.setControls(changes), { fontScale });

  for (const phone of [SMALL_PHONE, LARGE_PHONE]) {
    await setPhone(phone);
    await saveThemes(phone.width);
  }
  await setFontScale(2);
  await saveVariant('large-text');
  await setFontScale(1);
  if (options.isScrolled) {
    const overflow = await page.evaluate(measureScrollOverflow);
    await setPhone({ ...LARGE_PHONE, height: LARGE_PHONE.height + overflow });
    await saveThemes('full');
  }
  await page.setViewportSize(originalSize);
  await session.detach();
}
