import { expect, type Locator, type Page } from '@playwright/test';

import { getButton, getField } from './locators';

const THURSDAY_EVENING_MS = new Date(2027, 0, 28, 18).getTime();

/** Returns controls that fix the date, on which the weekdays and months of the sample history depend. */
export const createDateControls = () => ({ dateOffsetMs: THURSDAY_EVENING_MS - Date.now() });

/** Types both values into Set Entry. */
export async function enterSet(page: Page, { weight, reps }: { weight: string; reps: string }) {
  await getField(page, 'Weight').fill(weight);
  await getField(page, 'Reps').fill(reps);
}

/** Dispatches a touch drag by xPx and yPx from the center of target. */
export async function dragTouch(target: Locator, xPx: number, yPx: number) {
  // Scrolls to target, and waits until nothing covers it.
  await target.hover({ trial: true });
  const box = (await target.boundingBox())!;
  const session = await target.page().context().newCDPSession(target.page());
  const getTouchPoints = (fraction: number) => [
    { x: box.x + box.width / 2 + fraction * xPx, y: box.y + box.height / 2 + fraction * yPx },
  ];
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  for (const fraction of [0.2, 0.4, 0.6, 0.8, 1]) {
    const touchPoints = getTouchPoints(fraction);
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export const swipeLeft = (target: Locator, distancePx: number) => dragTouch(target, -distancePx, 0);

/** Presses the keys of the session's number pad. */
export async function typeOnPad(page: Page, characters: string) {
  for (const character of characters) {
    await getButton(page, character === '.' ? 'Decimal point' : character).click();
  }
}

/** Presses a button that logs a set, and waits until the table shows the set as logged. */
export async function logNextSet(page: Page, name: string | RegExp = /^Log /) {
  const loggedTicks = page.getByRole('checkbox', { checked: true });
  const loggedCount = await loggedTicks.count();
  await getButton(page, name).click();
  await expect(loggedTicks).toHaveCount(loggedCount + 1);
  await expect(getButton(page, 'Close number pad')).toBeHidden();
}
