import type { Page } from '@playwright/test';

import type { FigureSetRequest } from '@/dev/sampleHistory/writeFigureSet';

const DEFAULT_REQUEST = { profileId: 'back-squat', cameraAngle: 'side', video: 'none' } as const;

/** Saves a set with the figure's exact keypoints, without the model, and opens its report route. */
export async function openFigureSet(
  page: Page,
  request: Partial<FigureSetRequest> & Pick<FigureSetRequest, 'scenario'>,
  { isAnalysisRequested = true } = {},
) {
  const setId = await page.evaluate((values) => window.formlinePreview.addFigureSet(values), {
    ...DEFAULT_REQUEST,
    ...request,
  });
  const path = `/report/${setId}${isAnalysisRequested ? '?analyze=1' : ''}`;
  await page.evaluate((href) => window.formlinePreview.navigate(href), path);
}

/** Returns currentTime of the topmost video element, in seconds. */
export const getVideoTime = (page: Page) =>
  page
    .locator('video')
    .last()
    .evaluate((video: HTMLVideoElement) => video.currentTime);
