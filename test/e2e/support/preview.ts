import { test as baseTest, expect, type Page } from '@playwright/test';

import { CONTROLS_STORAGE_KEY, type PreviewControls } from '@/dev/controls/previewControls';
import { watchForProblems } from './watchForProblems';

// The first request makes Metro build the whole bundle.
const BUNDLE_TIMEOUT_MS = 480_000;

interface OpenOptions {
  path?: string;
  controls?: Partial<PreviewControls>;
  hasSampleHistory?: boolean;
  /** Leaves the app as it launches. Otherwise the first-run notice is completed. */
  isFirstRun?: boolean;
}

export class Preview {
  constructor(
    private readonly page: Page,
    private readonly problems: string[],
  ) {}

  async open({ path, controls = {}, hasSampleHistory, isFirstRun }: OpenOptions = {}) {
    const { page } = this;
    await page.addInitScript(
      ([key, value]) => localStorage.getItem(key) ?? localStorage.setItem(key, value),
      [CONTROLS_STORAGE_KEY, JSON.stringify(controls)],
    );
    await page.goto('/', { timeout: BUNDLE_TIMEOUT_MS });
    await page.getByRole('heading').first().waitFor();
    if (isFirstRun) return;
    await page.evaluate(() => window.formlinePreview.skipFirstRun());
    await page.getByRole('tab', { name: 'Training' }).waitFor();
    if (hasSampleHistory) await page.evaluate(() => window.formlinePreview.addSampleHistory());
    if (path) await this.navigate(path);
  }

  navigate(path: string) {
    return this.page.evaluate((href) => window.formlinePreview.navigate(href), path);
  }

  setControls(changes: Partial<PreviewControls>) {
    return this.page.evaluate((values) => window.formlinePreview.setControls(values), changes);
  }

  /** Returns the console problems so far, which then no longer fail the test. */
  takeProblems() {
    return this.problems.splice(0);
  }
}

export const test = baseTest.extend<{ preview: Preview }>({
  preview: [
    async ({ page }, runTest) => {
      // Fast Refresh would reload the app in the middle of a test when a file is saved.
      await page.routeWebSocket(/localhost/, () => undefined);
      const problems = watchForProblems(page);
      await runTest(new Preview(page, problems));
      expect(problems, 'console problems and requests beyond localhost').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
