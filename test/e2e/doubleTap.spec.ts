import type { Locator, Page } from '@playwright/test';

import { getButton, getField } from './support/locators';
import { expect, test, type Preview } from './support/preview';

const TAP_DURATION_MS = 50;
const TAP_INTERVAL_MS = 120;

/**
 * Touches the center of control twice. The second touch follows firstTapResult, so it reaches the
 * new layout. Each event has an explicit timestamp, as a touch screen's events do.
 */
async function doubleTap(page: Page, control: Locator, firstTapResult: () => Promise<void>) {
  await control.click({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  async function tapAt(timeMs: number) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [{ x: x + width / 2, y: y + height / 2 }],
      timestamp: timeMs / 1000,
    });
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp: (timeMs + TAP_DURATION_MS) / 1000,
    });
  }
  const startTimeMs = Date.now();
  await tapAt(startTimeMs);
  await firstTapResult();
  await tapAt(startTimeMs + TAP_DURATION_MS + TAP_INTERVAL_MS);
}

async function openSetEntry(preview: Preview) {
  await preview.open({ path: '/set-entry?exerciseId=push-up' });
}

/** Set 1 is logged, and sets 2 and 3 are planned. */
async function openSessionWithPlannedSets(page: Page, preview: Preview) {
  await openSetEntry(preview);
  await getButton(page, 'Save set').click();
  for (const setNumber of [2, 3]) {
    await getButton(page, 'Add set to Push-up').click();
    await getButton(page, new RegExp(`^Set ${setNumber},`)).waitFor();
  }
}

/** Minimise is hittable only while the session is the top screen and no sheet covers it. */
async function expectSessionOnTop(page: Page) {
  await getButton(page, 'Minimise').click();
  await expect(getButton(page, 'Resume session')).toBeVisible();
}

async function expectOnePlannedSet(page: Page) {
  await getButton(page, 'Finish').click();
  await expect(page.getByText('Finish without 1 set?')).toBeVisible();
}

test('a double tap on Log logs one set', async ({ page, preview }) => {
  await openSessionWithPlannedSets(page, preview);
  await doubleTap(page, getButton(page, /^Log /), () =>
    getButton(page, /^Set 2,.*Logged$/).waitFor(),
  );
  await expectOnePlannedSet(page);
});

test('a double tap that closes a sheet does not reach the screen', async ({ page, preview }) => {
  await openSetEntry(preview);
  await getField(page, 'Reps').fill('7');
  await getButton(page, /^(Back|Close)$/).click();
  // Save set is beneath this button.
  const closeButton = getButton(page, 'Keep editing');
  await doubleTap(page, closeButton, () => closeButton.waitFor({ state: 'hidden' }));
  await getButton(page, 'Increase reps').click();
  await expect(getField(page, 'Reps')).toHaveValue('8');
});

test('a double tap that navigates does not reach the next screen', async ({ page, preview }) => {
  await openSetEntry(preview);
  await doubleTap(page, getButton(page, 'Save set'), () => getButton(page, /^Set 1,/).waitFor());
  await expectSessionOnTop(page);
});

test('a double tap on a stepper steps twice', async ({ page, preview }) => {
  await openSetEntry(preview);
  const field = getField(page, 'Reps');
  await doubleTap(page, getButton(page, 'Increase reps'), () => expect(field).toHaveValue('11'));
  await expect(field).toHaveValue('12');
});

test('a mouse double click on Log logs one set', async ({ page, preview }) => {
  await openSessionWithPlannedSets(page, preview);
  await getButton(page, /^Log /).hover();
  await page.mouse.down();
  await page.mouse.up();
  await getButton(page, /^Set 2,.*Logged$/).waitFor();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await expectOnePlannedSet(page);
});
