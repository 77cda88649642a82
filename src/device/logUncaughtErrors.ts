import type { Logger } from '@/services/logger';

interface HermesRuntime {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
  }): void;
}

export function logUncaughtErrors(logger: Logger): void {
  const previousHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    logger.logError('uncaughtError', error);
    previousHandler(error, isFatal);
  });
  // React Native enables this tracker in debug builds only, and has no unhandledrejection event.
  const hermes = Reflect.get(globalThis, 'HermesInternal') as HermesRuntime | undefined;
  hermes?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_, error) => logger.logError('unhandledRejection', error),
  });
}
