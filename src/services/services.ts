import type { Database } from '@/database/createDatabase';
import type { PoseModel } from '@/pose/poseModel';
import type { BillingService } from './billing';
import type { CameraService } from './camera';
import type { CueOutput, Haptics } from './feedback';
import type { FileExchange } from './fileExchange';
import type { Logger } from './logger';
import type { Notifications } from './notifications';
import type { Clock, Display, MotionSensor } from './system';
import type { VideoDecoder, VideoPicker, VideoStorage } from './video';

/** Everything that needs hardware or a store. An entry point builds it and passes it to App. */
export interface Services {
  billing: BillingService;
  camera: CameraService;
  clock: Clock;
  cueOutput: CueOutput;
  database: Database;
  display: Display;
  fileExchange: FileExchange;
  haptics: Haptics;
  /** Loads the model on the first call and returns the same instance afterwards. */
  loadPoseModel(): Promise<PoseModel>;
  logger: Logger;
  motionSensor: MotionSensor;
  notifications: Notifications;
  videoDecoder: VideoDecoder;
  videoPicker: VideoPicker;
  videoStorage: VideoStorage;
}
