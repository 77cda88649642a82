import { File, Paths } from 'expo-file-system';

import { silenceWarnings } from '@/test/device/platformTests';
import { deviceLogger } from './deviceLogger';
import { logUncaughtErrors } from './logUncaughtErrors';

const originalHandler = ErrorUtils.getGlobalHandler();
const previousHandler = jest.fn();
const enablePromiseRejectionTracker = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  silenceWarnings();
  deviceLogger.clearEntries();
  globalThis.HermesInternal = { enablePromiseRejectionTracker };
  ErrorUtils.setGlobalHandler(previousHandler);
  logUncaughtErrors(deviceLogger);
});

afterEach(() => {
  delete globalThis.HermesInternal;
  ErrorUtils.setGlobalHandler(originalHandler);
});

test('an uncaught error is written to the document directory synchronously', () => {
  ErrorUtils.getGlobalHandler()(new Error(), true);
  expect(new File(Paths.document, 'error-log.json').textSync()).toContain('uncaughtError');
});

test("an uncaught error is passed on to React Native's handler", () => {
  const error = new Error();
  ErrorUtils.getGlobalHandler()(error, true);
  expect(previousHandler).toHaveBeenCalledWith(error, true);
});

test('an unhandled rejection is logged', () => {
  enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, new Error());
  expect(deviceLogger.listEntries()).toMatchObject([{ operation: 'unhandledRejection' }]);
});
