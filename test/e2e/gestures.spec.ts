import { createSquatSequence } from '../fixtures/demonstrationSequences';
import { getButton, getField } from './support/locators';
import { expect, test } from './support/preview';
import { openFigureSet } from './support/report';
import { createDateControls, dragTouch, swipeLeft } from './support/workoutLog';

const SET_ENTRY_PATH = '/set-entry?exerciseId=back-squat';

test('dragging the demonstration rotates the figure', async ({ page, preview }) => {
  await preview.open({ path: '/exercises/back-squat' });
  await getButton(page, 'Pause demonstration').click();
  const demonstration = page.locator('canvas').last();
  const imageBeforeDrag = await demonstration.screenshot();

  await swipeLeft(demonstration, 150);

  await expect.poll(() => demonstration.screenshot()).not.toEqual(imageBeforeDrag);
});

test('dragging the ruler changes the rep count', async ({ page, preview }) => {
  await preview.open({ path: SET_ENTRY_PATH });
  const initialRepCount = await getField(page, 'Reps').inputValue();

  await swipeLeft(page.getByTestId('ruler').last(), 80);

  await expect(getField(page, 'Reps')).not.toHaveValue(initialRepCount);
});

test('swiping a set in the session deletes it', async ({ page, preview }) => {
  await preview.open({ path: '/set-entry?exerciseId=push-up' });
  await getButton(page, 'Save set').click();

  await swipeLeft(getButton(page, /^Reps of Push-up, set 1/), 120);
  await getButton(page, 'Delete set').click();

  await expect(getButton(page, /^Set 1,.*Logged$/)).toBeHidden();
});

test('swiping a set in History deletes it', async ({ page, preview }) => {
  const path = '/history?date=2027-01-25';
  await preview.open({ controls: createDateControls(), hasSampleHistory: true, path });

  await getButton(page, /^Back squat \d/).click();
  await swipeLeft(getButton(page, /^Back squat, set 2/), 120);
  await getButton(page, 'Delete set').click();

  await expect(page.getByText(/14 sets/)).toBeVisible();
});

test('dragging over the progress chart selects an earlier point', async ({ page, preview }) => {
  await preview.open({ controls: createDateControls(), hasSampleHistory: true, path: '/progress' });
  await getButton(page, /^Exercise:/).click();
  await getButton(page, 'Back squat').click();
  const chart = page.getByRole('slider', { name: /^Estimated 1RM chart/ });
  const latestValueText = await chart.getAttribute('aria-valuetext');

  await swipeLeft(chart, 60);

  await expect(chart).not.toHaveAttribute('aria-valuetext', latestValueText!);
});

test.describe('the rep scrubber', () => {
  test.beforeEach(async ({ page, preview }) => {
    await preview.open();
    await openFigureSet(page, { scenario: 'twoReps' });
  });

  test('follows a drag', async ({ page }) => {
    const scrubber = page.getByRole('slider', { name: 'Phase of the rep' });

    await swipeLeft(scrubber, 120);

    await expect(scrubber).toHaveAttribute('aria-valuetext', 'Descent');
  });

  test('returns from a tapped phase to the bottom after playback', async ({ page }) => {
    const scrubber = page.getByRole('slider', { name: 'Phase of the rep' });
    const { width } = (await scrubber.boundingBox())!;
    await scrubber.click({ position: { x: width - 20, y: 20 } });
    await expect(scrubber).toHaveAttribute('aria-valuetext', 'Ascent');

    await getButton(page, 'Play the rep').click();

    await expect(scrubber).toHaveAttribute('aria-valuetext', 'Bottom');
    await expect(getButton(page, 'Play the rep')).toBeVisible();
  });
});

test('dragging a handle reorders a routine', async ({ page, preview }) => {
  await preview.open({ path: '/routine' });
  await getButton(page, 'Add exercise').click();
  for (const name of ['Ab wheel', 'Arnold press', 'Assisted dip']) {
    await getButton(page, `Add ${name}`).click();
  }
  await getButton(page, 'Add 3').click();

  await dragTouch(getButton(page, 'Reorder Ab wheel'), 0, 90);

  const handles = getButton(page, /^Reorder/);
  await expect(handles.nth(0)).toHaveAccessibleName('Reorder Arnold press');
  await expect(handles.nth(1)).toHaveAccessibleName('Reorder Ab wheel');
  const getTop = async (index: number) => (await handles.nth(index).boundingBox())!.y;
  await expect.poll(async () => (await getTop(1)) - (await getTop(0))).toBeCloseTo(78, 0);
});

test('a drag along the narrow rep tiles selects the rep under it', async ({ page, preview }) => {
  await preview.open();
  const sequence = createSquatSequence({
    profileId: 'back-squat',
    repCount: 10,
    framesPerSecond: 15,
  });
  await openFigureSet(page, { scenario: 'clean', sequence });
  const firstTile = getButton(page, /^Rep 2,/);
  const fromBox = (await firstTile.boundingBox())!;
  const toBox = (await getButton(page, /^Rep 7,/).boundingBox())!;

  await dragTouch(firstTile, toBox.x - fromBox.x, 0);

  await expect(page.getByTestId('lead-sentence')).toContainText('rep 7 ');
});
