import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';

import { createDatabase, type Database } from '@/database/createDatabase';
import type { Logger } from '@/services/logger';
import { getControls, waitWhile } from './controls/previewControls';

export function createPreviewDatabase(logger: Logger): Database {
  const database = createDatabase((options) => {
    if (getControls().isDatabaseBroken) throw new Error('The isDatabaseBroken control is on.');
    return new LokiJSAdapter({ ...options, useWebWorker: false, useIncrementalIndexedDB: true });
  }, logger.logError);
  return {
    ...database,
    async read(work) {
      await waitWhile(() => getControls().databaseReadMode === 'waiting');
      if (getControls().databaseReadMode === 'failing') {
        throw new Error('The databaseReadMode control is "failing".');
      }
      return database.read(work);
    },
  };
}
