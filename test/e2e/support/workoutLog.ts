import type { Locator } from '@playwright/test';

const THURSDAY_EVENING_MS = new Date(2027, 0, 28, 18).getTime();

/** Controls that fix the date, on which the weekdays and months of the sample history depend. */
export const createDateControls = () => ({ dateOffsetMs: THURSDAY_EVENING_MS - Date.now() });

/** Drags a finger left from the middle of target. */
export async function swipeLeft(target: Locator, distance: number) {
  // Scrolls to target, and waits until nothing covers it.
  await target.hover({ trial: true });
  const box = (await target.boundingBox())!;
  const session = await target.page().context().newCDPSession(target.page());
  const getPoints = (fraction: number) => [
    { x: box.x + box.width / 2 - fraction * distance, y: box.y + box.height / 2 },
  ];
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getPoints(0) });
  for (const fraction of [0.2, 0.4, 0.6, 0.8, 1]) {
    const touchPoints = getPoints(fraction);
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
