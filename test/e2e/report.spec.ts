import type { Page } from '@playwright/test';

import type { FigureSetRequest } from '@/dev/sampleHistory/writeFigureSet';
import { FILMING_TIMEOUT_MS } from './support/filming';
import { getButton, getHeading } from './support/locators';
import { expect, test, type Preview } from './support/preview';

const SIDE_SQUAT = { exerciseId: 'back-squat', cameraAngle: 'side', video: 'none' } as const;

const expectHeading = (page: Page, name: string | RegExp) =>
  expect(getHeading(page, name)).toBeVisible();
const getVideoTime = (page: Page) =>
  page
    .locator('video')
    .last()
    .evaluate((video: HTMLVideoElement) => video.currentTime);

async function openSet(
  { page, preview }: { page: Page; preview: Preview },
  request: Partial<FigureSetRequest> & Pick<FigureSetRequest, 'scenario'>,
  query = '?analyze=1',
) {
  const setId = await page.evaluate((values) => window.formlinePreview.addFigureSet(values), {
    ...SIDE_SQUAT,
    ...request,
  });
  await preview.navigate(`/report/${setId}${query}`);
}

test('a lifter analyses a pending set and studies its report', async ({ page, preview }) => {
  await preview.open();
  await openSet({ page, preview }, { scenario: 'oneFault', video: 'playable' }, '');

  await test.step('the pending set offers its video and an analysis', async () => {
    await expectHeading(page, 'Ready to analyse');
    await expect(getButton(page, 'Play video')).toBeVisible();
    await preview.capture('report-pending');
    await getButton(page, 'Analyse').click();
  });

  await test.step('the report opens on its finding, and the video at the first rep', async () => {
    await expectHeading(page, /trunk lean was \d+°\sfurther forward/);
    await expect(page.getByRole('img', { name: /Worst: rep 4.*Highlighted: trunk/ })).toBeVisible();
    await expect.poll(() => getVideoTime(page)).toBeGreaterThan(0.5);
    await preview.capture('report', { isScrolled: true });
  });

  await test.step('the scrubber moves through the rep', async () => {
    const scrubber = page.getByRole('slider', { name: 'Phase of the rep' });
    const { x, y, width } = await scrubber.boundingBox();
    await page.mouse.move(x + width / 2, y + 20);
    await page.mouse.down();
    await page.mouse.move(x + width - 10, y + 20, { steps: 6 });
    await page.mouse.up();
    await expect(scrubber).toHaveAttribute('aria-valuetext', 'Ascent');
    await scrubber.click({ position: { x: 20, y: 20 } });
    await expect(scrubber).toHaveAttribute('aria-valuetext', 'Descent');
    await preview.capture('report-scrubbed');
    await getButton(page, 'Play the rep').click();
    await expect(scrubber).toHaveAttribute('aria-valuetext', 'Bottom');
    await expect(getButton(page, 'Play the rep')).toBeVisible();
  });

  await test.step('a row shows its own reps and seeks the video', async () => {
    await page.getByTestId('metric-depth').click();
    await expectHeading(page, /Thigh angle/);
    await preview.capture('report-ok-row');
    await page.getByTestId('metric-trunk').click();
    await expect(page.getByRole('slider', { name: 'Video position' })).toHaveAttribute(
      'aria-valuetext',
      /^Rep 4/,
    );
  });

  await test.step('both reps show on video', async () => {
    await getButton(page, 'Show both reps on video').click();
    await expect(page.getByRole('img', { name: /^On video/ })).toHaveAttribute(
      'aria-busy',
      'false',
    );
    await preview.capture('report-frames');
    await getButton(page, 'Show the figure').click();
  });

  await test.step('the player jumps by rep, slows down and fills the screen', async () => {
    const timeBeforeJump = await getVideoTime(page);
    await getButton(page, 'Next rep').click();
    await expect.poll(() => getVideoTime(page)).toBeGreaterThan(timeBeforeJump);
    await getButton(page, 'Speed: normal').click();
    await expect(page.locator('video')).toHaveJSProperty('playbackRate', 0.5);
    await page.getByRole('switch', { name: 'Skeleton' }).click();
    await page.getByTestId('metric-trunk').click();
    await getButton(page, 'Full screen').click();
    await expect.poll(() => getVideoTime(page)).toBeGreaterThan(5);
    await preview.capture('report-player');
    await preview.capture('report-player-landscape', { isLandscape: true });
    await getButton(page, 'Exit full screen').click();
  });

  await test.step('deleting the video keeps the report', async () => {
    await getButton(page, 'More').click();
    await preview.capture('report-menu');
    await getButton(page, /^Delete video only/).click();
    await preview.capture('report-delete-video');
    await getButton(page, 'Delete video').click();
    await expect(page.getByText('No video on this phone')).toBeVisible();
    await expectHeading(page, /trunk lean was/);
  });
});

test('each kind of set gets a fitting report, also under Reduce Motion', async ({
  page,
  preview,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await preview.open();
  const reports = [
    ['one-rep', { scenario: 'oneRep' }, 'One rep, nothing to compare yet'],
    ['no-flags', { scenario: 'clean', video: 'damaged' }, 'Your reps matched'],
    ['thirty-reps', { scenario: 'thirtyReps', cameraAngle: 'front' }, /inward knee travel/],
    ['lying', { scenario: 'oneFault', exerciseId: 'barbell-bench-press' }, /hip lift/],
    [
      'upper-body',
      { scenario: 'oneFault', exerciseId: 'lat-pulldown', cameraAngle: 'oblique' },
      /trunk lean/,
    ],
  ] as const;

  for (const [name, request, heading] of reports) {
    await openSet({ page, preview }, request);
    await expectHeading(page, heading);
    await preview.capture(`report-${name}`, {
      isScrolled: name === 'one-rep' || name === 'no-flags',
    });
    await getButton(page, 'Close').click();
  }

  await openSet({ page, preview }, { scenario: 'wrongAngle' });
  await expectHeading(page, 'Filmed from the front?');
  await preview.capture('report-wrong-angle');
  await getButton(page, 'Yes, from the front').click();
  await expectHeading(page, 'Your reps matched');
  await getButton(page, 'Close').click();

  await openSet({ page, preview }, { scenario: 'twoReps' });
  await expectHeading(page, 'Saved for later');
  await preview.capture('report-limit');
});

test('a set whose video file is gone says so', async ({ page, preview }) => {
  await preview.open();

  await openSet({ page, preview }, { scenario: 'twoReps', video: 'lost' });
  const notice = page.getByText('Video file not found');
  await expect(notice).toBeVisible();
  await preview.capture('report-video-missing', { subject: notice });
});

test('a failed analysis says why, and Retry reads the video again', async ({ page, preview }) => {
  await preview.open();

  await openSet({ page, preview }, { scenario: 'noReps', video: 'damaged' });
  await expectHeading(page, 'No reps found');
  await preview.capture('report-no-reps');
  await getButton(page, 'Retry analysis').click();
  await getButton(page, 'Analyse again').click();
  await expectHeading(page, 'Video will not open');
  await preview.capture('report-video-unreadable');
  await getButton(page, 'Close').click();

  await openSet(
    { page, preview },
    { scenario: 'twoReps', exerciseId: 'seated-cable-row', cameraAngle: 'front' },
  );
  await expectHeading(page, 'Too little to measure');
  await preview.capture('report-nothing-visible');
  await getButton(page, 'Close').click();

  await openSet({ page, preview }, { scenario: 'twoReps', video: 'playable', isTracked: false });
  await expectHeading(page, 'No person found');
  await preview.capture('report-no-person');
  await getButton(page, 'Retry analysis').click();
  await preview.capture('report-retry');
  await getButton(page, /Change exercise/).click();
  await preview.capture('report-retry-exercise');
  await getButton(page, 'Back squat').click();
  await preview.setControls({ isDecodingPaused: true });
  await getButton(page, 'Analyse again').click();
  const progress = page.getByRole('progressbar', { name: 'Analysing on this phone' });
  await expect(progress).toHaveAttribute('aria-valuenow', /^[45]\d$/, {
    timeout: FILMING_TIMEOUT_MS,
  });
  await preview.capture('report-analysing');
  await preview.setControls({ isDecodingPaused: false });
  await expect(getHeading(page, /trunk lean was/)).toBeVisible({
    timeout: FILMING_TIMEOUT_MS,
  });
  await getButton(page, 'Close').click();

  await preview.navigate('/report/deleted-set');
  await expectHeading(page, 'This set is gone');
  await preview.capture('report-deleted');
});
