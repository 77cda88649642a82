import { getButton } from '../e2e/support/locators';
import { openFigureSet } from '../e2e/support/report';
import { expect, test } from './support/tour';

test('share sheet and its cards', async ({ page, preview, capture }) => {
  const selectOption = (name: string) => page.getByRole('radio', { name, exact: true }).click();
  async function captureCard(stateName: string) {
    await expect(getButton(page, 'Share card')).toBeEnabled();
    await capture(stateName);
    const download = page.waitForEvent('download');
    await getButton(page, 'Share card').click();
    await (await download).saveAs(`screenshots/${stateName}.card.png`);
  }
  await preview.open({ hasSampleHistory: true });
  await openFigureSet(page, { scenario: 'oneFault', video: 'playable', weightKg: 142.5 });

  await getButton(page, 'Share').click();
  await captureCard('share-set');
  await selectOption('Finding');
  await captureCard('share-finding');
  await selectOption('Video frame');
  await captureCard('share-finding-frame');
  await selectOption('Set');
  await captureCard('share-set-frame');
});
