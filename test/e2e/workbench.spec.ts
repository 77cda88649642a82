import { expect, test } from './support/preview';

test.use({ viewport: { width: 1280, height: 900 } });

test('a control beside the phone frame denies the camera permission', async ({ page }) => {
  await page.goto('/');
  const app = page.frameLocator('iframe');

  await page.getByLabel('Permission').selectOption('Denied');
  for (const name of ['Continue', 'Start session', 'Push-up', 'Film a set', 'Open camera']) {
    await app.getByRole('button', { name, exact: true }).click();
  }

  await expect(app.getByText('Camera access is off')).toBeVisible();
});
