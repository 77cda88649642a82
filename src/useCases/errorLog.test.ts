import { createTestServices } from '@/test/support/createTestServices';
import { deleteAllData } from './deleteAllData';
import { refreshEntitlement } from './subscription/subscription';

test('deleteAllData clears the error log', async () => {
  const services = createTestServices();
  services.logger.logError('saveSet', new Error());
  await deleteAllData(services);
  expect(services.logger.listEntries()).toEqual([]);
});

test('refreshEntitlement logs the error of an unreachable store', async () => {
  const services = createTestServices();
  services.billing.isReachable = false;
  await refreshEntitlement(services);
  expect(services.logger.listEntries()).toMatchObject([{ operation: 'refreshEntitlement' }]);
});
