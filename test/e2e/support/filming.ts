import { expect, type Page } from '@playwright/test';

import { CAPTURE_NOTICES } from '@/dev/camera/captureStatus';
import type { FigureVideoOptions } from '@/dev/camera/renderFigureVideo';
import { getButton } from './locators';

/** The model runs on every frame of the set, however slow the machine is. */
export const FILMING_TIMEOUT_MS = 480_000;

export async function startRecording(page: Page) {
  await getButton(page, 'Record').click();
  await getButton(page, 'Stop').waitFor();
}

export async function waitForSetEntry(page: Page) {
  await expect(page).toHaveURL(/set-entry\?draftId=/, { timeout: FILMING_TIMEOUT_MS });
}

/** Waits until the stand-in's set is over, and presses Stop. */
export async function finishRecording(page: Page) {
  await page.getByText(CAPTURE_NOTICES.sourceEnded).waitFor({ timeout: FILMING_TIMEOUT_MS });
  await getButton(page, 'Stop').click();
  await waitForSetEntry(page);
}

/** Films the stand-in's whole set on the Camera screen, and resolves on Set Entry. */
export async function filmSet(page: Page) {
  await startRecording(page);
  await finishRecording(page);
}

/** Returns a playable video of the figure, for FileChooser.setFiles. */
export async function renderFigureVideo(page: Page, options: FigureVideoOptions) {
  const bytes = await page.evaluate(async (videoOptions) => {
    const video = await window.formlinePreview.renderFigureVideo(videoOptions);
    return new Uint8Array(await video.arrayBuffer());
  }, options);
  return { name: 'figure.mp4', mimeType: 'video/mp4', buffer: Buffer.from(bytes) };
}
