import { FakeCamera } from '../fakes/FakeCamera';
import { createTestServices } from './createTestServices';

/** Returns test services whose camera is a FakeCamera that writes into their video storage. */
export function createCameraServices(
  ...[overrides, options]: Parameters<typeof createTestServices>
) {
  const camera: FakeCamera = new FakeCamera((fileName, info) =>
    services.videoStorage.writeVideo(fileName, info),
  );
  const services = createTestServices({ ...overrides, camera }, options);
  return { ...services, camera };
}

export type CameraServices = ReturnType<typeof createCameraServices>;
