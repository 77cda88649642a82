import Constants from 'expo-constants';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { createLogger } from '@/services/createLogger';
import type { Logger } from '@/services/logger';

/** plugins/withBackupExclusion.js excludes the document directory from backups. */
function getLogFile(): File {
  return new File(Paths.document, 'error-log.json');
}

const fileLogger = createLogger({
  storage: {
    readText() {
      const file = getLogFile();
      return file.exists ? file.textSync() : null;
    },
    writeText: (text) => getLogFile().write(text),
  },
  clock: { getNowMs: () => Date.now() },
  environment: `Formline ${Constants.expoConfig?.version}, ${Platform.OS} ${Platform.Version}`,
});

export const deviceLogger: Logger = {
  ...fileLogger,
  logError(operation, error) {
    fileLogger.logError(operation, error);
    // The file omits the message, which a developer reads in the console of an attached phone.
    console.warn(`${operation} failed.`, error);
  },
};
