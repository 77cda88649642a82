import type { Page } from '@playwright/test';

import { FILMING_TIMEOUT_MS } from '../e2e/support/filming';
import { getButton, getHeading } from '../e2e/support/locators';
import { getVideoTime, openFigureSet } from '../e2e/support/report';
import { expect, test } from './support/tour';

const expectHeading = (page: Page, name: string | RegExp) =>
  expect(getHeading(page, name)).toBeVisible();

test('report with a video', async ({ page, preview, capture }) => {
  await preview.open();
  await openFigureSet(
    page,
    { scenario: 'oneFault', video: 'playable' },
    { isAnalysisRequested: false },
  );

  await expectHeading(page, 'Ready to analyse');
  await expect(getButton(page, 'Play video')).toBeVisible();
  await capture('report-pending');
  await getButton(page, 'Analyse').click();

  await expectHeading(page, 'Chest dropped on rep 4');
  await expect(
    page.getByRole('img', { name: /Rep 4.*flagged\. Highlighted: trunk/ }),
  ).toBeVisible();
  await expect.poll(() => getVideoTime(page)).toBeGreaterThan(0.5);
  await capture('report', { isScrolled: true });

  const scrubber = page.getByRole('slider', { name: 'Phase of the rep' });
  await scrubber.click({ position: { x: 20, y: 20 } });
  await expect(scrubber).toHaveAttribute('aria-valuetext', 'Descent');
  await capture('report-scrubbed');
  await getButton(page, 'Play the rep').click();
  await expect(scrubber).toHaveAttribute('aria-valuetext', 'Bottom');
  await expect(getButton(page, 'Play the rep')).toBeVisible();

  await page.getByTestId('checks-ok').click();
  await page.getByTestId('metric-depth').click();
  await expectHeading(page, 'Depth was not flagged');
  await capture('report-ok-row');
  await page.getByTestId('metric-trunk').click();
  await expect(page.getByRole('slider', { name: 'Video position' })).toHaveAttribute(
    'aria-valuetext',
    /^Rep 4/,
  );

  await getButton(page, 'Show both reps on video').click();
  await expect(page.getByRole('img', { name: /^On video/ })).toHaveAttribute('aria-busy', 'false');
  await capture('report-frames');
  await getButton(page, 'Show the figure').click();

  await getButton(page, 'Speed: normal').click();
  await expect(page.locator('video')).toHaveJSProperty('playbackRate', 0.5);
  await page.getByRole('switch', { name: 'Skeleton' }).click();
  await page.getByTestId('metric-trunk').click();
  await getButton(page, 'Full screen').click();
  await expect.poll(() => getVideoTime(page)).toBeGreaterThan(5);
  await capture('report-player');
  await capture('report-player-landscape', { isLandscape: true });
  await getButton(page, 'Exit full screen').click();

  await getButton(page, 'More').click();
  await capture('report-menu');
  await getButton(page, /^Delete video only/).click();
  await capture('report-delete-video');
});

test('reports of each kind of set', async ({ page, preview, capture }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await preview.open();
  const reports = [
    ['one-rep', { scenario: 'oneRep' }, 'One rep, nothing to compare yet'],
    ['no-flags', { scenario: 'clean', video: 'damaged' }, /reps matched$/],
    ['thirty-reps', { scenario: 'thirtyReps', cameraAngle: 'front' }, /^Knees .* on rep 26/],
    ['lying', { scenario: 'oneFault', profileId: 'barbell-bench-press' }, 'Hips lifted on rep 4'],
    [
      'upper-body',
      { scenario: 'oneFault', profileId: 'lat-pulldown', cameraAngle: 'oblique' },
      'Leaned back on rep 4',
    ],
  ] as const;

  for (const [name, request, heading] of reports) {
    await openFigureSet(page, request);
    await expectHeading(page, heading);
    await capture(`report-${name}`, {
      isScrolled: name === 'one-rep' || name === 'no-flags',
    });
    await getButton(page, 'Close').click();
  }

  await openFigureSet(page, { scenario: 'wrongAngle' });
  await expectHeading(page, 'Filmed from the front?');
  await capture('report-wrong-angle');
  await getButton(page, 'Yes, from the front').click();
  await expectHeading(page, /reps matched$/);
  await getButton(page, 'Close').click();

  await openFigureSet(page, { scenario: 'twoReps' });
  await expectHeading(page, 'Saved for later');
  await capture('report-limit');
});

test('reports of a hinge, a press, a curl and a lunge', async ({ page, preview, capture }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await preview.open();
  const reports = [
    ['romanian-deadlift', 'side', 'Shallower on rep 4'],
    ['overhead-press', 'front', 'Short of lockout on rep 4'],
    ['biceps-curl', 'front', 'Curl stopped short on rep 4'],
    ['lunge', 'front', 'Front knee caved on rep 4'],
  ] as const;

  for (const [profileId, cameraAngle, heading] of reports) {
    await openFigureSet(page, { scenario: 'oneFault', profileId, cameraAngle });
    await expectHeading(page, heading);
    await capture(`report-${profileId}`);
    await getButton(page, 'Close').click();
  }
});

test('a correction that gives no report', async ({ page, preview, capture }) => {
  await preview.open();
  await openFigureSet(page, { scenario: 'twoReps' });
  await expectHeading(page, 'Checks');

  await getButton(page, 'More').click();
  await getButton(page, /^Change exercise or angle/).click();
  await capture('report-correct');
  await getButton(page, /Change exercise/).click();
  await getButton(page, 'Lateral raise').click();
  await getButton(page, 'Analyse again').click();
  await expect(getButton(page, 'Back to the report')).toBeVisible();
  await capture('report-not-corrected');
});

test('missing video', async ({ page, preview, capture }) => {
  await preview.open();

  await openFigureSet(page, { scenario: 'twoReps', video: 'lost' });
  const notice = page.getByText('Video file not found');
  await expect(notice).toBeVisible();
  await capture('report-video-missing', { subject: notice });
});

test('failed analyses', async ({ page, preview, capture }) => {
  await preview.open();

  await preview.navigate('/report/deleted-set');
  await expectHeading(page, 'This set is gone');
  await capture('report-deleted');
  await page.evaluate(() => window.formlinePreview.navigateBack());

  await openFigureSet(page, { scenario: 'noReps', video: 'damaged' });
  await expectHeading(page, 'No reps found');
  await capture('report-no-reps');
  await getButton(page, 'Retry analysis').click();
  await getButton(page, 'Analyse again').click();
  await expectHeading(page, 'Video will not open');
  await capture('report-video-unreadable');
  await getButton(page, 'Close').click();

  await openFigureSet(page, {
    scenario: 'twoReps',
    profileId: 'seated-cable-row',
    cameraAngle: 'front',
  });
  await expectHeading(page, 'We couldn’t see this set');
  await capture('report-nothing-visible');
  await getButton(page, 'Close').click();

  await openFigureSet(page, { scenario: 'twoReps', video: 'playable', isTracked: false });
  await expectHeading(page, 'No person found');
  await capture('report-no-person');
  await getButton(page, 'Retry analysis').click();
  await capture('report-retry');
  await getButton(page, /Change exercise/).click();
  await capture('report-retry-exercise');
  await getButton(page, 'Back squat').click();
  await preview.setControls({ isDecodingPaused: true });
  await getButton(page, 'Analyse again').click();
  const progress = page.getByRole('progressbar', { name: 'Analysing on this phone' });
  await expect(progress).toHaveAttribute('aria-valuenow', /^[4-9]\d$/, {
    timeout: FILMING_TIMEOUT_MS,
  });
  await capture('report-analysing');
});
