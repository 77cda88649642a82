import { DEFAULT_SETTINGS } from '@/domain/settings';
import { createTestServices } from '@/test/support/createTestServices';
import { getSettings } from './settings';

test('getSettings returns the default of each setting that is not stored', async () => {
  const services = createTestServices();
  await services.database.write(({ state }) => state.save('settings', { unit: 'lb' }));
  expect(await getSettings(services)).toEqual({ ...DEFAULT_SETTINGS, unit: 'lb' });
});
