import { createLogger } from '@/services/createLogger';
import type { Logger } from '@/services/logger';
import type { Clock } from '@/services/system';

const LOG_KEY = 'formline-preview-log';

/** Stores the log in localStorage. */
export function createPreviewLogger(clock: Clock): Logger {
  const logger = createLogger({
    storage: {
      readText: () => localStorage.getItem(LOG_KEY),
      writeText: (text) => localStorage.setItem(LOG_KEY, text),
    },
    clock,
    environment: 'Formline preview',
  });
  addEventListener('error', ({ error }) => logger.logError('uncaughtError', error));
  addEventListener('unhandledrejection', ({ reason }) =>
    logger.logError('unhandledRejection', reason),
  );
  return logger;
}
