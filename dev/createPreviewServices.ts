import type { Services } from '@/services/services';
import { createPreviewCamera } from './camera/createPreviewCamera';
import { getControls, subscribeToControls } from './controls/previewControls';
import { createPreviewDatabase } from './createPreviewDatabase';
import { browserCueOutput } from './fakes/browserCueOutput';
import { browserFileExchange } from './fakes/browserFileExchange';
import { createPreviewBilling } from './fakes/createPreviewBilling';
import { createPreviewLogger } from './fakes/createPreviewLogger';
import { FakeMotionSensor } from './fakes/FakeMotionSensor';
import { FakeNotifications } from './fakes/FakeNotifications';
import { loadYieldingPoseModel } from './model/loadBrowserPoseModel';
import { createPreviewVideoServices } from './video/createPreviewVideoServices';

const noop = (): void => undefined;

function createPreviewMotionSensor(): FakeMotionSensor {
  const sensor = new FakeMotionSensor();
  subscribeToControls(() => sensor.emitTremor(getControls().isPhoneShaking ? 0.05 : 0));
  return sensor;
}

export function createPreviewServices(): Services {
  const clock = { getNowMs: () => Date.now() + getControls().dateOffsetMs };
  const logger = createPreviewLogger(clock);
  const videoServices = createPreviewVideoServices();
  return {
    ...videoServices,
    billing: createPreviewBilling(clock),
    camera: createPreviewCamera(videoServices.videoStorage),
    clock,
    cueOutput: browserCueOutput,
    database: createPreviewDatabase(logger),
    display: {
      setOrientationMode: noop,
      setKeepAwake: noop,
      getFontScale: () => getControls().fontScale,
    },
    fileExchange: browserFileExchange,
    haptics: { playSelection: noop, playSuccess: noop },
    loadPoseModel: loadYieldingPoseModel,
    logger,
    motionSensor: createPreviewMotionSensor(),
    notifications: new FakeNotifications(),
  };
}
