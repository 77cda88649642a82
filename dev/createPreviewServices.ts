import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';

import { createDatabase, type Database } from '../src/database/createDatabase';
import type { Services } from '../src/services/services';
import { createPreviewCamera } from './camera/createPreviewCamera';
import { getControls } from './controls/previewControls';
import { browserCueOutput } from './fakes/browserCueOutput';
import { browserFileExchange } from './fakes/browserFileExchange';
import { createPreviewBilling } from './fakes/createPreviewBilling';
import { loadBrowserPoseModel } from './model/loadBrowserPoseModel';
import { createPreviewVideoServices } from './video/createPreviewVideoServices';

const doNothing = (): void => undefined;

function createBrowserDatabase(): Database {
  return createDatabase((options) => {
    if (getControls().isDatabaseBroken) throw new Error('The isDatabaseBroken control is on.');
    return new LokiJSAdapter({ ...options, useWebWorker: false, useIncrementalIndexedDB: true });
  });
}

export function createPreviewServices(): Services {
  const clock = { getNowMs: () => Date.now() + getControls().dateOffsetMs };
  const videoServices = createPreviewVideoServices();
  return {
    ...videoServices,
    billing: createPreviewBilling(clock),
    camera: createPreviewCamera(videoServices.videoStorage),
    clock,
    cueOutput: browserCueOutput,
    database: createBrowserDatabase(),
    display: {
      setOrientationMode: doNothing,
      setKeepAwake: doNothing,
      getFontScale: () => getControls().fontScale,
    },
    fileExchange: browserFileExchange,
    haptics: { playSelection: doNothing, playSuccess: doNothing },
    loadPoseModel: loadBrowserPoseModel,
  };
}
