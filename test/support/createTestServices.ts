import databaseBridge from '@nozbe/watermelondb/adapters/sqlite/sqlite-node/DatabaseBridge';
import { logger as watermelonLogger } from '@nozbe/watermelondb/utils/common';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { createDatabase } from '@/database/createDatabase';
import { createSqliteAdapter } from '@/database/createSqliteAdapter';
import { FakeBillingService } from '@/dev/fakes/FakeBillingService';
import { FakeClock } from '@/dev/fakes/FakeClock';
import { FakeMotionSensor } from '@/dev/fakes/FakeMotionSensor';
import { FakeNotifications } from '@/dev/fakes/FakeNotifications';
import { loadNodePoseModel } from '@/scripts/model/loadNodePoseModel';
import type { CameraService } from '@/services/camera';
import { createLogger } from '@/services/createLogger';
import type { Services } from '@/services/services';
import { DatabaseFaults } from '../fakes/DatabaseFaults';
import { FakeDisplay } from '../fakes/FakeDisplay';
import { FakeCueOutput, FakeHaptics } from '../fakes/FakeFeedback';
import { FakeFileExchange } from '../fakes/FakeFileExchange';
import { FakeLogStorage } from '../fakes/FakeLogStorage';
import { FakeVideoDecoder, FakeVideoPicker, FakeVideoStorage } from '../fakes/FakeVideo';

const NO_OP_CAMERA: CameraService = {
  getPermission: async () => 'granted',
  requestPermission: async () => 'granted',
  openSystemSettings: async () => undefined,
  View: () => null,
};

watermelonLogger.silence();

const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'formline-'));
afterAll(() => {
  // The adapter has no close method, and open connections make a worker exit too slowly for Jest.
  for (const { driver } of Object.values(databaseBridge.connections)) {
    driver.database?.instance.close();
  }
  fs.rmSync(rootDirectory, { recursive: true, force: true });
});

function createFakes(nowMs: number) {
  const directory = fs.mkdtempSync(path.join(rootDirectory, 'phone-'));
  const clock = new FakeClock(nowMs);
  return {
    directory,
    databasePath: path.join(directory, 'formline.db'),
    databaseFaults: new DatabaseFaults(),
    billing: new FakeBillingService(clock),
    camera: NO_OP_CAMERA,
    clock,
    cueOutput: new FakeCueOutput(),
    display: new FakeDisplay(),
    fileExchange: new FakeFileExchange(directory),
    haptics: new FakeHaptics(),
    loadPoseModel: loadNodePoseModel,
    logger: createLogger({ storage: new FakeLogStorage(), clock, environment: 'test' }),
    motionSensor: new FakeMotionSensor(),
    notifications: new FakeNotifications(),
    videoDecoder: new FakeVideoDecoder(),
    videoPicker: new FakeVideoPicker(path.join(directory, 'picked.mp4')),
    videoStorage: new FakeVideoStorage(path.join(directory, 'videos')),
  };
}

type Fakes = ReturnType<typeof createFakes>;

export interface TestServices extends Fakes {
  database: Services['database'];
  /** Returns services with a new database connection, on the same files and fakes. */
  relaunch(): TestServices;
}

function launchServices(fakes: Fakes): TestServices {
  const database = createDatabase(
    async (options) =>
      fakes.databaseFaults.attach(await createSqliteAdapter(fakes.databasePath, options)),
    fakes.logger.logError,
  );
  return { ...fakes, database, relaunch: () => launchServices(fakes) };
}

/** Returns services with empty storage. nowMs defaults to Wednesday 13 January 2027, 18:00. */
export function createTestServices(
  overrides: Partial<Services> = {},
  { nowMs = new Date(2027, 0, 13, 18).getTime() } = {},
): TestServices {
  return launchServices({ ...createFakes(nowMs), ...overrides } as Fakes);
}
