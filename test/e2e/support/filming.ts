import { expect, type FileChooser, type Page } from '@playwright/test';

import { CAPTURE_NOTICES } from '@/dev/camera/captureStatus';
import type { FigureVideoOptions } from '@/dev/camera/renderFigureVideo';
import { getButton } from './locators';

/** The model runs on every frame of a set, so the duration depends on the machine. */
export const FILMING_TIMEOUT_MS = 480_000;
export const FILMING_WAIT_OPTIONS = { timeout: FILMING_TIMEOUT_MS };

export const SQUAT_CAMERA_PATH = '/camera?exerciseId=back-squat&cameraAngle=side';

export async function startRecording(page: Page) {
  await getButton(page, 'Record').click();
  await getButton(page, 'Stop').waitFor();
}

export async function waitForSetEntry(page: Page) {
  await expect(page).toHaveURL(/set-entry\?draftId=/, FILMING_WAIT_OPTIONS);
}

/** Films the stand-in's whole set on the Camera screen, and resolves on Set Entry. */
export async function filmSet(page: Page) {
  await startRecording(page);
  await page.getByText(CAPTURE_NOTICES.sourceEnded).waitFor(FILMING_WAIT_OPTIONS);
  await getButton(page, 'Stop').click();
  await waitForSetEntry(page);
}

/** Returns a playable video of the figure, for FileChooser.setFiles. */
export async function renderFigureVideo(page: Page, options: FigureVideoOptions) {
  const bytes = await page.evaluate(async (videoOptions) => {
    const video = await window.formlinePreview.renderFigureVideo(videoOptions);
    return new Uint8Array(await video.arrayBuffer());
  }, options);
  return { name: 'figure.mp4', mimeType: 'video/mp4', buffer: Buffer.from(bytes) };
}

/** Selects file through the picker of the Import screen. */
export async function pickVideo(page: Page, file: Parameters<FileChooser['setFiles']>[0]) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Choose (a|another) video|^Try again/).click();
  await (await fileChooser).setFiles(file);
}
